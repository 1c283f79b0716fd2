"""GET, PATCH and DELETE /me."""

import pytest

from pendlo.accounts.models import Place, User
from pendlo.mail.models import OutgoingEmail
from pendlo.mail.services import queue_email
from tests.factories import CompanyFactory, PlaceFactory, UserFactory, create_api_client
from tests.helpers.api import get_field_error

pytestmark = pytest.mark.django_db


def update_profile(user, **fields):
    return create_api_client(user).patch("/me", fields, format="json")


def test_preferences_are_stored():
    user = UserFactory()
    preferences = {"language": "de", "rideEmailsEnabled": False, "defaultModes": ["bike"]}

    update_profile(user, **preferences)

    assert preferences.items() <= create_api_client(user).get("/me").json().items()


def test_pasted_name_becomes_one_line():
    response = update_profile(UserFactory(), displayName=" Anna\n Gruber ")

    assert response.json()["displayName"] == "Anna Gruber"


def test_modes_are_stored_once_each():
    response = update_profile(UserFactory(), defaultModes=["ride", "walk", "ride"])

    assert response.json()["defaultModes"] == ["walk", "ride"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("displayName", "a" * 61),
        ("displayName", "a\x00"),
        ("defaultModes", []),
        ("language", "fr"),
    ],
)
def test_invalid_value_is_refused_with_its_field(field, value):
    response = update_profile(UserFactory(), **{field: value})

    assert get_field_error(response) == (400, field)


def test_identity_cannot_be_changed():
    user = UserFactory()

    profile = update_profile(user, email="a@b.example", companyId=CompanyFactory().id).json()

    assert (profile["email"], profile["companyId"]) == (user.email, str(user.company_id))


def test_deletion_removes_the_user_with_their_places_and_unsent_mail():
    user, colleague = UserFactory.create_batch(2)
    user.home_place = PlaceFactory(user=user)
    user.save()
    queue_email(recipient=user.email, subject="Ride", body="Confirmed")

    response = create_api_client(user).delete("/me")

    assert response.status_code == 204
    assert list(User.objects.all()) == [colleague]
    assert (Place.objects.count(), OutgoingEmail.objects.count()) == (0, 0)


def test_deletion_ends_every_session():
    user = UserFactory()
    tablet = create_api_client(user)

    create_api_client(user).delete("/me")

    assert tablet.get("/me").status_code == 401
