"""Headers, error shapes and limits that apply to every endpoint."""

import pytest
import time_machine
from django.test import Client
from rest_framework.throttling import ScopedRateThrottle

from config.parsers import MAX_JSON_BYTES
from tests.accounts.sign_in_flow import request_sign_in
from tests.factories import UserFactory, create_api_client
from tests.helpers.api import get_error


@time_machine.travel("2026-10-13T05:00Z", tick=False)
def test_date_header_carries_the_server_clock(client):
    assert client.get("/me")["Date"] == "Tue, 13 Oct 2026 05:00:00 GMT"


def test_responses_are_not_cacheable(client):
    assert client.get("/me")["Cache-Control"] == "no-store"


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/places/not-a-uuid")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not found.", "fields": []}


def test_unexpected_exception_has_the_error_shape(monkeypatch):
    monkeypatch.setattr("pendlo.health.views.run_checks", lambda: 1 / 0)

    response = Client(raise_request_exception=False).get("/health")

    assert get_error(response) == (500, "server_error")


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        (b"{", 400),
        (b"\xff", 400),
        (b"[]", 400),
        (b"null", 400),
        (b'{"email": "\\ud800@stahl.example"}', 400),
        (b"[" * 5000 + b"]" * 5000, 400),
        (b" " * (MAX_JSON_BYTES + 1), 413),
    ],
    ids=["truncated", "not_utf_8", "array", "null", "surrogate", "deeply_nested", "oversized"],
)
def test_malformed_json_is_refused(client, body, expected_status):
    response = client.post("/auth/requests", body, content_type="application/json")

    assert response.status_code == expected_status


@time_machine.travel("2026-10-13T05:00Z", tick=False)
def test_sign_in_is_rate_limited(monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "sign_in", "1/min")
    request_sign_in("")

    response = request_sign_in("")

    assert (response.status_code, response["Retry-After"]) == (429, "60")


def test_options_request_is_not_allowed(db):
    assert create_api_client(UserFactory()).options("/offers").status_code == 405
