"""The driver's position as one passenger sees it."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from pendlo.region.active import Region
from pendlo.region.travel_times import apply_peak_factor
from pendlo.rides import limits
from pendlo.rides.choices import TripPhase
from pendlo.rides.models import Booking, DriverLocation
from pendlo.routing.geometry import compute_distance
from pendlo.routing.streets import Profile


@dataclass(frozen=True)
class LiveCar:
    location: DriverLocation
    phase: TripPhase
    eta_at: datetime | None


def find_live_car(region: Region, booking: Booking) -> LiveCar | None:
    if not booking.receives_positions:
        return None
    location = DriverLocation.objects.filter(offer=booking.offer).first()
    return build_live_car(region, booking, location) if location else None


def build_live_car(region: Region, booking: Booking, location: DriverLocation) -> LiveCar:
    phase = _get_phase(booking, location)
    target = booking.dropoff if phase == TripPhase.ON_BOARD else booking.pickup
    street_point = region.streets.snap_to_street(Profile.CAR, target.point) or target.point
    route = region.streets.find_route(Profile.CAR, location.point, street_point)
    if route is None:
        return LiveCar(location, phase, None)
    eta_at = location.at + timedelta(seconds=apply_peak_factor(route.duration_seconds, location.at))
    if booking.own_pickup and location.at < booking.offer.depart_at:
        # The car waits at the meeting point before it drives to a pickup along the way.
        eta_at = max(eta_at, booking.pickup_at)
    return LiveCar(location, phase, eta_at)


def _get_phase(booking: Booking, location: DriverLocation) -> TripPhase:
    if not booking.is_pickup_reached:
        return TripPhase.APPROACHING
    is_near = compute_distance(location.point, booking.pickup.point) <= limits.ARRIVAL_RADIUS_METERS
    return TripPhase.AT_PICKUP if is_near else TripPhase.ON_BOARD
