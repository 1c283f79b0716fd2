"""The query counts of the lists that `test_query_counts.py` does not fill with rows."""

from datetime import time, timedelta

import pytest

from pendlo.common.choices import TimeKind
from pendlo.rides.services.series import create_series
from pendlo.rides.services.subscriptions import create_subscription
from tests.factories import PlaceFactory
from tests.helpers.api import format_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    MILL,
    ORIGIN,
    build_details,
    create_confirmed_booking,
    create_offer,
    create_request,
)
from tests.rides.test_query_counts import count_queries


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/offers/{offer_id}/bookings", 3),
        ("/offer-series", 2),
        ("/offer-subscriptions", 2),
        ("/places", 2),
    ],
)
def test_own_lists(region, driver, driver_client, offer, path, expected_count):
    counts = []

    for hour in range(1, 4):
        create_request(offer)
        create_series(region, driver, **build_details(weekdays=[3], depart_time=time(hour)))
        depart_at = DEPART_AT + timedelta(hours=hour)
        create_subscription(
            region, driver, start=ORIGIN, end=DESTINATION, time=depart_at, time_kind=TimeKind.DEPART
        )
        PlaceFactory(user=driver)
        counts.append(count_queries(driver_client, path.format(offer_id=offer.id), {}))

    assert counts == [expected_count] * 3


def test_follow_ups(driver, passenger, passenger_client, offer):
    path = f"/bookings/{create_confirmed_booking(offer, passenger).id}/follow-ups"
    counts = []

    for hour in range(1, 4):
        depart_at = DEPART_AT + timedelta(hours=hour)
        create_offer(driver, depart_at, origin=DESTINATION, destination=ORIGIN)
        create_offer(driver, depart_at + timedelta(days=1))
        counts.append(count_queries(passenger_client, path, {}))

    assert counts == [6] * 3


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/meeting-points", {"point": format_point(MILL)}),
        ("/departures", {"stopId": MILL.name}),
    ],
)
def test_timetable_lists_only_authenticate(driver_client, path, query):
    assert count_queries(driver_client, path, query) == 1
