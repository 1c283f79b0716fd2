"""Real OSM extracts of several dates and regions."""

import pytest
import shapely

from pendlo.region.geocoding.search import search_places
from pendlo.region.osm.extract import extract_osm
from pendlo.region.osm.loading import load_search_rows
from pendlo.region.osm.search_rows import build_search_rows
from pendlo.routing.geometry import Point
from pendlo.routing.streets import Profile, StreetRouter, build_street_files

pytestmark = pytest.mark.real_data

BOUNDARY = shapely.box(-130, 40, 20, 55)
HAUPTPLATZ = Point(48.3059, 14.2864)
UNIVERSITY = Point(48.3365, 14.3195)


@pytest.mark.parametrize(
    ("file_name", "expected_names"),
    [
        (
            "upper-austria/linz-north-2014.osm.pbf",
            {
                "Landstr. 12, 4020 Linz": "Landstraße 12",
                "altenbergerstr 69": "Altenberger Straße 69",
                "jku": "Johannes-Kepler-Universität Linz",
            },
        ),
        ("other-regions/aachen.osm.pbf", {"templergraben 55": "Templergraben 55"}),
        ("other-regions/portland-central.osm.pbf", {"west burnside": "West Burnside Street"}),
    ],
)
def test_search_finds_real_names(
    real_data_directory, tmp_path, activate_region, file_name, expected_names
):
    region = activate_region()
    extract = extract_osm([real_data_directory / file_name], BOUNDARY, tmp_path)
    rows = build_search_rows(extract.features, region.timetable, BOUNDARY)
    load_search_rows(region.dataset, rows)

    names = {query: search_places(region, query)[0].name for query in expected_names}

    assert names == expected_names


def test_every_profile_crosses_the_danube(real_data_directory, tmp_path):
    path = real_data_directory / "upper-austria/linz-streets-2026.osm.pbf"
    build_street_files(extract_osm([path], BOUNDARY, tmp_path).streets_path, tmp_path / "streets")
    router = StreetRouter(tmp_path / "streets")

    routes = [router.find_route(profile, HAUPTPLATZ, UNIVERSITY) for profile in Profile]

    assert all(4200 < route.distance_meters < 8000 for route in routes)
