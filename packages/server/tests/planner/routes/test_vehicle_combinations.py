"""Transit combined with the user's own bike or car."""

import pytest

from pendlo.region.models import Poi
from tests.factories import PlaceFactory
from tests.helpers.street_grid import get_grid_point
from tests.planner.routes.client import get_clock_time, get_vehicle_modes
from tests.region.builders import DEFAULT_STOP_POINTS, RAIL_ROUTE_TYPE, FeedBuilder

# Three kilometres from station A.
VILLAGE = get_grid_point(-7000, 3000)


@pytest.fixture
def feed():
    feed = FeedBuilder().add_route("S1", route_type=RAIL_ROUTE_TYPE)
    return feed.add_trip("A 08:20, H 08:30", line="S1").add_trip("H 17:10, A 17:20", line="S1")


@pytest.fixture
def activate_with_car_park(activate_region):
    def activate_feed(feed):
        lat, lon = DEFAULT_STOP_POINTS["A"]
        dataset = activate_region(feed).dataset
        Poi.objects.create(
            dataset=dataset, kind="parking", name="P+R A", lat=lat, lon=lon, is_park_and_ride=True
        )

    return activate_feed


def list_combinations(planner, *args, **kwargs):
    routes = planner.list_routes(*args, **kwargs)
    return [route for route in routes if len(set(get_vehicle_modes(route))) > 1]


def test_bike_reaches_the_train(planner, activate_region, feed):
    activate_region(feed)

    [route] = list_combinations(planner, VILLAGE, "H", modes="bike,transit")

    assert (get_vehicle_modes(route), route["transfers"]) == (["bike", "transit"], 1)


@pytest.mark.parametrize(("time", "time_kind"), [("07:55", "depart"), ("08:45", "arrive")])
def test_drive_includes_the_time_to_park(planner, activate_with_car_park, feed, time, time_kind):
    activate_with_car_park(feed)

    [route] = list_combinations(planner, VILLAGE, "H", time, "car,transit", timeKind=time_kind)

    drive = route["legs"][0]
    assert (drive["toName"], drive["parkingMin"]) == ("P+R A", 5)
    assert get_clock_time(drive["end"]) == "08:20"


def test_vehicle_waits_at_the_station_on_the_way_home(planner, activate_with_car_park, feed):
    activate_with_car_park(feed)
    planner.user.home_place = PlaceFactory(user=planner.user, lat=VILLAGE.lat, lon=VILLAGE.lon)
    planner.user.save()

    [route] = list_combinations(planner, "H", VILLAGE, "17:00", "car,transit")

    assert get_vehicle_modes(route) == ["transit", "car"]


@pytest.mark.parametrize("modes", ["transit,walk", "bike,car"])
def test_combination_needs_all_of_its_modes(planner, activate_with_car_park, feed, modes):
    activate_with_car_park(feed)

    assert list_combinations(planner, VILLAGE, "H", modes=modes) == []


def test_park_and_ride_with_a_250_metre_drive_is_not_offered(planner, activate_with_car_park, feed):
    activate_with_car_park(feed)

    assert list_combinations(planner, get_grid_point(-7000, 250), "H", modes="car,transit") == []


def test_combination_no_faster_than_the_bus_is_not_offered(planner, activate_with_car_park, feed):
    activate_with_car_park(feed.add_stop("village", VILLAGE).add_trip("village 08:07, A 08:17"))

    assert list_combinations(planner, VILLAGE, "H", modes="bike,car,transit") == []


def test_refresh_restores_the_combination(planner, activate_with_car_park, feed):
    activate_with_car_park(feed)
    [route] = list_combinations(planner, VILLAGE, "H", modes="car,transit")

    assert planner.refresh_route(route)["route"] == route
