"""GET /health."""

from datetime import UTC, datetime, timedelta

import pytest
from django.core.cache import cache
from django.utils import timezone

from pendlo.health.tasks import HEARTBEAT_KEY, record_job_heartbeat
from pendlo.mail.models import OutgoingEmail
from pendlo.region.active import clear_region_cache
from tests.region.builders import REFERENCE_DATE, FeedBuilder

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def record_heartbeat(time_machine):
    time_machine.move_to(datetime(2026, 10, 13, 8, tzinfo=UTC))
    record_job_heartbeat()


@pytest.fixture
def serve_feeds(activate_region):
    """Serves one operator's feeds, each given as its first and last day, counted from today."""

    def activate_feeds(*day_ranges):
        feeds = [
            FeedBuilder(
                f"feed{first}",
                start_date=REFERENCE_DATE + timedelta(days=first),
                end_date=REFERENCE_DATE + timedelta(days=last),
            ).add_trip("A 08:00, B 08:10")
            for first, last in day_ranges
        ]
        activate_region(*feeds)

    return activate_feeds


def get_failed_checks(response):
    checks = response.json()["checks"]
    return {check["name"]: check["status"] for check in checks if check["status"] != "ok"}


def test_healthy_server_reports_ok(client, serve_feeds):
    serve_feeds((0, 14))

    response = client.get("/health")

    assert (response.status_code, response.json()["status"]) == (200, "ok")


def test_server_without_a_region_is_unavailable(client):
    clear_region_cache()

    response = client.get("/health")

    assert response.status_code == 503
    assert get_failed_checks(response) == {"timetable": "unavailable"}


def test_expiring_timetable_is_degraded(client, serve_feeds):
    serve_feeds((0, 13))

    response = client.get("/health")

    assert response.status_code == 200
    assert get_failed_checks(response) == {"timetable": "degraded"}


def test_successor_feed_clears_the_expiry_warning(client, serve_feeds):
    serve_feeds((4, 365), (0, 3))

    assert get_failed_checks(client.get("/health")) == {}


def test_unsent_mail_is_degraded(client, serve_feeds):
    serve_feeds((0, 100))
    OutgoingEmail.objects.create(created_at=timezone.now() - timedelta(minutes=16))

    assert get_failed_checks(client.get("/health")) == {"mail": "degraded"}


@pytest.mark.parametrize(
    ("day_ranges", "expected_date"),
    [([(2, 365)], "2026-10-13"), ([(0, 3), (6, 365)], "2026-10-17")],
    ids=["not_yet_valid", "gap_between_feeds"],
)
def test_first_date_without_a_timetable_is_named(client, serve_feeds, day_ranges, expected_date):
    serve_feeds(*day_ranges)

    details = [check["detail"] for check in client.get("/health").json()["checks"]]

    assert f"City Transit has no timetable for {expected_date}." in details


def test_missing_job_heartbeat_is_degraded(client, serve_feeds):
    serve_feeds((0, 100))
    cache.delete(HEARTBEAT_KEY)

    assert get_failed_checks(client.get("/health")) == {"jobs": "degraded"}
