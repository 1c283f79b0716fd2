"""Lists, per node, the calls at which passengers can board."""

from typing import NamedTuple

import numpy as np

from pendlo.routing.columns import compute_offsets, concatenate_ranges
from pendlo.routing.timetable import IntColumn
from pendlo.routing.transit.compilation import UnsignedColumn
from pendlo.routing.transit.patterns import Patterns
from pendlo.routing.transit.runs import Runs


class Boardings(NamedTuple):
    """Node i has the rows `offsets[i]:offsets[i + 1]`, by pattern and then by time."""

    offsets: UnsignedColumn
    departure: IntColumn
    run: UnsignedColumn
    position: UnsignedColumn  # Counts the run's calls.


def build_boardings(runs: Runs, patterns: Patterns, node_count: int) -> Boardings:
    # A pattern's first run stands for its stops.
    first_run = patterns.run[patterns.offsets[:-1]]
    first_call, call_counts = runs.offsets[first_run], np.diff(runs.offsets)[first_run]
    stop_call = concatenate_ranges(first_call, call_counts)
    stop_pattern = np.repeat(np.arange(len(first_run)), call_counts)
    stops = np.flatnonzero(runs.can_board[stop_call])
    stops = stops[np.argsort(runs.node[stop_call[stops]])]
    pattern, call = stop_pattern[stops], stop_call[stops]

    run_counts = np.diff(patterns.offsets)[pattern]
    run = patterns.run.take(concatenate_ranges(patterns.offsets[pattern], run_counts))
    position = np.repeat((call - first_call[pattern]).astype(np.uint32), run_counts)
    row_counts = np.bincount(runs.node[call], weights=run_counts, minlength=node_count)
    return Boardings(
        offsets=compute_offsets(row_counts.astype(np.int32)).view(np.uint32),
        departure=runs.departure.take(runs.offsets.take(run) + position),
        run=run.view(np.uint32),
        position=position,
    )
