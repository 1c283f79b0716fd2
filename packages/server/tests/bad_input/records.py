"""Real records in several states, and a valid value for every input of the API."""

from dataclasses import dataclass
from datetime import timedelta

from pendlo.accounts.models import Company
from pendlo.accounts.sessions import create_session_token
from pendlo.region.osm.loading import load_search_rows
from pendlo.region.osm.search_rows import build_search_rows
from pendlo.rides.services.trips import record_location
from tests.factories import PlaceFactory, UserFactory, create_api_client
from tests.helpers.api import format_point
from tests.region.builders import BOUNDARY, FeedBuilder
from tests.region.search.sample import PARK_AND_RIDE_ENTRANCES
from tests.rides import helpers
from tests.rides.helpers import DEPART_AT, DESTINATION, NOW, ORIGIN, STATIONS
from tests.support.ticket_requests import encode_image, submit_ticket

TRIP = {
    "from": format_point(ORIGIN),
    "to": format_point(DESTINATION),
    "time": DEPART_AT.isoformat(),
}
SERIES = {"weekdays": [1, 2, 3], "departTime": "15:00", "returnTime": "20:00"}


@dataclass(frozen=True)
class Scenario:
    """One user's token, and values by parameter or property name that are valid together."""

    token: str
    values: dict

    def get_values(self, location):
        return self.values | self.values["body"] if location == "body" else self.values


def create_scenarios(activate_region, map_features, clock, identity_provider_url):
    clock.move_to(NOW - timedelta(hours=2), tick=False)
    feed = FeedBuilder()
    for station in STATIONS:
        feed.add_stop(station.name, station.point)
    feed.add_trip("B 12:10, Mill 12:15, Market 12:20, G 12:30")
    region = activate_region(feed)
    rows = build_search_rows(map_features, region.timetable, BOUNDARY, PARK_AND_RIDE_ENTRANCES)
    load_search_rows(region.dataset, rows)
    driver, passenger = _create_commuter(), _create_commuter()
    started_offer = helpers.create_offer(driver, depart_at=NOW + timedelta(minutes=10))
    started_booking = helpers.create_confirmed_booking(started_offer, passenger)
    clock.move_to(NOW, tick=False)
    record_location(region, driver, started_offer.id, ORIGIN.point, 90)
    request = helpers.create_request(helpers.create_offer(driver), passenger)
    # No generated e-mail address can make the server contact another host.
    Company.objects.update(oidc_issuer=identity_provider_url)
    next_offer = helpers.create_offer(driver, depart_at=DEPART_AT + timedelta(days=1))
    scenarios = []
    for user in (driver, passenger):
        client, token = create_api_client(user), create_session_token(user)
        values = _build_plain_values(user) | _create_own_records(client, user)
        for booking in (request, started_booking):
            message = _post_json(client, f"/bookings/{booking.id}/messages", {"text": "Hello"})
            ids = {"booking_id": str(booking.id), "offer_id": str(booking.offer_id)}
            scenarios.append(Scenario(token, values | ids | {"lastMessageId": message["id"]}))
    # The passenger again, with an offer that is still free to book.
    return [*scenarios, Scenario(token, scenarios[-1].values | {"offer_id": str(next_offer.id)})]


def _create_commuter():
    user = UserFactory()
    user.home_place = PlaceFactory(user=user, lat=ORIGIN.lat, lon=ORIGIN.lon)
    user.work_place = PlaceFactory(user=user, lat=DESTINATION.lat, lon=DESTINATION.lon)
    user.save()
    return user


def _create_own_records(client, user):
    routes = client.get("/routes", TRIP | {"modes": "transit"}).json()["routes"]
    series = _post_json(client, "/offer-series", helpers.build_offer_body(**SERIES))
    subscription = _post_json(client, "/offer-subscriptions", _build_plain_values(user))
    return {
        "place_id": str(PlaceFactory(user=user).id),
        "refreshToken": next(route["refreshToken"] for route in routes if route["refreshToken"]),
        "series_id": series["id"],
        "subscription_id": subscription["id"],
        "ticket_id": submit_ticket(client, encode_image()).json()["id"],
    }


def _build_plain_values(user):
    start, end = ORIGIN._asdict(), DESTINATION._asdict()
    details = helpers.build_offer_body(flexMin=5, maxDetourMin=10, carText="Blue", note="No pets")
    return {
        **details,
        **TRIP,
        **SERIES,
        "address": "Mill Road 1",
        "bbox": "48.28,14.25,48.32,14.33",
        "category": "question",
        "code": "unknown",
        "displayName": "Dora",
        "email": user.email,
        "end": end,
        "label": "Gym",
        "lat": ORIGIN.lat,
        "lines": ["1"],
        "lon": ORIGIN.lon,
        "modes": "walk,transit,bike,car,ride",
        "point": TRIP["from"],
        "query": "Mill",
        "start": start,
        "stopId": "Mill",
        "stop_id": "Mill",
        "text": "Is the bridge closed?",
        "vehicleKinds": ["bus"],
        "verifier": "unknown",
        # These names have another type in a query string.
        "body": {
            "dropoff": end,
            "kind": "nextRide",
            "pickup": start,
            "trip": {"start": start, "end": end, "arriveBy": TRIP["time"]},
        },
    }


def _post_json(client, path, body):
    response = client.post(path, body, format="json")
    assert response.status_code == 201, response.content
    return response.json()
