"""Precomputed driving times between each upcoming offer and the public stops within its reach.

A worker fills the cache, which spares a search two router tables. A search measures whatever is
missing, so its result does not depend on the index.
"""

import hashlib
from collections.abc import Sequence
from datetime import timedelta
from itertools import batched, compress
from threading import Lock

import numpy as np
from cachetools import LRUCache
from django.core.cache import cache
from django.db.models import QuerySet
from django.utils import timezone
from numpy.typing import NDArray

from pendlo.region.active import Region
from pendlo.region.selectors import list_meeting_points
from pendlo.rides import limits
from pendlo.rides.choices import ACTIVE_OFFER_STATES
from pendlo.rides.matching.driving_times import StopDrives, measure_stop_drives
from pendlo.rides.models import RideOffer
from pendlo.routing.geometry import Point, compute_distances
from pendlo.routing.streets.engine import FloatArray

# Covers a search on Friday for Monday.
INDEX_HORIZON = timedelta(days=4)
ENTRY_TIMEOUT_SECONDS = 24 * 3600
# Offers share a router table, whose cost grows with the sum of its rows and columns.
OFFER_BATCH_SIZE = 25
MAX_LOCAL_BYTES = 16 * 2**20

# An entry has one row per stop, sorted by `stop_id`. Series and their days share entries.
ENTRY_TYPE = np.dtype([("stop_id", np.int64), ("seconds", np.float32, 2)])
type Entry = NDArray[np.void]

_local_entries: LRUCache[str, Entry] = LRUCache(MAX_LOCAL_BYTES, lambda entry: entry.nbytes)
_local_lock = Lock()


def get_upcoming_offers() -> QuerySet[RideOffer]:
    now = timezone.now()
    return RideOffer.objects.filter(
        state__in=ACTIVE_OFFER_STATES, depart_at__range=(now, now + INDEX_HORIZON)
    )


def index_offers(region: Region, offers: QuerySet[RideOffer], max_count: int | None = None) -> None:
    """Stores the entries of the first `max_count` offers, by departure, that have none."""
    offers_by_key = {
        _build_key(region, offer): offer for offer in offers.defer("polyline").order_by("depart_at")
    }
    new_offers = [offer for key, offer in offers_by_key.items() if not cache.has_key(key)]
    for batch in batched(new_offers[:max_count], OFFER_BATCH_SIZE):
        cache.set_many(_build_entries(region, batch), ENTRY_TIMEOUT_SECONDS)


def look_up_stop_drives(
    region: Region, offers: Sequence[RideOffer], stops: Sequence[Point]
) -> StopDrives:
    """Like `measure_stop_drives`, but inf for a stop beyond an offer's reach."""
    points = np.array(stops).reshape(-1, 2)
    stop_ids = _compute_stop_ids(points)
    seconds = np.full((len(offers), len(stops), 2), np.nan)
    for index, entry in enumerate(_read_entries([_build_key(region, offer) for offer in offers])):
        if entry is not None and entry.size:
            rows = entry.take(entry["stop_id"].searchsorted(stop_ids), mode="clip")
            np.copyto(seconds[index], rows["seconds"], where=(rows["stop_id"] == stop_ids)[:, None])

    is_in_reach = _is_in_reach(offers, points)
    is_missing = (is_in_reach & np.isnan(seconds[..., 0])).any(axis=1)
    if missing_offers := list(compress(offers, is_missing)):
        seconds[is_missing] = np.dstack(measure_stop_drives(region, missing_offers, stops))
    seconds[~is_in_reach] = np.inf
    return StopDrives(seconds[..., 0], seconds[..., 1])


def _build_entries(region: Region, offers: Sequence[RideOffer]) -> dict[str, Entry]:
    points = list_meeting_points(region).points
    points = points[_is_in_reach(offers, points).any(axis=0)]
    drives = measure_stop_drives(region, offers, [Point(*point) for point in points.tolist()])
    rows = np.empty((len(offers), len(points)), ENTRY_TYPE)
    rows["stop_id"], rows["seconds"] = _compute_stop_ids(points), np.dstack(drives)
    return {
        _build_key(region, offer): np.sort(offer_rows[is_in_reach], order="stop_id")
        for offer, offer_rows, is_in_reach in zip(
            offers, rows, _is_in_reach(offers, points), strict=True
        )
    }


def _read_entries(keys: list[str]) -> list[Entry | None]:
    with _local_lock:
        entries = {key: _local_entries[key] for key in keys if key in _local_entries}
    if missing_keys := set(keys) - entries.keys():
        shared_entries = cache.get_many(missing_keys)
        entries.update(shared_entries)
        with _local_lock:
            _local_entries.update(shared_entries)
    return [entries.get(key) for key in keys]


def _build_key(region: Region, offer: RideOffer) -> str:
    digest = hashlib.blake2b(np.array(_get_reach(offer)).tobytes(), digest_size=16)
    return f"stop-drives:{region.version}:{digest.hexdigest()}"


def _get_reach(offer: RideOffer) -> tuple[float, ...]:
    """Returns both ends, and the longest straight line between them by way of a stop."""
    meters = offer.distance_meters + offer.max_detour_min * limits.DETOUR_METERS_PER_MINUTE
    return offer.origin_lat, offer.origin_lon, offer.dest_lat, offer.dest_lon, meters


def _is_in_reach(offers: Sequence[RideOffer], points: FloatArray) -> NDArray[np.bool_]:
    """Returns one row per offer and one column per point."""
    columns = np.array([_get_reach(offer) for offer in offers]).T[:, :, None]
    origin_lat, origin_lon, dest_lat, dest_lon, max_meters = columns
    lat, lon = points.T
    meters = compute_distances(origin_lat, origin_lon, lat, lon)
    return np.asarray(meters + compute_distances(lat, lon, dest_lat, dest_lon) <= max_meters)


def _compute_stop_ids(points: FloatArray) -> NDArray[np.int64]:
    """Packs each (lat, lon) row into one integer, at OpenStreetMap's precision."""
    lat, lon = np.rint(points * 1e7).astype(np.int64).T
    return np.asarray(lat * 2**32 + lon)
