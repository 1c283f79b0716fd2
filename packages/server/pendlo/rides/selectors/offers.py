"""The offers that a user may see, and what the user can do with them."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from django.db.models import Prefetch, Q, QuerySet, prefetch_related_objects
from django.shortcuts import get_object_or_404
from django.utils import timezone

from pendlo.accounts.models import User
from pendlo.rides import limits
from pendlo.rides.choices import (
    ACTIVE_BOOKING_STATES,
    ACTIVE_OFFER_STATES,
    UNSTARTED_OFFER_STATES,
    Availability,
    BookingState,
    OfferState,
    RideScope,
)
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.selectors.offer_bookings import get_detailed_bookings


def build_visibility_filter(user: User, prefix: str = "") -> Q:
    """A companyOnly offer does not exist for other companies. `prefix` is the path to the offer."""
    condition = Q(**{f"{prefix}company_only": False}) | Q(**{f"{prefix}driver": user.id})
    if user.company_id is not None:
        condition |= Q(**{f"{prefix}driver__company": user.company_id})
    return condition


def get_visible_offers(user: User) -> QuerySet[RideOffer]:
    return RideOffer.objects.filter(build_visibility_filter(user)).select_related("driver__company")


def get_offers_of_others(user: User) -> QuerySet[RideOffer]:
    """Returns the offers that matching considers for `user`."""
    return _get_published_offers().filter(build_visibility_filter(user), ~Q(driver=user.id))


@cache
def _get_published_offers() -> QuerySet[RideOffer]:
    """Built once and never evaluated: resolving its joins would slow down every search."""
    return (
        RideOffer.objects.filter(state__in=ACTIVE_OFFER_STATES, driver__is_active=True)
        .exclude(driver__company__is_active=False)
        .select_related("driver__company")
    )


def get_offer(user: User, offer_id: UUID) -> RideOffer:
    offer = get_object_or_404(get_visible_offers(user), id=offer_id)
    prefetch_bookings(user, [offer])
    return offer


def list_own_offers(user: User, scope: RideScope) -> QuerySet[RideOffer]:
    now = timezone.now()
    is_upcoming = Q(state__in=ACTIVE_OFFER_STATES, depart_at__gt=now - limits.COMPLETION_DELAY)
    is_upcoming |= Q(state=OfferState.CANCELLED, depart_at__gt=now)
    offers = RideOffer.objects.filter(driver=user)
    return offers.filter(is_upcoming if scope == RideScope.UPCOMING else ~is_upcoming)


def prefetch_bookings(user: User, offers: Sequence[RideOffer]) -> None:
    """Sets `visible_bookings` on each offer: all for its driver, otherwise the user's own."""
    own_offer_ids = [offer.id for offer in offers if offer.driver_id == user.id]
    bookings = get_detailed_bookings()
    if len(own_offer_ids) < len(offers):
        bookings = bookings.filter(Q(passenger=user.id) | Q(offer__in=own_offer_ids))
    prefetch_related_objects(offers, Prefetch("bookings", bookings, "visible_bookings"))


def find_active_booking(offer: RideOffer, user: User) -> Booking | None:
    """Requires `prefetch_bookings`."""
    for booking in offer.visible_bookings:
        if booking.passenger_id == user.id and booking.effective_state in ACTIVE_BOOKING_STATES:
            return booking
    return None


def get_availability(offer: RideOffer, user: User) -> Availability:
    """Requires `prefetch_bookings`."""
    if offer.driver_id == user.id:
        return Availability.OWN
    return derive_availability(offer, find_active_booking(offer, user))


def derive_availability(offer: RideOffer, booking: Booking | None) -> Availability:
    """Returns the availability for a passenger whose active booking is `booking`."""
    if booking is None:
        return get_public_availability(offer)
    is_confirmed = booking.state == BookingState.CONFIRMED
    return Availability.CONFIRMED if is_confirmed else Availability.REQUESTED


def get_public_availability(offer: RideOffer) -> Availability:
    """Returns the availability for a passenger without a booking."""
    if offer.state == OfferState.CANCELLED:
        return Availability.CANCELLED
    if offer.is_booking_closed or offer.state not in UNSTARTED_OFFER_STATES:
        return Availability.CLOSED
    return Availability.BOOKABLE if offer.seats_left else Availability.FULL


def are_colleagues(user: User, other_user: User) -> bool:
    return user.company_id is not None and user.company_id == other_user.company_id


def build_booked_filter(user: User) -> Q:
    """Selects the offers on which `user` has an active booking."""
    bookings = Booking.objects.filter(passenger=user, state__in=ACTIVE_BOOKING_STATES)
    return Q(id__in=bookings.values("offer"))
