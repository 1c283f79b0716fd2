"""One check per dependency of the server."""

from dataclasses import dataclass
from datetime import timedelta

from django.core.cache import cache
from django.db import OperationalError, connection, models
from django.utils import timezone

from pendlo.common.errors import ServiceUnavailableError
from pendlo.health.tasks import HEARTBEAT_KEY, HEARTBEAT_LIFETIME_SECONDS
from pendlo.mail.models import OutgoingEmail
from pendlo.region.active import get_active_region

WARNING_DAY_COUNT = 14
MAX_MAIL_DELAY = timedelta(minutes=15)


class HealthStatus(models.TextChoices):
    """Declared in order of severity."""

    OK = "ok"
    DEGRADED = "degraded"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class CheckResult:
    name: str
    status: HealthStatus = HealthStatus.OK
    detail: str = ""


def run_checks() -> list[CheckResult]:
    redis_results = [_check_redis(), _check_jobs()]
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return [CheckResult("database"), *redis_results, _check_timetable(), _check_mail()]
    except OperationalError:
        detail = "PostgreSQL is unreachable."
        return [CheckResult("database", HealthStatus.UNAVAILABLE, detail), *redis_results]


def get_worst_status(results: list[CheckResult]) -> HealthStatus:
    return max((result.status for result in results), key=list(HealthStatus).index)


def _check_redis() -> CheckResult:
    # The cache reports an outage as a miss.
    cache.set("health", True, timeout=60)
    if cache.get("health"):
        return CheckResult("redis")
    detail = "Redis is unreachable: live updates and background jobs are paused."
    return CheckResult("redis", HealthStatus.DEGRADED, detail)


def _check_jobs() -> CheckResult:
    if cache.get(HEARTBEAT_KEY):
        return CheckResult("jobs")
    detail = f"No heartbeat within {HEARTBEAT_LIFETIME_SECONDS} s. Check Celery's worker and beat."
    return CheckResult("jobs", HealthStatus.DEGRADED, detail)


def _check_timetable() -> CheckResult:
    try:
        region = get_active_region()
    except ServiceUnavailableError as error:
        return CheckResult("timetable", HealthStatus.UNAVAILABLE, str(error))
    today = timezone.localdate()
    # Counting down leaves each operator's earliest date.
    uncovered_dates = {
        name: day
        for day in (today + timedelta(days=offset) for offset in range(WARNING_DAY_COUNT, -1, -1))
        for name in region.list_uncovered_operators(day)
    }
    warnings = [f"{name} has no timetable for {day}." for name, day in uncovered_dates.items()]
    status = HealthStatus.DEGRADED if warnings else HealthStatus.OK
    return CheckResult("timetable", status, " ".join(warnings))


def _check_mail() -> CheckResult:
    late_count = OutgoingEmail.objects.filter(
        created_at__lt=timezone.now() - MAX_MAIL_DELAY
    ).count()
    if late_count == 0:
        return CheckResult("mail")
    detail = f"Unsent for over {MAX_MAIL_DELAY}: {late_count}. Check SMTP and the Celery processes."
    return CheckResult("mail", HealthStatus.DEGRADED, detail)
