"""Range RAPTOR (Delling, Pajor and Werneck, 2012), compiled by Numba.

Round k finds the earliest arrivals with k vehicles. The departures of the window are processed
from the latest to the earliest and share their labels, so that every improvement at the destination
is a Pareto-optimal journey.

All compiled functions of the search stay in this module: Numba's cache does not notice a change to
a function that another module defines.
"""

from typing import NamedTuple

import numpy as np
from numba import njit

from pendlo.routing.timetable import NO_INDEX, BoolColumn, IntColumn
from pendlo.routing.transit.patterns import Patterns
from pendlo.routing.transit.runs import Runs

MAX_VEHICLE_COUNT = 6
ROUND_COUNT = MAX_VEHICLE_COUNT + 1
UNREACHABLE = 2**30


class Network(NamedTuple):
    runs: Runs
    patterns: Patterns
    transfer_offsets: IntColumn
    transfer_target: IntColumn
    transfer_seconds: IntColumn


class Labels(NamedTuple):
    """Indexed by [node, round]. A time is the best with at most that many vehicles."""

    arrival: IntColumn
    boarding_call: IntColumn
    alighting_call: IntColumn
    ready_time: IntColumn  # The earliest time to board, after the transfer.
    transfer_source: IntColumn
    walk_seconds: IntColumn  # Up to `ready_time`; chooses among equally fast journeys.
    destination_arrival: IntColumn  # Indexed by round.
    continued_slot: IntColumn  # Indexed by [pattern, round]; see `_follow_continuations`.


class IndexSet(NamedTuple):
    """A set of indices that is cleared in time proportional to its size."""

    items: IntColumn
    contains: BoolColumn
    size: IntColumn  # One element, because a tuple's fields are immutable.


class Worklists(NamedTuple):
    ready_nodes: IndexSet
    arrival_nodes: IndexSet
    patterns: IndexSet
    first_position: IntColumn  # Per pattern.


type Boarding = tuple[int, int, int]
"""The journey's index, and the calls at which it boards and leaves one vehicle."""


@njit(cache=True, nogil=True)
def search_range(
    network: Network,
    access_seconds: IntColumn,
    egress_seconds: IntColumn,
    earliest_departure: int,
    latest_departure: int,
    latest_arrival: int,
) -> list[Boarding]:
    """Returns the boardings of all Pareto-optimal journeys, each journey's last boarding first.

    `access_seconds` and `egress_seconds` hold one value per node, or UNREACHABLE.
    """
    node_count, pattern_count = len(access_seconds), len(network.patterns.offsets) - 1
    labels = _create_labels(network.patterns, node_count, latest_arrival)
    worklists = Worklists(
        _create_set(node_count),
        _create_set(node_count),
        _create_set(pattern_count),
        np.empty(pattern_count, dtype=np.int32),
    )
    departures = _list_departures(network, access_seconds, earliest_departure, latest_departure)
    boardings = [(0, 0, 0) for _ in range(0)]
    for order, (time, node) in enumerate(departures):
        labels.ready_time[node, :] = np.minimum(
            labels.ready_time[node], time + access_seconds[node]
        )
        labels.walk_seconds[node, 0] = access_seconds[node]
        _add_to_set(worklists.ready_nodes, node)
        if order + 1 < len(departures) and departures[order + 1][0] == time:
            continue
        for round_index in range(1, ROUND_COUNT):
            if worklists.ready_nodes.size[0] == 0:
                break
            _scan_patterns(network, labels, worklists, round_index)
            egress_node = _reach_destination(labels, worklists, egress_seconds, round_index)
            if egress_node != NO_INDEX and time <= latest_departure:
                _append_journey(network.runs, labels, egress_node, round_index, boardings)
            _relax_transfers(network, labels, worklists, round_index)
        _clear_set(worklists.ready_nodes)
    return boardings


@njit(cache=True, nogil=True)
def _create_labels(patterns: Patterns, node_count: int, latest_arrival: int) -> Labels:
    shape = (node_count, ROUND_COUNT)
    return Labels(
        np.full(shape, UNREACHABLE, dtype=np.int32),
        np.empty(shape, dtype=np.int32),
        np.empty(shape, dtype=np.int32),
        np.full(shape, UNREACHABLE, dtype=np.int32),
        np.empty(shape, dtype=np.int32),
        np.empty(shape, dtype=np.int32),
        np.full(ROUND_COUNT, latest_arrival + 1, dtype=np.int32),
        np.repeat(patterns.offsets[1:], ROUND_COUNT).reshape(-1, ROUND_COUNT),
    )


