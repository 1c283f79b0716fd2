"""The trip runs of one time window, with their best known times."""

from datetime import date
from functools import lru_cache
from typing import NamedTuple

import numpy as np

from pendlo.routing.predictions import Predictions
from pendlo.routing.service_days import (
    TripRun,
    get_active_services,
    get_service_day_start,
    list_service_dates,
)
from pendlo.routing.timetable import NO_INDEX, BoolColumn, IntColumn, Timetable
from pendlo.routing.transit.blocks import find_next_trips
from pendlo.routing.transit.index import TransitIndex


class Runs(NamedTuple):
    """Run i owns the calls `offsets[i]:offsets[i + 1]`. Times count from the window's start."""

    trip_index: IntColumn
    date_ordinal: IntColumn
    stop_sequence_index: IntColumn
    next_run: IntColumn  # The run that the vehicle continues as, or NO_INDEX.
    offsets: IntColumn
    node: IntColumn
    arrival: IntColumn
    departure: IntColumn
    can_board: BoolColumn
    can_alight: BoolColumn


class ServiceDay(NamedTuple):
    is_trip_active: BoolColumn
    next_trips: dict[int, int]


def collect_runs(
    timetable: Timetable, index: TransitIndex, predictions: Predictions, start: int, end: int
) -> Runs:
    """Returns the runs that overlap the window from Unix time `start` to `end`."""
    selections = _select_trips(timetable, index, predictions, start, end)
    trip = np.concatenate(list(selections.values()))
    run_counts = [len(trips) for trips in selections.values()]
    date_ordinal = np.repeat([day.toordinal() for day in selections], run_counts)
    day_start = np.repeat([get_service_day_start(day) - start for day in selections], run_counts)

    first_stop_time = timetable.trips.offsets[trip]
    call_counts = timetable.trips.offsets[trip + 1] - first_stop_time
    offsets = np.concatenate([[0], np.cumsum(call_counts)]).astype(np.int32)
    stop_time = np.arange(offsets[-1]) + np.repeat(first_stop_time - offsets[:-1], call_counts)
    time_offset = np.repeat(day_start.astype(np.int32), call_counts)

    runs = Runs(
        trip_index=trip,
        date_ordinal=date_ordinal.astype(np.int32),
        stop_sequence_index=index.stop_sequence_index[trip],
        next_run=np.full(len(trip), NO_INDEX, dtype=np.int32),
        offsets=offsets,
        node=index.node_index[stop_time],
        arrival=timetable.stop_times.arrival[stop_time] + time_offset,
        departure=timetable.stop_times.departure[stop_time] + time_offset,
        can_board=index.can_board[stop_time],
        can_alight=index.can_alight[stop_time],
    )
    run_keys = zip(trip.tolist(), date_ordinal.tolist(), strict=True)
    run_by_key = {key: run for run, key in enumerate(run_keys)}
    cancelled_runs = _apply_predictions(runs, run_by_key, predictions)
    for day in selections:
        for trip_index, next_trip in _get_service_day(timetable, index, day).next_trips.items():
            run = run_by_key.get((trip_index, day.toordinal()))
            next_run = run_by_key.get((next_trip, day.toordinal()))
            if run is not None and next_run is not None and not cancelled_runs & {run, next_run}:
                _link_runs(runs, run, next_run)
    return runs


def mirror_runs(runs: Runs) -> Runs:
    """Reverses time, which turns an arrive-by search into a departure search."""
    last_run = len(runs.trip_index) - 1
    linked_runs = np.flatnonzero(runs.next_run != NO_INDEX)
    next_run = np.full_like(runs.next_run, NO_INDEX)
    next_run[last_run - runs.next_run[linked_runs]] = last_run - linked_runs
    return Runs(
        trip_index=runs.trip_index[::-1].copy(),
        date_ordinal=runs.date_ordinal[::-1].copy(),
        stop_sequence_index=runs.stop_sequence_index[::-1].copy(),
        next_run=next_run,
        offsets=runs.offsets[-1] - runs.offsets[::-1],
        node=runs.node[::-1].copy(),
        arrival=-runs.departure[::-1],
        departure=-runs.arrival[::-1],
        can_board=runs.can_alight[::-1].copy(),
        can_alight=runs.can_board[::-1].copy(),
    )


def get_trip_run(runs: Runs, run: int) -> TripRun:
    return TripRun(int(runs.trip_index[run]), date.fromordinal(runs.date_ordinal[run]))


@lru_cache(maxsize=16)
def _get_service_day(timetable: Timetable, index: TransitIndex, service_date: date) -> ServiceDay:
    is_trip_active = get_active_services(timetable, service_date)[timetable.trips.service_index]
    return ServiceDay(is_trip_active, find_next_trips(timetable, index, is_trip_active))


def _select_trips(
    timetable: Timetable, index: TransitIndex, predictions: Predictions, start: int, end: int
) -> dict[date, IntColumn]:
    selections = {}
    for service_date in list_service_dates(start, end, int(index.last_arrival.max())):
        day_start = get_service_day_start(service_date)
        overlaps = (index.last_arrival >= start - day_start) & (
            index.first_departure <= end - day_start
        )
        # A delay can move a trip into the window.
        for trip_run in predictions.by_trip_run:
            if trip_run.service_date == service_date:
                overlaps[trip_run.trip_index] = True
        is_trip_active = _get_service_day(timetable, index, service_date).is_trip_active
        selections[service_date] = np.flatnonzero(overlaps & is_trip_active).astype(np.int32)
    return selections


def _apply_predictions(
    runs: Runs, run_by_key: dict[tuple[int, int], int], predictions: Predictions
) -> set[int]:
    """Writes the predictions into `runs` and returns the runs that are cancelled entirely."""
    cancelled_runs = set()
    for (trip_index, service_date), prediction in predictions.by_trip_run.items():
        run = run_by_key.get((trip_index, service_date.toordinal()))
        if run is None:
            continue
        calls = slice(runs.offsets[run], runs.offsets[run + 1])
        runs.arrival[calls] += prediction.arrival_delay
        runs.departure[calls] += prediction.departure_delay
        if prediction.is_cancelled.any():
            runs.can_board[calls] &= ~prediction.is_cancelled
            runs.can_alight[calls] &= ~prediction.is_cancelled
            # Its boarding restrictions now differ from every other run's.
            runs.stop_sequence_index[run] = -1 - run
            if prediction.is_cancelled.all():
                cancelled_runs.add(run)
    return cancelled_runs


def _link_runs(runs: Runs, run: int, next_run: int) -> None:
    if runs.arrival[runs.offsets[run + 1] - 1] <= runs.departure[runs.offsets[next_run]]:
        runs.next_run[run] = next_run
