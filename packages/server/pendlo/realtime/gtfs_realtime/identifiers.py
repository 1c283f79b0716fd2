"""Resolves the ids in a GTFS-Realtime message to rows of the timetable."""

import re
from collections.abc import Collection
from datetime import date
from functools import cached_property

import numpy as np
from google.transit.gtfs_realtime_pb2 import TripDescriptor

from pendlo.realtime.timetable_lookup import get_timetable_lookup
from pendlo.realtime.trip_copies import get_trip_copy_index
from pendlo.region.region import Region
from pendlo.routing.service_days import (
    DAY_SECONDS,
    TripRun,
    get_active_services,
    get_service_day_start,
    list_service_dates,
)
from pendlo.routing.timetable import BoolColumn

START_TIME_PATTERN = re.compile(r"(\d{1,3}):(\d\d):(\d\d)")


class IdResolver:
    """GTFS ids are unique only within one archive, so only those in `feed_indexes` are searched."""

    def __init__(self, region: Region, feed_indexes: Collection[int]) -> None:
        self.timetable = region.timetable
        self._region = region
        self._lookup = get_timetable_lookup(region.timetable)
        self._is_feed_trip = np.isin(region.timetable.trips.feed_index, list(feed_indexes))

    @cached_property
    def is_feed_line(self) -> BoolColumn:
        is_feed_line = np.zeros(len(self.timetable.lines.gtfs_id), dtype=np.bool_)
        is_feed_line[self.timetable.trips.line_index[self._is_feed_trip]] = True
        return is_feed_line

    def list_trips(self, descriptor: TripDescriptor) -> list[int]:
        """Returns the trips that `descriptor` names; `start_time` tells apart those of one id."""
        start_time = _parse_start_time(descriptor.start_time)
        if descriptor.trip_id:
            candidates = self._lookup.trips_by_gtfs_id.get(descriptor.trip_id, [])
            candidates = [trip for trip in candidates if self._is_feed_trip[trip]]
            if len(candidates) == 1 or start_time is None:
                return candidates
        else:
            candidates = self._list_route_trips(descriptor)
        return [trip for trip in candidates if self._get_time_span(trip)[0] == start_time]

    def find_trip_run(self, descriptor: TripDescriptor, now: float) -> TripRun | None:
        """Returns the one run that `descriptor` names; without `start_date`, that nearest `now`."""
        runs = [
            TripRun(trip, service_date)
            for trip in self.list_trips(descriptor)
            for service_date in self._list_candidate_dates(descriptor, trip, now)
            if get_active_services(self.timetable, service_date)[
                self.timetable.trips.service_index[trip]
            ]
        ]
        if descriptor.start_date:
            list_copies = get_trip_copy_index(self.timetable).list_copies
            return runs[0] if len(set(map(list_copies, runs))) == 1 else None
        return min(runs, key=lambda run: self._compute_time_distance(run, now), default=None)

    def get_station_index(self, stop_id: str) -> int | None:
        return self._region.get_station_index(stop_id)

    def list_platforms(self, stop_id: str) -> list[int]:
        """Returns the platform with this id, or all platforms of the station with this id."""
        if platform_indexes := self._lookup.platforms_by_gtfs_id.get(stop_id):
            return platform_indexes
        station_index = self.get_station_index(stop_id)
        return [] if station_index is None else self._lookup.list_platforms(station_index)

    def _list_route_trips(self, descriptor: TripDescriptor) -> list[int]:
        trips = self.timetable.trips
        is_route = self.timetable.lines.gtfs_id == descriptor.route_id
        is_candidate = self._is_feed_trip & is_route[trips.line_index]
        if descriptor.HasField("direction_id"):
            is_candidate &= trips.direction_id == descriptor.direction_id
        return list(np.flatnonzero(is_candidate).tolist())

    def _list_candidate_dates(
        self, descriptor: TripDescriptor, trip_index: int, now: float
    ) -> list[date]:
        if descriptor.start_date:
            service_date = parse_start_date(descriptor.start_date)
            return [service_date] if service_date else []
        _, last_arrival = self._get_time_span(trip_index)
        return list_service_dates(int(now), int(now) + DAY_SECONDS // 2, last_arrival)

    def _compute_time_distance(self, trip_run: TripRun, now: float) -> float:
        first_departure, last_arrival = self._get_time_span(trip_run.trip_index)
        seconds = now - get_service_day_start(trip_run.service_date)
        return max(first_departure - seconds, seconds - last_arrival, 0)

    def _get_time_span(self, trip_index: int) -> tuple[int, int]:
        index = self._region.transit_index
        return int(index.first_departure[trip_index]), int(index.last_arrival[trip_index])


def parse_start_date(text: str) -> date | None:
    try:
        return date.fromisoformat(text)
    except ValueError:
        return None


def _parse_start_time(text: str) -> int | None:
    match = START_TIME_PATTERN.fullmatch(text)
    return 3600 * int(match[1]) + 60 * int(match[2]) + int(match[3]) if match else None
