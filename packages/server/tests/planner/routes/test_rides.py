"""Shared rides in the result list, alone and combined with transit."""

from datetime import timedelta

import pytest

from pendlo.rides.services.offers import cancel_offer
from tests.helpers.street_grid import get_grid_point
from tests.planner.routes.client import get_clock_time, get_modes, get_vehicle_modes
from tests.region.builders import RAIL_ROUTE_TYPE, FeedBuilder
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    NOW,
    ORIGIN,
    build_stop,
    create_confirmed_booking,
    create_offer,
)

START, END = get_grid_point(-6000, 500), get_grid_point(6000, 250)
# Five kilometres from station A, and from station H.
VILLAGE, WORKS = build_stop(-7000, 5000, "Village"), build_stop(7000, 5000, "Works")
STATION_A, STATION_H = build_stop(-7000, 0, "A"), build_stop(7000, 0, "H")


@pytest.fixture(autouse=True)
def region(activate_region, time_machine):
    time_machine.move_to(NOW, tick=False)
    feed = FeedBuilder().add_route("S1", route_type=RAIL_ROUTE_TYPE)
    feed.add_trip("A 11:40, H 11:52", "noon", line="S1")
    return activate_region(feed.add_trip("A 12:20, H 12:32", "afternoon", line="S1"))


class TestDirectRide:
    def test_has_walks_to_and_from_the_car(self, planner):
        offer = create_offer()

        [route] = planner.list_routes(START, END, "11:45", "ride")

        assert get_modes(route) == ["walk", "ride", "walk"]
        assert route["legs"][1]["rideOfferId"] == str(offer.id)
        assert get_clock_time(route["departAt"]) == "11:53"

    def test_is_found_by_its_arrival_time(self, planner):
        create_offer()

        assert len(planner.list_routes(START, END, "12:40", "ride", timeKind="arrive")) == 1

    def test_shares_its_co2_among_the_occupants(self, planner):
        create_confirmed_booking(create_offer())

        [route] = planner.list_routes(ORIGIN.point, DESTINATION.point, "12:00", "ride")

        assert route["co2Grams"] == pytest.approx(12 * 170 / 3, abs=3)

    def test_is_omitted_once_booking_has_closed(self, planner, time_machine):
        create_offer()
        time_machine.move_to(DEPART_AT.replace(minute=1, hour=9))

        assert planner.list_routes(START, END, "12:00", "ride") == []

    def test_stays_listed_for_a_confirmed_passenger(self, planner, time_machine):
        create_confirmed_booking(create_offer(), planner.user)
        time_machine.move_to(DEPART_AT.replace(minute=1, hour=9))

        [route] = planner.list_routes(START, END, "12:00", "ride")

        assert route["legs"][1]["ride"]["isConfirmed"]

    def test_of_another_company_only_is_omitted(self, planner):
        create_offer(company_only=True)

        assert planner.list_routes(START, END, "12:00", "ride") == []

    def test_does_not_hide_the_other_modes(self, planner):
        create_offer()

        routes = planner.list_routes(START, END, "12:00", "ride,transit,bike,car")

        assert {get_vehicle_modes(route)[0] for route in routes} == {
            "ride",
            "transit",
            "bike",
            "car",
        }


def list_combinations(planner, *args, **kwargs):
    routes = planner.list_routes(*args, modes="ride,transit", **kwargs)
    return [route for route in routes if len(get_vehicle_modes(route)) > 1]


def build_feed_with_bus(bus_stop, bus_trip, train_trip):
    feed = FeedBuilder().add_route("S1", route_type=RAIL_ROUTE_TYPE)
    feed.add_stop(bus_stop.name, bus_stop.point).add_trip(bus_trip, line="2")
    return feed.add_trip(train_trip, line="S1")


