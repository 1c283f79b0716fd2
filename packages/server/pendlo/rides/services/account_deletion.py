"""Tells the other side of each ride before an account's rows are deleted by cascade."""

from typing import Any

from django.db.models import Q
from django.dispatch import receiver

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.accounts.signals import account_deleting
from pendlo.rides.choices import ACTIVE_BOOKING_STATES, ACTIVE_OFFER_STATES, BookingEndReason
from pendlo.rides.models import Booking, OfferSeries, RideOffer
from pendlo.rides.services import transitions
from pendlo.rides.services.locking import lock_offers


@receiver(account_deleting)
def end_rides_of_user(user: User, **kwargs: Any) -> None:
    lock_user(user)
    OfferSeries.objects.filter(driver=user).delete()
    booked_offer_ids = Booking.objects.filter(passenger=user).values("offer")
    for offer in lock_offers(RideOffer.objects.filter(Q(driver=user) | Q(id__in=booked_offer_ids))):
        if offer.effective_state not in ACTIVE_OFFER_STATES:
            continue
        if offer.driver_id == user.id:
            transitions.cancel_locked_offer(offer)
            continue
        for booking in offer.bookings.filter(passenger=user, state__in=ACTIVE_BOOKING_STATES):
            transitions.end_booking(booking, BookingEndReason.CANCELLED_BY_PASSENGER)
            transitions.recount_seats(offer)
