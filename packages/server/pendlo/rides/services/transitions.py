"""State changes that several operations share. The caller holds the offer's lock."""

from collections.abc import Sequence

from pendlo.rides.choices import (
    SEATED_BOOKING_STATES,
    UNSTARTED_OFFER_STATES,
    BookingChange,
    BookingEndReason,
    BookingState,
    OfferState,
    RideRole,
)
from pendlo.rides.matching.plans import RidePlan
from pendlo.rides.models import Booking, DriverLocation, RideOffer, SubscriptionCheck
from pendlo.rides.models.offer import EDITABLE_DETAIL_FIELDS
from pendlo.rides.notifications.announcements import announce_booking_change, announce_offer_states
from pendlo.rides.selectors.offer_bookings import list_active_bookings, list_all_bookings

STATE_AND_ACTOR_BY_END_REASON = {
    BookingEndReason.DECLINED_BY_DRIVER: (BookingState.DECLINED, RideRole.DRIVER),
    BookingEndReason.UNANSWERED: (BookingState.DECLINED, None),
    BookingEndReason.CANCELLED_BY_PASSENGER: (BookingState.CANCELLED, RideRole.PASSENGER),
    BookingEndReason.CANCELLED_BY_DRIVER: (BookingState.CANCELLED, RideRole.DRIVER),
    BookingEndReason.OFFER_CANCELLED: (BookingState.CANCELLED, RideRole.DRIVER),
}
# What `apply_plan` sets.
BOOKING_PLAN_FIELDS = (
    *("pickup_lat", "pickup_lon", "pickup_name", "pickup_at"),
    *("dropoff_lat", "dropoff_lon", "dropoff_name", "direct_dropoff_at", "detour_min"),
)
# Writing a column of a unique constraint would take a stronger lock than `lock_offers` does.
MUTABLE_OFFER_FIELDS = (
    *EDITABLE_DETAIL_FIELDS,
    *("depart_at", "direct_arrive_at", "distance_meters", "polyline"),
    *("state", "confirmed_count", "confirmed_detour_min"),
)


def apply_plan(booking: Booking, plan: RidePlan) -> None:
    booking.pickup_lat, booking.pickup_lon, booking.pickup_name = plan.pickup
    booking.dropoff_lat, booking.dropoff_lon, booking.dropoff_name = plan.dropoff
    booking.pickup_at = plan.pickup_at
    booking.direct_dropoff_at = plan.direct_dropoff_at
    booking.detour_min = plan.detour_min


def end_booking(booking: Booking, reason: BookingEndReason) -> None:
    """Does not free a seat: call `save_offers` after ending a confirmed booking."""
    state, actor = STATE_AND_ACTOR_BY_END_REASON[reason]
    booking.state, booking.end_reason = state, reason
    booking.save(update_fields=["state", "end_reason"])
    announce_booking_change(booking, BookingChange(state), actor)


def save_offers(offers: Sequence[RideOffer]) -> None:
    """Recounts the seats of `offers`, and stores and announces them."""
    for offer in offers:
        _recount_seats(offer)
    # One statement like `bulk_update`, whose CASE per row and column is slow to build.
    RideOffer.objects.bulk_create(
        offers, update_conflicts=True, unique_fields=["id"], update_fields=MUTABLE_OFFER_FIELDS
    )
    # A freed seat or an edit can make an offer match a subscription.
    SubscriptionCheck.objects.bulk_create(
        SubscriptionCheck(offer=offer) for offer in offers if offer.state == OfferState.OPEN
    )
    announce_offer_states(offers)


def cancel_locked_offer(offer: RideOffer) -> None:
    apply_deadlines(offer)
    for booking in list_active_bookings(offer):
        end_booking(booking, BookingEndReason.OFFER_CANCELLED)
    offer.state = OfferState.CANCELLED
    DriverLocation.objects.filter(offer=offer).delete()
    save_offers([offer])


def complete_locked_offer(offer: RideOffer) -> None:
    offer.state = OfferState.COMPLETED
    offer.save(update_fields=["state"])
    DriverLocation.objects.filter(offer=offer).delete()
    announce_offer_states([offer])


def apply_deadlines(offer: RideOffer) -> None:
    """Stores and announces what the `effective_state` properties already report."""
    if not offer.is_booking_closed:
        return
    if offer.effective_state != offer.state:
        complete_locked_offer(offer)
    for booking in list_active_bookings(offer):
        if booking.effective_state == BookingState.DECLINED:
            end_booking(booking, BookingEndReason.UNANSWERED)
        elif booking.effective_state == BookingState.COMPLETED:
            booking.state = BookingState.COMPLETED
            booking.save(update_fields=["state"])
            announce_booking_change(booking, BookingChange.COMPLETED, actor=None)


def _recount_seats(offer: RideOffer) -> None:
    """Derives the totals and the open or full state from the bookings."""
    seated_bookings = [b for b in list_all_bookings(offer) if b.state in SEATED_BOOKING_STATES]
    offer.confirmed_count = len(seated_bookings)
    offer.confirmed_detour_min = sum(booking.detour_min for booking in seated_bookings)
    if offer.state in UNSTARTED_OFFER_STATES:
        offer.state = OfferState.OPEN if offer.seats_left else OfferState.FULL
