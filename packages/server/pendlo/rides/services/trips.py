"""The trip itself: starting, the driver's positions, and completion."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from pendlo.accounts.models import User
from pendlo.common.errors import ConflictError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import ACTIVE_OFFER_STATES, BookingChange, OfferState
from pendlo.rides.models import Booking, DriverLocation, RideOffer
from pendlo.rides.notifications import announcements
from pendlo.rides.selectors import live_car
from pendlo.rides.services import transitions
from pendlo.rides.services.locking import lock_offers, lock_own_offer
from pendlo.routing.geometry import Point, compute_distance


@transaction.atomic
def start_offer(driver: User, offer_id: UUID) -> RideOffer:
    offer = lock_own_offer(driver, offer_id)
    _start_locked_offer(offer)
    return offer


@transaction.atomic
def complete_offer(driver: User, offer_id: UUID) -> RideOffer:
    offer = lock_own_offer(driver, offer_id)
    if offer.effective_state != OfferState.COMPLETED:
        _require_sharing_window(offer)
        transitions.complete_locked_offer(offer)
    return offer


@transaction.atomic
def record_location(
    region: Region, driver: User, offer_id: UUID, point: Point, heading: float | None
) -> DriverLocation:
    """Stores the position and relays it to the passengers who are confirmed at this moment."""
    # Neither query joins a user, whom only a trip's first position or a drop-off needs.
    own_offers = lock_offers(RideOffer.objects.filter(driver=driver)).select_related(None)
    offer = get_object_or_404(own_offers, id=offer_id)
    _start_locked_offer(offer)
    location = DriverLocation(
        offer=offer, lat=point.lat, lon=point.lon, heading=heading, at=timezone.now()
    )
    if location.at >= offer.depart_at and _is_near(location, offer.destination.point):
        transitions.complete_locked_offer(offer)
        return location
    location.save()
    bookings = live_car.list_confirmed_bookings(offer)
    for booking in bookings:
        if booking.receives_positions:
            _advance_booking(booking, location)
    # Each ETA depends on which stops the car has served, so all bookings advance first.
    for booking in bookings:
        if booking.receives_positions:
            car = live_car.build_live_car(region, booking, location, bookings)
            announcements.announce_live_car(booking, car)
    return location


def _start_locked_offer(offer: RideOffer) -> None:
    _require_sharing_window(offer)
    if offer.state != OfferState.STARTED:
        transitions.apply_deadlines(offer)
        offer.state = OfferState.STARTED
        offer.save(update_fields=["state"])
        announcements.announce_offer_states([offer])


def _require_sharing_window(offer: RideOffer) -> None:
    if offer.effective_state not in ACTIVE_OFFER_STATES:
        raise ConflictError("offer_ended", f"The offer is {offer.effective_state}.")
    if not offer.is_sharing_allowed:
        raise ConflictError("sharing_not_open", "Sharing opens 15 minutes before departAt.")


def _advance_booking(booking: Booking, location: DriverLocation) -> None:
    if not booking.is_pickup_reached and _has_reached_pickup(booking, location):
        booking.is_pickup_reached = True
        booking.save(update_fields=["is_pickup_reached"])
    elif booking.own_dropoff and _has_reached_dropoff(booking, location):
        booking.is_dropped_off = True
        booking.save(update_fields=["is_dropped_off"])
        announcements.announce_booking_change(booking, BookingChange.DROPPED_OFF, actor=None)


def _has_reached_pickup(booking: Booking, location: DriverLocation) -> bool:
    # On the way to the meeting point, the car may pass a later pickup without stopping.
    is_due = booking.own_pickup is None or location.at >= booking.offer.depart_at
    return is_due and _is_near(location, booking.pickup.point)


def _has_reached_dropoff(booking: Booking, location: DriverLocation) -> bool:
    if booking.is_pickup_reached and _is_near(location, booking.dropoff.point):
        return True
    return live_car.is_past_stop(location, booking.offer, live_car.get_dropoff(booking))


def _is_near(location: DriverLocation, point: Point) -> bool:
    return compute_distance(location.point, point) <= limits.ARRIVAL_RADIUS_METERS
