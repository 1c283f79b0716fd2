"""Fixtures of the tests that run against real processes."""

import signal
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest


@pytest.fixture(scope="session")
def session_deployment(tmp_path_factory):
    # The module imports models, and pytest loads plugins before it sets Django up.
    from tests.stack.deployment import Deployment

    with ExitStack() as exit_stack:
        # By default, SIGTERM would end pytest without stopping the processes.
        previous_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
        exit_stack.callback(signal.signal, signal.SIGTERM, previous_handler)
        # Not under pytest's directory, which PostgreSQL's user may not enter.
        database_directory = Path(exit_stack.enter_context(TemporaryDirectory()))
        yield Deployment(tmp_path_factory.mktemp("deployment"), database_directory, exit_stack)


@pytest.fixture
def deployment(session_deployment):
    """A healthy deployment. Only what an earlier test has left stopped is started again."""
    session_deployment.start_stopped_components()
    return session_deployment


@pytest.fixture
def driver_api(deployment):
    """A user of the first server process."""
    return deployment.create_client(0)


@pytest.fixture
def passenger_api(deployment):
    """A user of the second server process."""
    return deployment.create_client(1)


@pytest.fixture
def confirmed_booking(driver_api, passenger_api):
    offer = driver_api.create_offer()
    booking = passenger_api.post_json(f"/offers/{offer['id']}/bookings", {})
    return driver_api.post_json(f"/bookings/{booking['id']}/confirm")
