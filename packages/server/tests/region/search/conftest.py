"""A region with addresses, places and stations, loaded by the importer's OSM step."""

import pytest

from pendlo.region.osm.extract import extract_osm
from pendlo.region.osm.loading import load_search_rows
from tests.factories import create_api_client
from tests.region.builders import BOUNDARY
from tests.region.search.sample import PARK_AND_RIDE_ENTRANCES, create_feed, create_map


@pytest.fixture(scope="session")
def features(tmp_path_factory):
    directory = tmp_path_factory.mktemp("search")
    return extract_osm(
        [create_map().write_file(directory / "map.osm")], BOUNDARY, directory
    ).features


@pytest.fixture
def region(activate_region, features):
    region = activate_region(create_feed())
    load_search_rows(region.dataset, features, region.timetable, BOUNDARY, PARK_AND_RIDE_ENTRANCES)
    return region


@pytest.fixture
def client(region, user):
    return create_api_client(user)
