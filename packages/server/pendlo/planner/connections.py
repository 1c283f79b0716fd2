"""A transit journey with its two ends, and the legs that it has under the current live data."""

from dataclasses import dataclass
from itertools import pairwise

from pendlo.common.choices import Mode
from pendlo.planner.query import PlanningContext
from pendlo.planner.routes import Leg
from pendlo.planner.street_legs import build_connecting_walk, measure_connecting_walk, move_leg
from pendlo.planner.transit_legs import build_transit_leg
from pendlo.routing.geometry import Location
from pendlo.routing.transit.search import TripSegment


@dataclass(frozen=True)
class ConnectionEnd:
    """The way between the trip's origin or destination and the nearest platform of the journey."""

    location: Location
    walk_seconds: int
    # A bike, car or ride leg between `location` and the walk. Only a ride's times are fixed.
    feeder: Leg | None = None


@dataclass(frozen=True)
class Connection:
    access: ConnectionEnd
    segments: tuple[TripSegment, ...]
    egress: ConnectionEnd


def build_connection_legs(context: PlanningContext, connection: Connection) -> list[Leg]:
    segments = connection.segments
    continuations = [segment.stays_on_board for segment in segments[1:]] + [False]
    transit_legs = [
        build_transit_leg(context, segment, continues)
        for segment, continues in zip(segments, continuations, strict=True)
    ]
    legs = [*_build_access_legs(context, connection.access, transit_legs[0]), transit_legs[0]]
    for previous, leg in pairwise(transit_legs):
        legs += [*_build_transfer_walk(context, previous, leg), leg]
    return legs + _build_egress_legs(context, connection.egress, transit_legs[-1])


def _build_access_legs(context: PlanningContext, end: ConnectionEnd, first_leg: Leg) -> list[Leg]:
    feeder, walk_start = end.feeder, first_leg.start - end.walk_seconds
    if feeder and feeder.mode == Mode.RIDE:
        walk_start = feeder.end
    elif feeder:
        feeder = move_leg(feeder, walk_start - (feeder.end - feeder.start))
    walk = build_connecting_walk(
        context.region.streets,
        feeder.destination if feeder else end.location,
        first_leg.origin,
        walk_start,
        walk_start + end.walk_seconds,
    )
    return (
        [*build_walk_to_vehicle(context, end.location, feeder), feeder, *walk] if feeder else walk
    )


def _build_egress_legs(context: PlanningContext, end: ConnectionEnd, last_leg: Leg) -> list[Leg]:
    feeder, walk_end = end.feeder, last_leg.end + end.walk_seconds
    if feeder and feeder.mode != Mode.RIDE:
        feeder = move_leg(feeder, walk_end)
    walk = build_connecting_walk(
        context.region.streets,
        last_leg.destination,
        feeder.origin if feeder else end.location,
        last_leg.end,
        walk_end,
    )
    if feeder is None:
        return walk
    return [*walk, feeder, *build_walk_from_vehicle(context, feeder, end.location)]


def build_walk_to_vehicle(context: PlanningContext, origin: Location, leg: Leg) -> list[Leg]:
    streets = context.region.streets
    start = leg.start - measure_connecting_walk(streets, origin.point, leg.origin.point)
    return build_connecting_walk(streets, origin, leg.origin, start, leg.start)


def build_walk_from_vehicle(context: PlanningContext, leg: Leg, destination: Location) -> list[Leg]:
    streets = context.region.streets
    end = leg.end + measure_connecting_walk(streets, leg.destination.point, destination.point)
    return build_connecting_walk(streets, leg.destination, destination, leg.end, end)


def _build_transfer_walk(context: PlanningContext, previous: Leg, following: Leg) -> list[Leg]:
    if not following.is_boarded:
        return []
    streets = context.region.streets
    points = (previous.destination.point, following.origin.point)
    end = previous.end + measure_connecting_walk(streets, *points)
    # A transfer rule or rounding can leave less time than the walk's whole minutes.
    if following.start >= previous.end:
        end = min(end, following.start)
    return build_connecting_walk(streets, previous.destination, following.origin, previous.end, end)
