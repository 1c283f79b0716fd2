"""Routes with a shared ride, and the walks to and from the car."""

import math

from pendlo.common.choices import Mode
from pendlo.planner.connections import build_walk_from_vehicle, build_walk_to_vehicle
from pendlo.planner.query import PlanningContext, RouteQuery
from pendlo.planner.ride_search import get_direct_window
from pendlo.planner.routes import Leg, RideDetails, Route
from pendlo.planner.street_legs import find_street_path
from pendlo.rides.choices import Availability
from pendlo.rides.matching.matcher import RideMatch
from pendlo.rides.matching.search import RideFinder
from pendlo.routing.geometry import Location


def find_ride_routes(
    context: PlanningContext, query: RouteQuery, finder: RideFinder
) -> list[Route]:
    matches = finder.find_direct_rides(get_direct_window(query))
    legs = (build_ride_leg(context, match) for match in matches)
    return [
        Route(
            [
                *build_walk_to_vehicle(context, query.origin, leg),
                leg,
                *build_walk_from_vehicle(context, leg, query.destination),
            ]
        )
        for leg in legs
        if leg is not None
    ]


def get_ride_times(match: RideMatch) -> tuple[int, int]:
    """Returns the pickup and drop-off as Unix times, widened to whole minutes."""
    pickup, dropoff = match.plan.pickup_at.timestamp(), match.plan.dropoff_at.timestamp()
    return math.floor(pickup / 60) * 60, math.ceil(dropoff / 60) * 60


def build_ride_leg(context: PlanningContext, match: RideMatch) -> Leg | None:
    """Returns None if the street data no longer connects the pickup and the drop-off."""
    offer, pickup, dropoff = match.offer, match.plan.pickup, match.plan.dropoff
    path = find_street_path(context.region.streets, Mode.CAR, pickup.point, dropoff.point)
    if path is None:
        return None
    start, end = get_ride_times(match)
    return Leg(
        mode=Mode.RIDE,
        origin=Location(pickup.name, pickup.point),
        destination=Location(dropoff.name, dropoff.point),
        start=start,
        end=end,
        distance_meters=path.distance_meters,
        polyline=path.polyline,
        ride_offer_id=str(offer.id),
        ride=RideDetails(
            driver_name=match.driver_name,
            company_name=match.company_name,
            is_colleague=match.is_colleague,
            is_detour=match.plan.is_detour,
            is_confirmed=match.availability == Availability.CONFIRMED,
            seats_left=offer.seats_left,
            booking_closes_at=offer.booking_closes_at,
            occupant_count=match.occupant_count,
        ),
    )
