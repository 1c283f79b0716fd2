"""Parses a GTFS-Realtime message and matches it to the timetable."""

from google.transit.gtfs_realtime_pb2 import FeedHeader

from pendlo.realtime.alerts import FeedAlert
from pendlo.realtime.errors import FeedError
from pendlo.realtime.gtfs_realtime.decoding import decode_feed
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver
from pendlo.realtime.gtfs_realtime.service_alerts import AlertReader
from pendlo.realtime.gtfs_realtime.trip_updates import read_trip_update
from pendlo.realtime.snapshots import Snapshot, TripObservation, is_live
from pendlo.realtime.trip_copies import apply_to_copies
from pendlo.routing.service_days import TripRun

MAX_RESPONSE_BYTES = 16 * 1024 * 1024


def parse_feed(body: bytes, resolver: IdResolver, now: float) -> Snapshot:
    """Returns the trip updates that are live at the Unix time `now`, and all alerts."""
    header, entities = decode_feed(body)
    _validate_header(header)
    generated_at = min(header.timestamp or now, now)
    # A publisher of alerts may leave the timestamp unchanged for days, so only trips go stale.
    has_live_trips = is_live(generated_at, now)
    trips: dict[TripRun, TripObservation] = {}
    alerts: list[FeedAlert] = []
    alert_reader = AlertReader(resolver)
    for entity in entities:
        if entity.is_deleted:
            continue
        is_update = has_live_trips and entity.HasField("trip_update")
        if is_update and (update := read_trip_update(entity.trip_update, resolver, generated_at)):
            trips.update([update])
        if entity.HasField("alert") and (alert := alert_reader.read_alert(entity.alert)):
            alerts.append(alert)
    return Snapshot(now, apply_to_copies(resolver.timetable, trips.items()), tuple(alerts))


def _validate_header(header: FeedHeader) -> None:
    if not header.HasField("gtfs_realtime_version"):
        raise FeedError("The GTFS-Realtime message has no header.")
    if header.incrementality != FeedHeader.FULL_DATASET:
        raise FeedError("The GTFS-Realtime message is DIFFERENTIAL; expected FULL_DATASET.")