@njit(cache=True, nogil=True)
def _list_departures(
    network: Network, access_seconds: IntColumn, earliest_departure: int, latest_departure: int
) -> list[tuple[int, int]]:
    """Returns (time of leaving the origin, access node), latest first.

    The first entries lie just after the window. Their journeys are not reported, but they exclude
    the journeys inside the window that a later one beats.
    """
    patterns = network.patterns
    departures = [(0, 0) for _ in range(0)]
    for node in np.flatnonzero(access_seconds != UNREACHABLE):
        departures.append((latest_departure + 1, int(node)))
        for boarding in range(patterns.boarding_offsets[node], patterns.boarding_offsets[node + 1]):
            pattern = patterns.boarding_pattern[boarding]
            for slot in range(patterns.offsets[pattern], patterns.offsets[pattern + 1]):
                call = patterns.slot_first_call[slot] + patterns.boarding_position[boarding]
                time = network.runs.departure[call] - access_seconds[node]
                if earliest_departure <= time <= latest_departure:
                    departures.append((time, int(node)))
    departures.sort(reverse=True)
    return departures


@njit(cache=True, nogil=True)
def _scan_patterns(
    network: Network, labels: Labels, worklists: Worklists, round_index: int
) -> None:
    """Rides every pattern that serves a node improved in the previous round."""
    patterns, first_position = network.patterns, worklists.first_position
    for node in _list_set(worklists.ready_nodes):
        for boarding in range(patterns.boarding_offsets[node], patterns.boarding_offsets[node + 1]):
            pattern = patterns.boarding_pattern[boarding]
            position = patterns.boarding_position[boarding]
            if not worklists.patterns.contains[pattern] or position < first_position[pattern]:
                first_position[pattern] = position
            _add_to_set(worklists.patterns, pattern)
    for pattern in _list_set(worklists.patterns):
        _scan_pattern(network, labels, worklists, pattern, round_index)
    _clear_set(worklists.patterns)
    _clear_set(worklists.ready_nodes)


@njit(cache=True, nogil=True, inline="always")
def _scan_pattern(
    network: Network, labels: Labels, worklists: Worklists, pattern: int, round_index: int
) -> None:
    runs, patterns = network.runs, network.patterns
    first_slot, end_slot = patterns.offsets[pattern], patterns.offsets[pattern + 1]
    first_call = patterns.slot_first_call[first_slot]
    call_count = runs.offsets[patterns.slot_run[first_slot] + 1] - first_call

    slot, boarding_position, walk_seconds = end_slot, 0, UNREACHABLE
    for position in range(worklists.first_position[pattern], call_count):
        if slot != end_slot:
            run_start = patterns.slot_first_call[slot]
            boarding_call, call = run_start + boarding_position, run_start + position
            _record_arrival(runs, labels, worklists, boarding_call, call, round_index)
        node = runs.node[first_call + position]
        if not (worklists.ready_nodes.contains[node] and runs.can_board[first_call + position]):
            continue
        ready_time = labels.ready_time[node, round_index - 1]
        earliest_slot = first_slot
        while (
            earliest_slot < end_slot
            and earliest_slot <= slot
            and runs.departure[patterns.slot_first_call[earliest_slot] + position] < ready_time
        ):
            earliest_slot += 1
        node_walk_seconds = labels.walk_seconds[node, round_index - 1]
        if earliest_slot < slot or (earliest_slot == slot and node_walk_seconds < walk_seconds):
            slot, boarding_position, walk_seconds = earliest_slot, position, node_walk_seconds

    _follow_continuations(network, labels, worklists, pattern, slot, boarding_position, round_index)


@njit(cache=True, nogil=True, inline="always")
def _follow_continuations(
    network: Network,
    labels: Labels,
    worklists: Worklists,
    pattern: int,
    boarded_slot: int,
    boarding_position: int,
    round_index: int,
) -> None:
    """Stays on board past the pattern's last stop.

    A later run may continue where the earliest does not, so every later run is followed, once.
    """
    runs, patterns = network.runs, network.patterns
    for slot in range(boarded_slot, labels.continued_slot[pattern, round_index]):
        boarding_call = patterns.slot_first_call[slot] + boarding_position
        run = runs.next_run[patterns.slot_run[slot]]
        while run != NO_INDEX:
            if runs.departure[runs.offsets[run]] >= labels.destination_arrival[round_index]:
                break
            for call in range(runs.offsets[run], runs.offsets[run + 1]):
                _record_arrival(runs, labels, worklists, boarding_call, call, round_index)
            run = runs.next_run[run]
    if boarded_slot < labels.continued_slot[pattern, round_index]:
        labels.continued_slot[pattern, round_index] = boarded_slot


