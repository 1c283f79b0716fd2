"""Reads transfers.txt and resolves its ids to timetable indexes."""

from enum import IntEnum

import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.columns import convert_frame
from pendlo.region.gtfs.table import read_table
from pendlo.routing.timetable import FORBIDDEN_TRANSFER, NO_INDEX, InSeatRules, TransferRules

ENDS = ("from", "to")


class TransferType(IntEnum):
    RECOMMENDED = 0
    TIMED = 1
    MINIMUM_TIME = 2
    FORBIDDEN = 3
    IN_SEAT = 4
    NOT_IN_SEAT = 5


def read_transfers(
    archive: FeedArchive, stops: pl.DataFrame, routes: pl.DataFrame, trips: pl.DataFrame
) -> pl.DataFrame:
    """Returns the rows that change a transfer."""
    table = read_table(archive, files.TRANSFERS)
    transfer_type = pl.col("transfer_type")
    for end in ENDS:
        table.reject_where(
            transfer_type.is_between(TransferType.TIMED, TransferType.FORBIDDEN)
            & pl.col(f"{end}_stop_id").is_null(),
            f"transfer_type {{transfer_type}} needs {end}_stop_id.",
        )
        table.reject_where(
            (transfer_type >= TransferType.IN_SEAT) & pl.col(f"{end}_trip_id").is_null(),
            f"transfer_type {{transfer_type}} needs {end}_trip_id.",
        )
    table.reject_where(
        (transfer_type == TransferType.MINIMUM_TIME) & pl.col("min_transfer_time").is_null(),
        "transfer_type 2 needs min_transfer_time.",
    )
    is_rule = transfer_type > TransferType.RECOMMENDED
    is_resolved = pl.all_horizontal(
        pl.col(f"{end}_{ids.name}").is_in(ids.implode()).fill_null(True)
        for end in ENDS
        for ids in (stops["stop_id"], routes["route_id"], trips["trip_id"])
    )
    table.warn_where(
        is_rule & ~is_resolved, "the row is ignored: it names an undefined stop, route or trip."
    )
    return table.rows.filter(is_rule & is_resolved)


def build_transfer_rules(
    transfers: pl.DataFrame, stops: pl.DataFrame, trips: pl.DataFrame
) -> TransferRules:
    """Resolves types 1 to 3; `stops` has `platform_index`, `trips` has trip and line indexes."""
    platforms = pl.concat(
        stops.select("feed_index", "platform_index", stop_id=column, is_station=is_station)
        for column, is_station in (("stop_id", False), ("parent_station", True))
    )
    rules = transfers.filter(pl.col("transfer_type") <= TransferType.FORBIDDEN)
    for end in ENDS:
        # A trip is more specific than its route, which then adds nothing.
        route_id = pl.when(pl.col(f"{end}_trip_id").is_null()).then(f"{end}_route_id")
        rules = rules.with_columns(route_id.alias(f"{end}_route_id"))
        rules = _join_end(rules, platforms, end, "stop_id")
        lines = trips.select("feed_index", "route_id", "line_index").unique()
        rules = _join_end(rules, lines, end, "route_id")
        rules = _join_end(
            rules, trips.select("feed_index", "trip_id", "trip_index"), end, "trip_id"
        )

    index_columns = [f"{end}_{kind}_index" for end in ENDS for kind in ("platform", "line", "trip")]
    station_count = pl.sum_horizontal("from_is_station", "to_is_station")
    rules = (
        # A row for a platform overrides one for its station, and a later feed an earlier one.
        rules.sort(station_count, "feed_index", "row", descending=[False, True, False])
        .unique(index_columns, keep="first", maintain_order=True)
        .select(
            pl.col(index_columns).fill_null(NO_INDEX),
            seconds=pl.when(transfer_type=TransferType.FORBIDDEN)
            .then(FORBIDDEN_TRANSFER)
            .when(transfer_type=TransferType.TIMED)
            .then(0)
            .otherwise("min_transfer_time"),
        )
    )
    return convert_frame(TransferRules, rules.sort(index_columns).cast(pl.Int32))


def build_in_seat_rules(transfers: pl.DataFrame, trips: pl.DataFrame) -> InSeatRules:
    # The id of a frequency-based trip names no single vehicle.
    single_trips = trips.select("feed_index", "trip_id", "trip_index").unique(
        ["feed_index", "trip_id"], keep="none"
    )
    rules = transfers.filter(pl.col("transfer_type") >= TransferType.IN_SEAT)
    for end in ENDS:
        rules = _join_end(rules, single_trips, end, "trip_id")
    rules = rules.group_by("from_trip_index", "to_trip_index").agg(
        is_allowed=(pl.col("transfer_type") == TransferType.IN_SEAT).all()
    )
    return convert_frame(InSeatRules, rules.sort("from_trip_index", "to_trip_index"))


def _join_end(rules: pl.DataFrame, targets: pl.DataFrame, end: str, id_column: str) -> pl.DataFrame:
    """Adds the columns of `targets` for one end, and drops rules whose target was not imported."""
    key = f"{end}_{id_column}"
    targets = targets.select("feed_index", pl.exclude("feed_index").name.prefix(f"{end}_"))
    joined = rules.join(targets.with_columns(is_found=True), on=["feed_index", key], how="left")
    return joined.filter(pl.col(key).is_null() | pl.col("is_found")).drop("is_found")
