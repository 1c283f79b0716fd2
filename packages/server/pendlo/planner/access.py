"""Walks between a point and the platforms around it."""

import numpy as np

from pendlo.planner.street_legs import compute_connecting_walk_seconds
from pendlo.region.active import Region
from pendlo.region.caching import cache_per_region
from pendlo.region.spatial import PointIndex
from pendlo.routing.caching import cache_per_owner
from pendlo.routing.geometry import Point, compute_distances
from pendlo.routing.streets.profiles import WALK_METERS_PER_SECOND
from pendlo.routing.transit.search import PlatformTimes

DEFAULT_WALK_SECONDS = 15 * 60
EXTENDED_WALK_SECONDS = 30 * 60
NEAREST_STATION_COUNT = 3


@cache_per_owner(4096)
def find_platform_walks(region: Region, point: Point, max_seconds: int) -> PlatformTimes:
    """Returns the platforms within `max_seconds`, or the nearest stations' if there is none."""
    candidates = _get_platform_index(region).list_within(
        point, max_seconds * WALK_METERS_PER_SECOND
    )
    walks = _measure_platform_walks(region, point, candidates)
    is_in_reach = walks.seconds <= max_seconds
    if is_in_reach.any():
        return PlatformTimes(walks.platform_index[is_in_reach], walks.seconds[is_in_reach])

    platforms = region.timetable.platforms
    straight_meters = compute_distances(point.lat, point.lon, platforms.lat, platforms.lon)
    stations_by_distance = platforms.station_index[np.argsort(straight_meters)].tolist()
    nearest_stations = list(dict.fromkeys(stations_by_distance))[:NEAREST_STATION_COUNT]
    candidates = np.flatnonzero(np.isin(platforms.station_index, nearest_stations))
    return _measure_platform_walks(region, point, candidates)


def find_extended_walks(region: Region, point: Point) -> PlatformTimes:
    """Adds the platforms within EXTENDED_WALK_SECONDS; a nearest station can lie beyond that."""
    default = find_platform_walks(region, point, DEFAULT_WALK_SECONDS)
    extended = find_platform_walks(region, point, EXTENDED_WALK_SECONDS)
    return PlatformTimes(*map(np.concatenate, zip(default, extended, strict=True)))


def get_walk_seconds(walks: PlatformTimes, platform_index: int) -> int:
    return int(walks.seconds[walks.platform_index == platform_index].min())


@cache_per_region
def _get_platform_index(region: Region) -> PointIndex:
    platforms = region.timetable.platforms
    return PointIndex(np.column_stack([platforms.lat, platforms.lon]))


def _measure_platform_walks(region: Region, point: Point, indexes: np.ndarray) -> PlatformTimes:
    platforms = region.timetable.platforms
    targets = np.column_stack([platforms.lat[indexes], platforms.lon[indexes]])
    walk_meters = region.streets.measure_walks(point, targets).tolist()
    seconds = [compute_connecting_walk_seconds(meters) for meters in walk_meters]
    return PlatformTimes(indexes.astype(np.int32), np.array(seconds, dtype=np.int32))
