"""Builds the complete way network from the sources."""

from dataclasses import replace
from itertools import pairwise

import numpy as np
import shapely
from scipy.interpolate import PchipInterpolator

from dev.sample_region.addresses import name_minor_streets
from dev.sample_region.districts import DistrictIndex
from dev.sample_region.junctions import close_gaps, join_roads
from dev.sample_region.minor_streets import generate_minor_streets
from dev.sample_region.model import ROAD_KINDS, Sources, Way

MIN_CURVED_WAY_METERS = 2500
CURVE_SEGMENT_COUNT = 6


def build_ways(sources: Sources, districts: DistrictIndex) -> list[Way]:
    """Returns the rivers, the tracks and the connected roads, the generated ones included."""
    ways = close_gaps([_round_corners(way) for way in sources.ways])
    ways += generate_minor_streets(ways, sources.boundary, districts)
    roads = join_roads([way for way in ways if way.kind in ROAD_KINDS])
    return [
        *(way for way in ways if way.kind not in ROAD_KINDS),
        *name_minor_streets(roads, sources.street_names, districts),
    ]


def _round_corners(way: Way) -> Way:
    """Returns a long way as a curve through its vertices."""
    if way.line.length < MIN_CURVED_WAY_METERS:
        return way
    vertices = shapely.get_coordinates(way.line)
    distances = [way.line.project(shapely.Point(vertex)) for vertex in vertices]
    samples = np.unique([np.linspace(*span, CURVE_SEGMENT_COUNT) for span in pairwise(distances)])
    curve = np.column_stack([PchipInterpolator(distances, axis)(samples) for axis in vertices.T])
    return replace(way, line=shapely.LineString(curve.round()))
