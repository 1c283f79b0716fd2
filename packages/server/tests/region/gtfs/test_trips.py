"""Stop times, frequencies, headsigns, lines and the service area."""

import pytest

from pendlo.region.errors import RegionImportError
from pendlo.routing.geometry import Point
from pendlo.routing.timetable import NO_INDEX, BoardingType
from tests.helpers.street_grid import GRID_CENTER
from tests.region.builders import BUS_ROUTE_TYPE, RAIL_ROUTE_TYPE, FeedBuilder, build_timetable
from tests.region.gtfs.readers import describe_trips, list_headsigns

DISTANT_STOPS = {
    "StPoelten": Point(48.208, 15.624),
    "Tullnerfeld": Point(48.295, 15.996),
    "Wien": Point(48.185, 16.377),
}


def add_frequency(feed, start_time, end_time, headway_secs):
    return feed.add_row(
        "frequencies.txt",
        trip_id="template",
        start_time=start_time,
        end_time=end_time,
        headway_secs=headway_secs,
    )


def create_long_distance_feed():
    feed = FeedBuilder()
    for stop_id, point in DISTANT_STOPS.items():
        feed.add_stop(stop_id, point)
    return feed


def test_times_keep_seconds_and_pass_midnight():
    timetable = build_timetable(FeedBuilder().add_trip("A 23:50:30, B 42:30"))

    assert describe_trips(timetable) == ["A 23:50:30, B 42:30"]


def test_one_time_stands_for_arrival_and_departure():
    timetable = build_timetable(FeedBuilder().add_trip("A /08:00, B 08:10/"))

    assert timetable.stop_times.arrival.tolist() == timetable.stop_times.departure.tolist()


def test_empty_times_are_interpolated_by_distance():
    timetable = build_timetable(FeedBuilder().add_trip("A 07:50/08:00, B, D, E 08:08/08:20"))

    assert describe_trips(timetable) == ["A 08:00, B 08:02, D 08:06, E 08:20"]


def test_empty_times_follow_shape_dist_traveled():
    distances = {"A": 0, "B": 9, "C": 10}
    columns = {stop_id: {"shape_dist_traveled": value} for stop_id, value in distances.items()}

    timetable = build_timetable(FeedBuilder().add_trip("A 08:00, B, C 08:10", stop_columns=columns))

    assert describe_trips(timetable) == ["A 08:00, B 08:09, C 08:10"]


def test_boarding_types_two_and_three_are_by_arrangement():
    columns = {"A": {"pickup_type": 3}, "B": {"pickup_type": 1}, "C": {"drop_off_type": 2}}
    feed = FeedBuilder().add_trip("A 08:00, B 08:10, C 08:20", stop_columns=columns)

    stop_times = build_timetable(feed).stop_times

    assert stop_times.pickup_type.tolist() == [BoardingType.BY_ARRANGEMENT, BoardingType.NONE, 0]
    assert stop_times.drop_off_type.tolist() == [0, 0, BoardingType.BY_ARRANGEMENT]


def test_frequencies_become_one_trip_per_departure():
    feed = FeedBuilder().add_trip("A 00:00, B 00:07", trip_id="template")
    feed.add_trip("C 09:00, D 09:10")
    add_frequency(feed, "06:00:00", "07:00:00", 1800)
    add_frequency(feed, "07:00:00", "07:10:00", 600)

    assert describe_trips(build_timetable(feed)) == [
        "A 06:00, B 06:07",
        "A 06:30, B 06:37",
        "A 07:00, B 07:07",
        "C 09:00, D 09:10",
    ]


def test_frequencies_over_the_limit_are_rejected():
    feed = FeedBuilder().add_trip(", ".join(["A 00:00"] * 20), trip_id="template")

    with pytest.raises(RegionImportError, match=r"frequencies\.txt: expands to over"):
        build_timetable(add_frequency(feed, "00:00:00", "160:00:00", 1))


def test_blocks_group_trips_within_one_feed():
    city = FeedBuilder().add_trip("A 08:00, B 08:10", block_id="7")
    city.add_trip("B 08:11, C 08:20", block_id="7").add_trip("A 09:00, B 09:10")
    regional = FeedBuilder("regional", "Postbus").add_trip("C 08:21, D 08:30", block_id="7")

    first, second, unblocked, foreign = build_timetable(city, regional).trips.block_index

    assert first == second != foreign
    assert unblocked == NO_INDEX


