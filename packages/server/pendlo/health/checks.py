"""One check per dependency of the server."""

from dataclasses import dataclass
from datetime import date, timedelta

from django.core.cache import cache
from django.db import OperationalError, connection, models
from django.utils import timezone

from pendlo.common.errors import ServiceUnavailableError
from pendlo.mail.models import OutgoingEmail
from pendlo.region.active import get_active_region

EXPIRY_WARNING_PERIOD = timedelta(days=14)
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
    redis_result = _check_redis()
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return [CheckResult("database"), redis_result, _check_timetable(), _check_mail()]
    except OperationalError:
        detail = "PostgreSQL is unreachable."
        return [CheckResult("database", HealthStatus.UNAVAILABLE, detail), redis_result]


def get_worst_status(results: list[CheckResult]) -> HealthStatus:
    return max((result.status for result in results), key=list(HealthStatus).index)


def _check_redis() -> CheckResult:
    # The cache reports an outage as a miss.
    cache.set("health", True, timeout=60)
    if cache.get("health"):
        return CheckResult("redis")
    detail = "Redis is unreachable: live updates and background jobs are paused."
    return CheckResult("redis", HealthStatus.DEGRADED, detail)


def _check_timetable() -> CheckResult:
    try:
        feeds = get_active_region().feeds
    except ServiceUnavailableError as error:
        return CheckResult("timetable", HealthStatus.UNAVAILABLE, str(error))
    end_dates: dict[str, date] = {}
    for feed in sorted(feeds, key=lambda feed: feed.end_date):
        end_dates.update(dict.fromkeys(feed.operator_names, feed.end_date))
    warning_date = timezone.localdate() + EXPIRY_WARNING_PERIOD
    warnings = [
        f"The last day of {name} is {end_date}."
        for name, end_date in end_dates.items()
        if end_date < warning_date
    ]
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
