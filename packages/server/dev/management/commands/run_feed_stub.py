"""Runs the stub feed server."""

from typing import Any

from django.core.management.base import BaseCommand

from dev.feed_stub.server import FeedStubServer
from dev.ports import FEED_STUB_PORT, FEED_STUB_URL


class Command(BaseCommand):
    help = "Serves EFA and GTFS-Realtime feeds for the active region."

    def handle(self, *args: Any, **options: Any) -> None:
        with FeedStubServer(FEED_STUB_PORT) as server:
            self.stdout.write(f"Feed stub at {FEED_STUB_URL}; switch it with PUT /scenario.")
            server.serve_forever()
