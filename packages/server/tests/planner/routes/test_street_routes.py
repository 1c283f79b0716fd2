"""Routes on foot, by bike and by car."""

import itertools

import polyline
import pytest

from pendlo.routing.geometry import Point
from tests.helpers.street_grid import get_grid_point
from tests.planner.routes.client import ALL_MODES, get_clock_time, get_modes

START = get_grid_point(0, 2000)
END = get_grid_point(1000, 3000)
OUTSIDE_STREET_DATA = Point(48.16, 14.03)


@pytest.fixture(autouse=True)
def region(activate_region):
    return activate_region()


def test_walk_takes_its_distance_at_walking_speed(planner):
    [route] = planner.list_routes(START, get_grid_point(1000, 2950), modes="walk")

    assert route["durationMin"] == 25


def test_polyline_follows_the_streets(planner):
    [route] = planner.list_routes(START, END, modes="bike")

    path = polyline.decode(route["legs"][0]["polyline"])
    steps = itertools.pairwise(path)
    assert all(min(abs(a[0] - b[0]), abs(a[1] - b[1])) < 1e-4 for a, b in steps)


def test_arrive_by_route_ends_at_the_requested_time(planner):
    [route] = planner.list_routes(START, END, time="09:00", timeKind="arrive", modes="bike")

    assert get_clock_time(route["arriveAt"]) == "09:00"


def test_car_is_slower_in_the_weekday_peak(planner, settings):
    settings.PEAK_TRAVEL_TIME_FACTOR = 2

    [peak], [noon] = (planner.list_routes("A", "H", t, modes="car") for t in ("07:30", "12:00"))

    assert peak["durationMin"] == pytest.approx(2 * noon["durationMin"], abs=1)


@pytest.mark.parametrize(("mode", "expected"), [("walk", 0), ("bike", 0), ("car", 340)])
def test_co2_follows_the_distance_along_the_streets(planner, mode, expected):
    [route] = planner.list_routes(START, END, modes=mode)

    assert route["co2Grams"] == pytest.approx(expected, abs=2)


@pytest.mark.parametrize("east_meters", [0, 15])
def test_very_short_trip_is_one_short_walk(planner, east_meters):
    [route] = planner.list_routes(START, get_grid_point(east_meters, 2000), modes=ALL_MODES)

    assert (get_modes(route), route["durationMin"]) == (["walk"], 1)


def test_walk_over_an_hour_is_omitted_beside_other_routes(planner):
    routes = planner.list_routes("D", "H", modes="walk,car")

    assert [get_modes(route) for route in routes] == [["car"]]


def test_walk_over_an_hour_is_listed_when_nothing_else_is(planner):
    [route] = planner.list_routes("D", "H", modes="walk")

    assert route["durationMin"] > 60


def test_walk_outside_the_street_data_is_marked_as_estimated(planner):
    [route] = planner.list_routes(OUTSIDE_STREET_DATA, Point(48.165, 14.03), modes="walk")

    assert route["legs"][0]["isEstimated"]


def test_bike_and_car_routes_are_not_invented_outside_the_street_data(planner):
    assert planner.list_routes(OUTSIDE_STREET_DATA, END, modes="bike,car") == []
