"""Each endpoint and event shows an outsider, a former passenger and another company nothing."""

import json
import re
from datetime import time
from types import SimpleNamespace

import pytest
from rest_framework.test import APIClient

from pendlo.common.choices import TimeKind
from pendlo.rides.locations import PassengerTrip
from pendlo.rides.matching.criteria import TimeWindow
from pendlo.rides.matching.search import RideFinder
from pendlo.rides.services import bookings, chat, offers, series, subscriptions, trips
from pendlo.rides.urls import urlpatterns
from tests.factories import UserFactory, create_api_client
from tests.helpers.api import format_point
from tests.helpers.street_grid import get_grid_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    HILL,
    ORIGIN,
    build_details,
    create_confirmed_booking,
    create_offer,
    create_request,
    list_matches,
)

HOME = get_grid_point(250, 1500)
ENDPOINTS = [
    (method, str(pattern.pattern))
    for pattern in urlpatterns
    for method in ("get", "post", "patch", "delete")
    if hasattr(pattern.callback.view_class, method)
]
OFFER_PATH, BOOKING_PATH = "offers/<uuid:offer_id>", "bookings/<uuid:booking_id>"
# Anybody who can see an offer may call these.
PUBLIC_OFFER_ENDPOINTS = [
    ("get", OFFER_PATH),
    ("get", f"{OFFER_PATH}/times"),
    ("get", f"{OFFER_PATH}/bookings"),
    ("post", f"{OFFER_PATH}/bookings"),
]
PRIVATE_ENDPOINTS = [e for e in ENDPOINTS if "<" in e[1] and e not in PUBLIC_OFFER_ENDPOINTS]
LIST_PATHS = [path for method, path in ENDPOINTS if method == "get" and "<" not in path]


@pytest.fixture
def ride(region, driver, passenger, offer):
    """A confirmed passenger with a chat, and the users who have no part in that booking."""
    trip = PassengerTrip(HOME, DESTINATION.point)
    booking = create_confirmed_booking(offer, passenger, pickup=HILL, trip=trip)
    declined, cancelled = create_request(offer), create_confirmed_booking(offer)
    bookings.decline_booking(driver, declined.id)
    bookings.cancel_booking(driver, cancelled.id)
    message, _ = chat.send_message(passenger, booking.id, "A private message")
    own_series = series.create_series(
        region, driver, **build_details(), weekdays=[1], depart_time=time(7)
    )
    subscription = subscriptions.create_subscription(
        region, passenger, HILL, DESTINATION, DEPART_AT, "depart"
    )
    return SimpleNamespace(
        booking=booking,
        former_bookings=[declined, cancelled],
        ids={
            "offer_id": offer.id,
            "booking_id": booking.id,
            "series_id": own_series.id,
            "subscription_id": subscription.id,
        },
        body={"text": "Hi", "kind": "nextRide", "lastMessageId": str(message.id)},
        outsiders=[
            UserFactory(company=driver.company),
            UserFactory(),
            declined.passenger,
            cancelled.passenger,
        ],
    )


def call_endpoint(client, ride, method, path):
    url = "/" + re.sub(r"<uuid:(\w+)>", lambda match: str(ride.ids[match[1]]), path)
    if method == "get":
        point = format_point(ORIGIN)
        query = {"from": point, "to": format_point(DESTINATION), "point": point}
        return client.get(url, query | {"time": DEPART_AT.isoformat()})
    return getattr(client, method)(url, ride.body, format="json")


def share_position(clock, region, offer):
    clock.move_to(DEPART_AT, tick=False)
    trips.record_location(region, offer.driver, offer.id, ORIGIN.point, 90)


def test_every_endpoint_needs_a_session(ride):
    statuses = {call_endpoint(APIClient(), ride, *endpoint).status_code for endpoint in ENDPOINTS}

    assert statuses == {401}


@pytest.mark.parametrize(("method", "path"), PRIVATE_ENDPOINTS)
def test_record_of_others_is_not_found(ride, method, path):
    responses = [call_endpoint(create_api_client(u), ride, method, path) for u in ride.outsiders]

    assert [response.status_code for response in responses] == [404] * len(ride.outsiders)


