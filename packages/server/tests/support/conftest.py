"""A named user and a temporary file storage."""

import pytest

from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def storage_directory(settings, tmp_path):
    default = {**settings.STORAGES["default"], "OPTIONS": {"location": tmp_path}}
    settings.STORAGES = {**settings.STORAGES, "default": default}
    return tmp_path


@pytest.fixture
def user(db):
    return UserFactory(display_name="Anna Gruber")
