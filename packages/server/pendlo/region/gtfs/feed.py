"""Reads and checks one GTFS archive."""

import re
from dataclasses import dataclass
from datetime import date
from pathlib import Path

import numpy as np
import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.columns import ROW_INDEX
from pendlo.region.gtfs.frequencies import expand_frequencies
from pendlo.region.gtfs.routes import build_line_name, read_routes
from pendlo.region.gtfs.services import Services, read_services
from pendlo.region.gtfs.shapes import Shape, read_shapes
from pendlo.region.gtfs.stop_times import read_stop_times
from pendlo.region.gtfs.stops import read_stops
from pendlo.region.gtfs.table import Table, read_table
from pendlo.region.gtfs.transfers import read_transfers
from pendlo.routing.service_days import TIME_ZONE


@dataclass(frozen=True)
class GtfsFeed:
    path: Path
    publisher_name: str
    services: Services
    stops: pl.DataFrame
    trips: pl.DataFrame  # With the columns of their routes.
    stop_times: pl.DataFrame
    transfers: pl.DataFrame
    shapes: dict[str, Shape]
    warnings: list[str]

    @property
    def name(self) -> str:
        return re.sub(r"(\.gtfs)?\.zip$", "", self.path.name, flags=re.IGNORECASE)


def read_feed(path: Path, reference_date: date) -> GtfsFeed:
    """Raises FeedError if the feed is malformed or expired before `reference_date`."""
    archive = FeedArchive(path)
    agencies = _read_agencies(archive)
    feed_info = _read_feed_info(archive)
    trip_table = read_table(archive, files.TRIPS)
    services = read_services(archive, feed_info, trip_table.rows["service_id"], reference_date)
    stops = read_stops(archive)
    routes = read_routes(archive, agencies)
    trips = _resolve_trips(trip_table, routes, services)
    stop_times = read_stop_times(archive, trips, stops)
    transfers = read_transfers(archive, stops, routes, trips)
    shapes = read_shapes(archive)
    _warn_of_incomplete_trips(trip_table, stop_times, shapes)
    trips, stop_times = expand_frequencies(archive, trips, stop_times)
    publisher_names = (
        feed_info["feed_publisher_name"].drop_nulls().unique(maintain_order=True).to_list()
    )
    return GtfsFeed(
        path=path,
        publisher_name=", ".join(publisher_names or agencies["agency_name"]),
        services=services,
        stops=stops,
        trips=trips,
        stop_times=stop_times,
        transfers=transfers,
        shapes=shapes,
        warnings=archive.warnings,
    )


def _read_agencies(archive: FeedArchive) -> pl.DataFrame:
    agencies = read_table(archive, files.AGENCY)
    agencies.warn_where(
        pl.col("agency_timezone") != TIME_ZONE.key,
        f"agency_timezone is {{agency_timezone}}, but its times are read as {TIME_ZONE.key}.",
    )
    return agencies.rows


def _read_feed_info(archive: FeedArchive) -> pl.DataFrame:
    """GTFS defines one row. Merged feeds have one per publisher, and spreadsheets add footers."""
    feed_info = read_table(archive, files.FEED_INFO)
    is_footer = (ROW_INDEX > 0) & pl.col("feed_publisher_url").is_null()
    feed_info.warn_where(is_footer, "the row is ignored: a further row needs feed_publisher_url.")
    return feed_info.rows.filter(~is_footer)


def _resolve_trips(trips: Table, routes: pl.DataFrame, services: Services) -> pl.DataFrame:
    trips.require_references("route_id", routes["route_id"], files.ROUTES.name)
    trips.require_references("service_id", services.ids, "calendar.txt or calendar_dates.txt")
    return (
        trips.rows.join(routes, on="route_id", maintain_order="left")
        .with_columns(
            line_name=build_line_name(),
            service_key=pl.col("service_id")
            .cast(pl.Enum(services.ids))
            .to_physical()
            .cast(pl.Int32),
        )
        .drop("row", "service_id", "route_short_name", "route_long_name", "trip_short_name")
    )


def _warn_of_incomplete_trips(
    trips: Table, stop_times: pl.DataFrame, shapes: dict[str, Shape]
) -> None:
    stop_counts = np.bincount(stop_times["trip_key"].to_numpy(), minlength=trips.rows.height)
    trips.warn_where(
        pl.Series(stop_counts < 2), "trip {trip_id!r} is ignored: it has fewer than two stop times."
    )
    trips.warn_where(
        ~pl.col("shape_id").is_in(list(shapes)),
        "shapes.txt has no line for shape_id {shape_id!r}, so the trip is drawn from stop to stop.",
    )
