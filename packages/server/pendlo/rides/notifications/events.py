"""Sends socket events to all of a user's connections once the transaction has committed."""

import json
import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from djangorestframework_camel_case.util import camelize
from redis import RedisError

logger = logging.getLogger(__name__)


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def encode_frame(channel: str, event: str, data: Mapping[str, Any]) -> str:
    return json.dumps({"channel": channel, "event": event, "data": camelize(data)})


def publish_event(user_id: UUID, channel: str, event: str, data: Mapping[str, Any]) -> None:
    """Recipients are chosen per event, so no connection keeps a right that its user has lost."""
    frame = encode_frame(channel, event, data)
    transaction.on_commit(lambda: async_to_sync(_send_frame)(user_id, frame))


async def _send_frame(user_id: UUID, frame: str) -> None:
    channel_layer = get_channel_layer()
    assert channel_layer is not None
    try:
        await channel_layer.group_send(
            get_user_group_name(user_id), {"type": "frame.relay", "frame": frame}
        )
    except RedisError:
        # Sockets close without Redis, and the app reloads over HTTP when it reconnects.
        logger.warning("Redis is unreachable: a socket event was not published.")
