"""Converts GTFS service dates to Unix time and finds the trips that run on them."""

from datetime import date, datetime, time
from typing import NamedTuple
from zoneinfo import ZoneInfo

import numpy as np

from pendlo.routing.timetable import BoolColumn, Timetable

TIME_ZONE = ZoneInfo("Europe/Vienna")
HOUR_SECONDS = 3600
DAY_SECONDS = 24 * HOUR_SECONDS


class TripRun(NamedTuple):
    """One trip on one service date."""

    trip_index: int
    service_date: date


def get_service_day_start(service_date: date) -> int:
    """Returns the Unix time that GTFS times count from: local noon minus 12 hours."""
    noon = datetime.combine(service_date, time(12), TIME_ZONE)
    return int(noon.timestamp()) - 12 * HOUR_SECONDS


def list_service_dates(start: int, end: int, latest_stop_time: int) -> list[date]:
    """Returns the service dates whose trips can run between the Unix times `start` and `end`."""
    first_date = datetime.fromtimestamp(start - latest_stop_time - HOUR_SECONDS, TIME_ZONE).date()
    last_date = datetime.fromtimestamp(end + HOUR_SECONDS, TIME_ZONE).date()
    return [
        date.fromordinal(day) for day in range(first_date.toordinal(), last_date.toordinal() + 1)
    ]


def get_active_services(timetable: Timetable, service_date: date) -> BoolColumn:
    """Returns, per service, whether it runs on `service_date`."""
    calendar = timetable.calendar
    day_index = service_date.toordinal() - int(calendar.date_ordinals[0])
    if not 0 <= day_index < len(calendar.date_ordinals):
        return np.zeros(calendar.is_active.shape[1], dtype=np.bool_)
    return np.asarray(calendar.is_active[day_index])
