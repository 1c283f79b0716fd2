"""Runs Daphne with a limit on request bodies: `python -m config.server [Daphne's options]`.

Daphne holds a whole body in memory before the application sees it, and has no option for a limit.
"""

import asyncio
import gc
import sys
from importlib import import_module
from typing import Any

from daphne.cli import CommandLineInterface
from daphne.http_protocol import HTTPFactory, WebRequest
from daphne.server import Server
from django.conf import settings
from twisted.web.http_headers import Headers

from config.error_views import create_error_response
from pendlo.routing.transit.warm_up import compile_search

# The largest screenshot, and room for the rest of its form.
MAX_BODY_BYTES = 11 * 1024 * 1024
MAX_WEBSOCKET_MESSAGE_BYTES = 128 * 1024
# Closing at once would reset a client that is still sending, before it has read the refusal.
LINGER_SECONDS = 5


class BoundedRequest(WebRequest):  # type: ignore[misc]
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        # Twisted would parse each form in the event loop, before Django parses it again.
        super().__init__(*args, parsePOSTFormSubmission=False, **kwargs)
        self._is_refused = False

    def gotLength(self, length: int | None) -> None:  # noqa: N802
        super().gotLength(length)
        if length is not None and length > MAX_BODY_BYTES:
            self._send_refusal()

    def handleContentChunk(self, data: bytes) -> None:  # noqa: N802
        if self._is_refused:
            return
        super().handleContentChunk(data)
        if self.content.tell() > MAX_BODY_BYTES:
            self._send_refusal()

    def process(self) -> None:
        if self._is_refused:
            self.loseConnection()
        else:
            super().process()

    def _send_refusal(self) -> None:
        self._is_refused = True
        message = f"The request body exceeds {MAX_BODY_BYTES} bytes."
        body = create_error_response(413, "payload_too_large", message).content
        headers = {
            "Content-Type": ["application/json"],
            "Content-Length": [str(len(body))],
            "Connection": ["close"],
        }
        self.channel.writeHeaders(b"HTTP/1.1", b"413", b"Content Too Large", Headers(headers))
        self.channel.write(body)
        asyncio.get_running_loop().call_later(LINGER_SECONDS, self.loseConnection)


class BoundedHTTPFactory(HTTPFactory):  # type: ignore[misc]
    def buildProtocol(self, address: Any) -> Any:  # noqa: N802
        protocol = super().buildProtocol(address)
        protocol.requestFactory = BoundedRequest
        return protocol


class BoundedServer(Server):  # type: ignore[misc]
    """Replaces the HTTP factory that `Server.run` assigns."""

    @property
    def http_factory(self) -> BoundedHTTPFactory:
        return self._http_factory

    @http_factory.setter
    def http_factory(self, default_factory: HTTPFactory) -> None:
        self._http_factory = BoundedHTTPFactory(self)

    def run(self) -> None:
        import_module(settings.ROOT_URLCONF)
        compile_search()
        # A full collection would otherwise pause the process to traverse every imported module.
        gc.collect()
        gc.freeze()
        super().run()
        gc.unfreeze()


class BoundedCommandLineInterface(CommandLineInterface):  # type: ignore[misc]
    server_class = BoundedServer

    def __init__(self) -> None:
        super().__init__()
        self.parser.set_defaults(
            # Turns off the access log, whose query strings hold coordinates.
            verbosity=0,
            websocket_max_message_size=MAX_WEBSOCKET_MESSAGE_BYTES,
            websocket_max_frame_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        )


if __name__ == "__main__":
    BoundedCommandLineInterface().run([*sys.argv[1:], "config.asgi:application"])
