"""Stations as the API shows them, derived from the timetable."""

from dataclasses import dataclass
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray

from pendlo.common.choices import VehicleKind
from pendlo.region.caching import cache_per_region
from pendlo.region.region import Region
from pendlo.region.spatial import BoundingBox
from pendlo.routing.geometry import Point, compute_distances
from pendlo.routing.streets import Profile, compute_walk_seconds
from pendlo.routing.timetable import TextColumn, Timetable

NEARBY_RADIUS_METERS = 800
MAX_VISIBLE_STOP_COUNT = 150
# A station takes the last of these kinds that calls at it.
KINDS_BY_RANK = (VehicleKind.BUS, VehicleKind.TRAM, VehicleKind.RAIL)


@dataclass(frozen=True)
class Stop:
    id: str
    name: str
    lat: float
    lon: float
    kind: str


@dataclass(frozen=True)
class NearbyStop(Stop):
    walk_meters: int
    walk_min: int
    is_estimated: bool


class StationTraffic(NamedTuple):
    """One value per station of the timetable."""

    kinds: TextColumn
    call_counts: NDArray[np.intp]


def compute_station_traffic(timetable: Timetable) -> StationTraffic:
    station_count, trips = len(timetable.stations.id), timetable.trips
    call_stations = timetable.platforms.station_index[timetable.stop_times.platform_index]
    ranks = np.zeros(station_count, dtype=np.intp)
    for rank, kind in enumerate(KINDS_BY_RANK):
        is_trip_of_kind = (timetable.lines.vehicle_kind == kind.value)[trips.line_index]
        ranks[call_stations[np.repeat(is_trip_of_kind, np.diff(trips.offsets))]] = rank
    kinds = np.array([kind.value for kind in KINDS_BY_RANK])[ranks]
    return StationTraffic(kinds, np.bincount(call_stations, minlength=station_count))


@cache_per_region
def get_station_traffic(region: Region) -> StationTraffic:
    return compute_station_traffic(region.timetable)


def get_stop(region: Region, station_index: int) -> Stop:
    stations = region.timetable.stations
    return Stop(
        id=str(stations.id[station_index]),
        name=str(stations.name[station_index]),
        lat=float(stations.lat[station_index]),
        lon=float(stations.lon[station_index]),
        kind=str(get_station_traffic(region).kinds[station_index]),
    )


def find_stop(region: Region, stop_id: str) -> Stop | None:
    """Returns the station that the station, parent station or platform `stop_id` belongs to."""
    station_index = region.get_station_index(stop_id)
    return None if station_index is None else get_stop(region, station_index)


def list_visible_stops(region: Region, bounding_box: BoundingBox) -> list[Stop]:
    """Returns the MAX_VISIBLE_STOP_COUNT busiest stations in `bounding_box`, busiest first."""
    lat, lon = region.timetable.stations.lat, region.timetable.stations.lon
    south, west, north, east = bounding_box
    indexes = np.flatnonzero((south <= lat) & (lat <= north) & (west <= lon) & (lon <= east))
    order = np.argsort(-get_station_traffic(region).call_counts[indexes], kind="stable")
    return [get_stop(region, index) for index in indexes[order[:MAX_VISIBLE_STOP_COUNT]]]


def list_nearby_stops(region: Region, point: Point) -> list[NearbyStop]:
    """Returns the stations with a platform within NEARBY_RADIUS_METERS, shortest walk first."""
    platforms = region.timetable.platforms
    straight_meters = compute_distances(point.lat, point.lon, platforms.lat, platforms.lon)
    indexes = np.flatnonzero(straight_meters <= NEARBY_RADIUS_METERS)
    positions = np.column_stack([platforms.lat[indexes], platforms.lon[indexes]])
    walk_meters = region.streets.measure_walks(point, positions)
    is_point_covered = _is_covered(region, point)

    stops: dict[int, NearbyStop] = {}
    for row in np.argsort(walk_meters, kind="stable"):
        station_index = int(platforms.station_index[indexes[row]])
        if station_index not in stops:
            meters = float(walk_meters[row])
            stops[station_index] = NearbyStop(
                **vars(get_stop(region, station_index)),
                walk_meters=round(meters),
                walk_min=max(1, round(compute_walk_seconds(meters) / 60)),
                is_estimated=not (is_point_covered and _is_covered(region, Point(*positions[row]))),
            )
    return list(stops.values())


def _is_covered(region: Region, point: Point) -> bool:
    return region.streets.snap_to_street(Profile.FOOT, point) is not None
