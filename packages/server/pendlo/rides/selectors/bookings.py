"""The bookings and messages that a user takes part in."""

from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from django.db.models import Exists, OuterRef, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from pendlo.accounts.models import User
from pendlo.rides import limits
from pendlo.rides.choices import (
    ACTIVE_OFFER_STATES,
    BookingState,
    OfferState,
    RideRole,
    RideScope,
)
from pendlo.rides.models import Booking, ChatMessage
from pendlo.rides.selectors.commutes import NextCommute, get_next_commute
from pendlo.rides.selectors.offer_bookings import get_detailed_bookings
from pendlo.rides.selectors.offers import build_visibility_filter


@dataclass(frozen=True)
class RideSummary:
    unread_count: int
    open_request_count: int
    next_booking: Booking | None
    next_commute: NextCommute


def get_passenger_booking(user: User, booking_id: UUID) -> Booking:
    own_bookings = Booking.objects.filter(_build_role_filter(user, RideRole.PASSENGER))
    return get_object_or_404(own_bookings.select_related("offer"), id=booking_id)


def get_booking(user: User, booking_id: UUID) -> Booking:
    bookings = _get_bookings_with_offers()
    return get_object_or_404(bookings, _build_participant_filter(user), id=booking_id)


def list_bookings(user: User, role: RideRole, scope: RideScope) -> QuerySet[Booking]:
    """A booking that failed stays upcoming until the ride's arrival, for its transit fallback."""
    is_confirmed = Q(state=BookingState.CONFIRMED)
    is_upcoming = (is_confirmed & _build_unfinished_filter()) | (
        Q(offer__direct_arrive_at__gt=timezone.now(), is_superseded=False)
        & ~Q(offer__state=OfferState.COMPLETED)
    )
    return _get_listed_bookings().filter(
        _build_role_filter(user, role), is_upcoming if scope == RideScope.UPCOMING else ~is_upcoming
    )


def get_ride_summary(user: User) -> RideSummary:
    booking_ids = _get_booking_ids(user)
    messages = ChatMessage.objects.filter(
        ~Q(sender=user.id), booking__in=booking_ids, is_read=False
    )
    open_requests = Booking.objects.filter(
        offer__driver=user.id,
        offer__depart_at__gt=timezone.now() + limits.BOOKING_CUTOFF,
        state=BookingState.REQUESTED,
    )
    # Includes a ride that is under way.
    next_bookings = _get_bookings_with_offers().filter(
        _build_unfinished_filter(),
        id__in=booking_ids,
        state=BookingState.CONFIRMED,
        is_dropped_off=False,
    )
    return RideSummary(
        unread_count=messages.count(),
        open_request_count=open_requests.count(),
        next_booking=next_bookings.order_by("pickup_at").first(),
        next_commute=get_next_commute(user),
    )


def list_messages(user: User, booking_id: UUID) -> QuerySet[ChatMessage]:
    booking = get_object_or_404(Booking, _build_participant_filter(user), id=booking_id)
    return booking.messages.select_related("sender")


@cache
def _get_bookings_with_offers() -> QuerySet[Booking]:
    return get_detailed_bookings().select_related("offer__driver__company")


@cache
def _get_listed_bookings() -> QuerySet[Booking]:
    newer_bookings = Booking.objects.filter(
        offer=OuterRef("offer"),
        passenger=OuterRef("passenger"),
        created_at__gt=OuterRef("created_at"),
    )
    return _get_bookings_with_offers().alias(is_superseded=Exists(newer_bookings))


def _get_booking_ids(user: User) -> QuerySet[Booking, Any]:
    """A union uses one index per role, where an OR across the join would scan all bookings."""
    as_driver, as_passenger = (
        Booking.objects.filter(_build_role_filter(user, role)).values("id") for role in RideRole
    )
    return as_driver.union(as_passenger, all=True)


def _build_role_filter(user: User, role: RideRole) -> Q:
    if role == RideRole.DRIVER:
        return Q(offer__driver=user.id)
    return Q(passenger=user.id) & build_visibility_filter(user, "offer__")


def _build_participant_filter(user: User) -> Q:
    """Selects the bookings in both roles. Indexed only together with a filter by id."""
    return _build_role_filter(user, RideRole.DRIVER) | _build_role_filter(user, RideRole.PASSENGER)


def _build_unfinished_filter() -> Q:
    return Q(
        offer__state__in=ACTIVE_OFFER_STATES,
        offer__depart_at__gt=timezone.now() - limits.COMPLETION_DELAY,
    )
