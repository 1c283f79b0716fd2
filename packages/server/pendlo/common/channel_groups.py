"""Publishes to the channel layer's groups, and detects when subscribers may have missed events."""

import asyncio
import logging
from collections.abc import Sequence
from typing import Any, NamedTuple

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.db import transaction
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

logger = logging.getLogger(__name__)

MAX_PUBLISH_WAIT_SECONDS = 1
WATCH_INTERVAL_SECONDS = 5
UNUSED_KEY = "pendlo:connection-watch"

# The event loop keeps only weak references to its tasks.
_pending_publications: set[asyncio.Task[None]] = set()


class Publication(NamedTuple):
    group_name: str
    message: dict[str, Any]


def publish_after_commit(publications: Sequence[Publication]) -> None:
    """Takes several at once, because each call costs a switch to the event loop and back."""
    if publications:
        transaction.on_commit(lambda: async_to_sync(_publish_messages)(publications))


async def _publish_messages(publications: Sequence[Publication]) -> None:
    """A slow publication continues in the background: cancelling it would lose the message."""
    task = asyncio.create_task(_send_to_groups(publications))
    _pending_publications.add(task)
    task.add_done_callback(_pending_publications.discard)
    await asyncio.wait([task], timeout=MAX_PUBLISH_WAIT_SECONDS)


async def _send_to_groups(publications: Sequence[Publication]) -> None:
    for publication in publications:
        await _send_to_group(*publication)


async def _send_to_group(group_name: str, message: dict[str, Any]) -> None:
    try:
        await _get_layer().group_send(group_name, message)
    except RedisError:
        # Sockets close without Redis, and the app reloads over HTTP when it reconnects.
        logger.warning("Redis is unreachable: %s was not published.", message["type"])


class ConnectionWatch:
    """Keeps one idle connection open, because the layer reconnects without telling consumers."""

    def __init__(self) -> None:
        self._task: asyncio.Task[None] | None = None
        self._loss_event = asyncio.Event()

    def get_loss_event(self) -> asyncio.Event:
        """Returns an event that is set at the next loss of the connection to Redis."""
        if self._task is None or self._task.done() or self._loss_event.is_set():
            self._loss_event = asyncio.Event()
            self._task = asyncio.create_task(_watch_connection(self._loss_event))
        return self._loss_event


async def _watch_connection(loss_event: asyncio.Event) -> None:
    layer_settings: dict[str, Any] = settings.CHANNEL_LAYERS["default"]
    [host] = layer_settings["CONFIG"]["hosts"]
    client: Any = Redis.from_url(
        host["address"],
        socket_timeout=WATCH_INTERVAL_SECONDS + host["socket_timeout"],
        retry=Retry(NoBackoff(), retries=0),
    )
    try:
        async with client:
            while True:
                await client.blpop([UNUSED_KEY], WATCH_INTERVAL_SECONDS)
    except RedisError:
        logger.warning("Redis is unreachable: closing all sockets.")
    loss_event.set()
    # Discards this process's subscriptions, which would otherwise fail to end one by one.
    await _get_layer().flush()


def _get_layer() -> Any:
    return get_channel_layer()
