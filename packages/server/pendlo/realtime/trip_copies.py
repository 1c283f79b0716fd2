"""Feeds list some trips twice. Live data about one copy applies to all of them."""

from collections.abc import Iterable
from functools import lru_cache

import numpy as np

from pendlo.realtime.snapshots import TripObservation, TripState
from pendlo.realtime.timetable_lookup import get_stop_time_range
from pendlo.routing.columns import pack_keys
from pendlo.routing.service_days import TripRun, get_active_services
from pendlo.routing.timetable import Timetable

TRIP_RUN_CACHE_SIZE = 16_384


class TripCopyIndex:
    def __init__(self, timetable: Timetable) -> None:
        self._timetable = timetable
        stop_times, first_rows = timetable.stop_times, timetable.trips.offsets[:-1]
        first_stations = timetable.platforms.station_index[stop_times.platform_index[first_rows]]
        # One integer per trip for its first station and departure, which copies share.
        self._start_keys = pack_keys(first_stations, stop_times.departure[first_rows])
        self._order = np.argsort(self._start_keys, kind="stable")
        self._sorted_start_keys = self._start_keys[self._order]
        self.list_copies = lru_cache(TRIP_RUN_CACHE_SIZE)(self._find_copies)

    def _find_copies(self, trip_run: TripRun) -> tuple[TripRun, ...]:
        """Returns `trip_run` and the runs with its date, line, stations and times, by index."""
        start_key = self._start_keys[trip_run.trip_index]
        first, last = self._sorted_start_keys.searchsorted([start_key, start_key + 1])
        is_active = get_active_services(self._timetable, trip_run.service_date)
        signature = self._build_signature(trip_run.trip_index)
        return tuple(
            TripRun(trip_index, trip_run.service_date)
            for trip_index in self._order[first:last].tolist()
            if trip_index == trip_run.trip_index
            or (
                is_active[self._timetable.trips.service_index[trip_index]]
                and self._build_signature(trip_index) == signature
            )
        )

    def _build_signature(self, trip_index: int) -> tuple[object, ...]:
        timetable = self._timetable
        rows = get_stop_time_range(timetable, trip_index)
        return (
            timetable.lines.name[timetable.trips.line_index[trip_index]],
            timetable.platforms.station_index[timetable.stop_times.platform_index[rows]].tobytes(),
            timetable.stop_times.arrival[rows].tobytes(),
            timetable.stop_times.departure[rows].tobytes(),
        )


@lru_cache(maxsize=1)
def get_trip_copy_index(timetable: Timetable) -> TripCopyIndex:
    return TripCopyIndex(timetable)


def apply_to_copies(
    timetable: Timetable, observations: Iterable[tuple[TripRun, TripObservation]]
) -> dict[TripRun, TripObservation]:
    """Gives all copies one observation: that of a running vehicle if any, then the newest."""
    list_copies = get_trip_copy_index(timetable).list_copies
    ordered = sorted(
        observations, key=lambda pair: (pair[1].state == TripState.RUNNING, pair[1].observed_at)
    )
    return {
        copy: observation for trip_run, observation in ordered for copy in list_copies(trip_run)
    }
