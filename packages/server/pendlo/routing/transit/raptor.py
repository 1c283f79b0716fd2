"""Range RAPTOR (Delling, Pajor and Werneck, 2012), compiled by Numba.

Round k, counted from 0, finds the earliest arrivals with k + 1 vehicles. The departures of the
window are processed from the latest to the earliest and share their labels, so that every
improvement at the destination is a Pareto-optimal journey. As in trip-based routing (Witt, 2015),
each run remembers where it was boarded, and a ride from an earlier stop ends there.

The inner loops call no function and grow no list. Numba would count references to all arrays
around such a call, which makes the search several times slower.
"""

from typing import NamedTuple

import numpy as np

from pendlo.routing.timetable import NO_INDEX, BoolColumn, IntColumn
from pendlo.routing.transit.boardings import Boardings
from pendlo.routing.transit.compilation import UnsignedColumn, compile_function
from pendlo.routing.transit.network import Network

MAX_VEHICLE_COUNT = 6
UNREACHABLE = 2**30
# The columns of the search's result.
JOURNEY_ID, BOARDING_CALL, ALIGHTING_CALL = range(3)


class Labels(NamedTuple):
    """Indexed by round, then by node or run. A label is the best of its round and earlier ones."""

    ready_time: IntColumn  # The earliest time to board, after the access or the transfer.
    transfer_source: IntColumn
    arrival: IntColumn
    boarding_call: IntColumn
    alighting_call: IntColumn
    # The first position at which the run, or an earlier run of its pattern, was boarded.
    boarding_position: IntColumn
    destination_arrival: IntColumn


class Buffers(NamedTuple):
    """Each step of a round returns its result as a slice of one of these.

    A step writes every candidate and counts only those that it keeps, which avoids a branch that
    the processor cannot predict. Each buffer has one spare entry for that.
    """

    ready_nodes: UnsignedColumn
    previous_ready_times: IntColumn  # Of the `ready_nodes`, before the step improved them.
    boardings: UnsignedColumn
    arrival_nodes: UnsignedColumn
    is_listed: BoolColumn  # Per node. All false between the steps.


@compile_function
def search_range(
    network: Network,
    access_seconds: IntColumn,
    egress_seconds: IntColumn,
    earliest_departure: int,
    latest_departure: int,
    latest_arrival: int,
) -> IntColumn:
    """Returns the Pareto-optimal journeys, with one row per vehicle in the order of travel.

    `access_seconds` and `egress_seconds` hold one value per node, or UNREACHABLE.
    """
    labels = _create_labels(network, len(egress_seconds), latest_arrival)
    buffers = _create_buffers(network, len(egress_seconds))
    min_egress_seconds = egress_seconds.min()
    times, access_nodes = _list_departures(
        network.boardings, access_seconds, earliest_departure, latest_departure
    )
    rides = np.empty((0, 3), dtype=np.int32)
    start = 0
    for end in range(1, len(times) + 1):
        time = times[start]
        if end < len(times) and times[end] == time:
            continue
        nodes = _leave_origin(labels, buffers, access_nodes[start:end], access_seconds, time)
        start = end
        for round_index in range(MAX_VEHICLE_COUNT):
            time_limit = labels.destination_arrival[round_index] - min_egress_seconds
            _copy_to_later_rounds(labels.ready_time, nodes, round_index)
            boardings = _list_boardings(network, labels, buffers, nodes, round_index, time_limit)
            nodes = _ride_vehicles(network, labels, buffers, boardings, round_index, time_limit)
            _copy_to_later_rounds(labels.arrival, nodes, round_index)
            egress_node = _reach_destination(labels, nodes, egress_seconds, round_index)
            if egress_node != NO_INDEX and time <= latest_departure:
                journey = _trace_journey(network, labels, egress_node, round_index, len(rides))
                rides = np.concatenate((rides, journey))
            if len(nodes) == 0 or round_index + 1 == MAX_VEHICLE_COUNT:
                break
            time_limit = labels.destination_arrival[round_index] - min_egress_seconds
            nodes = _relax_transfers(network, labels, buffers, nodes, round_index, time_limit)
    return rides


