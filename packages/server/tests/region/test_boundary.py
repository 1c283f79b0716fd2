"""Reading the boundary file."""

import json

import pytest
import shapely
from shapely.geometry import mapping

from pendlo.region.boundary import read_boundary
from pendlo.region.errors import RegionImportError


def test_polygons_of_all_features_are_united(tmp_path):
    geometries = [shapely.box(14, 48, 15, 49), shapely.box(15, 48, 16, 49), shapely.Point(0, 0)]
    features = [
        {"type": "Feature", "properties": {}, "geometry": mapping(geometry)}
        for geometry in geometries
    ]
    path = tmp_path / "districts.geojson"
    path.write_text(json.dumps({"type": "FeatureCollection", "features": features}), "utf-8-sig")

    assert read_boundary(path).equals(shapely.box(14, 48, 16, 49))


@pytest.mark.parametrize(
    ("content", "expected_cause"),
    [
        ("<html>", "cannot be read as GeoJSON"),
        (shapely.to_geojson(shapely.Point(14, 48)), "holds no polygon"),
        (shapely.to_geojson(shapely.box(4e5, 4e5, 5e5, 5e5)), "expected WGS 84"),
    ],
)
def test_unusable_boundary_is_rejected(tmp_path, content, expected_cause):
    path = tmp_path / "state.geojson"
    path.write_text(content)

    with pytest.raises(RegionImportError, match=f"state.geojson: {expected_cause}"):
        read_boundary(path)
