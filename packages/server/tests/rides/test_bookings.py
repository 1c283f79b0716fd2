"""The booking states and the cut-off."""

import uuid
from datetime import timedelta

import pytest

from pendlo.rides import limits
from pendlo.rides.models import Booking
from pendlo.rides.services.bookings import cancel_booking, decline_booking
from pendlo.rides.services.offers import cancel_offer
from tests.helpers.api import get_error
from tests.helpers.street_grid import get_grid_point
from tests.rides.helpers import DEPART_AT, create_confirmed_booking, create_offer, create_request


def post_booking(client, offer, **values):
    return client.post(f"/offers/{offer.id}/bookings", values, format="json")


def post_action(client, booking, action):
    return client.post(f"/bookings/{booking.id}/{action}")


def test_request_takes_no_seat(passenger_client, offer):
    response = post_booking(passenger_client, offer)

    assert response.status_code == 201
    assert (response.json()["state"], response.json()["offer"]["seatsLeft"]) == ("requested", 3)


def test_confirmation_takes_a_seat(driver_client, offer):
    booking = post_action(driver_client, create_request(offer), "confirm").json()

    assert (booking["state"], booking["offer"]["seatsLeft"]) == ("confirmed", 2)


def test_booking_is_open_until_just_before_the_cutoff(clock, passenger_client, offer):
    clock.move_to(DEPART_AT - timedelta(minutes=60, seconds=1), tick=False)

    assert post_booking(passenger_client, offer).status_code == 201


def test_booking_closes_at_the_cutoff(clock, passenger_client, offer):
    clock.move_to(DEPART_AT - timedelta(minutes=60), tick=False)

    assert get_error(post_booking(passenger_client, offer)) == (409, "booking_closed")
    assert passenger_client.get(f"/offers/{offer.id}").json()["availability"] == "closed"


def test_request_expires_without_the_periodic_job(clock, driver_client, offer):
    booking = create_request(offer)
    clock.move_to(offer.booking_closes_at, tick=False)

    assert get_error(post_action(driver_client, booking, "confirm")) == (409, "booking_closed")
    result = driver_client.get(f"/bookings/{booking.id}").json()
    assert (result["state"], result["endReason"]) == ("declined", "unanswered")


def test_full_offer_cannot_be_booked(passenger_client):
    offer = create_offer(seats_total=1)
    create_confirmed_booking(offer)

    result = passenger_client.get(f"/offers/{offer.id}").json()
    assert (result["state"], result["availability"]) == ("full", "full")
    assert get_error(post_booking(passenger_client, offer)) == (409, "offer_full")


def test_second_confirmation_of_one_seat_is_refused(driver, driver_client):
    offer = create_offer(driver, seats_total=1)
    first, second = create_request(offer), create_request(offer)
    post_action(driver_client, first, "confirm")

    assert get_error(post_action(driver_client, second, "confirm")) == (409, "offer_full")
    assert driver_client.get(f"/offers/{offer.id}").json()["seatsLeft"] == 0


def test_pending_request_can_take_a_freed_seat(driver, driver_client):
    offer = create_offer(driver, seats_total=1)
    pending = create_request(offer)
    confirmed = create_confirmed_booking(offer)

    assert post_action(driver_client, confirmed, "cancel").json()["offer"]["state"] == "open"
    assert post_action(driver_client, pending, "confirm").json()["state"] == "confirmed"


def test_driver_cannot_book_their_own_offer(driver_client, offer):
    assert get_error(post_booking(driver_client, offer)) == (409, "own_offer")


def test_cancelled_offer_cannot_be_booked(driver, passenger_client, offer):
    cancel_offer(driver, offer.id)

    assert get_error(post_booking(passenger_client, offer)) == (409, "offer_cancelled")


def test_repeated_request_creates_nothing(passenger_client, offer):
    first, second = post_booking(passenger_client, offer), post_booking(passenger_client, offer)

    assert (second.status_code, second.json()["id"]) == (200, first.json()["id"])


