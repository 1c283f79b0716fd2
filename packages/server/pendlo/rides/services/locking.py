"""Row locks. Every writer takes them in one order: user, series, then offers by id.

An offer's lock also guards its bookings, their messages and its position.
"""

from uuid import UUID

from django.db.models import Q, QuerySet
from django.http import Http404
from django.shortcuts import get_object_or_404

from pendlo.accounts.models import User
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.selectors.offer_bookings import list_all_bookings
from pendlo.rides.selectors.offers import build_visibility_filter


def lock_offers(offers: QuerySet[RideOffer]) -> QuerySet[RideOffer]:
    offers = offers.select_for_update(no_key=True, of=["self"])
    return offers.select_related("driver__company").order_by("id")


def lock_own_offer(driver: User, offer_id: UUID) -> RideOffer:
    return get_object_or_404(lock_offers(RideOffer.objects.filter(driver=driver)), id=offer_id)


def lock_booking(user: User, booking_id: UUID) -> Booking:
    """Locks the offer, then reads the booking, whose state may have changed during the wait."""
    offer = get_object_or_404(_lock_offer_of_booking(user, booking_id))
    for booking in list_all_bookings(offer):
        if booking.id == booking_id:
            return booking
    raise Http404


def lock_chat(user: User, booking_id: UUID) -> Booking:
    """Takes the lock of `lock_booking`, but loads no user and no other booking."""
    offer = get_object_or_404(_lock_offer_of_booking(user, booking_id).select_related(None))
    return get_object_or_404(offer.bookings, id=booking_id)


def _lock_offer_of_booking(user: User, booking_id: UUID) -> QuerySet[RideOffer]:
    is_passenger = Q(bookings__passenger=user.id) & build_visibility_filter(user)
    # One `filter` call applies both conditions on `bookings` to the same row.
    offers = RideOffer.objects.filter(Q(driver=user.id) | is_passenger, bookings=booking_id)
    return lock_offers(offers)
