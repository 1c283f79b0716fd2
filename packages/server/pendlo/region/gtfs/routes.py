"""Routes with their operator and vehicle kind, and the line name of each trip."""

import polars as pl

from pendlo.common.choices import VehicleKind
from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.table import Table, read_table

# Basic and extended route types. Every other type, ferries included, is shown as a bus.
TRAM_ROUTE_TYPES = [0, 5, *range(900, 1000)]
RAIL_ROUTE_TYPES = [1, 2, 7, 12, *range(100, 200), *range(300, 700), *range(1400, 1500)]
S_BAHN_CATEGORY = "S"


def read_routes(archive: FeedArchive, agencies: pl.DataFrame) -> pl.DataFrame:
    routes = read_table(archive, files.ROUTES)
    if agencies.height == 1:
        agency_id = pl.lit(agencies["agency_id"].item(), pl.String)
        operator_name = pl.lit(agencies["agency_name"].item())
    else:
        routes.reject_where(
            pl.col("agency_id").is_null(), "agency_id is empty, but there are several agencies."
        )
        routes.require_references("agency_id", agencies["agency_id"], files.AGENCY.name)
        agency_id = pl.col("agency_id")
        operator_name = agency_id.replace(agencies["agency_id"], agencies["agency_name"])
    route_type = pl.col("route_type")
    return routes.rows.select(
        "route_id",
        "route_short_name",
        "route_long_name",
        "route_type",
        agency_id=agency_id,
        operator_name=operator_name,
        vehicle_kind=pl.when(route_type.is_in(TRAM_ROUTE_TYPES))
        .then(pl.lit(VehicleKind.TRAM.value))
        .when(route_type.is_in(RAIL_ROUTE_TYPES))
        .then(pl.lit(VehicleKind.RAIL.value))
        .otherwise(pl.lit(VehicleKind.BUS.value)),
        color=_parse_color(routes, "route_color"),
        text_color=_parse_color(routes, "route_text_color"),
    )


def build_line_name() -> pl.Expr:
    """Returns the name on the vehicle, from the columns of a trip joined with its route.

    A train without a line number is announced by category and train number ("RJX 765"). S-Bahn
    trains are not, and "S 3612" would read as a line number.
    """
    route_name, train_name = pl.col("route_short_name"), pl.col("trip_short_name")
    has_line_name = route_name.str.contains(r"\d") | (route_name == S_BAHN_CATEGORY)
    is_named_by_train = (pl.col("vehicle_kind") == VehicleKind.RAIL.value) & ~has_line_name
    numbered_name = (
        pl.when(train_name.str.contains(r"^\d+$"))
        .then(pl.concat_str(route_name, train_name, separator=" "))
        .when(train_name.str.starts_with(route_name))
        .then(train_name)
    )
    return pl.coalesce(
        pl.when(is_named_by_train).then(numbered_name),
        route_name,
        pl.when(train_name.str.contains(r"^\D+\d+$")).then(train_name),
        "route_long_name",
        train_name,
        "route_id",
    )


def _parse_color(routes: Table, column: str) -> pl.Expr:
    """Returns "#RRGGBB", or "" for a missing or malformed value, which the app then colours."""
    digits = pl.col(column).str.extract(r"^#?([0-9A-Fa-f]{6})$")
    routes.warn_where(
        pl.col(column).is_not_null() & digits.is_null(),
        f"{column} {{{column}!r}} is ignored; expected six hexadecimal digits, such as 00A0E2.",
    )
    return ("#" + digits.str.to_uppercase()).fill_null("")
