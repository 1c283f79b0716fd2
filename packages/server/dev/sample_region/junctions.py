"""Turns loose lines into a connected road network."""

from collections import defaultdict
from dataclasses import replace

import numpy as np
import shapely
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from shapely import LineString, Point, STRtree

from dev.sample_region.model import MAIN_STREET_KINDS, Way, WayKind

MAX_GAP_METERS = 120
# Stops are placed on vertices, so main streets need one at least this often.
MAX_SEGMENT_METERS = 80


def close_gaps(ways: list[Way]) -> list[Way]:
    """Extends each main street that ends just short of another until the two cross."""
    streets = [way for way in ways if way.kind in MAIN_STREET_KINDS]

    def extend_street(street: Way) -> Way:
        others = shapely.MultiLineString([way.line for way in streets if way is not street])
        vertices = shapely.get_coordinates(street.line)
        for _ in ("start", "end"):
            gap = shapely.shortest_line(Point(vertices[-1]), others)
            if 0 < gap.length <= MAX_GAP_METERS:
                start, end = shapely.get_coordinates(gap)
                vertices = np.vstack([vertices, end + (end - start) / gap.length])
            vertices = vertices[::-1]
        return replace(street, line=LineString(vertices))

    return [extend_street(way) if way.kind in MAIN_STREET_KINDS else way for way in ways]


def join_roads(roads: list[Way]) -> list[Way]:
    """Gives crossing roads a common vertex, and drops those outside the largest network."""
    lines = np.array([road.line for road in roads])
    pairs = [
        (first, second)
        for first, second in STRtree(lines).query(lines, predicate="intersects").T
        if first < second and _can_join(roads[first].kind, roads[second].kind)
    ]
    junctions: defaultdict[int, list[list[float]]] = defaultdict(list)
    for first, second in pairs:
        crossings = shapely.get_coordinates(lines[first].intersection(lines[second])).tolist()
        junctions[first] += crossings
        junctions[second] += crossings

    adjacency = coo_array(
        (np.ones(len(pairs)), tuple(np.transpose(pairs))), shape=(len(roads), len(roads))
    )
    _, components = connected_components(adjacency, directed=False)
    return [
        _insert_vertices(roads[index], junctions[index])
        for index in np.flatnonzero(components == np.bincount(components).argmax()).tolist()
    ]


def _can_join(first: WayKind, second: WayKind) -> bool:
    kinds = {first, second}
    return WayKind.MOTORWAY not in kinds or kinds <= {WayKind.MOTORWAY, WayKind.PRIMARY}


def _insert_vertices(road: Way, junctions: list[list[float]]) -> Way:
    """Returns `road` with all vertices in whole meters, so that equal positions are one node."""
    line = road.line.segmentize(MAX_SEGMENT_METERS) if road.kind in MAIN_STREET_KINDS else road.line
    vertices = np.vstack([shapely.get_coordinates(line), junctions])
    order = np.argsort(shapely.line_locate_point(line, shapely.points(vertices)))
    return replace(road, line=shapely.remove_repeated_points(LineString(vertices[order].round())))