@njit(cache=True, nogil=True, inline="always")
def _record_arrival(
    runs: Runs,
    labels: Labels,
    worklists: Worklists,
    boarding_call: int,
    call: int,
    round_index: int,
) -> None:
    node, time = runs.node[call], runs.arrival[call]
    bound = min(labels.arrival[node, round_index], labels.destination_arrival[round_index])
    if time < bound and runs.can_alight[call]:
        for later_round in range(round_index, ROUND_COUNT):
            labels.arrival[node, later_round] = min(labels.arrival[node, later_round], time)
        labels.boarding_call[node, round_index] = boarding_call
        labels.alighting_call[node, round_index] = call
        _add_to_set(worklists.arrival_nodes, node)


@njit(cache=True, nogil=True)
def _reach_destination(
    labels: Labels, worklists: Worklists, egress_seconds: IntColumn, round_index: int
) -> int:
    """Returns the node from which this round improves the arrival, or NO_INDEX."""
    best_node, best_time = NO_INDEX, labels.destination_arrival[round_index]
    for node in _list_set(worklists.arrival_nodes):
        time = labels.arrival[node, round_index] + egress_seconds[node]
        if time < best_time:
            best_node, best_time = node, time
    for later_round in range(round_index, ROUND_COUNT):
        labels.destination_arrival[later_round] = min(
            labels.destination_arrival[later_round], best_time
        )
    return best_node


@njit(cache=True, nogil=True)
def _relax_transfers(
    network: Network, labels: Labels, worklists: Worklists, round_index: int
) -> None:
    for node in _list_set(worklists.arrival_nodes):
        boarding_node = network.runs.node[labels.boarding_call[node, round_index]]
        earlier_walk_seconds = labels.walk_seconds[boarding_node, round_index - 1]
        for edge in range(network.transfer_offsets[node], network.transfer_offsets[node + 1]):
            target, seconds = network.transfer_target[edge], network.transfer_seconds[edge]
            time = labels.arrival[node, round_index] + seconds
            if time >= labels.destination_arrival[round_index]:
                break
            if time < labels.ready_time[target, round_index]:
                for later_round in range(round_index, ROUND_COUNT):
                    labels.ready_time[target, later_round] = min(
                        labels.ready_time[target, later_round], time
                    )
                labels.transfer_source[target, round_index] = node
                labels.walk_seconds[target, round_index] = earlier_walk_seconds + seconds
                _add_to_set(worklists.ready_nodes, target)
    _clear_set(worklists.arrival_nodes)


@njit(cache=True, nogil=True)
def _append_journey(
    runs: Runs, labels: Labels, egress_node: int, vehicle_count: int, boardings: list[Boarding]
) -> None:
    journey_index = boardings[-1][0] + 1 if len(boardings) > 0 else 0
    node = egress_node
    for round_index in range(vehicle_count, 0, -1):
        boarding_call = int(labels.boarding_call[node, round_index])
        alighting_call = int(labels.alighting_call[node, round_index])
        boardings.append((journey_index, boarding_call, alighting_call))
        node = labels.transfer_source[runs.node[boarding_call], round_index - 1]


@njit(cache=True, nogil=True)
def _create_set(capacity: int) -> IndexSet:
    return IndexSet(
        np.empty(capacity, dtype=np.int32),
        np.zeros(capacity, dtype=np.bool_),
        np.zeros(1, dtype=np.int32),
    )


@njit(cache=True, nogil=True, inline="always")
def _add_to_set(indices: IndexSet, index: int) -> None:
    if not indices.contains[index]:
        indices.contains[index] = True
        indices.items[indices.size[0]] = index
        indices.size[0] += 1


@njit(cache=True, nogil=True, inline="always")
def _list_set(indices: IndexSet) -> IntColumn:
    return indices.items[: indices.size[0]]


@njit(cache=True, nogil=True)
def _clear_set(indices: IndexSet) -> None:
    for index in _list_set(indices):
        indices.contains[index] = False
    indices.size[0] = 0
