"""Requesting the return trip or the next ride in one tap."""

from datetime import time

import pytest

from pendlo.rides.locations import PassengerTrip
from pendlo.rides.services.series import create_series
from tests.helpers.api import get_error
from tests.helpers.street_grid import get_grid_point
from tests.rides.helpers import DESTINATION, HILL, build_details, create_confirmed_booking

HOME = get_grid_point(250, 1500)


@pytest.fixture
def booking(region, driver, passenger):
    series = create_series(
        region,
        driver,
        **build_details(),
        weekdays=[3, 5],
        depart_time=time(10),
        return_time=time(20),
    )
    trip = PassengerTrip(HOME, DESTINATION.point)
    offer = series.offers.earliest("depart_at")
    return create_confirmed_booking(offer, passenger, pickup=HILL, trip=trip)


def post_follow_up(client, booking, kind):
    return client.post(f"/bookings/{booking.id}/follow-ups", {"kind": kind}, format="json")


def test_return_trip_reverses_the_stops_and_the_trip(passenger_client, booking):
    result = post_follow_up(passenger_client, booking, "returnTrip").json()

    assert (result["state"], result["pickupAt"]) == ("requested", "2026-10-14T20:00:00+02:00")
    assert (result["dropoff"]["name"], result["trip"]["end"]) == ("Hill", HOME._asdict())


def test_next_ride_keeps_the_stops(passenger_client, booking):
    result = post_follow_up(passenger_client, booking, "nextRide").json()

    assert result["offer"]["departAt"] == "2026-10-16T10:00:00+02:00"
    assert result["pickup"]["name"] == "Hill"


def test_list_shows_what_is_already_requested(passenger_client, booking):
    post_follow_up(passenger_client, booking, "nextRide")

    follow_ups = passenger_client.get(f"/bookings/{booking.id}/follow-ups").json()

    assert {follow_up["kind"]: follow_up["availability"] for follow_up in follow_ups} == {
        "returnTrip": "bookable",
        "nextRide": "requested",
    }


def test_second_tap_creates_nothing(passenger_client, booking):
    responses = [post_follow_up(passenger_client, booking, "nextRide") for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]


def test_single_offer_has_no_follow_up(passenger, passenger_client, offer):
    booking = create_confirmed_booking(offer, passenger)

    assert passenger_client.get(f"/bookings/{booking.id}/follow-ups").json() == []
    assert get_error(post_follow_up(passenger_client, booking, "nextRide")) == (409, "no_follow_up")
