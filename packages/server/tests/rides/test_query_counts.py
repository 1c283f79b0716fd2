"""The number of queries per request does not grow with the number of rows."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from pendlo.rides.services.chat import send_message
from tests.helpers.api import format_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    HILL,
    MILL,
    create_confirmed_booking,
    create_offer,
)

MATCH_QUERY = {"from": format_point(HILL), "to": format_point(DESTINATION), "time": DEPART_AT}


def add_rows(user, first_booking):
    send_message(first_booking.passenger, first_booking.id, "Hi")
    create_confirmed_booking(create_offer(user))
    create_confirmed_booking(create_offer(), user)
    create_offer(origin=MILL)
    create_offer(origin=HILL)


def count_queries(client, path, query):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path, query).status_code == 200
    # The periodic check for a new dataset depends on timing.
    return sum("region_" not in query["sql"] for query in queries)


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
        ("/rides/summary", {}, 5),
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