@compile_function
def _create_labels(network: Network, node_count: int, latest_arrival: int) -> Labels:
    shape = (MAX_VEHICLE_COUNT, node_count)
    return Labels(
        ready_time=np.full(shape, UNREACHABLE, dtype=np.int32),
        transfer_source=np.empty(shape, dtype=np.int32),
        arrival=np.full(shape, UNREACHABLE, dtype=np.int32),
        boarding_call=np.empty(shape, dtype=np.int32),
        alighting_call=np.empty(shape, dtype=np.int32),
        boarding_position=np.full(
            (MAX_VEHICLE_COUNT, len(network.later_run)), UNREACHABLE, dtype=np.int32
        ),
        destination_arrival=np.full(MAX_VEHICLE_COUNT, latest_arrival + 1, dtype=np.int32),
    )


@compile_function
def _create_buffers(network: Network, node_count: int) -> Buffers:
    return Buffers(
        ready_nodes=np.empty(node_count + 1, dtype=np.uint32),
        previous_ready_times=np.empty(node_count + 1, dtype=np.int32),
        boardings=np.empty(len(network.boardings.run) + 1, dtype=np.uint32),
        arrival_nodes=np.empty(node_count + 1, dtype=np.uint32),
        is_listed=np.zeros(node_count, dtype=np.bool_),
    )


@compile_function
def _list_departures(
    boardings: Boardings, access_seconds: IntColumn, earliest_departure: int, latest_departure: int
) -> tuple[np.ndarray, np.ndarray]:
    """Returns the times of leaving the origin, latest first, and the access node of each.

    The first entries lie just after the window. Their journeys are not reported, but they exclude
    the journeys inside the window that a later one beats.
    """
    times, nodes = [], []
    for node in np.flatnonzero(access_seconds != UNREACHABLE):
        times.append(latest_departure + 1)
        nodes.append(node)
        for departure in boardings.departure[boardings.offsets[node] : boardings.offsets[node + 1]]:
            time = departure - access_seconds[node]
            if earliest_departure <= time <= latest_departure:
                times.append(time)
                nodes.append(node)
    order = np.argsort(-np.array(times))
    return np.array(times)[order], np.array(nodes)[order]


@compile_function
def _leave_origin(
    labels: Labels, buffers: Buffers, nodes: np.ndarray, access_seconds: IntColumn, time: int
) -> UnsignedColumn:
    """Walks to the access `nodes` at `time`, and returns them without duplicates."""
    count = 0
    for node in nodes:
        if time + access_seconds[node] < labels.ready_time[0, node]:
            buffers.ready_nodes[count] = node
            buffers.previous_ready_times[count] = labels.ready_time[0, node]
            labels.ready_time[0, node] = time + access_seconds[node]
            count += 1
    return buffers.ready_nodes[:count]


@compile_function
def _list_boardings(
    network: Network,
    labels: Labels,
    buffers: Buffers,
    nodes: UnsignedColumn,
    round_index: int,
    time_limit: int,
) -> UnsignedColumn:
    """Returns the boardings that the improved ready times of `nodes` have brought in reach."""
    offsets, departure = network.boardings.offsets, network.boardings.departure
    count = 0
    for index, node in enumerate(nodes):
        ready_time = labels.ready_time[round_index, node]
        gained_seconds = max(min(buffers.previous_ready_times[index], time_limit) - ready_time, 0)
        for boarding in range(offsets[node], offsets[node + 1]):
            buffers.boardings[np.uint64(count)] = boarding
            # A negative wait wraps around, so that one comparison checks both bounds.
            wait_seconds = np.uint32(departure[boarding] - ready_time)
            count += bool(wait_seconds < np.uint32(gained_seconds))
    return buffers.boardings[:count]


