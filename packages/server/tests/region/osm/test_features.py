"""What tags contribute, and the towns that features are assigned to."""

import pytest

from pendlo.region.osm.features import Feature, build_feature_table, list_features
from pendlo.region.osm.localities import infer_localities
from tests.helpers.street_grid import GRID_CENTER, get_grid_point


def list_kinds(tags):
    return [feature.kind for feature in list_features(tags, GRID_CENTER)]


def infer_town(feature, *neighbors):
    return infer_localities(build_feature_table([feature, *neighbors]))["town"][0]


def create_settlement(name, point, place_type):
    return next(list_features({"place": place_type, "name": name}, point))


@pytest.mark.parametrize(
    ("tags", "expected_kinds"),
    [
        ({"amenity": "parking"}, ["parking"]),
        ({"amenity": "parking", "name": "Parkhaus"}, ["parking", "place"]),
        ({"amenity": "parking", "name": "Staff", "access": "private"}, []),
        ({"amenity": "parking", "parking": "street_side"}, []),
        ({"amenity": "taxi", "name": "Hauptplatz"}, ["taxi"]),
        ({"amenity": "bench", "name": "Bank"}, []),
        ({"building": "train_station", "railway": "station", "name": "Linz Hbf"}, []),
        ({"addr:place": "Holzwinden", "addr:housenumber": "3"}, ["address"]),
        ({"addr:street": "Weg", "addr:housenumber": "3; 5"}, ["address", "address"]),
        ({"addr:housenumber": "3"}, []),
    ],
)
def test_tags_decide_the_kinds(tags, expected_kinds):
    assert list_kinds(tags) == expected_kinds


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"park_ride": "train"}, True),
        ({"name": "P & R Hangeweiher"}, True),
        ({"name": "Park+Ride Süd"}, True),
        ({"name": "P+R Alt", "park_ride": "no"}, False),
        ({"name": "Parkhaus"}, False),
    ],
)
def test_park_and_ride_follows_the_tag_and_then_the_name(tags, expected):
    car_park = next(list_features({"amenity": "parking"} | tags, GRID_CENTER))

    assert car_park.is_park_and_ride is expected


def test_street_takes_the_town_of_its_own_addresses_before_that_of_a_nearer_one():
    street = Feature("street", *GRID_CENTER, street="Wiener Straße")
    own = Feature("address", *get_grid_point(400, 0), street="Wienerstrasse", town="Linz")
    nearer = Feature("address", *get_grid_point(50, 0), street="Feldweg", town="Leonding")

    assert infer_town(street, own, nearer) == "Linz"


def test_street_without_addresses_takes_a_city_before_a_slightly_nearer_village():
    city = create_settlement("Linz", get_grid_point(3000, 0), "city")
    village = create_settlement("Plesching", get_grid_point(-2000, 0), "village")

    assert infer_town(Feature("street", *GRID_CENTER, street="Weg"), city, village) == "Linz"


def test_street_far_from_every_settlement_has_no_town():
    village = create_settlement("Plesching", get_grid_point(8000, 0), "village")

    assert infer_town(Feature("street", *GRID_CENTER, street="Weg"), village) == ""
