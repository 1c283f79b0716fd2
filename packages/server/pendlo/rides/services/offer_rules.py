"""The validation and the driving route that offers and series share."""

from collections.abc import Callable, Mapping
from datetime import datetime, timedelta
from functools import cache, partial
from typing import Any

from django.utils import timezone

from pendlo.common.errors import InvalidInputError
from pendlo.region.active import Region
from pendlo.region.selectors import find_meeting_points
from pendlo.region.travel_times import apply_peak_factor
from pendlo.rides import limits
from pendlo.rides.matching.plans import require_ride_distance
from pendlo.rides.models import OfferDetails, RideOffer
from pendlo.routing.geometry import Point, encode_polyline
from pendlo.routing.streets import Profile, StreetRoute

NAME_RADIUS_METERS = 200

type RouteFinder = Callable[[Point, Point], StreetRoute]


def is_departure_allowed(depart_at: datetime) -> bool:
    return depart_at >= timezone.now() + limits.MIN_OFFER_LEAD_TIME


def validate_departure(depart_at: datetime) -> None:
    if not is_departure_allowed(depart_at):
        raise InvalidInputError(
            "departure_too_soon", "departAt must be at least 61 minutes ahead.", field="departAt"
        )
    if depart_at > timezone.now() + limits.MAX_OFFER_LEAD_TIME:
        raise InvalidInputError(
            "departure_too_late",
            f"departAt must be at most {limits.MAX_OFFER_LEAD_TIME.days} days ahead.",
            field="departAt",
        )


def validate_details(region: Region, details: OfferDetails) -> None:
    region.require_inside(details.origin.point, "originLat")
    region.require_inside(details.destination.point, "destLat")
    require_ride_distance(details.origin.point, details.destination.point, field="destLat")
    if details.company_only and details.driver.company_id is None:
        raise InvalidInputError(
            "company_required", "companyOnly needs a driver with a company.", field="companyOnly"
        )


def fill_missing_names(region: Region, details: OfferDetails) -> None:
    if not details.meeting_point_name:
        details.meeting_point_name = _find_public_name(region, details.origin.point)
    if not details.destination_name:
        details.destination_name = _find_public_name(region, details.destination.point)


def create_route_finder(region: Region) -> RouteFinder:
    """Asks the router once per origin and destination, which the days of a series share."""
    return cache(partial(_find_driving_route, region))


def update_route(offer: RideOffer, find_route: RouteFinder) -> None:
    apply_route(offer, find_route(offer.origin.point, offer.destination.point))


def apply_route(offer: RideOffer, route: StreetRoute) -> None:
    seconds = apply_peak_factor(route.duration_seconds, offer.depart_at)
    offer.direct_arrive_at = offer.depart_at + timedelta(seconds=seconds)
    offer.distance_meters = round(route.distance_meters)
    offer.polyline = encode_polyline(route.path)


def assign_changes(details: OfferDetails, values: Mapping[str, Any]) -> dict[str, Any]:
    """Sets `values` on `details` and returns those that differ from before."""
    changes = {name: value for name, value in values.items() if getattr(details, name) != value}
    for name, value in changes.items():
        setattr(details, name, value)
    return changes


def _find_driving_route(region: Region, origin: Point, destination: Point) -> StreetRoute:
    route = region.streets.find_route(Profile.CAR, origin, destination)
    if route is None:
        raise InvalidInputError(
            "no_driving_route", "No road connects the origin and the destination.", field="destLat"
        )
    return route


def _find_public_name(region: Region, point: Point) -> str:
    """Returns no house number, which could be the driver's home."""
    stops = find_meeting_points(region, point, limit=1, max_meters=NAME_RADIUS_METERS)
    name = stops[0].name if stops else region.streets.find_street_name(point, NAME_RADIUS_METERS)
    return (name or f"{point.lat:.4f}, {point.lon:.4f}")[: limits.MAX_NAME_LENGTH]
