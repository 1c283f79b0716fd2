"""The bookings and messages that a user takes part in."""

from functools import cache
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
from pendlo.rides.selectors.offer_bookings import get_detailed_bookings
from pendlo.rides.selectors.offers import build_visibility_filter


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


def find_next_booking(user: User) -> Booking | None:
    """Returns the user's next confirmed ride in either role, including one under way."""
    bookings = Booking.objects.filter(
        _build_unfinished_filter(), state=BookingState.CONFIRMED, is_dropped_off=False
    )
    # Planning the union together with the joins of the details takes longer than two queries.
    row = _unite_roles(user, bookings.values("id", "pickup_at")).order_by("pickup_at").first()
    return _get_bookings_with_offers().filter(id=row["id"]).first() if row else None


def count_open_requests(driver: User) -> int:
    return Booking.objects.filter(
        offer__driver=driver,
        offer__depart_at__gt=timezone.now() + limits.BOOKING_CUTOFF,
        state=BookingState.REQUESTED,
    ).count()


def count_unread_messages(user: User) -> int:
    booking_ids = _unite_roles(user, Booking.objects.values("id"))
    messages = ChatMessage.objects.filter(booking__in=booking_ids, is_read=False)
    return messages.exclude(sender=user).count()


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


def _unite_roles[Row](user: User, bookings: QuerySet[Booking, Row]) -> QuerySet[Booking, Row]:
    """A union uses one index per role, where an OR across the join would scan all bookings."""
    as_driver, as_passenger = (bookings.filter(_build_role_filter(user, role)) for role in RideRole)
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
