"""Re-evaluates a planned route with the current live data."""

from dataclasses import dataclass, replace
from itertools import pairwise

from django.utils import timezone

from pendlo.common.choices import Mode
from pendlo.planner.choices import ConnectionStatus
from pendlo.planner.connections import Connection, ConnectionEnd
from pendlo.planner.live_updates import list_boarding_platforms, refresh_live_data
from pendlo.planner.planning import build_route, plan_routes
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.refresh_tokens import StoredEnd, read_refresh_token
from pendlo.planner.ride_combinations import find_ride_feeder
from pendlo.planner.routes import Leg, Route
from pendlo.planner.transit_legs import get_segment_rows
from pendlo.planner.vehicle_combinations import build_vehicle_feeder
from pendlo.routing.transit.search import TripSegment
from pendlo.routing.transit.transfers import MIN_TRANSFER_SECONDS


@dataclass(frozen=True)
class RouteRefresh:
    route: Route
    connection_status: ConnectionStatus
    alternative: Route | None


def refresh_route(context: PlanningContext, refresh_token: str) -> RouteRefresh:
    query, access, segments, egress = read_refresh_token(context.region, refresh_token)
    context = refresh_live_data(
        context, list_boarding_platforms(context.region.timetable, segments)
    )
    connection = Connection(
        _restore_end(context, query, access, is_access=True),
        segments,
        _restore_end(context, query, egress, is_access=False),
    )
    route = build_route(context, query, connection)
    status, failed_index = _check_connection(context, segments, route.legs)
    if access.feeder and not connection.access.feeder:
        status, failed_index = ConnectionStatus.TRIP_CANCELLED, 0
    elif egress.feeder and not connection.egress.feeder:
        status, failed_index = ConnectionStatus.TRIP_CANCELLED, len(route.legs)
    if status == ConnectionStatus.FEASIBLE:
        return RouteRefresh(route, status, alternative=None)
    return RouteRefresh(route, status, _find_alternative(context, query, route, failed_index))


def _restore_end(
    context: PlanningContext, query: RouteQuery, end: StoredEnd, is_access: bool
) -> ConnectionEnd:
    if end.feeder is None:
        return ConnectionEnd(end.location, end.walk_seconds)
    mode, option, offer_id = end.feeder
    if offer_id is None:
        feeder = build_vehicle_feeder(context, query, mode, end.location, option, is_access)
    else:
        feeder = find_ride_feeder(context, query, option.site, offer_id, is_access)
    # Without its ride, what is left of the route begins or ends at the station.
    return ConnectionEnd(end.location if feeder else option.site, end.walk_seconds, feeder)


def _check_connection(
    context: PlanningContext, segments: tuple[TripSegment, ...], legs: list[Leg]
) -> tuple[ConnectionStatus, int]:
    """Returns the status and the index of the first leg that cannot be taken."""
    transit_indexes = [index for index, leg in enumerate(legs) if leg.transit]
    failures = [
        (ConnectionStatus.TRIP_CANCELLED, index)
        for index, leg in enumerate(legs)
        if leg.transit and leg.transit.is_cancelled
    ]
    failures += [
        (ConnectionStatus.TRANSFER_MISSED, index)
        for index, (previous_leg, leg) in enumerate(pairwise(legs), start=1)
        if leg.is_boarded and previous_leg.end > leg.start
    ]
    for (previous, segment), (previous_index, index) in zip(
        pairwise(segments), pairwise(transit_indexes), strict=True
    ):
        gap_seconds = legs[index].start - legs[previous_index].end
        if not segment.stays_on_board and gap_seconds < _get_transfer_seconds(
            context, previous, segment
        ):
            failures.append((ConnectionStatus.TRANSFER_MISSED, index))
    return min(failures, key=lambda failure: failure[1], default=(ConnectionStatus.FEASIBLE, 0))


def _get_transfer_seconds(
    context: PlanningContext, previous: TripSegment, following: TripSegment
) -> int:
    index = context.region.transit_index
    _, alighting_row = get_segment_rows(context.region.timetable, previous)
    boarding_row, _ = get_segment_rows(context.region.timetable, following)
    source, target = index.node_index[[alighting_row, boarding_row]]
    return index.forward_transfers.get_seconds(source, target)


def _find_alternative(
    context: PlanningContext, query: RouteQuery, route: Route, failed_index: int
) -> Route | None:
    """Plans from the origin or, once under way, from the station where the route fails."""
    now = int(timezone.now().timestamp())
    query = replace(query, time=max(now, route.depart_at), is_arrive_by=False)
    taken_legs = [leg for leg in route.legs[:failed_index] if leg.mode != Mode.WALK]
    if taken_legs and now > taken_legs[0].start:
        query = replace(
            query,
            origin=taken_legs[-1].destination,
            time=max(now, taken_legs[-1].end + MIN_TRANSFER_SECONDS),
            modes=frozenset({Mode.TRANSIT, *(leg.mode for leg in route.legs[failed_index:])}),
        )
    routes = [route for route in plan_routes(context, query).routes if route.refresh_token]
    return min(routes, key=lambda route: (route.arrive_at, route.transfers), default=None)
