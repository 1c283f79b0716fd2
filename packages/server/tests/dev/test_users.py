"""The test logins and the `create_token` command."""

from io import StringIO

import pytest
from django.core.management import CommandError, call_command
from rest_framework.test import APIClient

from dev.users import seed_users
from pendlo.accounts.models import Place, User

pytestmark = pytest.mark.django_db


def create_client(email):
    output = StringIO()
    call_command("create_token", email, stdout=output)
    [token] = output.getvalue().splitlines()
    return APIClient(headers={"Authorization": f"Bearer {token}"})


def test_the_token_signs_in_a_new_user_of_the_domains_company():
    profile = create_client("eva.berg@chemie.example").get("/me").json()

    assert profile["email"] == "eva.berg@chemie.example"
    assert User.objects.get().company.name == "Linzer Chemie GmbH"


def test_two_tokens_for_one_address_belong_to_one_user():
    first = create_client("eva@stahl.example").get("/me").json()
    second = create_client(" Eva@Stahl.Example ").get("/me").json()

    assert first["id"] == second["id"]


def test_a_test_login_has_its_home_and_work():
    places = create_client("anna@stahl.example").get("/places").json()

    assert {place["label"] for place in places} == {"Home", "Work"}


@pytest.mark.parametrize(
    ("email", "expected_message"),
    [("eva@other.example", "Use stahl.example or chemie.example"), ("eva", "valid email address")],
)
def test_an_unusable_address_is_refused(email, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        create_client(email)

    assert not User.objects.exists()


def test_seeding_again_keeps_changes_made_in_the_app():
    seed_users()
    User.objects.filter(email="anna@stahl.example").update(display_name="Anni")
    place_count = Place.objects.count()

    seed_users()

    assert User.objects.get(email="anna@stahl.example").display_name == "Anni"
    assert Place.objects.count() == place_count
