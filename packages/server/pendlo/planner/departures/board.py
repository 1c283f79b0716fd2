"""Builds a station's departure board from the timetable and the live data."""

import time
from dataclasses import dataclass, replace
from datetime import datetime
from typing import NamedTuple

from django.utils import timezone

from pendlo.planner.departures.rows import (
    Departure,
    build_operator_departure,
    build_timetable_departure,
)
from pendlo.planner.departures.selection import (
    BOARD_SECONDS,
    MAX_ROW_COUNT,
    MIN_ROW_COUNT,
    LineFilter,
    LiveCall,
    find_next_calls,
)
from pendlo.realtime.live_data import (
    LIVE_HORIZON_SECONDS,
    MAX_WAIT_SECONDS,
    Alert,
    LiveData,
    get_live_data,
    refresh_stations,
)
from pendlo.region.region import Region
from pendlo.region.stations import Stop, get_stop
from pendlo.routing.service_days import TIME_ZONE
from pendlo.routing.timetable import Timetable


class BoardQuery(NamedTuple):
    station_index: int
    time: datetime
    line_filter: LineFilter
    language: str

    @property
    def start(self) -> int:
        """The Unix time of the full minute: a departure stays listed through its minute."""
        return int(self.time.timestamp()) // 60 * 60


class BoardLine(NamedTuple):
    line: str
    vehicle_kind: str


@dataclass(frozen=True)
class DepartureBoard:
    stop: Stop
    departures: list[Departure]
    available_lines: list[BoardLine]
    alerts: list[Alert]
    notices: list[dict[str, str]]
    generated_at: datetime


def build_board(region: Region, query: BoardQuery) -> DepartureBoard:
    if abs((query.time - timezone.now()).total_seconds()) <= LIVE_HORIZON_SECONDS:
        refresh_stations(region, [query.station_index], time.monotonic() + MAX_WAIT_SECONDS)
    live_data = get_live_data(region)
    stop = get_stop(region, query.station_index)
    calls = all_calls = find_next_calls(live_data, query.station_index, query.start)
    if any(query.line_filter):
        line_mask = query.line_filter.build_line_mask(region.timetable.lines)
        calls = find_next_calls(live_data, query.station_index, query.start, line_mask)
    departures = _build_departures(live_data, query, calls, stop.id)
    alerts = live_data.list_station_alerts(query.station_index, query.start, query.language)
    alerts += [alert for departure in departures for alert in departure.alerts]
    operator_names = region.list_uncovered_operators(query.time.astimezone(TIME_ZONE).date())
    return DepartureBoard(
        stop=stop,
        departures=departures,
        available_lines=_list_lines(region.timetable, all_calls),
        alerts=list(dict.fromkeys(alerts)),
        notices=[{"operator_name": name} for name in operator_names],
        generated_at=timezone.now(),
    )


def _build_departures(
    live_data: LiveData, query: BoardQuery, calls: list[LiveCall], stop_id: str
) -> list[Departure]:
    row_count = _count_rows(query, [call.best_known_time for call in calls])
    departures = [
        build_timetable_departure(live_data, call, live_status, stop_id, query.language)
        for _, call, live_status in calls[:row_count]
    ]
    snapshot = live_data.get_station_snapshot(query.station_index)
    for row in snapshot.unmatched_departures:
        departure = build_operator_departure(row, snapshot.observed_at, stop_id)
        is_allowed = query.line_filter.allows_line(row.line_name, row.vehicle_kind)
        if is_allowed and departure.best_known_time >= query.start:
            departures.append(_copy_line_colors(departure, departures))
    departures.sort(key=lambda departure: departure.best_known_time)
    return departures[: _count_rows(query, [row.best_known_time for row in departures])]


def _count_rows(query: BoardQuery, departure_times: list[int]) -> int:
    hour_count = sum(unix_time <= query.start + BOARD_SECONDS for unix_time in departure_times)
    return min(max(hour_count, MIN_ROW_COUNT), MAX_ROW_COUNT)


def _copy_line_colors(departure: Departure, others: list[Departure]) -> Departure:
    """An operator's row has no colours, so it takes those of another row of its line."""
    for other in others:
        if (other.line, other.vehicle_kind) == (departure.line, departure.vehicle_kind):
            return replace(departure, color=other.color, text_color=other.text_color)
    return departure


def _list_lines(timetable: Timetable, calls: list[LiveCall]) -> list[BoardLine]:
    line_indexes = timetable.trips.line_index[[call.trip_run.trip_index for _, call, _ in calls]]
    names, kinds = timetable.lines.name[line_indexes], timetable.lines.vehicle_kind[line_indexes]
    return sorted(set(map(BoardLine, names.tolist(), kinds.tolist())))
