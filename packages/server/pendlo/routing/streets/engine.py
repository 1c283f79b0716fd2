"""A typed interface to one OSRM dataset, with coordinates in (lat, lon) order."""

from pathlib import Path
from typing import Any, Literal, NamedTuple

import numpy as np
import osrm
from numpy.typing import NDArray

from pendlo.routing.geometry import Point

type FloatArray = NDArray[np.float64]

NO_ROUTE_ERROR_PREFIXES = ("NoRoute", "NoSegment", "NoTable")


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
    values: FloatArray  # One row per source; inf where there is no route.
    source_snap_meters: FloatArray
    target_snap_meters: FloatArray


class Engine:
    """OSRM snaps a point to a street at any distance; callers must check the snap distances."""

    def __init__(self, base_path: Path) -> None:
        self._osrm = osrm.OSRM(
            storage_config=str(base_path), algorithm="MLD", use_shared_memory=False, use_mmap=True
        )

    def snap_point(self, point: Point) -> SnappedPoint:
        parameters = osrm.NearestParameters(
            coordinates=[(point.lon, point.lat)], generate_hints=False
        )
        waypoint = self._osrm.Nearest(parameters)["waypoints"][0]
        lon, lat = waypoint["location"]
        return SnappedPoint(Point(lat, lon), waypoint["distance"], waypoint["name"])

    def find_route(self, start: Point, end: Point) -> EngineRoute | None:
        parameters = osrm.RouteParameters(
            coordinates=[(start.lon, start.lat), (end.lon, end.lat)],
            geometries="geojson",
            overview="full",
            generate_hints=False,
        )
        response = _call_service(self._osrm.Route, parameters)
        if response is None:
            return None
        route, waypoints = response["routes"][0], response["waypoints"]
        path = np.array([(pair[1], pair[0]) for pair in route["geometry"]["coordinates"]])
        snap_meters = (waypoints[0]["distance"], waypoints[1]["distance"])
        return EngineRoute(route["distance"], route["duration"], path, snap_meters)

    def compute_table(
        self, sources: FloatArray, targets: FloatArray, annotation: Literal["distance", "duration"]
    ) -> EngineTable:
        source_count, target_count = len(sources), len(targets)
        response = None
        if source_count and target_count:
            parameters = osrm.TableParameters(
                coordinates=[(lon, lat) for lat, lon in np.vstack([sources, targets]).tolist()],
                sources=range(source_count),
                destinations=range(source_count, source_count + target_count),
                annotations=[annotation],
                generate_hints=False,
            )
            response = _call_service(self._osrm.Table, parameters)
        if response is None:
            values = np.full((source_count, target_count), np.inf)
            return EngineTable(values, np.zeros(source_count), np.zeros(target_count))
        rows = [
            [value if isinstance(value, float) else np.inf for value in row]
            for row in response[f"{annotation}s"]
        ]
        return EngineTable(
            np.array(rows),
            np.array([waypoint["distance"] for waypoint in response["sources"]]),
            np.array([waypoint["distance"] for waypoint in response["destinations"]]),
        )


def _call_service(service: Any, parameters: Any) -> Any:
    """Returns the service's response, or None if the points are not connected."""
    try:
        return service(parameters)
    except RuntimeError as error:
        if str(error).startswith(NO_ROUTE_ERROR_PREFIXES):
            return None
        raise
