"""Spatial look-ups over point arrays and over rows with `lat` and `lon` columns."""

import math
from typing import NamedTuple

import numpy as np
from django.db.models import Expression, F, Q
from django.db.models.functions import Sqrt
from numpy.typing import ArrayLike, NDArray
from scipy.spatial import KDTree

from pendlo.routing.geometry import EARTH_RADIUS_METERS, METERS_PER_DEGREE, Point


class BoundingBox(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    @classmethod
    def from_center(cls, center: Point, radius_meters: float) -> "BoundingBox":
        lat_radius = radius_meters / METERS_PER_DEGREE
        lon_radius = lat_radius / math.cos(math.radians(center.lat))
        lat, lon = center
        return cls(lat - lat_radius, lon - lon_radius, lat + lat_radius, lon + lon_radius)

    @property
    def center(self) -> Point:
        return Point((self.south + self.north) / 2, (self.west + self.east) / 2)

    def to_condition(self) -> Q:
        return Q(lat__range=(self.south, self.north), lon__range=(self.west, self.east))


def build_distance_expression(point: Point) -> Expression:
    """Returns a row's distance from `point` in metres, in an equirectangular projection."""
    lat_offset = F("lat") - point.lat
    lon_offset = (F("lon") - point.lon) * math.cos(math.radians(point.lat))
    return Sqrt(lat_offset * lat_offset + lon_offset * lon_offset) * METERS_PER_DEGREE


class PointIndex:
    """Finds the rows of a (lat, lon) array by their distance from other points.

    With integer `groups`, a point matches only the rows of its own group.
    """

    def __init__(self, points: ArrayLike, groups: ArrayLike = 0) -> None:
        self._tree = KDTree(_to_cartesian(points, groups))

    def find_nearest(
        self, points: ArrayLike, max_meters: float, groups: ArrayLike = 0
    ) -> tuple[NDArray[np.float64], NDArray[np.intp]]:
        """Returns the distance to and index of each point's nearest row; inf marks no match."""
        meters, indexes = self._tree.query(
            _to_cartesian(points, groups), distance_upper_bound=max_meters
        )
        return np.asarray(meters), np.asarray(indexes)

    def list_nearest(self, point: Point, limit: int, max_meters: float) -> list[int]:
        """Returns the indexes of up to `limit` rows within `max_meters`, nearest first."""
        meters, indexes = self._tree.query(
            _to_cartesian(point), k=limit, distance_upper_bound=max_meters
        )
        return [int(index) for index in np.ravel(indexes)[np.isfinite(np.ravel(meters))]]

    def list_within(self, point: Point, max_meters: float) -> NDArray[np.intp]:
        """Returns the indexes of all rows within `max_meters`, in ascending order."""
        position = _to_cartesian(point)[0]
        return np.array(
            self._tree.query_ball_point(position, max_meters, return_sorted=True), np.intp
        )


def _to_cartesian(points: ArrayLike, groups: ArrayLike = 0) -> NDArray[np.float64]:
    """Returns coordinates in metres, with a fourth axis that keeps the groups far apart."""
    lat, lon = np.radians(np.asarray(points, dtype=np.float64).reshape(-1, 2)).T
    axes = [np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)]
    unit_coordinates = np.column_stack([*axes, np.broadcast_to(groups, lat.shape)])
    return np.asarray(unit_coordinates * EARTH_RADIUS_METERS)
