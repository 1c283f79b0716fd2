"""Lets the searches of one time window share a network until a prediction changes."""

from collections.abc import Callable
from threading import Condition
from typing import NamedTuple

from cachetools import LRUCache, cached

from pendlo.routing.caching import cache_per_owner
from pendlo.routing.predictions import Predictions
from pendlo.routing.timetable import Timetable
from pendlo.routing.transit.index import TransitIndex
from pendlo.routing.transit.network import Network, build_network
from pendlo.routing.transit.runs import collect_runs, mirror_runs

# In Upper Austria, the network for one hour's departures takes about 4 MB.
MAX_CACHE_BYTES = 40_000_000
# This many networks are kept whatever their size.
MIN_NETWORK_COUNT = 3


class NetworkKey(NamedTuple):
    predictions: Predictions
    start: int  # Unix time, like `end`.
    end: int
    is_mirrored: bool


def get_network(timetable: Timetable, index: TransitIndex, key: NetworkKey) -> Network:
    """Concurrent calls with an equal `key` wait for one build."""
    return _get_cached_builder(timetable)(timetable, index, key)


@cache_per_owner(1)
def _get_cached_builder(_: Timetable) -> Callable[[Timetable, TransitIndex, NetworkKey], Network]:
    cache: LRUCache[NetworkKey, Network] = LRUCache(MAX_CACHE_BYTES, getsizeof=_compute_cache_size)
    condition = Condition()

    @cached(cache, key=lambda _timetable, _index, key: key, condition=condition)
    def build_cached_network(timetable: Timetable, index: TransitIndex, key: NetworkKey) -> Network:
        with condition:
            for stale_key in [other for other in cache if other.predictions is not key.predictions]:
                del cache[stale_key]
        return _build_window_network(timetable, index, key)

    return build_cached_network


def _build_window_network(timetable: Timetable, index: TransitIndex, key: NetworkKey) -> Network:
    runs = collect_runs(timetable, index, key.predictions, key.start, key.end)
    if key.is_mirrored:
        return build_network(mirror_runs(runs), index.backward_transfers)
    return build_network(runs, index.forward_transfers)


def _compute_cache_size(network: Network) -> int:
    byte_count = sum(column.nbytes for column in (*network.runs, *network.boardings))
    return min(byte_count, MAX_CACHE_BYTES // MIN_NETWORK_COUNT)
