"""The trip runs of one time window, with their best known times."""

from datetime import date
from itertools import compress
from typing import NamedTuple

import numpy as np

from pendlo.routing.caching import cache_per_owner
from pendlo.routing.columns import compute_offsets, concatenate_ranges, pack_keys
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

SERVICE_DAY_CACHE_SIZE = 16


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
    continuing_trips: IntColumn  # Rows of a trip and the trip that it continues as.


def collect_runs(
    timetable: Timetable, index: TransitIndex, predictions: Predictions, start: int, end: int
) -> Runs:
    """Returns the runs that overlap the Unix times `start` to `end`, by date and then by trip."""
    selections = _select_trips(timetable, index, predictions, start, end)
    trip = np.concatenate(list(selections.values()))
    run_counts = [len(trips) for trips in selections.values()]
    date_ordinal = np.repeat([day.toordinal() for day in selections], run_counts)
    day_start = np.repeat([get_service_day_start(day) - start for day in selections], run_counts)

    first_stop_time = timetable.trips.offsets[trip]
    call_counts = timetable.trips.offsets[trip + 1] - first_stop_time
    stop_time = concatenate_ranges(first_stop_time, call_counts)
    time_offset = np.repeat(day_start.astype(np.int32), call_counts)

    runs = Runs(
        trip_index=trip,
        date_ordinal=date_ordinal.astype(np.int32),
        stop_sequence_index=index.stop_sequence_index[trip],
        next_run=np.full(len(trip), NO_INDEX, dtype=np.int32),
        offsets=compute_offsets(call_counts),
        node=index.node_index[stop_time],
        arrival=timetable.stop_times.arrival[stop_time] + time_offset,
        departure=timetable.stop_times.departure[stop_time] + time_offset,
        can_board=index.can_board[stop_time],
        can_alight=index.can_alight[stop_time],
    )
    is_cancelled = _apply_predictions(runs, predictions)
    for day in selections:
        trip_pairs = _get_service_day(timetable, index, day).continuing_trips
        _link_runs(runs, _find_runs(runs, trip_pairs, day.toordinal()), is_cancelled)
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
    return TripRun(runs.trip_index.item(run), date.fromordinal(runs.date_ordinal.item(run)))


@cache_per_owner(SERVICE_DAY_CACHE_SIZE)
def _get_service_day(timetable: Timetable, index: TransitIndex, service_date: date) -> ServiceDay:
    is_trip_active = get_active_services(timetable, service_date)[timetable.trips.service_index]
    trip_pairs = list(find_next_trips(timetable, index, is_trip_active).items())
    return ServiceDay(is_trip_active, np.array(trip_pairs, dtype=np.int32).reshape(-1, 2))


def _select_trips(
    timetable: Timetable, index: TransitIndex, predictions: Predictions, start: int, end: int
) -> dict[date, IntColumn]:
    selections = {}
    for service_date in list_service_dates(start, end, int(index.last_arrival.max())):
        overlaps = index.find_overlapping_trips(service_date, start, end)
        # A delay can move a trip into the window.
        overlaps[[trip for trip, day in predictions.by_trip_run if day == service_date]] = True
        is_trip_active = _get_service_day(timetable, index, service_date).is_trip_active
        selections[service_date] = np.flatnonzero(overlaps & is_trip_active).astype(np.int32)
    return selections


def _find_runs(runs: Runs, trip_index: np.ndarray, date_ordinal: np.ndarray | int) -> np.ndarray:
    """Returns the run of each trip on its date, or NO_INDEX."""
    run_keys = pack_keys(runs.date_ordinal, runs.trip_index)
    keys = pack_keys(np.asarray(date_ordinal), trip_index)
    run = run_keys.searchsorted(keys)
    return np.where(run < run_keys.searchsorted(keys, side="right"), run, NO_INDEX)


def _apply_predictions(runs: Runs, predictions: Predictions) -> BoolColumn:
    """Writes the predictions into `runs`. Returns, per run, whether it is cancelled entirely."""
    is_run_cancelled = np.zeros(len(runs.trip_index), dtype=np.bool_)
    keys = [(trip, day.toordinal()) for trip, day in predictions.by_trip_run]
    run = _find_runs(runs, *np.array(keys, dtype=np.int32).reshape(-1, 2).T)
    applicable = list(compress(predictions.by_trip_run.values(), run != NO_INDEX))
    if not applicable:
        return is_run_cancelled
    run = run[run != NO_INDEX]
    call_counts = np.diff(runs.offsets)[run]
    calls = concatenate_ranges(runs.offsets[run], call_counts)
    runs.arrival[calls] += np.concatenate([item.arrival_delay for item in applicable])
    runs.departure[calls] += np.concatenate([item.departure_delay for item in applicable])
    is_cancelled = np.concatenate([item.is_cancelled for item in applicable])
    runs.can_board[calls[is_cancelled]] = runs.can_alight[calls[is_cancelled]] = False

    cancelled_counts = np.add.reduceat(is_cancelled, compute_offsets(call_counts)[:-1])
    # The boarding restrictions of such a run now differ from every other run's.
    restricted_run = run[cancelled_counts > 0]
    runs.stop_sequence_index[restricted_run] = -1 - restricted_run
    is_run_cancelled[run] = cancelled_counts == call_counts
    return is_run_cancelled


def _link_runs(runs: Runs, run_pairs: np.ndarray, is_cancelled: BoolColumn) -> None:
    """Links each pair of which both runs operate, unless a delay makes them overlap."""
    run_pairs = run_pairs[(run_pairs != NO_INDEX).all(axis=1)]
    run, next_run = run_pairs[~is_cancelled[run_pairs].any(axis=1)].T
    is_in_time = runs.arrival[runs.offsets[run + 1] - 1] <= runs.departure[runs.offsets[next_run]]
    runs.next_run[run[is_in_time]] = next_run[is_in_time]
