"""POST /routes/refresh: an open route follows the live data."""

import pytest

from tests.factories import UserFactory
from tests.planner.routes.client import RoutesClient, get_clock_time, get_trip_ids
from tests.realtime.messages import build_delay, build_trip_update
from tests.region.builders import FeedBuilder


@pytest.fixture
def planner(activate_region, feed_server):
    feed = FeedBuilder().add_trip("A 08:00, D 08:10", "first").add_trip("A 08:15, D 08:25", "later")
    feed.add_trip("D 08:14, H 08:30", "connection", line="2")
    activate_region(feed.add_trip("D 08:29, H 08:45", "next-connection", line="2"))
    return RoutesClient(UserFactory())


@pytest.fixture
def route(planner):
    return planner.list_routes("A", "H")[0]


def test_unchanged_route_is_feasible(planner, route):
    expected = {"route": route, "connectionStatus": "feasible", "alternative": None}

    assert planner.refresh_route(route) == expected


def test_delay_moves_the_leg(planner, route, feed_server):
    feed_server.publish_entities(build_trip_update("first", build_delay(1, 120)))

    leg = planner.refresh_route(route)["route"]["legs"][0]

    assert (get_clock_time(leg["start"]), leg["delaySec"]) == ("08:02", 120)


def test_delayed_route_keeps_its_id(planner, route, feed_server):
    feed_server.publish_entities(build_trip_update("first", build_delay(1, 120)))

    assert planner.refresh_route(route)["route"]["id"] == route["id"]


def test_delay_that_leaves_less_than_the_transfer_time_breaks_it(planner, route, feed_server):
    feed_server.publish_entities(build_trip_update("first", build_delay(1, 180)))

    assert planner.refresh_route(route)["connectionStatus"] == "transferMissed"


def test_cancelled_trip_gives_the_next_connection(planner, route, feed_server):
    feed_server.publish_entities(build_trip_update("first", schedule_relationship="CANCELED"))

    refresh = planner.refresh_route(route)

    assert refresh["connectionStatus"] == "tripCancelled"
    assert get_trip_ids(refresh["alternative"]) == ["later", "next-connection"]


def test_alternative_under_way_starts_at_the_transfer(planner, route, feed_server, set_clock):
    set_clock("08:09")
    feed_server.publish_entities(build_trip_update("first", build_delay(1, 420)))

    alternative = planner.refresh_route(route)["alternative"]

    assert get_trip_ids(alternative) == ["next-connection"]
