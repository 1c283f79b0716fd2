"""Chat history and unread counts over HTTP."""

import uuid

import pytest

from pendlo.rides.services.bookings import decline_booking
from tests.helpers.api import get_error
from tests.rides.helpers import create_request


@pytest.fixture
def booking(offer, passenger):
    return create_request(offer, passenger)


@pytest.fixture
def post_message(clock, booking):
    def post_text(client, text, **values):
        clock.shift(1)
        body = {"text": text, **values}
        return client.post(f"/bookings/{booking.id}/messages", body, format="json")

    return post_text


def get_unread_count(client, booking):
    return client.get(f"/bookings/{booking.id}").json()["chatThread"]["unreadCount"]


def test_history_is_newest_first_and_keeps_the_text(
    post_message, booking, driver_client, passenger_client
):
    post_message(passenger_client, "<b>Grüß dich</b> 🚗")
    post_message(driver_client, "Running 5 min late")

    messages = driver_client.get(f"/bookings/{booking.id}/messages").json()["results"]

    assert [(message["senderName"], message["text"]) for message in messages] == [
        ("Dora", "Running 5 min late"),
        ("Peter", "<b>Grüß dich</b> 🚗"),
    ]


def test_thread_is_named_after_its_channel(booking, passenger_client):
    thread = passenger_client.get(f"/bookings/{booking.id}").json()["chatThread"]

    assert thread["externalConversationId"] == f"booking:{booking.id}"


def test_resent_message_is_stored_once(post_message, passenger_client):
    key = str(uuid.uuid4())

    first, second = (post_message(passenger_client, "Hi", clientMessageId=key) for _ in range(2))

    assert (first.status_code, second.status_code, second.json()) == (201, 200, first.json())


@pytest.mark.parametrize("text", ["", " \n", "x" * 1001, "a\x00b", None, ["Hi"]])
def test_invalid_text_is_refused(post_message, passenger_client, text):
    assert get_error(post_message(passenger_client, text)) == (400, "invalid_input")


def test_only_the_other_sides_messages_are_unread(
    post_message, booking, driver_client, passenger_client
):
    post_message(passenger_client, "Hi")

    assert get_unread_count(driver_client, booking) == 1
    assert get_unread_count(passenger_client, booking) == 0
    assert driver_client.get("/rides/summary").json()["unreadCount"] == 1


def test_marking_leaves_newer_messages_unread(
    post_message, booking, driver_client, passenger_client
):
    ids = [post_message(passenger_client, text).json()["id"] for text in "abc"]

    url = f"/bookings/{booking.id}/messages/read"
    driver_client.post(url, {"lastMessageId": ids[1]}, format="json")

    assert get_unread_count(driver_client, booking) == 1


def test_chat_of_a_declined_booking_is_read_only(post_message, booking, driver, passenger_client):
    post_message(passenger_client, "Hi")
    decline_booking(driver, booking.id)

    assert get_error(post_message(passenger_client, "Why?")) == (409, "chat_closed")
    assert len(passenger_client.get(f"/bookings/{booking.id}/messages").json()["results"]) == 1
