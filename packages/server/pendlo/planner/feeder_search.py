"""The transit search for a trip that a bike, car or ride begins or ends."""

from typing import NamedTuple

import numpy as np

from pendlo.planner.access import DEFAULT_WALK_SECONDS, find_platform_walks, get_walk_seconds
from pendlo.planner.connections import Connection, ConnectionEnd
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.routes import Leg
from pendlo.planner.transit_legs import get_end_platforms
from pendlo.planner.transit_search import search_window
from pendlo.routing.geometry import Location
from pendlo.routing.transit.search import Journey, PlatformTimes

SITE_WALK_SECONDS = 6 * 60
# Per mode that is combined with transit.
MAX_COMBINATION_COUNT = 2
# A combination has to save this much against every plain transit journey to be worth a change.
MIN_SAVED_SECONDS = 10 * 60


class FeederOption(NamedTuple):
    """A site and the time between it and the trip's end, the walk to the platform excluded."""

    site: Location
    seconds: int


class FeederResult(NamedTuple):
    journey: Journey
    option: FeederOption
    site_walk_seconds: int
    other_walk_seconds: int

    def build_connection(self, query: RouteQuery, feeder: Leg, is_access: bool) -> Connection:
        near_end, far_end = get_trip_ends(query, is_access)
        feeder_end = ConnectionEnd(near_end, self.site_walk_seconds, feeder)
        walk_end = ConnectionEnd(far_end, self.other_walk_seconds)
        access, egress = (feeder_end, walk_end) if is_access else (walk_end, feeder_end)
        return Connection(access, self.journey.segments, egress)


def get_trip_ends(query: RouteQuery, is_access: bool) -> tuple[Location, Location]:
    """Returns the end that the feeder serves, then the other end."""
    return (query.origin, query.destination) if is_access else (query.destination, query.origin)


def search_with_feeders(
    context: PlanningContext,
    query: RouteQuery,
    options: list[FeederOption],
    is_access: bool,
    window_seconds: int,
) -> list[FeederResult]:
    best_by_platform: dict[int, tuple[int, FeederOption]] = {}
    for option in options:
        walks = find_platform_walks(context.region, option.site.point, SITE_WALK_SECONDS)
        for platform, walk in zip(
            walks.platform_index.tolist(), walks.seconds.tolist(), strict=True
        ):
            candidate = (option.seconds + walk, option)
            best_by_platform[platform] = min(best_by_platform.get(platform, candidate), candidate)
    if not best_by_platform:
        return []
    feeder_times = PlatformTimes(
        np.array(list(best_by_platform), dtype=np.int32),
        np.array([seconds for seconds, _ in best_by_platform.values()], dtype=np.int32),
    )
    _, far_end = get_trip_ends(query, is_access)
    walk_times = find_platform_walks(context.region, far_end.point, DEFAULT_WALK_SECONDS)
    access, egress = (feeder_times, walk_times) if is_access else (walk_times, feeder_times)

    results = []
    for journey in search_window(context, query, access, egress, window_seconds):
        first, last = get_end_platforms(context.region.timetable, journey.segments)
        site_platform, other_platform = (first, last) if is_access else (last, first)
        seconds, option = best_by_platform[site_platform]
        other_walk_seconds = get_walk_seconds(walk_times, other_platform)
        results.append(FeederResult(journey, option, seconds - option.seconds, other_walk_seconds))
    return results


def saves_time(departure: int, arrival: int, plain_journeys: list[Journey]) -> bool:
    """Returns whether each plain journey would cost notably more by leaving early or being late."""
    return all(
        max(departure - plain.departure, 0) + max(plain.arrival - arrival, 0) >= MIN_SAVED_SECONDS
        for plain in plain_journeys
    )
