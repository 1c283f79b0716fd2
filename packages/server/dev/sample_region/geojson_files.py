"""Writes the boundary, and the basemap that the preview's fake map draws."""

import json
from pathlib import Path

from shapely import Polygon

from dev.sample_region.model import District, Way, WayKind
from dev.sample_region.projection import convert_to_lon_lat

BASEMAP_KINDS = {
    WayKind.RIVER: "river",
    WayKind.RAIL: "rail",
    WayKind.MOTORWAY: "motorway",
    WayKind.PRIMARY: "primary",
    WayKind.SECONDARY: "primary",
    WayKind.RESIDENTIAL: "street",
    WayKind.RURAL: "lane",
}


def write_boundary_file(path: Path, boundary: Polygon) -> None:
    ring = [convert_to_lon_lat(position) for position in boundary.exterior.coords]
    _write_features(path, [_build_feature("Polygon", [ring], {})])


def write_basemap_file(path: Path, ways: list[Way], districts: list[District]) -> None:
    line_features = [
        _build_feature(
            "LineString",
            [convert_to_lon_lat(position) for position in way.line.simplify(2).coords],
            {"kind": BASEMAP_KINDS[way.kind], "name": way.name},
        )
        for way in ways
        if way.kind in BASEMAP_KINDS
    ]
    # The map drops colliding labels in file order, so suburbs come last.
    town_features = [
        _build_feature(
            "Point",
            convert_to_lon_lat(district.center.coords[0]),
            {"kind": "town", "name": district.name},
        )
        for district in sorted(districts, key=lambda district: district.kind == "suburb")
    ]
    _write_features(path, line_features + town_features)


def _build_feature(geometry_type: str, coordinates: object, properties: dict[str, str]) -> object:
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def _write_features(path: Path, features: list[object]) -> None:
    path.write_text(json.dumps({"type": "FeatureCollection", "features": features}))
