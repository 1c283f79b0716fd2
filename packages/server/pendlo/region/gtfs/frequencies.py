"""Expands frequency-based trips into one trip per departure."""

import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive, FeedError
from pendlo.region.gtfs.table import read_table

MAX_EXPANDED_STOP_TIME_COUNT = 10_000_000


def expand_frequencies(
    archive: FeedArchive, trips: pl.DataFrame, stop_times: pl.DataFrame
) -> tuple[pl.DataFrame, pl.DataFrame]:
    """Returns trips and stop times in which the departures replace their template trips."""
    frequencies = read_table(archive, files.FREQUENCIES)
    if frequencies.rows.is_empty():
        return trips, stop_times
    frequencies.require_references("trip_id", trips["trip_id"], files.TRIPS.name)
    start, end, headway = pl.col("start_time"), pl.col("end_time"), pl.col("headway_secs")
    frequencies.reject_where(end < start, "end_time is before start_time.")
    frequencies.warn_where(end == start, "the row is ignored: end_time equals start_time.")

    templates = stop_times.group_by("trip_key").agg(
        template_start=pl.col("departure").first(), stop_count=pl.len()
    )
    trips = trips.with_columns(trip_key=pl.int_range(pl.len(), dtype=pl.Int32))
    periods = frequencies.rows.join(trips.select("trip_id", "trip_key"), on="trip_id").join(
        templates, on="trip_key"
    )
    stop_time_count = periods.select(((end - start) / headway * pl.col("stop_count")).sum()).item()
    if stop_time_count > MAX_EXPANDED_STOP_TIME_COUNT:
        cause = f"expands to over {MAX_EXPANDED_STOP_TIME_COUNT:,} stop times, the limit."
        raise FeedError(archive.path, cause, files.FREQUENCIES.name)
    shifts = (
        periods.filter(start < end)
        .select("trip_key", "template_start", start=pl.int_ranges(start, end, headway))
        .explode("start")
        .select("trip_key", shift=(pl.col("start") - pl.col("template_start")).cast(pl.Int32))
        .unique()
    )

    departures = (
        trips.join(shifts, on="trip_key", how="left")
        .sort("trip_key", "shift")
        .with_columns(
            # A block orders its trips by time, which says nothing about repeated departures.
            block_id=pl.when(pl.col("shift").is_null()).then("block_id"),
            shift=pl.col("shift").fill_null(0),
            departure_key=pl.int_range(pl.len(), dtype=pl.Int32),
        )
    )
    shifted_stop_times = (
        stop_times.join(departures.select("trip_key", "departure_key", "shift"), on="trip_key")
        .with_columns(
            (pl.col("arrival", "departure") + pl.col("shift")).clip(lower_bound=0),
            trip_key="departure_key",
        )
        .select(stop_times.columns)
        .sort("trip_key", "sequence")
    )
    return departures.drop("trip_key", "departure_key", "shift"), shifted_stop_times
