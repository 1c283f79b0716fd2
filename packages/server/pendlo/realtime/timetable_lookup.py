"""Finds a timetable's calls by station and time, and its rows by GTFS id."""

from collections import defaultdict
from datetime import date
from functools import cached_property, lru_cache
from typing import NamedTuple

import numpy as np

from pendlo.routing.service_days import (
    TripRun,
    get_active_services,
    get_service_day_start,
    list_service_dates,
)
from pendlo.routing.timetable import BoolColumn, IntColumn, TextColumn, Timetable

STATION_CACHE_SIZE = 1024


class ScheduledCall(NamedTuple):
    trip_run: TripRun
    position: int
    stop_time_index: int
    departure: int  # Unix time.


class _StationCalls(NamedTuple):
    """A station's stop times except those that end a trip, ordered by departure."""

    departure: IntColumn
    stop_time_index: IntColumn
    trip_index: IntColumn


class TimetableLookup:
    """Builds each index on first use, so that a process holds only those that it needs."""

    def __init__(self, timetable: Timetable) -> None:
        self.timetable = timetable
        self._get_station_calls = lru_cache(STATION_CACHE_SIZE)(self._find_station_calls)
        self.get_operator_stations = lru_cache(maxsize=4)(self._find_operator_stations)

    def list_calls(
        self, station_index: int, start: int, end: int, line_mask: BoolColumn | None = None
    ) -> list[ScheduledCall]:
        """Returns the calls that depart from Unix time `start` to `end` inclusive, in order."""
        station_calls = self._get_station_calls(station_index)
        if line_mask is not None:
            is_allowed = line_mask[self.timetable.trips.line_index[station_calls.trip_index]]
            station_calls = _StationCalls(*(column[is_allowed] for column in station_calls))
        if not len(station_calls.departure):
            return []
        calls = [
            call
            for service_date in list_service_dates(start, end, int(station_calls.departure[-1]))
            for call in self._list_day_calls(station_calls, service_date, start, end)
        ]
        return sorted(calls, key=lambda call: call.departure)

    def list_platforms(self, station_index: int) -> list[int]:
        is_at_station = self.timetable.platforms.station_index == station_index
        return list(np.flatnonzero(is_at_station).tolist())

    @cached_property
    def trips_by_gtfs_id(self) -> dict[str, list[int]]:
        return _group_rows(self.timetable.trips.gtfs_id)

    @cached_property
    def platforms_by_gtfs_id(self) -> dict[str, list[int]]:
        return _group_rows(self.timetable.platforms.gtfs_id)

    def _list_day_calls(
        self, station_calls: _StationCalls, service_date: date, start: int, end: int
    ) -> list[ScheduledCall]:
        trips = self.timetable.trips
        day_start = get_service_day_start(service_date)
        first, last = station_calls.departure.searchsorted([start - day_start, end - day_start + 1])
        service_indexes = trips.service_index[station_calls.trip_index[first:last]]
        is_active = get_active_services(self.timetable, service_date)[service_indexes]
        departures, stop_time_indexes, trip_indexes = (
            column[first:last][is_active] for column in station_calls
        )
        return [
            ScheduledCall(TripRun(trip, service_date), position, stop_time, day_start + departure)
            for trip, position, stop_time, departure in zip(
                trip_indexes.tolist(),
                (stop_time_indexes - trips.offsets[trip_indexes]).tolist(),
                stop_time_indexes.tolist(),
                departures.tolist(),
                strict=True,
            )
        ]

    def _find_station_calls(self, station_index: int) -> _StationCalls:
        stop_times, offsets = self.timetable.stop_times, self.timetable.trips.offsets
        is_at_station = self.timetable.platforms.station_index == station_index
        is_departure = is_at_station[stop_times.platform_index]
        is_departure[offsets[1:] - 1] = False
        indexes = np.flatnonzero(is_departure).astype(np.int32)
        indexes = indexes[np.argsort(stop_times.departure[indexes], kind="stable")]
        trip_indexes = (offsets.searchsorted(indexes, side="right") - 1).astype(np.int32)
        return _StationCalls(stop_times.departure[indexes], indexes, trip_indexes)

    def _find_operator_stations(self, operator_names: tuple[str, ...]) -> frozenset[int]:
        timetable = self.timetable
        is_operator_line = np.isin(timetable.lines.operator_name, operator_names)
        is_operator_stop_time = np.repeat(
            is_operator_line[timetable.trips.line_index], np.diff(timetable.trips.offsets)
        )
        platform_indexes = np.unique(timetable.stop_times.platform_index[is_operator_stop_time])
        return frozenset(timetable.platforms.station_index[platform_indexes].tolist())


@lru_cache(maxsize=1)
def get_timetable_lookup(timetable: Timetable) -> TimetableLookup:
    return TimetableLookup(timetable)


def get_stop_time_range(timetable: Timetable, trip_index: int) -> slice:
    offsets = timetable.trips.offsets
    return slice(int(offsets[trip_index]), int(offsets[trip_index + 1]))


def _group_rows(ids: TextColumn) -> dict[str, list[int]]:
    rows_by_id = defaultdict(list)
    for row_index, row_id in enumerate(ids.tolist()):
        rows_by_id[row_id].append(row_index)
    return dict(rows_by_id)
