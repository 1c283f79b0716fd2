"""Cuts OSM files to a boundary, in one streaming pass per file."""

import math
from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

import osmium
import polars as pl
import shapely
from osmium.filter import KeyFilter, TagFilter
from osmium.osm import AREA, NODE, RELATION, WAY, Area, Location, Node, Relation, Way
from shapely.geometry.base import BaseGeometry

from pendlo.region.osm.errors import OsmError
from pendlo.region.osm.features import (
    Feature,
    build_feature_table,
    build_street_feature,
    list_features,
)
from pendlo.region.osm.renumbering import has_negative_ids, renumber_negative_ids
from pendlo.region.osm.street_files import StreetSelection, merge_selections
from pendlo.routing.geometry import METERS_PER_DEGREE, Point

# Over 7 km in Austria: the best route between two points inside may cross the boundary.
MARGIN_DEGREES = 0.1
FEATURE_KEYS = ("name", "addr:housenumber", "amenity")
# The street router reads barriers, signals and crossings from nodes with these keys.
STREET_NODE_KEYS = ("barrier", "highway")
# Ferries are left out: the street router would let them run at any time of day.
STREET_KEYS = ("highway", "public_transport")


class OsmExtract(NamedTuple):
    streets_path: Path
    features: pl.DataFrame  # Rows of Feature, including those in the margin.


def extract_osm(
    osm_paths: Sequence[Path], boundary: BaseGeometry, work_directory: Path
) -> OsmExtract:
    """Reads .osm.pbf and .osm files. `boundary` is in (lon, lat); `work_directory` is scratch."""
    work_directory.mkdir(parents=True, exist_ok=True)
    reader = _OsmReader(boundary.buffer(MARGIN_DEGREES))
    selections = []
    for index, path in enumerate(osm_paths):
        try:
            selections.append(reader.read_file(path, work_directory / str(index)))
        except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
            raise OsmError(f"{path.name}: not a readable OSM file: {error}") from error
    if not reader.street_ids:
        raise OsmError(
            f"{', '.join(path.name for path in osm_paths)}: no street lies inside the "
            "boundary. Nodes must precede the ways."
        )
    streets_path = work_directory / "streets.osm.pbf"
    merge_selections(selections, streets_path)
    return OsmExtract(streets_path, build_feature_table(reader.features))


def _open_source(path: Path, scratch_directory: Path) -> osmium.FileProcessor:
    """Returns the objects that can be streets, turn restrictions or features."""
    source_path = path
    if has_negative_ids(path):
        source_path = scratch_directory / "renumbered.osm.pbf"
        renumber_negative_ids(path, source_path)
    # The positions of all the file's nodes go to disk; the filters run in C++.
    objects = osmium.FileProcessor(source_path)
    objects.with_locations(f"sparse_file_array,{scratch_directory / 'locations'}")
    objects.with_areas(KeyFilter(*FEATURE_KEYS), TagFilter(("type", "multipolygon")))
    for entity_type, tag_filter in (
        (NODE, KeyFilter(*FEATURE_KEYS, *STREET_NODE_KEYS)),
        (WAY, KeyFilter(*STREET_KEYS)),
        (AREA, KeyFilter(*FEATURE_KEYS)),
        (RELATION, TagFilter(("type", "restriction"))),
    ):
        tag_filter.enable_for(entity_type)
        objects.with_filter(tag_filter)
    return objects


class _OsmReader:
    def __init__(self, area: BaseGeometry) -> None:
        shapely.prepare(area)
        self._area = area
        self._west, self._south, self._east, self._north = area.bounds
        self._wkb_factory = osmium.geom.WKBFactory()
        self.street_ids: set[int] = set()
        # Ordered, and without the duplicates of overlapping files.
        self.features: dict[Feature, None] = {}

    def read_file(self, path: Path, scratch_directory: Path) -> StreetSelection:
        scratch_directory.mkdir()
        selection = StreetSelection(path, scratch_directory / "streets.opl")
        with selection.open_writer() as writer:
            for osm_object in _open_source(path, scratch_directory):
                match osm_object:
                    case Node():
                        self._read_node(osm_object, writer)
                    case Way():
                        self._read_street(osm_object, writer)
                    case Area():
                        self._read_area(osm_object)
                    case Relation():
                        self._read_restriction(osm_object, writer)
        return selection

    def _read_node(self, node: Node, writer: osmium.SimpleWriter) -> None:
        if point := self._get_point_in_area(node.location):
            tags = dict(node.tags)
            if not tags.keys().isdisjoint(STREET_NODE_KEYS):
                writer.add_node(node)
            self.features.update(dict.fromkeys(list_features(tags, point)))

    def _read_street(self, way: Way, writer: osmium.SimpleWriter) -> None:
        nodes = way.nodes
        node_count = len(nodes)
        if node_count < 2:
            return
        for index in (node_count // 2, 0, -1):
            if point := self._get_point_in_area(nodes[index].location):
                writer.add_way(way)
                self.street_ids.add(way.id)
                if "name" in way.tags and (feature := build_street_feature(dict(way.tags), point)):
                    self.features[feature] = None
                return

    def _read_restriction(self, relation: Relation, writer: osmium.SimpleWriter) -> None:
        if all(member.ref in self.street_ids for member in relation.members if member.type == "w"):
            writer.add_relation(relation)

    def _read_area(self, area: Area) -> None:
        ring = next(iter(area.outer_rings()), None)
        if ring is None or not self._get_point_in_area(ring[0].location):
            return
        polygon = shapely.from_wkb(self._wkb_factory.create_multipolygon(area))
        lon, lat = shapely.get_coordinates(shapely.point_on_surface(polygon))[0].tolist()
        square_meters = polygon.area * METERS_PER_DEGREE**2 * math.cos(math.radians(lat))
        features = list_features(dict(area.tags), Point(lat, lon), square_meters)
        self.features.update(dict.fromkeys(features))

    def _get_point_in_area(self, location: Location) -> Point | None:
        """Returns `location` if it lies inside the boundary or its margin."""
        if not location.valid():
            return None
        lat, lon = location.lat, location.lon
        is_in_bounds = self._south <= lat <= self._north and self._west <= lon <= self._east
        return (
            Point(lat, lon) if is_in_bounds and shapely.contains_xy(self._area, lon, lat) else None
        )
