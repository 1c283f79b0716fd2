"""The locations at which a traveller changes between transit and a bike, car or ride."""

from typing import NamedTuple

import numpy as np

from pendlo.common.choices import VehicleKind
from pendlo.region.active import Region
from pendlo.region.caching import cache_per_region
from pendlo.region.selectors import list_park_and_ride_sites
from pendlo.region.stations import get_station_traffic
from pendlo.routing.geometry import Location, Point, compute_distance, compute_distances
from pendlo.routing.timetable import BoolColumn, FloatColumn, TextColumn

# The share of the non-rail stations, by number of calls, that count as hubs.
HUB_QUANTILE = 0.85
SITES_PER_GROUP = 6


class Sites(NamedTuple):
    name: TextColumn
    lat: FloatColumn
    lon: FloatColumn

    def select_rows(self, rows: BoolColumn) -> "Sites":
        return Sites(self.name[rows], self.lat[rows], self.lon[rows])


@cache_per_region
def list_station_groups(region: Region) -> list[Sites]:
    """Returns railway stations and busy stations apart, so that neither crowds out the other."""
    timetable = region.timetable
    stations = Sites(timetable.stations.name, timetable.stations.lat, timetable.stations.lon)
    kinds, call_counts = get_station_traffic(region)
    is_rail = kinds == VehicleKind.RAIL.value
    is_hub = ~is_rail & (call_counts >= np.quantile(call_counts, HUB_QUANTILE))
    return [stations.select_rows(is_rail), stations.select_rows(is_hub)]


def list_car_park_groups(region: Region) -> list[Sites]:
    names, points = list_park_and_ride_sites(region)
    return [Sites(np.asarray(names, dtype=np.str_), points[:, 0], points[:, 1])]


def select_sites(
    groups: list[Sites], near_end: Point, far_end: Point, min_meters: float, max_meters: float
) -> list[Location]:
    """Returns each group's sites, within range of `near_end`, that make the shortest detours."""
    selected = []
    max_remaining_meters = compute_distance(near_end, far_end) + min_meters
    for sites in groups:
        meters = compute_distances(near_end.lat, near_end.lon, sites.lat, sites.lon)
        rows = np.flatnonzero((meters >= min_meters) & (meters <= max_meters))
        remaining_meters = compute_distances(
            far_end.lat, far_end.lon, sites.lat[rows], sites.lon[rows]
        )
        # A kilometre before the change counts double: it is the part that transit should replace.
        order = np.argsort(2 * meters[rows] + remaining_meters)
        order = order[remaining_meters[order] <= max_remaining_meters]
        selected += [
            Location(str(sites.name[row]), Point(float(sites.lat[row]), float(sites.lon[row])))
            for row in rows[order[:SITES_PER_GROUP]]
        ]
    return selected
