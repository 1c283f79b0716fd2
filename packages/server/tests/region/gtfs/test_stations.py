"""Grouping and naming of platforms and stations."""

import pytest

from tests.helpers.street_grid import GRID_CENTER, get_grid_point
from tests.region.builders import FeedBuilder, build_timetable, merge_builders
from tests.region.gtfs.readers import map_platforms_to_stations

NEARBY_POINT = get_grid_point(60, 0)


def create_feed(name, stop_id, point=GRID_CENTER, stop_name=None, **columns):
    feed = FeedBuilder(name, operator=name).add_stop(stop_id, point, stop_name, **columns)
    return feed.add_trip(f"{stop_id} 08:00, A 08:10", line=name)


def get_station_name(timetable, station_id):
    return timetable.stations.name[timetable.stations.id == station_id].item()


def test_train_and_tram_of_different_feeds_share_a_station():
    rail = create_feed("rail", "at:44:41164:0:5", NEARBY_POINT, parent_station="Pat:44:41164")
    rail.add_stop("Pat:44:41164", GRID_CENTER, "Linz Hauptbahnhof", location_type=1)

    timetable = build_timetable(create_feed("tram", "at:44:41164:0:0"), rail)

    assert timetable.stations.id.tolist() == ["A", "at:44:41164"]
    assert get_station_name(timetable, "at:44:41164") == "Linz Hauptbahnhof"


def test_other_ids_group_by_parent_station():
    feed = FeedBuilder().add_stop("hub", GRID_CENTER, location_type=1)
    feed.add_stop("north", GRID_CENTER, parent_station="hub")
    feed.add_stop("south", NEARBY_POINT, parent_station="hub")

    timetable = build_timetable(feed.add_trip("north 08:00, A 08:10, south 08:20"))

    assert map_platforms_to_stations(timetable) == {"A": "A", "north": "hub", "south": "hub"}


def test_station_without_a_parent_takes_its_most_frequent_platform_name():
    feed = FeedBuilder()
    for number, name in enumerate(["Bus", "Hauptplatz", "Hauptplatz"]):
        feed.add_stop(f"at:44:1:0:{number}", GRID_CENTER, name)
        feed.add_trip(f"at:44:1:0:{number} 08:00, A 08:10")

    assert get_station_name(build_timetable(feed), "at:44:1") == "Hauptplatz"


@pytest.mark.parametrize(
    ("platform_names", "expected_name"),
    [(["Busterminal A1", "Busterminal A2"], "Busterminal"), (["Tor 1", "Tor 1"], "Tor 1")],
)
def test_station_name_drops_only_a_platform_suffix(platform_names, expected_name):
    feed = FeedBuilder()
    for number, name in enumerate(platform_names, start=1):
        feed.add_stop(f"at:44:1:0:{number}", GRID_CENTER, name, platform_code=number)
        feed.add_trip(f"at:44:1:0:{number} 08:00, A 08:10")

    assert get_station_name(build_timetable(feed), "at:44:1") == expected_name


def test_platform_shared_between_feeds_is_one_platform():
    timetable = build_timetable(
        create_feed("city", "at:44:1:0:1"),
        create_feed("regional", "at:44:1:0:1", NEARBY_POINT, platform_code="C"),
    )

    assert timetable.platforms.gtfs_id.tolist() == ["A", "at:44:1:0:1"]
    assert timetable.platforms.code.tolist() == ["", "C"]


def test_one_stop_id_at_two_locations_stays_two_stations():
    timetable = build_timetable(
        create_feed("city", "100", stop_name="Hauptplatz"),
        create_feed("regional", "100", get_grid_point(3000, 0), "Kirche"),
    )

    assert get_station_name(timetable, "100") == "Hauptplatz"
    assert get_station_name(timetable, "regional:100") == "Kirche"


@pytest.mark.parametrize(
    ("name", "code", "expected_code"),
    [
        ("Hbf", "0", ""),
        ("Hbf 10", "10", "10"),
        ("Hbf B2", "2", "B2"),
        ("Hbf 8b/10", "810", "8b/10"),
        ("Hbf B127", "1", "1"),
    ],
)
def test_platform_code_follows_the_name_and_the_column(name, code, expected_code):
    feed = create_feed("city", "bay", stop_name=name, platform_code=code, parent_station="hub")
    feed.add_stop("hub", GRID_CENTER, "Hbf", location_type=1)

    assert build_timetable(feed).platforms.code.tolist() == ["", expected_code]


def test_park_and_ride_entrance_is_listed_and_is_no_platform():
    feed = create_feed("rail", "track", parent_station="hub")
    feed.add_stop("hub", GRID_CENTER, "Enns Bahnhof", location_type=1)
    feed.add_stop("parking", NEARBY_POINT, "Park and Ride", location_type=2, parent_station="hub")
    feed.add_stop("door", GRID_CENTER, "Parkstraße", location_type=2, parent_station="hub")

    merged = merge_builders(feed)

    assert merged.park_and_ride_entrances == [("Enns Bahnhof", NEARBY_POINT)]
    assert merged.timetable.platforms.gtfs_id.tolist() == ["A", "track"]
