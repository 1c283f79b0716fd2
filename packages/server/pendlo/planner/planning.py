"""Plans a trip by every selected mode and their combinations."""

from collections.abc import Callable
from dataclasses import dataclass

from pendlo.common.choices import Mode
from pendlo.planner.access import DEFAULT_WALK_SECONDS, find_platform_walks
from pendlo.planner.choices import RouteSort
from pendlo.planner.connections import Connection, build_connection_legs
from pendlo.planner.direct_routes import (
    find_direct_routes,
    is_last_resort,
    measure_unselected_minutes,
)
from pendlo.planner.live_updates import (
    is_live_data_relevant,
    list_boarding_platforms,
    refresh_live_data,
)
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.refresh_tokens import create_refresh_token
from pendlo.planner.ride_combinations import find_ride_combinations
from pendlo.planner.ride_routes import find_ride_routes
from pendlo.planner.ride_search import create_ride_finder
from pendlo.planner.routes import Route, count_clock_minutes
from pendlo.planner.transit_search import TransitResult, find_transit_results
from pendlo.planner.vehicle_combinations import find_vehicle_combinations

SORT_KEYS: dict[RouteSort, Callable[[Route], int]] = {
    RouteSort.SUSTAINABILITY: lambda route: route.co2_grams,
    RouteSort.DURATION: lambda route: route.duration_min,
    RouteSort.TRANSFERS: lambda route: route.transfers,
}


@dataclass(frozen=True)
class RoutePlan:
    routes: list[Route]
    best_durations: dict[str, int | None]
    notices: list[dict[str, str]]


def plan_routes(context: PlanningContext, query: RouteQuery) -> RoutePlan:
    direct_routes = find_direct_routes(context, query)
    direct_minutes = measure_unselected_minutes(context, query)
    direct_minutes |= {mode: route.duration_min for mode, route in direct_routes.items()}
    ride_finder = create_ride_finder(context, query) if Mode.RIDE in query.modes else None
    ride_routes = find_ride_routes(context, query, ride_finder) if ride_finder else []
    walk_seconds = direct_minutes[Mode.WALK] * 60
    results = find_transit_results(context, query, walk_seconds)

    routes = list(ride_routes)
    if Mode.TRANSIT in query.modes:
        connections = [result.connection for result in results]
        searched_predictions = context.live_data.predictions
        context = refresh_live_data(context, _list_live_platforms(context, query, connections))
        if context.live_data.predictions is not searched_predictions:
            results = find_transit_results(context, query, walk_seconds)
        connections = _add_vehicle_combinations(context, query, results, direct_routes)
        if ride_finder:
            journeys = [result.journey for result in results]
            connections += find_ride_combinations(
                context, query, ride_finder, journeys, ride_routes
            )
        routes += [build_route(context, query, connection) for connection in connections]
    routes += [route for mode, route in direct_routes.items() if not is_last_resort(mode, route)]

    return RoutePlan(
        routes=_sort_routes(routes or list(direct_routes.values()), query),
        best_durations=_get_best_durations(results, direct_minutes, ride_routes),
        notices=_list_notices(context, query),
    )


def build_route(context: PlanningContext, query: RouteQuery, connection: Connection) -> Route:
    token = create_refresh_token(context.region, query, connection)
    return Route(build_connection_legs(context, connection), token)


def _add_vehicle_combinations(
    context: PlanningContext,
    query: RouteQuery,
    results: list[TransitResult],
    direct_routes: dict[Mode, Route],
) -> list[Connection]:
    """Returns the plain transit connections and those combined with a selected bike or car."""
    journeys = [result.journey for result in results]
    connections = [result.connection for result in results]
    for mode in (Mode.BIKE, Mode.CAR):
        if mode in query.modes:
            direct_route = direct_routes.get(mode)
            connections += find_vehicle_combinations(context, query, mode, journeys, direct_route)
    return connections


def _get_best_durations(
    results: list[TransitResult], direct_minutes: dict[Mode, int], ride_routes: list[Route]
) -> dict[str, int | None]:
    minutes = {mode: [value] for mode, value in direct_minutes.items()}
    minutes[Mode.RIDE] = [route.duration_min for route in ride_routes]
    minutes[Mode.TRANSIT] = [
        count_clock_minutes(result.journey.departure, result.journey.arrival) for result in results
    ]
    return {mode.value: min(minutes.get(mode, []), default=None) for mode in Mode}


def _list_live_platforms(
    context: PlanningContext, query: RouteQuery, connections: list[Connection]
) -> list[int]:
    segments = (segment for connection in connections for segment in connection.segments)
    platforms = list_boarding_platforms(context.region.timetable, segments)
    if is_live_data_relevant(query.time):
        # A late vehicle at the nearest stop is in no result until its delay is known.
        walks = find_platform_walks(context.region, query.origin.point, DEFAULT_WALK_SECONDS)
        platforms.insert(0, int(walks.platform_index[walks.seconds.argmin()]))
    return platforms


def _sort_routes(routes: list[Route], query: RouteQuery) -> list[Route]:
    return sorted(
        routes,
        key=lambda route: (
            SORT_KEYS[query.sort](route),
            route.duration_min,
            abs(query.get_time_distance(route.depart_at, route.arrive_at)),
        ),
    )


def _list_notices(context: PlanningContext, query: RouteQuery) -> list[dict[str, str]]:
    if Mode.TRANSIT not in query.modes:
        return []
    operator_names = context.region.list_uncovered_operators(query.local_time.date())
    return [{"operator_name": name} for name in operator_names]
