"""The driver's position as one passenger sees it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import pairwise
from typing import NamedTuple

from pendlo.region.active import Region
from pendlo.region.travel_times import apply_peak_factor
from pendlo.rides import limits
from pendlo.rides.choices import BookingState, TripPhase
from pendlo.rides.models import Booking, DriverLocation, RideOffer
from pendlo.routing.geometry import Point, compute_distance
from pendlo.routing.streets import Profile


@dataclass(frozen=True)
class LiveCar:
    location: DriverLocation
    phase: TripPhase
    eta_at: datetime | None


class PlannedStop(NamedTuple):
    """`at` excludes other passengers' detours, so it orders stops along the route."""

    at: datetime
    point: Point


def find_live_car(region: Region, booking: Booking) -> LiveCar | None:
    if not booking.receives_positions:
        return None
    location = DriverLocation.objects.filter(offer=booking.offer).first()
    if location is None:
        return None
    return build_live_car(region, booking, location, list_confirmed_bookings(booking.offer))


def list_confirmed_bookings(offer: RideOffer) -> list[Booking]:
    return list(offer.bookings.filter(state=BookingState.CONFIRMED))


def build_live_car(
    region: Region,
    booking: Booking,
    location: DriverLocation,
    confirmed_bookings: Sequence[Booking],
) -> LiveCar:
    """The ETA leads through the stops of `confirmed_bookings` that precede the passenger's."""
    offer, phase = booking.offer, _get_phase(booking, location)
    target = get_dropoff(booking) if phase == TripPhase.ON_BOARD else _get_pickup(booking)
    earlier_stops = {
        stop
        for other_booking in confirmed_bookings
        for stop in _iterate_open_stops(other_booking)
        if stop.at < target.at and not is_past_stop(location, offer, stop)
    }
    points = [stop.point for stop in (*sorted(earlier_stops), target)]
    eta_at = _estimate_arrival(region, location.point, location.at, points)
    if eta_at and booking.own_pickup and location.at < offer.depart_at:
        # The car waits at the meeting point before it drives to a pickup along the way.
        planned_at = _estimate_arrival(region, offer.origin.point, offer.depart_at, points)
        eta_at = max(eta_at, planned_at or booking.pickup_at)
    return LiveCar(location, phase, eta_at)


def get_dropoff(booking: Booking) -> PlannedStop:
    return PlannedStop(booking.direct_dropoff_at, booking.dropoff.point)


def is_past_stop(location: DriverLocation, offer: RideOffer, stop: PlannedStop) -> bool:
    """Also holds when no position fell near `stop`, for example in a gap of reception."""
    destination = offer.destination.point
    remaining_meters = compute_distance(location.point, destination)
    return location.at >= stop.at and remaining_meters < compute_distance(stop.point, destination)


def _get_pickup(booking: Booking) -> PlannedStop:
    return PlannedStop(booking.pickup_at, booking.pickup.point)


def _iterate_open_stops(booking: Booking) -> Iterator[PlannedStop]:
    if not booking.is_pickup_reached and not booking.is_dropped_off:
        yield _get_pickup(booking)
    if booking.own_dropoff and not booking.is_dropped_off:
        yield get_dropoff(booking)


def _estimate_arrival(
    region: Region, start: Point, start_at: datetime, points: Sequence[Point]
) -> datetime | None:
    """Drives through `points` in order. Returns None if the street data holds no route."""
    street_points = [region.streets.snap_to_street(Profile.CAR, point) or point for point in points]
    seconds = 0
    for leg_start, leg_end in pairwise([start, *street_points]):
        route = region.streets.find_route(Profile.CAR, leg_start, leg_end)
        if route is None:
            return None
        seconds += route.duration_seconds
    return start_at + timedelta(seconds=apply_peak_factor(seconds, start_at))


def _get_phase(booking: Booking, location: DriverLocation) -> TripPhase:
    if not booking.is_pickup_reached:
        return TripPhase.APPROACHING
    is_near = compute_distance(location.point, booking.pickup.point) <= limits.ARRIVAL_RADIUS_METERS
    return TripPhase.AT_PICKUP if is_near else TripPhase.ON_BOARD
