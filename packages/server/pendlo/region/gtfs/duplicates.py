"""Removes a trip on the dates on which another feed publishes the same vehicle journey."""

from dataclasses import replace

import numpy as np
import polars as pl

from pendlo.common.choices import VehicleKind
from pendlo.region.gtfs.schedule import Schedule
from pendlo.region.gtfs.stop_times import IS_LAST_STOP


def remove_duplicate_trips(schedule: Schedule) -> tuple[Schedule, int]:
    """Returns the schedule without duplicates, and the number of trips that lost a date."""
    pairs = _find_contained_trips(schedule)
    duplicate_keys, original_keys = pairs["trip_key"].to_numpy(), pairs["trip_key_other"].to_numpy()
    trip_dates = schedule.trip_dates.copy()
    np.bitwise_and.at(trip_dates, duplicate_keys, ~schedule.trip_dates[original_keys])
    duplicate_count = int((trip_dates != schedule.trip_dates).any(axis=1).sum())
    return replace(schedule, trip_dates=trip_dates), duplicate_count


def _find_contained_trips(schedule: Schedule) -> pl.DataFrame:
    """Pairs each trip with the preferred trips of other feeds that contain all its connections.

    The preferred trip is the longer one, then the one with a shape, then the earlier feed's.
    """
    connections = _list_connections(schedule)
    trips = (
        connections.group_by("trip_key")
        .agg(pl.col("position", "hash").first(), length=pl.len().cast(pl.Int64))
        .join(schedule.trips, on="trip_key")
        .sort("length", pl.col("shape_id").is_not_null(), pl.col("feed_index").neg())
        .select(
            *("trip_key", "feed_index", "position", "hash", "length", "vehicle_kind"),
            line_name=pl.col("line_name").str.replace_all(" ", "").str.to_uppercase(),
            preference=pl.int_range(pl.len()),
        )
    )
    candidates = trips.join(
        connections.join(trips.rename({"position": "start"}).drop("hash"), on="trip_key"),
        on=["hash", "vehicle_kind"],
        suffix="_other",
    ).filter(
        pl.col("feed_index") != pl.col("feed_index_other"),
        pl.col("preference") < pl.col("preference_other"),
        pl.col("position_other") + pl.col("length") <= pl.col("start") + pl.col("length_other"),
        # Two bus lines can share a road and a minute. Feeds name one train differently.
        (pl.col("line_name") == pl.col("line_name_other"))
        | (pl.col("vehicle_kind") == VehicleKind.RAIL.value),
    )
    # Prefix sums, which wrap around, compare two runs of connections in one step.
    sums = np.cumulative_sum(connections["hash"].to_numpy(), include_initial=True)
    start, other_start, length = (
        candidates[column].to_numpy() for column in ("position", "position_other", "length")
    )
    is_equal = sums[start + length] - sums[start] == sums[other_start + length] - sums[other_start]
    return candidates.filter(is_equal)


def _list_connections(schedule: Schedule) -> pl.DataFrame:
    """Returns a hash of stations and minutes for each ride from one stop to the next."""
    station_hashes = schedule.stops["station_id"].hash().gather(schedule.stop_times["stop_key"])
    return (
        schedule.stop_times.select("trip_key", "departure", station=station_hashes)
        .with_columns(
            hash=pl.struct(
                "station", pl.col("departure") // 60, next_station=pl.col("station").shift(-1)
            ).hash()
        )
        .filter(~IS_LAST_STOP)
        .select("trip_key", "hash", position=pl.int_range(pl.len()))
    )
