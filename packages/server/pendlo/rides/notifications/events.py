"""Sends socket events to all of a user's connections once the transaction has committed."""

import json
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from pendlo.common.camel_case import convert_keys
from pendlo.common.channel_groups import Publication, publish_after_commit


def get_user_group_name(user_id: UUID) -> str:
    return f"user.{user_id}"


def encode_frame(channel: str, event: str, data: Mapping[str, Any]) -> str:
    return json.dumps({"channel": channel, "event": event, "data": convert_keys(data)})


def publish_frames(frames: Iterable[tuple[UUID, str]]) -> None:
    """Takes pairs of a recipient's id and an encoded frame.

    Recipients are chosen per event, so no connection keeps a right that its user has lost.
    """
    publish_after_commit(
        [
            Publication(get_user_group_name(user_id), {"type": "frame.relay", "frame": frame})
            for user_id, frame in frames
        ]
    )
