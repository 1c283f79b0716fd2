"""A square grid of residential streets over Linz, built once per test session."""

import math

import pytest

from pendlo.routing.geometry import EARTH_RADIUS_METERS, Point
from pendlo.routing.streets import StreetRouter, build_street_files
from tests.helpers.osm_files import OsmBuilder

GRID_CENTER = Point(48.3, 14.29)
BLOCK_METERS = 250
GRID_RADIUS_METERS = 8000


def get_grid_point(east_meters, north_meters):
    """Returns the point at an offset from GRID_CENTER; multiples of BLOCK_METERS are junctions."""
    lat_offset = math.degrees(north_meters / EARTH_RADIUS_METERS)
    lon_offset = math.degrees(east_meters / EARTH_RADIUS_METERS)
    lon_offset /= math.cos(math.radians(GRID_CENTER.lat))
    return Point(GRID_CENTER.lat + lat_offset, GRID_CENTER.lon + lon_offset)


def create_street_grid(radius_meters=GRID_RADIUS_METERS):
    builder = OsmBuilder()
    offsets = range(-radius_meters, radius_meters + 1, BLOCK_METERS)
    tags = {"highway": "residential", "maxspeed": "50"}
    for offset in offsets:
        row_tags = tags | {"name": "Row 0"} if offset == 0 else tags
        builder.add_way([get_grid_point(east, offset) for east in offsets], row_tags)
        builder.add_way([get_grid_point(offset, north) for north in offsets], tags)
    return builder


@pytest.fixture(scope="session")
def street_grid_path(tmp_path_factory):
    return create_street_grid().write_file(tmp_path_factory.mktemp("osm") / "grid.osm.pbf")


@pytest.fixture(scope="session")
def street_directory(street_grid_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("streets")
    build_street_files(street_grid_path, directory)
    return directory


@pytest.fixture(scope="session")
def street_router(street_directory):
    return StreetRouter(street_directory)
