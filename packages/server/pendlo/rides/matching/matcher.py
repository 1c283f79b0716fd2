"""Matches offers against search criteria: by their own ends first, then with a detour."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cache, partial
from itertools import product
from uuid import UUID

from django.db.models import QuerySet

from pendlo.accounts.models import User
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import Availability
from pendlo.rides.matching.candidates import (
    build_ends_filter,
    build_time_filter,
    list_detour_candidate_ids,
)
from pendlo.rides.matching.criteria import Criteria, TripEnd
from pendlo.rides.matching.plans import DetourTable, RidePlan
from pendlo.rides.models import RideOffer
from pendlo.rides.selectors.offers import (
    are_colleagues,
    build_booked_filter,
    find_active_booking,
    get_availability,
    prefetch_bookings,
)
from pendlo.routing.geometry import Point, compute_distance, compute_distances

# When choosing among stops, a minute of the driver's time weighs as much as a minute's walk.
WALK_METERS_PER_MINUTE = 80


@dataclass(frozen=True)
class RideMatch:
    offer: RideOffer
    plan: RidePlan
    availability: Availability
    is_colleague: bool
    # Positions in `Criteria.starts` and `Criteria.ends`.
    start_index: int
    end_index: int

    @property
    def occupant_count(self) -> int:
        """The driver, the confirmed passengers and the person searching."""
        is_counted = self.availability == Availability.CONFIRMED
        return 1 + self.offer.confirmed_count + (0 if is_counted else 1)

    @property
    def is_usable(self) -> bool:
        """The user is confirmed on the ride, or can still get a seat."""
        if self.availability == Availability.REQUESTED:
            return self.offer.seats_left > 0
        return self.availability in (Availability.BOOKABLE, Availability.CONFIRMED)


def match_offers(
    region: Region, user: User, offers: QuerySet[RideOffer], criteria: Criteria
) -> list[RideMatch]:
    """Returns at most one match per offer, start and end, in no particular order."""
    offers = offers.filter(build_time_filter(criteria.window))
    is_booked = build_booked_filter(user)
    nearby_offers = list(offers.filter(build_ends_filter(criteria) | is_booked))
    prefetch_bookings(user, nearby_offers)
    matches = list(_match_own_ends(user, nearby_offers, criteria))

    offers = offers.exclude(is_booked)
    if len(criteria.starts) == len(criteria.ends) == 1:
        offers = offers.exclude(id__in=[match.offer.id for match in matches])
    candidate_ids = list_detour_candidate_ids(offers, criteria)
    if candidate_ids:
        detour_offers = list(offers.filter(id__in=candidate_ids))
        prefetch_bookings(user, detour_offers)
        matched_keys = {_get_key(match) for match in matches}
        detours = _match_detours(region, user, detour_offers, criteria)
        matches += [match for match in detours if _get_key(match) not in matched_keys]
    return matches


def _match_own_ends(
    user: User, offers: Sequence[RideOffer], criteria: Criteria
) -> Iterator[RideMatch]:
    """Applies the radius rule to the offer's ends, or to the stops of the user's own booking."""
    for offer in offers:
        booking = find_active_booking(offer, user)
        plan = RidePlan.from_booking(booking) if booking else RidePlan.from_offer(offer)
        if criteria.window.contains(offer, plan):
            start_indexes = _find_ends_in_radius(criteria.starts, plan.pickup.point)
            end_indexes = _find_ends_in_radius(criteria.ends, plan.dropoff.point)
            for start_index, end_index in product(start_indexes, end_indexes):
                yield _build_match(user, offer, plan, start_index, end_index)


def _match_detours(
    region: Region, user: User, offers: Sequence[RideOffer], criteria: Criteria
) -> list[RideMatch]:
    """Keeps, per offer, start and end, the stops with the least walking and detour."""
    if not offers:
        return []
    pickups = [stop for start in criteria.starts for stop in start.stops]
    dropoffs = [stop for end in criteria.ends for stop in end.stops]
    table = DetourTable(region, offers, pickups, dropoffs)
    measure_meters = cache(compute_distance)
    find_starts = cache(partial(_find_ends_in_radius, criteria.starts))
    find_ends = cache(partial(_find_ends_in_radius, criteria.ends))

    best: dict[tuple[UUID, int, int], tuple[float, RideMatch]] = {}
    for offer_index, pickup_index, dropoff_index in table.iterate_feasible_indexes():
        offer = offers[offer_index]
        plan = table.build_plan(offer_index, pickup_index, dropoff_index)
        if not criteria.window.contains(offer, plan):
            continue
        pickup, dropoff = plan.pickup.point, plan.dropoff.point
        ride_meters = measure_meters(pickup, dropoff)
        for start_index, end_index in product(find_starts(pickup), find_ends(dropoff)):
            walk_meters = measure_meters(criteria.starts[start_index].point, pickup)
            walk_meters += measure_meters(dropoff, criteria.ends[end_index].point)
            if ride_meters < max(walk_meters, limits.MIN_RIDE_DISTANCE_METERS):
                continue
            cost = walk_meters + plan.detour_min * WALK_METERS_PER_MINUTE
            key = (offer.id, start_index, end_index)
            if key not in best or cost < best[key][0]:
                best[key] = (cost, _build_match(user, offer, plan, start_index, end_index))
    return [match for _, match in best.values()]


def _find_ends_in_radius(ends: Sequence[TripEnd], point: Point) -> list[int]:
    lats, lons = zip(*(end.point for end in ends), strict=True)
    distances = compute_distances(lats, lons, point.lat, point.lon)
    return [index for index, end in enumerate(ends) if distances[index] <= end.radius_meters]


def _build_match(
    user: User, offer: RideOffer, plan: RidePlan, start_index: int, end_index: int
) -> RideMatch:
    is_colleague = are_colleagues(user, offer.driver)
    availability = get_availability(offer, user)
    return RideMatch(offer, plan, availability, is_colleague, start_index, end_index)


def _get_key(match: RideMatch) -> tuple[UUID, int, int]:
    return (match.offer.id, match.start_index, match.end_index)
