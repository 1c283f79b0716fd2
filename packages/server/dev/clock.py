"""One settable clock for all Python processes of the stack, shared as an offset in Redis."""

import threading
import time
from datetime import datetime

import time_machine
from django.core.cache import cache

OFFSET_CACHE_KEY = "dev:clock_offset_seconds"
POLL_INTERVAL_SECONDS = 0.1


class ProcessClock:
    """Shifts this process's clock by `offset_seconds`. The shifted clock keeps running."""

    def __init__(self) -> None:
        self.offset_seconds = 0.0
        self._lock = threading.Lock()
        self._travel: time_machine.travel | None = None

    def apply_shared_offset(self) -> None:
        with self._lock:
            offset_seconds = cache.get(OFFSET_CACHE_KEY, 0.0)
            if offset_seconds == self.offset_seconds:
                return
            if self._travel:
                self._travel.stop()
                self._travel = None
            if offset_seconds:
                self._travel = time_machine.travel(time.time() + offset_seconds)
                self._travel.start()
                time.time()  # A travel starts to tick when it is first read.
            self.offset_seconds = offset_seconds


process_clock = ProcessClock()


def set_clock(now: datetime) -> None:
    """Returns once the other processes have had time to follow."""
    real_timestamp = time.time() - process_clock.offset_seconds
    cache.set(OFFSET_CACHE_KEY, now.timestamp() - real_timestamp, timeout=None)
    process_clock.apply_shared_offset()
    time.sleep(3 * POLL_INTERVAL_SECONDS)


def reset_clock() -> None:
    cache.delete(OFFSET_CACHE_KEY)
    process_clock.apply_shared_offset()


def start_clock_synchronization() -> None:
    def poll_offset() -> None:
        while True:
            time.sleep(POLL_INTERVAL_SECONDS)
            process_clock.apply_shared_offset()

    threading.Thread(target=poll_offset, name="dev-clock", daemon=True).start()
