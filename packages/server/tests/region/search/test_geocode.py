"""GET /geocode and its reverse."""

import pytest

from pendlo.region.geocoding.search import search_places
from pendlo.routing.geometry import Point, compute_distance
from tests.helpers.api import format_point, get_error, get_field_error
from tests.helpers.street_grid import get_grid_point
from tests.region.search.sample import VIENNA, WELS, get_house_point


def find_first_result(region, query, proximity=None):
    return search_places(region, query, proximity)[0]


def test_address_has_name_locality_and_position(client):
    response = client.get("/geocode", {"query": "landstrasse 12"})

    point = get_house_point(12)
    assert response.json()["results"][0] == {
        "name": "Landstraße 12",
        "address": "4020 Linz",
        "kind": "address",
        "lat": pytest.approx(point.lat),
        "lon": pytest.approx(point.lon),
        "stopId": None,
    }


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("Landstr. 12, 4020 Linz", "Landstraße 12"),
        ("LANDSTRASSE12", "Landstraße 12"),
        ("A-4020 Linz, Land Straße 12", "Landstraße 12"),
        ("Landstraße 12/3/7, Top 7, 4020 Linz, Österreich", "Landstraße 12"),
        ("Landstraße 12, 4040 Linz", "Landstraße 12"),
        ("12 Landstraße", "Landstraße 12"),
        ("landstrasse 12 A", "Landstraße 12a"),
        ("wienerstr 5", "Wiener Straße 5"),
        ("Wiener Str. 5", "Wiener Straße 5"),
        ("hbf", "Linz/Donau Hauptbahnhof"),
        ("hauptbahnhof wels", "Wels Hbf"),
        ("Muehlkreisbahnhof", "Linz/Donau Mühlkreisbahnhof"),
        ("Mühlkreisbahnhof", "Linz/Donau Mühlkreisbahnhof"),
        ("Mu\u0308hlkreisbahnhof", "Linz/Donau Mühlkreisbahnhof"),
        ("muhlkreis bahnhof", "Linz/Donau Mühlkreisbahnhof"),
        ("sankt josef", "Linz/Donau St. Josef"),
        ("jku", "Johannes Kepler Universität"),
        ("uni", "Johannes Kepler Universität"),
        ("voest", "voestalpine"),
        ("wels", "Wels"),
        ("urfahr", "Urfahr"),
    ],
)
def test_query_as_typed_finds_its_target_first(region, query, expected_name):
    assert find_first_result(region, query).name == expected_name


@pytest.mark.parametrize(
    "query", ["landstrase 12", "lnadstrasse 12", "landsttrasse 12", "kandstrasse 12", "lanstr 12"]
)
def test_one_typo_is_corrected(region, query):
    assert find_first_result(region, query).name == "Landstraße 12"


def test_typo_that_starts_another_word_is_corrected(region):
    assert find_first_result(region, "landstrasse 12 welse").address == "4600 Wels"


def test_every_prefix_finds_the_street_while_typing(region):
    text = "Landstraße 12, 4020 Linz"

    for length in range(2, len(text) + 1):
        assert find_first_result(region, text[:length]).name.startswith("Landstraße"), text[:length]


def test_unmapped_house_number_gives_the_street_at_the_closest_number_on_that_side(region):
    result = find_first_result(region, "landstrasse 48")

    assert (result.name, result.kind) == ("Landstraße", "street")
    assert compute_distance(Point(result.lat, result.lon), get_house_point(50)) < 1


def test_street_appears_once_per_town(region):
    results = search_places(region, "landstrasse")

    assert [result.address for result in results] == ["4020 Linz", "4600 Wels"]


def test_proximity_ranks_the_nearer_address_first(region):
    assert find_first_result(region, "landstrasse 12", proximity=WELS).address == "4600 Wels"


@pytest.mark.parametrize("query", ["landstrasse 12 wels", "landstrasse 12, 4600"])
def test_town_or_postcode_outranks_proximity(region, query):
    assert find_first_result(region, query).address == "4600 Wels"


def test_station_carries_its_stop_id(region):
    assert find_first_result(region, "hbf").stop_id == "at:44:1"


@pytest.mark.parametrize("query", ["xyzzy", "l", "?!", "東京", "🚋", "':* & !(", "9" * 200])
def test_query_without_a_match_gives_no_results(client, query):
    assert client.get("/geocode", {"query": query}).json() == {"results": []}


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({}, "query"),
        ({"query": "a\x00b"}, "query"),
        ({"query": "a" * 201}, "query"),
        ({"query": "linz", "proximity": "nan,1"}, "proximity"),
    ],
)
def test_invalid_parameter_is_named(client, parameters, field):
    response = client.get("/geocode", parameters)

    assert get_field_error(response) == (400, field)


@pytest.mark.parametrize("proximity", ["90,180", "-90,0", "1e-300,1e-300"])
def test_extreme_proximity_is_accepted(client, proximity):
    response = client.get("/geocode", {"query": "linz", "proximity": proximity})

    assert response.json()["results"][0]["name"] == "Linz"


def test_address_search_takes_two_queries(region, django_assert_num_queries):
    search_places(region, "linz")

    with django_assert_num_queries(2):
        search_places(region, "landstrasse 12")


@pytest.mark.parametrize(
    ("point", "expected_names"),
    [
        (get_grid_point(25, -505), ["Landstraße 50"]),
        (get_grid_point(2100, 4100), ["Johannes Kepler Universität"]),
        (get_grid_point(-500, 4000), ["Urfahr"]),
        (Point(48.55, 14.6), []),
    ],
)
def test_reverse_names_the_most_precise_object_nearby(client, point, expected_names):
    response = client.get("/geocode/reverse", {"point": format_point(point)})

    assert [result["name"] for result in response.json()["results"]] == expected_names


def test_reverse_names_the_street_where_no_address_is_mapped(client):
    response = client.get("/geocode/reverse", {"point": format_point(get_grid_point(6125, 10))})

    assert [result["name"] for result in response.json()["results"]] == ["Row 0"]


def test_reverse_rejects_a_point_outside_the_service_area(client):
    response = client.get("/geocode/reverse", {"point": format_point(VIENNA)})

    assert get_error(response) == (400, "outside_service_area")
