"""HTTP and WebSocket clients of a running server."""

import json
import time
import uuid
from contextlib import contextmanager
from datetime import timedelta

import httpx
from django.utils import timezone
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from tests.helpers.api import format_point
from tests.region.builders import DEFAULT_STOP_POINTS
from tests.rides.helpers import build_offer_body

TIMEOUT_SECONDS = 180
EVENT_TIMEOUT_SECONDS = 60
ROUTE_QUERY = {
    "from": format_point(DEFAULT_STOP_POINTS["A"]),
    "to": format_point(DEFAULT_STOP_POINTS["H"]),
    "modes": "transit",
}


class ApiClient(httpx.Client):
    def __init__(self, port, token):
        headers = {"Authorization": f"Bearer {token}", "X-Forwarded-Proto": "https"}
        super().__init__(
            base_url=f"http://127.0.0.1:{port}",
            headers=headers,
            timeout=TIMEOUT_SECONDS,
            trust_env=False,
            # A connection to a killed process is never reused.
            limits=httpx.Limits(max_keepalive_connections=0),
        )
        self.token = token

    def get_json(self, path, parameters=None):
        return _read_success(self.get(path, params=parameters))

    def post_json(self, path, body=None):
        return _read_success(self.post(path, json=body))

    def get_check(self, name):
        return next(c for c in self.get("/health").json()["checks"] if c["name"] == name)

    def list_transit_legs(self):
        routes = self.get_json("/routes", ROUTE_QUERY)["routes"]
        return [leg for route in routes for leg in route["legs"] if leg["mode"] == "transit"]

    def list_message_texts(self, booking):
        messages = self.get_json(f"/bookings/{booking['id']}/messages")["results"]
        return [message["text"] for message in reversed(messages)]

    def create_offer(self):
        depart_at = timezone.now() + timedelta(hours=3)
        return self.post_json("/offers", build_offer_body(departAt=depart_at.isoformat()))

    @contextmanager
    def open_socket(self):
        """Yields once the socket is ready."""
        url = f"ws://127.0.0.1:{self.base_url.port}/ws?token={self.token}"
        with connect(url, proxy=None, open_timeout=TIMEOUT_SECONDS) as connection:
            socket = RideSocket(connection)
            socket.receive_event("heartbeat")
            yield socket


class RideSocket:
    def __init__(self, connection):
        self.connection = connection

    def send_event(self, channel, event, data):
        self.connection.send(json.dumps({"channel": channel, "event": event, "data": data}))

    def send_message(self, booking, message):
        self.send_event(f"booking:{booking['id']}", "chat.send", message)

    def receive_event(self, event):
        """Returns the data of the next frame with this event; fails on any other error frame."""
        deadline = time.monotonic() + EVENT_TIMEOUT_SECONDS
        while True:
            frame = json.loads(self.connection.recv(deadline - time.monotonic()))
            if frame["event"] == event:
                return frame["data"]
            assert frame["event"] != "error", frame

    def receive_close_code(self):
        try:
            self.receive_event("close")
        except ConnectionClosed as closure:
            return closure.rcvd.code if closure.rcvd else None


def build_message(text):
    return {"text": text, "clientMessageId": str(uuid.uuid4())}


def build_ticket():
    key = uuid.uuid4().hex
    return {"category": "question", "text": f"Is the bridge closed? {key}", "idempotencyKey": key}


def _read_success(response):
    assert response.is_success, response.text
    return response.json()
