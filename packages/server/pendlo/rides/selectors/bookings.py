"""The bookings and messages that a user takes part in."""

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
from pendlo.rides.selectors.offers import annotate_unread_count, build_visibility_filter


def get_bookings_in_role(user: User, role: RideRole) -> QuerySet[Booking]:
    if role == RideRole.DRIVER:
        return Booking.objects.filter(offer__driver=user)
    return Booking.objects.filter(build_visibility_filter(user, "offer__"), passenger=user)


def get_visible_bookings(user: User) -> QuerySet[Booking]:
    """Returns the bookings in both roles. Indexed only together with a filter by id or offer."""
    return get_bookings_in_role(user, RideRole.DRIVER) | get_bookings_in_role(
        user, RideRole.PASSENGER
    )


def load_details(bookings: QuerySet[Booking], user: User) -> QuerySet[Booking]:
    bookings = bookings.select_related("passenger__company", "offer__driver__company")
    return annotate_unread_count(bookings, user)


def get_booking(user: User, booking_id: UUID) -> Booking:
    return get_object_or_404(load_details(get_visible_bookings(user), user), id=booking_id)


def list_bookings(user: User, role: RideRole, scope: RideScope) -> QuerySet[Booking]:
    """A booking that failed stays upcoming until the ride's arrival, for its transit fallback."""
    now = timezone.now()
    newer_bookings = Booking.objects.filter(
        offer=OuterRef("offer"),
        passenger=OuterRef("passenger"),
        created_at__gt=OuterRef("created_at"),
    )
    is_confirmed = Q(state=BookingState.CONFIRMED)
    is_upcoming = (is_confirmed & _build_unfinished_filter()) | (
        Q(offer__direct_arrive_at__gt=now)
        & ~Q(offer__state=OfferState.COMPLETED)
        & ~Exists(newer_bookings)
    )
    bookings = get_bookings_in_role(user, role)
    bookings = bookings.filter(is_upcoming if scope == RideScope.UPCOMING else ~is_upcoming)
    return load_details(bookings, user)


def find_next_booking(user: User) -> Booking | None:
    """Returns the user's next confirmed ride in either role, including one under way."""
    bookings = Booking.objects.filter(
        _build_unfinished_filter(),
        id__in=_get_booking_ids(user),
        state=BookingState.CONFIRMED,
        is_dropped_off=False,
    )
    return load_details(bookings, user).order_by("pickup_at").first()


def count_open_requests(driver: User) -> int:
    return Booking.objects.filter(
        offer__driver=driver,
        offer__depart_at__gt=timezone.now() + limits.BOOKING_CUTOFF,
        state=BookingState.REQUESTED,
    ).count()


def count_unread_messages(user: User) -> int:
    messages = ChatMessage.objects.filter(booking__in=_get_booking_ids(user), is_read=False)
    return messages.exclude(sender=user).count()


def list_messages(user: User, booking_id: UUID) -> QuerySet[ChatMessage]:
    booking = get_object_or_404(get_visible_bookings(user), id=booking_id)
    return booking.messages.select_related("sender")


def _get_booking_ids(user: User) -> QuerySet[Booking, Any]:
    """A union uses one index per role, where an OR across the join would scan all bookings."""
    as_driver, as_passenger = (get_bookings_in_role(user, role).values("id") for role in RideRole)
    return as_driver.union(as_passenger, all=True)


def _build_unfinished_filter() -> Q:
    return Q(
        offer__state__in=ACTIVE_OFFER_STATES,
        offer__depart_at__gt=timezone.now() - limits.COMPLETION_DELAY,
    )