def test_stop_headsign_overrides_the_trips_unless_it_is_zero():
    columns = {"A": {"stop_headsign": "Hbf"}, "B": {"stop_headsign": "0"}}
    feed = FeedBuilder()
    feed.add_trip("A 08:00, B 08:10, C 08:20", trip_headsign="Auwiesen", stop_columns=columns)

    assert list_headsigns(build_timetable(feed)) == ["Hbf", "Auwiesen", "Auwiesen"]


def test_headsign_falls_back_to_the_last_station():
    feed = FeedBuilder().add_stop("hub", GRID_CENTER, "Hauptbahnhof", location_type=1)
    feed.add_stop("B", GRID_CENTER, "Hauptbahnhof 3", parent_station="hub")
    feed.add_trip("A 08:00, B 08:10").add_trip("B 09:00, A 09:10")

    assert list_headsigns(build_timetable(feed)) == ["Hauptbahnhof"] * 2 + ["A"] * 2


@pytest.mark.parametrize(
    ("route_type", "short_name", "trip_short_name", "expected_name"),
    [
        (BUS_ROUTE_TYPE, "12", "Kurs 4", "12"),
        (BUS_ROUTE_TYPE, "X", "104", "X"),
        (BUS_ROUTE_TYPE, "", "104", "Airport Shuttle"),
        (RAIL_ROUTE_TYPE, "S5", "8012", "S5"),
        (RAIL_ROUTE_TYPE, "S", "S 3612", "S"),
        (RAIL_ROUTE_TYPE, "RJX", "RJX 765", "RJX 765"),
        (RAIL_ROUTE_TYPE, "REX", "3903", "REX 3903"),
        (RAIL_ROUTE_TYPE, "REX", "", "REX"),
        (RAIL_ROUTE_TYPE, "", "IC 540", "IC 540"),
    ],
)
def test_line_name_follows_the_route_and_the_train_number(
    route_type, short_name, trip_short_name, expected_name
):
    feed = FeedBuilder().add_route(
        "1", route_type=route_type, route_short_name=short_name, route_long_name="Airport Shuttle"
    )
    feed.add_trip("A 08:00, B 08:10", trip_short_name=trip_short_name)

    assert build_timetable(feed).lines.name.tolist() == [expected_name]


@pytest.mark.parametrize(
    ("route_type", "expected_kind"),
    [(0, "tram"), (900, "tram"), (2, "rail"), (109, "rail"), (11, "bus"), (715, "bus")],
)
def test_route_type_sets_the_vehicle_kind(route_type, expected_kind):
    feed = FeedBuilder().add_route("1", route_type=route_type).add_trip("A 08:00, B 08:10")

    assert build_timetable(feed).lines.vehicle_kind.tolist() == [expected_kind]


@pytest.mark.parametrize(("color", "expected"), [("e2001a", "#E2001A"), ("", ""), ("red", "")])
def test_line_color_is_normalized_or_empty(color, expected):
    feed = FeedBuilder().add_route("1", route_color=color).add_trip("A 08:00, B 08:10")

    assert build_timetable(feed).lines.color.tolist() == [expected]


def test_trip_far_outside_the_boundary_is_dropped():
    feed = create_long_distance_feed().add_trip("A 08:00, B 08:10")
    feed.add_trip("StPoelten 08:00, Wien 08:30")

    assert build_timetable(feed).stations.id.tolist() == ["A", "B"]


def test_departing_train_keeps_its_next_stop_and_its_headsign():
    feed = create_long_distance_feed()
    feed.add_trip("A 08:00, StPoelten 08:45, Tullnerfeld 09:00, Wien 09:15")

    timetable = build_timetable(feed)

    assert describe_trips(timetable) == ["A 08:00, StPoelten 08:45"]
    assert list_headsigns(timetable) == ["Wien", "Wien"]


def test_trip_that_leaves_and_returns_is_kept_whole():
    calls = "A 08:00, StPoelten 08:45, Wien 09:15, Tullnerfeld 09:30, B 10:30"

    assert describe_trips(build_timetable(create_long_distance_feed().add_trip(calls))) == [calls]
