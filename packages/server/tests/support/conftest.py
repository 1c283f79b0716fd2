"""A user with a display name."""

import pytest

from tests.factories import UserFactory


@pytest.fixture
def user(db):
    return UserFactory(display_name="Anna Gruber")
