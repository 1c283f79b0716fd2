"""A typed interface to one OSRM dataset, with coordinates in (lat, lon) order."""

import math
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from typing import Any, Literal, NamedTuple

import numpy as np
import osrm
from numpy.typing import NDArray
from pypolyline.cutil import decode_polyline

from pendlo.routing.geometry import Point

type FloatArray = NDArray[np.float64]
type IndexArray = NDArray[np.intp]
type Annotation = Literal["distance", "duration"]

NO_ROUTE_ERROR_PREFIXES = ("NoRoute", "NoSegment", "NoTable")
ROUTE_THREAD_COUNT = 2
# A one-to-many search slows down with each target, so several small searches beat one large one.
MAX_SECTOR_SIZE = 32


class SnappedPoint(NamedTuple):
    point: Point
    snap_meters: float
    street_name: str


class EngineRoute(NamedTuple):
    """A route between the street positions to which OSRM snapped the start and the end."""

    meters: float
    seconds: float
    path: FloatArray
    snap_meters: tuple[float, float]


class EngineTable(NamedTuple):
    """Matrices with one row per source and one column per target."""

    values: FloatArray  # inf where there is no route.
    source_snap_meters: FloatArray
    target_snap_meters: FloatArray


class Engine:
    """OSRM snaps a point to a street at any distance; callers must check the snap distances."""

    def __init__(self, base_path: Path) -> None:
        self._osrm = osrm.OSRM(
            storage_config=str(base_path), algorithm="MLD", use_shared_memory=False, use_mmap=True
        )
        # OSRM caches a route's sections per thread, and takes two graphs of equal size for one.
        # In a thread that served an earlier import of the same streets, routes would be wrong.
        self._route_executor = ThreadPoolExecutor(ROUTE_THREAD_COUNT)

    def snap_point(self, point: Point) -> SnappedPoint:
        parameters = osrm.NearestParameters(
            coordinates=[(point.lon, point.lat)], generate_hints=False
        )
        waypoint = self._osrm.Nearest(parameters)["waypoints"][0]
        lon, lat = waypoint["location"]
        return SnappedPoint(Point(lat, lon), waypoint["distance"], waypoint["name"])

    def find_route(self, start: Point, end: Point, with_path: bool) -> EngineRoute | None:
        parameters = osrm.RouteParameters(
            coordinates=[(start.lon, start.lat), (end.lon, end.lat)],
            geometries="polyline6",
            overview="full" if with_path else "false",
            generate_hints=False,
        )
        response = self._route_executor.submit(_call_service, self._osrm.Route, parameters).result()
        if response is None:
            return None
        route, waypoints = response["routes"][0], response["waypoints"]
        positions = decode_polyline(route["geometry"], 6) if with_path else []
        path = np.array(positions).reshape(-1, 2)[:, ::-1]
        snap_meters = (waypoints[0]["distance"], waypoints[1]["distance"])
        return EngineRoute(route["distance"], route["duration"], path, snap_meters)

    def compute_table(
        self, sources: FloatArray, targets: FloatArray, annotation: Annotation
    ) -> EngineTable:
        shape = (len(sources), len(targets))
        table = EngineTable(np.full(shape, np.inf), np.zeros(shape), np.zeros(shape))
        for rows, columns in _split_table(sources, targets):
            response = self._request_table(sources[rows], targets[columns], annotation)
            if response is None:
                continue
            cells = (rows[:, None], columns)
            table.values[cells] = [
                [value if isinstance(value, float) else np.inf for value in row]
                for row in response[f"{annotation}s"]
            ]
            table.source_snap_meters[cells] = [[item["distance"]] for item in response["sources"]]
            table.target_snap_meters[cells] = [
                item["distance"] for item in response["destinations"]
            ]
        return table

    def _request_table(
        self, sources: FloatArray, targets: FloatArray, annotation: Annotation
    ) -> Any:
        points = np.vstack([sources, targets]).tolist()
        parameters = osrm.TableParameters(
            coordinates=[(lon, lat) for lat, lon in points],
            sources=range(len(sources)),
            destinations=range(len(sources), len(points)),
            annotations=[annotation],
            generate_hints=False,
        )
        return _call_service(self._osrm.Table, parameters)


def _split_table(sources: FloatArray, targets: FloatArray) -> list[tuple[IndexArray, IndexArray]]:
    """Returns the row and column indexes of the requests that compute a table fastest."""
    if min(len(sources), len(targets)) > 1:
        return [(np.arange(len(sources)), np.arange(len(targets)))]
    if len(sources) > len(targets):
        return [(rows, columns) for columns, rows in _split_table(targets, sources)]
    return [
        (np.array([row]), columns)
        for row, source in enumerate(sources)
        for columns in _split_into_sectors(source, targets)
    ]


def _split_into_sectors(center: FloatArray, points: FloatArray) -> list[IndexArray]:
    bearing_order = np.argsort(np.arctan2(*(points - center).T))
    return np.array_split(bearing_order, math.ceil(len(points) / MAX_SECTOR_SIZE))


def _call_service(service: Any, parameters: Any) -> Any:
    """Returns the service's response, or None if the points are not connected."""
    try:
        return service(parameters)
    except RuntimeError as error:
        if str(error).startswith(NO_ROUTE_ERROR_PREFIXES):
            return None
        raise
