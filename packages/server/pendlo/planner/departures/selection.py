"""Selects the timetable calls that a board lists."""

from collections.abc import Collection, Iterable
from typing import NamedTuple

import numpy as np

from pendlo.planner.departures.rows import LiveStatus, get_live_status
from pendlo.realtime.live_data import LiveData
from pendlo.realtime.snapshots import Call
from pendlo.realtime.timetable_lookup import ScheduledCall, get_timetable_lookup
from pendlo.routing.service_days import DAY_SECONDS, HOUR_SECONDS
from pendlo.routing.timetable import BoardingType, BoolColumn, Lines, Timetable

# A board lists the next hour, but at least MIN_ROW_COUNT and at most MAX_ROW_COUNT departures.
BOARD_SECONDS = HOUR_SECONDS
MIN_ROW_COUNT = 12
MAX_ROW_COUNT = 60
# The longest window reaches past a weekend or a week of school holidays without service.
SEARCH_WINDOWS_SECONDS = (BOARD_SECONDS, 4 * HOUR_SECONDS, DAY_SECONDS, 10 * DAY_SECONDS)


class LineFilter(NamedTuple):
    """An empty collection allows every value."""

    vehicle_kinds: Collection[str] = ()
    line_names: Collection[str] = ()

    def allows_line(self, line_name: str, vehicle_kind: str) -> bool:
        return (not self.line_names or line_name in self.line_names) and (
            not self.vehicle_kinds or vehicle_kind in self.vehicle_kinds
        )

    def build_line_mask(self, lines: Lines) -> BoolColumn:
        pairs = zip(lines.name.tolist(), lines.vehicle_kind.tolist(), strict=True)
        return np.array([self.allows_line(*pair) for pair in pairs], dtype=np.bool_)


class LiveCall(NamedTuple):
    best_known_time: int
    call: ScheduledCall
    live_status: LiveStatus


def find_next_calls(
    live_data: LiveData, station_index: int, start: int, line_mask: BoolColumn | None = None
) -> list[LiveCall]:
    """Returns the calls of the first search window that fills a board, by best known time."""
    for window_seconds in SEARCH_WINDOWS_SECONDS:
        calls = _list_calls(live_data, station_index, start, start + window_seconds, line_mask)
        if len(calls) >= MIN_ROW_COUNT:
            break
    return sorted(calls, key=lambda call: call.best_known_time)


def _list_calls(
    live_data: LiveData, station_index: int, start: int, end: int, line_mask: BoolColumn | None
) -> list[LiveCall]:
    pickup_types = live_data.timetable.stop_times.pickup_type
    operator_rows = live_data.get_station_snapshot(station_index).unmatched_departures
    replaced_calls = {call for row in operator_rows for call in row.candidate_calls}
    min_delay, max_delay = live_data.delay_range
    lookup = get_timetable_lookup(live_data.timetable)
    live_calls = []
    for call in lookup.list_calls(station_index, start - max_delay, end - min_delay, line_mask):
        if (
            int(pickup_types[call.stop_time_index]) != BoardingType.NONE
            and not live_data.is_deleted(call.trip_run)
            and Call(call.trip_run, call.position) not in replaced_calls
        ):
            live_status = get_live_status(live_data, call)
            best_known_time = call.departure + (live_status.delay_seconds or 0)
            live_calls.append(LiveCall(best_known_time, call, live_status))
    distinct_calls = _drop_duplicates(live_data.timetable, live_calls)
    return [call for call in distinct_calls if start <= call.best_known_time <= end]


def _drop_duplicates(timetable: Timetable, calls: list[LiveCall]) -> Iterable[LiveCall]:
    """Feeds list some trips twice. Of equal rows, keeps the one with the most live data."""
    stop_times = timetable.stop_times
    distinct_calls: dict[tuple[object, ...], LiveCall] = {}
    for live_call in calls:
        trip_run, _, stop_time_index, departure = live_call.call
        key = (
            departure,
            timetable.lines.name[timetable.trips.line_index[trip_run.trip_index]],
            stop_times.headsign_index[stop_time_index],
            stop_times.platform_index[stop_time_index],
        )
        previous = distinct_calls.setdefault(key, live_call)
        if previous is not live_call:
            distinct_calls[key] = max(previous, live_call, key=_rank_live_status)
    return distinct_calls.values()


def _rank_live_status(call: LiveCall) -> tuple[bool, bool]:
    return call.live_status.delay_seconds is not None, call.live_status.is_cancelled
