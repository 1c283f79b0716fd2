"""Publishes, edits and removes the offers of a series. The caller holds the series' lock."""

from collections.abc import Iterator, Mapping, Sequence
from datetime import date, datetime, timedelta
from typing import Any

from django.utils import timezone

from pendlo.common.business_days import is_public_holiday
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.choices import UNSTARTED_OFFER_STATES, OfferState
from pendlo.rides.local_time import combine_local_time
from pendlo.rides.models import OfferSeries, RideOffer, SubscriptionCheck
from pendlo.rides.models.offer import DESTINATION_FIELDS, EDITABLE_DETAIL_FIELDS, ORIGIN_FIELDS
from pendlo.rides.selectors.offer_bookings import list_all_bookings, prefetch_all_bookings
from pendlo.rides.services import offer_rules
from pendlo.rides.services.locking import lock_offers
from pendlo.rides.services.offer_rules import RouteFinder
from pendlo.rides.services.offers import edit_locked_offer
from pendlo.rides.services.transitions import cancel_locked_offer, save_offers

# Maps a series field to the offer field that it fills on the return trip.
RETURN_FIELD_NAMES = dict(
    zip(ORIGIN_FIELDS + DESTINATION_FIELDS, DESTINATION_FIELDS + ORIGIN_FIELDS, strict=True)
)


def publish_occurrences(series: OfferSeries, find_route: RouteFinder) -> None:
    """A cancelled occurrence keeps its row, which stops it from being published again."""
    # Yesterday's night shift may return today.
    first_date = timezone.localdate() - timedelta(days=1)
    existing_offers = series.offers.filter(series_date__gte=first_date)
    existing_keys = set(existing_offers.values_list("series_date", "is_return"))
    details = {name: getattr(series, name) for name in EDITABLE_DETAIL_FIELDS}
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
        offer_rules.update_route(offer, find_route)
        offers.append(offer)
    RideOffer.objects.bulk_create(offers)
    SubscriptionCheck.objects.bulk_create(SubscriptionCheck(offer=offer) for offer in offers)


def update_occurrences(
    region: Region,
    previous: OfferSeries,
    series: OfferSeries,
    changes: Mapping[str, Any],
    find_route: RouteFinder,
) -> None:
    """Applies `changes` to every occurrence that is still open for booking."""
    removed_offers, edited_offers = [], []
    for offer in _lock_occurrences(series, depart_at__gt=timezone.now() + limits.BOOKING_CUTOFF):
        offer_values = _derive_offer_changes(offer, previous, series, changes)
        if offer_values is None:
            removed_offers.append(offer)
        elif offer_values and offer.state != OfferState.CANCELLED:
            edit_locked_offer(region, offer, offer_values, find_route)
            edited_offers.append(offer)
    save_offers(edited_offers)
    _remove_occurrences(removed_offers)


def remove_future_occurrences(series: OfferSeries) -> None:
    states = (*UNSTARTED_OFFER_STATES, OfferState.CANCELLED)
    _remove_occurrences(_lock_occurrences(series, depart_at__gt=timezone.now(), state__in=states))


def _lock_occurrences(series: OfferSeries, **lookups: Any) -> list[RideOffer]:
    offers = list(lock_offers(series.offers.filter(**lookups)).select_related(None))
    for offer in offers:
        offer.driver = series.driver
    prefetch_all_bookings(offers)
    return offers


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


def _derive_offer_changes(
    offer: RideOffer, previous: OfferSeries, series: OfferSeries, changes: Mapping[str, Any]
) -> dict[str, Any] | None:
    """Returns the offer fields that `changes` affects, or None if `series` dropped the day."""
    assert offer.series_date is not None
    depart_at = _get_departure(series, offer.series_date, offer.is_return)
    if depart_at is None:
        return None
    values = _select_offer_values(changes, offer.is_return)
    is_time_changed = depart_at != _get_departure(previous, offer.series_date, offer.is_return)
    if is_time_changed and offer_rules.is_departure_allowed(depart_at):
        values["depart_at"] = depart_at
    return values


def _remove_occurrences(offers: Sequence[RideOffer]) -> None:
    """Keeps a row only for its passengers, who see the cancellation on their booking."""
    unbooked_ids = []
    for offer in offers:
        if list_all_bookings(offer):
            offer.series, offer.series_date = None, None
            offer.save(update_fields=["series", "series_date"])
            cancel_locked_offer(offer)
        else:
            unbooked_ids.append(offer.id)
    if unbooked_ids:
        RideOffer.objects.filter(id__in=unbooked_ids).delete()


def _select_offer_values(series_values: Mapping[str, Any], is_return: bool) -> dict[str, Any]:
    field_names = RETURN_FIELD_NAMES if is_return else {}
    return {
        field_names.get(name, name): value
        for name, value in series_values.items()
        if name in EDITABLE_DETAIL_FIELDS
    }
