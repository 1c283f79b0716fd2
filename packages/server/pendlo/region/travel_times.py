"""Adjusts the street router's free-flow car durations to the time of day."""

from datetime import datetime, time
from functools import lru_cache

from django.conf import settings

from pendlo.common.business_days import is_business_day
from pendlo.routing.service_days import TIME_ZONE

PEAK_PERIODS = ((time(6, 30), time(9)), (time(15, 30), time(18, 30)))


def apply_peak_factor(free_flow_seconds: float, at: datetime) -> int:
    """Returns the duration in seconds of a drive that departs or arrives `at` the given time."""
    factor = settings.PEAK_TRAVEL_TIME_FACTOR if is_peak_time(at) else 1.0
    return round(free_flow_seconds * factor)


@lru_cache(maxsize=4096)
def is_peak_time(at: datetime) -> bool:
    local_time = at.astimezone(TIME_ZONE)
    is_in_period = any(start <= local_time.time() < end for start, end in PEAK_PERIODS)
    return is_in_period and is_business_day(local_time.date())
