"""Loads the few offers that a search can match, with one indexed query."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import TypedDict
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.db.models.functions import Abs
from django.db.models.lookups import LessThanOrEqual
from django_stubs_ext import WithAnnotations

from pendlo.accounts.models import User
from pendlo.rides import limits
from pendlo.rides.choices import ACTIVE_BOOKING_STATES
from pendlo.rides.matching.criteria import TimeWindow
from pendlo.rides.models import Booking, RideOffer
from pendlo.routing.geometry import METERS_PER_DEGREE, Point

# What matching, ride legs and notifications read. Any other field costs a query per offer.
MATCHED_FIELDS = (
    *("origin_lat", "origin_lon", "meeting_point_name", "dest_lat", "dest_lon", "destination_name"),
    *("depart_at", "direct_arrive_at", "flex_min", "distance_meters", "state", "driver"),
    *("seats_total", "confirmed_count", "max_detour_min", "confirmed_detour_min"),
)


class DriverFields(TypedDict):
    """Annotations, because a driver and a company object per offer would triple the loading."""

    driver_name: str
    company_id: UUID | None
    company_name: str | None


type CandidateOffer = WithAnnotations[RideOffer, DriverFields]


@dataclass(frozen=True)
class Candidates:
    user: User
    offers: list[CandidateOffer]
    # The user's active bookings, by offer id.
    bookings: dict[UUID, Booking]

    def select_offers(self, window: TimeWindow) -> list[CandidateOffer]:
        """Returns the offers that are on the road at some time of `window`."""
        min_arrival, max_departure = window.compute_offer_bounds()
        return [
            offer
            for offer in self.offers
            if offer.direct_arrive_at >= min_arrival and offer.depart_at <= max_departure
        ]


def load_candidates(
    user: User,
    queryset: QuerySet[RideOffer],
    points: Sequence[Point],
    windows: Sequence[TimeWindow],
) -> Candidates:
    """Covers every search that starts or ends at one of `points`, within one of `windows`."""
    min_arrivals, max_departures = zip(*(w.compute_offer_bounds() for w in windows), strict=True)
    offers = list(
        queryset.filter(
            _build_time_filter(min(min_arrivals), max(max_departures)), _build_reach_filter(points)
        )
        .select_related(None)
        .only(*MATCHED_FIELDS)
        .annotate(
            driver_name=F("driver__display_name"),
            company_id=F("driver__company"),
            company_name=F("driver__company__name"),
        )
        .order_by("id")
    )
    return Candidates(user, offers, _find_active_bookings(user, offers) if offers else {})


def _find_active_bookings(user: User, offers: Sequence[RideOffer]) -> dict[UUID, Booking]:
    offers_by_id = {offer.id: offer for offer in offers}
    bookings = {}
    for booking in Booking.objects.filter(passenger=user, state__in=ACTIVE_BOOKING_STATES):
        if booking.offer_id in offers_by_id:
            booking.offer = offers_by_id[booking.offer_id]
            if booking.effective_state in ACTIVE_BOOKING_STATES:
                bookings[booking.offer_id] = booking
    return bookings


def _build_time_filter(min_arrival: datetime, max_departure: datetime) -> Q:
    """The lower bound of the departure lets the query use the departure index."""
    return Q(
        depart_at__range=(min_arrival - limits.COMPLETION_DELAY, max_departure),
        direct_arrive_at__gte=min_arrival,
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
