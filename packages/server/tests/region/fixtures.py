"""Fixtures that make a small timetable the active region."""

from dataclasses import replace

import pytest

from pendlo.region import dataset_storage
from pendlo.region.active import clear_region_cache, get_active_region
from pendlo.region.footpaths import build_footpaths
from pendlo.region.models import Dataset
from pendlo.region.osm.extract import extract_osm
from pendlo.region.region import STREETS_DIRECTORY_NAME
from pendlo.routing.streets import OSRM_VERSION
from tests.helpers.street_grid import GRID_CENTER
from tests.region.builders import BOUNDARY, FeedBuilder, merge_builders
from tests.region.search.sample import create_map


@pytest.fixture(autouse=True)
def isolate_datasets(settings, tmp_path):
    """Keeps tests, whose imports prune unknown versions, out of the development datasets."""
    settings.DATASET_DIRECTORY = tmp_path / "datasets"
    clear_region_cache()


@pytest.fixture
def activate_region(db, street_directory, street_router):
    """Returns a function that serves FeedBuilders on the street grid and returns the Region."""

    def activate_feeds(*feeds):
        merged = merge_builders(*feeds or [FeedBuilder().add_trip("A 08:00, B 08:10")])
        footpaths = build_footpaths(merged.timetable.platforms, street_router)
        timetable = replace(merged.timetable, footpaths=footpaths)
        dataset = Dataset(
            version=dataset_storage.create_version(),
            center_lat=GRID_CENTER.lat,
            center_lon=GRID_CENTER.lon,
            osrm_version=OSRM_VERSION,
        )
        dataset_storage.write_dataset_files(dataset, timetable, BOUNDARY)
        (dataset.directory / STREETS_DIRECTORY_NAME).symlink_to(street_directory)
        with dataset_storage.activate_dataset(dataset, merged.feeds):
            pass
        return get_active_region()

    return activate_feeds


@pytest.fixture(scope="session")
def map_features(tmp_path_factory):
    """The addresses, streets and places of the search tests' map."""
    directory = tmp_path_factory.mktemp("map")
    osm_path = create_map().write_file(directory / "map.osm")
    return extract_osm([osm_path], BOUNDARY, directory).features
