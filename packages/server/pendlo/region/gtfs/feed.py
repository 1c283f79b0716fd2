"""Reads and checks one GTFS archive."""

import re
from dataclasses import dataclass
from datetime import date
from pathlib import Path

import polars as pl

from pendlo.region.gtfs import files
from pendlo.region.gtfs.archive import FeedArchive
from pendlo.region.gtfs.frequencies import expand_frequencies
from pendlo.region.gtfs.routes import build_line_name, read_routes
from pendlo.region.gtfs.services import Services, read_services
from pendlo.region.gtfs.shapes import Shape, read_shapes
from pendlo.region.gtfs.stop_times import read_stop_times
from pendlo.region.gtfs.stops import read_stops
from pendlo.region.gtfs.table import read_table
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
    agencies = read_table(archive, files.AGENCY).rows
    feed_info = read_table(archive, files.FEED_INFO).rows
    services = read_services(archive, feed_info, reference_date)
    stops = read_stops(archive)
    routes = read_routes(archive, agencies)
    trips = _read_trips(archive, routes, services)
    stop_times = read_stop_times(archive, trips, stops)
    transfers, ignored_transfer_rows = read_transfers(archive, stops, routes, trips)
    shapes = read_shapes(archive)

    warnings = [
        f"agency_timezone is {time_zone}, but its times are read as {TIME_ZONE.key}."
        for time_zone in agencies["agency_timezone"].unique(maintain_order=True)
        if time_zone != TIME_ZONE.key
    ]
    if services.start_date > reference_date:
        warnings.append(f"is not valid before {services.start_date}.")
    if ignored_transfer_rows:
        warnings.append(
            f"transfers.txt: ignored {len(ignored_transfer_rows):,} rows that name an undefined "
            f"stop, route or trip, first row {ignored_transfer_rows[0]}."
        )
    warnings += _list_trip_warnings(trips, stop_times, shapes)

    trips, stop_times = expand_frequencies(archive, trips, stop_times)
    publisher_names = feed_info["feed_publisher_name"].drop_nulls().to_list()
    return GtfsFeed(
        path=path,
        publisher_name=", ".join(publisher_names or agencies["agency_name"]),
        services=services,
        stops=stops,
        trips=trips,
        stop_times=stop_times,
        transfers=transfers,
        shapes=shapes,
        warnings=[f"{path.name}: {warning}" for warning in warnings],
    )


def _read_trips(archive: FeedArchive, routes: pl.DataFrame, services: Services) -> pl.DataFrame:
    trips = read_table(archive, files.TRIPS)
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


def _list_trip_warnings(
    trips: pl.DataFrame, stop_times: pl.DataFrame, shapes: dict[str, Shape]
) -> list[str]:
    warnings = []
    usable_trip_count = int((stop_times["trip_key"].unique_counts() >= 2).sum())
    if short_trip_count := trips.height - usable_trip_count:
        warnings.append(f"ignored {short_trip_count:,} trips with fewer than two stop times.")
    if missing_shape_ids := set(trips["shape_id"].drop_nulls().unique()) - shapes.keys():
        warnings.append(
            f"shapes.txt lacks {len(missing_shape_ids):,} shapes; "
            "their trips are drawn from stop to stop."
        )
    return warnings
