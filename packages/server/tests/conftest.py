"""Fixtures that all tests share."""

import os
from pathlib import Path

import pytest
import redis
from django.conf import settings as django_settings

pytest_plugins = [
    "tests.accounts.fixtures",
    "tests.helpers.street_grid",
    "tests.region.fixtures",
    "tests.stack.fixtures",
]

DEFAULT_REAL_DATA_DIRECTORY = Path(__file__).resolve().parents[4] / "shared" / "data"


@pytest.fixture(scope="session")
def real_data_directory():
    directory = Path(os.environ.get("REAL_DATA_DIRECTORY", DEFAULT_REAL_DATA_DIRECTORY))
    if not directory.is_dir():
        pytest.skip(f"REAL_DATA_DIRECTORY {directory} does not exist")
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
