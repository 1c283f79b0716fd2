"""Decodes a GTFS-Realtime message one entity at a time.

Two bytes of a message can decode to a hundred, and protobuf has no limit for that. Each top-level
field is a valid message on its own, so the fields are split first and measured before decoding.
"""

from collections.abc import Iterator

from google.protobuf.message import DecodeError, Message
from google.transit.gtfs_realtime_pb2 import FeedEntity, FeedHeader, FeedMessage

from pendlo.realtime.errors import FeedError

MAX_ENTITY_COUNT = 50_000
MAX_ENTITY_BYTES = 512 * 1024
# Counts the entries of all repeated fields inside the entities, such as stop time updates.
MAX_ITEM_COUNT = 1_000_000
MALFORMED_MESSAGE = "The GTFS-Realtime message is malformed."

# https://protobuf.dev/programming-guides/encoding/
LENGTH_DELIMITED_WIRE_TYPE = 2
FIXED_SIZES_BY_WIRE_TYPE = {1: 8, 5: 4}
MAX_VARINT_BYTES = 10
ENTITY_TAG = FeedMessage.ENTITY_FIELD_NUMBER << 3 | LENGTH_DELIMITED_WIRE_TYPE


def decode_feed(body: bytes) -> tuple[FeedHeader, Iterator[FeedEntity]]:
    """Returns the header, and the entities whose strings are valid. Both raise FeedError."""
    entity_fields, other_fields = [], bytearray()
    for tag, field in _split_fields(body):
        if tag == ENTITY_TAG:
            entity_fields.append(field)
        else:
            other_fields += field
        if len(entity_fields) > MAX_ENTITY_COUNT:
            raise FeedError(f"The GTFS-Realtime message has over {MAX_ENTITY_COUNT} entities.")
        if max(len(field), len(other_fields)) > MAX_ENTITY_BYTES:
            raise FeedError(f"A GTFS-Realtime entity or header exceeds {MAX_ENTITY_BYTES} bytes.")
    return _decode_message(bytes(other_fields)).header, _decode_entities(entity_fields)


def _decode_entities(fields: list[bytes]) -> Iterator[FeedEntity]:
    item_count = 0
    for field in fields:
        [entity] = _decode_message(field).entity
        has_valid_strings = True
        for value, is_item in _list_values(entity):
            item_count += is_item
            # protobuf returns a proto2 string that is not UTF-8 as bytes; this schema has no bytes.
            has_valid_strings &= not isinstance(value, bytes)
        if item_count > MAX_ITEM_COUNT:
            raise FeedError(f"The GTFS-Realtime entities have over {MAX_ITEM_COUNT} list items.")
        if has_valid_strings:
            yield entity


def _decode_message(data: bytes) -> FeedMessage:
    try:
        return FeedMessage.FromString(data)
    except DecodeError as error:
        raise FeedError(MALFORMED_MESSAGE) from error


def _list_values(message: Message) -> Iterator[tuple[object, bool]]:
    """Yields each value at any depth, and whether it is an entry of a repeated field."""
    for field, content in message.ListFields():
        for value in content if field.is_repeated else [content]:
            yield value, field.is_repeated
            if isinstance(value, Message):
                yield from _list_values(value)


def _split_fields(body: bytes) -> Iterator[tuple[int, bytes]]:
    """Yields each top-level field's tag, and its bytes including the tag."""
    start = 0
    while start < len(body):
        tag, end = _read_varint(body, start)
        wire_type = tag & 0b111
        if wire_type in FIXED_SIZES_BY_WIRE_TYPE:
            end += FIXED_SIZES_BY_WIRE_TYPE[wire_type]
        else:
            value, end = _read_varint(body, end)
            end += value if wire_type == LENGTH_DELIMITED_WIRE_TYPE else 0
        if end > len(body):
            raise FeedError(MALFORMED_MESSAGE)
        yield tag, body[start:end]
        start = end


def _read_varint(body: bytes, start: int) -> tuple[int, int]:
    """Returns the integer at the index `start`, and the index after it."""
    value = 0
    for index, byte in enumerate(body[start : start + MAX_VARINT_BYTES]):
        value |= (byte & 0x7F) << 7 * index
        if byte < 0x80:
            return value, start + index + 1
    raise FeedError(MALFORMED_MESSAGE)
