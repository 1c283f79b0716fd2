"""Loads the bookings of offers, with all that their payloads and notifications read."""

from collections.abc import Sequence
from functools import cache

from django.db.models import (
    Func,
    IntegerField,
    OuterRef,
    Prefetch,
    Q,
    QuerySet,
    Subquery,
    prefetch_related_objects,
)

from pendlo.rides.choices import ACTIVE_BOOKING_STATES
from pendlo.rides.models import Booking, ChatMessage, RideOffer


@cache
def get_detailed_bookings() -> QuerySet[Booking]:
    """Built once and never evaluated: resolving its subqueries takes longer than running them."""
    is_from_passenger = Q(sender=OuterRef("passenger"))
    return (
        # Booking declares both annotations, which the stubs take for a redefinition.
        Booking.objects.select_related("passenger__company")  # type: ignore[no-redef]
        .annotate(
            driver_unread_count=_build_unread_count(is_from_passenger),
            passenger_unread_count=_build_unread_count(~is_from_passenger),
        )
        .order_by("-created_at")
    )


def prefetch_all_bookings(offers: Sequence[RideOffer]) -> None:
    prefetch_related_objects(offers, Prefetch("bookings", get_detailed_bookings(), "all_bookings"))


def list_all_bookings(offer: RideOffer) -> list[Booking]:
    """Queries once per `offer` instance. The offer's lock keeps the result current."""
    if not hasattr(offer, "all_bookings"):
        prefetch_all_bookings([offer])
    return offer.all_bookings


def list_active_bookings(offer: RideOffer) -> list[Booking]:
    return [b for b in list_all_bookings(offer) if b.state in ACTIVE_BOOKING_STATES]


def _build_unread_count(sender_filter: Q) -> Subquery:
    messages = ChatMessage.objects.filter(sender_filter, booking=OuterRef("pk"), is_read=False)
    # Unlike the Count aggregate, this adds no GROUP BY, so no message gives 0 instead of no row.
    return Subquery(messages.values(message_count=Func("id", function="COUNT")), IntegerField())
