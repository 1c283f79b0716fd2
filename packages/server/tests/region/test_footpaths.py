"""Walks between platforms."""

import pytest

from pendlo.region.footpaths import build_footpaths
from pendlo.routing.streets import compute_walk_seconds
from tests.helpers.street_grid import get_grid_point
from tests.region.builders import FeedBuilder, build_timetable

SAME_STATION_IDS = ("at:44:1:0:1", "at:44:1:0:2")
DIFFERENT_STATION_IDS = ("at:44:1:0:1", "at:44:2:0:1")


@pytest.fixture
def measure_footpaths(street_router):
    def measure_between(stop_ids, *offsets):
        feed = FeedBuilder()
        for stop_id, offset in zip(stop_ids, offsets, strict=True):
            feed.add_stop(stop_id, get_grid_point(*offset)).add_trip(f"{stop_id} 08:00, A 08:10")
        return build_footpaths(build_timetable(feed).platforms, street_router).seconds.tolist()

    return measure_between


def test_nearby_stations_are_joined_along_streets_in_both_directions(measure_footpaths):
    seconds = measure_footpaths(DIFFERENT_STATION_IDS, (0, 0), (250, 250))

    assert seconds == pytest.approx([compute_walk_seconds(500)] * 2, abs=3)


def test_distant_stations_are_not_joined(measure_footpaths):
    assert measure_footpaths(DIFFERENT_STATION_IDS, (0, 0), (500, 0)) == []


def test_platforms_of_one_station_are_joined_at_any_distance(measure_footpaths):
    seconds = measure_footpaths(SAME_STATION_IDS, (0, 0), (1000, 0))

    assert seconds == pytest.approx([compute_walk_seconds(1000)] * 2, abs=3)


def test_platforms_inside_a_block_need_no_detour_around_it(measure_footpaths):
    offsets = (125, 50), (125, 200)

    assert measure_footpaths(DIFFERENT_STATION_IDS, *offsets)[0] > compute_walk_seconds(550)
    assert measure_footpaths(SAME_STATION_IDS, *offsets)[0] < compute_walk_seconds(260)
