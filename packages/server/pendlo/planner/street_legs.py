"""Walk, bike and car legs."""

import math
from dataclasses import replace
from datetime import datetime
from typing import NamedTuple

from pendlo.common.choices import Mode
from pendlo.planner.routes import Leg
from pendlo.region.travel_times import apply_peak_factor
from pendlo.routing.caching import cache_per_owner
from pendlo.routing.geometry import Location, Point, encode_polyline
from pendlo.routing.streets import Profile, StreetRoute, StreetRouter, compute_walk_seconds

PROFILES = {Mode.WALK: Profile.FOOT, Mode.BIKE: Profile.BIKE, Mode.CAR: Profile.CAR}
# A walk this short to or from a vehicle takes no time and gets no leg.
NEGLIGIBLE_WALK_METERS = 15


class StreetPath(NamedTuple):
    distance_meters: int
    free_flow_seconds: int
    polyline: str
    is_estimated: bool


def round_up_to_minute(seconds: float) -> int:
    """Street legs last whole minutes, so that the minutes shown add up and no one is late."""
    return math.ceil(seconds / 60) * 60


def compute_travel_seconds(mode: Mode, free_flow_seconds: float, at: datetime) -> int:
    seconds = apply_peak_factor(free_flow_seconds, at) if mode == Mode.CAR else free_flow_seconds
    return round_up_to_minute(max(seconds, 1))


@cache_per_owner(1024)
def find_street_path(
    streets: StreetRouter, mode: Mode, start: Point, end: Point
) -> StreetPath | None:
    """Returns None only for a bike or car where the street data holds no route."""
    route = _find_street_route(streets, mode, start, end, with_path=True)
    return None if route is None else _encode_street_route(route)


@cache_per_owner(4096)
def find_walk_path(streets: StreetRouter, start: Point, end: Point) -> StreetPath:
    return _encode_street_route(streets.find_walk(start, end))


def measure_street_seconds(
    streets: StreetRouter, mode: Mode, start: Point, end: Point, at: datetime
) -> int | None:
    """Returns the duration of `build_street_leg`'s leg, without the cost of its geometry."""
    route = _find_street_route(streets, mode, start, end, with_path=False)
    return None if route is None else compute_travel_seconds(mode, route.duration_seconds, at)


def _find_street_route(
    streets: StreetRouter, mode: Mode, start: Point, end: Point, with_path: bool
) -> StreetRoute | None:
    if mode == Mode.WALK:
        return streets.find_walk(start, end, with_path)
    return streets.find_route(PROFILES[mode], start, end, with_path)


def _encode_street_route(route: StreetRoute) -> StreetPath:
    return StreetPath(
        round(route.distance_meters),
        route.duration_seconds,
        encode_polyline(route.path),
        route.is_estimated,
    )


def build_street_leg(
    streets: StreetRouter, mode: Mode, origin: Location, destination: Location, at: datetime
) -> Leg | None:
    """Returns the leg starting at time 0. `at` decides whether a car is in peak traffic."""
    path = find_street_path(streets, mode, origin.point, destination.point)
    if path is None:
        return None
    seconds = compute_travel_seconds(mode, path.free_flow_seconds, at)
    return _create_leg(mode, origin, destination, 0, seconds, path)


def compute_connecting_walk_seconds(meters: float) -> int:
    if meters <= NEGLIGIBLE_WALK_METERS:
        return 0
    return round_up_to_minute(compute_walk_seconds(meters))


def build_connecting_walk(
    streets: StreetRouter, origin: Location, destination: Location, start: int, end: int
) -> list[Leg]:
    """Returns the walk to or from a vehicle, or no leg if it takes no time."""
    if start >= end:
        return []
    path = find_walk_path(streets, origin.point, destination.point)
    return [_create_leg(Mode.WALK, origin, destination, start, end, path)]


def measure_connecting_walk(streets: StreetRouter, start: Point, end: Point) -> int:
    if start == end:
        return 0
    path = find_walk_path(streets, start, end)
    return compute_connecting_walk_seconds(path.distance_meters)


def move_leg(leg: Leg, start: int) -> Leg:
    return replace(leg, start=start, end=start + leg.end - leg.start)


def _create_leg(
    mode: Mode, origin: Location, destination: Location, start: int, end: int, path: StreetPath
) -> Leg:
    return Leg(
        mode,
        origin,
        destination,
        start,
        end,
        path.distance_meters,
        path.polyline,
        path.is_estimated,
    )
