"""Fetches fresh predictions for the stations that a result depends on."""

import time
from collections.abc import Iterable
from dataclasses import replace

from django.utils import timezone

from pendlo.planner.query import PlanningContext
from pendlo.planner.transit_legs import get_segment_rows
from pendlo.realtime.live_data import (
    LIVE_HORIZON_SECONDS,
    MAX_WAIT_SECONDS,
    get_live_data,
    refresh_stations,
)
from pendlo.routing.service_days import HOUR_SECONDS, get_service_day_start
from pendlo.routing.timetable import Timetable
from pendlo.routing.transit.search import TripSegment

MAX_REFRESHED_STATIONS = 8
# A vehicle scheduled this long ago may be late enough to be still on its way.
LOOKBACK_SECONDS = HOUR_SECONDS


def is_live_data_relevant(unix_time: int) -> bool:
    return -LOOKBACK_SECONDS <= unix_time - timezone.now().timestamp() <= LIVE_HORIZON_SECONDS


def list_boarding_platforms(timetable: Timetable, segments: Iterable[TripSegment]) -> list[int]:
    """Returns the platforms of those boardings that are near enough to have predictions."""
    stop_times, platforms = timetable.stop_times, []
    for segment in segments:
        row, _ = get_segment_rows(timetable, segment)
        day_start = get_service_day_start(segment.trip_run.service_date)
        if is_live_data_relevant(day_start + int(stop_times.departure[row])):
            platforms.append(int(stop_times.platform_index[row]))
    return platforms


def refresh_live_data(context: PlanningContext, platform_indexes: list[int]) -> PlanningContext:
    """Returns `context` with fresh data for the first stations that the platforms belong to."""
    if not platform_indexes:
        return context
    stations = context.region.timetable.platforms.station_index[platform_indexes].tolist()
    stations = list(dict.fromkeys(stations))[:MAX_REFRESHED_STATIONS]
    refresh_stations(context.region, stations, time.monotonic() + MAX_WAIT_SECONDS)
    return replace(context, live_data=get_live_data(context.region))
