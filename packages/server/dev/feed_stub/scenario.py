"""What the stub reports: its mode, and each trip's delay or cancellation."""

import zlib
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from functools import lru_cache
from typing import Any

import numpy as np
from rest_framework import serializers

from pendlo.routing.service_days import TripRun
from pendlo.routing.timetable import Timetable

# In normal mode, every second trip of this line is cancelled and all its rows carry an alert.
DISRUPTED_LINE_NAME = "46"
DELAY_MINUTES_DISTRIBUTION = (0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 1, 2, 2, 3, 4, 6)


class Mode(StrEnum):
    NORMAL = "normal"
    ON_TIME = "onTime"
    CANCELLED = "cancelled"
    UNAVAILABLE = "unavailable"
    SLOW = "slow"
    MALFORMED = "malformed"


class ScenarioSerializer(serializers.Serializer[Any]):
    mode = serializers.ChoiceField(list(Mode), default=Mode.NORMAL)
    cancelledTripIds = serializers.ListField(  # noqa: N815
        child=serializers.CharField(), source="cancelled_trip_ids", default=list
    )
    delayMinutesByTripId = serializers.DictField(  # noqa: N815
        child=serializers.IntegerField(min_value=-10, max_value=120),
        source="delay_minutes_by_trip_id",
        default=dict,
    )


@dataclass(frozen=True)
class Scenario:
    mode: Mode = Mode.NORMAL
    cancelled_trip_ids: Sequence[str] = ()
    delay_minutes_by_trip_id: Mapping[str, int] = field(default_factory=dict)

    @property
    def has_disruptions(self) -> bool:
        return self.mode != Mode.ON_TIME

    @property
    def named_trip_ids(self) -> list[str]:
        return [*self.cancelled_trip_ids, *self.delay_minutes_by_trip_id]

    def get_delay_minutes(self, timetable: Timetable, trip_run: TripRun) -> int | None:
        """Returns the delay, which is constant along the trip, or None for a cancelled trip."""
        trip_id = str(timetable.trips.gtfs_id[trip_run.trip_index])
        if self.mode == Mode.CANCELLED or trip_id in self.cancelled_trip_ids:
            return None
        if trip_id in self.delay_minutes_by_trip_id:
            return self.delay_minutes_by_trip_id[trip_id]
        if not self.has_disruptions:
            return 0
        if trip_run.trip_index in _find_disrupted_trips(timetable):
            return None
        checksum = zlib.crc32(f"{trip_id}:{trip_run.service_date}".encode())
        return DELAY_MINUTES_DISTRIBUTION[checksum % len(DELAY_MINUTES_DISTRIBUTION)]


@lru_cache(maxsize=1)
def _find_disrupted_trips(timetable: Timetable) -> set[int]:
    trips = timetable.trips
    trip_indexes = np.flatnonzero((timetable.lines.name == DISRUPTED_LINE_NAME)[trips.line_index])
    first_departures = timetable.stop_times.departure[trips.offsets[trip_indexes]]
    trips_by_schedule = defaultdict(list)
    for trip in trip_indexes[np.argsort(first_departures)].tolist():
        trips_by_schedule[trips.service_index[trip], trips.direction_id[trip]].append(trip)
    return {trip for schedule in trips_by_schedule.values() for trip in schedule[1::2]}
