"""Limits how many frames one connection may send."""

import time
from collections import deque


class SlidingWindowCounter:
    def __init__(self, window_seconds: float) -> None:
        self._window_seconds = window_seconds
        self._event_times: deque[float] = deque()

    def count_event(self) -> int:
        """Records one event and returns the number of events in the window."""
        now = time.monotonic()
        self._event_times.append(now)
        while self._event_times[0] <= now - self._window_seconds:
            self._event_times.popleft()
        return len(self._event_times)
