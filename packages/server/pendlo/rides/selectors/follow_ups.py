"""The same driver's return trip and next ride, which a passenger can request in one tap."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from pendlo.accounts.models import User
from pendlo.common.errors import ApiError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import Availability, FollowUpKind
from pendlo.rides.matching.plans import RidePlan, plan_ride
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.selectors.offers import (
    find_active_booking,
    get_availability,
    get_offers_of_others,
    prefetch_bookings,
)
from pendlo.routing.geometry import compute_distance

MAX_RETURN_DELAY = timedelta(hours=18)


@dataclass(frozen=True)
class FollowUp:
    kind: FollowUpKind
    offer: RideOffer
    plan: RidePlan
    availability: Availability


def list_follow_ups(region: Region, user: User, booking: Booking) -> list[FollowUp]:
    later_offers = _list_later_offers(user, booking.offer)
    offers_by_kind = {
        kind: offer
        for kind in FollowUpKind
        if (offer := _choose_offer(later_offers, booking.offer, kind))
    }
    prefetch_bookings(user, list(offers_by_kind.values()))
    follow_ups = (
        _plan_follow_up(region, user, booking, kind, offer)
        for kind, offer in offers_by_kind.items()
    )
    return [follow_up for follow_up in follow_ups if follow_up is not None]


def _plan_follow_up(
    region: Region, user: User, booking: Booking, kind: FollowUpKind, offer: RideOffer
) -> FollowUp | None:
    availability = get_availability(offer, user)
    if active_booking := find_active_booking(offer, user):
        return FollowUp(kind, offer, RidePlan.from_booking(active_booking), availability)

    pickup, dropoff = booking.own_pickup, booking.own_dropoff
    if kind == FollowUpKind.RETURN_TRIP:
        pickup, dropoff = dropoff, pickup
    try:
        return FollowUp(kind, offer, plan_ride(region, offer, pickup, dropoff), availability)
    except ApiError:
        return None


def _list_later_offers(user: User, previous: RideOffer) -> list[RideOffer]:
    offers = get_offers_of_others(user).filter(
        driver=previous.driver_id,
        depart_at__gt=max(previous.depart_at, timezone.now() + limits.BOOKING_CUTOFF),
    )
    return list(offers.select_related(None).order_by("depart_at"))


def _choose_offer(
    offers: Sequence[RideOffer], previous: RideOffer, kind: FollowUpKind
) -> RideOffer | None:
    start, end = previous.origin.point, previous.destination.point
    if kind == FollowUpKind.RETURN_TRIP:
        start, end = end, start
        offers = [o for o in offers if o.depart_at <= previous.depart_at + MAX_RETURN_DELAY]
    # The two areas of a short ride would overlap and admit the opposite direction.
    radius_meters = min(limits.MATCH_RADIUS_METERS, compute_distance(start, end) / 3)
    for offer in offers:
        ends = ((offer.origin.point, start), (offer.destination.point, end))
        if all(compute_distance(*pair) <= radius_meters for pair in ends):
            return offer
    return None
