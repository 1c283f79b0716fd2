"""When a bearer token is valid."""

import asyncio
from datetime import timedelta

import jwt
import pytest
import time_machine
from asgiref.sync import async_to_sync, sync_to_async
from channels.layers import get_channel_layer
from django.utils import timezone

from pendlo.accounts.models import Company, Session, User
from pendlo.accounts.sessions import create_session_token, get_session_group_name
from pendlo.accounts.tasks import delete_expired_sessions
from tests.factories import UserFactory, create_api_client

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer a.b.c", "Bearer ä", "Basic YQ=="])
def test_request_without_a_valid_token_gets_401(client, authorization):
    assert client.get("/me", headers={"Authorization": authorization}).status_code == 401


@pytest.mark.parametrize("claims", [{"iss": "other"}, {"aud": "other"}, {"token_type": "access"}])
def test_token_for_another_purpose_is_refused(client, settings, claims):
    payload = jwt.decode(create_session_token(UserFactory()), options={"verify_signature": False})
    token = jwt.encode({**payload, **claims}, settings.SECRET_KEY, "HS256")

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 401


def test_authentication_takes_one_query(django_assert_num_queries):
    api_client = create_api_client(UserFactory())

    with django_assert_num_queries(1):
        assert api_client.get("/me").status_code == 200


def test_sign_out_ends_only_its_own_session():
    user = UserFactory()
    phone, tablet = create_api_client(user), create_api_client(user)

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_sign_out_notifies_the_sockets_of_the_session(django_capture_on_commit_callbacks):
    api_client = create_api_client(UserFactory())
    layer = get_channel_layer()
    group_name = get_session_group_name(Session.objects.get().id)

    def sign_out():
        with django_capture_on_commit_callbacks(execute=True):
            api_client.post("/auth/sign-out")

    async def receive_after_sign_out():
        channel_name = await layer.new_channel()
        await layer.group_add(group_name, channel_name)
        await sync_to_async(sign_out)()
        return await asyncio.wait_for(layer.receive(channel_name), timeout=10)

    assert async_to_sync(receive_after_sign_out)() == {"type": "session.ended"}


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 200), (30, 401)])
def test_session_ends_after_30_days(elapsed_days, expected_status):
    api_client = create_api_client(UserFactory())

    with time_machine.travel(timezone.now() + timedelta(days=elapsed_days)):
        assert api_client.get("/me").status_code == expected_status


@pytest.mark.parametrize("model", [User, Company])
def test_deactivation_invalidates_the_token(model):
    api_client = create_api_client(UserFactory())

    model.objects.update(is_active=False)

    assert api_client.get("/me").status_code == 401


def test_clean_up_deletes_only_expired_sessions():
    user = UserFactory()
    user.sessions.create(expires_at=timezone.now())
    current_session = user.sessions.create(expires_at=timezone.now() + timedelta(hours=1))

    delete_expired_sessions()

    assert list(Session.objects.all()) == [current_session]
