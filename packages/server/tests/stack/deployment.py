"""A whole deployment: PostgreSQL, Redis, SMTP, a feed, two Daphne processes and Celery."""

import json
import os
import subprocess
import sys
import threading
from datetime import timedelta

import shapely
from django.utils import timezone

from config.settings.environment import SERVER_DIRECTORY
from tests.helpers.local_servers import SmtpServer, find_free_port, wait_until
from tests.helpers.street_grid import create_street_grid
from tests.realtime.feed_server import FeedServer
from tests.region.builders import BOUNDARY, FeedBuilder
from tests.stack.clients import ApiClient
from tests.stack.processes import ManagedProcess, PostgresServer, RedisServer


class Deployment:
    """`exit_stack` stops everything that the deployment starts."""

    def __init__(self, directory, database_directory, exit_stack):
        self.directory = directory
        self._exit_stack = exit_stack
        self.redis = self._register(RedisServer(directory))
        self.postgres = self._register(PostgresServer(database_directory, directory / "pg.log"))
        self.smtp = SmtpServer()
        exit_stack.callback(self.smtp.stop)
        self.feed_server = exit_stack.enter_context(FeedServer())
        threading.Thread(target=self.feed_server.serve_forever).start()
        exit_stack.callback(self.feed_server.shutdown)
        self.environment = self._build_environment()
        self.servers = [self._create_server(name) for name in ("first", "second")]
        celery = ["-m", "celery", "-A", "config", "worker", "--concurrency=1", "--loglevel=INFO"]
        self.worker = self.create_process("worker", [*celery, "-B", "-s", directory / "schedule"])
        self.postgres.start()
        self._tokens = self._seed_database()

    def start_stopped_components(self):
        self.postgres.start()
        self.redis.start()
        if self.smtp.controller is None:
            self.smtp.start()
        for process in [*self.servers, self.worker]:
            process.launch()
        for server in self.servers:
            server.start()
            self.wait_for_health(server, "ok")

    def create_process(self, name, python_arguments, port=None):
        command, log_path = [sys.executable, *python_arguments], self.directory / f"{name}.log"
        return self._register(ManagedProcess(command, log_path, port, env=self.environment))

    def create_client(self, server_index=0, token=None):
        """Without `token`, the client is signed in as a user that no test has used."""
        client = ApiClient(self.servers[server_index].port, token or self._tokens.pop())
        return self._exit_stack.enter_context(client)

    def wait_for_health(self, server, status):
        with ApiClient(server.port, "none") as client:
            wait_until(lambda: client.get("/health").json()["status"] == status, 120)

    def build_import_arguments(self, line="1"):
        """The line leaves A for D and H every ten minutes, day and night."""
        today = timezone.localdate()
        feed = FeedBuilder(
            start_date=today - timedelta(days=7),
            end_date=today + timedelta(days=365),
        )
        feed.add_trip("A 00:00, D 00:08, H 00:16", trip_id="trip", line=line)
        period = {"start_time": "00:00:00", "end_time": "24:00:00", "headway_secs": 600}
        feed.add_row("frequencies.txt", trip_id="trip", **period)
        osm_path, boundary_path = self.directory / "grid.osm.pbf", self.directory / "area.geojson"
        if not osm_path.exists():
            create_street_grid().write_file(osm_path)
            boundary_path.write_text(shapely.to_geojson(BOUNDARY))
        paths = {
            "gtfs": feed.write_file(self.directory),
            "osm": osm_path,
            "boundary": boundary_path,
        }
        return ["import_region", *(f"--{name}={path}" for name, path in paths.items())]

    def _register(self, process):
        self._exit_stack.callback(process.kill)
        return process

    def _create_server(self, name):
        port = find_free_port()
        return self.create_process(name, ["-m", "config.server", "--port", port], port)

    def _build_environment(self):
        return {
            "PATH": os.environ["PATH"],
            "PYTHONUNBUFFERED": "1",
            "DJANGO_SETTINGS_MODULE": "tests.stack.settings",
            "SECRET_KEY": "test-only-secret-key-that-production-never-reads",
            "ALLOWED_HOSTS": "127.0.0.1",
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "DATASET_DIRECTORY": str(self.directory / "datasets"),
            "UPLOAD_DIRECTORY": str(self.directory / "uploads"),
            "STORAGE_BUCKET_NAME": "unused",
            "EMAIL_URL": f"smtp://127.0.0.1:{self.smtp.port}",
            "DEFAULT_FROM_EMAIL": "Pendlo <no-reply@pendlo.example>",
            "SUPPORT_EMAIL": "support@pendlo.example",
            "EFA_BASE_URL": f"{self.feed_server.url}/efa",
            "EFA_OPERATOR_NAMES": "City Transit",
            "SEARCH_RATE_LIMIT": "10000/min",
        }

    def _seed_database(self):
        command = [sys.executable, "-m", "tests.stack.seed", *self.build_import_arguments()]
        output = subprocess.check_output(command, cwd=SERVER_DIRECTORY, env=self.environment)
        return json.loads(output)
