"""Reads the files in `sources/`."""

import csv
import tomllib
from pathlib import Path
from typing import Any

from shapely import LineString, Point, Polygon

from dev.sample_region.model import District, Line, Operator, Place, Sources, Station, Way, WayKind
from dev.sample_region.projection import project_to_meters

SOURCE_DIRECTORY = Path(__file__).parent / "sources"
PATH_SEPARATOR = " > "


def read_sources() -> Sources:
    stations = _read_stations()
    region = _read_toml("region.toml")
    return Sources(
        boundary=Polygon(_parse_path(region["boundary"], stations)),
        street_names=[
            stem + suffix
            for stem in region["street_name_stems"].split()
            for suffix in region["street_name_suffixes"]
        ],
        ways=[
            Way(WayKind(kind), label.partition(" (")[0], LineString(_parse_path(path, stations)))
            for kind, paths in _read_toml("ways.toml").items()
            for label, path in paths.items()
        ],
        districts=[_parse_district(row) for row in _read_csv("districts.csv")],
        places=[_parse_place(row) for row in _read_csv("places.csv")],
        operators=[
            _parse_operator(slug, table, stations)
            for slug, table in _read_toml("lines.toml").items()
        ],
    )


def _read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((SOURCE_DIRECTORY / file_name).read_text(encoding="utf-8"))


def _read_csv(file_name: str) -> list[dict[str, str]]:
    with (SOURCE_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def _read_stations() -> dict[str, Station]:
    """Returns the stations by the name that paths use for them."""
    return {
        row["name"].removeprefix("Linz "): Station(
            f"at:44:{row['number']}", row["name"], _parse_point(row["lat"], row["lon"])
        )
        for row in _read_csv("stations.csv")
    }


def _parse_point(lat: str, lon: str) -> Point:
    return Point(project_to_meters(float(lat), float(lon)))


def _parse_path(path: str, stations: dict[str, Station]) -> list[Point]:
    return [
        _parse_point(*vertex.split()) if vertex[0].isdigit() else stations[vertex].point
        for vertex in path.split(PATH_SEPARATOR)
    ]


def _parse_district(row: dict[str, str]) -> District:
    return District(
        name=row["name"],
        kind=row["kind"],
        town=row["town"],
        postcode=row["postcode"],
        center=_parse_point(row["lat"], row["lon"]),
        radius_meters=int(row["radius_meters"]),
        block_meters=int(row["block_meters"]),
    )


def _parse_place(row: dict[str, str]) -> Place:
    tags = {"name": row["name"], **dict(tag.split("=") for tag in row["tags"].split(";"))}
    if row["street"]:
        tags |= {"addr:street": row["street"], "addr:housenumber": row["house_number"]}
    return Place(_parse_point(row["lat"], row["lon"]), tags)


def _parse_operator(slug: str, table: dict[str, Any], stations: dict[str, Station]) -> Operator:
    lines = [
        Line(
            name=name,
            mode=line["mode"],
            headway_minutes=line["headways"],
            stations=[stations[key] for key in line["stations"].split(PATH_SEPARATOR)],
        )
        for name, line in table["lines"].items()
    ]
    return Operator(slug, table["name"], lines)
