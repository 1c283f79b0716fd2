"""Chooses where to change between two vehicles that meet at several stops."""

import numpy as np

from pendlo.routing.timetable import IntColumn
from pendlo.routing.transit.compilation import compile_function
from pendlo.routing.transit.network import Network


@compile_function
def shorten_transfers(network: Network, calls: IntColumn) -> None:
    """Moves each transfer in `calls`, a journey of `search_range`, to the shortest walk.

    The vehicles and the journey's times stay the same.
    """
    runs = network.runs
    for vehicle in range(len(calls) - 1):
        # The passenger alights within the previous vehicle's last run, and boards the next's first.
        first_run = np.searchsorted(runs.offsets, calls[vehicle, 1], side="right") - 1
        second_run = np.searchsorted(runs.offsets, calls[vehicle + 1, 0], side="right") - 1
        first_call, end_call = runs.offsets[first_run], runs.offsets[first_run + 1]
        if first_call <= calls[vehicle, 0] < end_call:
            first_call = calls[vehicle, 0] + 1
        boarding_start, boarding_end = runs.offsets[second_run], runs.offsets[second_run + 1]
        if boarding_start <= calls[vehicle + 1, 1] < boarding_end:
            boarding_end = calls[vehicle + 1, 1]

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
                        calls[vehicle, 1], calls[vehicle + 1, 0] = alighting, boarding
