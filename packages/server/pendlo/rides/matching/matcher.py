"""Matches offers against search criteria: by their own ends first, then with a detour."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass
from itertools import product
from uuid import UUID

import numpy as np
from django.db.models import QuerySet

from pendlo.accounts.models import User
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import Availability
from pendlo.rides.matching.candidates import CandidateOffer, Candidates, load_candidates
from pendlo.rides.matching.criteria import Criteria, TripEnd
from pendlo.rides.matching.drive_index import look_up_stop_drives
from pendlo.rides.matching.plans import DetourTable, RidePlan, get_peak_factor
from pendlo.rides.matching.stop_options import StopOptions
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.selectors.offers import derive_availability
from pendlo.routing.geometry import Point, compute_distance
from pendlo.routing.streets.profiles import WALK_METERS_PER_SECOND

# Bounds the router tables of a search whose offers are not indexed yet.
MAX_DETOUR_CANDIDATE_COUNT = 50
# When choosing among stops, a minute of the driver's time weighs as much as a minute's walk.
WALK_METERS_PER_MINUTE = 60 * WALK_METERS_PER_SECOND


@dataclass(frozen=True)
class RideMatch:
    offer: RideOffer
    plan: RidePlan
    availability: Availability
    driver_name: str
    company_name: str | None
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


# The offer's id, the start's index and the end's index.
type MatchKey = tuple[UUID, int, int]


def match_offers(
    region: Region, user: User, queryset: QuerySet[RideOffer], criteria: Criteria
) -> list[RideMatch]:
    points = [start.point for start in criteria.starts]
    candidates = load_candidates(user, queryset, points, [criteria.window])
    return match_candidates(region, candidates, criteria)


def match_candidates(region: Region, candidates: Candidates, criteria: Criteria) -> list[RideMatch]:
    """Returns at most one match per offer, start and end. Its offer has `MATCHED_FIELDS` only."""
    offers = candidates.select_offers(criteria.window)
    if not offers or not criteria.starts or not criteria.ends:
        return []
    user, bookings = candidates.user, candidates.bookings
    options = StopOptions.from_offers(offers, criteria)
    plans = dict(_match_own_ends(offers, options, criteria, bookings))
    plans.update(_match_bookings(bookings, criteria))

    is_door_to_door = len(criteria.starts) == len(criteria.ends) == 1
    settled_ids = {*bookings, *(key[0] for key in plans if is_door_to_door)}
    if indexes := _choose_detour_candidates(offers, options, settled_ids):
        chosen = [offers[index] for index in indexes]
        detours = _match_detours(region, chosen, options.select_offers(indexes), criteria)
        plans = dict(detours) | plans

    offers_by_id = {offer.id: offer for offer in candidates.offers}
    return [
        _build_match(user, offers_by_id[offer_id], bookings.get(offer_id), plan, *end_indexes)
        for (offer_id, *end_indexes), plan in plans.items()
    ]


def _match_own_ends(
    offers: Sequence[RideOffer],
    options: StopOptions,
    criteria: Criteria,
    bookings: Mapping[UUID, Booking],
) -> Iterator[tuple[MatchKey, RidePlan]]:
    walks = options.walks_to_pickups[:, 0, :, None] + options.walks_from_dropoffs[:, 0, None, :]
    for offer_index, start_index, end_index in np.argwhere(np.isfinite(walks)).tolist():
        offer = offers[offer_index]
        plan = RidePlan.from_offer(offer)
        if offer.id not in bookings and criteria.window.contains_plan(offer, plan):
            yield (offer.id, start_index, end_index), plan


def _match_bookings(
    bookings: Mapping[UUID, Booking], criteria: Criteria
) -> Iterator[tuple[MatchKey, RidePlan]]:
    """An offer that the user has booked matches by the stops of that booking."""
    for offer_id, booking in bookings.items():
        plan = RidePlan.from_booking(booking)
        if criteria.window.contains_plan(booking.offer, plan):
            start_indexes = _find_ends_in_radius(criteria.starts, plan.pickup.point)
            end_indexes = _find_ends_in_radius(criteria.ends, plan.dropoff.point)
            for start_index, end_index in product(start_indexes, end_indexes):
                yield (offer_id, start_index, end_index), plan


def _choose_detour_candidates(
    offers: Sequence[RideOffer], options: StopOptions, settled_ids: set[UUID]
) -> list[int]:
    """Returns the offers with the smallest straight-line detour that their minutes could cover."""
    drives = options.compute_shortest_detour_drives()
    indexes = [
        index
        for index, (offer, meters) in enumerate(zip(offers, drives.tolist(), strict=True))
        if offer.max_detour_min > 0 and offer.id not in settled_ids and _can_cover(offer, meters)
    ]
    extra_meters = drives - options.drives[:, 0, 0]
    return sorted(indexes, key=extra_meters.__getitem__)[:MAX_DETOUR_CANDIDATE_COUNT]


def _can_cover(offer: RideOffer, drive_meters: float) -> bool:
    free_flow_minutes = offer.detour_min_left / get_peak_factor(offer)
    extra_meters = free_flow_minutes * limits.DETOUR_METERS_PER_MINUTE
    return drive_meters <= offer.distance_meters + extra_meters


def _match_detours(
    region: Region, offers: Sequence[RideOffer], options: StopOptions, criteria: Criteria
) -> Iterator[tuple[MatchKey, RidePlan]]:
    """Keeps, per offer, start and end, the stops with the least walking and detour."""
    pickups = [stop for start in criteria.starts for stop in start.stops]
    dropoffs = [stop for end in criteria.ends for stop in end.stops]
    drives = look_up_stop_drives(region, offers, [stop.point for stop in pickups + dropoffs])
    table = DetourTable(region, offers, pickups, dropoffs, drives)
    flex_min, minutes_left = np.array([(o.flex_min, o.detour_min_left) for o in offers]).T
    is_feasible = table.detour_min <= minutes_left[:, None, None]
    is_feasible &= criteria.window.contains_times(
        flex_min[:, None, None], table.pickup_times, table.dropoff_times
    )
    is_feasible[:, 0, 0] = False
    detour_costs = np.where(is_feasible, table.detour_min * WALK_METERS_PER_MINUTE, np.inf)

    costs = options.compute_useful_walks() + detour_costs[..., None, None]
    # Axes: offer, pair of stops, start, end.
    costs = costs.reshape(len(offers), -1, len(criteria.starts), len(criteria.ends))
    best_pairs = costs.argmin(axis=1)
    for offer_index, start_index, end_index in np.argwhere(np.isfinite(costs.min(axis=1))).tolist():
        stop_indexes = divmod(
            int(best_pairs[offer_index, start_index, end_index]), len(dropoffs) + 1
        )
        key = (offers[offer_index].id, start_index, end_index)
        yield key, table.build_plan(offer_index, *stop_indexes)


def _find_ends_in_radius(ends: Sequence[TripEnd], point: Point) -> list[int]:
    return [
        index
        for index, end in enumerate(ends)
        if compute_distance(end.point, point) <= end.radius_meters
    ]


def _build_match(
    user: User,
    offer: CandidateOffer,
    booking: Booking | None,
    plan: RidePlan,
    start_index: int,
    end_index: int,
) -> RideMatch:
    return RideMatch(
        offer=offer,
        plan=plan,
        availability=derive_availability(offer, booking),
        driver_name=offer.driver_name,
        company_name=offer.company_name,
        is_colleague=user.company_id is not None and user.company_id == offer.company_id,
        start_index=start_index,
        end_index=end_index,
    )
