"""Writes small OSM files."""

from itertools import count

import osmium
from osmium.osm import mutable


class OsmBuilder:
    """Collects OSM objects. Ways that pass through the same (lat, lon) point share a node."""

    def __init__(self, first_id=1):
        self._ids = count(first_id)
        self._way_node_ids = {}
        self._nodes, self._ways, self._relations = [], [], []

    def add_node(self, point, tags):
        node = mutable.Node(id=next(self._ids), location=(point[1], point[0]), tags=tags)
        self._nodes.append(node)
        return node.id

    def add_way_node(self, point, tags):
        """Adds the node that later ways through `point` use."""
        self._way_node_ids[point] = self.add_node(point, tags)
        return self._way_node_ids[point]

    def add_way(self, points, tags):
        for point in points:
            if point not in self._way_node_ids:
                self.add_way_node(point, {})
        node_ids = [self._way_node_ids[point] for point in points]
        self._ways.append(mutable.Way(id=next(self._ids), nodes=node_ids, tags=tags))
        return self._ways[-1].id

    def add_relation(self, members, tags):
        """Each member is a tuple of type ("n" or "w"), id and role."""
        self._relations.append(mutable.Relation(id=next(self._ids), members=members, tags=tags))

    def write_file(self, path):
        with osmium.SimpleWriter(path) as writer:
            for node in self._nodes:
                writer.add_node(node)
            for way in self._ways:
                writer.add_way(way)
            for relation in self._relations:
                writer.add_relation(relation)
        return path
