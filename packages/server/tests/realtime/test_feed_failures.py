"""A failing feed or Redis yields scheduled times, and blocks no other request."""

import gzip
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing

import pytest
from django.db import connection

from pendlo.planner.departures import board
from pendlo.realtime import download
from pendlo.realtime.efa.parser import MAX_RESPONSE_BYTES
from pendlo.realtime.live_data import refresh_stations
from tests.realtime.messages import build_efa_response, build_efa_row, build_trip_update
from tests.region.builders import FeedBuilder

DELAYED_ROW = build_efa_row("08:00", 3)
VALID_BODY = build_efa_response(DELAYED_ROW, now="07:55")


@pytest.fixture(autouse=True)
def region(activate_region, feed_server):
    feed_server.efa_rows["A"] = [DELAYED_ROW]
    city = FeedBuilder().add_trip("A 08:00, B 08:10, C 08:20, D 08:30", trip_id="t")
    return activate_region(city, FeedBuilder("rail", "Railways").add_trip("G 08:00, H 08:10"))


def list_delays(rows):
    return [row["delaySec"] for row in rows]


@pytest.mark.parametrize(
    "response",
    [
        pytest.param({"status": 503}, id="unavailable"),
        pytest.param({"status": 302, "response_headers": {"Location": "/other"}}, id="redirect"),
        pytest.param({"body": b"<html>Maintenance"}, id="malformed"),
        pytest.param({"body": build_efa_response(DELAYED_ROW, now="07:53:29")}, id="stale"),
        pytest.param({"body": VALID_BODY + b" " * MAX_RESPONSE_BYTES}, id="oversized"),
        pytest.param(
            {"body": gzip.compress(VALID_BODY), "response_headers": {"Content-Encoding": "gzip"}},
            id="compressed",
        ),
    ],
)
def test_failed_response_gives_scheduled_times(feed_server, get_rows, response):
    vars(feed_server).update(response)

    assert [(row["scheduled"], row["expected"]) for row in get_rows()] == [
        ("2026-10-13T08:00:00+02:00", None)
    ]
    assert len(feed_server.request_headers) == 1


def test_refused_connection_gives_scheduled_times(get_rows, settings, refusing_port):
    settings.EFA_BASE_URL = f"http://127.0.0.1:{refusing_port}"

    assert list_delays(get_rows()) == [None]


def test_failure_removes_the_previous_predictions(feed_server, get_rows, set_clock):
    assert list_delays(get_rows()) == [180]

    feed_server.status = 503
    set_clock("07:55:30")
    assert list_delays(get_rows()) == [None]


def test_failing_efa_leaves_the_other_feed_live(feed_server, get_rows):
    feed_server.publish_entities(build_trip_update("t", delay=60))
    feed_server.status = 503

    assert list_delays(get_rows()) == [60]


def test_hanging_feed_gives_scheduled_times_and_then_a_back_off(
    feed_server, get_rows, monkeypatch, wait_for_fetches
):
    monkeypatch.setattr(download, "TIMEOUT_SECONDS", 0.2)
    feed_server.may_respond.clear()

    assert list_delays(get_rows("A")) == [None]
    feed_server.wait_for_requests(1)
    wait_for_fetches()
    assert list_delays(get_rows("B")) == [None]
    assert feed_server.requested_stations == ["A"]


def test_response_after_the_deadline_serves_the_next_request(
    feed_server, get_rows, monkeypatch, wait_for_fetches
):
    monkeypatch.setattr(board, "MAX_WAIT_SECONDS", 0.05)
    feed_server.may_respond.clear()
    assert list_delays(get_rows()) == [None]

    feed_server.may_respond.set()
    wait_for_fetches()
    assert list_delays(get_rows()) == [180]


def test_back_off_doubles_with_each_failure(feed_server, get_rows, set_clock, wait_for_fetches):
    feed_server.status = 503
    for clock_time, stop_id in [
        ("07:55:00", "A"),
        ("07:55:04", "B"),
        ("07:55:05", "B"),
        ("07:55:14", "C"),
        ("07:55:15", "D"),
    ]:
        set_clock(clock_time)
        get_rows(stop_id)
        wait_for_fetches()

    assert feed_server.requested_stations == ["A", "B", "D"]


def test_failing_feed_is_probed_by_one_request(region, feed_server, get_rows, set_clock):
    feed_server.status = 503
    get_rows("A")
    feed_server.may_respond.clear()
    set_clock("07:55:05")

    refresh_stations(region, map(region.get_station_index, "BCD"), time.monotonic() + 30)

    feed_server.wait_for_requests(2)
    assert len(feed_server.efa_queries) == 2


def test_live_data_returns_when_the_feed_recovers(
    feed_server, get_rows, set_clock, wait_for_fetches
):
    feed_server.status = 503
    get_rows()
    feed_server.status = 200
    set_clock("07:55:30")
    get_rows()
    wait_for_fetches()

    assert list_delays(get_rows()) == [180]


def test_unknown_stop_causes_no_back_off(feed_server, get_rows):
    feed_server.body = build_efa_response(state="notidentified")
    get_rows("B")
    feed_server.body = None

    assert list_delays(get_rows("A")) == [180]


@pytest.mark.django_db(transaction=True)
def test_requests_waiting_for_a_feed_leave_the_database_pool_to_others(
    feed_server, get_rows, monkeypatch
):
    def request_rows():
        with closing(connection):
            return get_rows("A")

    monkeypatch.setattr(download, "TIMEOUT_SECONDS", 60)
    monkeypatch.setattr(board, "MAX_WAIT_SECONDS", 60)
    feed_server.may_respond.clear()
    caller_count = connection.pool.max_size + 1
    with ThreadPoolExecutor(caller_count) as executor:
        futures = [executor.submit(request_rows) for _ in range(caller_count)]
        feed_server.wait_for_requests(1)
        connection.close()
        other_rows = get_rows("G")
        is_any_finished = any(future.done() for future in futures)
        feed_server.may_respond.set()

    assert (len(other_rows), is_any_finished) == (1, False)
    assert [list_delays(future.result()) for future in futures] == [[180]] * caller_count


def test_redis_outage_gives_scheduled_times_without_feed_requests(
    feed_server, get_rows, get_transit_legs, settings, refusing_port
):
    location = f"redis://127.0.0.1:{refusing_port}/0"
    settings.CACHES = {"default": settings.CACHES["default"] | {"LOCATION": location}}
    feed_server.publish_entities(build_trip_update("t", delay=60))

    assert list_delays(get_rows()) == list_delays(get_transit_legs("A", "D")[0]) == [None]
    assert feed_server.request_headers == []


def test_log_names_the_feed_without_its_address(feed_server, settings, caplog):
    settings.GTFS_REALTIME_FEEDS[0]["url"] += "?key=secret"
    feed_server.status = 401
    feed_server.publish_entities()

    assert caplog.messages == ["Feed gtfs-realtime-0 failed: The response has status 401."]
