"""Car parks, taxi stands and public meeting points."""

from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from pendlo.region.caching import cache_per_region
from pendlo.region.choices import PoiKind
from pendlo.region.models import Poi
from pendlo.region.region import Region
from pendlo.region.spatial import BoundingBox, PointIndex, build_distance_expression
from pendlo.routing.geometry import Location, Point

MAX_POI_COUNT = 200
MAX_MEETING_POINT_METERS = 10_000


class NamedPoints(NamedTuple):
    names: list[str]
    points: NDArray[np.float64]  # Rows of (lat, lon).


def list_pois(region: Region, bounding_box: BoundingBox, kind: str | None = None) -> list[Poi]:
    """Returns up to MAX_POI_COUNT: park-and-ride sites first, then those nearest to the centre."""
    pois = Poi.objects.filter(bounding_box.to_condition(), dataset_id=region.version)
    if kind:
        pois = pois.filter(kind=kind)
    distance = build_distance_expression(bounding_box.center)
    return list(pois.order_by("-is_park_and_ride", distance)[:MAX_POI_COUNT])


@cache_per_region
def list_park_and_ride_sites(region: Region) -> NamedPoints:
    sites = Poi.objects.filter(dataset_id=region.version, is_park_and_ride=True).order_by("lat")
    points = np.array([(site.lat, site.lon) for site in sites]).reshape(-1, 2)
    return NamedPoints([site.name for site in sites], points)


def find_meeting_points(
    region: Region, point: Point, limit: int, max_meters: float = MAX_MEETING_POINT_METERS
) -> list[Location]:
    """Returns the stations and car parks nearest to `point`, nearest first."""
    names, points = list_meeting_points(region)
    rows = _get_meeting_point_index(region).list_nearest(point, limit, max_meters)
    return [Location(names[row], Point(*points[row].tolist())) for row in rows]


def find_meeting_point(region: Region, point: Point) -> Location | None:
    """Returns the nearest station or car park, which other users see in place of a home."""
    return next(iter(find_meeting_points(region, point, limit=1)), None)


@cache_per_region
def list_meeting_points(region: Region) -> NamedPoints:
    """Returns all stations and car parks."""
    stations = region.timetable.stations
    car_parks = Poi.objects.filter(dataset_id=region.version, kind=PoiKind.PARKING)
    rows = [
        *zip(stations.name.tolist(), stations.lat.tolist(), stations.lon.tolist(), strict=True),
        *car_parks.values_list("name", "lat", "lon"),
    ]
    return NamedPoints([name for name, *_ in rows], np.array([point for _, *point in rows]))


@cache_per_region
def _get_meeting_point_index(region: Region) -> PointIndex:
    return PointIndex(list_meeting_points(region).points)
