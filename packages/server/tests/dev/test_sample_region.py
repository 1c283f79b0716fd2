"""The imported sample region gives plausible results through the API."""

from datetime import datetime, time, timedelta
from itertools import combinations, permutations

import polyline
import pytest
import shapely
from django.test import override_settings
from django.utils import timezone

from dev.sample_region.loader import import_sample_region
from dev.sample_region.projection import project_to_meters
from dev.test_logins import DEV_USERS
from pendlo.region.active import clear_region_cache
from pendlo.region.models import Dataset
from pendlo.routing.geometry import compute_distances
from tests.factories import UserFactory, create_api_client

pytestmark = pytest.mark.django_db

LINZ_PLACES = {
    "Landstraße": (48.3003, 14.2909),
    "JKU": (48.3365, 14.3200),
    "voestalpine": (48.2752, 14.3212),
    "Pöstlingberg": (48.3230, 14.2620),
    "Hafen": (48.3110, 14.3180),
    "solarCity": (48.2550, 14.3650),
    "Leonding": (48.2810, 14.2490),
    "Traun": (48.2240, 14.2430),
}
TOWNS = {
    "Wels": (48.1600, 14.0300),
    "Steyr": (48.0420, 14.4180),
    "Enns": (48.2150, 14.4770),
    "Freistadt": (48.5110, 14.5060),
    "Ottensheim": (48.3340, 14.1740),
}


@pytest.fixture(scope="module")
def sample_directory(django_db_setup, django_db_blocker, tmp_path_factory):
    directory = tmp_path_factory.mktemp("sample")
    with (
        django_db_blocker.unblock(),
        override_settings(DATA_DIRECTORY=directory, DATASET_DIRECTORY=directory / "datasets"),
    ):
        import_sample_region(lambda _message: None)
    yield directory
    with django_db_blocker.unblock():
        Dataset.objects.all().delete()


@pytest.fixture
def client(sample_directory, settings):
    settings.DATA_DIRECTORY = sample_directory
    settings.DATASET_DIRECTORY = sample_directory / "datasets"
    clear_region_cache()
    return create_api_client(UserFactory())


def get_next_datetime(weekday, hour):
    today = timezone.localdate()
    date = today + timedelta(days=7 + weekday - today.weekday())
    return datetime.combine(date, time(hour), timezone.get_current_timezone())


def find_routes(client, origin, destination, mode, departure):
    parameters = {
        "from": "{},{}".format(*origin),
        "to": "{},{}".format(*destination),
        "modes": mode,
        "time": departure.isoformat(),
    }
    routes = client.get("/routes", parameters).json()["routes"]
    return [route for route in routes if any(leg["mode"] == mode for leg in route["legs"])]


def get_minutes_until_arrival(routes, departure):
    arrival = min(datetime.fromisoformat(route["arriveAt"]) for route in routes)
    return (arrival - departure) / timedelta(minutes=1)


@pytest.mark.parametrize(
    ("mode", "min_speed_kmh", "max_speed_kmh"), [("walk", 4, 5), ("bike", 10, 22), ("car", 12, 80)]
)
def test_streets_connect_every_pair_of_places(client, mode, min_speed_kmh, max_speed_kmh):
    departure = get_next_datetime(weekday=1, hour=11)
    for pair in combinations(LINZ_PLACES, 2):
        origin, destination = (LINZ_PLACES[name] for name in pair)
        route = find_routes(client, origin, destination, mode, departure)[0]

        meters = sum(leg["distanceMeters"] for leg in route["legs"])
        assert meters < 2.2 * compute_distances(*origin, *destination), pair
        assert min_speed_kmh < meters / 1000 / (route["durationMin"] / 60) < max_speed_kmh, pair
        assert not any(leg["isEstimated"] for leg in route["legs"]), pair


@pytest.mark.parametrize(
    ("weekday", "hour", "max_minutes"), [(1, 7, 90), (4, 23, 150), (5, 14, 110), (6, 3, 180)]
)
def test_transit_connects_every_pair_of_places(client, weekday, hour, max_minutes):
    departure = get_next_datetime(weekday, hour)
    for pair in permutations(LINZ_PLACES, 2):
        routes = find_routes(client, *(LINZ_PLACES[name] for name in pair), "transit", departure)

        assert routes, pair
        assert get_minutes_until_arrival(routes, departure) <= max_minutes, pair


@pytest.mark.parametrize("town", TOWNS)
@pytest.mark.parametrize("mode", ["transit", "car"])
def test_commuters_from_each_town_reach_linz_within_two_hours(client, town, mode):
    departure = get_next_datetime(weekday=1, hour=6)

    routes = find_routes(client, TOWNS[town], LINZ_PLACES["Landstraße"], mode, departure)

    assert get_minutes_until_arrival(routes, departure) <= 120


def test_tram_legs_follow_the_streets(client):
    departure = get_next_datetime(weekday=1, hour=7)
    routes = find_routes(
        client, LINZ_PLACES["JKU"], LINZ_PLACES["Landstraße"], "transit", departure
    )
    features = client.get("/dev/basemap").json()["features"]

    streets = shapely.MultiLineString(
        [
            [project_to_meters(lat, lon) for lon, lat in feature["geometry"]["coordinates"]]
            for feature in features
            if feature["properties"]["kind"] == "primary"
        ]
    )
    tram_leg = next(leg for route in routes for leg in route["legs"] if leg["lineName"] == "1")
    path = shapely.LineString(
        [project_to_meters(*point) for point in polyline.decode(tram_leg["polyline"])]
    )
    assert streets.buffer(10).contains(path)


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("landstrasse 12", "Landstraße 12"),
        ("hbf", "Linz Hauptbahnhof"),
        ("Muehlkreisbahnhof", "Linz Mühlkreisbahnhof"),
        ("voestalpine", "voestalpine"),
        ("Freistadt", "Freistadt"),
    ],
)
def test_search_finds_well_known_places(client, query, expected_name):
    results = client.get("/geocode", {"query": query}).json()["results"]

    assert expected_name in [result["name"] for result in results[:3]]


@pytest.mark.parametrize(
    "place",
    dict.fromkeys(place for user in DEV_USERS for place in (user.home, user.work) if place),
    ids=lambda place: place.address,
)
def test_search_finds_the_test_logins_addresses_at_their_positions(client, place):
    result = client.get("/geocode", {"query": place.address}).json()["results"][0]

    assert compute_distances(result["lat"], result["lon"], place.lat, place.lon) < 50


def test_the_credit_says_that_it_is_a_sample(client):
    assert client.get("/region").json()["credits"] == [
        "Pendlo sample region: sample, not for travel"
    ]
