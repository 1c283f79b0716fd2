"""Rewrites a file from an OSM editor, whose new objects have negative ids that osmium rejects."""

from itertools import islice
from pathlib import Path

import osmium
from osmium.osm import NODE, RELATION, WAY, Node, Relation, Way, mutable
from osmium.osm.types import OSMEntity

ENTITY_TYPES = (NODE, WAY, RELATION)


def has_negative_ids(path: Path) -> bool:
    """Reads only the first node and the first way: negative ids precede the others."""
    return any(
        osm_object.id < 0
        for entity_type in (NODE, WAY)
        for osm_object in islice(osmium.FileProcessor(path, entity_type), 1)
    )


def renumber_negative_ids(path: Path, output_path: Path) -> None:
    """Copies the file, with the objects of negative id numbered after all others."""
    max_id = max(0, max(osm_object.id for osm_object in osmium.FileProcessor(path)))
    with osmium.SimpleWriter(output_path, overwrite=True) as writer:
        for entity_type in ENTITY_TYPES:
            new_objects = []
            for osm_object in osmium.FileProcessor(path, entity_type):
                copy = _copy_object(osm_object, max_id)
                if osm_object.id < 0:
                    new_objects.append(copy)
                else:
                    writer.add(copy)
            for copy in sorted(new_objects, key=lambda new_object: new_object.id or 0):
                writer.add(copy)


def _copy_object(
    osm_object: OSMEntity, max_id: int
) -> mutable.Node | mutable.Way | mutable.Relation:
    def map_id(old_id: int) -> int:
        return max_id - old_id if old_id < 0 else old_id

    new_id, tags = map_id(osm_object.id), dict(osm_object.tags)
    match osm_object:
        case Node(location=location):
            return mutable.Node(id=new_id, tags=tags, location=(location.lon, location.lat))
        case Way(nodes=nodes):
            return mutable.Way(id=new_id, tags=tags, nodes=[map_id(node.ref) for node in nodes])
        case Relation(members=members):
            copies = [(member.type, map_id(member.ref), member.role) for member in members]
            return mutable.Relation(id=new_id, tags=tags, members=copies)
    raise TypeError(f"Expected a node, way or relation, not {type(osm_object).__name__}.")
