"""Writes a GTFS-Realtime message for the trains, and for the trips that the scenario names."""

from collections.abc import Iterator

import numpy as np
from google.transit.gtfs_realtime_pb2 import Alert, FeedMessage, TripDescriptor

from dev.feed_stub.scenario import Scenario
from pendlo.common.choices import VehicleKind
from pendlo.realtime.live_data import LIVE_HORIZON_SECONDS
from pendlo.region.region import Region
from pendlo.routing.service_days import (
    TripRun,
    get_active_services,
    list_service_dates,
)

ALERT_ROUTE_ID = "S3"
ALERT_TEXTS = {
    "de": (
        "S3: Bauarbeiten bei Pregarten",
        "Zwischen Pregarten und Freistadt fahren die Züge langsamer. Anschlüsse können entfallen.",
    ),
    "en": (
        "S3: Track works near Pregarten",
        "Trains run at reduced speed between Pregarten and Freistadt. Connections may be missed.",
    ),
}


def write_gtfs_realtime_feed(region: Region, scenario: Scenario, now: int) -> bytes:
    timetable, message = region.timetable, FeedMessage()
    message.header.gtfs_realtime_version = "2.0"
    message.header.timestamp = now
    for trip_run in _list_reported_runs(region, scenario, now):
        trip_id = str(timetable.trips.gtfs_id[trip_run.trip_index])
        update = message.entity.add(id=f"{trip_id}:{trip_run.service_date}").trip_update
        update.trip.trip_id = trip_id
        update.trip.start_date = f"{trip_run.service_date:%Y%m%d}"
        delay_minutes = scenario.get_delay_minutes(timetable, trip_run)
        if delay_minutes is None:
            update.trip.schedule_relationship = TripDescriptor.CANCELED
        else:
            sequence = timetable.stop_times.sequence[timetable.trips.offsets[trip_run.trip_index]]
            stop_update = update.stop_time_update.add(stop_sequence=int(sequence))
            stop_update.departure.delay = 60 * delay_minutes
    if scenario.has_disruptions:
        _fill_alert(message.entity.add(id="track-works").alert)
    return message.SerializeToString()


def _list_reported_runs(region: Region, scenario: Scenario, now: int) -> Iterator[TripRun]:
    timetable, index, trips = region.timetable, region.transit_index, region.timetable.trips
    is_train = (timetable.lines.vehicle_kind == VehicleKind.RAIL.value)[trips.line_index]
    is_named = np.isin(trips.gtfs_id, scenario.named_trip_ids)
    start, end = now - LIVE_HORIZON_SECONDS, now + LIVE_HORIZON_SECONDS
    for service_date in list_service_dates(start, end, int(index.last_arrival.max())):
        is_near = index.find_overlapping_trips(service_date, start, end)
        is_active = get_active_services(timetable, service_date)[trips.service_index]
        for trip_index in np.flatnonzero(is_active & (is_named | (is_train & is_near))).tolist():
            yield TripRun(trip_index, service_date)


def _fill_alert(alert: Alert) -> None:
    alert.informed_entity.add(route_id=ALERT_ROUTE_ID)
    for language, (title, text) in ALERT_TEXTS.items():
        alert.header_text.translation.add(language=language, text=title)
        alert.description_text.translation.add(language=language, text=text)