@compile_function
def _ride_vehicles(
    network: Network,
    labels: Labels,
    buffers: Buffers,
    boardings: UnsignedColumn,
    round_index: int,
    time_limit: int,
) -> UnsignedColumn:
    """Rides each run from its boarding to the previous one. Returns the nodes that improved."""
    runs, nodes, is_listed = network.runs, buffers.arrival_nodes, buffers.is_listed
    arrival, positions = labels.arrival[round_index], labels.boarding_position

    # Numba inlines an inner function, so this is no call.
    def record_arrivals(boarding_call: int, first_call: int, end_call: int, count: int) -> int:
        for call in range(np.uint32(first_call), np.uint32(end_call)):
            node, time = np.uint32(runs.node[call]), runs.arrival[call]
            if time >= time_limit:
                break
            if time < arrival[node] and runs.can_alight[call]:
                nodes[count] = node
                count += not is_listed[node]
                is_listed[node] = True
                arrival[node] = time
                labels.boarding_call[round_index, node] = boarding_call
                labels.alighting_call[round_index, node] = call
        return count

    count = 0
    for boarding in boardings:
        run, position = (
            np.int32(network.boardings.run[boarding]),
            network.boardings.position[boarding],
        )
        if positions[round_index, run] <= position:
            continue
        call = runs.offsets[run] + position
        end_call = min(runs.offsets[run] + positions[round_index, run] + 1, runs.offsets[run + 1])
        count = record_arrivals(call, call + 1, end_call, count)
        # A later run arrives nowhere earlier, unless it continues as another trip.
        while run != NO_INDEX and position < positions[round_index, run]:
            next_run = (
                runs.next_run[run] if positions[round_index, run] == UNREACHABLE else NO_INDEX
            )
            while next_run != NO_INDEX and runs.departure[runs.offsets[next_run]] < time_limit:
                first_call, end_call = runs.offsets[next_run], runs.offsets[next_run + 1]
                count = record_arrivals(runs.offsets[run] + position, first_call, end_call, count)
                next_run = runs.next_run[next_run]
            for later_round in range(round_index, MAX_VEHICLE_COUNT):
                positions[later_round, run] = min(positions[later_round, run], position)
            run = network.later_run[run]
    is_listed[nodes[:count]] = False
    return nodes[:count]


@compile_function
def _reach_destination(
    labels: Labels, nodes: UnsignedColumn, egress_seconds: IntColumn, round_index: int
) -> int:
    """Returns the node from which this round improves the arrival, or NO_INDEX."""
    arrivals = labels.destination_arrival
    best_node, best_time = NO_INDEX, arrivals[round_index]
    for node in nodes:
        time = labels.arrival[round_index, node] + egress_seconds[node]
        if time < best_time:
            best_node, best_time = node, time
    for later_round in range(round_index, MAX_VEHICLE_COUNT):
        arrivals[later_round] = min(arrivals[later_round], best_time)
    return best_node


@compile_function
def _relax_transfers(
    network: Network,
    labels: Labels,
    buffers: Buffers,
    nodes: UnsignedColumn,
    round_index: int,
    time_limit: int,
) -> UnsignedColumn:
    """Returns the nodes whose ready time for the next round improved."""
    arrival, ready_time = labels.arrival[round_index], labels.ready_time[round_index + 1]
    targets, is_listed, count = buffers.ready_nodes, buffers.is_listed, 0
    for node in nodes:
        for edge in range(network.transfer_offsets[node], network.transfer_offsets[node + 1]):
            target = network.transfer_target[edge]
            time = arrival[node] + network.transfer_seconds[edge]
            if time >= time_limit:
                break
            if time < ready_time[target]:
                targets[count], buffers.previous_ready_times[count] = target, ready_time[target]
                count += not is_listed[target]
                is_listed[target] = True
                ready_time[target] = time
                labels.transfer_source[round_index + 1, target] = node
    is_listed[targets[:count]] = False
    return targets[:count]


@compile_function
def _trace_journey(
    network: Network, labels: Labels, egress_node: int, last_round: int, journey_id: int
) -> IntColumn:
    rides = np.full((last_round + 1, 3), journey_id, dtype=np.int32)
    node = egress_node
    for round_index in range(last_round, -1, -1):
        boarding_call = labels.boarding_call[round_index, node]
        rides[round_index, BOARDING_CALL] = boarding_call
        rides[round_index, ALIGHTING_CALL] = labels.alighting_call[round_index, node]
        node = labels.transfer_source[round_index, network.runs.node[boarding_call]]
    return rides


@compile_function
def _copy_to_later_rounds(times: IntColumn, nodes: UnsignedColumn, round_index: int) -> None:
    """Lowers the later rounds' times of `nodes` to those of `round_index`."""
    for later_round in range(round_index + 1, MAX_VEHICLE_COUNT):
        for node in nodes:
            times[later_round, node] = min(times[later_round, node], times[round_index, node])
