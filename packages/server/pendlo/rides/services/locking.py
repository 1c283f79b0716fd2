"""Row locks. Every writer takes them in one order: user, series, then offers by id.

An offer's lock also guards its bookings, their messages and its position.
"""

from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from pendlo.accounts.models import User
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.selectors.bookings import get_visible_bookings


def lock_offers(offers: QuerySet[RideOffer]) -> QuerySet[RideOffer]:
    return (
        offers.select_for_update(no_key=True, of=["self"]).select_related("driver").order_by("id")
    )


def lock_own_offer(driver: User, offer_id: UUID) -> RideOffer:
    return get_object_or_404(lock_offers(RideOffer.objects.filter(driver=driver)), id=offer_id)


def lock_booking(user: User, booking_id: UUID) -> Booking:
    """Locks the offer, then reads the booking, whose state may have changed during the wait."""
    offer_ids = get_visible_bookings(user).filter(id=booking_id).values("offer")
    offer = get_object_or_404(lock_offers(RideOffer.objects.filter(id__in=offer_ids)))
    return get_object_or_404(offer.bookings.select_related("passenger"), id=booking_id)
