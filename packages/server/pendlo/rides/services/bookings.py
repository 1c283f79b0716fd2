"""Requests, confirms, declines and cancels bookings. Repeating an operation changes nothing."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.http import Http404
from django.shortcuts import get_object_or_404

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.common.errors import ConflictError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import (
    ACTIVE_BOOKING_STATES,
    Availability,
    BookingChange,
    BookingEndReason,
    BookingState,
    FollowUpKind,
    OfferState,
    RideRole,
)
from pendlo.rides.locations import NamedPoint, PassengerTrip
from pendlo.rides.matching.plans import RidePlan, plan_ride, require_detour_fits
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.notifications.announcements import announce_booking_change
from pendlo.rides.selectors.follow_ups import list_follow_ups
from pendlo.rides.selectors.offer_bookings import list_all_bookings
from pendlo.rides.selectors.offers import get_public_availability, get_visible_offers
from pendlo.rides.services import transitions
from pendlo.rides.services.locking import lock_booking, lock_offers

UNAVAILABILITY_ERRORS = {
    Availability.CANCELLED: ("offer_cancelled", "The offer is cancelled."),
    Availability.CLOSED: ("booking_closed", "Booking closes 60 minutes before departAt."),
    Availability.FULL: ("offer_full", "The offer has no seat left."),
}


@transaction.atomic
def request_booking(
    region: Region,
    passenger: User,
    offer_id: UUID,
    *,
    pickup: NamedPoint | None = None,
    dropoff: NamedPoint | None = None,
    trip: PassengerTrip | None = None,
    request_id: UUID | None = None,
) -> tuple[Booking, bool]:
    """Returns the booking and whether it is new."""
    lock_user(passenger)
    offer = get_object_or_404(lock_offers(get_visible_offers(passenger)), id=offer_id)
    if offer.driver_id == passenger.id:
        raise ConflictError("own_offer", "A driver cannot book their own offer.")
    earlier_bookings = [b for b in list_all_bookings(offer) if b.passenger_id == passenger.id]
    for booking in earlier_bookings:
        is_repeated = request_id is not None and booking.request_id == request_id
        if is_repeated or booking.effective_state in ACTIVE_BOOKING_STATES:
            return booking, False
    _require_free_seat(offer)
    if len(earlier_bookings) >= limits.MAX_REQUESTS_PER_OFFER:
        raise ConflictError(
            "too_many_requests_for_offer",
            f"A passenger can request one offer {limits.MAX_REQUESTS_PER_OFFER} times.",
        )

    plan = plan_ride(region, offer, pickup, dropoff)
    booking = Booking(offer=offer, passenger=passenger, request_id=request_id)
    booking.driver_unread_count = booking.passenger_unread_count = 0
    transitions.apply_plan(booking, plan)
    _apply_trip(region, booking, plan, trip or PassengerTrip(plan.pickup.point, plan.dropoff.point))
    booking.save(force_insert=True)
    announce_booking_change(booking, BookingChange.REQUESTED, RideRole.PASSENGER)
    return booking, True


def request_follow_up(
    region: Region, passenger: User, booking: Booking, kind: FollowUpKind
) -> tuple[Booking, bool]:
    follow_ups = list_follow_ups(region, passenger, booking)
    follow_up = next((candidate for candidate in follow_ups if candidate.kind == kind), None)
    if follow_up is None:
        raise ConflictError("no_follow_up", f"The driver offers no bookable {kind}.")
    trip = PassengerTrip(booking.trip_start, booking.trip_end)
    if kind == FollowUpKind.RETURN_TRIP:
        trip = PassengerTrip(booking.trip_end, booking.trip_start)
    plan = follow_up.plan
    return request_booking(
        region, passenger, follow_up.offer.id, pickup=plan.pickup, dropoff=plan.dropoff, trip=trip
    )


@transaction.atomic
def confirm_booking(driver: User, booking_id: UUID) -> Booking:
    booking = _lock_booking_as_driver(driver, booking_id)
    if booking.effective_state == BookingState.CONFIRMED:
        return booking
    _require_request(booking)
    _require_free_seat(booking.offer)
    if booking.is_detour:
        require_detour_fits(booking.offer, booking.detour_min)
    booking.state = BookingState.CONFIRMED
    booking.save(update_fields=["state"])
    transitions.save_offers([booking.offer])
    announce_booking_change(booking, BookingChange.CONFIRMED, RideRole.DRIVER)
    return booking


@transaction.atomic
def decline_booking(driver: User, booking_id: UUID) -> Booking:
    booking = _lock_booking_as_driver(driver, booking_id)
    if booking.effective_state != BookingState.DECLINED:
        _require_request(booking)
        transitions.end_booking(booking, BookingEndReason.DECLINED_BY_DRIVER)
    return booking


@transaction.atomic
def cancel_booking(user: User, booking_id: UUID) -> Booking:
    """Either side cancels a confirmed booking; only the passenger withdraws a request."""
    booking = lock_booking(user, booking_id)
    state = booking.effective_state
    if state == BookingState.CANCELLED:
        return booking
    if booking.get_role(user.id) == RideRole.PASSENGER:
        reason, is_allowed = BookingEndReason.CANCELLED_BY_PASSENGER, state in ACTIVE_BOOKING_STATES
    else:
        reason, is_allowed = BookingEndReason.CANCELLED_BY_DRIVER, state == BookingState.CONFIRMED
    if not is_allowed:
        raise ConflictError("booking_not_cancellable", f"The booking is {state}.")
    if booking.offer.state == OfferState.COMPLETED:
        raise ConflictError("offer_ended", "The offer is completed.")
    transitions.end_booking(booking, reason)
    if state == BookingState.CONFIRMED:
        transitions.save_offers([booking.offer])
    return booking


def _lock_booking_as_driver(driver: User, booking_id: UUID) -> Booking:
    booking = lock_booking(driver, booking_id)
    if booking.offer.driver_id != driver.id:
        raise Http404
    return booking


def _require_request(booking: Booking) -> None:
    if booking.effective_end_reason == BookingEndReason.UNANSWERED:
        raise ConflictError(*UNAVAILABILITY_ERRORS[Availability.CLOSED])
    if booking.state != BookingState.REQUESTED:
        raise ConflictError("booking_not_requested", f"The booking is {booking.effective_state}.")


def _require_free_seat(offer: RideOffer) -> None:
    availability = get_public_availability(offer)
    if availability != Availability.BOOKABLE:
        raise ConflictError(*UNAVAILABILITY_ERRORS[availability])


def _apply_trip(region: Region, booking: Booking, plan: RidePlan, trip: PassengerTrip) -> None:
    region.require_inside(trip.start, "trip.start")
    region.require_inside(trip.end, "trip.end")
    booking.trip_start_lat, booking.trip_start_lon = trip.start
    booking.trip_end_lat, booking.trip_end_lon = trip.end
    if trip.arrive_by is None:
        walk = region.streets.find_walk(plan.dropoff.point, trip.end)
        booking.trip_arrive_by = plan.dropoff_at + timedelta(seconds=walk.duration_seconds)
    else:
        booking.trip_arrive_by = trip.arrive_by
