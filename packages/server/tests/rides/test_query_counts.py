"""The number of queries per request does not grow with the number of rows."""

from datetime import time, timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from pendlo.common.choices import TimeKind
from pendlo.rides.services.chat import send_message
from pendlo.rides.services.series import create_series
from pendlo.rides.services.subscriptions import create_subscription
from tests.factories import PlaceFactory
from tests.helpers.api import format_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    HILL,
    MILL,
    ORIGIN,
    build_details,
    create_confirmed_booking,
    create_offer,
    create_request,
)

MATCH_QUERY = {"from": format_point(HILL), "to": format_point(DESTINATION), "time": DEPART_AT}


def add_rows(user, first_booking):
    send_message(first_booking.passenger, first_booking.id, "Hi")
    create_confirmed_booking(create_offer(user))
    create_confirmed_booking(create_offer(), user)
    create_offer(origin=MILL)
    create_offer(origin=HILL)


def count_queries(client, path, data, method="get"):
    with CaptureQueriesContext(connection) as queries:
        assert getattr(client, method)(path, data, format="json").status_code in (200, 201, 204)
    # The periodic check for a new dataset depends on timing, and only tests nest transactions.
    return sum("region_" not in q["sql"] and "SAVEPOINT" not in q["sql"] for q in queries)


@pytest.mark.parametrize(
    ("path", "query", "expected_count"),
    [
        ("/offers", {}, 3),
        ("/offers/{offer_id}", {}, 3),
        ("/offers/matches", MATCH_QUERY, 5),
        ("/offers/defaults", {}, 3),
        ("/bookings", {}, 2),
        ("/bookings", {"role": "driver"}, 2),
        ("/bookings/{booking_id}", {}, 2),
        ("/bookings/{booking_id}/messages", {}, 3),
        ("/rides/summary", {}, 6),
    ],
)
def test_query_count_is_constant(driver, driver_client, offer, path, query, expected_count):
    booking = create_confirmed_booking(offer)
    path = path.format(offer_id=offer.id, booking_id=booking.id)
    counts = []

    for _ in range(3):
        add_rows(driver, booking)
        counts.append(count_queries(driver_client, path, query))

    assert counts == [expected_count] * 3


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/offers/{offer_id}/bookings", 3),
        ("/offer-series", 2),
        ("/offer-subscriptions", 2),
        ("/places", 2),
    ],
)
def test_query_count_of_own_lists_is_constant(
    region, driver, driver_client, offer, path, expected_count
):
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


def test_query_count_of_follow_ups_is_constant(driver, passenger, passenger_client, offer):
    path = f"/bookings/{create_confirmed_booking(offer, passenger).id}/follow-ups"
    counts = []

    for hour in range(1, 4):
        depart_at = DEPART_AT + timedelta(hours=hour)
        create_offer(driver, depart_at, origin=DESTINATION, destination=ORIGIN)
        create_offer(driver, depart_at + timedelta(days=1))
        counts.append(count_queries(passenger_client, path, {}))

    assert counts == [4] * 3


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/meeting-points", {"point": format_point(MILL)}),
        ("/departures", {"stopId": MILL.name}),
    ],
)
def test_timetable_lists_only_authenticate(driver_client, path, query):
    assert count_queries(driver_client, path, query) == 1


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_count"),
    [
        ("post", "/bookings/{booking_id}/confirm", {}, 7),
        ("post", "/bookings/{booking_id}/decline", {}, 5),
        ("post", "/bookings/{booking_id}/messages", {"text": "Hi"}, 5),
        ("patch", "/offers/{offer_id}", {"note": "No pets"}, 5),
    ],
)
def test_query_count_of_a_write_does_not_grow_with_the_bookings(
    driver, driver_client, method, path, body, expected_count
):
    counts = []

    for booking_count in (1, 3):
        offer = create_offer(driver)
        bookings = [create_request(offer) for _ in range(booking_count)]
        url = path.format(offer_id=offer.id, booking_id=bookings[0].id)
        counts.append(count_queries(driver_client, url, body, method))

    assert counts == [expected_count] * 2


@pytest.mark.parametrize(
    ("method", "body", "expected_count"),
    [("patch", {"seatsTotal": 2}, 8), ("patch", {"departTime": "07:45"}, 8), ("delete", {}, 12)],
)
def test_query_count_of_a_series_write_does_not_grow_with_the_days(
    region, driver, driver_client, method, body, expected_count
):
    counts = []

    for weekdays in ([3], [1, 2, 3, 4, 5]):
        details = build_details(weekdays=weekdays, depart_time=time(7, 30))
        series = create_series(region, driver, **details)
        counts.append(count_queries(driver_client, f"/offer-series/{series.id}", body, method))

    assert counts == [expected_count] * 2
