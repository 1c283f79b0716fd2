"""A write answers from the rows that it has locked, with what a later read returns."""

from datetime import timedelta

import pytest

from pendlo.rides.services.chat import send_message
from tests.rides.helpers import (
    DEPART_AT,
    HILL,
    build_offer_body,
    create_confirmed_booking,
    create_request,
)


@pytest.fixture
def booking(clock, driver, passenger, offer):
    """A request with unread messages on both sides, beside another passenger's detour."""
    create_confirmed_booking(offer, pickup=HILL)
    # Bookings are ordered by their creation time.
    clock.shift(timedelta(seconds=1))
    booking = create_request(offer, passenger)
    for sender in (driver, passenger, passenger):
        send_message(sender, booking.id, "Hi")
    return booking


def test_new_offer_equals_the_stored_one(driver_client):
    body = driver_client.post("/offers", build_offer_body(), format="json").json()

    assert body == driver_client.get(f"/offers/{body['id']}").json()


def test_edited_offer_equals_the_stored_one(driver_client, offer, booking):
    changes = {"departAt": DEPART_AT + timedelta(minutes=5), "seatsTotal": 1, "note": "No pets"}

    body = driver_client.patch(f"/offers/{offer.id}", changes, format="json").json()

    assert body == driver_client.get(f"/offers/{offer.id}").json()


@pytest.mark.parametrize("action", ["cancel", "start", "complete"])
def test_offer_after_an_action_equals_the_stored_one(clock, driver_client, offer, booking, action):
    clock.move_to(offer.sharing_starts_at, tick=False)

    body = driver_client.post(f"/offers/{offer.id}/{action}").json()

    assert body == driver_client.get(f"/offers/{offer.id}").json()


def test_new_booking_equals_the_stored_one(passenger_client, offer):
    url = f"/offers/{offer.id}/bookings"

    body = passenger_client.post(url, {"pickup": HILL._asdict()}, format="json").json()

    assert body == passenger_client.get(f"/bookings/{body['id']}").json()


@pytest.mark.parametrize("action", ["confirm", "decline"])
def test_answered_booking_equals_the_stored_one(driver_client, booking, action):
    body = driver_client.post(f"/bookings/{booking.id}/{action}").json()

    assert body == driver_client.get(f"/bookings/{booking.id}").json()


def test_withdrawn_booking_equals_the_stored_one(passenger_client, booking):
    body = passenger_client.post(f"/bookings/{booking.id}/cancel").json()

    assert body == passenger_client.get(f"/bookings/{booking.id}").json()
