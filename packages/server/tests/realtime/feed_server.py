"""A local HTTP server that answers feed requests with what a test gives it."""

import contextlib
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

from pendlo.realtime.tasks import poll_gtfs_realtime_feeds
from tests.realtime.messages import build_efa_response, build_feed_message


class FeedServer(ThreadingHTTPServer):
    request_queue_size = 128

    def __init__(self):
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.efa_rows = {}  # By station id.
        self.entities = []
        self.status = 200
        self.body = None  # Replaces every response body.
        self.response_headers = {}
        self.efa_queries = []
        self.request_headers = []
        self.request_received = threading.Semaphore(0)
        self.may_respond = threading.Event()  # Clear it to make the feed hang.
        self.may_respond.set()

    @property
    def requested_stations(self):
        return [query["name_dm"] for query in self.efa_queries]

    def publish_entities(self, *entities):
        """Serves a GTFS-Realtime message and runs the Celery task that polls it."""
        self.entities = entities
        poll_gtfs_realtime_feeds()

    def wait_for_requests(self, request_count):
        for _ in range(request_count):
            assert self.request_received.acquire(timeout=30)


class _RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        server, url = self.server, urlsplit(self.path)
        query = dict(parse_qsl(url.query))
        is_efa = url.path == "/efa/XML_DM_REQUEST"
        if is_efa:
            server.efa_queries.append(query)
        server.request_headers.append(self.headers)
        server.request_received.release()
        server.may_respond.wait()
        if server.body is not None:
            body = server.body
        elif is_efa:
            body = build_efa_response(*server.efa_rows.get(query["name_dm"], ()))
        else:
            body = build_feed_message(*server.entities)
        with contextlib.suppress(ConnectionError):
            self.send_response(server.status)
            for name, value in server.response_headers.items():
                self.send_header(name, value)
            self.end_headers()
            self.wfile.write(body)

    def log_message(self, *args):
        pass
