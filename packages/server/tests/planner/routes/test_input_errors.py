"""Invalid requests to the route endpoints."""

import pytest
from rest_framework.test import APIClient

from pendlo.routing.geometry import Point
from tests.helpers.api import get_error

VALID_PARAMETERS = {"from": "48.3,14.28", "to": "48.31,14.3"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("from", ""),
        ("from", "Linz"),
        ("from", "48.3"),
        ("from", "nan,nan"),
        ("to", "91,14"),
        ("to", "48,3,14,3"),
        ("time", "tomorrow"),
        ("time", "9999-12-31T23:59:59Z"),
        ("time", "0001-01-01T00:00:00+14:00"),
        ("timeKind", "later"),
        ("modes", "walk,boat"),
        ("modes", ","),
        ("sort", "price"),
    ],
)
def test_invalid_parameter_is_named(planner, field, value):
    response = planner.api_client.get("/routes", VALID_PARAMETERS | {field: value})

    assert response.status_code == 400
    assert [error["field"] for error in response.json()["fields"]] == [field]


def test_point_outside_the_boundary_is_refused(planner, activate_region):
    activate_region()

    response = planner.request_routes("A", Point(48.21, 16.37))

    assert get_error(response) == (400, "outside_service_area")


def test_request_without_a_token_is_refused():
    assert APIClient().get("/routes", VALID_PARAMETERS).status_code == 401


def test_request_before_the_first_import_is_unavailable(planner):
    response = planner.request_routes("A", "B")

    assert get_error(response) == (503, "region_unavailable")


def test_altered_refresh_token_is_refused(planner, activate_region):
    activate_region()
    [route] = planner.list_routes("A", "B")

    assert planner.request_refresh(f"x{route['refreshToken']}").status_code == 400


def test_refresh_token_of_a_replaced_timetable_has_expired(planner, activate_region):
    activate_region()
    [route] = planner.list_routes("A", "B")
    activate_region()

    response = planner.request_refresh(route["refreshToken"])

    assert get_error(response) == (409, "route_expired")
