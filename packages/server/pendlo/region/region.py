"""A dataset loaded for serving."""

import re
from datetime import date
from functools import cached_property

import shapely

from pendlo.common.errors import InvalidInputError
from pendlo.region.models import Dataset
from pendlo.region.station_ids import IFOPT_STATION_PATTERN
from pendlo.region.text_index import TextIndex
from pendlo.routing.geometry import Point
from pendlo.routing.storage import load_arrays
from pendlo.routing.streets import StreetRouter
from pendlo.routing.timetable import Timetable
from pendlo.routing.transit.index import TransitIndex

# Entries of a dataset's directory.
BOUNDARY_FILE_NAME = "boundary.wkb"
TIMETABLE_DIRECTORY_NAME = "timetable"
TRANSIT_INDEX_DIRECTORY_NAME = "transit_index"
STREETS_DIRECTORY_NAME = "streets"


class Region:
    def __init__(self, dataset: Dataset) -> None:
        self.dataset = dataset
        self.version = dataset.version
        self.center = Point(dataset.center_lat, dataset.center_lon)
        self.feeds = list(dataset.feeds.all())
        directory = dataset.directory
        self.timetable = load_arrays(Timetable, directory / TIMETABLE_DIRECTORY_NAME)
        self.transit_index = load_arrays(TransitIndex, directory / TRANSIT_INDEX_DIRECTORY_NAME)
        self.streets = StreetRouter(directory / STREETS_DIRECTORY_NAME)
        self.boundary = shapely.from_wkb((directory / BOUNDARY_FILE_NAME).read_bytes())

    def contains_point(self, point: Point) -> bool:
        # The boundary stays unprepared: a prepared GEOS geometry is not thread-safe.
        return bool(shapely.intersects(self.boundary, shapely.Point(point.lon, point.lat)))

    def require_inside(self, point: Point, field: str) -> None:
        if not self.contains_point(point):
            raise InvalidInputError("outside_service_area", "Outside service area", field=field)

    def get_station_index(self, stop_id: str) -> int | None:
        """Returns the station that a station, parent station or platform id belongs to."""
        station_index = self._find_station_index(stop_id)
        if station_index is None and (match := re.match(IFOPT_STATION_PATTERN, stop_id)):
            return self._find_station_index(match[1])
        return station_index

    def list_uncovered_operators(self, service_date: date) -> list[str]:
        """Returns the operators that have no feed valid on `service_date`, sorted by name."""
        operator_names = {name for feed in self.feeds for name in feed.operator_names}
        for feed in self.feeds:
            if feed.start_date <= service_date <= feed.end_date:
                operator_names.difference_update(feed.operator_names)
        return sorted(operator_names)

    @cached_property
    def _platform_id_index(self) -> TextIndex:
        return TextIndex(self.timetable.platforms.gtfs_id)

    @cached_property
    def _station_id_index(self) -> TextIndex:
        return TextIndex(self.timetable.stations.id)

    def _find_station_index(self, stop_id: str) -> int | None:
        if station_indexes := self._station_id_index.list_rows(stop_id):
            return station_indexes[0]
        if platform_indexes := self._platform_id_index.list_rows(stop_id):
            return int(self.timetable.platforms.station_index[platform_indexes[-1]])
        return None
