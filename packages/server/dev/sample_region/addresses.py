"""Names the minor streets and numbers the houses."""

import random
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace

from shapely import Point

from dev.sample_region.districts import DistrictIndex
from dev.sample_region.model import MAIN_STREET_KINDS, Place, Way, WayKind

MIN_NAMED_STREET_METERS = 150
MAIN_STREET_METERS_PER_NUMBER = 12
MINOR_STREET_METERS_PER_NUMBER = 50
SETBACK_METERS = 14


def name_minor_streets(ways: list[Way], names: list[str], districts: DistrictIndex) -> list[Way]:
    """Uses each name once per town. Long streets in dense districts get theirs first."""
    generator = random.Random(0)
    unused_names: defaultdict[str, list[str]] = defaultdict(
        lambda: generator.sample(names, len(names))
    )

    def name_street(way: Way) -> Way:
        if way.kind != WayKind.RESIDENTIAL or way.line.length < MIN_NAMED_STREET_METERS:
            return way
        district = districts.find_nearest(way.line.centroid)
        town_names = unused_names[district.town]
        return replace(way, name=town_names.pop()) if town_names else way

    def get_priority(way: Way) -> float:
        return -way.line.length / districts.find_nearest(way.line.centroid).block_meters ** 2

    return [name_street(way) for way in sorted(ways, key=get_priority)]


def generate_addresses(
    ways: list[Way], places: list[Place], districts: DistrictIndex
) -> list[Place]:
    """Returns `places` and the houses along `ways`; a place replaces the house at its address."""
    houses = [house for way in ways for house in _generate_houses(way, districts)]
    by_address: dict[tuple[str, ...], Place] = {}
    for place in houses + places:
        if "addr:street" in place.tags:
            district = districts.find_nearest(place.point)
            tags = place.tags | {"addr:postcode": district.postcode, "addr:city": district.town}
            address = (district.town, tags["addr:street"], tags["addr:housenumber"])
            by_address[address] = Place(place.point, tags)
    return [*by_address.values(), *(place for place in places if "addr:street" not in place.tags)]


def _generate_houses(way: Way, districts: DistrictIndex) -> Iterator[Place]:
    if not way.name or way.is_numbered_road or way.name.endswith(("brücke", "Brücke")):
        return
    is_main_street = way.kind in MAIN_STREET_KINDS
    spacing = MAIN_STREET_METERS_PER_NUMBER if is_main_street else MINOR_STREET_METERS_PER_NUMBER
    for number in range(1, int(way.line.length / spacing) + 1):
        before = way.line.interpolate(number * spacing - 1)
        point = way.line.interpolate(number * spacing)
        if districts.built_up_area.contains(point):
            # Odd numbers are on the left.
            offset = SETBACK_METERS if number % 2 else -SETBACK_METERS
            yield Place(
                Point(
                    point.x - (point.y - before.y) * offset, point.y + (point.x - before.x) * offset
                ),
                {"addr:street": way.name, "addr:housenumber": str(number)},
            )
