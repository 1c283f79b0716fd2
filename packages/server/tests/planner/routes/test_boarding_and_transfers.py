"""Boarding restrictions, transfer times and vehicles that continue."""

import pytest

from tests.helpers.street_grid import get_grid_point
from tests.planner.routes.client import get_clock_time, get_modes
from tests.region.builders import RAIL_ROUTE_TYPE, TRAM_ROUTE_TYPE, FeedBuilder

NO_SERVICE = {"pickup_type": 1, "drop_off_type": 1}


@pytest.mark.parametrize(
    ("origin", "destination", "expected_count"), [("A", "C", 1), ("A", "B", 0), ("B", "C", 0)]
)
def test_stop_without_pickup_or_drop_off_is_not_used(
    planner, activate_region, origin, destination, expected_count
):
    feed = FeedBuilder().add_trip("A 08:00, B 08:10, C 08:20", stop_columns={"B": NO_SERVICE})
    activate_region(feed)

    assert len(planner.list_routes(origin, destination)) == expected_count


def test_drop_off_by_arrangement_is_offered_with_the_notice(planner, activate_region):
    feed = FeedBuilder().add_trip("A 08:00, B 08:10", stop_columns={"B": {"drop_off_type": 2}})
    activate_region(feed)

    [route] = planner.list_routes("A", "B")

    assert route["legs"][0]["transit"]["isByArrangement"]


@pytest.mark.parametrize("time_kind", ["depart", "arrive"])
def test_vehicle_that_continues_counts_no_transfer(planner, activate_region, time_kind):
    feed = FeedBuilder().add_trip("A 08:00, C 08:10", block_id="7")
    activate_region(feed.add_trip("C 08:11, E 08:20", line="2", block_id="7"))

    time = "08:30" if time_kind == "arrive" else "07:55"
    [route] = planner.list_routes("A", "E", time=time, timeKind=time_kind)

    assert route["transfers"] == 0
    assert [leg["transit"]["staysOnBoard"] for leg in route["legs"]] == [False, True]


def test_transfer_takes_at_least_two_minutes(planner, activate_region):
    feed = FeedBuilder().add_trip("A 08:00, C 08:10", "first")
    feed.add_trip("C 08:11, E 08:21", "too-early", line="2")
    activate_region(feed.add_trip("C 08:12, E 08:22", "second", line="2"))

    assert planner.list_trip_ids("A", "E") == [["first", "second"]]


@pytest.mark.parametrize(("first_trip", "expected"), [("named", "waiting"), ("other", "later")])
def test_timed_transfer_applies_only_to_its_trips(planner, activate_region, first_trip, expected):
    feed = FeedBuilder().add_trip("A 08:00, E 08:10", "named").add_trip("C 08:00, E 08:10", "other")
    feed.add_trip("E 08:10, G 08:20", "waiting", line="2")
    feed.add_trip("E 08:40, G 08:50", "later", line="2")
    activate_region(feed.add_transfer("E", "E", 1, from_trip_id="named", to_trip_id="waiting"))

    origin = "A" if first_trip == "named" else "C"

    assert planner.list_trip_ids(origin, "G") == [[first_trip, expected]]


def test_forbidden_transfer_is_not_offered(planner, activate_region):
    feed = FeedBuilder().add_trip("A 08:00, C 08:10").add_trip("C 08:20, E 08:30", line="2")
    activate_region(feed.add_transfer("C", "C", 3))

    assert planner.list_routes("A", "E") == []


def test_transfer_between_platforms_has_a_walk_leg(planner, activate_region):
    feed = FeedBuilder().add_stop("nearby", get_grid_point(-3000, 250))
    activate_region(feed.add_trip("A 08:00, C 08:10").add_trip("nearby 08:15, F 08:30", line="2"))

    [route] = planner.list_routes("A", "F")

    assert get_modes(route) == ["transit", "walk", "transit"]
    assert get_clock_time(route["legs"][1]["end"]) == "08:14"


def test_station_of_two_feeds_connects_train_and_tram(planner, activate_region):
    rail = FeedBuilder("rail", "Rail").add_route("S1", route_type=RAIL_ROUTE_TYPE)
    rail.add_stop("Pat:44:41164", get_grid_point(-3000, 0), "Hauptbahnhof")
    city = FeedBuilder().add_route("1", route_type=TRAM_ROUTE_TYPE)
    city.add_stop("at:44:41164:0:0", get_grid_point(-2950, 0), "Hauptbahnhof")
    activate_region(
        rail.add_trip("A 08:00, Pat:44:41164 08:10", line="S1"),
        city.add_trip("at:44:41164:0:0 08:15, F 08:30"),
    )

    [route] = planner.list_routes("A", "F")

    train, tram = (leg["transit"] for leg in route["legs"] if leg["transit"])
    assert train["toStopId"] == tram["fromStopId"] == "at:44:41164"


def test_transfer_happens_where_the_walk_is_shortest(planner, activate_region):
    feed = FeedBuilder().add_stop("nearby", get_grid_point(-3000, 250))
    feed.add_trip("A 08:00, C 08:10, D 08:15")
    activate_region(feed.add_trip("nearby 08:15, D 08:20, G 08:30", line="2"))

    [route] = planner.list_routes("A", "G")

    assert [leg["toName"] for leg in route["legs"]] == ["D", "G"]
