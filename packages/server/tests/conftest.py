"""Fixtures that all tests share."""

import os
import socket
from pathlib import Path

import hypothesis
import pytest
import redis
from django.conf import settings as django_settings

pytest_plugins = [
    "tests.accounts.fixtures",
    "tests.helpers.street_grid",
    "tests.region.fixtures",
    "tests.stack.fixtures",
]

# A property test gives the same result on every run and machine.
hypothesis.settings.register_profile(
    "deterministic",
    derandomize=True,
    deadline=None,
    suppress_health_check=[hypothesis.HealthCheck.too_slow],
)
hypothesis.settings.load_profile("deterministic")


@pytest.fixture(scope="session")
def real_data_directory():
    if not os.environ.get("REAL_DATA_DIRECTORY"):
        pytest.skip("REAL_DATA_DIRECTORY is not set")
    return Path(os.environ["REAL_DATA_DIRECTORY"])


@pytest.fixture
def refusing_port():
    """A loopback port that is bound but not listening, so that connections to it are refused."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture(autouse=True)
def storage_directory(settings, tmp_path):
    """Keeps the tests' uploads out of the development stack's storage."""
    directory = tmp_path / "uploads"
    storage = {**settings.STORAGES["default"], "OPTIONS": {"location": directory}}
    settings.STORAGES = {**settings.STORAGES, "default": storage}
    return directory


@pytest.fixture(scope="session")
def redis_client():
    return redis.Redis.from_url(django_settings.CACHES["default"]["LOCATION"])


@pytest.fixture(autouse=True)
def delete_redis_keys(redis_client):
    """Deletes the test run's keys; `cache.clear()` would flush the whole Redis database."""
    yield
    for key in redis_client.scan_iter(f"{os.environ['REDIS_KEY_PREFIX']}*", count=10_000):
        redis_client.delete(key)
