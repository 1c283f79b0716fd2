"""Serves the two feeds, and switches the scenario with PUT /scenario."""

import contextlib
import json
import threading
import time
from http import HTTPStatus
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit

from django.conf import settings
from django.db import connection
from django.utils import timezone
from redis import Redis

from dev.feed_stub.efa_board import write_efa_board
from dev.feed_stub.gtfs_realtime_feed import write_gtfs_realtime_feed
from dev.feed_stub.scenario import Mode, Scenario, ScenarioSerializer
from pendlo.common.errors import ServiceUnavailableError
from pendlo.realtime.store import SnapshotStore
from pendlo.realtime.tasks import poll_gtfs_realtime_feeds
from pendlo.region.active import get_active_region

EFA_PATH = "/efa/XML_DM_REQUEST"
GTFS_REALTIME_PATH = "/gtfs-realtime"
SCENARIO_PATH = "/scenario"
SLOW_RESPONSE_SECONDS = 8
MALFORMED_BODY = b"<html><body>Wartungsarbeiten"


class FeedStubServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self, port: int) -> None:
        super().__init__(("127.0.0.1", port), _RequestHandler)
        self.scenario = Scenario()
        self._scenario_changed = threading.Condition()

    def switch_scenario(self, scenario: Scenario) -> None:
        """Makes the API serve `scenario` with its next response."""
        with self._scenario_changed:
            self.scenario = scenario
            self._scenario_changed.notify_all()
        _delete_shared_live_data()
        if scenario.mode != Mode.SLOW:
            poll_gtfs_realtime_feeds()

    def wait_while_slow(self) -> None:
        with self._scenario_changed:
            self._scenario_changed.wait_for(
                lambda: self.scenario.mode != Mode.SLOW, SLOW_RESPONSE_SECONDS
            )


class _RequestHandler(BaseHTTPRequestHandler):
    server: FeedStubServer

    def handle(self) -> None:
        # A client that timed out has closed its socket before a slow response is written.
        with contextlib.suppress(ConnectionError), contextlib.closing(connection):
            try:
                super().handle()
            except ServiceUnavailableError:
                self.send_error(HTTPStatus.SERVICE_UNAVAILABLE, "No region has been imported.")

    def do_GET(self) -> None:
        url = urlsplit(self.path)
        if url.path == SCENARIO_PATH:
            self._send_json(HTTPStatus.OK, ScenarioSerializer(self.server.scenario).data)
        elif url.path in (EFA_PATH, GTFS_REALTIME_PATH):
            self._send_feed(url.path, dict(parse_qsl(url.query)))
        else:
            self.send_error(HTTPStatus.NOT_FOUND)

    def do_PUT(self) -> None:
        if self.path != SCENARIO_PATH:
            self.send_error(HTTPStatus.NOT_FOUND)
            return
        try:
            data = json.loads(self.rfile.read(int(self.headers.get("Content-Length", 0))))
        except ValueError:
            self.send_error(HTTPStatus.BAD_REQUEST, "The body is not JSON.")
            return
        serializer = ScenarioSerializer(data=data)
        if serializer.is_valid():
            self.server.switch_scenario(Scenario(**serializer.validated_data))
            self._send_json(HTTPStatus.OK, serializer.data)
        else:
            self._send_json(HTTPStatus.BAD_REQUEST, serializer.errors)

    def log_message(self, *args: Any) -> None:
        """Keeps the polling requests out of the development console."""

    def _send_feed(self, path: str, query: dict[str, str]) -> None:
        self.server.wait_while_slow()
        scenario, now = self.server.scenario, int(timezone.now().timestamp())
        if scenario.mode == Mode.UNAVAILABLE:
            self.send_error(HTTPStatus.SERVICE_UNAVAILABLE)
        elif scenario.mode == Mode.MALFORMED:
            self._send_body(HTTPStatus.OK, "text/html", MALFORMED_BODY)
        elif path == EFA_PATH:
            stop_id, row_limit = query.get("name_dm", ""), int(query.get("limit", 40))
            body = write_efa_board(get_active_region(), scenario, stop_id, row_limit, now)
            self._send_body(HTTPStatus.OK, "text/xml", body)
        else:
            body = write_gtfs_realtime_feed(get_active_region(), scenario, now)
            self._send_body(HTTPStatus.OK, "application/x-protobuf", body)

    def _send_json(self, status: HTTPStatus, data: Any) -> None:
        self._send_body(status, "application/json", json.dumps(data).encode())

    def _send_body(self, status: HTTPStatus, content_type: str, body: bytes) -> None:
        self.send_response(status)
        self.send_header("Content-Type", content_type)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


def _delete_shared_live_data() -> None:
    prefix = SnapshotStore(get_active_region().version).prefix
    with Redis.from_url(str(settings.CACHES["default"]["LOCATION"])) as redis:
        # A request that holds a lock would store the previous scenario after the deletion.
        deadline = time.monotonic() + 1
        while (
            any(redis.scan_iter(f"{prefix}:lock:*", count=10_000)) and time.monotonic() < deadline
        ):
            time.sleep(0.02)
        if keys := list(redis.scan_iter(f"{prefix}:*", count=10_000)):
            redis.delete(*keys)
