"""The rows of stop_times.txt: ordered, checked, and with every time and headsign filled in."""

import numpy as np
import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.stops import LocationType, discard_zero
from pendlo.region.gtfs.table import Table, read_table
from pendlo.routing.geometry import compute_distances
from pendlo.routing.timetable import BoardingType

# For stop times that are ordered by trip.
IS_FIRST_STOP = pl.col("trip_key").ne_missing(pl.col("trip_key").shift(1))
IS_LAST_STOP = pl.col("trip_key").ne_missing(pl.col("trip_key").shift(-1))


def read_stop_times(archive: FeedArchive, trips: pl.DataFrame, stops: pl.DataFrame) -> pl.DataFrame:
    """Returns the stop times by trip and sequence; the keys are rows of `trips` and `stops`."""
    table = read_table(archive, files.STOP_TIMES)
    table.require_references("trip_id", trips["trip_id"], files.TRIPS.name)
    table.require_references("stop_id", stops["stop_id"], files.STOPS.name)
    rows = table.rows.with_columns(
        trip_key=_find_row_index("trip_id", trips),
        stop_key=_find_row_index("stop_id", stops),
        arrival=pl.coalesce("arrival_time", "departure_time"),
        departure=pl.coalesce("departure_time", "arrival_time"),
    ).sort("trip_key", "stop_sequence")
    _check_stop_times(table, rows, stops)
    if rows["arrival"].has_nulls():
        rows = _interpolate_times(rows, stops)

    station_names = stops["parent_name"].fill_null(stops["name"])
    terminus_name = pl.when(IS_LAST_STOP).then(station_names.gather(rows["stop_key"]))
    return rows.select(
        "trip_key",
        "stop_key",
        "arrival",
        "departure",
        "shape_dist_traveled",
        sequence="stop_sequence",
        pickup_type=_map_boarding_type("pickup_type"),
        drop_off_type=_map_boarding_type("drop_off_type"),
        headsign=pl.coalesce(
            discard_zero(pl.col("stop_headsign")),
            discard_zero(pl.lit(trips["trip_headsign"].gather(rows["trip_key"]))),
            terminus_name.backward_fill(),
        ),
    )


def _find_row_index(column: str, target: pl.DataFrame) -> pl.Expr:
    return pl.col(column).cast(pl.Enum(target[column])).to_physical().cast(pl.Int32)


def _check_stop_times(table: Table, rows: pl.DataFrame, stops: pl.DataFrame) -> None:
    table.reject_rows(
        rows.filter(stops["location_type"].gather(rows["stop_key"]) != LocationType.PLATFORM),
        "stop_id {stop_id!r} is not a stop or platform: its location_type is not 0.",
    )
    arrival, departure = pl.col("arrival"), pl.col("departure")
    table.reject_rows(
        rows.filter((IS_FIRST_STOP | IS_LAST_STOP) & arrival.is_null()),
        "the first and last stop of trip {trip_id!r} need an arrival_time or departure_time.",
    )
    table.reject_rows(
        rows.filter(departure < arrival),
        "departure_time is before arrival_time in trip {trip_id!r}.",
    )
    table.reject_rows(
        rows.filter(~IS_FIRST_STOP & (arrival < departure.forward_fill().shift(1))),
        "arrival_time is before the previous departure_time of trip {trip_id!r}; "
        "times after midnight continue from 24:00:00.",
    )


def _interpolate_times(rows: pl.DataFrame, stops: pl.DataFrame) -> pl.DataFrame:
    """Fills empty times in proportion to the distance between the surrounding timed stops."""
    lat, lon = (stops[column].gather(rows["stop_key"]).to_numpy() for column in ("lat", "lon"))
    straight_step = pl.Series(compute_distances(np.roll(lat, 1), np.roll(lon, 1), lat, lon))
    shape_step = pl.when(IS_FIRST_STOP).then(0.0).otherwise(pl.col("shape_dist_traveled").diff())
    # The minimum step spaces stops evenly where all of them share one position.
    steps = rows.with_columns(shape_step=shape_step).select(
        pl.when((pl.col("shape_step").fill_null(-1) >= 0).all().over("trip_key"))
        .then("shape_step")
        .otherwise(straight_step)
        .clip(lower_bound=0.001)
    )
    distance = pl.lit(steps.to_series().cum_sum())
    timed_distance = pl.when(pl.col("arrival").is_not_null()).then(distance)
    start_distance, end_distance = timed_distance.forward_fill(), timed_distance.backward_fill()
    start, end = pl.col("departure").forward_fill(), pl.col("arrival").backward_fill()
    fraction = (distance - start_distance) / (end_distance - start_distance)
    time = (start + (end - start) * fraction).round().cast(pl.Int32, strict=False)
    return rows.with_columns(pl.col("arrival", "departure").fill_null(time))


def _map_boarding_type(column: str) -> pl.Expr:
    """Maps both "phone the agency" (2) and "coordinate with the driver" (3) to BY_ARRANGEMENT."""
    boarding_type = pl.col(column).fill_null(BoardingType.REGULAR)
    return boarding_type.clip(upper_bound=BoardingType.BY_ARRANGEMENT).cast(pl.Int8)
