"""The command that imports timetables, streets and the boundary."""

import time
from argparse import ArgumentParser
from datetime import date
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from pendlo.common.query_parameters import SUPPORTED_YEARS
from pendlo.region.errors import RegionImportError
from pendlo.region.importer import ImportSummary, import_region
from pendlo.routing.geometry import Point


class Command(BaseCommand):
    help = "Builds a dataset from GTFS and OpenStreetMap files and switches the server over to it."
    # The URL checks would import every view.
    requires_system_checks = []

    def add_arguments(self, parser: ArgumentParser) -> None:
        add_argument = parser.add_argument
        add_argument(
            "--gtfs", type=Path, action="append", required=True, help="a GTFS zip; repeatable"
        )
        add_argument(
            "--osm",
            type=Path,
            action="append",
            required=True,
            help="an .osm.pbf or .osm file; repeatable",
        )
        add_argument("--boundary", type=Path, required=True, help="the service area as GeoJSON")
        add_argument(
            "--reference-date",
            type=parse_date,
            metavar="YYYY-MM-DD",
            help="reject feeds that end before this date (default: today)",
        )
        add_argument(
            "--center",
            type=parse_point,
            metavar="LAT,LON",
            help="where the map opens without a position (default: Linz Hauptplatz)",
        )
        add_argument(
            "--credit", action="append", default=[], help="a further credit line; repeatable"
        )

    def handle(self, *args: Any, **options: Any) -> None:
        start_time = time.monotonic()

        def report_progress(message: str) -> None:
            self.stdout.write(f"[{time.monotonic() - start_time:6.1f} s] {message}")
            self.stdout.flush()

        try:
            summary = import_region(
                gtfs_paths=options["gtfs"],
                osm_paths=options["osm"],
                boundary_path=options["boundary"],
                reference_date=options["reference_date"],
                center=options["center"],
                extra_credits=options["credit"],
                report_progress=report_progress,
            )
        except RegionImportError as error:
            raise CommandError(f"{error}\nThe active dataset is unchanged.") from error
        report_progress(f"Dataset {summary.dataset.version} is active")
        self._write_summary(summary)

    def _write_summary(self, summary: ImportSummary) -> None:
        self.stdout.write("")
        for feed in summary.feeds:
            self.stdout.write(
                f"{feed.name}: {feed.start_date} to {feed.end_date}, "
                f"trips: {feed.trip_count:,}, operators: {len(feed.operator_names)}"
            )
        for name, row_count in summary.row_counts.items():
            self.stdout.write(f"{row_count:>12,} {name}")
        for warning in summary.warnings:
            self.stdout.write(self.style.WARNING(f"Warning: {warning}"))


def parse_date(text: str) -> date:
    parsed_date = date.fromisoformat(text)
    if parsed_date.year not in SUPPORTED_YEARS:
        raise ValueError(f"year {parsed_date.year} is not in {SUPPORTED_YEARS}")
    return parsed_date


def parse_point(text: str) -> Point:
    lat, lon = text.split(",")
    return Point(float(lat), float(lon))
