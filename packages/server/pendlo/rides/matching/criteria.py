"""The places and times that a search accepts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Self

import numpy as np
from numpy.typing import ArrayLike, NDArray

from pendlo.common.choices import TimeKind
from pendlo.region.active import Region
from pendlo.region.selectors import find_meeting_points
from pendlo.rides import limits
from pendlo.rides.locations import NamedPoint
from pendlo.rides.matching.plans import RidePlan
from pendlo.rides.models import RideOffer
from pendlo.routing.geometry import Point

MEETING_POINT_COUNT = 3
STATION_RADIUS_METERS = 400


@dataclass(frozen=True)
class TripEnd:
    """Served by an offer's own end within `radius_meters`, or by a detour to one of `stops`."""

    point: Point
    radius_meters: float
    stops: Sequence[NamedPoint]

    @classmethod
    def from_address(cls, region: Region, point: Point) -> Self:
        """A detour stops at a public place near `point`, so the driver never learns a home."""
        stops = list_public_stops(region, point, MEETING_POINT_COUNT)
        return cls(point, limits.MATCH_RADIUS_METERS, stops)

    @classmethod
    def from_station(cls, station: NamedPoint) -> Self:
        return cls(station.point, STATION_RADIUS_METERS, [station])


@dataclass(frozen=True)
class TimeWindow:
    """Bounds the pickup time (depart) or the drop-off time (arrive)."""

    earliest: datetime
    latest: datetime
    time_kind: TimeKind
    adds_flex: bool = False

    @classmethod
    def from_time(cls, time: datetime, time_kind: TimeKind) -> Self:
        """The matching rule: ±30 minutes plus the offer's flexMin."""
        time = time.astimezone(UTC)
        window = limits.MATCH_TIME_WINDOW
        return cls(time - window, time + window, time_kind, adds_flex=True)

    def compute_offer_bounds(self) -> tuple[datetime, datetime]:
        """Returns the earliest direct arrival and the latest departure of a matching offer."""
        flex = timedelta(minutes=limits.MAX_FLEX_MIN if self.adds_flex else 0)
        detour = timedelta(minutes=limits.MAX_DETOUR_MIN)
        return self.earliest.astimezone(UTC) - flex - detour, self.latest.astimezone(UTC) + flex

    def contains_plan(self, offer: RideOffer, plan: RidePlan) -> bool:
        times = (plan.pickup_at.timestamp(), plan.dropoff_at.timestamp())
        return bool(self.contains_times(offer.flex_min, *times))

    def contains_times(
        self, flex_min: ArrayLike, pickup_times: ArrayLike, dropoff_times: ArrayLike
    ) -> NDArray[np.bool_]:
        """Takes Unix times. The arguments broadcast against each other."""
        flex_seconds = np.asarray(flex_min) * (60 if self.adds_flex else 0)
        times = np.asarray(pickup_times if self.time_kind == TimeKind.DEPART else dropoff_times)
        is_late_enough = times + flex_seconds >= self.earliest.timestamp()
        return np.asarray(is_late_enough & (times - flex_seconds <= self.latest.timestamp()))


@dataclass(frozen=True)
class Criteria:
    """A search from any of `starts` to any of `ends`."""

    starts: Sequence[TripEnd]
    ends: Sequence[TripEnd]
    window: TimeWindow


def list_public_stops(region: Region, point: Point, limit: int) -> list[NamedPoint]:
    """Returns the stations and car parks within the match radius, nearest first."""
    places = find_meeting_points(region, point, limit, limits.MATCH_RADIUS_METERS)
    return [NamedPoint(*place.point, place.name[: limits.MAX_NAME_LENGTH]) for place in places]
