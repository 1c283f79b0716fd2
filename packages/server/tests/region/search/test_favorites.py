"""Favourite stations."""

import pytest

from pendlo.region import favorites
from pendlo.region.models import FavoriteStop
from tests.factories import UserFactory, create_api_client
from tests.region.search.sample import create_feed


def save_favorite(client, stop_id="at:44:1", **filters):
    body = {"vehicleKinds": [], "lines": []} | filters
    return client.put(f"/favorite-stops/{stop_id}", body, format="json")


def list_stop_ids(client):
    return [favorite["stop"]["id"] for favorite in client.get("/favorite-stops").json()]


def test_favorites_are_listed_in_the_order_of_adding(client):
    save_favorite(client, "at:44:3")
    save_favorite(client, "at:44:1")

    assert list_stop_ids(client) == ["at:44:3", "at:44:1"]


def test_saving_again_replaces_the_filters(client):
    save_favorite(client, vehicleKinds=["rail"])
    save_favorite(client, "at:44:1:0:2", vehicleKinds=["tram"], lines=["1"])

    (favorite,) = client.get("/favorite-stops").json()
    assert (favorite["vehicleKinds"], favorite["lines"]) == (["tram"], ["1"])


def test_deleting_twice_succeeds(client):
    save_favorite(client)

    statuses = [client.delete("/favorite-stops/at:44:1").status_code for _ in range(2)]

    assert (statuses, list_stop_ids(client)) == ([204, 204], [])


def test_another_user_neither_sees_nor_deletes_a_favorite(client):
    save_favorite(client)
    other_client = create_api_client(UserFactory())

    assert list_stop_ids(other_client) == []
    other_client.delete("/favorite-stops/at:44:1")
    assert list_stop_ids(client) == ["at:44:1"]


def test_favorite_survives_an_import_that_lacks_its_station(client, activate_region):
    save_favorite(client)

    activate_region()
    assert list_stop_ids(client) == []
    activate_region(create_feed())
    assert list_stop_ids(client) == ["at:44:1"]


def test_deleting_the_account_removes_its_favorites(client):
    save_favorite(client)

    client.delete("/me")

    assert not FavoriteStop.objects.exists()


def test_limit_refuses_a_new_favorite_but_not_a_change(client, monkeypatch):
    monkeypatch.setattr(favorites, "MAX_FAVORITE_COUNT", 1)
    save_favorite(client)

    assert save_favorite(client, "at:44:2").json()["code"] == "too_many_favorite_stops"
    assert save_favorite(client, lines=["S1"]).status_code == 200


def test_unknown_station_is_not_found(client):
    assert save_favorite(client, "at:44:999").status_code == 404


@pytest.mark.parametrize("filters", [{"vehicleKinds": ["ferry"]}, {"lines": ["\x00"]}])
def test_invalid_filter_is_rejected(client, filters):
    assert save_favorite(client, **filters).status_code == 400


def test_query_count_does_not_grow_with_the_favorites(client, django_assert_max_num_queries):
    for number in range(1, 6):
        save_favorite(client, f"at:44:{number}")

    with django_assert_max_num_queries(3):
        assert len(list_stop_ids(client)) == 5


def test_favorite_needs_no_filters(client):
    [stop] = client.get("/stops", {"query": "Hauptplatz"}).json()["stops"]

    client.put(f"/favorite-stops/{stop['id']}")

    assert client.get("/favorite-stops").json() == [{"stop": stop, "vehicleKinds": [], "lines": []}]
