"""Reads GTFS-Realtime alerts."""

import math

import numpy as np
from google.transit.gtfs_realtime_pb2 import Alert, EntitySelector, TranslatedString

from pendlo.realtime.alerts import FeedAlert, Period, Selector, Translation
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver, parse_start_date


def read_alert(alert: Alert, resolver: IdResolver) -> FeedAlert | None:
    """Returns None for an alert without text."""
    titles = _read_translations(alert.header_text)
    texts = _read_translations(alert.description_text)
    if not titles and not texts:
        return None
    return FeedAlert(
        titles=titles,
        texts=texts,
        selectors=tuple(_read_selector(entity, resolver) for entity in alert.informed_entity),
        periods=tuple(
            Period(period.start, period.end or math.inf) for period in alert.active_period
        ),
    )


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
