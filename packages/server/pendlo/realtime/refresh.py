"""Requests the sources that are due, once across all threads and processes."""

import logging
import threading
import time
from collections.abc import Sequence
from concurrent.futures import Future, ThreadPoolExecutor, wait
from weakref import WeakValueDictionary

from django.utils import timezone
from redis import RedisError

from pendlo.common.database import release_database_connection
from pendlo.realtime.download import TIMEOUT_SECONDS
from pendlo.realtime.errors import FeedError
from pendlo.realtime.sources import LiveSource
from pendlo.realtime.store import BackOff, FetchState, SnapshotStore

logger = logging.getLogger(__name__)

MAX_PARALLEL_REQUESTS = 32
FIRST_BACK_OFF_SECONDS = 5
MAX_BACK_OFF_SECONDS = 60
# How long a caller waits for the request that tests whether a failing feed has recovered.
PROBE_WAIT_SECONDS = 0.5

_executor = ThreadPoolExecutor(MAX_PARALLEL_REQUESTS, thread_name_prefix="live-data")
_pending_requests: WeakValueDictionary[tuple[str, str], Future[None]] = WeakValueDictionary()
_pending_requests_lock = threading.Lock()


def refresh_sources(store: SnapshotStore, sources: Sequence[LiveSource], deadline: float) -> None:
    """Returns by the `time.monotonic()` value `deadline`; unfinished requests continue."""
    if not sources:
        return
    try:
        states = store.read_fetch_states(sources)
    except RedisError:
        # Without Redis, nothing would limit the request rate to the operator.
        return
    due = [pair for pair in zip(sources, states, strict=True) if _is_due(*pair)]
    if not due:
        return
    futures = [_start_request(store, source, state) for source, state in due]
    if all(state.back_off.failure_count for _, state in due):
        deadline = min(deadline, time.monotonic() + PROBE_WAIT_SECONDS)
    release_database_connection()
    wait(futures, timeout=max(0, deadline - time.monotonic()))


def _is_due(source: LiveSource, state: FetchState) -> bool:
    # The absolute values keep a source from stalling after the clock was set back.
    now = timezone.now().timestamp()
    failure_count, failed_at = state.back_off
    if failure_count and abs(now - failed_at) < _compute_back_off_seconds(failure_count):
        return False
    return abs(now - state.attempted_at) >= source.min_interval_seconds


def _compute_back_off_seconds(failure_count: int) -> int:
    return min(FIRST_BACK_OFF_SECONDS << (failure_count - 1), MAX_BACK_OFF_SECONDS)


def _start_request(store: SnapshotStore, source: LiveSource, state: FetchState) -> Future[None]:
    # While a feed is failing, its sources share one lock: one request at a time probes it.
    lock_name = f"probe:{source.feed_name}" if state.back_off.failure_count else source.key
    with _pending_requests_lock:
        future = _pending_requests.get((store.prefix, lock_name))
        if future is None or future.done():
            future = _executor.submit(_request_with_lock, store, source, lock_name)
            _pending_requests[store.prefix, lock_name] = future
    return future


def _request_with_lock(store: SnapshotStore, source: LiveSource, lock_name: str) -> None:
    try:
        lock = store.create_lock(lock_name)
        if not lock.acquire(blocking_timeout=TIMEOUT_SECONDS):
            return
        try:
            # The previous holder of the lock may have just made the same request.
            [state] = store.read_fetch_states([source])
            if _is_due(source, state):
                _request_source(store, source, state.back_off)
        finally:
            lock.release()
    except RedisError as error:
        logger.warning("Live data of %s was not stored: %s", source.feed_name, type(error).__name__)


def _request_source(store: SnapshotStore, source: LiveSource, back_off: BackOff) -> None:
    attempted_at = timezone.now().timestamp()
    snapshot = None
    try:
        snapshot = source.fetch_snapshot()
    except FeedError as error:
        logger.warning("Feed %s failed: %s", source.feed_name, error)
    except Exception:
        # Nobody reads the future's result, and a defect in a client needs the back-off too.
        logger.exception("The client of feed %s raised an unexpected error.", source.feed_name)
    failure = BackOff(back_off.failure_count + 1, timezone.now().timestamp())
    store.write_result(
        source, snapshot, FetchState(attempted_at, BackOff() if snapshot else failure)
    )
