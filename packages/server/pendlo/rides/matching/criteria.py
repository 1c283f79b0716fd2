"""The places and times that a search accepts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Self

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

    def contains(self, offer: RideOffer, plan: RidePlan) -> bool:
        flex = timedelta(minutes=offer.flex_min if self.adds_flex else 0)
        time = plan.pickup_at if self.time_kind == TimeKind.DEPART else plan.dropoff_at
        return self.earliest <= time + flex and time - flex <= self.latest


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
