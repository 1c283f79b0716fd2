"""Everything that one search direction reads, for one time window."""

from typing import NamedTuple

import numpy as np

from pendlo.routing.timetable import IntColumn
from pendlo.routing.transit.boardings import Boardings, build_boardings
from pendlo.routing.transit.compilation import UnsignedColumn
from pendlo.routing.transit.patterns import build_patterns, find_later_runs
from pendlo.routing.transit.runs import Runs
from pendlo.routing.transit.transfers import TransferGraph


class Network(NamedTuple):
    runs: Runs
    later_run: IntColumn  # Per run: the next run of its pattern, or NO_INDEX.
    boardings: Boardings
    transfer_offsets: UnsignedColumn
    transfer_target: UnsignedColumn
    transfer_seconds: IntColumn


def build_network(runs: Runs, transfers: TransferGraph) -> Network:
    patterns = build_patterns(runs)
    return Network(
        runs=runs,
        later_run=find_later_runs(patterns),
        boardings=build_boardings(runs, patterns, node_count=len(transfers.offsets) - 1),
        transfer_offsets=transfers.offsets.view(np.uint32),
        transfer_target=transfers.target_node.view(np.uint32),
        transfer_seconds=transfers.seconds,
    )
