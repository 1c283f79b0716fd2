"""Range RAPTOR (Delling, Pajor and Werneck, 2012), compiled by Numba.

Round k finds the earliest arrivals with k vehicles. The departures of the window are processed
from the latest to the earliest and share their labels, so that every improvement at the destination
is a Pareto-optimal journey. Each stop of a pattern remembers which runs were ridden from it, and a
scan ends where it stops improving on that.
"""

from typing import NamedTuple

import numpy as np

from pendlo.routing.timetable import NO_INDEX, BoolColumn, IntColumn
from pendlo.routing.transit.compilation import compile_function, compile_inner_loop
from pendlo.routing.transit.network import Network

MAX_VEHICLE_COUNT = 6
ROUND_COUNT = MAX_VEHICLE_COUNT + 1
UNREACHABLE = 2**30


class IndexSet(NamedTuple):
    """A set of indexes that is cleared in time proportional to its size."""

    items: IntColumn
    contains: BoolColumn
    size: IntColumn  # One element, because a tuple's fields are immutable.


class SearchState(NamedTuple):
    """A label's last axis is the round; a time is the best with up to that many vehicles."""

    # Per node.
    arrival: IntColumn
    boarding_call: IntColumn
    alighting_call: IntColumn
    ready_time: IntColumn  # The earliest time to board, after the transfer.
    transfer_source: IntColumn
    # Per stop of a pattern: how many of its last runs need not be ridden from there again.
    covered_run_count: IntColumn
    destination_arrival: IntColumn
    min_egress_seconds: int
    # The nodes that the current round has improved.
    arrival_nodes: IndexSet
    ready_nodes: IndexSet


@compile_function
def search_range(
    network: Network,
    access_seconds: IntColumn,
    egress_seconds: IntColumn,
    earliest_departure: int,
    latest_departure: int,
    latest_arrival: int,
) -> list[IntColumn]:
    """Returns each Pareto-optimal journey as one (boarding call, alighting call) row per vehicle.

    `access_seconds` and `egress_seconds` hold one value per node, or UNREACHABLE.
    """
    state = _create_state(network, egress_seconds, latest_arrival)
    times, nodes = _list_departures(network, access_seconds, earliest_departure, latest_departure)
    journeys = []
    for order in range(len(times)):
        time, node = times[order], nodes[order]
        _lower_label(state.ready_time, node, 0, time + access_seconds[node])
        _add_to_set(state.ready_nodes, node)
        if order + 1 < len(times) and times[order + 1] == time:
            continue
        for round_index in range(1, ROUND_COUNT):
            _board_vehicles(network, state, round_index)
            egress_node = _reach_destination(state, egress_seconds, round_index)
            if egress_node != NO_INDEX and time <= latest_departure:
                journeys.append(_trace_journey(network, state, egress_node, round_index))
            _relax_transfers(network, state, round_index)
        _clear_set(state.ready_nodes)
    return journeys


@compile_function
def _create_state(network: Network, egress_seconds: IntColumn, latest_arrival: int) -> SearchState:
    node_count = len(egress_seconds)
    shape = (node_count, ROUND_COUNT)
    return SearchState(
        np.full(shape, UNREACHABLE, dtype=np.int32),
        np.empty(shape, dtype=np.int32),
        np.empty(shape, dtype=np.int32),
        np.full(shape, UNREACHABLE, dtype=np.int32),
        np.empty(shape, dtype=np.int32),
        np.zeros((network.patterns.stop_offsets[-1], ROUND_COUNT), dtype=np.int32),
        np.full(ROUND_COUNT, latest_arrival + 1, dtype=np.int32),
        int(egress_seconds.min()),
        _create_set(node_count),
        _create_set(node_count),
    )


@compile_function
def _list_departures(
    network: Network, access_seconds: IntColumn, earliest_departure: int, latest_departure: int
) -> tuple[np.ndarray, np.ndarray]:
    """Returns the times of leaving the origin, latest first, and the access node of each.

    The first entries lie just after the window. Their journeys are not reported, but they exclude
    the journeys inside the window that a later one beats.
    """
    patterns, times, nodes = network.patterns, [], []
    for node in np.flatnonzero(access_seconds != UNREACHABLE):
        times.append(latest_departure + 1)
        nodes.append(node)
        for boarding in range(patterns.boarding_offsets[node], patterns.boarding_offsets[node + 1]):
            pattern = patterns.boarding_pattern[boarding]
            for slot in range(patterns.offsets[pattern], patterns.offsets[pattern + 1]):
                call = patterns.slot_first_call[slot] + patterns.boarding_position[boarding]
                time = network.runs.departure[call] - access_seconds[node]
                if time > latest_departure:
                    break
                if time >= earliest_departure:
                    times.append(time)
                    nodes.append(node)
    order = np.argsort(-np.array(times))
    return np.array(times)[order], np.array(nodes)[order]


@compile_inner_loop
def _board_vehicles(network: Network, state: SearchState, round_index: int) -> None:
    """Boards, at each node that the previous round improved, the runs that have come in reach."""
    patterns, departure = network.patterns, network.runs.departure
    for node in state.ready_nodes.items[: state.ready_nodes.size[0]]:
        ready_time = state.ready_time[node, round_index - 1]
        for boarding in range(patterns.boarding_offsets[node], patterns.boarding_offsets[node + 1]):
            pattern = patterns.boarding_pattern[boarding]
            position = patterns.boarding_position[boarding]
            stop = patterns.stop_offsets[pattern] + position
            covered_slot = (
                patterns.offsets[pattern + 1] - state.covered_run_count[stop, round_index]
            )
            slot = covered_slot
            while (
                slot > patterns.offsets[pattern]
                and departure[patterns.slot_first_call[slot - 1] + position] >= ready_time
            ):
                slot -= 1
            if slot < covered_slot:
                _ride_pattern(network, state, pattern, slot, position, round_index)
    _clear_set(state.ready_nodes)


