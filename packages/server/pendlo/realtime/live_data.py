"""The entry points of the planner and the board: read live data, and refresh it."""

import threading
from collections.abc import Iterable

from django.utils import timezone
from redis import RedisError

from pendlo.realtime.alerts import Alert
from pendlo.realtime.efa.client import list_efa_sources
from pendlo.realtime.refresh import refresh_sources
from pendlo.realtime.snapshots import Snapshot
from pendlo.realtime.state import LiveData
from pendlo.realtime.store import SnapshotStore
from pendlo.region.caching import cache_per_region
from pendlo.region.region import Region
from pendlo.routing.service_days import HOUR_SECONDS

__all__ = [
    "LIVE_HORIZON_SECONDS",
    "MAX_WAIT_SECONDS",
    "Alert",
    "LiveData",
    "get_live_data",
    "refresh_stations",
]

# The longest that one API request waits for feeds.
MAX_WAIT_SECONDS = 5.0
# Departures further ahead have no live data, so a request for them refreshes no station.
LIVE_HORIZON_SECONDS = 2 * HOUR_SECONDS


def get_live_data(region: Region) -> LiveData:
    """Returns the shared live data without requesting a feed; it is empty while Redis is down.

    Unchanged data yields the same object, and unchanged delays the same `predictions`.
    """
    return _get_replica(region).read_live_data(SnapshotStore(region.version))


def refresh_stations(region: Region, station_indexes: Iterable[int], deadline: float) -> None:
    """Requests the stations' stale boards in parallel, until `time.monotonic()` is `deadline`."""
    sources = list_efa_sources(region.timetable, station_indexes)
    refresh_sources(SnapshotStore(region.version), sources, deadline)


class _Replica:
    """This process's copy of the snapshots in Redis."""

    def __init__(self, region: Region) -> None:
        self._lock = threading.Lock()
        self._empty_live_data = self._live_data = LiveData.create_empty(region.timetable)
        self._revision: bytes | None = None
        self._source_revisions: dict[str, bytes] = {}

    def read_live_data(self, store: SnapshotStore) -> LiveData:
        try:
            revision = store.read_revision()
            with self._lock:
                self._apply_revision(store, revision)
                return self._live_data
        except RedisError:
            return self._empty_live_data

    def _apply_revision(self, store: SnapshotStore, revision: bytes | None) -> None:
        snapshots = self._live_data.snapshots
        source_revisions = self._source_revisions
        if revision != self._revision:
            source_revisions = store.read_source_revisions()
            snapshots = self._read_changed_snapshots(store, source_revisions)
        now = timezone.now().timestamp()
        live_snapshots = {
            key: live_part
            for key, snapshot in snapshots.items()
            if (live_part := snapshot.drop_stale_data(now))
        }
        self._live_data = self._live_data.replace_snapshots(live_snapshots)
        self._revision, self._source_revisions = revision, source_revisions

    def _read_changed_snapshots(
        self, store: SnapshotStore, source_revisions: dict[str, bytes]
    ) -> dict[str, Snapshot]:
        unchanged = {
            key: snapshot
            for key, snapshot in self._live_data.snapshots.items()
            if source_revisions.get(key) == self._source_revisions[key]
        }
        changed_keys = [
            key
            for key, revision in source_revisions.items()
            if revision != self._source_revisions.get(key)
        ]
        return unchanged | store.read_snapshots(changed_keys)


@cache_per_region
def _get_replica(region: Region) -> _Replica:
    return _Replica(region)
