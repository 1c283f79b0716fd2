"""Writes the selected streets of several OSM files as one file for the street router."""

from array import array
from pathlib import Path
from types import TracebackType
from typing import Self

import numpy as np
import osmium
import polars as pl
from osmium.index import LocationTable
from osmium.osm import Relation, Way, mutable

from pendlo.region.osm.errors import OsmError
from pendlo.region.osm.features import Tags

# About 1 km. Two extracts of different dates never differ by that much in one node.
MAX_NODE_OFFSET_DEGREES = 0.01


class StreetWriter:
    """Streams ways to disk and keeps only their nodes in memory.

    osmium's own reference tracking allocates a bit for every possible id, over 1 GB for any
    recent extract.
    """

    def __init__(self, work_directory: Path) -> None:
        self._ways_path = work_directory / "ways.osm.pbf"
        self._way_writer = osmium.SimpleWriter(self._ways_path, overwrite=True)
        self._way_ids: set[int] = set()
        self._pending_node_ids = array("q")
        self._nodes = pl.DataFrame(schema={"id": pl.Int64, "lon": pl.Float64, "lat": pl.Float64})
        self._node_tags: dict[int, Tags] = {}
        self._restrictions: dict[int, mutable.Relation] = {}

    def __enter__(self) -> Self:
        return self

    def __exit__(
        self, *exception: type[BaseException] | BaseException | TracebackType | None
    ) -> None:
        self._way_writer.close()

    @property
    def has_streets(self) -> bool:
        return not self._nodes.is_empty()

    def add_node_tags(self, node_id: int, tags: Tags) -> None:
        self._node_tags.setdefault(node_id, tags)

    def add_way(self, way: Way) -> None:
        """Adds `way` unless an earlier, overlapping file had it."""
        self._pending_node_ids.extend([node.ref for node in way.nodes])
        if way.id not in self._way_ids:
            self._way_ids.add(way.id)
            self._way_writer.add_way(way)

    def add_restriction(self, relation: Relation) -> None:
        members = [(member.type, member.ref, member.role) for member in relation.members]
        if all(ref in self._way_ids for type_, ref, _ in members if type_ == "w"):
            restriction = mutable.Relation(
                id=relation.id, members=members, tags=dict(relation.tags)
            )
            self._restrictions.setdefault(relation.id, restriction)

    def resolve_nodes(self, path: Path, locations: LocationTable) -> None:
        """Looks up the nodes of the ways that were added from `path`."""
        ids, lons, lats = array("q"), array("d"), array("d")
        for node_id in np.unique(self._pending_node_ids).tolist():
            try:
                location = locations.get(node_id)
            except KeyError:
                continue  # The extract clips the way; OSRM skips the missing part.
            ids.append(node_id)
            lons.append(location.lon)
            lats.append(location.lat)
        self._pending_node_ids = array("q")
        nodes = pl.DataFrame(
            {"id": np.asarray(ids), "lon": np.asarray(lons), "lat": np.asarray(lats)}
        )
        self._reject_id_collisions(path, nodes)
        self._nodes = pl.concat([self._nodes, nodes.join(self._nodes, on="id", how="anti")])

    def write_file(self, output_path: Path) -> None:
        self._way_writer.close()
        with osmium.SimpleWriter(output_path, overwrite=True) as writer:
            for node_id, lon, lat in self._nodes.sort("id").iter_rows():
                tags = self._node_tags.get(node_id)
                writer.add_node(mutable.Node(id=node_id, location=(lon, lat), tags=tags))
            osmium.apply(self._ways_path, writer)
            for restriction in self._restrictions.values():
                writer.add_relation(restriction)

    def _reject_id_collisions(self, path: Path, nodes: pl.DataFrame) -> None:
        offset = sum((pl.col(axis) - pl.col(f"{axis}_right")).abs() for axis in ("lat", "lon"))
        collisions = nodes.join(self._nodes, on="id").filter(offset > MAX_NODE_OFFSET_DEGREES)
        if not collisions.is_empty():
            raise OsmError(
                f"{path.name}: node {collisions['id'][0]} has a different position in an earlier "
                "OSM file. All files must use the same ids."
            )
