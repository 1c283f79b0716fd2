"""Loads the few offers that a search can match, with one indexed query."""

import math
from collections.abc import Sequence
from datetime import UTC, timedelta
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.db.models.functions import Abs
from django.db.models.lookups import LessThanOrEqual

from pendlo.accounts.models import User
from pendlo.rides import limits
from pendlo.rides.choices import ACTIVE_BOOKING_STATES
from pendlo.rides.matching.criteria import Criteria, TimeWindow
from pendlo.rides.models import Booking, RideOffer
from pendlo.routing.geometry import METERS_PER_DEGREE, Point

# What matching, ride legs and notifications read. Any other field costs a query per offer.
MATCHED_FIELDS = (
    *("origin_lat", "origin_lon", "meeting_point_name", "dest_lat", "dest_lon", "destination_name"),
    *("depart_at", "direct_arrive_at", "flex_min", "distance_meters", "state"),
    *("seats_total", "confirmed_count", "max_detour_min", "confirmed_detour_min"),
    *("driver__display_name", "driver__company__name"),
)


def list_candidates(offers: QuerySet[RideOffer], criteria: Criteria) -> list[RideOffer]:
    ends = min(criteria.starts, criteria.ends, key=len)
    offers = offers.filter(
        _build_time_filter(criteria.window), _build_reach_filter([end.point for end in ends])
    )
    return list(offers.only(*MATCHED_FIELDS).order_by("id"))


def find_active_bookings(user: User, offers: Sequence[RideOffer]) -> dict[UUID, Booking]:
    """Returns the user's bookings by offer id."""
    offers_by_id = {offer.id: offer for offer in offers}
    bookings = {}
    for booking in Booking.objects.filter(passenger=user, state__in=ACTIVE_BOOKING_STATES):
        if booking.offer_id in offers_by_id:
            booking.offer = offers_by_id[booking.offer_id]
            if booking.effective_state in ACTIVE_BOOKING_STATES:
                bookings[booking.offer_id] = booking
    return bookings


def _build_time_filter(window: TimeWindow) -> Q:
    """Selects the offers that are on the road at some time of `window`, by the departure index."""
    flex = timedelta(minutes=limits.MAX_FLEX_MIN if window.adds_flex else 0)
    earliest, latest = window.earliest.astimezone(UTC) - flex, window.latest.astimezone(UTC) + flex
    return Q(
        depart_at__range=(earliest - limits.COMPLETION_DELAY, latest),
        direct_arrive_at__gte=earliest - timedelta(minutes=limits.MAX_DETOUR_MIN),
    )


def _build_reach_filter(points: Sequence[Point]) -> Q:
    """Every stop of a ride is within half of the ride's length of the midpoint of its ends."""
    lats, lons = zip(*points, strict=True)
    length_meters = F("distance_meters") + F("max_detour_min") * limits.DETOUR_METERS_PER_MINUTE
    condition = Q()
    for axis, values, meters_per_degree in (
        ("lat", lats, METERS_PER_DEGREE),
        ("lon", lons, METERS_PER_DEGREE * math.cos(math.radians(max(map(abs, lats))))),
    ):
        # Both sides are doubled, which saves the divisions.
        offset = Abs(F(f"origin_{axis}") + F(f"dest_{axis}") - (min(values) + max(values)))
        margin = (max(values) - min(values)) * meters_per_degree + 2 * limits.MATCH_RADIUS_METERS
        condition &= Q(LessThanOrEqual(offset * meters_per_degree, length_meters + margin))
    return condition
