"""Transit combined with the user's own bike, or with their car through park-and-ride."""

from collections.abc import Callable
from dataclasses import replace
from typing import NamedTuple

import numpy as np

from pendlo.common.choices import Mode
from pendlo.planner.connections import Connection
from pendlo.planner.feeder_search import (
    MAX_COMBINATION_COUNT,
    FeederOption,
    get_trip_ends,
    saves_time,
    search_with_feeders,
)
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.routes import Leg, Route
from pendlo.planner.sites import Sites, list_car_park_groups, list_station_groups, select_sites
from pendlo.planner.street_legs import PROFILES, build_street_leg, compute_travel_seconds
from pendlo.region.active import Region
from pendlo.routing.geometry import Location, compute_distance
from pendlo.routing.service_days import HOUR_SECONDS
from pendlo.routing.transit.search import Journey

HOME_RADIUS_METERS = 500


class CombinationRules(NamedTuple):
    list_sites: Callable[[Region], list[Sites]]
    parking_min: int
    # Straight distances to the site.
    min_meters: int
    max_meters: int
    max_trip_share: float
    # The longest duration worth it, as a multiple of going all the way with that vehicle.
    max_duration_ratio: float


RULES = {
    Mode.BIKE: CombinationRules(list_station_groups, 2, 800, 6_000, 0.5, 1.0),
    Mode.CAR: CombinationRules(list_car_park_groups, 5, 1_500, 40_000, 0.75, 2.5),
}


def find_vehicle_combinations(
    context: PlanningContext,
    query: RouteQuery,
    mode: Mode,
    plain_journeys: list[Journey],
    direct_route: Route | None,
) -> list[Connection]:
    # On the way home, the vehicle waits where it was left in the morning.
    is_access = not _is_homeward(context, query)
    options = _list_options(context, query, mode, is_access)
    max_seconds = (
        direct_route.duration_min * 60 * RULES[mode].max_duration_ratio if direct_route else np.inf
    )
    results = [
        result
        for result in search_with_feeders(context, query, options, is_access, HOUR_SECONDS)
        if result.journey.duration_seconds <= max_seconds
        and saves_time(result.journey.departure, result.journey.arrival, plain_journeys)
    ]
    results.sort(key=lambda result: query.rank_journey(result.journey))

    near_end, _ = get_trip_ends(query, is_access)
    connections = []
    for result in results[:MAX_COMBINATION_COUNT]:
        feeder = build_vehicle_feeder(context, query, mode, near_end, result.option, is_access)
        if feeder is not None:
            connections.append(result.build_connection(query, feeder, is_access))
    return connections


def build_vehicle_feeder(
    context: PlanningContext,
    query: RouteQuery,
    mode: Mode,
    trip_end: Location,
    option: FeederOption,
    is_access: bool,
) -> Leg | None:
    origin, destination = (trip_end, option.site) if is_access else (option.site, trip_end)
    leg = build_street_leg(context.region.streets, mode, origin, destination, query.local_time)
    parking_min = RULES[mode].parking_min if is_access else 0
    return None if leg is None else replace(leg, end=option.seconds, parking_min=parking_min)


def _list_options(
    context: PlanningContext, query: RouteQuery, mode: Mode, is_access: bool
) -> list[FeederOption]:
    rules = RULES[mode]
    near_end, far_end = (location.point for location in get_trip_ends(query, is_access))
    max_meters = min(rules.max_meters, compute_distance(near_end, far_end) * rules.max_trip_share)
    groups = rules.list_sites(context.region)
    sites = select_sites(groups, near_end, far_end, rules.min_meters, max_meters)
    site_points = [site.point for site in sites]
    sources, targets = ([near_end], site_points) if is_access else (site_points, [near_end])
    durations = context.region.streets.measure_durations(PROFILES[mode], sources, targets)
    parking_seconds = rules.parking_min * 60 if is_access else 0
    return [
        FeederOption(
            site, compute_travel_seconds(mode, seconds, query.local_time) + parking_seconds
        )
        for site, seconds in zip(sites, durations.ravel().tolist(), strict=True)
        if np.isfinite(seconds)
    ]


def _is_homeward(context: PlanningContext, query: RouteQuery) -> bool:
    home = context.user.home_place
    if home is None:
        return False
    distance = compute_distance(home.point, query.destination.point)
    return distance <= HOME_RADIUS_METERS
