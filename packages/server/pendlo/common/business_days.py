"""Austria's public holidays and business days."""

from datetime import date
from functools import cache

import holidays


def is_public_holiday(day: date) -> bool:
    return day in _get_public_holidays(day.year)


def is_business_day(day: date) -> bool:
    return day.isoweekday() <= 5 and not is_public_holiday(day)


@cache
def _get_public_holidays(year: int) -> frozenset[date]:
    """A shared `holidays` object fills each year lazily, and other threads would see it empty."""
    return frozenset(holidays.country_holidays("AT", years=year))
