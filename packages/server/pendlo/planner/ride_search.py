"""The time windows in which a route may use a ride."""

from datetime import UTC, datetime

from pendlo.common.choices import Mode, TimeKind
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.rides.matching.criteria import TimeWindow
from pendlo.rides.matching.search import RideFinder
from pendlo.routing.service_days import HOUR_SECONDS

# How far from the requested time the ride may lie when transit comes between the two.
RIDE_WINDOW_SECONDS = 2 * HOUR_SECONDS


def create_ride_finder(context: PlanningContext, query: RouteQuery) -> RideFinder:
    windows = [get_direct_window(query)]
    if Mode.TRANSIT in query.modes:
        windows += [get_feeder_window(query, is_access) for is_access in (True, False)]
    points = (query.origin.point, query.destination.point)
    return RideFinder(context.region, context.user, *points, windows)


def get_direct_window(query: RouteQuery) -> TimeWindow:
    return TimeWindow.from_time(query.local_time, query.time_kind)


def get_feeder_window(query: RouteQuery, is_access: bool) -> TimeWindow:
    """Returns the window of a ride before (`is_access`) or after transit."""
    if is_ride_at_requested_time(query, is_access):
        return get_direct_window(query)
    start = query.time - RIDE_WINDOW_SECONDS if query.is_arrive_by else query.time
    return TimeWindow(
        datetime.fromtimestamp(start, UTC),
        datetime.fromtimestamp(start + RIDE_WINDOW_SECONDS, UTC),
        TimeKind.ARRIVE if is_access else TimeKind.DEPART,
    )


def is_ride_at_requested_time(query: RouteQuery, is_access: bool) -> bool:
    return is_access != query.is_arrive_by
