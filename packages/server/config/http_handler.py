"""Django's ASGI handler, adapted to views and middleware that are all synchronous."""

from concurrent.futures import ThreadPoolExecutor
from typing import Any

from asgiref.sync import ThreadSensitiveContext, sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.db import close_old_connections
from django.http import HttpRequest
from django.http.response import HttpResponseBase

# Each thread keeps OSRM's search heaps, so the further threads of a burst end with their request.
MAX_IDLE_THREAD_COUNT = 3


class HttpHandler(ASGIHandler):
    """Runs a request in one call on a reused thread.

    Django's default starts a thread per request, and returns to the event loop between the
    middleware, the view and the renderer.
    """

    def __init__(self) -> None:
        super().__init__()
        self._idle_executors: list[ThreadPoolExecutor] = []

    def load_middleware(self, is_async: bool = False) -> None:
        super().load_middleware(is_async=False)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        executor = self._idle_executors.pop() if self._idle_executors else ThreadPoolExecutor(1)
        # A cancellation drops the executor, whose thread may still be running the view.
        async with ThreadSensitiveContext(executor=executor):
            await super().__call__(scope, receive, send)
        if len(self._idle_executors) < MAX_IDLE_THREAD_COUNT:
            self._idle_executors.append(executor)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self._run_request)(request)

    def _run_request(self, request: HttpRequest) -> HttpResponseBase:
        try:
            return self.get_response(request)
        finally:
            # Django does this on `request_finished`, which a cancelled request never sends.
            close_old_connections()
