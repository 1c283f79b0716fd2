"""Database access from the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import Any
from uuid import UUID

from asgiref.sync import sync_to_async
from django.db import connection

from pendlo.accounts.sessions import get_active_sessions

BATCH_DELAY_SECONDS = 1.0
# Leaves most of the database pool to HTTP requests, however many cores the host has.
THREAD_COUNT = 4

_executor = ThreadPoolExecutor(THREAD_COUNT, thread_name_prefix="websocket")


async def run_database_call[Result](function: Callable[..., Result], *args: Any) -> Result:
    """Uses a thread pool: by default, all connections would queue for a single thread."""

    def call_and_release() -> Result:
        try:
            return function(*args)
        finally:
            connection.close()

    return await sync_to_async(call_and_release, thread_sensitive=False, executor=_executor)()


class SessionCheck:
    """Answers the sockets that ask within BATCH_DELAY_SECONDS with one query."""

    def __init__(self) -> None:
        self._session_ids: set[UUID] = set()
        self._batch: asyncio.Task[set[UUID]] | None = None

    async def is_session_active(self, session_id: UUID) -> bool:
        self._session_ids.add(session_id)
        if self._batch is None or self._batch.done():
            self._batch = asyncio.create_task(self._run_batch())
        # A socket that closes must not cancel the others' query.
        return session_id in await asyncio.shield(self._batch)

    async def _run_batch(self) -> set[UUID]:
        await asyncio.sleep(BATCH_DELAY_SECONDS)
        session_ids, self._session_ids, self._batch = self._session_ids, set(), None
        sessions = get_active_sessions().filter(id__in=session_ids)
        return await run_database_call(set, sessions.values_list("id", flat=True))
