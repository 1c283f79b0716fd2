"""Publishes, edits and cancels offers."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from django.db import transaction

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.common.errors import ConflictError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import (
    ACTIVE_OFFER_STATES,
    UNSTARTED_OFFER_STATES,
    BookingChange,
    BookingEndReason,
    BookingState,
    OfferState,
    RideRole,
)
from pendlo.rides.matching.plans import RidePlan, compute_plan
from pendlo.rides.models import Booking, RideOffer, SubscriptionCheck
from pendlo.rides.notifications.announcements import announce_booking_change
from pendlo.rides.selectors.offer_bookings import list_active_bookings
from pendlo.rides.selectors.offers import are_colleagues
from pendlo.rides.services import offer_rules, transitions
from pendlo.rides.services.locking import lock_own_offer

ROUTE_FIELDS = frozenset({"origin_lat", "origin_lon", "dest_lat", "dest_lon", "depart_at"})
PLAN_FIELDS = ROUTE_FIELDS | {"meeting_point_name", "destination_name"}


@transaction.atomic
def create_offer(region: Region, driver: User, **values: Any) -> RideOffer:
    """`values` are model fields. A repeated `request_id` returns the first offer."""
    lock_user(driver)
    offer = RideOffer(driver=driver, **values)
    own_offers = RideOffer.objects.filter(driver=driver)
    if offer.request_id and (existing := own_offers.filter(request_id=offer.request_id).first()):
        return existing
    offer_rules.validate_departure(offer.depart_at)
    offer_rules.validate_details(region, offer)
    single_offers = own_offers.filter(state__in=ACTIVE_OFFER_STATES, series=None)
    if single_offers.count() >= limits.MAX_ACTIVE_OFFER_COUNT:
        raise ConflictError(
            "too_many_offers", f"A driver can have {limits.MAX_ACTIVE_OFFER_COUNT} active offers."
        )
    offer_rules.fill_missing_names(region, offer)
    offer_rules.update_route(offer, offer_rules.create_route_finder(region))
    offer.save(force_insert=True)
    SubscriptionCheck.objects.create(offer=offer)
    return offer


@transaction.atomic
def update_offer(region: Region, driver: User, offer_id: UUID, **values: Any) -> RideOffer:
    offer = lock_own_offer(driver, offer_id)
    edit_locked_offer(region, offer, values, offer_rules.create_route_finder(region))
    transitions.save_offers([offer])
    return offer


def edit_locked_offer(
    region: Region, offer: RideOffer, values: Mapping[str, Any], find_route: offer_rules.RouteFinder
) -> None:
    """Stores the changes of the bookings. The caller passes `offer` to `save_offers`."""
    # A later departure must not revive the requests that the cut-off has declined.
    transitions.apply_deadlines(offer)
    if offer.state not in UNSTARTED_OFFER_STATES:
        raise ConflictError("offer_not_editable", f"The offer is {offer.state}.")
    bookings = list_active_bookings(offer)
    own_stops = [(booking.own_pickup, booking.own_dropoff) for booking in bookings]

    changes = offer_rules.assign_changes(offer, values)
    if "depart_at" in changes:
        offer_rules.validate_departure(offer.depart_at)
    offer_rules.validate_details(region, offer)
    _require_enough_seats(offer)
    _require_visible_to_passengers(offer, bookings)
    if ROUTE_FIELDS.intersection(changes):
        offer_rules.update_route(offer, find_route)
    if PLAN_FIELDS.intersection(changes):
        for booking, stops in zip(bookings, own_stops, strict=True):
            _reschedule_booking(booking, compute_plan(region, offer, *stops))
    _require_confirmed_detours_fit(offer, bookings)


@transaction.atomic
def cancel_offer(driver: User, offer_id: UUID) -> RideOffer:
    offer = lock_own_offer(driver, offer_id)
    if offer.effective_state == OfferState.COMPLETED:
        raise ConflictError("offer_ended", "The offer is completed.")
    if offer.state != OfferState.CANCELLED:
        transitions.cancel_locked_offer(offer)
    return offer


def _require_enough_seats(offer: RideOffer) -> None:
    if offer.seats_total < offer.confirmed_count:
        raise ConflictError(
            "seats_below_confirmed",
            f"seatsTotal {offer.seats_total} is below {offer.confirmed_count} confirmed bookings.",
            field="seatsTotal",
        )


def _require_visible_to_passengers(offer: RideOffer, bookings: list[Booking]) -> None:
    are_all_colleagues = all(are_colleagues(offer.driver, b.passenger) for b in bookings)
    if offer.company_only and not are_all_colleagues:
        raise ConflictError(
            "other_company_booked",
            "companyOnly would exclude another company's active booking.",
            field="companyOnly",
        )


def _require_confirmed_detours_fit(offer: RideOffer, bookings: list[Booking]) -> None:
    detour_min = sum(b.detour_min for b in bookings if b.state == BookingState.CONFIRMED)
    if detour_min > offer.max_detour_min:
        raise ConflictError(
            "confirmed_detours_too_long",
            f"The confirmed detours take {detour_min} min; maxDetourMin is {offer.max_detour_min}.",
            field="maxDetourMin",
        )


def _reschedule_booking(booking: Booking, plan: RidePlan | None) -> None:
    if plan is None and booking.state == BookingState.CONFIRMED:
        raise ConflictError(
            "confirmed_stop_not_on_route", "The new route cannot serve a confirmed passenger."
        )
    if plan is None:
        transitions.end_booking(booking, BookingEndReason.DECLINED_BY_DRIVER)
        return
    previous_schedule = (booking.pickup, booking.pickup_at, booking.dropoff)
    transitions.apply_plan(booking, plan)
    if previous_schedule != (plan.pickup, plan.pickup_at, plan.dropoff):
        booking.is_reminder_sent = False
        announce_booking_change(booking, BookingChange.RESCHEDULED, RideRole.DRIVER)
    booking.save(update_fields=[*transitions.BOOKING_PLAN_FIELDS, "is_reminder_sent"])
