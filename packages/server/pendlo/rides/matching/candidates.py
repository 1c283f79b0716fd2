"""Narrows all offers down to the few that are worth an exact check."""

import math
from collections.abc import Sequence
from datetime import UTC, timedelta
from uuid import UUID

import numpy as np
from django.db.models import F, Q, QuerySet
from numpy.typing import NDArray

from pendlo.rides import limits
from pendlo.rides.matching.criteria import Criteria, TimeWindow, TripEnd
from pendlo.rides.models import RideOffer
from pendlo.routing.geometry import EARTH_RADIUS_METERS, Point, compute_distances

type FloatArray = NDArray[np.float64]

# Bounds the two router tables of one search.
MAX_DETOUR_CANDIDATE_COUNT = 50
# Converts a detour's minutes to straight-line metres, generously.
DETOUR_METERS_PER_MINUTE = 1000


def build_time_filter(window: TimeWindow) -> Q:
    """Selects the offers that are on the road at some time of `window`, by the departure index."""
    flex = timedelta(minutes=limits.MAX_FLEX_MIN if window.adds_flex else 0)
    earliest, latest = window.earliest.astimezone(UTC) - flex, window.latest.astimezone(UTC) + flex
    return Q(
        depart_at__range=(earliest - limits.COMPLETION_DELAY, latest),
        direct_arrive_at__gte=earliest - timedelta(minutes=limits.MAX_DETOUR_MIN),
    )


def build_area_filter(prefix: str, points: Sequence[Point], radius_meters: float) -> Q:
    """Selects the offers whose "origin" or "dest" is in the padded bounding box of `points`."""
    lats, lons = zip(*points, strict=True)
    lat_padding = math.degrees(radius_meters / EARTH_RADIUS_METERS)
    lon_padding = lat_padding / math.cos(math.radians(max(map(abs, lats)) + lat_padding))
    return Q(
        (f"{prefix}_lat__range", (min(lats) - lat_padding, max(lats) + lat_padding)),
        (f"{prefix}_lon__range", (min(lons) - lon_padding, max(lons) + lon_padding)),
    )


def build_ends_filter(criteria: Criteria) -> Q:
    origin_filter, destination_filter = (
        build_area_filter(
            prefix, [end.point for end in ends], max(end.radius_meters for end in ends)
        )
        for prefix, ends in (("origin", criteria.starts), ("dest", criteria.ends))
    )
    return origin_filter & destination_filter


def list_detour_candidate_ids(offers: QuerySet[RideOffer], criteria: Criteria) -> list[UUID]:
    """Returns the offers with the smallest straight-line detour that their budget could cover."""
    rows = offers.filter(max_detour_min__gt=0).values_list(
        "id",
        "origin_lat",
        "origin_lon",
        "dest_lat",
        "dest_lon",
        "distance_meters",
        F("max_detour_min") - F("confirmed_detour_min"),
    )
    if not rows:
        return []
    values = np.array([row[1:] for row in rows], dtype=np.float64)
    origins, destinations = values[:, 0:2], values[:, 2:4]
    pickups = _list_stop_options(origins, criteria.starts)[:, :, None]
    dropoffs = _list_stop_options(destinations, criteria.ends)[:, None, :]
    before = _measure_meters(origins[:, None, None], pickups)
    after = _measure_meters(dropoffs, destinations[:, None, None])
    via_meters = before + _measure_meters(pickups, dropoffs) + after
    # The offer's own two ends are no detour.
    via_meters[:, 0, 0] = np.nan
    shortest_meters = np.nan_to_num(via_meters, nan=np.inf).min(axis=(1, 2))

    max_meters = values[:, 4] + values[:, 5] * DETOUR_METERS_PER_MINUTE
    indexes = np.flatnonzero(shortest_meters <= max_meters)
    extra_meters = (shortest_meters - _measure_meters(origins, destinations))[indexes]
    indexes = indexes[np.argsort(extra_meters, kind="stable")[:MAX_DETOUR_CANDIDATE_COUNT]]
    return [rows[index][0] for index in indexes.tolist()]


def _list_stop_options(offer_ends: FloatArray, trip_ends: Sequence[TripEnd]) -> FloatArray:
    """Returns per offer its own end (NaN if out of every radius), then all stops, as (lat, lon)."""
    points = np.array([end.point for end in trip_ends])
    radii = np.array([end.radius_meters for end in trip_ends])
    is_in_radius = (_measure_meters(offer_ends[:, None], points) <= radii).any(axis=1)
    own_ends = np.where(is_in_radius[:, None], offer_ends, np.nan)
    stops = np.array([stop.point for end in trip_ends for stop in end.stops]).reshape(-1, 2)
    all_stops = np.broadcast_to(stops, (len(offer_ends), *stops.shape))
    return np.concatenate([own_ends[:, None], all_stops], axis=1)


def _measure_meters(starts: FloatArray, ends: FloatArray) -> FloatArray:
    return compute_distances(starts[..., 0], starts[..., 1], ends[..., 0], ends[..., 1])
