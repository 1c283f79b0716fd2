"""Turns the observations of some stops of a trip into a prediction for all of its stops."""

from collections.abc import Iterable
from typing import NamedTuple

import numpy as np

from pendlo.realtime.snapshots import StopObservation, StopState, TripObservation, TripState
from pendlo.realtime.timetable_lookup import get_stop_time_range
from pendlo.routing.predictions import TripPrediction
from pendlo.routing.timetable import Timetable

NO_LIMIT = np.iinfo(np.int32).max


class MergedObservation(NamedTuple):
    """What all sources together say about one trip run; `stops` is ordered by position."""

    state: TripState
    stops: tuple[StopObservation, ...]


def merge_observations(observations: Iterable[TripObservation]) -> MergedObservation:
    """The latest observation of a stop wins. A trip is cancelled while any source says so."""
    ordered = sorted(observations, key=lambda observation: observation.observed_at)
    stops = {stop.position: stop for observation in ordered for stop in observation.stops}
    state = max(observation.state for observation in ordered)
    return MergedObservation(state, tuple(sorted(stops.values())))


def predict_trip(
    timetable: Timetable, trip_index: int, observation: MergedObservation
) -> TripPrediction:
    """Carries each delay forward to the next observation, keeping times non-decreasing."""
    rows = get_stop_time_range(timetable, trip_index)
    # Rows of (arrival, departure): flattened, they are the trip's events in order.
    scheduled = np.column_stack(
        [timetable.stop_times.arrival[rows], timetable.stop_times.departure[rows]]
    )
    delays = np.zeros_like(scheduled)
    is_observed = np.zeros(scheduled.shape, dtype=np.bool_)
    is_known = np.zeros(len(scheduled), dtype=np.bool_)
    is_cancelled = np.full(len(scheduled), observation.state != TripState.RUNNING)

    for stop in observation.stops if observation.state == TripState.RUNNING else ():
        if stop.state == StopState.SKIPPED:
            is_cancelled[stop.position] = True
        elif stop.state == StopState.NO_DATA:
            delays[stop.position :] = 0
            is_known[stop.position :] = False
        else:
            delays[stop.position :] = stop.departure_delay
            delays[stop.position, 0] = stop.arrival_delay
            is_known[stop.position :] = True
            is_observed[stop.position] = True

    # A time that is only inferred gives way to the next observed one.
    times = (scheduled + delays).ravel()
    observed_times = np.where(is_observed.ravel(), times, NO_LIMIT)
    next_observed_times = np.minimum.accumulate(observed_times[::-1])[::-1]
    times = np.where(is_observed.ravel(), times, np.minimum(times, next_observed_times))
    delays = np.maximum.accumulate(times).reshape(scheduled.shape) - scheduled
    return TripPrediction(
        arrival_delay=delays[:, 0].astype(np.int32),
        departure_delay=delays[:, 1].astype(np.int32),
        is_known=is_known & ~is_cancelled,
        is_cancelled=is_cancelled,
    )
