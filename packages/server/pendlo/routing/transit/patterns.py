"""Groups runs into RAPTOR's patterns: runs with equal stops that never overtake each other."""

from typing import NamedTuple

import numpy as np

from pendlo.routing.timetable import IntColumn
from pendlo.routing.transit.compilation import compile_function, compile_inner_loop
from pendlo.routing.transit.runs import Runs


class Patterns(NamedTuple):
    # Pattern i owns the slots `offsets[i]:offsets[i + 1]`, one per run, in time order.
    offsets: IntColumn
    slot_run: IntColumn
    slot_first_call: IntColumn
    # Pattern i has the stops `stop_offsets[i]:stop_offsets[i + 1]`, numbered across all patterns.
    stop_offsets: IntColumn
    # Node i can be boarded at `boarding_offsets[i]:boarding_offsets[i + 1]`.
    boarding_offsets: IntColumn
    boarding_pattern: IntColumn
    boarding_position: IntColumn


def build_patterns(runs: Runs, node_count: int) -> Patterns:
    first_departure = runs.departure[runs.offsets[:-1]]
    run_pattern = _assign_patterns(runs, np.lexsort((first_departure, runs.stop_sequence_index)))
    slot_run = np.lexsort((first_departure, run_pattern))
    offsets = np.concatenate([[0], np.cumsum(np.bincount(run_pattern))])

    first_run = slot_run[offsets[:-1]]
    first_call = runs.offsets[first_run]
    call_counts = runs.offsets[first_run + 1] - first_call
    pattern = np.repeat(np.arange(len(first_run)), call_counts)
    stop_offsets = np.concatenate([[0], np.cumsum(call_counts)])
    position = np.arange(len(pattern)) - stop_offsets[pattern]
    call = first_call[pattern] + position
    boardings = np.flatnonzero(runs.can_board[call])
    boardings = boardings[np.argsort(runs.node[call[boardings]])]
    boarding_offsets = np.searchsorted(runs.node[call[boardings]], np.arange(node_count + 1))

    return Patterns(
        offsets=offsets.astype(np.int32),
        slot_run=slot_run.astype(np.int32),
        slot_first_call=runs.offsets[slot_run],
        stop_offsets=stop_offsets.astype(np.int32),
        boarding_offsets=boarding_offsets.astype(np.int32),
        boarding_pattern=pattern[boardings].astype(np.int32),
        boarding_position=position[boardings].astype(np.int32),
    )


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


@compile_inner_loop
def _overtakes_run(runs: Runs, run: int, earlier_run: int) -> bool:
    shift = runs.offsets[earlier_run] - runs.offsets[run]
    for call in range(runs.offsets[run], runs.offsets[run + 1]):
        if runs.arrival[call] < runs.arrival[call + shift]:
            return True
        if runs.departure[call] < runs.departure[call + shift]:
            return True
    return False
