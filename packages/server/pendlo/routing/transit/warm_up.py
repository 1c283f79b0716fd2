"""Compiles the transit search ahead of the first request."""

import numpy as np

from pendlo.routing.timetable import NO_INDEX, IntColumn
from pendlo.routing.transit.network import build_network
from pendlo.routing.transit.raptor import UNREACHABLE, search_range
from pendlo.routing.transit.runs import Runs
from pendlo.routing.transit.transfer_points import shorten_transfers
from pendlo.routing.transit.transfers import build_transfer_graph


def compile_search() -> None:
    """Searches a network of one run. Takes several seconds unless Numba's disk cache is filled."""
    runs = Runs(
        trip_index=_create_column(0),
        date_ordinal=_create_column(1),
        stop_sequence_index=_create_column(0),
        next_run=_create_column(NO_INDEX),
        offsets=_create_column(0, 2),
        node=_create_column(0, 1),
        arrival=_create_column(0, 60),
        departure=_create_column(0, 60),
        can_board=np.array([True, False]),
        can_alight=np.array([False, True]),
    )
    network = build_network(runs, build_transfer_graph({}, node_count=2))
    access, egress = _create_column(0, UNREACHABLE), _create_column(UNREACHABLE, 0)
    shorten_transfers(network, search_range(network, access, egress, 0, 0, 60))


def _create_column(*values: int) -> IntColumn:
    return np.array(values, dtype=np.int32)
