"""The order in which a server process starts its requests, and when it refuses them."""

import asyncio
import time
from itertools import count

import pytest
from channels.testing import HttpCommunicator

from config import load_shedding
from config.load_shedding import BUSY_RUNNING_COUNT, CPU_SAMPLE_SECONDS, ConcurrencyLimit

TIMEOUT_SECONDS = 10


class BlockingApplication:
    def __init__(self):
        self.started_paths = asyncio.Queue()
        self.completions = asyncio.Semaphore(0)

    async def __call__(self, scope, receive, send):
        self.started_paths.put_nowait(scope["path"])
        await self.completions.acquire()

    async def list_started_paths(self, path_count):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            return [await self.started_paths.get() for _ in range(path_count)]


@pytest.fixture
def application():
    return BlockingApplication()


@pytest.fixture
async def send_requests(application):
    limit, communicators = ConcurrencyLimit(application, max_request_count=5), []

    async def send_paths(*paths):
        for path in paths:
            communicators.append(HttpCommunicator(limit, "GET", path))
            await communicators[-1].send_input({"type": "http.request"})
        return communicators[-1]

    yield send_paths
    for communicator in communicators:
        communicator.stop(exceptions=False)


@pytest.fixture
def busy_cpu(monkeypatch):
    monkeypatch.setattr(time, "process_time", count().__next__)


async def test_requests_start_in_order_as_others_complete(busy_cpu, application, send_requests):
    await send_requests("/a", "/b", "/c", "/d")
    await asyncio.sleep(5 * CPU_SAMPLE_SECONDS)
    assert application.started_paths.qsize() == BUSY_RUNNING_COUNT

    application.completions.release()

    assert await application.list_started_paths(3) == ["/a", "/b", "/c"]
    assert application.started_paths.empty()


async def test_requests_that_wait_for_io_block_no_others(monkeypatch, application, send_requests):
    monkeypatch.setattr(time, "process_time", lambda: 0)

    await send_requests("/a", "/b", "/c", "/d")

    assert await application.list_started_paths(4) == ["/a", "/b", "/c", "/d"]


async def test_queued_requests_count_towards_the_limit(busy_cpu, send_requests):
    last_request = await send_requests("/a", "/b", "/c", "/d", "/e", "/f")

    assert (await last_request.receive_output(TIMEOUT_SECONDS))["status"] == 503


async def test_request_over_the_concurrency_limit_gets_503_until_one_finishes():
    has_started, may_finish = asyncio.Event(), asyncio.Event()

    async def respond_when_released(scope, receive, send):
        has_started.set()
        await may_finish.wait()
        await send({"type": "http.response.start", "status": 200})
        await send({"type": "http.response.body", "body": b""})

    application = ConcurrencyLimit(respond_when_released, max_request_count=1)

    def send_request():
        return HttpCommunicator(application, "GET", "/routes").get_response(timeout=10)

    first_request = asyncio.create_task(send_request())
    await has_started.wait()
    refusal = await send_request()
    may_finish.set()
    await first_request

    assert (refusal["status"], dict(refusal["headers"])[b"Retry-After"]) == (503, b"5")
    assert (await send_request())["status"] == 200


@pytest.mark.parametrize(("max_queue_seconds", "is_refused"), [(0, True), (3600, False)])
async def test_long_queue_refuses_only_when_it_is_slow(
    monkeypatch, busy_cpu, send_requests, max_queue_seconds, is_refused
):
    monkeypatch.setattr(load_shedding, "MAX_QUEUE_LENGTH", 1)
    monkeypatch.setattr(load_shedding, "MAX_QUEUE_SECONDS", max_queue_seconds)

    last_request = await send_requests("/a", "/b", "/c", "/d")

    assert await last_request.receive_nothing() is not is_refused


async def test_health_check_skips_a_full_queue(busy_cpu, application, send_requests):
    await send_requests("/a", "/b", "/c", "/d", "/e", "/health")

    assert await application.list_started_paths(3) == ["/a", "/b", "/health"]
