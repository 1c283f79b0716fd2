"""Fixtures of the route endpoint tests."""

import pytest

from tests.factories import UserFactory
from tests.planner.routes.client import RoutesClient


@pytest.fixture
def planner(db):
    return RoutesClient(UserFactory())
