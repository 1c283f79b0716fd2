"""The development feed stub, read by the real clients."""

import threading

import httpx
import pytest

from dev.feed_stub.server import FeedStubServer
from pendlo.planner.departures import board
from tests.region.builders import RAIL_ROUTE_TYPE, FeedBuilder

# The stub reads the active region through a database connection of its own.
pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def put_scenario(activate_region, settings, wait_for_fetches):
    city = FeedBuilder().add_trip("A 08:00, B 08:10", trip_id="bus-1", line="46")
    city.add_trip("A 08:20, B 08:30", trip_id="bus-2", line="46")
    rail = FeedBuilder("rail", "Railways").add_route("S3", route_type=RAIL_ROUTE_TYPE)
    activate_region(city, rail.add_trip("A 08:40, H 08:50", trip_id="train", line="S3"))
    with FeedStubServer(port=0) as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        url = f"http://127.0.0.1:{server.server_port}"
        settings.EFA_BASE_URL = f"{url}/efa"
        settings.EFA_OPERATOR_NAMES = ["City Transit"]
        settings.GTFS_REALTIME_FEEDS = [{"url": f"{url}/gtfs-realtime", "timetables": "*"}]
        yield lambda **scenario: httpx.put(f"{url}/scenario", json=scenario, timeout=30)
        wait_for_fetches()
        server.shutdown()


def test_default_has_live_rows_a_cancellation_and_disruptions(put_scenario, get_rows):
    put_scenario()

    assert [
        (row["status"] == "cancelled", bool(row["expected"]), row["alertText"])
        for row in get_rows()
    ] == [
        (False, True, "Linie 46: Jede zweite Fahrt entfällt"),
        (True, False, "Linie 46: Jede zweite Fahrt entfällt"),
        (False, True, "S3: Track works near Pregarten"),
    ]


@pytest.mark.parametrize(
    ("mode", "status", "delay"),
    [
        ("onTime", "onTime", 0),
        ("cancelled", "cancelled", None),
        ("unavailable", "onTime", None),
        ("malformed", "onTime", None),
    ],
)
def test_mode_applies_to_the_next_response(put_scenario, get_rows, mode, status, delay):
    get_rows()
    put_scenario(mode=mode)

    assert [(row["status"], row["delaySec"]) for row in get_rows()] == [(status, delay)] * 3


def test_slow_mode_ends_with_the_next_switch(put_scenario, get_rows, monkeypatch):
    put_scenario(mode="slow")
    with monkeypatch.context() as patch:
        patch.setattr(board, "MAX_WAIT_SECONDS", 0.2)
        assert [row["delaySec"] for row in get_rows()] == [None] * 3

    put_scenario(mode="onTime")
    assert [row["delaySec"] for row in get_rows()] == [0] * 3


def test_named_trips_are_cancelled_and_delayed(put_scenario, get_rows):
    put_scenario(mode="onTime", cancelledTripIds=["train"], delayMinutesByTripId={"bus-1": 7})

    assert [(row["status"], row["delaySec"]) for row in get_rows()] == [
        ("delayed", 420),
        ("onTime", 0),
        ("cancelled", None),
    ]


def test_unknown_mode_is_rejected(put_scenario):
    response = put_scenario(mode="broken")

    assert (response.status_code, list(response.json())) == (400, ["mode"])
