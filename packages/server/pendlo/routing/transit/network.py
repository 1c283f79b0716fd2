"""Everything that one search direction reads, for one time window."""

from typing import NamedTuple

from pendlo.routing.timetable import IntColumn
from pendlo.routing.transit.patterns import Patterns, build_patterns
from pendlo.routing.transit.runs import Runs
from pendlo.routing.transit.transfers import TransferGraph


class Network(NamedTuple):
    runs: Runs
    patterns: Patterns
    transfer_offsets: IntColumn
    transfer_target: IntColumn
    transfer_seconds: IntColumn


def build_network(runs: Runs, transfers: TransferGraph) -> Network:
    return Network(
        runs,
        build_patterns(runs, node_count=len(transfers.offsets) - 1),
        # Numba compiles separately for read-only arrays; copies keep it to one signature.
        transfers.offsets.copy(),
        transfers.target_node.copy(),
        transfers.seconds.copy(),
    )
