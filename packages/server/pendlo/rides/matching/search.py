"""The ride searches behind "Find a ride" and the route planner."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime

from django.db.models import Q, QuerySet
from django.utils import timezone

from pendlo.accounts.models import User
from pendlo.common.choices import TimeKind
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import Availability, OfferState
from pendlo.rides.locations import NamedPoint
from pendlo.rides.matching.candidates import load_candidates
from pendlo.rides.matching.criteria import Criteria, TimeWindow, TripEnd
from pendlo.rides.matching.matcher import RideMatch, match_candidates, match_offers
from pendlo.rides.models import RideOffer
from pendlo.rides.selectors.offers import (
    build_booked_filter,
    get_offers_of_others,
    get_visible_offers,
    prefetch_bookings,
)
from pendlo.routing.geometry import Point
from pendlo.routing.streets import compute_walk_seconds


@dataclass(frozen=True)
class ListedMatch:
    match: RideMatch
    walk_to_pickup_min: int
    walk_from_dropoff_min: int


def list_matches(
    region: Region, user: User, start: Point, end: Point, time: datetime, time_kind: TimeKind
) -> list[ListedMatch]:
    """Lists every match: closed and full offers last, otherwise colleagues first, then by time."""
    criteria = build_trip_criteria(region, start, end, time, time_kind)
    matches = match_offers(region, user, get_offers_of_others(user), criteria)
    if not matches:
        return []
    offers = get_visible_offers(user).in_bulk([match.offer.id for match in matches])
    prefetch_bookings(user, list(offers.values()))
    matches = [replace(m, offer=offers[m.offer.id]) for m in matches if m.offer.id in offers]
    matches.sort(
        key=lambda match: (
            match.availability in (Availability.CLOSED, Availability.FULL),
            not match.is_colleague,
            match.plan.pickup_at,
            match.offer.id,
        )
    )
    walks_to = _measure_walk_minutes(region, start, [m.plan.pickup.point for m in matches])
    walks_from = _measure_walk_minutes(region, end, [m.plan.dropoff.point for m in matches])
    return [ListedMatch(*values) for values in zip(matches, walks_to, walks_from, strict=True)]


class RideFinder:
    """Finds the rides of one trip that `user` can still book or is confirmed on.

    It loads the offers once, so every later `window` must be one of `windows`.
    """

    def __init__(
        self, region: Region, user: User, start: Point, end: Point, windows: Sequence[TimeWindow]
    ) -> None:
        self._region = region
        self._start, self._end = (TripEnd.from_address(region, point) for point in (start, end))
        self._candidates = load_candidates(user, _get_usable_offers(user), [start, end], windows)

    def find_direct_rides(self, window: TimeWindow) -> list[RideMatch]:
        return self._find_rides(Criteria([self._start], [self._end], window))

    def find_rides_to_stations(
        self, stations: Sequence[NamedPoint], window: TimeWindow
    ) -> list[RideMatch]:
        """A match's `end_index` is the index in `stations`."""
        ends = [TripEnd.from_station(station) for station in stations]
        return self._find_rides(Criteria([self._start], ends, window))

    def find_rides_from_stations(
        self, stations: Sequence[NamedPoint], window: TimeWindow
    ) -> list[RideMatch]:
        """A match's `start_index` is the index in `stations`."""
        starts = [TripEnd.from_station(station) for station in stations]
        return self._find_rides(Criteria(starts, [self._end], window))

    def _find_rides(self, criteria: Criteria) -> list[RideMatch]:
        matches = match_candidates(self._region, self._candidates, criteria)
        return [match for match in matches if match.is_usable]


def build_trip_criteria(
    region: Region, start: Point, end: Point, time: datetime, time_kind: TimeKind
) -> Criteria:
    return Criteria(
        starts=[TripEnd.from_address(region, start)],
        ends=[TripEnd.from_address(region, end)],
        window=TimeWindow.from_time(time, time_kind),
    )


def _get_usable_offers(user: User) -> QuerySet[RideOffer]:
    is_bookable = Q(state=OfferState.OPEN, depart_at__gt=timezone.now() + limits.BOOKING_CUTOFF)
    return get_offers_of_others(user).filter(is_bookable | build_booked_filter(user))


def _measure_walk_minutes(region: Region, origin: Point, targets: list[Point]) -> list[int]:
    unique_targets = list(dict.fromkeys(targets))
    seconds = compute_walk_seconds(region.streets.measure_walks(origin, unique_targets))
    seconds_by_target = dict(zip(unique_targets, seconds.tolist(), strict=True))
    return [round(seconds_by_target[target] / 60) for target in targets]
