"""The date-independent structures of the transit search, built once per import."""

from dataclasses import dataclass
from datetime import date
from itertools import pairwise

import numpy as np

from pendlo.routing.service_days import get_service_day_start
from pendlo.routing.timetable import BoardingType, BoolColumn, IntColumn, Timetable
from pendlo.routing.transit.transfers import (
    Nodes,
    TransferGraph,
    assign_nodes,
    build_transfer_graph,
    compute_transfer_times,
)


@dataclass(frozen=True, eq=False)
class TransitIndex:
    nodes: Nodes
    forward_transfers: TransferGraph
    backward_transfers: TransferGraph
    # Per stop time.
    node_index: IntColumn
    can_board: BoolColumn
    can_alight: BoolColumn
    # Per trip. Trips with equal nodes and boarding restrictions share a stop sequence.
    stop_sequence_index: IntColumn
    first_departure: IntColumn
    last_arrival: IntColumn

    def find_overlapping_trips(self, service_date: date, start: int, end: int) -> BoolColumn:
        """Returns, per trip, whether its times on the date overlap Unix time `start` to `end`."""
        day_start = get_service_day_start(service_date)
        return (self.last_arrival >= start - day_start) & (self.first_departure <= end - day_start)


def build_transit_index(timetable: Timetable) -> TransitIndex:
    stop_times, offsets = timetable.stop_times, timetable.trips.offsets
    first_stop_times, last_stop_times = offsets[:-1], offsets[1:] - 1

    can_board = stop_times.pickup_type != BoardingType.NONE
    can_board[last_stop_times] = False
    can_alight = stop_times.drop_off_type != BoardingType.NONE
    can_alight[first_stop_times] = False

    nodes, node_index = assign_nodes(timetable)
    node_count = len(nodes.platform_index)
    forward_times = compute_transfer_times(timetable, nodes)
    backward_times = {(target, source): time for (source, target), time in forward_times.items()}
    return TransitIndex(
        nodes=nodes,
        forward_transfers=build_transfer_graph(forward_times, node_count),
        backward_transfers=build_transfer_graph(backward_times, node_count),
        node_index=node_index,
        can_board=can_board,
        can_alight=can_alight,
        stop_sequence_index=_number_stop_sequences(
            np.column_stack([node_index, can_board, can_alight]), offsets
        ),
        first_departure=stop_times.departure[first_stop_times],
        last_arrival=stop_times.arrival[last_stop_times],
    )


def _number_stop_sequences(stops: IntColumn, offsets: IntColumn) -> IntColumn:
    index_by_sequence: dict[bytes, int] = {}
    indexes = [
        index_by_sequence.setdefault(stops[start:end].tobytes(), len(index_by_sequence))
        for start, end in pairwise(offsets.tolist())
    ]
    return np.array(indexes, dtype=np.int32)
