"""Queues HTTP requests while the CPU is busy, and refuses them once the queue is full."""

import asyncio
import time
from collections.abc import Awaitable, Callable
from contextlib import suppress
from typing import Any

from config.error_views import create_unavailable_response

type AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

# One request computes while the other waits for the database.
BUSY_RUNNING_COUNT = 2
CPU_SAMPLE_SECONDS = 0.01
BUSY_CPU_SHARE = 0.25
# A queue is full when it exceeds both, so a burst of cheap requests and one slow request pass.
MAX_QUEUE_LENGTH = 10
MAX_QUEUE_SECONDS = 0.5


class ConcurrencyLimit:
    """ASGI middleware. It runs in the event loop, so the counters need no lock.

    Threads share one interpreter lock, so further computing requests would add no throughput and
    delay every socket frame. Requests that wait for a feed or a database hold up no others.
    """

    def __init__(self, application: AsgiApplication, max_request_count: int) -> None:
        self.application = application
        self.max_request_count = max_request_count
        self._arrival_times: list[float] = []
        self.running_count = 0
        self._queue_lock = asyncio.Lock()
        self._completion_event = asyncio.Event()

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # A refused health check would move this process's load to the others.
        if scope["path"] != "/health":
            if self._is_full():
                await _send_refusal(send)
                return
            await self._wait_for_turn()
        self.running_count += 1
        try:
            await self.application(scope, receive, send)
        finally:
            self.running_count -= 1
            self._completion_event.set()

    def _is_full(self) -> bool:
        queue_length = len(self._arrival_times)
        return queue_length + self.running_count >= self.max_request_count or (
            queue_length >= MAX_QUEUE_LENGTH
            and time.monotonic() - self._arrival_times[0] > MAX_QUEUE_SECONDS
        )

    async def _wait_for_turn(self) -> None:
        arrival_time = time.monotonic()
        self._arrival_times.append(arrival_time)
        try:
            async with self._queue_lock:
                while self.running_count >= BUSY_RUNNING_COUNT and not await self._is_cpu_idle():
                    pass
        finally:
            self._arrival_times.remove(arrival_time)

    async def _is_cpu_idle(self) -> bool:
        """Samples this process's CPU time. A request that completes ends the sample with False."""
        self._completion_event.clear()
        start_cpu_seconds = time.process_time()
        with suppress(TimeoutError):
            await asyncio.wait_for(self._completion_event.wait(), CPU_SAMPLE_SECONDS)
            return False
        return time.process_time() - start_cpu_seconds < BUSY_CPU_SHARE * CPU_SAMPLE_SECONDS


async def _send_refusal(send: Any) -> None:
    response = create_unavailable_response("The server is overloaded.")
    headers = [(name.encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
