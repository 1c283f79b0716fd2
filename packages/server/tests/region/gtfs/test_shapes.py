"""The path of a trip between its stops."""

from itertools import pairwise

import pytest

from pendlo.routing.geometry import compute_path_length
from tests.helpers.street_grid import get_grid_point
from tests.region.builders import FeedBuilder, build_timetable


def build_trip_timetable(stop_offsets, shape_offsets, stop_distances=None, shape_distances=None):
    """Offsets are (east, north) metres."""
    feed = FeedBuilder()
    feed.add_shape("path", [get_grid_point(*offset) for offset in shape_offsets], shape_distances)
    stop_ids = [f"stop{index}" for index in range(len(stop_offsets))]
    for stop_id, offset in zip(stop_ids, stop_offsets, strict=True):
        feed.add_stop(stop_id, get_grid_point(*offset))
    columns = {
        stop_ids[index]: {"shape_dist_traveled": distance}
        for index, distance in enumerate(stop_distances or [])
    }
    calls = ", ".join(f"{stop_id} 08:00" for stop_id in stop_ids)
    return build_timetable(feed.add_trip(calls, shape_id="path", stop_columns=columns))


def measure_sections(timetable):
    """Returns the path length between consecutive stops, rounded to 10 m."""
    return [
        round(compute_path_length(timetable.shape_points[start : end + 1].astype(float)), -1)
        for start, end in pairwise(timetable.stop_times.shape_point_index)
    ]


def test_path_follows_the_shape_between_the_stops_only():
    timetable = build_trip_timetable([(200, 10), (1010, 500)], [(0, 0), (1000, 0), (1000, 1000)])

    assert measure_sections(timetable) == [1300]


def test_loop_line_ends_at_its_second_visit():
    square = [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)]

    timetable = build_trip_timetable([(0, 0), (1000, 1000), (0, 0)], square)

    assert measure_sections(timetable) == [2000, 2000]


def test_stop_on_the_way_back_is_not_matched_to_the_way_out():
    timetable = build_trip_timetable([(0, 0), (800, 0), (300, 0)], [(0, 0), (1000, 0), (0, 0)])

    assert sum(measure_sections(timetable)) == 1700


def test_shape_dist_traveled_chooses_between_two_passes():
    timetable = build_trip_timetable(
        [(0, 0), (400, 0), (0, 0)], [(0, 0), (1000, 0), (0, 0)], [0, 1.6, 2], [0, 1, 2]
    )

    assert measure_sections(timetable) == [1600, 400]


def test_shape_dist_traveled_in_another_unit_than_the_shapes_is_ignored():
    timetable = build_trip_timetable([(0, 0), (600, 0)], [(0, 0), (1000, 0)], [0, 0.6], [0, 1000])

    assert measure_sections(timetable) == [600]


@pytest.mark.parametrize(("deviation_meters", "expected_point_count"), [(1, 2), (4, 3)])
def test_shape_is_simplified_to_two_metres(deviation_meters, expected_point_count):
    shape = [(0, 0), (500, deviation_meters), (1000, 0)]

    assert (
        len(build_trip_timetable([(0, 0), (1000, 0)], shape).shape_points) == expected_point_count
    )


@pytest.mark.parametrize("shape", [[], [(0, 3000), (100, 3000)]], ids=["missing", "elsewhere"])
def test_unusable_shape_gives_straight_lines(shape):
    assert measure_sections(build_trip_timetable([(0, 0), (300, 400)], shape)) == [500]
