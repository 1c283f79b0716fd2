"""Sends socket events to all of a user's connections once the transaction has committed."""

import json
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pendlo.common.camel_case import convert_keys
from pendlo.common.channel_groups import publish_after_commit


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def encode_frame(channel: str, event: str, data: Mapping[str, Any]) -> str:
    return json.dumps({"channel": channel, "event": event, "data": convert_keys(data)})


def publish_event(user_id: UUID, channel: str, event: str, data: Mapping[str, Any]) -> None:
    """Recipients are chosen per event, so no connection keeps a right that its user has lost."""
    frame = encode_frame(channel, event, data)
    publish_after_commit(get_user_group_name(user_id), {"type": "frame.relay", "frame": frame})
