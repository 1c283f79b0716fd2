"""Describes a GTFS feed in a few lines and turns it into a zip or a timetable.

feed = FeedBuilder()
feed.add_trip("A 08:00, B 08:10/08:11, C 08:20", trip_id="morning", line="1")
timetable = build_timetable(feed)
"""

import csv
import io
import zipfile
from collections import defaultdict
from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory

import shapely

from pendlo.region.gtfs.files import WEEKDAY_COLUMNS
from pendlo.region.gtfs.merge import merge_feeds
from tests.helpers.street_grid import get_grid_point

REFERENCE_DATE = date(2026, 10, 13)  # A Tuesday.
# Reaches well beyond the street grid, as far as Wels and Freistadt.
BOUNDARY = shapely.box(13.9, 48.0, 14.7, 48.6)
# These stops need no `add_stop`: they lie on one street of the grid, 2 km apart, west to east.
DEFAULT_STOP_POINTS = {
    stop_id: get_grid_point(-7000 + 2000 * index, 0) for index, stop_id in enumerate("ABCDEFGH")
}
BUS_ROUTE_TYPE, TRAM_ROUTE_TYPE, RAIL_ROUTE_TYPE = 3, 0, 2


class FeedBuilder:
    """Keyword arguments beyond the named ones are GTFS columns of the row that a method adds."""

    def __init__(
        self,
        name="city",
        operator="City Transit",
        start_date=date(2026, 1, 1),
        end_date=date(2027, 12, 31),
    ):
        self.name, self.start_date, self.end_date = name, start_date, end_date
        self.rows = defaultdict(list)
        self.add_agency("1", operator)
        self.add_service("daily")

    def add_row(self, file_name, **columns):
        self.rows[file_name].append(columns)
        return self

    def add_agency(self, agency_id, name):
        return self.add_row(
            "agency.txt", agency_id=agency_id, agency_name=name, agency_timezone="Europe/Vienna"
        )

    def add_service(self, service_id, weekdays=WEEKDAY_COLUMNS, **columns):
        """`weekdays` holds names such as "friday"."""
        defaults = {day: int(day in weekdays) for day in WEEKDAY_COLUMNS}
        defaults |= {"start_date": self.start_date, "end_date": self.end_date}
        return self.add_row("calendar.txt", service_id=service_id, **defaults | columns)

    def add_stop(self, stop_id, point, name=None, **columns):
        return self.add_row(
            "stops.txt",
            stop_id=stop_id,
            stop_name=name or stop_id,
            stop_lat=point.lat,
            stop_lon=point.lon,
            **columns,
        )

    def add_route(self, route_id, **columns):
        defaults = {"agency_id": "1", "route_short_name": route_id, "route_type": BUS_ROUTE_TYPE}
        return self.add_row("routes.txt", route_id=route_id, **defaults | columns)

    def add_trip(self, calls, trip_id=None, line="1", stop_columns=None, **columns):
        """`calls` lists "STOP", "STOP TIME" or "STOP ARRIVAL/DEPARTURE", separated by commas.

        `stop_columns` maps a stop id to columns of stop_times.txt. A new `line` is a bus route.
        """
        trip_id = trip_id or f"trip-{len(self.rows['trips.txt']) + 1}"
        if not self._has_row("routes.txt", "route_id", line):
            self.add_route(line)
        self.add_row(
            "trips.txt", trip_id=trip_id, route_id=line, **{"service_id": "daily"} | columns
        )
        for sequence, call in enumerate(calls.split(","), start=1):
            stop_id, _, times_text = call.strip().partition(" ")
            if not self._has_row("stops.txt", "stop_id", stop_id):
                self.add_stop(stop_id, DEFAULT_STOP_POINTS[stop_id])
            times = [f"{time}:00" if len(time) == 5 else time for time in times_text.split("/")]
            defaults = {
                "trip_id": trip_id,
                "stop_id": stop_id,
                "stop_sequence": sequence,
                "arrival_time": times[0],
                "departure_time": times[-1],
            }
            self.add_row("stop_times.txt", **defaults | (stop_columns or {}).get(stop_id, {}))
        return self

    def add_transfer(self, from_stop_id, to_stop_id, transfer_type, **columns):
        return self.add_row(
            "transfers.txt",
            from_stop_id=from_stop_id,
            to_stop_id=to_stop_id,
            transfer_type=transfer_type,
            **columns,
        )

    def add_shape(self, shape_id, points, distances=None):
        for index, point in enumerate(points):
            self.add_row(
                "shapes.txt",
                shape_id=shape_id,
                shape_pt_lat=point.lat,
                shape_pt_lon=point.lon,
                shape_pt_sequence=index,
                shape_dist_traveled=distances[index] if distances else "",
            )
        return self

    def render_files(self):
        return {file_name: _render_csv(rows) for file_name, rows in self.rows.items() if rows}

    def write_file(self, output_directory):
        return write_zip(output_directory / f"{self.name}.gtfs.zip", self.render_files())

    def _has_row(self, file_name, column, value):
        return any(row[column] == value for row in self.rows[file_name])


def write_zip(path, files):
    """`files` maps file names to text or bytes."""
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        for file_name, content in files.items():
            archive.writestr(file_name, content)
    return path


def merge_builders(*feeds, reference_date=REFERENCE_DATE):
    with TemporaryDirectory() as directory:
        paths = [feed.write_file(Path(directory)) for feed in feeds]
        return merge_feeds(paths, BOUNDARY, reference_date)


def build_timetable(*feeds):
    """Returns the timetable without footpaths; the `activate_region` fixture adds them."""
    return merge_builders(*feeds).timetable


def _render_csv(rows):
    text = io.StringIO()
    column_names = dict.fromkeys(name for row in rows for name in row)
    writer = csv.DictWriter(text, list(column_names), lineterminator="\n")
    writer.writeheader()
    for row in rows:
        writer.writerow(
            {
                name: f"{value:%Y%m%d}" if isinstance(value, date) else value
                for name, value in row.items()
            }
        )
    return text.getvalue()
