"""Rides along the way: matching, booking and the driver's limit."""

from datetime import datetime, timedelta

import pytest

from pendlo.common.choices import TimeKind
from pendlo.rides.matching.criteria import TimeWindow
from pendlo.rides.matching.search import RideFinder
from tests.factories import create_api_client
from tests.helpers.api import format_point, get_error
from tests.helpers.street_grid import get_grid_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    HILL,
    MARKET,
    MILL,
    NOW,
    ORIGIN,
    RIDGE,
    build_stop,
    create_confirmed_booking,
    create_offer,
    create_request,
    list_emails,
    list_matches,
)

# Only the station HILL is within 2 km of this home.
HOME = get_grid_point(250, 1500)
# 2 km more at 40 km/h, and the turns.
HILL_DETOUR_MIN = 4
WINDOW = TimeWindow(DEPART_AT, DEPART_AT + timedelta(hours=1), TimeKind.DEPART)


def post_booking(client, offer, **stops):
    body = {name: stop._asdict() for name, stop in stops.items()}
    return client.post(f"/offers/{offer.id}/bookings", body, format="json")


def test_detour_picks_up_at_a_station_near_the_home(passenger_client, offer):
    [match] = list_matches(passenger_client, HOME)

    plan = match["plan"]
    assert (plan["isDetour"], plan["detourMin"]) == (True, HILL_DETOUR_MIN)
    assert (plan["pickup"]["name"], plan["dropoff"]["name"]) == ("Hill", "East Works")


def test_pickup_time_follows_the_drive_from_the_origin(passenger_client, offer):
    [match] = list_matches(passenger_client, MILL, MARKET)

    delay = datetime.fromisoformat(match["plan"]["pickupAt"]) - DEPART_AT
    assert delay / (offer.arrive_at - DEPART_AT) == pytest.approx(1 / 3, abs=0.01)


@pytest.mark.parametrize(
    ("max_detour_min", "expected_count"), [(HILL_DETOUR_MIN, 1), (HILL_DETOUR_MIN - 1, 0)]
)
def test_detour_must_fit_the_limit(passenger_client, max_detour_min, expected_count):
    create_offer(max_detour_min=max_detour_min)

    assert len(list_matches(passenger_client, HOME)) == expected_count


def test_limit_of_zero_also_refuses_a_stop_on_the_route(passenger_client):
    offer = create_offer(max_detour_min=0)

    assert list_matches(passenger_client, MILL) == []
    assert get_error(post_booking(passenger_client, offer, pickup=MILL)) == (409, "detour_too_long")


def test_opposite_direction_does_not_match(passenger_client):
    create_offer(max_detour_min=15)

    assert list_matches(passenger_client, MARKET, MILL) == []


def test_short_ride_against_the_direction_cannot_be_booked(passenger_client, offer):
    response = post_booking(passenger_client, offer, pickup=build_stop(-1250, 0), dropoff=MILL)

    assert get_error(response) == (409, "not_along_route")


@pytest.mark.parametrize(("offset_min", "expected_count"), [(38, 1), (-25, 0)])
def test_window_applies_to_the_own_pickup_time(passenger_client, offer, offset_min, expected_count):
    matches = list_matches(passenger_client, HOME, time=DEPART_AT + timedelta(minutes=offset_min))

    assert len(matches) == expected_count


def test_radius_match_is_not_turned_into_a_detour(passenger_client):
    create_offer(origin=build_stop(-1000, 250))

    [match] = list_matches(passenger_client, HOME)

    assert match["plan"]["isDetour"] is False


def test_booking_gets_the_plan_of_the_match(passenger_client, offer):
    plan = list_matches(passenger_client, HOME)[0]["plan"]
    body = {"pickup": plan["pickup"], "dropoff": plan["dropoff"]}

    booking = passenger_client.post(f"/offers/{offer.id}/bookings", body, format="json").json()

    assert {name: booking[name] for name in plan} == plan


def test_driver_sees_the_stop_and_the_minutes_before_accepting(driver, driver_client, offer):
    create_request(offer, pickup=HILL)

    [booking] = driver_client.get(f"/offers/{offer.id}/bookings").json()

    assert (booking["pickup"], booking["detourMin"]) == (HILL._asdict(), HILL_DETOUR_MIN)
    assert f"Detour: {HILL_DETOUR_MIN} min" in list_emails(driver)[0].body


