"""Support hours: business days from 07:00 to 18:00, Vienna time."""

from datetime import date, datetime, time, timedelta

from django.utils import timezone

from pendlo.common.business_days import is_business_day

OPENS_AT = time(7)
CLOSES_AT = time(18)


def is_within_support_hours(timestamp: datetime) -> bool:
    local_time = timezone.localtime(timestamp)
    return is_business_day(local_time.date()) and OPENS_AT <= local_time.time() < CLOSES_AT


def get_reply_due_date(created_at: datetime) -> date:
    """Returns the date of `created_at` within support hours, otherwise the next business day."""
    day = timezone.localdate(created_at)
    if is_within_support_hours(created_at):
        return day
    day += timedelta(days=1)
    while not is_business_day(day):
        day += timedelta(days=1)
    return day
