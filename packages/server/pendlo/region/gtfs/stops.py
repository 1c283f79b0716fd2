"""The rows of stops.txt, each with the id of the station that it belongs to."""

from enum import IntEnum

import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.table import read_table
from pendlo.region.station_ids import IFOPT_STATION_PATTERN


class LocationType(IntEnum):
    PLATFORM = 0
    STATION = 1
    ENTRANCE = 2


def read_stops(archive: FeedArchive) -> pl.DataFrame:
    stops = read_table(archive, files.STOPS)
    location_type = pl.col("location_type").fill_null(LocationType.PLATFORM)
    for column in ("stop_name", "stop_lat", "stop_lon"):
        stops.reject_where(
            (location_type <= LocationType.STATION) & pl.col(column).is_null(),
            f"{column} is empty; expected a value for a stop or station.",
        )
    stop_id, parent_id = pl.col("stop_id"), pl.col("parent_station")
    parent_name = parent_id.replace_strict(
        stops.rows["stop_id"], stops.rows["stop_name"], default=None
    )
    return stops.rows.select(
        "stop_id",
        "parent_station",
        location_type=location_type,
        name="stop_name",
        parent_name=parent_name,
        lat="stop_lat",
        lon="stop_lon",
        code=_build_platform_code(parent_name),
        station_id=pl.coalesce(
            stop_id.str.extract(IFOPT_STATION_PATTERN),
            parent_id.str.extract(IFOPT_STATION_PATTERN),
            parent_id,
            stop_id,
        ),
    )


def discard_zero(text: pl.Expr) -> pl.Expr:
    """Returns null for "0", which Austrian feeds write for a missing headsign or platform code."""
    return pl.when(text != "0").then(text)


def _build_platform_code(parent_name: pl.Expr) -> pl.Expr:
    """Prefers the bay "B2" in the name "Linz Hauptbahnhof B2" to the ambiguous code "2"."""
    code = discard_zero(pl.col("platform_code"))
    bay = pl.col("stop_name").str.strip_prefix(parent_name).str.extract(r"^ ([A-Z]\d+)$")
    return pl.when(bay.str.slice(1) == code).then(bay).otherwise(code)
