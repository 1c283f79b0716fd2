"""Validates the frames that a client sends."""

import json
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from pendlo.common.errors import InvalidInputError, PayloadTooLargeError

# Room for the longest message with every character escaped.
MAX_FRAME_LENGTH = 16_384
# The kind of channel on which each event is accepted.
CHANNEL_KINDS = {"chat.send": "booking", "loc.update": "offer"}


@dataclass(frozen=True)
class ClientFrame:
    channel: str
    event: str
    record_id: UUID
    data: dict[str, Any]

    @property
    def client_message_id(self) -> UUID | None:
        return _parse_uuid(self.data.get("clientMessageId"))


def parse_frame(text: str | None) -> ClientFrame:
    """`text` is None for a binary frame."""
    if text is not None and len(text) > MAX_FRAME_LENGTH:
        raise PayloadTooLargeError(
            "frame_too_large", f"A frame can have {MAX_FRAME_LENGTH} characters."
        )
    try:
        document = json.loads(text or "")
    except (ValueError, RecursionError):
        raise InvalidInputError("invalid_frame", "Expected a JSON text frame.") from None
    match document:
        case {"channel": str(channel), "event": str(event), "data": dict(data)}:
            return _build_frame(channel, event, data)
    raise InvalidInputError("invalid_frame", "Expected an object with channel, event and data.")


def _build_frame(channel: str, event: str, data: dict[str, Any]) -> ClientFrame:
    if event not in CHANNEL_KINDS:
        raise InvalidInputError("unknown_event", "Expected event chat.send or loc.update.")
    kind, _, raw_id = channel.partition(":")
    record_id = _parse_uuid(raw_id)
    if kind != CHANNEL_KINDS[event] or record_id is None:
        raise InvalidInputError(
            "invalid_channel", f"Expected channel {CHANNEL_KINDS[event]}:<uuid> for {event}."
        )
    return ClientFrame(f"{kind}:{record_id}", event, record_id, data)


def _parse_uuid(value: object) -> UUID | None:
    try:
        return UUID(value) if isinstance(value, str) else None
    except ValueError:
        return None
