"""Notifying a subscriber of a matching offer."""

from datetime import time, timedelta

import pytest

from pendlo.rides import limits, tasks
from pendlo.rides.models import OfferSubscription
from pendlo.rides.services.bookings import cancel_booking
from pendlo.rides.services.offers import update_offer
from pendlo.rides.services.series import create_series
from tests.factories import UserFactory
from tests.helpers.api import get_error
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    HILL,
    NOW,
    ORIGIN,
    build_details,
    create_confirmed_booking,
    create_offer,
    list_emails,
)


@pytest.fixture
def post_subscription(passenger_client):
    def post_values(start=ORIGIN, time=DEPART_AT):
        body = {"start": start._asdict(), "end": DESTINATION._asdict(), "time": time.isoformat()}
        return passenger_client.post("/offer-subscriptions", body, format="json")

    return post_values


@pytest.fixture
def list_notified_offer_ids(passenger, capture_events):
    def run_job():
        frames = capture_events(tasks.notify_subscribers).get(passenger.id, [])
        return [frame["data"]["offerId"] for frame in frames]

    return run_job


@pytest.mark.parametrize("start", [ORIGIN, HILL])
def test_matching_offer_is_announced(post_subscription, list_notified_offer_ids, passenger, start):
    post_subscription(start)
    offer = create_offer()

    assert list_notified_offer_ids() == [str(offer.id)]
    assert f"Pickup: {start.name}" in list_emails(passenger)[0].body


def test_offer_is_announced_once_despite_edits_and_overlapping_subscriptions(
    region, post_subscription, list_notified_offer_ids, offer
):
    post_subscription()
    post_subscription(time=DEPART_AT + timedelta(minutes=10))
    assert len(list_notified_offer_ids()) == 1

    update_offer(region, offer.driver, offer.id, note="Red car")

    assert list_notified_offer_ids() == []


def test_other_offers_are_not_announced(post_subscription, list_notified_offer_ids, passenger):
    post_subscription()
    create_offer(depart_at=DEPART_AT + timedelta(hours=1))
    create_offer(origin=DESTINATION, destination=ORIGIN)
    create_offer(passenger)

    assert list_notified_offer_ids() == []


def test_company_only_offer_is_announced_to_colleagues_only(
    post_subscription, list_notified_offer_ids, passenger
):
    post_subscription()
    create_offer(company_only=True)
    colleague_offer = create_offer(UserFactory(company=passenger.company), company_only=True)

    assert list_notified_offer_ids() == [str(colleague_offer.id)]


def test_freed_seat_is_announced(post_subscription, list_notified_offer_ids):
    post_subscription()
    booking = create_confirmed_booking(create_offer(seats_total=1))
    assert list_notified_offer_ids() == []

    cancel_booking(booking.passenger, booking.id)

    assert list_notified_offer_ids() == [str(booking.offer_id)]


def test_series_announces_only_the_subscribed_day(
    region, post_subscription, list_notified_offer_ids, driver
):
    post_subscription()
    create_series(region, driver, **build_details(), weekdays=[1, 2, 3], depart_time=time(12))

    assert len(list_notified_offer_ids()) == 1


def test_removed_subscription_announces_nothing(
    post_subscription, list_notified_offer_ids, passenger_client
):
    passenger_client.delete(f"/offer-subscriptions/{post_subscription().json()['id']}")
    create_offer()

    assert list_notified_offer_ids() == []


def test_same_search_is_saved_once(post_subscription, passenger_client):
    post_subscription()
    expected = post_subscription().json()

    assert passenger_client.get("/offer-subscriptions").json() == [expected]


def test_time_that_no_offer_can_match_is_refused(post_subscription):
    assert get_error(post_subscription(time=NOW + timedelta(minutes=15))) == (
        400,
        "time_not_bookable",
    )


def test_subscription_count_is_limited(post_subscription, monkeypatch):
    monkeypatch.setattr(limits, "MAX_SUBSCRIPTION_COUNT", 1)
    post_subscription()

    assert get_error(post_subscription(HILL)) == (409, "too_many_subscriptions")
    assert OfferSubscription.objects.count() == 1


def test_expired_subscription_is_deleted(clock, post_subscription):
    post_subscription()
    clock.move_to(DEPART_AT, tick=False)

    tasks.delete_expired_subscriptions()

    assert not OfferSubscription.objects.exists()
