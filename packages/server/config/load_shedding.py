"""Refuses HTTP requests beyond a concurrency limit, so that the accepted ones stay fast."""

from collections.abc import Awaitable, Callable
from typing import Any

from config.error_views import create_unavailable_response

type AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]


class ConcurrencyLimit:
    """ASGI middleware. It runs in the event loop, so the counter needs no lock."""

    def __init__(self, application: AsgiApplication, max_request_count: int) -> None:
        self.application = application
        self.max_request_count = max_request_count
        self.request_count = 0

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # A refused health check would move this process's load to the others.
        if self.request_count >= self.max_request_count and scope["path"] != "/health":
            await _send_refusal(send)
            return
        self.request_count += 1
        try:
            await self.application(scope, receive, send)
        finally:
            self.request_count -= 1


async def _send_refusal(send: Any) -> None:
    response = create_unavailable_response("The server is overloaded.")
    headers = [(name.encode(), value.encode()) for name, value in response.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
