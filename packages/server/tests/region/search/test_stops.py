"""Station search, nearby stations and the stations on the map."""

import pytest

from pendlo.routing.geometry import Point
from tests.helpers.api import format_point
from tests.helpers.street_grid import GRID_CENTER, get_grid_point
from tests.region.search.sample import VIENNA, WELS


def list_nearby(client, point):
    return client.get("/stops/nearby", {"point": format_point(point)}).json()["stops"]


def test_search_lists_stations_only_and_the_nearest_first(client):
    response = client.get("/stops", {"query": "hbf", "proximity": format_point(WELS)})

    assert [stop["id"] for stop in response.json()["stops"]] == ["at:44:4", "at:44:1"]


@pytest.mark.parametrize(
    ("stop_id", "expected_kind"), [("at:44:1", "rail"), ("at:44:2", "tram"), ("at:44:3", "bus")]
)
def test_kind_is_the_highest_ranking_one_that_calls(client, stop_id, expected_kind):
    assert client.get(f"/stops/{stop_id}").json()["kind"] == expected_kind


def test_platform_id_resolves_to_its_station(client):
    assert client.get("/stops/at:44:1:0:2").json()["id"] == "at:44:1"


@pytest.mark.parametrize("stop_id", ["at:44:999", "%00"])
def test_unknown_stop_is_not_found(client, stop_id):
    assert client.get(f"/stops/{stop_id}").status_code == 404


def test_nearby_stations_have_walking_minutes_along_streets(client):
    stops = list_nearby(client, GRID_CENTER)

    assert [(stop["id"], stop["walkMin"]) for stop in stops] == [("at:44:5", 3), ("at:44:2", 6)]
    assert not any(stop["isEstimated"] for stop in stops)


def test_nearby_station_is_listed_once_with_its_nearest_platform(client):
    (stop,) = list_nearby(client, get_grid_point(0, -1500))

    assert stop["walkMeters"] == pytest.approx(400, abs=3)


def test_nearby_walk_outside_the_street_data_is_marked_as_estimated(client):
    (stop,) = list_nearby(client, Point(48.164, 14.0265))

    assert stop["isEstimated"]


def test_no_station_is_near_a_point_outside_the_region(client):
    assert list_nearby(client, VIENNA) == []


def test_visible_stations_lie_in_the_bounding_box_with_the_busiest_first(client):
    corners = [get_grid_point(-500, -500), get_grid_point(500, 500)]

    response = client.get("/stops/visible", {"bbox": ",".join(map(format_point, corners))})

    assert [stop["id"] for stop in response.json()["stops"]] == ["at:44:2", "at:44:5"]


@pytest.mark.parametrize("path", ["/geocode", "/stops", "/stops/x", "/pois", "/favorite-stops"])
def test_endpoint_needs_a_token(client, path):
    client.credentials()

    assert client.get(path).status_code == 401
