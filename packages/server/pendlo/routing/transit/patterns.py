"""Groups runs into RAPTOR's patterns: runs with equal stops that never overtake each other."""

from typing import NamedTuple

import numpy as np

from pendlo.routing.columns import compute_offsets
from pendlo.routing.timetable import NO_INDEX, IntColumn
from pendlo.routing.transit.compilation import compile_function
from pendlo.routing.transit.runs import Runs


class Patterns(NamedTuple):
    """Pattern i has the runs `run[offsets[i]:offsets[i + 1]]`, in time order."""

    offsets: IntColumn
    run: IntColumn


def build_patterns(runs: Runs) -> Patterns:
    first_departure = runs.departure[runs.offsets[:-1]]
    run_pattern = _assign_patterns(runs, np.lexsort((first_departure, runs.stop_sequence_index)))
    return Patterns(
        offsets=compute_offsets(np.bincount(run_pattern)),
        run=np.lexsort((first_departure, run_pattern)).astype(np.int32),
    )


def find_later_runs(patterns: Patterns) -> IntColumn:
    """Returns, per run, the next run of its pattern, or NO_INDEX."""
    later_run = np.empty_like(patterns.run)
    later_run[patterns.run[:-1]] = patterns.run[1:]
    later_run[patterns.run[patterns.offsets[1:] - 1]] = NO_INDEX
    return later_run


@compile_function
def _assign_patterns(runs: Runs, sorted_runs: np.ndarray) -> IntColumn:
    """Puts each run into the first pattern of its stop sequence in which it overtakes no run."""
    run_pattern = np.empty(len(sorted_runs), dtype=np.int32)
    latest_run = np.empty(len(sorted_runs), dtype=np.int32)
    stop_sequence = runs.stop_sequence_index
    first_pattern = pattern_count = 0
    for order, run in enumerate(sorted_runs):
        if order > 0 and stop_sequence[run] != stop_sequence[sorted_runs[order - 1]]:
            first_pattern = pattern_count
        pattern = first_pattern
        while pattern < pattern_count and _overtakes_run(runs, run, latest_run[pattern]):
            pattern += 1
        pattern_count = max(pattern_count, pattern + 1)
        latest_run[pattern] = run
        run_pattern[run] = pattern
    return run_pattern


@compile_function
def _overtakes_run(runs: Runs, run: int, earlier_run: int) -> bool:
    shift = runs.offsets[earlier_run] - runs.offsets[run]
    for call in range(runs.offsets[run], runs.offsets[run + 1]):
        if runs.arrival[call] < runs.arrival[call + shift]:
            return True
        if runs.departure[call] < runs.departure[call + shift]:
            return True
    return False
