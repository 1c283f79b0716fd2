"""Reads GTFS-Realtime alerts."""

import math

import numpy as np
from google.transit.gtfs_realtime_pb2 import Alert, EntitySelector, TranslatedString

from pendlo.realtime.alerts import FeedAlert, Period, Selector, Translation
from pendlo.realtime.errors import FeedError
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver, parse_start_date

# Both limits count over all alerts of a message. An item is a text, a period or a selector.
MAX_ALERT_ITEM_COUNT = 100_000
# A target is a line, a trip or a platform. A selector of a few bytes can name every line.
MAX_ALERT_TARGET_COUNT = 1_000_000


class AlertReader:
    """Reads the alerts of one message."""

    def __init__(self, resolver: IdResolver) -> None:
        self._resolver = resolver
        self._item_count = self._target_count = 0

    def read_alert(self, alert: Alert) -> FeedAlert | None:
        """Returns None for an alert without text. Raises FeedError past a limit."""
        titles = _read_translations(alert.header_text)
        texts = _read_translations(alert.description_text)
        if not titles and not texts:
            return None
        self._item_count += sum(
            map(len, [titles, texts, alert.active_period, alert.informed_entity])
        )
        if self._item_count > MAX_ALERT_ITEM_COUNT:
            raise FeedError(f"The GTFS-Realtime alerts have over {MAX_ALERT_ITEM_COUNT} items.")
        return FeedAlert(
            titles=titles,
            texts=texts,
            selectors=tuple(map(self._resolve_selector, alert.informed_entity)),
            periods=tuple(
                Period(period.start, period.end or math.inf) for period in alert.active_period
            ),
        )

    def _resolve_selector(self, entity: EntitySelector) -> Selector:
        selector = _read_selector(entity, self._resolver)
        targets = (selector.trip_indexes, selector.line_indexes, selector.platform_indexes)
        self._target_count += sum(len(indexes) for indexes in targets if indexes)
        if self._target_count > MAX_ALERT_TARGET_COUNT:
            raise FeedError(f"The GTFS-Realtime alerts have over {MAX_ALERT_TARGET_COUNT} targets.")
        return selector


def _read_translations(text: TranslatedString) -> tuple[Translation, ...]:
    return tuple(
        Translation(translation.language, translation.text.strip())
        for translation in text.translation
        if translation.text.strip()
    )


def _read_selector(entity: EntitySelector, resolver: IdResolver) -> Selector:
    trip = entity.trip
    names_trip = bool(trip.trip_id or trip.start_time)
    direction = next((part for part in (entity, trip) if part.HasField("direction_id")), None)
    return Selector(
        trip_indexes=frozenset(resolver.list_trips(trip)) if names_trip else None,
        service_date=parse_start_date(trip.start_date),
        line_indexes=_find_lines(entity, resolver),
        direction_id=None if direction is None or names_trip else direction.direction_id,
        platform_indexes=(
            frozenset(resolver.list_platforms(entity.stop_id)) if entity.stop_id else None
        ),
    )


def _find_lines(entity: EntitySelector, resolver: IdResolver) -> frozenset[int] | None:
    lines = resolver.timetable.lines
    conditions = []
    if entity.agency_id:
        # A feed with one agency may omit its id.
        conditions.append(np.isin(lines.agency_id, [entity.agency_id, ""]))
    if route_id := entity.route_id or entity.trip.route_id:
        conditions.append(lines.gtfs_id == route_id)
    if entity.HasField("route_type"):
        conditions.append(lines.route_type == entity.route_type)
    if not conditions:
        return None
    return frozenset(np.flatnonzero(np.all([resolver.is_feed_line, *conditions], axis=0)).tolist())
