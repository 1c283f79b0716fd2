"""Free-flow driving times between offers' ends and stops, remembered per process.

Series repeat their ends and commuters their stops, so most pairs recur.
"""

from collections.abc import Sequence
from functools import lru_cache, partial

import numpy as np
from numpy.typing import NDArray

from pendlo.region.active import Region
from pendlo.region.caching import cache_per_region
from pendlo.routing.geometry import Point
from pendlo.routing.streets import Profile, StreetRouter

# About 15 MB.
MAX_CACHED_PAIR_COUNT = 200_000
MAX_CACHED_STOP_COUNT = 10_000


class DrivingTimes:
    """Safe to share between threads: at worst, two of them compute the same pair."""

    def __init__(self, streets: StreetRouter) -> None:
        self._streets = streets
        self._snap_point = lru_cache(MAX_CACHED_STOP_COUNT)(
            partial(streets.snap_to_street, Profile.CAR)
        )
        self._seconds_by_source: dict[Point, dict[Point, float]] = {}
        self._pair_count = 0

    def snap_stop(self, point: Point) -> Point:
        """The passenger's walk to the street is not the driver's detour."""
        return self._snap_point(point) or point

    def measure_seconds(
        self, sources: Sequence[Point], targets: Sequence[Point]
    ) -> NDArray[np.float64]:
        """Returns one row per source and one column per target, with inf for no route."""
        if self._pair_count > MAX_CACHED_PAIR_COUNT:
            self._seconds_by_source, self._pair_count = {}, 0
        rows = {source: self._seconds_by_source.setdefault(source, {}) for source in sources}
        target_set = set(targets)
        gaps = {source: target_set - row.keys() for source, row in rows.items()}
        new_sources = [source for source, gap in gaps.items() if gap]
        if new_sources:
            new_targets = sorted(set().union(*gaps.values()))
            table = self._streets.measure_durations(Profile.CAR, new_sources, new_targets)
            for source, seconds in zip(new_sources, table.tolist(), strict=True):
                rows[source].update(zip(new_targets, seconds, strict=True))
            self._pair_count += table.size
        return np.array([[row[t] for t in targets] for row in map(rows.__getitem__, sources)])


@cache_per_region
def get_driving_times(region: Region) -> DrivingTimes:
    return DrivingTimes(region.streets)
