"""Simultaneous operations, each on its own PostgreSQL connection."""

import uuid
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest
from django.db import IntegrityError, connection
from django.http import Http404

from pendlo.accounts.services import delete_account
from pendlo.common.errors import ConflictError
from pendlo.rides.models import Booking, ChatMessage, RideOffer
from pendlo.rides.services.bookings import confirm_booking
from pendlo.rides.services.chat import send_message
from pendlo.rides.services.offers import cancel_offer, update_offer
from tests.rides.helpers import HILL, create_offer, create_request

pytestmark = pytest.mark.django_db(transaction=True)


def count_successes(actions):
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        try:
            action()
        except (ConflictError, Http404):
            return False
        finally:
            connection.close()
        return True

    with ThreadPoolExecutor(len(actions)) as executor:
        return sum(executor.map(run_action, actions))


def list_confirmations(offer, request_count, **values):
    requests = [create_request(offer, **values) for _ in range(request_count)]
    return [partial(confirm_booking, offer.driver, request.id) for request in requests]


def test_one_of_twenty_confirmations_gets_the_last_seat():
    offer = create_offer(seats_total=1)

    assert count_successes(list_confirmations(offer, 20)) == 1
    assert Booking.objects.filter(state="confirmed").count() == 1


def test_one_of_several_detours_gets_the_remaining_minutes():
    offer = create_offer(seats_total=4, max_detour_min=5)

    assert count_successes(list_confirmations(offer, 6, pickup=HILL)) == 1


def test_reducing_seats_during_confirmations_never_overbooks(region):
    offer = create_offer(seats_total=4)
    reduce_seats = partial(update_offer, region, offer.driver, offer.id, seats_total=1)

    count_successes([reduce_seats, *list_confirmations(offer, 6)])

    offer.refresh_from_db()
    assert Booking.objects.filter(state="confirmed").count() == offer.seats_total


def test_cancelling_during_confirmations_leaves_nobody_confirmed(offer):
    count_successes([*list_confirmations(offer, 4), partial(cancel_offer, offer.driver, offer.id)])

    assert set(Booking.objects.values_list("state", flat=True)) == {"cancelled"}


def test_deleting_a_passenger_during_their_confirmation_frees_the_seat(offer, passenger):
    confirm = partial(confirm_booking, offer.driver, create_request(offer, passenger).id)

    count_successes([confirm, partial(delete_account, passenger)])

    offer.refresh_from_db()
    assert offer.seats_left == offer.seats_total


def test_simultaneous_requests_of_one_passenger_create_one_booking(offer, passenger):
    assert count_successes([partial(create_request, offer, passenger)] * 6) == 6
    assert Booking.objects.count() == 1


def test_simultaneously_resent_message_is_stored_once(offer, passenger):
    send = partial(send_message, passenger, create_request(offer, passenger).id, "Hi", uuid.uuid4())

    assert count_successes([send] * 6) == 6
    assert ChatMessage.objects.count() == 1


def test_database_refuses_more_passengers_than_seats(offer):
    with pytest.raises(IntegrityError, match="rideoffer_not_overbooked"):
        RideOffer.objects.update(confirmed_count=offer.seats_total + 1)
