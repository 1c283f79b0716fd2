"""Saved places."""

import pytest

from pendlo.accounts.services import MAX_PLACE_COUNT
from tests.factories import PlaceFactory
from tests.helpers.api import get_field_error

GYM = {"label": "Gym", "address": "Landstraße 12, 4020 Linz", "lat": 48.3035, "lon": 14.2885}


def save_place(api_client, **overrides):
    return api_client.post("/places", {**GYM, **overrides}, format="json")


def test_repeated_request_saves_one_place(api_client):
    place = save_place(api_client).json()
    save_place(api_client)

    assert api_client.get("/places").json() == [place]


@pytest.mark.parametrize("role", ["home", "work"])
def test_place_with_a_role_replaces_the_former_one(api_client, role):
    save_place(api_client, role=role)
    place = save_place(api_client, role=role, address="Hauptplatz 1").json()

    assert place["address"] == "Hauptplatz 1"
    assert api_client.get("/places").json() == [place]
    assert api_client.get("/me").json()[f"{role}PlaceId"] == place["id"]


def test_place_can_be_renamed(api_client):
    place = save_place(api_client).json()

    api_client.patch(f"/places/{place['id']}", {"label": "Pool"}, format="json")

    assert api_client.get("/places").json() == [{**place, "label": "Pool"}]


def test_removing_home_clears_it_from_the_profile(api_client):
    place = save_place(api_client, role="home").json()

    api_client.delete(f"/places/{place['id']}")

    assert api_client.get("/me").json()["homePlaceId"] is None


def test_place_of_another_user_does_not_exist(api_client):
    url = f"/places/{PlaceFactory().id}"

    assert api_client.get("/places").json() == []
    assert api_client.patch(url, {"label": "Mine"}, format="json").status_code == 404
    assert api_client.delete(url).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [("lat", "NaN"), ("lat", 91), ("lon", 10**400), ("label", ""), ("address", "a" * 301)],
    ids=["nan", "out_of_range", "huge", "empty", "too_long"],
)
def test_invalid_value_is_refused_with_its_field(api_client, field, value):
    response = save_place(api_client, **{field: value})

    assert get_field_error(response) == (400, field)


def test_place_count_is_limited(api_client, user):
    PlaceFactory.create_batch(MAX_PLACE_COUNT, user=user)

    assert save_place(api_client, label="Pool").json()["code"] == "too_many_places"


def test_place_is_read_by_its_id(api_client):
    place = save_place(api_client).json()

    assert api_client.get(f"/places/{place['id']}").json() == place


def test_place_of_another_user_cannot_be_read(api_client):
    assert api_client.get(f"/places/{PlaceFactory().id}").status_code == 404


@pytest.mark.parametrize("field", ["homePlaceId", "workPlaceId"])
def test_saved_place_becomes_home_or_work_by_its_id(api_client, field):
    place = save_place(api_client).json()

    api_client.patch("/me", {field: place["id"]}, format="json")

    assert api_client.get("/me").json()[field] == place["id"]


@pytest.mark.parametrize("field", ["homePlaceId", "workPlaceId"])
def test_place_of_another_user_cannot_become_home_or_work(api_client, field):
    response = api_client.patch("/me", {field: PlaceFactory().id}, format="json")

    assert response.status_code == 400
    assert api_client.get("/me").json()[field] is None


def test_replacing_home_keeps_a_work_place_with_the_same_id(api_client):
    place = save_place(api_client, role="home").json()
    api_client.patch("/me", {"workPlaceId": place["id"]}, format="json")

    save_place(api_client, role="home", address="Hauptplatz 1")

    assert api_client.get(f"/places/{place['id']}").json() == place
