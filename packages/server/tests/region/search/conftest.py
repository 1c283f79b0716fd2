"""A region with addresses, places and stations, loaded by the importer's OSM step."""

import pytest

from pendlo.region.osm.loading import load_search_rows
from pendlo.region.osm.search_rows import build_search_rows
from tests.factories import create_api_client
from tests.region.builders import BOUNDARY
from tests.region.search.sample import PARK_AND_RIDE_ENTRANCES, create_feed


@pytest.fixture
def region(activate_region, map_features):
    region = activate_region(create_feed())
    rows = build_search_rows(map_features, region.timetable, BOUNDARY, PARK_AND_RIDE_ENTRANCES)
    load_search_rows(region.dataset, rows)
    return region


@pytest.fixture
def client(region, user):
    return create_api_client(user)
