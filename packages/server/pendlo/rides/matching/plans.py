"""Where and when an offer picks one passenger up and drops them off."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Self

import numpy as np
from numpy.typing import NDArray

from pendlo.common.errors import ConflictError, InvalidInputError
from pendlo.region.active import Region
from pendlo.region.travel_times import apply_peak_factor
from pendlo.rides import limits
from pendlo.rides.locations import NamedPoint
from pendlo.rides.matching.driving_times import (
    StopDrives,
    measure_drives_between,
    measure_stop_drives,
)
from pendlo.rides.models import Booking, RideOffer
from pendlo.routing.geometry import Point, compute_distance

# A requested stop this close to the offer's own end is that end.
SAME_STOP_METERS = 25


@dataclass(frozen=True)
class RidePlan:
    pickup: NamedPoint
    pickup_at: datetime
    dropoff: NamedPoint
    direct_dropoff_at: datetime
    # The latest drop-off: every other confirmed detour may come before it.
    dropoff_at: datetime
    is_detour: bool
    detour_min: int

    @classmethod
    def from_offer(cls, offer: RideOffer) -> Self:
        return cls(
            pickup=offer.origin,
            pickup_at=offer.depart_at,
            dropoff=offer.destination,
            direct_dropoff_at=offer.direct_arrive_at,
            dropoff_at=offer.arrive_at,
            is_detour=False,
            detour_min=0,
        )

    @classmethod
    def from_booking(cls, booking: Booking) -> Self:
        return cls(
            pickup=booking.pickup,
            pickup_at=booking.pickup_at,
            dropoff=booking.dropoff,
            direct_dropoff_at=booking.direct_dropoff_at,
            dropoff_at=booking.dropoff_at,
            is_detour=booking.is_detour,
            detour_min=booking.detour_min,
        )


class DetourTable:
    """The driving times of `offers` through each pickup and drop-off.

    Pickup index 0 is the offer's origin and drop-off index 0 its destination; the given stops
    follow from index 1. `drives` has a column for each pickup, then for each drop-off.
    """

    def __init__(
        self,
        region: Region,
        offers: Sequence[RideOffer],
        pickups: Sequence[NamedPoint],
        dropoffs: Sequence[NamedPoint],
        drives: StopDrives,
    ) -> None:
        self._offers, self._pickups, self._dropoffs = offers, pickups, dropoffs
        offer_count, pickup_count = len(offers), len(pickups)
        between_stops = measure_drives_between(
            region, [stop.point for stop in pickups], [stop.point for stop in dropoffs]
        )

        factors = np.array([[get_peak_factor(offer)] for offer in offers])
        from_origins, to_destinations = (seconds * factors for seconds in drives)
        direct = np.array([(o.direct_arrive_at - o.depart_at).total_seconds() for o in offers])

        # Axes: offer, pickup, drop-off. All values are seconds.
        ride = np.empty((offer_count, pickup_count + 1, len(dropoffs) + 1))
        ride[:, 0, 0] = direct
        ride[:, 0, 1:] = from_origins[:, pickup_count:]
        ride[:, 1:, 0] = to_destinations[:, :pickup_count]
        ride[:, 1:, 1:] = between_stops * factors[:, :, None]
        before = _prepend_zero_column(from_origins[:, :pickup_count])[:, :, None]
        after = _prepend_zero_column(to_destinations[:, pickup_count:])[:, None, :]
        extra = before + ride + after - direct[:, None, None]
        # The pickup is nearer to the origin, and the drop-off nearer to the destination.
        is_forward = (before < ride[:, :1, :]) & (after < ride[:, :, :1])

        self.detour_min = np.where(is_forward, np.ceil(np.rint(extra).clip(0) / 60), np.inf)
        self._before, self._ride = np.rint(before), np.rint(ride)
        departures = np.array([offer.depart_at.timestamp() for offer in offers])
        delays = np.array([offer.confirmed_detour_min * 60 for offer in offers])
        # The Unix times of `build_plan`'s pickup_at and dropoff_at.
        self.pickup_times = departures[:, None, None] + self._before
        self.dropoff_times = self.pickup_times + self._ride + delays[:, None, None]

    def build_plan(self, offer_index: int, pickup_index: int, dropoff_index: int) -> RidePlan:
        offer = self._offers[offer_index]
        index = (offer_index, pickup_index, dropoff_index)
        pickup_at = offer.depart_at + timedelta(seconds=self._before[offer_index, pickup_index, 0])
        dropoff_at = pickup_at + timedelta(seconds=self._ride[index])
        return RidePlan(
            pickup=self._pickups[pickup_index - 1] if pickup_index else offer.origin,
            pickup_at=pickup_at,
            dropoff=self._dropoffs[dropoff_index - 1] if dropoff_index else offer.destination,
            direct_dropoff_at=dropoff_at,
            dropoff_at=dropoff_at + timedelta(minutes=offer.confirmed_detour_min),
            is_detour=True,
            detour_min=int(self.detour_min[index]),
        )


def compute_plan(
    region: Region, offer: RideOffer, pickup: NamedPoint | None, dropoff: NamedPoint | None
) -> RidePlan | None:
    """Returns the plan whatever its detour, or None if the stops are unreachable or reversed.

    A stop of None is the offer's own end.
    """
    pickups = _list_own_stop(pickup, offer.origin)
    dropoffs = _list_own_stop(dropoff, offer.destination)
    if not pickups and not dropoffs:
        return RidePlan.from_offer(offer)
    drives = measure_stop_drives(region, [offer], [stop.point for stop in pickups + dropoffs])
    table = DetourTable(region, [offer], pickups, dropoffs, drives)
    index = (0, len(pickups), len(dropoffs))
    return table.build_plan(*index) if math.isfinite(table.detour_min[index]) else None


def plan_ride(
    region: Region, offer: RideOffer, pickup: NamedPoint | None, dropoff: NamedPoint | None
) -> RidePlan:
    """Returns the plan that a new booking would get, or raises the reason why there is none."""
    for field, stop in (("pickup", pickup), ("dropoff", dropoff)):
        if stop is not None:
            region.require_inside(stop.point, field)
    plan = compute_plan(region, offer, pickup, dropoff)
    if plan is None:
        raise ConflictError(
            "not_along_route", "pickup and dropoff are unreachable or against the ride's direction."
        )
    if plan.is_detour:
        require_detour_fits(offer, plan.detour_min)
        require_ride_distance(plan.pickup.point, plan.dropoff.point, field="dropoff")
    return plan


def require_detour_fits(offer: RideOffer, detour_min: int) -> None:
    if offer.max_detour_min == 0 or detour_min > offer.detour_min_left:
        raise ConflictError(
            "detour_too_long",
            f"The detour takes {detour_min} min; {offer.detour_min_left} min of maxDetourMin "
            f"{offer.max_detour_min} are left.",
        )


def require_ride_distance(start: Point, end: Point, field: str) -> None:
    if compute_distance(start, end) < limits.MIN_RIDE_DISTANCE_METERS:
        raise InvalidInputError(
            "ride_too_short",
            f"The ends of a ride must be {limits.MIN_RIDE_DISTANCE_METERS} m apart.",
            field=field,
        )


def get_peak_factor(offer: RideOffer) -> float:
    return apply_peak_factor(3600, offer.depart_at) / 3600


def _list_own_stop(stop: NamedPoint | None, offer_end: NamedPoint) -> list[NamedPoint]:
    if stop is None or compute_distance(stop.point, offer_end.point) <= SAME_STOP_METERS:
        return []
    return [stop]


def _prepend_zero_column(values: NDArray[np.float64]) -> NDArray[np.float64]:
    return np.column_stack([np.zeros(len(values)), values])
