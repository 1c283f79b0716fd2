"""Numbers the rows of the schedule and converts them to the timetable's arrays."""

from collections.abc import Sequence

import numpy as np
import polars as pl
from numpy.typing import NDArray

from pendlo.region.gtfs.columns import ROW_INDEX, compute_group_index, convert_frame, convert_series
from pendlo.region.gtfs.feed import GtfsFeed
from pendlo.region.gtfs.schedule import DateBits, DateRange, Schedule
from pendlo.region.gtfs.shapes import Shape, build_trip_path
from pendlo.region.gtfs.stations import build_platforms, build_stations, number_platforms
from pendlo.region.gtfs.transfers import build_in_seat_rules, build_transfer_rules
from pendlo.routing.timetable import (
    NO_INDEX,
    Calendar,
    Footpaths,
    IntColumn,
    Lines,
    StopTimes,
    Timetable,
    Trips,
)


def build_tables(schedule: Schedule, feeds: Sequence[GtfsFeed]) -> Timetable:
    """Returns the timetable of the trips that have stop times, without footpaths."""
    served_stops = number_platforms(schedule.stops, schedule.stop_times["stop_key"])
    trips = _number_trips(schedule)
    headsigns = schedule.stop_times["headsign"].unique().sort()
    stop_times = schedule.stop_times.join(
        served_stops.select("stop_key", "platform_index"), on="stop_key", maintain_order="left"
    ).with_columns(
        headsign_index=pl.col("headsign").cast(pl.Enum(headsigns)).to_physical().cast(pl.Int32)
    )
    offsets = np.cumulative_sum(
        trips["stop_count"].to_numpy(), dtype=np.int32, include_initial=True
    )
    calendar, service_indexes = _build_calendar(
        schedule.trip_dates[trips["trip_key"].to_numpy()], schedule.date_range
    )
    shape_points, shape_point_indexes = _build_shapes(schedule, trips, offsets, feeds)
    lines = trips.unique("line_index").sort("line_index")
    no_indexes = np.empty(0, dtype=np.int32)
    return Timetable(
        stations=build_stations(schedule.stops, served_stops),
        platforms=build_platforms(served_stops),
        lines=convert_frame(Lines, lines.rename({"route_id": "gtfs_id", "line_name": "name"})),
        trips=convert_frame(
            Trips,
            trips.rename({"trip_id": "gtfs_id"}),
            service_index=service_indexes,
            offsets=offsets,
        ),
        stop_times=convert_frame(StopTimes, stop_times, shape_point_index=shape_point_indexes),
        calendar=calendar,
        footpaths=Footpaths(no_indexes, no_indexes, no_indexes),
        transfer_rules=build_transfer_rules(schedule.transfers, served_stops, trips),
        in_seat_rules=build_in_seat_rules(schedule.transfers, trips),
        headsigns=convert_series(headsigns),
        shape_points=shape_points,
    )


def _number_trips(schedule: Schedule) -> pl.DataFrame:
    calls = schedule.stop_times.group_by("trip_key").agg(stop_count=pl.len(), stop_keys="stop_key")
    return (
        schedule.trips.join(calls, on="trip_key")
        .sort("trip_key")
        .with_columns(
            trip_index=ROW_INDEX,
            direction_id=pl.col("direction_id").fill_null(NO_INDEX).cast(pl.Int8),
            line_index=compute_group_index("feed_index", "route_id", "line_name"),
            block_index=pl.when(pl.col("block_id").is_null())
            .then(NO_INDEX)
            .otherwise(compute_group_index("feed_index", "block_id")),
        )
    )


def _build_calendar(trip_dates: DateBits, date_range: DateRange) -> tuple[Calendar, IntColumn]:
    """Returns one service per distinct set of dates, and the service index of each trip."""
    rows_as_bytes = trip_dates.view(f"V{trip_dates.shape[1]}").ravel()
    _, first_trip_indexes, service_indexes = np.unique(
        rows_as_bytes, return_index=True, return_inverse=True
    )
    calendar = Calendar(
        date_ordinals=np.arange(date_range.day_count, dtype=np.int32)
        + date_range.start_date.toordinal(),
        is_active=np.ascontiguousarray(date_range.unpack_dates(trip_dates[first_trip_indexes]).T),
    )
    return calendar, service_indexes.astype(np.int32)


def _build_shapes(
    schedule: Schedule, trips: pl.DataFrame, offsets: IntColumn, feeds: Sequence[GtfsFeed]
) -> tuple[NDArray[np.float32], IntColumn]:
    """Returns all shape points, and the index of each stop time's point."""
    stop_points = schedule.stops.select("lat", "lon").to_numpy()
    stop_keys = schedule.stop_times["stop_key"].to_numpy()
    distances = schedule.stop_times["shape_dist_traveled"].to_numpy()
    patterns = trips.group_by("feed_index", "shape_id", "stop_keys", maintain_order=True).agg(
        "trip_index"
    )
    point_indexes = np.empty(len(stop_keys), dtype=np.int32)
    paths, point_count = [], 0
    for feed_index, shape_id, trip_indexes in patterns.drop("stop_keys").iter_rows():
        rows = slice(offsets[trip_indexes[0]], offsets[trip_indexes[0] + 1])
        stops = Shape(stop_points[stop_keys[rows]], distances[rows])
        path = build_trip_path(stops, feeds[feed_index].shapes.get(shape_id))
        pattern_rows = offsets[trip_indexes][:, None] + np.arange(len(stops.points))
        point_indexes[pattern_rows] = point_count + path.stop_point_indexes
        paths.append(path.points.astype(np.float32))
        point_count += len(path.points)
    return np.concatenate(paths), point_indexes
