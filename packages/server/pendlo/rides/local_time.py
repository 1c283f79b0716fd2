"""Converts local clock times to instants."""

from datetime import UTC, date, datetime, time

from django.utils import timezone


def combine_local_time(day: date, clock_time: time) -> datetime:
    """Returns UTC, so that later arithmetic is right across a clock change."""
    return datetime.combine(day, clock_time, timezone.get_default_timezone()).astimezone(UTC)
