"""Turns footpaths and transfer rules into a graph of transfer nodes.

A node is a platform, split further by line or trip wherever a transfer rule names one. The time
between two nodes then never depends on the vehicle, which keeps RAPTOR's per-node labels exact.
"""

from collections import defaultdict
from dataclasses import dataclass
from itertools import product
from typing import NamedTuple

import numpy as np

from pendlo.routing.columns import pack_keys
from pendlo.routing.timetable import FORBIDDEN_TRANSFER, NO_INDEX, IntColumn, Timetable

MIN_TRANSFER_SECONDS = 120

type TransferTimes = dict[tuple[int, int], int]


@dataclass(frozen=True, eq=False)
class Nodes:
    platform_index: IntColumn
    line_index: IntColumn
    trip_index: IntColumn


@dataclass(frozen=True, eq=False)
class TransferGraph:
    """Node i has the edges `offsets[i]:offsets[i + 1]`."""

    offsets: IntColumn
    target_node: IntColumn
    seconds: IntColumn

    def get_seconds(self, source: int, target: int) -> int:
        """Returns the duration of an existing edge."""
        edges = slice(self.offsets[source], self.offsets[source + 1])
        return int(self.seconds[edges][self.target_node[edges] == target][0])


class RuleSide(NamedTuple):
    platform_index: int
    line_index: int
    trip_index: int

    def get_specificity(self) -> int:
        """Weights the sides so that their sum ranks rules as the GTFS reference does."""
        if self.trip_index != NO_INDEX:
            return 3
        return 1 if self.line_index != NO_INDEX else 0


class Rule(NamedTuple):
    source: RuleSide
    target: RuleSide
    seconds: int

    def get_precedence(self) -> tuple[int, bool, int]:
        """The most specific rule wins, and among equally specific ones the strictest."""
        specificity = self.source.get_specificity() + self.target.get_specificity()
        return specificity, self.seconds == FORBIDDEN_TRANSFER, self.seconds


def assign_nodes(timetable: Timetable) -> tuple[Nodes, IntColumn]:
    """Returns the nodes and each stop time's node index."""
    trips, rules = timetable.trips, timetable.transfer_rules
    platform = timetable.stop_times.platform_index
    trip = np.repeat(np.arange(len(trips.line_index), dtype=np.int32), np.diff(trips.offsets))
    line = trips.line_index[trip]

    rule_platforms = np.concatenate([rules.from_platform_index, rules.to_platform_index])
    rule_lines = np.concatenate([rules.from_line_index, rules.to_line_index])
    rule_trips = np.concatenate([rules.from_trip_index, rules.to_trip_index])
    is_trip_named = np.isin(pack_keys(platform, trip), pack_keys(rule_platforms, rule_trips))
    is_line_named = np.isin(pack_keys(platform, line), pack_keys(rule_platforms, rule_lines))

    node_trip = np.where(is_trip_named, trip, NO_INDEX)
    node_line = np.where(is_trip_named | is_line_named, line, NO_INDEX)
    # A trip determines its line, so one number identifies the split: trips follow the lines.
    split = np.where(is_trip_named, len(timetable.lines.name) + trip, node_line)
    _, first_use, node_index = np.unique(
        pack_keys(platform, split), return_index=True, return_inverse=True
    )
    nodes = Nodes(platform[first_use], node_line[first_use], node_trip[first_use])
    return nodes, node_index.astype(np.int32)


def compute_transfer_times(timetable: Timetable, nodes: Nodes) -> TransferTimes:
    """Returns the seconds from node to node for every permitted transfer."""
    nodes_by_platform: dict[int, list[int]] = defaultdict(list)
    for node, platform in enumerate(nodes.platform_index.tolist()):
        nodes_by_platform[platform].append(node)

    def list_matching_nodes(side: RuleSide) -> list[int]:
        return [
            node
            for node in nodes_by_platform[side.platform_index]
            if side.line_index in (NO_INDEX, nodes.line_index[node])
            and side.trip_index in (NO_INDEX, nodes.trip_index[node])
        ]

    footpaths = timetable.footpaths
    walks = [(platform, platform, 0) for platform in nodes_by_platform]
    walks += zip(
        footpaths.from_platform_index.tolist(),
        footpaths.to_platform_index.tolist(),
        footpaths.seconds.tolist(),
        strict=True,
    )
    times = {
        pair: max(seconds, MIN_TRANSFER_SECONDS)
        for source, target, seconds in walks
        for pair in product(nodes_by_platform[source], nodes_by_platform[target])
    }
    for rule in sorted(_list_rules(timetable), key=Rule.get_precedence):
        for pair in product(list_matching_nodes(rule.source), list_matching_nodes(rule.target)):
            times[pair] = rule.seconds
    return {pair: seconds for pair, seconds in times.items() if seconds != FORBIDDEN_TRANSFER}


def build_transfer_graph(times: TransferTimes, node_count: int) -> TransferGraph:
    """Sorts each node's edges by duration, so that the search can stop at the first too long."""
    edges = sorted((source, seconds, target) for (source, target), seconds in times.items())
    source, seconds, target = np.array(edges, dtype=np.int32).reshape(-1, 3).T.copy()
    offsets = np.searchsorted(source, np.arange(node_count + 1)).astype(np.int32)
    # Read-only like a loaded dataset's, for which Numba would otherwise compile the search again.
    for column in (offsets, target, seconds):
        column.setflags(write=False)
    return TransferGraph(offsets, target, seconds)


def _list_rules(timetable: Timetable) -> list[Rule]:
    rules = timetable.transfer_rules
    sources = np.column_stack(
        [rules.from_platform_index, rules.from_line_index, rules.from_trip_index]
    )
    targets = np.column_stack([rules.to_platform_index, rules.to_line_index, rules.to_trip_index])
    rows = zip(sources.tolist(), targets.tolist(), rules.seconds.tolist(), strict=True)
    return [Rule(RuleSide(*source), RuleSide(*target), seconds) for source, target, seconds in rows]
