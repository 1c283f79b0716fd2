"""Routes that go all the way on foot, by bike or by car."""

from pendlo.common.choices import Mode
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.routes import Route
from pendlo.planner.street_legs import build_street_leg, measure_street_seconds, move_leg
from pendlo.routing.geometry import compute_distance

MIN_VEHICLE_TRIP_METERS = 100
# A longer route is listed only when nothing else is.
MAX_COMFORTABLE_MINUTES = {Mode.WALK: 60, Mode.BIKE: 90}


def find_direct_routes(context: PlanningContext, query: RouteQuery) -> dict[Mode, Route]:
    """Returns the route of every selected street mode that has one."""
    routes = {}
    for mode in _list_street_modes(query):
        if mode not in query.modes:
            continue
        leg = build_street_leg(
            context.region.streets, mode, query.origin, query.destination, query.local_time
        )
        if leg is not None:
            start = query.time - leg.end if query.is_arrive_by else query.time
            routes[mode] = Route([move_leg(leg, start)])
    return routes


def measure_unselected_minutes(context: PlanningContext, query: RouteQuery) -> dict[Mode, int]:
    """Returns the duration of every other street mode that has a route."""
    streets, start, end = context.region.streets, query.origin.point, query.destination.point
    return {
        mode: seconds // 60
        for mode in _list_street_modes(query)
        if mode not in query.modes
        and (seconds := measure_street_seconds(streets, mode, start, end, query.local_time))
    }


def is_last_resort(mode: Mode, route: Route) -> bool:
    return mode in MAX_COMFORTABLE_MINUTES and route.duration_min > MAX_COMFORTABLE_MINUTES[mode]


def _list_street_modes(query: RouteQuery) -> list[Mode]:
    if compute_distance(query.origin.point, query.destination.point) < MIN_VEHICLE_TRIP_METERS:
        return [Mode.WALK]
    return [Mode.WALK, Mode.BIKE, Mode.CAR]
