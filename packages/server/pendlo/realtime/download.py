"""HTTP requests to feeds, limited in duration and size."""

import time
from collections.abc import Mapping
from functools import cache

import httpx

from pendlo.realtime.errors import FeedError

# Just under the 5 s that a caller waits, so that the failure is recorded when the caller returns.
TIMEOUT_SECONDS = 4.8


def download_body(url: str, max_bytes: int, headers: Mapping[str, str] | None = None) -> bytes:
    """Returns the body of a 200 response. Redirects are failures: `headers` can hold a key."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    body = bytearray()
    try:
        with _get_client().stream("GET", url, headers=headers, timeout=TIMEOUT_SECONDS) as response:
            if response.status_code != httpx.codes.OK:
                raise FeedError(f"The response has status {response.status_code}.")
            for chunk in response.iter_raw():
                body += chunk
                if len(body) > max_bytes:
                    raise FeedError(f"The response exceeds {max_bytes} bytes.")
                if time.monotonic() > deadline:
                    raise FeedError(f"The response took over {TIMEOUT_SECONDS} s.")
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise FeedError(f"The request failed with {type(error).__name__}.") from None
    return bytes(body)


@cache
def _get_client() -> httpx.Client:
    # Without compression, `max_bytes` bounds the memory that a response can take.
    return httpx.Client(headers={"Accept-Encoding": "identity", "User-Agent": "Pendlo"})
