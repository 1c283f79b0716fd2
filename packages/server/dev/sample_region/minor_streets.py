"""Fills the land between the main streets with minor ones, by halving blocks recursively."""

import math
import random
from collections.abc import Callable, Iterator
from itertools import pairwise

import numpy as np
import shapely
from shapely import Geometry, LineString, Polygon

from dev.sample_region.districts import DistrictIndex
from dev.sample_region.model import MAIN_STREET_KINDS, Way, WayKind

RURAL_BLOCK_METERS = 1300
MIN_STREET_METERS = 45
MIN_CURVED_STREET_METERS = 450
# Streets end slightly past the street that they meet, so that rounding never separates the two.
OVERSHOOT_METERS = 2
DANUBE_CLEARANCE_METERS = 150
CLEARANCE_METERS = {WayKind.RIVER: 70, WayKind.MOTORWAY: 45}


def generate_minor_streets(
    ways: list[Way], boundary: Polygon, districts: DistrictIndex
) -> list[Way]:
    generator = random.Random(0)
    land = boundary.difference(_build_barriers(ways))
    main_streets = [way.line for way in ways if way.kind in MAIN_STREET_KINDS]
    railways = [way.line for way in ways if way.kind == WayKind.RAIL]

    def get_urban_block_meters(block: Polygon) -> float:
        return districts.find_nearest(block.centroid).block_meters * generator.uniform(0.8, 1.3)

    rural_lines = [
        line
        for block in _split_area(land, main_streets)
        for line in _subdivide_block(block, lambda _: RURAL_BLOCK_METERS, generator)
    ]
    built_up_land = land.intersection(districts.built_up_area)
    urban_lines = [
        line
        for block in _split_area(built_up_land, main_streets + railways + rural_lines)
        for line in _subdivide_block(block, get_urban_block_meters, generator)
    ]
    # A rural road continues through a built-up area as a residential street.
    urban_lines += _clip_lines(rural_lines, districts.built_up_area)
    rural_lines = _clip_lines(rural_lines, land.difference(districts.built_up_area))
    return [Way(WayKind.RESIDENTIAL, "", line) for line in urban_lines] + [
        Way(WayKind.RURAL, "", line) for line in rural_lines
    ]


def _build_barriers(ways: list[Way]) -> Geometry:
    """Returns the area that no minor street enters: rivers and motorways with their verges."""
    return shapely.union_all(
        [
            way.line.buffer(
                DANUBE_CLEARANCE_METERS if way.name == "Donau" else CLEARANCE_METERS[way.kind],
                quad_segs=2,
            )
            for way in ways
            if way.kind in CLEARANCE_METERS
        ]
    )


def _split_area(area: Geometry, lines: list[LineString]) -> list[Polygon]:
    edges = shapely.get_parts(shapely.union_all([shapely.boundary(area), *lines]))
    faces = shapely.get_parts(shapely.polygonize(edges))
    return list(faces[shapely.contains(area, shapely.point_on_surface(faces))])


def _clip_lines(lines: list[LineString], area: Geometry) -> list[LineString]:
    parts = shapely.get_parts(shapely.intersection(lines, shapely.buffer(area, OVERSHOOT_METERS)))
    return list(parts[shapely.length(parts) > 2 * OVERSHOOT_METERS])


def _subdivide_block(
    block: Polygon, get_block_meters: Callable[[Polygon], float], generator: random.Random
) -> Iterator[LineString]:
    if block.area < 2 * get_block_meters(block) ** 2:
        return
    cut = _build_cut(block, generator)
    for street in _clip_lines([cut], block):
        if street.length >= MIN_STREET_METERS:
            yield street
    for half in _split_area(block, [cut]):
        yield from _subdivide_block(half, get_block_meters, generator)


def _build_cut(block: Polygon, generator: random.Random) -> LineString:
    """Returns a line across the middle of `block`, square or parallel to its longest side."""
    corners = shapely.get_coordinates(block.exterior.simplify(math.sqrt(block.area) / 25))
    start, end = max(pairwise(corners), key=lambda side: math.dist(*side))
    x, y = (end - start) / math.dist(start, end)
    axes = np.array([[x, y], [-y, x]])
    local_corners = shapely.get_coordinates(block.exterior) @ axes.T
    lower, upper = local_corners.min(axis=0), local_corners.max(axis=0)
    long_axis = int(np.argmax(upper - lower))
    short_axis = 1 - long_axis

    width = upper[short_axis] - lower[short_axis]
    is_curved = width >= MIN_CURVED_STREET_METERS
    fractions = np.linspace(-0.51, 0.51, 13 if is_curved else 2)
    vertices = np.tile((lower + upper) / 2, (len(fractions), 1))
    vertices[:, short_axis] += width * fractions
    if is_curved:
        phases = generator.uniform(0, math.tau) + generator.uniform(4, 9) * fractions
        vertices[:, long_axis] += 0.035 * width * np.sin(phases)
    return LineString(vertices @ axes)
