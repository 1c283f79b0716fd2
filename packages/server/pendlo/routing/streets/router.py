"""Door-to-door street routes and travel time tables."""

from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import ArrayLike

from pendlo.routing.geometry import Point, compute_distance, compute_distances
from pendlo.routing.streets.engine import Engine, FloatArray
from pendlo.routing.streets.profiles import (
    WALK_METERS_PER_SECOND,
    Profile,
    compute_walk_seconds,
    get_base_path,
)

# A point farther than this from a usable street is outside the street data.
MAX_SNAP_METERS = {Profile.FOOT: 500, Profile.BIKE: 1000, Profile.CAR: 1000}
# Points this close are joined directly, even if they snap to different streets.
SHORT_WALK_METERS = 30
ESTIMATED_DETOUR_FACTOR = 1.3


@dataclass(frozen=True, eq=False)
class StreetRoute:
    """A route from the exact start to the exact end, including the walks to and from the street."""

    distance_meters: float
    duration_seconds: int
    path: FloatArray  # Rows of (lat, lon).
    is_estimated: bool = False


class StreetRouter:
    """Reads the memory-mapped files of `build_street_files`. Safe to share between threads."""

    def __init__(self, directory: Path, profiles: Iterable[Profile] = Profile) -> None:
        self._engines = {profile: Engine(get_base_path(directory, profile)) for profile in profiles}

    def snap_to_street(self, profile: Profile, point: Point) -> Point | None:
        """Returns the nearest position on a street, or None outside the street data."""
        snapped = self._engines[profile].snap_point(point)
        return snapped.point if snapped.snap_meters <= MAX_SNAP_METERS[profile] else None

    def find_street_name(self, point: Point, max_meters: float) -> str | None:
        """Returns the name of the nearest way or, if that has none, of the nearest road."""
        for profile in (Profile.FOOT, Profile.CAR):
            snapped = self._engines[profile].snap_point(point)
            if snapped.street_name and snapped.snap_meters <= max_meters:
                return snapped.street_name
        return None

    def find_route(
        self, profile: Profile, start: Point, end: Point, with_path: bool = True
    ) -> StreetRoute | None:
        """Returns the route along streets, or None if the street data holds none.

        Without `with_path`, its path is only the two ends, which halves the time for a long route.
        """
        route = self._engines[profile].find_route(start, end, with_path)
        if route is None or max(route.snap_meters) > MAX_SNAP_METERS[profile]:
            return None
        snap_meters = sum(route.snap_meters)
        meters = route.meters + snap_meters
        if profile is Profile.FOOT:
            seconds = compute_walk_seconds(meters)
        else:
            seconds = round(route.seconds + snap_meters / WALK_METERS_PER_SECOND)
        return StreetRoute(meters, seconds, np.vstack([start, route.path, end]))

    def find_walk(self, start: Point, end: Point, with_path: bool = True) -> StreetRoute:
        """Returns the walk along streets, or an estimate where the street data does not reach."""
        straight_meters = compute_distance(start, end)
        route = self._engines[Profile.FOOT].find_route(start, end, with_path)
        if route is not None and _follows_streets(straight_meters, *route.snap_meters):
            meters = route.meters + sum(route.snap_meters)
            path = np.vstack([start, route.path, end])
            return StreetRoute(meters, compute_walk_seconds(meters), path)
        meters = straight_meters * ESTIMATED_DETOUR_FACTOR
        is_estimated = straight_meters > SHORT_WALK_METERS
        return StreetRoute(
            meters, compute_walk_seconds(meters), np.array([start, end]), is_estimated
        )

    def measure_walks(self, origin: Point, targets: ArrayLike) -> FloatArray:
        """Returns the metres of `find_walk` from `origin` to each (lat, lon) row of `targets`."""
        targets = _to_coordinates(targets)
        straight_meters = compute_distances(origin.lat, origin.lon, targets[:, 0], targets[:, 1])
        estimated_meters = straight_meters * ESTIMATED_DETOUR_FACTOR
        if self.snap_to_street(Profile.FOOT, origin) is None:
            return estimated_meters
        table = self._engines[Profile.FOOT].compute_table(np.array([origin]), targets, "distance")
        snap_meters = (table.source_snap_meters[0], table.target_snap_meters[0])
        street_meters = table.values[0] + sum(snap_meters)
        is_routed = np.isfinite(street_meters) & _follows_streets(straight_meters, *snap_meters)
        return np.where(is_routed, street_meters, estimated_meters)

    def measure_durations(
        self, profile: Profile, sources: ArrayLike, targets: ArrayLike
    ) -> FloatArray:
        """Returns the seconds of `find_route` per source (row) and target, or inf for no route."""
        engine = self._engines[profile]
        sources, targets = _to_coordinates(sources), _to_coordinates(targets)
        if profile is Profile.FOOT:
            # OSRM's own durations assume 5 km/h.
            table = engine.compute_table(sources, targets, "distance")
            seconds = table.values / WALK_METERS_PER_SECOND
        else:
            table = engine.compute_table(sources, targets, "duration")
            seconds = table.values
        source_snap, target_snap = table.source_snap_meters, table.target_snap_meters
        seconds = np.rint(seconds + (source_snap + target_snap) / WALK_METERS_PER_SECOND)
        is_covered = np.maximum(source_snap, target_snap) <= MAX_SNAP_METERS[profile]
        return np.where(is_covered, seconds, np.inf)


def _follows_streets[Meters: (float, FloatArray)](
    straight_meters: Meters, start_snap_meters: Meters, end_snap_meters: Meters
) -> np.ndarray:
    """Returns whether both ends are near a street, and nearer to it than to each other."""
    is_covered = np.maximum(start_snap_meters, end_snap_meters) <= MAX_SNAP_METERS[Profile.FOOT]
    min_meters = np.maximum(start_snap_meters + end_snap_meters, SHORT_WALK_METERS)
    return np.asarray(is_covered & (straight_meters > min_meters))


def _to_coordinates(points: ArrayLike) -> FloatArray:
    return np.asarray(points, dtype=np.float64).reshape(-1, 2)
