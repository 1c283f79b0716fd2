"""Runs Daphne for production: `python -m config.server [Daphne's options]`."""

import asyncio
import faulthandler
import gc
import sys

from daphne.cli import CommandLineInterface
from daphne.http_protocol import HTTPFactory
from daphne.server import Server, twisted_loop

from config.allocator import configure_allocator
from config.body_limit import BoundedHTTPFactory
from config.warm_up import warm_up_process

MAX_WEBSOCKET_MESSAGE_BYTES = 128 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 10


class PendloServer(Server):  # type: ignore[misc]
    @property
    def http_factory(self) -> BoundedHTTPFactory:
        return self._http_factory

    @http_factory.setter
    def http_factory(self, default_factory: HTTPFactory) -> None:
        """Replaces the factory that `Server.run` assigns."""
        self._http_factory = BoundedHTTPFactory(self)

    def run(self) -> None:
        warm_up_process()
        super().run()
        # The interpreter's exit joins every thread, including one that waits for a database lock.
        faulthandler.dump_traceback_later(SHUTDOWN_TIMEOUT_SECONDS, exit=True)
        self._finish_applications()
        # OSRM's bindings report each of their types that is not collected at the exit.
        gc.unfreeze()

    def kill_all_applications(self) -> None:
        """Cancels nothing: each application instance ends when Twisted closes its connection."""

    def _finish_applications(self) -> None:
        """Resumes the stopped event loop, for which a thread that publishes an event waits."""
        instances = [
            details["application_instance"]
            for details in self.connections.values()
            if "application_instance" in details
        ]
        if instances:
            twisted_loop.run_until_complete(asyncio.wait(instances))


class PendloCommandLineInterface(CommandLineInterface):  # type: ignore[misc]
    server_class = PendloServer

    def __init__(self) -> None:
        super().__init__()
        self.parser.set_defaults(
            # Turns off the access log, whose query strings hold coordinates.
            verbosity=0,
            websocket_max_message_size=MAX_WEBSOCKET_MESSAGE_BYTES,
            websocket_max_frame_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        )


if __name__ == "__main__":
    configure_allocator(twisted_loop)
    PendloCommandLineInterface().run([*sys.argv[1:], "config.asgi:application"])
