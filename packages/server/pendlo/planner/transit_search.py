"""Decides how far in time and on foot the transit search looks."""

from dataclasses import dataclass

from pendlo.planner.access import (
    DEFAULT_WALK_SECONDS,
    find_extended_walks,
    find_platform_walks,
    get_walk_seconds,
)
from pendlo.planner.connections import Connection, ConnectionEnd
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.transit_legs import get_end_platforms
from pendlo.routing.service_days import DAY_SECONDS, HOUR_SECONDS
from pendlo.routing.transit.search import Journey, PlatformTimes, TransitQuery, find_journeys

MIN_JOURNEY_COUNT = 3
NEAR_WINDOW_SECONDS = 3 * HOUR_SECONDS
# A journey slower than twice the direct walk plus this margin is a detour for its own sake.
SLOW_JOURNEY_MARGIN_SECONDS = 5 * 60


@dataclass(frozen=True)
class TransitResult:
    journey: Journey
    connection: Connection

    @property
    def walk_seconds(self) -> int:
        return self.connection.access.walk_seconds + self.connection.egress.walk_seconds


def find_transit_results(
    context: PlanningContext, query: RouteQuery, direct_walk_seconds: int
) -> list[TransitResult]:
    """Returns the first hour's journeys, widened to the nearest three if it holds fewer."""
    max_seconds = 2 * direct_walk_seconds + SLOW_JOURNEY_MARGIN_SECONDS

    def search_journeys(walks: list[PlatformTimes], window_seconds: int) -> list[TransitResult]:
        # A journey with an overnight wait must not keep the search from reaching the morning.
        results = _search_with_walks(context, query, walks, window_seconds)
        return [
            r
            for r in results
            if r.journey.duration_seconds <= max(max_seconds, NEAR_WINDOW_SECONDS)
        ]

    points = (query.origin.point, query.destination.point)
    walks = [find_platform_walks(context.region, point, DEFAULT_WALK_SECONDS) for point in points]
    results = search_journeys(walks, HOUR_SECONDS)
    if not results:
        walks = [find_extended_walks(context.region, point) for point in points]
        results = search_journeys(walks, HOUR_SECONDS)
    if len(results) < MIN_JOURNEY_COUNT:
        results = search_journeys(walks, NEAR_WINDOW_SECONDS) or search_journeys(walks, DAY_SECONDS)
        results.sort(
            key=lambda result: query.get_time_distance(
                result.journey.departure, result.journey.arrival
            )
        )
        results = results[:MIN_JOURNEY_COUNT]
    return [
        result
        for result in results
        if result.walk_seconds < direct_walk_seconds
        and result.journey.duration_seconds <= max_seconds
    ]


def search_window(
    context: PlanningContext,
    query: RouteQuery,
    access: PlatformTimes,
    egress: PlatformTimes,
    window_seconds: int,
) -> list[Journey]:
    """Returns the optimal journeys within `window_seconds` after, or before, the query's time."""
    window_start = query.time - window_seconds if query.is_arrive_by else query.time
    return find_journeys(
        context.region.timetable,
        context.region.transit_index,
        context.live_data.predictions,
        TransitQuery(
            access, egress, window_start, window_start + window_seconds, query.is_arrive_by
        ),
    )


def _search_with_walks(
    context: PlanningContext, query: RouteQuery, walks: list[PlatformTimes], window_seconds: int
) -> list[TransitResult]:
    access, egress = walks
    results = []
    for journey in search_window(context, query, access, egress, window_seconds):
        first_platform, last_platform = get_end_platforms(
            context.region.timetable, journey.segments
        )
        connection = Connection(
            ConnectionEnd(query.origin, get_walk_seconds(access, first_platform)),
            journey.segments,
            ConnectionEnd(query.destination, get_walk_seconds(egress, last_platform)),
        )
        results.append(TransitResult(journey, connection))
    return results
