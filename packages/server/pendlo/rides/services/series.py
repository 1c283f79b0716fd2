"""Keeps the next two weeks of each series published as ordinary offers."""

import logging
from copy import copy
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from pendlo.accounts.locking import lock_user
from pendlo.accounts.models import User
from pendlo.common.errors import ConflictError, InvalidInputError
from pendlo.region.active import Region
from pendlo.rides import limits
from pendlo.rides.models import OfferSeries
from pendlo.rides.services import occurrences, offer_rules
from pendlo.rides.services.offer_rules import RouteFinder

logger = logging.getLogger(__name__)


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
    find_route = offer_rules.create_route_finder(region)
    _validate_series(region, series, find_route)
    if own_series.count() >= limits.MAX_SERIES_COUNT:
        raise ConflictError(
            "too_many_series", f"A driver can have {limits.MAX_SERIES_COUNT} series."
        )
    offer_rules.fill_missing_names(region, series)
    series.save(force_insert=True)
    occurrences.publish_occurrences(series, find_route)
    return series


@transaction.atomic
def update_series(region: Region, driver: User, series_id: UUID, **values: Any) -> OfferSeries:
    series = _lock_own_series(driver, series_id)
    previous = copy(series)
    changes = offer_rules.assign_changes(series, values)
    find_route = offer_rules.create_route_finder(region)
    _validate_series(region, series, find_route)
    series.save()
    occurrences.update_occurrences(region, previous, series, changes, find_route)
    occurrences.publish_occurrences(series, find_route)
    return series


@transaction.atomic
def cancel_series(driver: User, series_id: UUID) -> None:
    series = _lock_own_series(driver, series_id)
    occurrences.remove_future_occurrences(series)
    series.delete()


def extend_all_series(region: Region) -> None:
    all_series = OfferSeries.objects.filter(driver__is_active=True)
    all_series = all_series.exclude(driver__company__is_active=False)
    for series_id in all_series.values_list("id", flat=True):
        find_route = offer_rules.create_route_finder(region)
        try:
            with transaction.atomic():
                for series in OfferSeries.objects.select_for_update().filter(id=series_id):
                    occurrences.publish_occurrences(series, find_route)
        except InvalidInputError as error:
            logger.warning("Series %s was not extended: %s.", series_id, error.code)


def _lock_own_series(driver: User, series_id: UUID) -> OfferSeries:
    series = get_object_or_404(OfferSeries.objects.select_for_update(), driver=driver, id=series_id)
    series.driver = driver
    return series


def _validate_series(region: Region, series: OfferSeries, find_route: RouteFinder) -> None:
    offer_rules.validate_details(region, series)
    find_route(series.origin.point, series.destination.point)
    if series.return_time == series.depart_time:
        raise InvalidInputError(
            "return_equals_departure", "returnTime must differ from departTime.", field="returnTime"
        )
