"""Transit combined with a shared ride to or from a station."""

import math
from collections import defaultdict
from dataclasses import replace
from datetime import datetime
from typing import NamedTuple

from pendlo.planner.connections import Connection
from pendlo.planner.feeder_search import (
    MAX_COMBINATION_COUNT,
    FeederOption,
    get_trip_ends,
    saves_time,
    search_with_feeders,
)
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.ride_routes import build_ride_leg, get_ride_times
from pendlo.planner.ride_search import (
    create_ride_finder,
    get_feeder_window,
    is_ride_at_requested_time,
)
from pendlo.planner.routes import Leg, Route, count_clock_minutes
from pendlo.planner.sites import list_station_groups, select_sites
from pendlo.planner.street_legs import measure_connecting_walk
from pendlo.rides.locations import NamedPoint
from pendlo.rides.matching.matcher import RideMatch
from pendlo.rides.matching.search import RideFinder
from pendlo.routing.geometry import Location, compute_distance
from pendlo.routing.service_days import HOUR_SECONDS
from pendlo.routing.transit.search import Journey

# Straight distances that the ride and the transit part each cover at least.
MIN_RIDE_METERS = 1_500
MIN_TRANSIT_METERS = 1_000
# Time between the car and the platform, beyond the walk: neither waits for the other.
CHANGE_BUFFER_SECONDS = 4 * 60
MAX_CHANGE_WAIT_SECONDS = 30 * 60
# Per direction; each offer costs one transit search.
MAX_OFFER_COUNT = 4


class _Combination(NamedTuple):
    duration_seconds: int
    connection: Connection


def find_ride_combinations(
    context: PlanningContext,
    query: RouteQuery,
    finder: RideFinder,
    plain_journeys: list[Journey],
    direct_rides: list[Route],
) -> list[Connection]:
    """Returns the fastest connections, at most one per offer that does not go all the way."""
    if _has_fast_direct_ride(direct_rides, plain_journeys):
        return []
    direct_offer_ids = {leg.ride_offer_id for route in direct_rides for leg in route.legs}
    combinations = []
    for is_access in (True, False):
        sites = _list_stations(context, query, is_access)
        matches_by_offer: dict[str, list[RideMatch]] = defaultdict(list)
        for match in sorted(_match_rides(finder, query, sites, is_access), key=_rank_match):
            if str(match.offer.id) not in direct_offer_ids:
                matches_by_offer[str(match.offer.id)].append(match)
        for matches in list(matches_by_offer.values())[:MAX_OFFER_COUNT]:
            combinations += _connect_offer(context, query, matches, is_access, plain_journeys)
    combinations.sort(key=lambda combination: combination.duration_seconds)
    return [combination.connection for combination in combinations[:MAX_COMBINATION_COUNT]]


def find_ride_feeder(
    context: PlanningContext, query: RouteQuery, site: Location, offer_id: str, is_access: bool
) -> Leg | None:
    """Returns the offer's current leg to or from `site`, or None if the user cannot take it."""
    for match in _match_rides(create_ride_finder(context, query), query, [site], is_access):
        if str(match.offer.id) == offer_id:
            return build_ride_leg(context, match)
    return None


def _has_fast_direct_ride(direct_rides: list[Route], plain_journeys: list[Journey]) -> bool:
    """Returns whether a ride is at least as fast, door to door, as every plain journey."""
    transit_minutes = [count_clock_minutes(j.departure, j.arrival) for j in plain_journeys]
    return any(ride.duration_min <= min(transit_minutes, default=math.inf) for ride in direct_rides)


def _list_stations(context: PlanningContext, query: RouteQuery, is_access: bool) -> list[Location]:
    """Returns stations for a short ride to the train, and for a long one to the last tram."""
    ride_end, transit_end = (location.point for location in get_trip_ends(query, is_access))
    half_meters = compute_distance(ride_end, transit_end) / 2
    groups = list_station_groups(context.region)
    sites = select_sites(groups, ride_end, transit_end, MIN_RIDE_METERS, half_meters)
    sites += select_sites(groups, transit_end, ride_end, MIN_TRANSIT_METERS, half_meters)
    return [
        site
        for site in dict.fromkeys(sites)
        if compute_distance(ride_end, site.point) >= MIN_RIDE_METERS
    ]


def _match_rides(
    finder: RideFinder, query: RouteQuery, sites: list[Location], is_access: bool
) -> list[RideMatch]:
    find_rides = finder.find_rides_to_stations if is_access else finder.find_rides_from_stations
    stations = [NamedPoint(*site.point, site.name) for site in sites]
    return find_rides(stations, get_feeder_window(query, is_access))


def _rank_match(match: RideMatch) -> tuple[bool, int, datetime]:
    return not match.is_colleague, match.plan.detour_min, match.plan.pickup_at


def _connect_offer(
    context: PlanningContext,
    query: RouteQuery,
    matches: list[RideMatch],
    is_access: bool,
    plain_journeys: list[Journey],
) -> list[_Combination]:
    """Returns the best connection over the offer's stations, or none if that is not worth it."""
    # The search runs away from the ride: forwards from its start, or backwards from its end.
    anchor = get_ride_times(matches[0])[0 if is_access else 1]
    match_by_option = {_build_option(match, anchor, is_access): match for match in matches}
    ride_query = replace(query, time=anchor, is_arrive_by=not is_access)
    results = search_with_feeders(
        context, ride_query, list(match_by_option), is_access, MAX_CHANGE_WAIT_SECONDS
    )
    if not results:
        return []
    result = min(results, key=lambda item: ride_query.rank_journey(item.journey))
    match = match_by_option[result.option]
    pickup_time, dropoff_time = get_ride_times(match)
    departure = pickup_time if is_access else result.journey.departure
    arrival = result.journey.arrival if is_access else dropoff_time
    is_in_time = is_ride_at_requested_time(query, is_access) or (
        0 <= query.get_time_distance(departure, arrival) <= HOUR_SECONDS
    )
    # Most connections fail before the walk to or from the car is added, which needs a street route.
    if not is_in_time or not _saves_time_from_query(query, departure, arrival, plain_journeys):
        return []
    leg = build_ride_leg(context, match)
    if leg is None:
        return []

    streets = context.region.streets
    if is_access:
        departure -= measure_connecting_walk(streets, query.origin.point, leg.origin.point)
    else:
        arrival += measure_connecting_walk(streets, leg.destination.point, query.destination.point)
    if not _saves_time_from_query(query, departure, arrival, plain_journeys):
        return []
    return [_Combination(arrival - departure, result.build_connection(query, leg, is_access))]


def _saves_time_from_query(
    query: RouteQuery, departure: int, arrival: int, plain_journeys: list[Journey]
) -> bool:
    """A ride may leave before the requested time, or arrive after it, but that saves no time."""
    excess_seconds = max(-query.get_time_distance(departure, arrival), 0)
    shift = -excess_seconds if query.is_arrive_by else excess_seconds
    return saves_time(departure + shift, arrival + shift, plain_journeys)


def _build_option(match: RideMatch, anchor: int, is_access: bool) -> FeederOption:
    start, end = get_ride_times(match)
    stop = match.plan.dropoff if is_access else match.plan.pickup
    seconds = end - anchor if is_access else anchor - start
    return FeederOption(Location(stop.name, stop.point), seconds + CHANGE_BUFFER_SECONDS)
