"""Commutes on the real 2026 timetables, checked against the feeds' own rows."""

import zipfile
from datetime import datetime
from itertools import pairwise

import polars as pl
import pytest
from django.db import transaction
from django.test import override_settings

from pendlo.region.active import clear_region_cache
from pendlo.region.importer import import_region
from pendlo.routing.geometry import Point
from tests.factories import UserFactory
from tests.planner.routes.client import RoutesClient
from tests.region.builders import REFERENCE_DATE

pytestmark = [pytest.mark.real_data, pytest.mark.django_db]

COMMUTES = {
    "JKU to voestalpine": (Point(48.3369, 14.3196), Point(48.2806, 14.3331)),
    "Wels to Linz Hauptplatz": (Point(48.1660, 14.0265), Point(48.3059, 14.2864)),
    "Freistadt to Chemiepark": (Point(48.5113, 14.5047), Point(48.2990, 14.3230)),
}


def read_table(path, name):
    with zipfile.ZipFile(path) as archive:
        if name not in archive.namelist():
            return None
        return pl.read_csv(archive.read(name), infer_schema=False)


def list_active_services(path):
    day, services = f"{REFERENCE_DATE:%Y%m%d}", set()
    if (calendar := read_table(path, "calendar.txt")) is not None:
        covers_day = (pl.col("start_date") <= day) & (pl.col("end_date") >= day)
        services = set(calendar.filter(covers_day, tuesday="1")["service_id"])
    exceptions = read_table(path, "calendar_dates.txt").filter(date=day)
    services |= set(exceptions.filter(exception_type="1")["service_id"])
    return services - set(exceptions.filter(exception_type="2")["service_id"])


def read_active_calls(path):
    """Returns the stop times of the reference date with their stops' coordinates."""
    trips = read_table(path, "trips.txt")
    trips = trips.filter(pl.col("service_id").is_in(list_active_services(path)))
    calls = read_table(path, "stop_times.txt").join(trips, on="trip_id")
    return calls.join(read_table(path, "stops.txt"), on="stop_id").select(
        "trip_id",
        "arrival_time",
        "departure_time",
        lat=pl.col("stop_lat").cast(float),
        lon=pl.col("stop_lon").cast(float),
    )


def has_call(calls, trip_id, time_column, timestamp, point):
    is_at_time = pl.col(time_column) == f"{datetime.fromisoformat(timestamp):%H:%M:%S}"
    offset = (pl.col("lat") - point["lat"]).abs() + (pl.col("lon") - point["lon"]).abs()
    return not calls.filter(is_at_time, offset < 1e-3, trip_id=trip_id).is_empty()


@pytest.fixture(scope="module")
def gtfs_paths(real_data_directory):
    return sorted(real_data_directory.glob("upper-austria/*-2026.gtfs.zip"))


@pytest.fixture(scope="module")
def calls(gtfs_paths):
    return pl.concat(read_active_calls(path) for path in gtfs_paths)


@pytest.fixture(scope="module")
def routes_by_commute(gtfs_paths, django_db_setup, django_db_blocker, tmp_path_factory):
    """Imports the region once, plans every commute, and rolls the import back."""
    directory = gtfs_paths[0].parent
    with (
        django_db_blocker.unblock(),
        override_settings(DATASET_DIRECTORY=tmp_path_factory.mktemp("datasets")),
        transaction.atomic(),
    ):
        import_region(
            gtfs_paths=gtfs_paths,
            osm_paths=[directory / "linz-streets-2026.osm.pbf"],
            boundary_path=directory / "state-boundary.geojson",
            reference_date=REFERENCE_DATE,
        )
        clear_region_cache()
        planner = RoutesClient(UserFactory())
        routes = {name: planner.list_routes(*ends, time="06:30") for name, ends in COMMUTES.items()}
        transaction.set_rollback(True)
    return routes


@pytest.fixture(params=COMMUTES)
def routes(request, routes_by_commute):
    return routes_by_commute[request.param]


def test_morning_commute_has_three_routes(routes):
    assert len(routes) >= 3


def test_no_leg_starts_before_the_previous_one_ends(routes):
    for route in routes:
        assert all(leg["end"] <= next_leg["start"] for leg, next_leg in pairwise(route["legs"]))


def test_transit_legs_follow_the_feeds_rows(routes, calls):
    for leg in (leg for route in routes for leg in route["legs"] if leg["transit"]):
        assert has_call(calls, leg["tripId"], "departure_time", leg["start"], leg["fromPoint"])
        assert has_call(calls, leg["tripId"], "arrival_time", leg["end"], leg["toPoint"])
