"""Ends the rides of a deleted or deactivated account, and notifies the other side."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet
from django.dispatch import receiver

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.accounts.signals import account_deleting, accounts_deactivated
from pendlo.rides.choices import ACTIVE_BOOKING_STATES, ACTIVE_OFFER_STATES, BookingEndReason
from pendlo.rides.models import Booking, OfferSeries, RideOffer
from pendlo.rides.selectors.offer_bookings import list_active_bookings
from pendlo.rides.services import transitions
from pendlo.rides.services.locking import lock_offers


@receiver(account_deleting)
def end_all_rides(user: User, **kwargs: Any) -> None:
    """The cascade deletes the rows afterwards."""
    lock_user(user)
    OfferSeries.objects.filter(driver=user).delete()
    # With a subquery instead of a list, the OR would scan all offers.
    booked_offer_ids = list(Booking.objects.filter(passenger=user).values_list("offer", flat=True))
    _end_rides({user.id}, RideOffer.objects.filter(Q(driver=user) | Q(id__in=booked_offer_ids)))


@receiver(accounts_deactivated)
def end_booked_rides(users: QuerySet[User], **kwargs: Any) -> None:
    """Offers without a booking are only hidden from matching, so reactivating restores them."""
    bookings = Booking.objects.filter(
        Q(passenger__in=users) | Q(offer__driver__in=users), state__in=ACTIVE_BOOKING_STATES
    )
    user_ids = set(users.values_list("id", flat=True))
    _end_rides(user_ids, RideOffer.objects.filter(id__in=bookings.values("offer")))


def _end_rides(user_ids: Collection[UUID], offers: QuerySet[RideOffer]) -> None:
    for offer in lock_offers(offers):
        if offer.effective_state not in ACTIVE_OFFER_STATES:
            continue
        if offer.driver_id in user_ids:
            transitions.cancel_locked_offer(offer)
            continue
        transitions.apply_deadlines(offer)
        for booking in list_active_bookings(offer):
            if booking.passenger_id in user_ids:
                transitions.end_booking(booking, BookingEndReason.CANCELLED_BY_PASSENGER)
                transitions.save_offers([offer])
