"""How often feeds are requested, and how processes share the answers."""

import time
from concurrent.futures import ThreadPoolExecutor

import pytest

from pendlo.realtime import refresh
from pendlo.realtime.live_data import get_live_data, refresh_stations
from pendlo.realtime.tasks import poll_gtfs_realtime_feeds
from pendlo.region.region import Region
from pendlo.routing.predictions import NO_PREDICTIONS
from tests.realtime.messages import build_efa_row, build_trip_update
from tests.region.builders import FeedBuilder


@pytest.fixture
def region(activate_region, feed_server):
    city = FeedBuilder().add_trip("A 08:00, C 08:20", trip_id="first")
    city.add_trip("B 08:00, C 08:10", trip_id="second", line="2")
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 3)]
    feed_server.efa_rows["B"] = [build_efa_row("08:00", 1, line="2", gid="B")]
    return activate_region(city, FeedBuilder("rail", "Railways").add_trip("G 08:00, H 08:10"))


def refresh_stops(region, stop_ids):
    refresh_stations(region, map(region.get_station_index, stop_ids), time.monotonic() + 30)


def list_delays(region):
    predictions = get_live_data(region).predictions.by_trip_run.values()
    return sorted(int(prediction.departure_delay[0]) for prediction in predictions)


@pytest.mark.parametrize(("later", "request_count"), [("07:55:29", 1), ("07:55:30", 2)])
def test_station_is_requested_once_in_30_seconds(
    region, feed_server, get_board, set_clock, later, request_count
):
    get_board()
    set_clock(later)
    get_board()

    assert len(feed_server.efa_queries) == request_count


def test_concurrent_callers_share_one_request(region, feed_server):
    def read_delays():
        refresh_stops(region, "A")
        return list_delays(region)

    feed_server.may_respond.clear()
    with ThreadPoolExecutor(10) as executor:
        futures = [executor.submit(read_delays) for _ in range(10)]
        feed_server.wait_for_requests(1)
        feed_server.may_respond.set()

    assert [future.result() for future in futures] == [[180]] * 10
    assert feed_server.requested_stations == ["A"]


def test_caller_in_another_process_waits_for_the_running_request(region, feed_server):
    feed_server.may_respond.clear()
    refresh_stations(region, [region.get_station_index("A")], deadline=time.monotonic())
    feed_server.wait_for_requests(1)
    # Another process does not see this one's pending requests; it has only the lock in Redis.
    refresh._pending_requests.clear()
    refresh_stations(region, [region.get_station_index("A")], deadline=time.monotonic() + 0.1)
    feed_server.may_respond.set()
    refresh_stops(region, "A")

    assert (list_delays(region), feed_server.requested_stations) == ([180], ["A"])


def test_new_process_reads_the_shared_data(region, feed_server):
    refresh_stops(region, "A")
    reloaded_region = Region(region.dataset)

    assert (list_delays(reloaded_region), feed_server.requested_stations) == ([180], ["A"])


def test_stations_are_requested_in_parallel(region, feed_server):
    feed_server.may_respond.clear()
    refresh_stations(region, map(region.get_station_index, "AB"), deadline=time.monotonic())

    feed_server.wait_for_requests(2)

    assert sorted(feed_server.requested_stations) == ["A", "B"]


def test_station_of_another_operator_is_not_requested(region, feed_server, get_board):
    get_board("G")

    assert feed_server.efa_queries == []


def test_board_of_another_day_requests_nothing(region, feed_server, get_board):
    get_board(time="2026-10-14T07:55")

    assert feed_server.efa_queries == []


def test_unchanged_live_data_is_the_same_object(region, set_clock):
    refresh_stops(region, "A")
    previous = get_live_data(region)
    set_clock("07:55:20")

    assert get_live_data(region) is previous


def test_unchanged_delays_keep_the_predictions_object(region, feed_server, set_clock):
    refresh_stops(region, "A")
    previous = get_live_data(region).predictions
    set_clock("07:55:30")
    refresh_stops(region, "A")

    assert len(feed_server.efa_queries) == 2
    assert get_live_data(region).predictions is previous


def test_changed_station_leaves_other_trips_untouched(region):
    refresh_stops(region, "A")
    [(trip_run, prediction)] = get_live_data(region).predictions.by_trip_run.items()
    refresh_stops(region, "B")

    assert list_delays(region) == [60, 180]
    assert get_live_data(region).predictions.by_trip_run[trip_run] is prediction


def test_prediction_expires_after_90_seconds(region, set_clock):
    refresh_stops(region, "A")

    set_clock("07:56:30")
    assert list_delays(region) == [180]
    set_clock("07:56:31")
    assert get_live_data(region).predictions is NO_PREDICTIONS


def test_full_dataset_replaces_the_previous_one(region, feed_server, set_clock):
    feed_server.publish_entities(build_trip_update("first", delay=60))
    assert list_delays(region) == [60]

    set_clock("07:55:15")
    feed_server.publish_entities(build_trip_update("second", delay=120))
    assert list_delays(region) == [120]


def test_new_dataset_starts_without_the_previous_predictions(region, activate_region):
    refresh_stops(region, "A")

    assert list_delays(activate_region()) == []


def test_configured_headers_are_sent(region, feed_server, settings):
    settings.GTFS_REALTIME_FEEDS[0]["headers"] = {"X-Api-Key": "secret"}
    feed_server.publish_entities()

    assert feed_server.request_headers[0]["X-Api-Key"] == "secret"


def test_polling_before_the_first_import_requests_nothing(db, feed_server):
    poll_gtfs_realtime_feeds()

    assert feed_server.request_headers == []


def test_beat_schedule_names_the_polling_task(settings):
    tasks = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert poll_gtfs_realtime_feeds.name in tasks