def test_no_response_exposes_the_passenger_to_an_outsider(ride, driver, passenger):
    endpoints = [("get", path) for path in LIST_PATHS] + PUBLIC_OFFER_ENDPOINTS
    private_values = [passenger.id, passenger.display_name, ride.booking.id, HOME.lat, driver.email]
    private_values += [ride.ids["subscription_id"], "A private message"]

    for outsider in ride.outsiders:
        client = create_api_client(outsider)
        for endpoint in endpoints:
            response = call_endpoint(client, ride, *endpoint)
            assert response.status_code < 300, endpoint
            assert [value for value in private_values if str(value) in response.text] == []


def test_driver_learns_neither_the_home_nor_the_email_address(ride, driver_client, passenger):
    paths = [path for method, path in ENDPOINTS if method == "get"] + ["bookings"]

    text = "".join(call_endpoint(driver_client, ride, "get", path).text for path in paths)
    text += driver_client.get("/bookings", {"role": "driver"}).text

    assert passenger.display_name in text
    assert str(HOME.lat) not in text
    assert passenger.email not in text


@pytest.mark.parametrize("action", ["confirm", "decline"])
def test_passenger_cannot_answer_their_own_request(passenger, passenger_client, offer, action):
    booking = create_request(offer, passenger)

    assert passenger_client.post(f"/bookings/{booking.id}/{action}").status_code == 404


@pytest.mark.parametrize(("method", "path"), PUBLIC_OFFER_ENDPOINTS)
def test_company_only_offer_exists_for_colleagues_only(driver, method, path):
    ride = SimpleNamespace(ids={"offer_id": create_offer(driver, company_only=True).id}, body={})
    users = [UserFactory(company=driver.company), UserFactory(), UserFactory(company=None)]

    responses = [call_endpoint(create_api_client(user), ride, method, path) for user in users]

    assert [response.status_code == 404 for response in responses] == [False, True, True]


@pytest.mark.parametrize("start", [ORIGIN, HILL])
def test_company_only_series_is_matched_for_colleagues_only(region, driver, passenger, start):
    details = build_details(company_only=True)
    series.create_series(region, driver, **details, weekdays=[2], depart_time=time(12))
    window = TimeWindow.from_time(DEPART_AT, TimeKind.DEPART)
    finder = RideFinder(region, passenger, start.point, DESTINATION.point, [window])

    assert len(list_matches(create_api_client(UserFactory(company=driver.company)), start)) == 1
    assert list_matches(create_api_client(passenger), start) == []
    assert finder.find_direct_rides(window) == []


def test_old_booking_does_not_reveal_an_offer_that_became_company_only(
    region, driver, passenger, passenger_client, offer
):
    booking = create_request(offer, passenger)
    bookings.decline_booking(driver, booking.id)

    offers.update_offer(region, driver, offer.id, company_only=True)

    assert passenger_client.get(f"/bookings/{booking.id}").status_code == 404
    assert passenger_client.get("/bookings").json()["results"] == []


def test_former_passenger_gets_no_position_by_reloading(clock, region, offer, ride):
    former_bookings = [*ride.former_bookings, create_request(offer)]
    share_position(clock, region, offer)

    for booking in former_bookings:
        response = create_api_client(booking.passenger).get(f"/bookings/{booking.id}/location")
        assert response.json() == {"location": None}


def test_position_reaches_only_the_confirmed_passenger(
    clock, region, passenger, offer, ride, capture_events
):
    create_request(offer)

    frames = capture_events(share_position, clock, region, offer)

    assert [user_id for user_id in frames if "loc.update" in json.dumps(frames[user_id])] == [
        passenger.id
    ]


@pytest.mark.parametrize(
    "event", ["chat.message", "booking.state", "offer.state", "subscription.match"]
)
def test_event_reaches_no_outsider(region, driver, passenger, offer, ride, capture_events, event):
    create_offer(driver)
    actions = {
        "chat.message": (chat.send_message, driver, ride.booking.id, "Hi"),
        "booking.state": (bookings.cancel_booking, passenger, ride.booking.id),
        "offer.state": (offers.update_offer, region, driver, offer.id),
        "subscription.match": (subscriptions.notify_subscribers, region),
    }

    frames = capture_events(*actions[event])

    assert event in [frame["event"] for frame in frames[passenger.id]]
    assert set(frames) <= {driver.id, passenger.id}


def test_refused_operation_publishes_nothing(driver_client, offer, ride, capture_events):
    body = {"departAt": "2026-10-13T13:00:00+02:00", "maxDetourMin": 0}

    assert capture_events(driver_client.patch, f"/offers/{offer.id}", body, format="json") == {}
