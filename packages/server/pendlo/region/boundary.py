"""Reads the service area's outline."""

from pathlib import Path

import shapely
from shapely.errors import ShapelyError
from shapely.geometry.base import BaseGeometry

from pendlo.region.errors import RegionImportError

WORLD = shapely.box(-180, -90, 180, 90)


def read_boundary(path: Path) -> BaseGeometry:
    """Returns the union of the polygons in a GeoJSON file, in longitude and latitude."""
    try:
        geometry = shapely.make_valid(shapely.from_geojson(path.read_text(encoding="utf-8-sig")))
    except (OSError, UnicodeDecodeError, ShapelyError) as error:
        raise RegionImportError(f"{path.name}: cannot be read as GeoJSON ({error}).") from error
    boundary = shapely.union_all([part for part in shapely.get_parts(geometry) if part.area > 0])
    if boundary.is_empty:
        raise RegionImportError(f"{path.name}: holds no polygon.")
    if not WORLD.covers(boundary):
        raise RegionImportError(f"{path.name}: expected WGS 84 longitudes and latitudes.")
    return boundary
