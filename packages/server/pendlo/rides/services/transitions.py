"""State changes that several operations share. The caller holds the offer's lock."""

from django.db.models import Count, Sum

from pendlo.rides.choices import (
    ACTIVE_BOOKING_STATES,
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
from pendlo.rides.notifications.announcements import announce_booking_change, announce_offer_state

# The state that each reason leads to, and who causes it.
ENDINGS = {
    BookingEndReason.DECLINED_BY_DRIVER: (BookingState.DECLINED, RideRole.DRIVER),
    BookingEndReason.UNANSWERED: (BookingState.DECLINED, None),
    BookingEndReason.CANCELLED_BY_PASSENGER: (BookingState.CANCELLED, RideRole.PASSENGER),
    BookingEndReason.CANCELLED_BY_DRIVER: (BookingState.CANCELLED, RideRole.DRIVER),
    BookingEndReason.OFFER_CANCELLED: (BookingState.CANCELLED, RideRole.DRIVER),
}


def list_active_bookings(offer: RideOffer) -> list[Booking]:
    return list(offer.bookings.filter(state__in=ACTIVE_BOOKING_STATES).select_related("passenger"))


def apply_plan(booking: Booking, plan: RidePlan) -> None:
    booking.pickup_lat, booking.pickup_lon, booking.pickup_name = plan.pickup
    booking.dropoff_lat, booking.dropoff_lon, booking.dropoff_name = plan.dropoff
    booking.pickup_at = plan.pickup_at
    booking.direct_dropoff_at = plan.direct_dropoff_at
    booking.detour_min = plan.detour_min


def end_booking(booking: Booking, reason: BookingEndReason) -> None:
    """Does not free a seat: call `recount_seats` after ending a confirmed booking."""
    state, actor = ENDINGS[reason]
    booking.state, booking.end_reason = state, reason
    booking.save(update_fields=["state", "end_reason"])
    announce_booking_change(booking, BookingChange(state), actor)


def recount_seats(offer: RideOffer) -> None:
    """Derives the totals and the open or full state from the bookings, and saves the offer."""
    totals = offer.bookings.filter(state__in=SEATED_BOOKING_STATES).aggregate(
        booking_count=Count("id"), detour_min=Sum("detour_min", default=0)
    )
    offer.confirmed_count = totals["booking_count"]
    offer.confirmed_detour_min = totals["detour_min"]
    if offer.state in UNSTARTED_OFFER_STATES:
        offer.state = OfferState.OPEN if offer.seats_left else OfferState.FULL
    if offer.state == OfferState.OPEN:
        # A freed seat or an edit can make the offer match a subscription.
        SubscriptionCheck.objects.create(offer=offer)
    offer.save()
    announce_offer_state(offer)


def cancel_locked_offer(offer: RideOffer) -> None:
    apply_deadlines(offer)
    for booking in list_active_bookings(offer):
        end_booking(booking, BookingEndReason.OFFER_CANCELLED)
    offer.state = OfferState.CANCELLED
    DriverLocation.objects.filter(offer=offer).delete()
    recount_seats(offer)


def complete_locked_offer(offer: RideOffer) -> None:
    offer.state = OfferState.COMPLETED
    offer.save(update_fields=["state"])
    DriverLocation.objects.filter(offer=offer).delete()
    announce_offer_state(offer)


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