@compile_inner_loop
def _ride_pattern(
    network: Network, state: SearchState, pattern: int, slot: int, position: int, round_index: int
) -> None:
    patterns, covered = network.patterns, state.covered_run_count
    end_slot = patterns.offsets[pattern + 1]
    boarding_call = call = patterns.slot_first_call[slot] + position
    covered_slot = slot
    for stop in range(
        patterns.stop_offsets[pattern] + position, patterns.stop_offsets[pattern + 1] - 1
    ):
        covered_slot = end_slot - covered[stop, round_index]
        if covered_slot <= slot:
            return
        for later_round in range(round_index, ROUND_COUNT):
            covered[stop, later_round] = max(covered[stop, later_round], end_slot - slot)
        call += 1
        if not _record_arrival(network, state, boarding_call, call, round_index):
            return
    # A later run may continue as another trip where the earliest does not.
    for later_slot in range(slot, covered_slot):
        boarding_call = patterns.slot_first_call[later_slot] + position
        _stay_on_board(network, state, patterns.slot_run[later_slot], boarding_call, round_index)


@compile_inner_loop
def _stay_on_board(
    network: Network, state: SearchState, run: int, boarding_call: int, round_index: int
) -> None:
    runs = network.runs
    while runs.next_run[run] != NO_INDEX:
        run = runs.next_run[run]
        for call in range(runs.offsets[run], runs.offsets[run + 1]):
            if not _record_arrival(network, state, boarding_call, call, round_index):
                return


@compile_inner_loop
def _record_arrival(
    network: Network, state: SearchState, boarding_call: int, call: int, round_index: int
) -> bool:
    """Returns whether riding on can still improve the arrival at the destination."""
    node, time = network.runs.node[call], network.runs.arrival[call]
    if time + state.min_egress_seconds >= state.destination_arrival[round_index]:
        return False
    if time < state.arrival[node, round_index] and network.runs.can_alight[call]:
        _lower_label(state.arrival, node, round_index, time)
        state.boarding_call[node, round_index] = boarding_call
        state.alighting_call[node, round_index] = call
        _add_to_set(state.arrival_nodes, node)
    return True


@compile_inner_loop
def _reach_destination(state: SearchState, egress_seconds: IntColumn, round_index: int) -> int:
    """Returns the node from which this round improves the arrival, or NO_INDEX."""
    arrivals = state.destination_arrival
    best_node, best_time = NO_INDEX, arrivals[round_index]
    for node in state.arrival_nodes.items[: state.arrival_nodes.size[0]]:
        time = state.arrival[node, round_index] + egress_seconds[node]
        if time < best_time:
            best_node, best_time = node, time
    for later_round in range(round_index, ROUND_COUNT):
        arrivals[later_round] = min(arrivals[later_round], best_time)
    return best_node


@compile_inner_loop
def _relax_transfers(network: Network, state: SearchState, round_index: int) -> None:
    time_limit = state.destination_arrival[round_index] - state.min_egress_seconds
    for node in state.arrival_nodes.items[: state.arrival_nodes.size[0]]:
        for edge in range(network.transfer_offsets[node], network.transfer_offsets[node + 1]):
            target = network.transfer_target[edge]
            time = state.arrival[node, round_index] + network.transfer_seconds[edge]
            if time >= time_limit:
                break
            if time < state.ready_time[target, round_index]:
                _lower_label(state.ready_time, target, round_index, time)
                state.transfer_source[target, round_index] = node
                _add_to_set(state.ready_nodes, target)
    _clear_set(state.arrival_nodes)


@compile_function
def _trace_journey(
    network: Network, state: SearchState, egress_node: int, vehicle_count: int
) -> IntColumn:
    calls, node = np.empty((vehicle_count, 2), dtype=np.int32), egress_node
    for round_index in range(vehicle_count, 0, -1):
        boarding_call = state.boarding_call[node, round_index]
        calls[round_index - 1, 0] = boarding_call
        calls[round_index - 1, 1] = state.alighting_call[node, round_index]
        node = state.transfer_source[network.runs.node[boarding_call], round_index - 1]
    return calls


@compile_inner_loop
def _lower_label(times: IntColumn, node: int, round_index: int, time: int) -> None:
    for later_round in range(round_index, ROUND_COUNT):
        times[node, later_round] = min(times[node, later_round], time)


@compile_function
def _create_set(capacity: int) -> IndexSet:
    items, size = np.empty(capacity, dtype=np.int32), np.zeros(1, dtype=np.int32)
    return IndexSet(items, np.zeros(capacity, dtype=np.bool_), size)


@compile_inner_loop
def _add_to_set(indexes: IndexSet, index: int) -> None:
    if not indexes.contains[index]:
        indexes.contains[index] = True
        indexes.items[indexes.size[0]] = index
        indexes.size[0] += 1


@compile_inner_loop
def _clear_set(indexes: IndexSet) -> None:
    for index in indexes.items[: indexes.size[0]]:
        indexes.contains[index] = False
    indexes.size[0] = 0