def test_repeated_request_id_does_not_undo_a_decline(driver, passenger_client, offer):
    request_id = str(uuid.uuid4())
    booking_id = post_booking(passenger_client, offer, requestId=request_id).json()["id"]
    decline_booking(driver, uuid.UUID(booking_id))

    assert post_booking(passenger_client, offer, requestId=request_id).json()["state"] == "declined"
    assert Booking.objects.count() == 1


@pytest.mark.parametrize("action", ["confirm", "decline"])
def test_repeated_answer_succeeds_and_publishes_nothing(
    driver_client, offer, capture_events, action
):
    booking = create_request(offer)
    post_action(driver_client, booking, action)

    assert capture_events(post_action, driver_client, booking, action) == {}
    assert post_action(driver_client, booking, action).status_code == 200


def test_passenger_can_withdraw_and_request_again(passenger, passenger_client, offer):
    withdrawn = post_action(passenger_client, create_request(offer, passenger), "cancel").json()

    assert (withdrawn["state"], withdrawn["endReason"]) == ("cancelled", "cancelledByPassenger")
    assert post_booking(passenger_client, offer).status_code == 201


def test_requests_per_offer_are_limited(passenger, passenger_client, offer):
    for _ in range(limits.MAX_REQUESTS_PER_OFFER):
        cancel_booking(passenger, create_request(offer, passenger).id)

    response = post_booking(passenger_client, offer)

    assert get_error(response) == (409, "too_many_requests_for_offer")


def test_withdrawn_request_cannot_be_confirmed(passenger, driver_client, offer):
    booking = create_request(offer, passenger)
    cancel_booking(passenger, booking.id)

    response = post_action(driver_client, booking, "confirm")

    assert get_error(response) == (409, "booking_not_requested")


def test_confirmed_booking_can_be_cancelled_after_the_cutoff(
    clock, passenger, passenger_client, offer
):
    booking = create_confirmed_booking(offer, passenger)
    clock.move_to(DEPART_AT - timedelta(minutes=5), tick=False)

    assert post_action(passenger_client, booking, "cancel").json()["state"] == "cancelled"


def test_completed_booking_cannot_be_cancelled(clock, passenger, passenger_client, offer):
    booking = create_confirmed_booking(offer, passenger)
    clock.move_to(offer.completes_at, tick=False)

    response = post_action(passenger_client, booking, "cancel")

    assert get_error(response) == (409, "booking_not_cancellable")


def test_declined_booking_stays_upcoming_with_its_trip(driver, passenger_client, offer):
    trip = {
        "start": get_grid_point(-6500, 500)._asdict(),
        "end": get_grid_point(6000, 750)._asdict(),
        "arriveBy": "2026-10-13T12:45:00+02:00",
    }
    booking_id = post_booking(passenger_client, offer, trip=trip).json()["id"]
    decline_booking(driver, uuid.UUID(booking_id))

    [booking] = passenger_client.get("/bookings").json()["results"]

    assert (booking["state"], booking["trip"]) == ("declined", trip)


def test_default_arrival_includes_the_last_walk(passenger_client, offer):
    trip = {
        "start": get_grid_point(-6000, 0)._asdict(),
        "end": get_grid_point(6000, 1000)._asdict(),
    }

    post_booking(passenger_client, offer, trip=trip)

    walk = Booking.objects.get().trip_arrive_by - offer.arrive_at
    assert walk.total_seconds() == pytest.approx(750, abs=5)


def test_new_request_replaces_the_withdrawn_one_in_the_upcoming_list(
    clock, passenger, passenger_client, offer
):
    cancel_booking(passenger, create_request(offer, passenger).id)
    clock.shift(1)
    create_request(offer, passenger)

    bookings = passenger_client.get("/bookings").json()["results"]

    assert [booking["state"] for booking in bookings] == ["requested"]
