"""Which journeys a transit search lists, and how far it looks."""

from tests.helpers.street_grid import get_grid_point
from tests.planner.routes.client import get_clock_time, get_modes
from tests.region.builders import FeedBuilder


def create_feed(*departure_times):
    """Returns a feed with one ten-minute trip from A to C per time, which is also its id."""
    feed = FeedBuilder()
    for time in departure_times:
        hour, minute = time.split(":")
        feed.add_trip(f"A {time}, C {hour}:{int(minute) + 10}", time)
    return feed


def test_lists_every_journey_of_the_next_hour(planner, activate_region):
    activate_region(create_feed("07:45", "08:00", "08:15", "08:30", "08:45", "09:00"))

    assert planner.list_trip_ids("A", "C") == [["08:00"], ["08:15"], ["08:30"], ["08:45"]]


def test_arrive_by_lists_the_previous_hour_latest_first(planner, activate_region):
    activate_region(create_feed("07:30", "08:00", "08:15", "08:30", "08:45"))

    trip_ids = planner.list_trip_ids("A", "C", time="08:50", timeKind="arrive")

    assert trip_ids == [["08:30"], ["08:15"], ["08:00"]]


def test_journey_that_a_later_one_overtakes_is_omitted(planner, activate_region):
    activate_region(create_feed("08:10").add_trip("A 08:00, C 08:25", "slow", line="2"))

    assert planner.list_trip_ids("A", "C") == [["08:10"]]


def test_sparse_hour_widens_to_three_journeys(planner, activate_region):
    activate_region(create_feed("08:00", "09:00", "10:00", "10:30"))

    assert planner.list_trip_ids("A", "C") == [["08:00"], ["09:00"], ["10:00"]]


def test_widening_stops_at_three_hours_when_a_nearer_journey_exists(planner, activate_region):
    activate_region(create_feed("08:00", "12:00"))

    assert planner.list_trip_ids("A", "C") == [["08:00"]]


def test_next_bus_is_found_on_the_following_day(planner, activate_region):
    activate_region(create_feed("06:00"))

    [route] = planner.list_routes("A", "C", time="20:00")

    assert route["departAt"] == "2026-10-14T06:00:00+02:00"


def test_early_bus_outside_the_village_is_preferred_to_yesterdays(planner, activate_region):
    feed = FeedBuilder().add_trip("A 07:00, H 07:40").add_trip("A 18:00, H 18:40")
    activate_region(feed.add_trip("B 04:10, H 04:50", "early", line="2"))

    assert planner.list_trip_ids("A", "H", time="05:30", timeKind="arrive") == [["early"]]


def test_nearest_station_is_used_when_none_is_within_reach(planner, activate_region):
    activate_region(FeedBuilder().add_trip("A 09:00, H 09:10"))

    [route] = planner.list_routes(get_grid_point(-7000, 3000), "H")

    assert get_modes(route) == ["walk", "transit"]


def test_departure_includes_the_walk_to_the_stop(planner, activate_region):
    activate_region(create_feed("08:00", "08:20"))

    [route] = planner.list_routes(get_grid_point(-7000, 750), "C")

    assert get_clock_time(route["departAt"]) == "08:10"


def test_journey_with_more_walking_than_the_direct_walk_is_omitted(planner, activate_region):
    activate_region(FeedBuilder().add_trip("A 08:15, B 08:17"))

    assert planner.list_routes(get_grid_point(-6250, 0), get_grid_point(-5750, 0)) == []


def test_longer_walks_keep_the_nearest_stations(planner, activate_region):
    feed = FeedBuilder().add_stop("school", get_grid_point(-7000, 4750))
    activate_region(feed.add_trip("school 03:00, C 03:10").add_trip("A 10:00, H 10:10", "train"))

    # The school is 22 minutes away and station A 38.
    assert planner.list_trip_ids(get_grid_point(-7000, 3000), "H") == [["train"]]


def test_overnight_wait_does_not_hide_the_morning(planner, activate_region):
    feed = FeedBuilder().add_trip("A 22:55, E 23:00").add_trip("E 05:30, C 05:40", line="2")
    activate_region(feed.add_trip("A 06:00, C 06:10", "morning", line="3"))

    assert planner.list_trip_ids("A", "C", time="22:50") == [["morning"]]
