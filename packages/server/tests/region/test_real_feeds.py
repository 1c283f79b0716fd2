"""The importer on feeds from real publishers."""

import zipfile
from datetime import date

import numpy as np
import pytest
import shapely

from pendlo.region.boundary import read_boundary
from pendlo.region.gtfs.merge import merge_feeds
from pendlo.routing.geometry import compute_distances
from tests.region.builders import REFERENCE_DATE
from tests.region.gtfs.readers import assert_consistent, describe_trips

pytestmark = pytest.mark.real_data

AUSTRIA = shapely.box(9.5, 46.3, 17.2, 49.1)
WESTERN_USA = shapely.box(-125, 32, -110, 49)


@pytest.fixture(scope="module")
def upper_austria(real_data_directory):
    directory = real_data_directory / "upper-austria"
    paths = [directory / f"{name}-2026.gtfs.zip" for name in ("linz-ag", "ooevv", "oebb")]
    return merge_feeds(paths, read_boundary(directory / "state-boundary.geojson"), REFERENCE_DATE)


@pytest.mark.parametrize(
    ("file_name", "boundary", "service_date"),
    [
        ("upper-austria/oebb-2023.gtfs.zip", AUSTRIA, date(2023, 6, 13)),
        ("other-regions/portland-2009.gtfs.zip", WESTERN_USA, date(2009, 10, 13)),
        ("other-regions/gtfs-reference-sample.gtfs.zip", WESTERN_USA, date(2008, 6, 10)),
        ("realtime/gtfs-realtime/ct.zip", WESTERN_USA, date(2023, 11, 7)),
        ("realtime/gtfs-realtime/raba.zip", WESTERN_USA, date(2025, 6, 10)),
    ],
)
def test_feed_loads(real_data_directory, file_name, boundary, service_date):
    timetable = merge_feeds([real_data_directory / file_name], boundary, service_date).timetable

    assert_consistent(timetable)
    assert len(describe_trips(timetable, service_date)) > 100


def test_upper_austria_loads_without_warnings(upper_austria):
    assert_consistent(upper_austria.timetable)
    assert upper_austria.warnings == []


def test_no_city_trip_is_lost(upper_austria, real_data_directory):
    with zipfile.ZipFile(real_data_directory / "upper-austria/linz-ag-2026.gtfs.zip") as archive:
        expected_trip_count = len(archive.read("trips.txt").splitlines()) - 1

    assert upper_austria.feeds[0].trip_count == expected_trip_count


def test_linz_hauptbahnhof_joins_trams_buses_and_trains(upper_austria):
    timetable = upper_austria.timetable
    station_index = timetable.stations.id.tolist().index("at:44:41164")
    line_indexes = np.repeat(timetable.trips.line_index, np.diff(timetable.trips.offsets))
    station_indexes = timetable.platforms.station_index[timetable.stop_times.platform_index]

    vehicle_kinds = timetable.lines.vehicle_kind[line_indexes[station_indexes == station_index]]

    assert timetable.stations.name[station_index] == "Linz/Donau Hauptbahnhof"
    assert set(vehicle_kinds) == {"bus", "tram", "rail"}


def test_shapes_pass_their_stops(upper_austria):
    timetable = upper_austria.timetable
    platform_indexes = timetable.stop_times.platform_index
    shape_lat, shape_lon = timetable.shape_points[timetable.stop_times.shape_point_index].T

    distances = compute_distances(
        shape_lat,
        shape_lon,
        timetable.platforms.lat[platform_indexes],
        timetable.platforms.lon[platform_indexes],
    )

    assert distances.max() < 50
