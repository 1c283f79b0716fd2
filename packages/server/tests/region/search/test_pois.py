"""Car parks, taxi stands and meeting points."""

import pytest

from pendlo.region import selectors
from pendlo.region.selectors import (
    find_meeting_point,
    find_meeting_points,
    list_park_and_ride_sites,
)
from tests.helpers.api import get_field_error
from tests.helpers.street_grid import GRID_CENTER, get_grid_point
from tests.region.search.sample import VIENNA

LINZ_BOX = "48.25,14.2,48.4,14.4"


def list_names(client, **parameters):
    return [poi["name"] for poi in client.get("/pois", parameters).json()["pois"]]


def test_kind_selects_a_layer(client):
    assert list_names(client, bbox=LINZ_BOX, kind="taxi") == ["Taxi Bahnhof"]


def test_unnamed_car_park_is_named_after_its_street(client):
    assert list_names(client, bbox="48.29,14.32,48.31,14.34") == ["Parkplatz Wiener Straße"]


def test_limit_keeps_park_and_ride_sites_and_then_the_most_central(client, monkeypatch):
    monkeypatch.setattr(selectors, "MAX_POI_COUNT", 2)

    assert list_names(client, bbox="48.2,14.2,48.4,14.38") == ["P+R Nord", "Taxi Bahnhof"]


@pytest.mark.parametrize(
    "bbox", ["", "48,14", "48,14,49", "48,14,49,15,1", "49,14,48,15", "48,14,nan,15", "a,b,c,d"]
)
def test_invalid_bounding_box_is_named(client, bbox):
    response = client.get("/pois", {"bbox": bbox})

    assert get_field_error(response) == (400, "bbox")


def test_park_and_ride_sites_come_once_each_from_the_map_and_the_timetable(region):
    assert list_park_and_ride_sites(region).names == ["P+R Wels Hbf", "P+R Nord"]


@pytest.mark.parametrize(
    ("home", "expected_name"),
    [
        (get_grid_point(2900, 300), "Parkplatz Wiener Straße"),
        (get_grid_point(100, -900), "Linz/Donau Hauptbahnhof"),
    ],
)
def test_meeting_point_is_the_nearest_station_or_car_park(region, home, expected_name):
    assert find_meeting_point(region, home).name == expected_name


def test_no_meeting_point_far_from_the_region(region):
    assert find_meeting_point(region, VIENNA) is None


def test_meeting_points_are_limited_by_distance(region):
    meeting_points = find_meeting_points(region, GRID_CENTER, limit=3, max_meters=500)

    assert [name for name, _ in meeting_points] == ["Linz/Donau St. Josef", "Linz/Donau Hauptplatz"]


def test_repeated_lookups_need_no_query(region, django_assert_num_queries):
    find_meeting_point(region, GRID_CENTER)
    list_park_and_ride_sites(region)

    with django_assert_num_queries(0):
        find_meeting_point(region, GRID_CENTER)
        list_park_and_ride_sites(region)
