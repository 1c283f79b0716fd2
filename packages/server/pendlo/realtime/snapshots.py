"""What one response of a feed says about the timetable, whatever the feed's format."""

from collections.abc import Mapping
from dataclasses import dataclass, field, replace
from enum import IntEnum
from functools import cached_property
from typing import NamedTuple, Self

from pendlo.realtime.alerts import Alert, FeedAlert
from pendlo.routing.service_days import HOUR_SECONDS, TripRun

MAX_AGE_SECONDS = 90
# A larger deviation from the timetable is a feed's error, such as a wrong service date.
MAX_DELAY_SECONDS = 6 * HOUR_SECONDS


class StopState(IntEnum):
    PREDICTED = 0
    SKIPPED = 1
    NO_DATA = 2


class TripState(IntEnum):
    RUNNING = 0
    CANCELLED = 1
    DELETED = 2


class StopObservation(NamedTuple):
    position: int  # Indexes the trip's stop times.
    state: StopState
    arrival_delay: int = 0
    departure_delay: int = 0


class TripObservation(NamedTuple):
    observed_at: float
    state: TripState
    stops: tuple[StopObservation, ...] = ()


class Call(NamedTuple):
    """One trip run's stop at a platform."""

    trip_run: TripRun
    position: int


class UnmatchedDeparture(NamedTuple):
    """An operator's row that matches no single timetable call."""

    key: str
    line_name: str
    vehicle_kind: str
    headsign: str
    platform_code: str
    scheduled: int
    delay_seconds: int | None
    is_cancelled: bool
    alerts: tuple[Alert, ...]
    # The calls that the row could stand for. The board shows the row in their stead.
    candidate_calls: frozenset[Call]


@dataclass(frozen=True, eq=False)
class Snapshot:
    """Times are Unix times. No trip's `observed_at` is later than the snapshot's."""

    observed_at: float
    trips: Mapping[TripRun, TripObservation] = field(default_factory=dict)
    alerts: tuple[FeedAlert, ...] = ()
    unmatched_departures: tuple[UnmatchedDeparture, ...] = ()

    def drop_stale_data(self, now: float) -> Self | None:
        """Returns the part that is live at `now`: the same object if all is, None if none is."""
        if not is_live(self.observed_at, now):
            return None
        if is_live(self._oldest_observed_at, now):
            return self
        trips = {run: trip for run, trip in self.trips.items() if is_live(trip.observed_at, now)}
        return replace(self, trips=trips)

    @cached_property
    def _oldest_observed_at(self) -> float:
        return min((trip.observed_at for trip in self.trips.values()), default=self.observed_at)


def is_live(observed_at: float, now: float) -> bool:
    # The absolute value also expires data after the clock was set back.
    return abs(now - observed_at) <= MAX_AGE_SECONDS
