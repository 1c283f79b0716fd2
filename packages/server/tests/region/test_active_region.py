"""The region that a server process serves."""

import shutil
from datetime import date

import pytest
from django.db import IntegrityError

from pendlo.common.errors import InvalidInputError, ServiceUnavailableError
from pendlo.region import active
from pendlo.region.active import clear_region_cache, get_active_region
from pendlo.region.models import Dataset
from pendlo.routing.geometry import Point
from tests.factories import UserFactory, create_api_client
from tests.helpers.street_grid import GRID_CENTER
from tests.region.builders import FeedBuilder

VIENNA = Point(48.208, 16.373)


def test_request_without_an_import_gets_503(db):
    response = create_api_client(UserFactory()).get("/region")

    assert response.status_code == 503
    assert "region_unavailable" in response.text


def test_region_endpoint_names_centre_credits_and_validity(activate_region):
    region = activate_region()
    region.dataset.credits = ["Datenquelle: City Transit"]

    response = create_api_client(UserFactory()).get("/region")

    assert response.json() == {
        "version": region.version,
        "center": {"lat": GRID_CENTER.lat, "lon": GRID_CENTER.lon},
        "credits": ["Datenquelle: City Transit"],
        "feeds": [
            {
                "name": "city",
                "operatorNames": ["City Transit"],
                "startDate": "2026-01-01",
                "endDate": "2027-12-31",
            }
        ],
    }


def test_loaded_region_costs_no_query(activate_region, django_assert_num_queries, monkeypatch):
    monkeypatch.setattr(active, "VERSION_CHECK_INTERVAL_SECONDS", 3600)
    region = activate_region()

    with django_assert_num_queries(0):
        assert get_active_region() is region


def test_version_check_keeps_an_unchanged_region(activate_region, monkeypatch):
    monkeypatch.setattr(active, "VERSION_CHECK_INTERVAL_SECONDS", 0)
    region = activate_region()

    assert get_active_region() is region


def test_version_check_notices_a_switch_by_another_process(activate_region, monkeypatch):
    monkeypatch.setattr(active, "VERSION_CHECK_INTERVAL_SECONDS", 0)
    first_region = activate_region()
    activate_region()

    Dataset.objects.update(is_active=False)
    Dataset.objects.filter(version=first_region.version).update(is_active=True)

    assert get_active_region().version == first_region.version


def test_database_allows_one_active_dataset(activate_region):
    activate_region()
    activate_region()

    with pytest.raises(IntegrityError):
        Dataset.objects.update(is_active=True)


def test_missing_files_make_the_region_unavailable(activate_region):
    shutil.rmtree(activate_region().dataset.directory)
    clear_region_cache()

    with pytest.raises(ServiceUnavailableError, match="are missing"):
        get_active_region()


def test_dataset_of_another_osrm_version_is_unavailable(activate_region):
    activate_region()
    Dataset.objects.update(osrm_version="5.0")
    clear_region_cache()

    with pytest.raises(ServiceUnavailableError, match="Import the region again"):
        get_active_region()


def test_point_outside_the_boundary_is_rejected_by_field(activate_region):
    region = activate_region()
    region.require_inside(GRID_CENTER, "from")

    with pytest.raises(InvalidInputError) as error:
        region.require_inside(VIENNA, "to")

    assert (error.value.code, error.value.field) == ("outside_service_area", "to")


@pytest.mark.parametrize(
    ("stop_id", "expected_station_id"),
    [
        ("at:44:41164", "at:44:41164"),
        ("Pat:44:41164", "at:44:41164"),
        ("at:44:41164:0:25", "at:44:41164"),
        ("at:44:41164:0:99", "at:44:41164"),
        ("north", "hub"),
        ("at:44:4116", None),
        ("", None),
    ],
)
def test_station_is_found_by_any_of_its_ids(activate_region, stop_id, expected_station_id):
    feed = FeedBuilder()
    feed.add_stop("at:44:41164:0:25", GRID_CENTER)
    feed.add_stop("hub", GRID_CENTER, location_type=1)
    feed.add_stop("north", GRID_CENTER, parent_station="hub")
    region = activate_region(feed.add_trip("at:44:41164:0:25 08:00, north 08:10"))

    index = region.get_station_index(stop_id)

    assert (None if index is None else region.timetable.stations.id[index]) == expected_station_id


def test_operator_is_uncovered_after_its_last_feed_ends(activate_region):
    city = FeedBuilder("city", "City Transit", end_date=date(2026, 12, 31))
    regional = FeedBuilder("regional", "Postbus", end_date=date(2026, 12, 12))
    region = activate_region(
        city.add_trip("A 08:00, B 08:10"), regional.add_trip("C 08:00, D 08:10")
    )

    assert region.list_uncovered_operators(date(2026, 12, 12)) == []
    assert region.list_uncovered_operators(date(2026, 12, 14)) == ["Postbus"]


def test_next_years_feed_covers_its_operator(activate_region):
    current = FeedBuilder("2026", end_date=date(2026, 12, 12)).add_trip("A 08:00, B 08:10")
    following = FeedBuilder("2027", start_date=date(2026, 12, 13)).add_trip("A 08:05, B 08:15")

    assert activate_region(current, following).list_uncovered_operators(date(2026, 12, 14)) == []