@pytest.mark.parametrize(
    ("pickup", "expected_error"),
    [
        (RIDGE, (409, "detour_too_long")),
        (build_stop(0, 20_000), (409, "not_along_route")),
        (build_stop(0, 90_000), (400, "outside_service_area")),
        (build_stop(5750, 0), (400, "ride_too_short")),
    ],
)
def test_booking_revalidates_the_pickup(passenger_client, offer, pickup, expected_error):
    assert get_error(post_booking(passenger_client, offer, pickup=pickup)) == expected_error


def test_times_of_a_moved_pickup_can_be_asked_before_booking(passenger_client, offer):
    response = passenger_client.get(f"/offers/{offer.id}/times", {"pickup": format_point(HILL)})

    assert response.json()["detourMin"] == HILL_DETOUR_MIN


def test_confirmed_detours_add_up_to_at_most_the_limit(driver_client, offer):
    second = create_request(offer, pickup=HILL)
    create_confirmed_booking(offer, pickup=HILL)

    response = driver_client.post(f"/bookings/{second.id}/confirm")

    assert get_error(response) == (409, "detour_too_long")


def test_used_minutes_leave_the_match_to_the_confirmed_passenger_only(passenger_client, offer):
    booking = create_confirmed_booking(offer, pickup=HILL)

    assert list_matches(passenger_client, HOME) == []
    [match] = list_matches(create_api_client(booking.passenger), HOME)
    assert match["offer"]["availability"] == "confirmed"


def test_confirmed_detour_delays_the_other_passengers_arrival(offer):
    direct_booking = create_confirmed_booking(offer)
    create_confirmed_booking(offer, pickup=HILL)

    direct_booking.refresh_from_db()
    assert direct_booking.dropoff_at == offer.direct_arrive_at + timedelta(minutes=HILL_DETOUR_MIN)


@pytest.mark.parametrize(
    "values",
    [
        {"maxDetourMin": 1},
        {"originLat": build_stop(0, -1000).lat, "destLat": build_stop(0, -1000).lat},
    ],
)
def test_edit_cannot_push_confirmed_detours_over_the_limit(driver_client, offer, values):
    create_confirmed_booking(offer, pickup=HILL)

    response = driver_client.patch(f"/offers/{offer.id}", values, format="json")

    assert get_error(response) == (409, "confirmed_detours_too_long")


def test_new_departure_moves_the_pickup_time_and_keeps_the_stop(driver_client, offer):
    booking = create_confirmed_booking(offer, pickup=HILL)
    expected_pickup_at = booking.pickup_at + timedelta(hours=1)
    body = {"departAt": (NOW + timedelta(hours=3)).isoformat()}

    driver_client.patch(f"/offers/{offer.id}", body, format="json")

    booking.refresh_from_db()
    assert (booking.pickup, booking.pickup_at) == (HILL, expected_pickup_at)


def create_finder(region, user):
    return RideFinder(region, user, ORIGIN.point, DESTINATION.point, [WINDOW])


def test_rides_to_stations_reach_those_within_the_limit(region, passenger, offer):
    stations = [RIDGE, HILL, MARKET]

    matches = create_finder(region, passenger).find_rides_to_stations(stations, WINDOW)

    assert {(match.end_index, match.plan.dropoff) for match in matches} == {(1, HILL), (2, MARKET)}


def test_ride_from_a_station_must_pass_it_within_the_window(region, passenger, offer):
    window = TimeWindow(DEPART_AT + timedelta(minutes=10), WINDOW.latest, TimeKind.DEPART)

    matches = create_finder(region, passenger).find_rides_from_stations([MILL, MARKET], window)

    assert [match.plan.pickup for match in matches] == [MARKET]


def test_offer_that_ends_at_a_station_needs_no_detour(region, passenger):
    create_offer(destination=build_stop(3250, 0, "Car park"), max_detour_min=0)

    [match] = create_finder(region, passenger).find_rides_to_stations([MARKET], WINDOW)

    assert (match.plan.dropoff.name, match.plan.is_detour) == ("Car park", False)
