"""Shortest paths over the ways that one kind of vehicle uses."""

import math
from itertools import pairwise

import numpy as np
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from scipy.spatial import KDTree

from dev.sample_region.model import Station, Way, WayKind
from dev.sample_region.projection import Position


class TrackNetwork:
    def __init__(self, ways: list[Way], cost_factors: dict[WayKind, float]) -> None:
        """Uses the `ways` whose kind is in `cost_factors`, at that cost per meter."""
        costs = {
            ((start[0], start[1]), (end[0], end[1])): math.dist(start, end) * cost_factors[way.kind]
            for way in ways
            if way.kind in cost_factors
            for start, end in pairwise(way.line.coords)
        }
        self._positions = sorted({position for edge in costs for position in edge})
        self._tree = KDTree(self._positions)
        _, nodes = self._tree.query(np.array(list(costs)))
        node_count = len(self._positions)
        self._graph = csr_array(
            (list(costs.values()), tuple(np.transpose(nodes))), shape=(node_count, node_count)
        )

    def find_path(self, origin: Station, destination: Station) -> list[Position]:
        """Returns the path between the vertices nearest to the two stations."""
        _, nodes = self._tree.query([origin.point.coords[0], destination.point.coords[0]])
        start, end = np.asarray(nodes).tolist()
        distances, successors = dijkstra(
            self._graph, directed=False, indices=end, return_predecessors=True
        )
        if math.isinf(distances[start]):
            raise ValueError(f"No way connects {origin.name!r} and {destination.name!r}.")
        path = [start]
        while path[-1] != end:
            path.append(successors[path[-1]])
        return [self._positions[node] for node in path]
