"""Walking times between platforms."""

import numpy as np
from numpy.typing import NDArray
from scipy.spatial import KDTree

from pendlo.region.gtfs.projection import compute_meter_scale
from pendlo.routing.geometry import Point, compute_distances
from pendlo.routing.streets import StreetRouter, compute_walk_seconds
from pendlo.routing.timetable import Footpaths, Platforms

SEARCH_RADIUS_METERS = 400
MAX_WALK_METERS = 800
# Platforms below or above street level snap to unrelated streets, and street data often lacks a
# station's passages. A walk inside a station is therefore bounded by its straight distance.
MAX_STATION_DETOUR_FACTOR = 1.4
MAX_STATION_EXTRA_METERS = 40


def build_footpaths(platforms: Platforms, router: StreetRouter) -> Footpaths:
    """Connects the platforms of each station, and those of stations within walking distance."""
    points = np.column_stack([platforms.lat, platforms.lon])
    starts, ends = _find_platform_pairs(platforms).T
    meters = np.empty(len(starts))
    for start, first_pair, pair_count in zip(
        *np.unique(starts, return_index=True, return_counts=True), strict=True
    ):
        pairs = slice(first_pair, first_pair + pair_count)
        meters[pairs] = router.measure_walks(Point(*points[start].tolist()), points[ends[pairs]])

    straight_meters = compute_distances(*points[starts].T, *points[ends].T)
    max_station_meters = straight_meters * MAX_STATION_DETOUR_FACTOR + MAX_STATION_EXTRA_METERS
    is_same_station = platforms.station_index[starts] == platforms.station_index[ends]
    meters = np.where(is_same_station, np.minimum(meters, max_station_meters), meters)
    is_kept = is_same_station | (meters <= MAX_WALK_METERS)
    starts, ends, seconds = starts[is_kept], ends[is_kept], compute_walk_seconds(meters[is_kept])
    return Footpaths(
        from_platform_index=np.concatenate([starts, ends], dtype=np.int32),
        to_platform_index=np.concatenate([ends, starts], dtype=np.int32),
        seconds=np.tile(seconds, 2).astype(np.int32),
    )


def _find_platform_pairs(platforms: Platforms) -> NDArray[np.intp]:
    """Returns sorted rows of two platform indexes, the lower one first."""
    scale = compute_meter_scale(float(np.median(platforms.lat)))
    position_tree = KDTree(np.column_stack([platforms.lat, platforms.lon]) * scale)
    nearby_pairs = position_tree.query_pairs(SEARCH_RADIUS_METERS, output_type="ndarray")
    station_pairs = KDTree(platforms.station_index[:, None]).query_pairs(0, output_type="ndarray")
    return np.unique(np.concatenate([nearby_pairs, station_pairs]), axis=0)
