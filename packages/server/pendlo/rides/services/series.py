"""Keeps the next two weeks of each series published as ordinary offers."""

import logging
from collections.abc import Iterator, Mapping, Sequence
from copy import copy
from datetime import date, datetime, timedelta
from functools import cache, partial
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.common.business_days import is_public_holiday
from pendlo.common.errors import ConflictError, InvalidInputError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import UNSTARTED_OFFER_STATES, OfferState
from pendlo.rides.local_time import combine_local_time
from pendlo.rides.models import Booking, OfferSeries, RideOffer, SubscriptionCheck
from pendlo.rides.services import offer_rules
from pendlo.rides.services.locking import lock_offers
from pendlo.rides.services.offers import update_locked_offer
from pendlo.rides.services.transitions import cancel_locked_offer

logger = logging.getLogger(__name__)

OUTBOUND_ENDS = ("origin_lat", "origin_lon", "meeting_point_name")
RETURN_ENDS = ("dest_lat", "dest_lon", "destination_name")
# Maps a series field to the offer field that it fills on the return trip.
RETURN_FIELD_NAMES = dict(
    zip(OUTBOUND_ENDS + RETURN_ENDS, RETURN_ENDS + OUTBOUND_ENDS, strict=True)
)
SHARED_FIELDS = (
    *RETURN_FIELD_NAMES,
    *("seats_total", "flex_min", "max_detour_min", "car_text", "note", "company_only"),
)


@transaction.atomic
def create_series(region: Region, driver: User, **values: Any) -> OfferSeries:
    """`values` are model fields. A repeated `request_id` returns the first series."""
    lock_user(driver)
    series = OfferSeries(driver=driver, **{"starts_on": timezone.localdate(), **values})
    own_series = OfferSeries.objects.filter(driver=driver)
    if series.request_id and (existing := own_series.filter(request_id=series.request_id).first()):
        return existing
    if series.starts_on > timezone.localdate() + limits.MAX_OFFER_LEAD_TIME:
        raise InvalidInputError(
            "departure_too_late",
            f"startsOn must be at most {limits.MAX_OFFER_LEAD_TIME.days} days ahead.",
            field="startsOn",
        )
    _validate_series(region, series)
    if own_series.count() >= limits.MAX_SERIES_COUNT:
        raise ConflictError(
            "too_many_series", f"A driver can have {limits.MAX_SERIES_COUNT} series."
        )
    offer_rules.fill_missing_names(region, series)
    series.save(force_insert=True)
    _publish_occurrences(region, series)
    return series


@transaction.atomic
def update_series(region: Region, driver: User, series_id: UUID, **values: Any) -> OfferSeries:
    """Applies the changed fields to every occurrence that is still open for booking."""
    series = _lock_own_series(driver, series_id)
    previous = copy(series)
    changes = offer_rules.assign_changes(series, values)
    _validate_series(region, series)
    series.save()
    offers = series.offers.filter(depart_at__gt=timezone.now() + limits.BOOKING_CUTOFF)
    for offer in lock_offers(offers):
        _update_occurrence(region, offer, previous, series, changes)
    _publish_occurrences(region, series)
    return series


@transaction.atomic
def cancel_series(driver: User, series_id: UUID) -> None:
    series = _lock_own_series(driver, series_id)
    offers = series.offers.filter(depart_at__gt=timezone.now())
    offers = offers.filter(state__in=(*UNSTARTED_OFFER_STATES, OfferState.CANCELLED))
    _remove_occurrences(list(lock_offers(offers)))
    series.delete()


def extend_all_series(region: Region) -> None:
    all_series = OfferSeries.objects.filter(driver__is_active=True)
    all_series = all_series.exclude(driver__company__is_active=False)
    for series_id in all_series.values_list("id", flat=True):
        try:
            with transaction.atomic():
                for series in OfferSeries.objects.select_for_update().filter(id=series_id):
                    _publish_occurrences(region, series)
        except InvalidInputError as error:
            logger.warning("Series %s was not extended: %s.", series_id, error.code)


