"""The elements of the sample region. Geometries are in the meters of `projection`."""

import re
from dataclasses import dataclass
from enum import StrEnum

from shapely import LineString, Point, Polygon


class WayKind(StrEnum):
    RIVER = "river"
    RAIL = "rail"
    TRAM = "tram"
    MOTORWAY = "motorway"
    PRIMARY = "primary"
    SECONDARY = "secondary"
    RESIDENTIAL = "residential"
    RURAL = "rural"


MAIN_STREET_KINDS = frozenset({WayKind.PRIMARY, WayKind.SECONDARY})
ROAD_KINDS = MAIN_STREET_KINDS | {WayKind.MOTORWAY, WayKind.RESIDENTIAL, WayKind.RURAL}


@dataclass(frozen=True)
class Way:
    kind: WayKind
    name: str
    line: LineString

    @property
    def is_numbered_road(self) -> bool:
        return re.match(r"[ABS]\d+ ", self.name) is not None


@dataclass(frozen=True)
class Station:
    stop_id: str
    name: str
    point: Point


@dataclass(frozen=True)
class District:
    """A circular built-up area whose street blocks are about `block_meters` wide."""

    name: str
    kind: str
    town: str
    postcode: str
    center: Point
    radius_meters: int
    block_meters: int


@dataclass(frozen=True)
class Place:
    """A point with OSM tags: an address, an employer, a car park or a taxi stand."""

    point: Point
    tags: dict[str, str]


@dataclass(frozen=True)
class Line:
    name: str
    mode: str
    headway_minutes: list[int]
    stations: list[Station]


@dataclass(frozen=True)
class Operator:
    slug: str
    name: str
    lines: list[Line]


@dataclass(frozen=True)
class Sources:
    boundary: Polygon
    street_names: list[str]
    ways: list[Way]
    districts: list[District]
    places: list[Place]
    operators: list[Operator]
