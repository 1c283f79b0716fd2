"""Parses a GTFS-Realtime message and matches it to the timetable."""

from google.protobuf.message import DecodeError, Message
from google.transit.gtfs_realtime_pb2 import FeedHeader, FeedMessage

from pendlo.realtime.errors import FeedError
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver
from pendlo.realtime.gtfs_realtime.service_alerts import read_alert
from pendlo.realtime.gtfs_realtime.trip_updates import read_trip_update
from pendlo.realtime.snapshots import Snapshot, is_live
from pendlo.realtime.trip_copies import apply_to_copies

MAX_RESPONSE_BYTES = 16 * 1024 * 1024
MAX_ENTITY_COUNT = 50_000


def parse_feed(body: bytes, resolver: IdResolver, now: float) -> Snapshot:
    """Returns the trip updates that are live at the Unix time `now`, and all alerts."""
    message = _decode_message(body)
    generated_at = min(message.header.timestamp or now, now)
    entities = [
        entity
        for entity in message.entity
        if not (entity.is_deleted or _has_invalid_string(entity))
    ]
    updates = [entity.trip_update for entity in entities if entity.HasField("trip_update")]
    alerts = [entity.alert for entity in entities if entity.HasField("alert")]
    # A publisher of alerts may leave the timestamp unchanged for days, so only trips go stale.
    if not is_live(generated_at, now):
        updates = []
    trips = (read_trip_update(update, resolver, generated_at) for update in updates)
    return Snapshot(
        observed_at=now,
        trips=apply_to_copies(resolver.timetable, dict(filter(None, trips)).items()),
        alerts=tuple(filter(None, (read_alert(alert, resolver) for alert in alerts))),
    )


def _decode_message(body: bytes) -> FeedMessage:
    try:
        message = FeedMessage.FromString(body)
    except DecodeError as error:
        raise FeedError("The GTFS-Realtime message is malformed.") from error
    if not message.header.HasField("gtfs_realtime_version"):
        raise FeedError("The GTFS-Realtime message has no header.")
    if message.header.incrementality != FeedHeader.FULL_DATASET:
        raise FeedError("The GTFS-Realtime message is DIFFERENTIAL; expected FULL_DATASET.")
    if len(message.entity) > MAX_ENTITY_COUNT:
        raise FeedError(f"The GTFS-Realtime message has over {MAX_ENTITY_COUNT} entities.")
    return message


def _has_invalid_string(message: Message) -> bool:
    # protobuf returns a proto2 string that is not UTF-8 as bytes, and this schema has no bytes.
    for field, value in message.ListFields():
        for item in value if field.is_repeated else [value]:
            if isinstance(item, bytes) or (isinstance(item, Message) and _has_invalid_string(item)):
                return True
    return False
