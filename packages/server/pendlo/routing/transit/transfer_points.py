"""Chooses where to change between two vehicles that meet at several stops."""

import numpy as np

from pendlo.routing.timetable import IntColumn
from pendlo.routing.transit.compilation import compile_function
from pendlo.routing.transit.network import Network
from pendlo.routing.transit.raptor import ALIGHTING_CALL, BOARDING_CALL, JOURNEY_ID


@compile_function
def shorten_transfers(network: Network, rides: IntColumn) -> None:
    """Moves each transfer in `rides`, the result of `search_range`, to the shortest walk.

    The vehicles and the journeys' times stay the same.
    """
    runs = network.runs
    for index in range(len(rides) - 1):
        previous, following = rides[index], rides[index + 1]
        if previous[JOURNEY_ID] != following[JOURNEY_ID]:
            continue
        # The passenger alights within the previous vehicle's last run, and boards the next's first.
        first_run = np.searchsorted(runs.offsets, previous[ALIGHTING_CALL], side="right") - 1
        second_run = np.searchsorted(runs.offsets, following[BOARDING_CALL], side="right") - 1
        first_call, end_call = runs.offsets[first_run], runs.offsets[first_run + 1]
        if first_call <= previous[BOARDING_CALL] < end_call:
            first_call = previous[BOARDING_CALL] + 1
        boarding_start, boarding_end = runs.offsets[second_run], runs.offsets[second_run + 1]
        if boarding_start <= following[ALIGHTING_CALL] < boarding_end:
            boarding_end = following[ALIGHTING_CALL]

        best_cost = np.inf
        for alighting in range(first_call, end_call):
            node = runs.node[alighting]
            for edge in range(network.transfer_offsets[node], network.transfer_offsets[node + 1]):
                target, seconds = network.transfer_target[edge], network.transfer_seconds[edge]
                # Among transfers of the minimum time, staying at the platform is the easiest.
                cost = seconds + int(target != node)
                if cost >= best_cost or not runs.can_alight[alighting]:
                    continue
                for boarding in range(boarding_start, boarding_end):
                    if (
                        runs.node[boarding] == target
                        and runs.can_board[boarding]
                        and runs.departure[boarding] >= runs.arrival[alighting] + seconds
                    ):
                        best_cost = cost
                        previous[ALIGHTING_CALL], following[BOARDING_CALL] = alighting, boarding
