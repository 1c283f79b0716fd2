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
    is_passenger = Q(bookings__passenger=user.id) & build_visibility_filter(user)
    offers = RideOffer.objects.filter(Q(driver=user.id) | is_passenger, bookings=booking_id)
    for booking in list_all_bookings(get_object_or_404(lock_offers(offers))):
        if booking.id == booking_id:
            return booking
    raise Http404