class TestCombinedRide:
    @pytest.mark.parametrize(("time", "time_kind"), [("11:55", "depart"), ("12:45", "arrive")])
    def test_reaches_the_train(self, planner, time, time_kind):
        create_offer(origin=VILLAGE, destination=STATION_A)

        [route] = list_combinations(planner, VILLAGE.point, "H", time, timeKind=time_kind)

        assert [leg["tripId"] for leg in route["legs"]] == [None, "afternoon"]

    @pytest.mark.parametrize(("time", "time_kind"), [("11:30", "depart"), ("12:15", "arrive")])
    def test_continues_from_the_train(self, planner, time, time_kind):
        create_offer(origin=STATION_H, destination=WORKS)

        [route] = list_combinations(planner, "A", WORKS.point, time, timeKind=time_kind)

        assert [leg["tripId"] for leg in route["legs"]] == ["noon", None]

    def test_is_omitted_when_its_train_leaves_before_the_requested_time(self, planner):
        create_offer(origin=STATION_H, destination=WORKS)

        assert list_combinations(planner, "A", WORKS.point, "11:45") == []

    def test_is_omitted_beside_a_direct_ride_that_is_as_fast_as_transit(self, planner):
        create_offer(origin=VILLAGE, destination=STATION_A)
        create_offer(origin=VILLAGE, destination=STATION_H)

        assert list_combinations(planner, VILLAGE.point, "H", "11:55") == []

    def test_is_listed_beside_a_direct_ride_that_is_slower_than_transit(
        self, planner, activate_region
    ):
        activate_region(build_feed_with_bus(VILLAGE, "Village 12:45, H 13:00", "A 12:20, H 12:32"))
        create_offer(origin=VILLAGE, destination=STATION_A)
        create_offer(origin=VILLAGE, destination=STATION_H)

        assert len(list_combinations(planner, VILLAGE.point, "H", "11:55")) == 1

    def test_does_not_save_time_by_leaving_before_the_requested_time(
        self, planner, activate_region
    ):
        activate_region(build_feed_with_bus(VILLAGE, "Village 12:26, H 12:50", "A 12:20, H 12:32"))
        create_offer(origin=VILLAGE, destination=STATION_A)

        assert list_combinations(planner, VILLAGE.point, "H", "12:25") == []

    def test_does_not_save_time_by_arriving_after_the_requested_time(
        self, planner, activate_region
    ):
        activate_region(build_feed_with_bus(WORKS, "A 11:25, Works 11:45", "A 11:40, H 11:52"))
        create_offer(origin=STATION_H, destination=WORKS)

        assert list_combinations(planner, "A", WORKS.point, "11:46", timeKind="arrive") == []

    def test_is_limited_to_the_two_fastest(self, planner):
        for minutes in (-10, 0, -20, -5):
            depart_at = DEPART_AT + timedelta(minutes=minutes)
            create_offer(depart_at=depart_at, origin=VILLAGE, destination=STATION_A)

        routes = list_combinations(planner, VILLAGE.point, "H", "11:45")

        assert [get_clock_time(route["departAt"]) for route in routes] == ["12:00", "11:55"]

    def test_needs_the_ride_mode(self, planner):
        create_offer(origin=VILLAGE, destination=STATION_A)

        routes = planner.list_routes(VILLAGE.point, "H", "11:55", "transit,car")

        assert routes
        assert all("ride" not in get_modes(route) for route in routes)

    def test_refresh_restores_the_ride(self, planner):
        create_offer(origin=VILLAGE, destination=STATION_A)
        [route] = list_combinations(planner, VILLAGE.point, "H", "11:55")

        assert planner.refresh_route(route)["route"] == route

    def test_refresh_reports_a_cancelled_ride(self, planner):
        offer = create_offer(origin=VILLAGE, destination=STATION_A)
        [route] = list_combinations(planner, VILLAGE.point, "H", "11:55")
        cancel_offer(offer.driver, offer.id)

        assert planner.refresh_route(route)["connectionStatus"] == "tripCancelled"
