"""The rows of stops.txt, each with the id of the station that it belongs to."""

from enum import IntEnum

import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.table import read_table
from pendlo.region.station_ids import IFOPT_STATION_PATTERN

# Such as "2", "B", "B2" or "8b/10". The platform_code holds the label or only its digits.
PLATFORM_LABEL_PATTERN = r" ([A-Z]?\d[\da-z/]*|[A-Z])$"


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
    stops.warn_where(
        (location_type <= LocationType.STATION)
        & (pl.col("stop_lat") == 0)
        & (pl.col("stop_lon") == 0),
        "stop_lat and stop_lon are 0, so stop {stop_id!r} cannot be reached on foot.",
    )
    parent_name = parent_id.replace_strict(
        stops.rows["stop_id"], stops.rows["stop_name"], default=None
    )
    rows = stops.rows.select(
        "stop_id",
        "parent_station",
        location_type=location_type,
        name="stop_name",
        parent_name=parent_name,
        lat="stop_lat",
        lon="stop_lon",
        code=discard_zero(pl.col("platform_code")),
        station_id=pl.coalesce(
            stop_id.str.extract(IFOPT_STATION_PATTERN),
            parent_id.str.extract(IFOPT_STATION_PATTERN),
            parent_id,
            stop_id,
        ),
    )
    return _split_platform_labels(rows)


def discard_zero(text: pl.Expr) -> pl.Expr:
    """Returns null for "0", which Austrian feeds write for a missing headsign or platform code."""
    return pl.when(text != "0").then(text)


def _split_platform_labels(stops: pl.DataFrame) -> pl.DataFrame:
    """Splits "Wels Hbf B2" with the ambiguous code "2" into the name "Wels Hbf" and the code "B2".

    A suffix that the whole station shares, such as a house number, is part of its name.
    """
    name, label, base_name = pl.col("name"), pl.col("label"), pl.col("base_name")
    matches_code = (label == pl.col("code")) | (label.str.replace_all(r"\D", "") == pl.col("code"))
    is_label = matches_code & (name.n_unique().over("station_id", "base_name") > 1)
    return (
        stops.with_columns(
            label=name.str.extract(PLATFORM_LABEL_PATTERN),
            base_name=name.str.replace(PLATFORM_LABEL_PATTERN, ""),
        )
        .with_columns(
            name=pl.when(is_label).then(base_name).otherwise(name),
            code=pl.when(is_label).then(label).otherwise("code"),
        )
        .drop("label", "base_name")
    )
