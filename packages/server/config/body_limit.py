"""Refuses oversized request bodies.

Daphne holds a whole body in memory before the application sees it, and has no option for a limit.
"""

import asyncio
from typing import Any

from daphne.http_protocol import HTTPFactory, WebRequest
from twisted.web.http_headers import Headers

from config.error_views import create_error_response

# The largest screenshot, and room for the rest of its form.
MAX_BODY_BYTES = 11 * 1024 * 1024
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
