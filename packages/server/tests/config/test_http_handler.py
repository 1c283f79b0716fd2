"""The threads on which a server process runs its views."""

import asyncio
import threading

import pytest
from channels.testing import HttpCommunicator
from django.db import DEFAULT_DB_ALIAS, connections
from django.http import HttpResponse
from django.urls import path

from config.http_handler import MAX_IDLE_THREAD_COUNT, HttpHandler
from tests.helpers.local_servers import wait_until

TIMEOUT_SECONDS = 30
BURST_SIZE = MAX_IDLE_THREAD_COUNT + 2

urlpatterns = [path("", lambda request: request.scope["view"]() or HttpResponse())]
pytestmark = [pytest.mark.urls(__name__), pytest.mark.django_db(transaction=True)]


def create_request(handler, view):
    request = HttpCommunicator(handler, "GET", "/")
    request.scope["view"] = view
    return request


async def run_burst(handler, request_count):
    """Returns the threads of requests that all run at the same time."""
    threads, barrier = set(), threading.Barrier(request_count, timeout=TIMEOUT_SECONDS)

    def record_thread():
        threads.add(threading.current_thread())
        barrier.wait()

    requests = [create_request(handler, record_thread) for _ in range(request_count)]
    await asyncio.gather(*(request.get_response(TIMEOUT_SECONDS) for request in requests))
    await asyncio.gather(*(request.wait(TIMEOUT_SECONDS) for request in requests))
    return threads


async def test_consecutive_requests_share_a_thread():
    handler = HttpHandler()

    assert await run_burst(handler, 1) == await run_burst(handler, 1)


async def test_further_threads_of_a_burst_are_not_reused():
    handler = HttpHandler()

    first_threads = await run_burst(handler, BURST_SIZE)
    second_threads = await run_burst(handler, BURST_SIZE)

    assert len(first_threads & second_threads) == MAX_IDLE_THREAD_COUNT


async def test_cancelled_request_returns_its_database_connection():
    used_connections, is_cancelled = [], threading.Event()

    def hold_connection():
        connections[DEFAULT_DB_ALIAS].ensure_connection()
        used_connections.append(connections[DEFAULT_DB_ALIAS])
        is_cancelled.wait(TIMEOUT_SECONDS)

    request = create_request(HttpHandler(), hold_connection)
    await request.send_input({"type": "http.request"})
    await asyncio.to_thread(wait_until, lambda: used_connections)

    request.future.cancel()
    await asyncio.wait([request.future])
    is_cancelled.set()

    await asyncio.to_thread(wait_until, lambda: used_connections[0].connection is None)
