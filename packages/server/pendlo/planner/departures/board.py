"""Selects a station's next departures from the timetable and the live data."""

import time
from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import datetime
from typing import NamedTuple

from django.utils import timezone

from pendlo.planner.departures.rows import (
    Departure,
    LiveStatus,
    build_operator_departure,
    build_timetable_departure,
    get_live_status,
)
from pendlo.realtime.live_data import (
    LIVE_HORIZON_SECONDS,
    MAX_WAIT_SECONDS,
    Alert,
    LiveData,
    get_live_data,
    refresh_stations,
)
from pendlo.realtime.snapshots import Call
from pendlo.realtime.timetable_lookup import ScheduledCall, get_timetable_lookup
from pendlo.region.region import Region
from pendlo.routing.service_days import DAY_SECONDS, HOUR_SECONDS, TIME_ZONE
from pendlo.routing.timetable import BoardingType

# A board lists the next hour, but at least MIN_ROW_COUNT and at most MAX_ROW_COUNT departures.
BOARD_SECONDS = HOUR_SECONDS
MIN_ROW_COUNT = 12
MAX_ROW_COUNT = 80
# The longest window reaches past a weekend or a week of school holidays without service.
SEARCH_WINDOWS_SECONDS = (BOARD_SECONDS, DAY_SECONDS, 10 * DAY_SECONDS)


class BoardStop(NamedTuple):
    id: str
    name: str
    lat: float
    lon: float


class CoverageNotice(NamedTuple):
    operator_name: str


@dataclass(frozen=True)
class DepartureBoard:
    stop: BoardStop
    departures: list[Departure]
    alerts: list[Alert]
    notices: list[CoverageNotice]
    generated_at: datetime


def build_board(
    region: Region, station_index: int, board_time: datetime, language: str
) -> DepartureBoard:
    """Lists the departures from the minute of `board_time`, by best known time."""
    if abs((board_time - timezone.now()).total_seconds()) <= LIVE_HORIZON_SECONDS:
        refresh_stations(region, [station_index], time.monotonic() + MAX_WAIT_SECONDS)
    live_data = get_live_data(region)
    stations = region.timetable.stations
    stop = BoardStop(
        str(stations.id[station_index]),
        str(stations.name[station_index]),
        float(stations.lat[station_index]),
        float(stations.lon[station_index]),
    )
    start = int(board_time.timestamp()) // 60 * 60
    departures = _list_departures(live_data, station_index, stop.id, start, language)
    alerts = live_data.list_station_alerts(station_index, board_time.timestamp(), language)
    alerts += [alert for departure in departures for alert in departure.alerts]
    operator_names = region.list_uncovered_operators(board_time.astimezone(TIME_ZONE).date())
    return DepartureBoard(
        stop=stop,
        departures=departures,
        alerts=list(dict.fromkeys(alerts)),
        notices=[CoverageNotice(name) for name in operator_names],
        generated_at=timezone.now(),
    )


def _list_departures(
    live_data: LiveData, station_index: int, stop_id: str, start: int, language: str
) -> list[Departure]:
    snapshot = live_data.get_station_snapshot(station_index)
    replaced_calls = {call for row in snapshot.unmatched_departures for call in row.candidate_calls}
    for window_seconds in SEARCH_WINDOWS_SECONDS:
        end = start + window_seconds
        calls = _list_live_calls(live_data, station_index, start, end, replaced_calls)
        if len(calls) >= MIN_ROW_COUNT:
            break
    departures = [
        build_timetable_departure(live_data, call, live_status, stop_id, language)
        for call, live_status in calls[:MAX_ROW_COUNT]
    ]
    for row in snapshot.unmatched_departures:
        departure = build_operator_departure(row, snapshot.observed_at, stop_id)
        if start <= departure.best_known_time <= end:
            departures.append(_copy_line_colors(departure, departures))
    departures.sort(key=lambda departure: departure.best_known_time)
    hour_count = sum(row.best_known_time <= start + BOARD_SECONDS for row in departures)
    return departures[: min(max(hour_count, MIN_ROW_COUNT), MAX_ROW_COUNT)]


def _list_live_calls(
    live_data: LiveData, station_index: int, start: int, end: int, replaced_calls: Collection[Call]
) -> list[tuple[ScheduledCall, LiveStatus]]:
    """Returns the calls that take passengers from `start` to `end`, by best known time."""
    pickup_types = live_data.timetable.stop_times.pickup_type
    earliest_delay, latest_delay = live_data.delay_range
    lookup = get_timetable_lookup(live_data.timetable)
    timed_calls = []
    for call in lookup.list_calls(station_index, start - latest_delay, end - earliest_delay):
        live_status = get_live_status(live_data, call)
        best_known_time = call.departure + (live_status.delay_seconds or 0)
        if (
            start <= best_known_time <= end
            and int(pickup_types[call.stop_time_index]) != BoardingType.NONE
            and not live_data.is_deleted(call.trip_run)
            and Call(call.trip_run, call.position) not in replaced_calls
        ):
            timed_calls.append((best_known_time, call, live_status))
    timed_calls.sort(key=lambda timed_call: timed_call[0])
    return [(call, live_status) for _, call, live_status in timed_calls]


def _copy_line_colors(departure: Departure, others: list[Departure]) -> Departure:
    """An operator's row has no colours, so it takes those of another row of its line."""
    for other in others:
        if (other.line, other.vehicle_kind) == (departure.line, departure.vehicle_kind):
            return replace(departure, color=other.color, text_color=other.text_color)
    return departure
