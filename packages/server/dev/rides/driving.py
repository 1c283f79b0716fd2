"""Where a simulated car is at a given time."""

import math
from datetime import datetime, timedelta
from itertools import pairwise
from operator import itemgetter

import numpy as np
from numpy.typing import NDArray

from pendlo.region.active import Region
from pendlo.rides.models import Booking, RideOffer
from pendlo.routing.geometry import Point, compute_distances
from pendlo.routing.streets import Profile

# The car comes from this far to the east, and waits at the meeting point before it departs.
APPROACH_LON_OFFSET = 0.018
APPROACH_DURATION = timedelta(minutes=3.5)
WAIT_DURATION = timedelta(seconds=45)


def locate_car(
    region: Region, offer: RideOffer, bookings: list[Booking], now: datetime
) -> tuple[Point, float]:
    """Returns the position and the heading in degrees."""
    origin = offer.origin.point
    if now < offer.depart_at:
        waypoints = [Point(origin.lat, origin.lon + APPROACH_LON_OFFSET), origin]
        progress = 1 - (offer.depart_at - WAIT_DURATION - now) / APPROACH_DURATION
    else:
        stops = [(booking.pickup_at, booking.pickup.point) for booking in bookings]
        stops += [(booking.direct_dropoff_at, booking.dropoff.point) for booking in bookings]
        stop_points = [point for _, point in sorted(stops, key=itemgetter(0))]
        destination = offer.destination.point
        waypoints = [origin, *(p for p in stop_points if p not in (origin, destination))]
        waypoints.append(destination)
        progress = (now - offer.depart_at) / (offer.arrive_at - offer.depart_at)
    street_points = [region.streets.snap_to_street(Profile.CAR, p) or p for p in waypoints]
    legs = [region.streets.find_route(Profile.CAR, *ends) for ends in pairwise(street_points)]
    if not all(legs) or (progress >= 1 and now >= offer.depart_at):
        return waypoints[-1], 0
    return _interpolate_path(np.vstack([leg.path for leg in legs if leg]), progress)


def _interpolate_path(path: NDArray[np.float64], progress: float) -> tuple[Point, float]:
    steps = compute_distances(path[:-1, 0], path[:-1, 1], path[1:, 0], path[1:, 1])
    meters = np.concatenate([[0], np.cumsum(steps)])
    current_meters = np.clip(progress, 0, 1) * meters[-1]
    sample_meters = current_meters + np.array([-10, 0, 10])
    lats, lons = (np.interp(sample_meters, meters, path[:, axis]) for axis in (0, 1))
    east = (lons[2] - lons[0]) * math.cos(math.radians(lats[1]))
    heading = math.degrees(math.atan2(east, lats[2] - lats[0])) % 360
    return Point(float(lats[1]), float(lons[1])), heading
