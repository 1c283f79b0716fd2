"""The dataset that this process serves, reloaded when an import activates another."""

import threading
import time

from pendlo.common.errors import ServiceUnavailableError
from pendlo.region.models import Dataset
from pendlo.region.region import Region
from pendlo.routing.streets import OSRM_VERSION

__all__ = ["Region", "clear_region_cache", "get_active_region"]

VERSION_CHECK_INTERVAL_SECONDS = 2.0


class _RegionCache:
    def __init__(self) -> None:
        self.lock = threading.Lock()
        self.region: Region | None = None
        self.expires_at = 0.0


_cache = _RegionCache()


def get_active_region() -> Region:
    """Returns the active region. Call it once per request: indexes differ between versions."""
    region = _cache.region
    if region is not None and time.monotonic() < _cache.expires_at:
        return region
    # The query runs outside the lock: a thread that holds the lock must never wait for a pooled
    # connection that the threads queued behind it occupy.
    dataset = Dataset.objects.filter(is_active=True).first()
    if dataset is None:
        raise ServiceUnavailableError("region_unavailable", "No region has been imported.")
    with _cache.lock:
        if _cache.region is None or _cache.region.version != dataset.version:
            _cache.region = _load_region(dataset)
        _cache.expires_at = time.monotonic() + VERSION_CHECK_INTERVAL_SECONDS
        return _cache.region


def clear_region_cache() -> None:
    """Makes the next `get_active_region` call read the database."""
    with _cache.lock:
        _cache.region = None


def _load_region(dataset: Dataset) -> Region:
    if dataset.osrm_version != OSRM_VERSION:
        raise ServiceUnavailableError(
            "region_unavailable",
            f"Dataset {dataset.version} was built by OSRM {dataset.osrm_version}, but the server "
            f"has {OSRM_VERSION}. Import the region again.",
        )
    try:
        return Region(dataset)
    except FileNotFoundError as error:
        raise ServiceUnavailableError(
            "region_unavailable", f"The files of dataset {dataset.version} are missing."
        ) from error
