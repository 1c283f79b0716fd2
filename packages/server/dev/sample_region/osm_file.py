"""Writes the roads, addresses and places as OSM XML."""

from pathlib import Path

import osmium
from osmium.osm import mutable

from dev.sample_region.model import District, Place, Way, WayKind
from dev.sample_region.projection import convert_to_lon_lat

ROAD_TAGS = {
    # One way stands for both carriageways.
    WayKind.MOTORWAY: {"highway": "motorway", "maxspeed": "100", "oneway": "no"},
    WayKind.PRIMARY: {"highway": "primary", "maxspeed": "45"},
    WayKind.SECONDARY: {"highway": "secondary", "maxspeed": "40"},
    WayKind.RESIDENTIAL: {"highway": "residential", "maxspeed": "25"},
    WayKind.RURAL: {"highway": "unclassified", "maxspeed": "30"},
}


def write_osm_file(
    path: Path, ways: list[Way], places: list[Place], districts: list[District]
) -> None:
    roads = [way for way in ways if way.kind in ROAD_TAGS]
    positions = dict.fromkeys(position for road in roads for position in road.line.coords)
    node_ids = {position: node_id for node_id, position in enumerate(positions, start=1)}
    tagged_nodes = places + [
        Place(district.center, {"place": district.kind, "name": district.name})
        for district in districts
    ]
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for position, node_id in node_ids.items():
            writer.add_node(mutable.Node(id=node_id, location=convert_to_lon_lat(position)))
        for node_id, place in enumerate(tagged_nodes, start=len(node_ids) + 1):
            location = convert_to_lon_lat(place.point.coords[0])
            writer.add_node(mutable.Node(id=node_id, location=location, tags=place.tags))
        for way_id, road in enumerate(roads, start=1):
            nodes = [node_ids[position] for position in road.line.coords]
            writer.add_way(mutable.Way(id=way_id, nodes=nodes, tags=_build_road_tags(road)))


def _build_road_tags(road: Way) -> dict[str, str]:
    tags = dict(ROAD_TAGS[road.kind])
    if road.name:
        tags["name"] = road.name
    if road.kind == WayKind.PRIMARY and road.is_numbered_road:
        tags["maxspeed"] = "70"
    return tags