def _lock_own_series(driver: User, series_id: UUID) -> OfferSeries:
    return get_object_or_404(OfferSeries.objects.select_for_update(), driver=driver, id=series_id)


def _validate_series(region: Region, series: OfferSeries) -> None:
    offer_rules.validate_details(region, series)
    offer_rules.find_driving_route(region, series.origin.point, series.destination.point)
    if series.return_time == series.depart_time:
        raise InvalidInputError(
            "return_equals_departure", "returnTime must differ from departTime.", field="returnTime"
        )


def _publish_occurrences(region: Region, series: OfferSeries) -> None:
    """A cancelled occurrence keeps its row, which stops it from being published again."""
    # Yesterday's night shift may return today.
    first_date = timezone.localdate() - timedelta(days=1)
    existing_offers = series.offers.filter(series_date__gte=first_date)
    existing_keys = set(existing_offers.values_list("series_date", "is_return"))
    details = {name: getattr(series, name) for name in SHARED_FIELDS}
    find_route = cache(partial(offer_rules.find_driving_route, region))
    offers = []
    for day, is_return, depart_at in _iterate_occurrences(series, first_date):
        if (day, is_return) in existing_keys or not offer_rules.is_departure_allowed(depart_at):
            continue
        offer = RideOffer(
            driver_id=series.driver_id,
            series=series,
            series_date=day,
            is_return=is_return,
            depart_at=depart_at,
            **_select_offer_values(details, is_return),
        )
        offer_rules.apply_route(offer, find_route(offer.origin.point, offer.destination.point))
        offers.append(offer)
    RideOffer.objects.bulk_create(offers)
    SubscriptionCheck.objects.bulk_create(SubscriptionCheck(offer=offer) for offer in offers)


def _iterate_occurrences(
    series: OfferSeries, first_date: date
) -> Iterator[tuple[date, bool, datetime]]:
    for offset in range(limits.SERIES_HORIZON_DAYS + 2):
        day = first_date + timedelta(days=offset)
        for is_return in (False, True):
            if depart_at := _get_departure(series, day, is_return):
                yield day, is_return, depart_at


def _get_departure(series: OfferSeries, day: date, is_return: bool) -> datetime | None:
    """Returns None if the series has no such trip on `day`."""
    is_skipped_holiday = series.skips_holidays and is_public_holiday(day)
    if day < series.starts_on or day.isoweekday() not in series.weekdays or is_skipped_holiday:
        return None
    if not is_return:
        return combine_local_time(day, series.depart_time)
    if series.return_time is None:
        return None
    is_overnight = series.return_time < series.depart_time
    return combine_local_time(day + timedelta(days=1 if is_overnight else 0), series.return_time)


def _update_occurrence(
    region: Region,
    offer: RideOffer,
    previous: OfferSeries,
    series: OfferSeries,
    changes: Mapping[str, Any],
) -> None:
    assert offer.series_date is not None
    depart_at = _get_departure(series, offer.series_date, offer.is_return)
    if depart_at is None:
        _remove_occurrences([offer])
        return
    values = _select_offer_values(changes, offer.is_return)
    is_time_changed = depart_at != _get_departure(previous, offer.series_date, offer.is_return)
    if is_time_changed and offer_rules.is_departure_allowed(depart_at):
        values["depart_at"] = depart_at
    if values and offer.state != OfferState.CANCELLED:
        update_locked_offer(region, offer, values)


def _remove_occurrences(offers: Sequence[RideOffer]) -> None:
    """Keeps a row only for its passengers, who see the cancellation on their booking."""
    booked_ids = set(Booking.objects.filter(offer__in=offers).values_list("offer", flat=True))
    RideOffer.objects.filter(id__in={offer.id for offer in offers} - booked_ids).delete()
    for offer in offers:
        if offer.id in booked_ids:
            offer.series, offer.series_date = None, None
            cancel_locked_offer(offer)


def _select_offer_values(series_values: Mapping[str, Any], is_return: bool) -> dict[str, Any]:
    field_names = RETURN_FIELD_NAMES if is_return else {}
    return {
        field_names.get(name, name): value
        for name, value in series_values.items()
        if name in SHARED_FIELDS
    }
