"""A signed-in commuter and a signed-in operator."""

import pytest

from pendlo.accounts.models import User
from tests.factories import UserFactory, create_api_client


@pytest.fixture
def user(db):
    return UserFactory()


@pytest.fixture
def api_client(user):
    return create_api_client(user)


@pytest.fixture
def operator_client(db, client):
    client.force_login(User.objects.create_superuser("operator"))
    return client
