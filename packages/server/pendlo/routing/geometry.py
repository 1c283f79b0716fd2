"""Points, paths and great-circle distances."""

import math
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray
from pypolyline.cutil import encode_coordinates

EARTH_RADIUS_METERS = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)


class Point(NamedTuple):
    lat: float
    lon: float


class Location(NamedTuple):
    name: str
    point: Point


def compute_distances(
    from_lat: ArrayLike, from_lon: ArrayLike, to_lat: ArrayLike, to_lon: ArrayLike
) -> NDArray[np.float64]:
    """Returns the haversine distances in metres; the arguments broadcast against each other."""
    lat1, lon1, lat2, lon2 = (np.radians(value) for value in (from_lat, from_lon, to_lat, to_lon))
    haversine = np.sin((lat2 - lat1) / 2) ** 2
    haversine = haversine + np.cos(lat1) * np.cos(lat2) * np.sin((lon2 - lon1) / 2) ** 2
    return np.asarray(2 * EARTH_RADIUS_METERS * np.arcsin(np.sqrt(haversine)))


def compute_distance(start: Point, end: Point) -> float:
    """Returns the haversine distance in metres."""
    return float(compute_distances(start.lat, start.lon, end.lat, end.lon))


def compute_path_length(path: NDArray[np.float64]) -> float:
    """Returns the length in metres of `path`, an array of (lat, lon) rows."""
    return float(compute_distances(path[:-1, 0], path[:-1, 1], path[1:, 0], path[1:, 1]).sum())


def encode_polyline(path: NDArray[np.float64]) -> str:
    """Returns `path`, an array of (lat, lon) rows, as an encoded polyline with precision 5."""
    return encode_coordinates(np.ascontiguousarray(path[:, ::-1]).data, 5).decode()
