"""Fixtures of the live data tests."""

import threading
from concurrent.futures import wait

import pytest

from pendlo.realtime import refresh
from tests.factories import UserFactory, create_api_client
from tests.helpers.api import format_point
from tests.realtime.feed_server import FeedServer
from tests.realtime.messages import parse_time
from tests.region.builders import DEFAULT_STOP_POINTS


@pytest.fixture(autouse=True)
def set_clock(time_machine):
    """Stops the clock at 07:55 on the reference date; the returned function moves it."""

    def move_clock(text):
        time_machine.move_to(parse_time(text).timestamp(), tick=False)

    move_clock("07:55")
    return move_clock


@pytest.fixture
def wait_for_fetches():
    """Returns a function that waits for the feed requests that outlived their callers."""
    return lambda: wait(list(refresh._pending_requests.values()), timeout=30)


@pytest.fixture
def feed_server(settings, wait_for_fetches):
    with FeedServer() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        settings.EFA_BASE_URL = f"{server.url}/efa"
        settings.EFA_OPERATOR_NAMES = ["City Transit"]
        settings.GTFS_REALTIME_FEEDS = [{"url": f"{server.url}/feed.pb", "timetables": "*"}]
        yield server
        server.may_respond.set()
        wait_for_fetches()
        server.shutdown()


@pytest.fixture
def request_api(db):
    """Signs in with each request, because tests move the clock past a session's end."""

    def send_request(path, parameters, language="en"):
        client = create_api_client(UserFactory())
        return client.get(path, parameters, headers={"Accept-Language": language})

    return send_request


@pytest.fixture
def get_board(request_api):
    def request_board(stop_id="A", language="en", **parameters):
        response = request_api("/departures", {"stopId": stop_id, **parameters}, language)
        assert response.status_code == 200, response.content
        return response.json()

    return request_board


@pytest.fixture
def get_rows(get_board):
    """Returns a board's rows up to the end of the given date, without those of later days."""

    def request_rows(stop_id="A", last_date="2026-10-13", **parameters):
        rows = get_board(stop_id, **parameters)["departures"]
        return [row for row in rows if row["scheduled"][:10] <= last_date]

    return request_rows


@pytest.fixture
def get_transit_legs(request_api):
    """Returns the transit legs of each route between two stops, by departure."""

    def request_routes(from_stop_id, to_stop_id):
        start, end = DEFAULT_STOP_POINTS[from_stop_id], DEFAULT_STOP_POINTS[to_stop_id]
        parameters = {"from": format_point(start), "to": format_point(end)}
        response = request_api("/routes", parameters | {"modes": "transit"})
        assert response.status_code == 200, response.content
        routes = sorted(response.json()["routes"], key=lambda route: route["departAt"])
        return [[leg for leg in route["legs"] if leg["mode"] == "transit"] for route in routes]

    return request_routes
