"""A flat metric coordinate system around Linz, in which the generator does its geometry."""

import math

from pendlo.routing.geometry import METERS_PER_DEGREE

type Position = tuple[float, float]

ORIGIN_LAT = 48.3
ORIGIN_LON = 14.29
METERS_PER_DEGREE_LAT = round(METERS_PER_DEGREE)
METERS_PER_DEGREE_LON = METERS_PER_DEGREE_LAT * math.cos(math.radians(ORIGIN_LAT))


def project_to_meters(lat: float, lon: float) -> Position:
    """Returns whole meters east and north of the origin."""
    return (
        round((lon - ORIGIN_LON) * METERS_PER_DEGREE_LON),
        round((lat - ORIGIN_LAT) * METERS_PER_DEGREE_LAT),
    )


def convert_to_lon_lat(position: tuple[float, ...]) -> tuple[float, float]:
    return (
        round(ORIGIN_LON + position[0] / METERS_PER_DEGREE_LON, 6),
        round(ORIGIN_LAT + position[1] / METERS_PER_DEGREE_LAT, 6),
    )
