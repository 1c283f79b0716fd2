"""Calls the route endpoints and summarises their responses."""

from tests.factories import create_api_client
from tests.helpers.api import format_point
from tests.region.builders import DEFAULT_STOP_POINTS, REFERENCE_DATE

ALL_MODES = "walk,transit,bike,car,ride"


class RoutesClient:
    def __init__(self, user):
        self.user = user
        self.api_client = create_api_client(user)

    def request_routes(self, origin, destination, time="07:55", modes="transit", **parameters):
        """An end is a point or a default stop's id. "hh:mm" is on REFERENCE_DATE."""
        parameters |= {
            "from": format_point(DEFAULT_STOP_POINTS.get(origin, origin)),
            "to": format_point(DEFAULT_STOP_POINTS.get(destination, destination)),
            "time": f"{REFERENCE_DATE}T{time}:00+02:00" if len(time) == 5 else time,
            "modes": modes,
        }
        return self.api_client.get("/routes", {k: v for k, v in parameters.items() if v})

    def get_plan(self, *args, **kwargs):
        response = self.request_routes(*args, **kwargs)
        assert response.status_code == 200, response.json()
        return response.json()

    def list_routes(self, *args, **kwargs):
        return self.get_plan(*args, **kwargs)["routes"]

    def list_trip_ids(self, *args, **kwargs):
        return [get_trip_ids(route) for route in self.list_routes(*args, **kwargs)]

    def request_refresh(self, token):
        return self.api_client.post("/routes/refresh", {"refreshToken": token}, format="json")

    def refresh_route(self, route):
        response = self.request_refresh(route["refreshToken"])
        assert response.status_code == 200, response.json()
        return response.json()


def get_trip_ids(route):
    return [leg["tripId"] for leg in route["legs"] if leg["tripId"]]


def get_modes(route):
    return [leg["mode"] for leg in route["legs"]]


def get_vehicle_modes(route):
    return [mode for mode in get_modes(route) if mode != "walk"]


def get_clock_time(timestamp):
    return timestamp[11:16]
