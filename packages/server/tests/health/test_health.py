"""GET /health."""

from datetime import timedelta
from types import SimpleNamespace

import pytest
from django.utils import timezone

from pendlo.mail.models import OutgoingEmail
from pendlo.region.active import clear_region_cache
from pendlo.region.models import Feed

pytestmark = pytest.mark.django_db


@pytest.fixture
def serve_feeds(monkeypatch):
    """Serves a region with one feed of one operator per value of `remaining_days`."""

    def serve(*remaining_days):
        feeds = [
            Feed(operator_names=["Tram"], end_date=timezone.localdate() + timedelta(days=days))
            for days in remaining_days
        ]
        region = SimpleNamespace(feeds=feeds)
        monkeypatch.setattr("pendlo.health.checks.get_active_region", lambda: region)

    return serve


def get_failed_checks(response):
    checks = response.json()["checks"]
    return {check["name"]: check["status"] for check in checks if check["status"] != "ok"}


def test_healthy_server_reports_ok(client, serve_feeds):
    serve_feeds(14)

    response = client.get("/health")

    assert (response.status_code, response.json()["status"]) == (200, "ok")


def test_server_without_a_region_is_unavailable(client):
    clear_region_cache()

    response = client.get("/health")

    assert response.status_code == 503
    assert get_failed_checks(response) == {"timetable": "unavailable"}


def test_expiring_timetable_is_degraded(client, serve_feeds):
    serve_feeds(13)

    response = client.get("/health")

    assert response.status_code == 200
    assert get_failed_checks(response) == {"timetable": "degraded"}


def test_successor_feed_lifts_the_expiry_warning(client, serve_feeds):
    serve_feeds(365, 3)

    assert get_failed_checks(client.get("/health")) == {}


def test_unsent_mail_is_degraded(client, serve_feeds):
    serve_feeds(100)
    OutgoingEmail.objects.create(created_at=timezone.now() - timedelta(minutes=16))

    assert get_failed_checks(client.get("/health")) == {"mail": "degraded"}
