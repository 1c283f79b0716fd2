"""Decides from its tags what an OSM object contributes to the search and the map."""

import math
import re
from collections.abc import Iterable, Iterator, Mapping
from enum import StrEnum
from typing import NamedTuple

import polars as pl

from pendlo.region.geocoding.terms import build_acronym
from pendlo.region.park_and_ride import PARK_AND_RIDE_PATTERN
from pendlo.routing.geometry import Point

type Tags = Mapping[str, str]


class FeatureKind(StrEnum):
    ADDRESS = "address"
    STREET = "street"
    SETTLEMENT = "settlement"
    DISTRICT = "district"
    PLACE = "place"
    STATION = "station"
    PARKING = "parking"
    TAXI = "taxi"


class Feature(NamedTuple):
    kind: str
    lat: float
    lon: float
    name: str = ""
    aliases: str = ""  # Separated by semicolons.
    importance: float = 0.0
    street: str = ""
    house_number: str = ""
    postcode: str = ""
    town: str = ""
    stop_id: str = ""
    is_park_and_ride: bool = False


SETTLEMENT_IMPORTANCE = {"city": 1.0, "town": 0.8, "village": 0.55}
DISTRICT_IMPORTANCE = {
    "borough": 0.5,
    "suburb": 0.5,
    "quarter": 0.4,
    "neighbourhood": 0.35,
    "hamlet": 0.3,
}
# By key and value; "*" stands for the key's other values, and 0 excludes a value.
PLACE_IMPORTANCE = {
    "aeroway": {"aerodrome": 0.6, "terminal": 0.4},
    "amenity": {"university": 0.65, "hospital": 0.6, "college": 0.5, "school": 0.35, "*": 0.2}
    | {"townhall": 0.4, "theatre": 0.35, "courthouse": 0.35}
    | dict.fromkeys(["atm", "bench", "bicycle_parking", "bus_station", "charging_station"], 0)
    | dict.fromkeys(["post_box", "recycling", "shelter", "taxi", "vending_machine"], 0),
    "building": {"*": 0.15},
    "craft": {"*": 0.2},
    "healthcare": {"*": 0.2},
    "landuse": {"industrial": 0.45, "commercial": 0.4, "retail": 0.35},
    "leisure": {"stadium": 0.4, "*": 0.2},
    "man_made": {"works": 0.5},
    "office": {"company": 0.4, "government": 0.35, "*": 0.25},
    "shop": {"mall": 0.45, "*": 0.15},
    "tourism": {"museum": 0.35, "attraction": 0.3, "information": 0, "artwork": 0, "*": 0.2},
}
MAX_AREA_BONUS = 0.2
MIN_ACRONYM_IMPORTANCE = 0.5
ALIAS_KEYS = ("alt_name", "short_name", "official_name", "loc_name", "old_name", "name:de")
RESTRICTED_ACCESS = frozenset({"private", "no", "permit", "employees", "residents", "delivery"})
# Spaces along a street and private garages are not car parks.
EXCLUDED_PARKING = frozenset({"lane", "street_side", "on_kerb", "half_on_kerb", "garage_boxes"})
UNADDRESSABLE_HIGHWAYS = frozenset({"platform", "bus_stop", "motorway", "motorway_link"})


def build_feature_table(features: Iterable[Feature]) -> pl.DataFrame:
    return pl.DataFrame(list(features), schema=Feature.__annotations__, orient="row")


def build_street_feature(tags: Tags, point: Point) -> Feature | None:
    name = tags.get("name", "").strip()
    if not name or tags.get("highway", "platform") in UNADDRESSABLE_HIGHWAYS:
        return None
    return Feature(FeatureKind.STREET, *point, street=name)


def list_features(tags: Tags, point: Point, square_meters: float = 0) -> Iterator[Feature]:
    """Yields the features of a node or an area: a shop, for example, is also an address."""
    base = Feature(
        FeatureKind.PLACE,
        *point,
        name=tags.get("name", "").strip(),
        aliases=";".join(tags[key] for key in ALIAS_KEYS if key in tags),
        # Rural addresses name a hamlet instead of a street.
        street=(tags.get("addr:street") or tags.get("addr:place", "")).strip(),
        house_number=tags.get("addr:housenumber", "").strip(),
        postcode=tags.get("addr:postcode", "").strip(),
        town=tags.get("addr:city", "").strip(),
    )
    if base.street and base.house_number:
        for house_number in filter(None, re.split(r"\s*[;,]\s*", base.house_number)):
            yield base._replace(kind=FeatureKind.ADDRESS, name="", house_number=house_number)

    if tags.get("amenity") == "taxi":
        yield base._replace(kind=FeatureKind.TAXI)
    elif tags.get("amenity") == "parking":
        if not _is_public_car_park(tags):
            return
        yield base._replace(kind=FeatureKind.PARKING, is_park_and_ride=_is_park_and_ride(tags))

    if not base.name:
        return
    place_type = tags.get("place", "")
    if importance := SETTLEMENT_IMPORTANCE.get(place_type):
        yield base._replace(kind=FeatureKind.SETTLEMENT, importance=importance, town=base.name)
    elif importance := DISTRICT_IMPORTANCE.get(place_type):
        yield base._replace(kind=FeatureKind.DISTRICT, importance=importance)
    elif importance := _compute_place_importance(tags, square_meters):
        acronym = build_acronym(base.name) if importance >= MIN_ACRONYM_IMPORTANCE else ""
        yield base._replace(importance=importance, aliases=f"{base.aliases};{acronym}")


def _is_public_car_park(tags: Tags) -> bool:
    return (
        tags.get("access") not in RESTRICTED_ACCESS and tags.get("parking") not in EXCLUDED_PARKING
    )


def _is_park_and_ride(tags: Tags) -> bool:
    if "park_ride" in tags:
        return tags["park_ride"] != "no"
    return re.search(PARK_AND_RIDE_PATTERN, tags.get("name", "")) is not None


def _compute_place_importance(tags: Tags, square_meters: float) -> float:
    """Returns 0 for an object that is no place. A site gains up to 0.2 from 1 ha to 100 ha."""
    if "public_transport" in tags or "railway" in tags:
        return 0  # Stations come from the timetable.
    importance = max(
        (
            values.get(tags[key], values.get("*", 0))
            for key, values in PLACE_IMPORTANCE.items()
            if key in tags
        ),
        default=0,
    )
    hectares = max(1, square_meters / 10_000)
    return importance and importance + min(MAX_AREA_BONUS, 0.1 * math.log10(hectares))
