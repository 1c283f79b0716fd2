"""Cursors of paginated lists."""

import base64

import pytest

from tests.factories import UserFactory, create_api_client


@pytest.mark.parametrize("cursor", ["x", base64.b64encode(b"p=yesterday").decode()])
def test_malformed_cursor_is_invalid_input(db, cursor):
    response = create_api_client(UserFactory()).get("/support", {"cursor": cursor})

    assert response.status_code == 400
    assert [error["field"] for error in response.json()["fields"]] == ["cursor"]
