"""Builds a dataset from GTFS archives, OpenStreetMap files and a boundary, and activates it."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace
from datetime import date
from pathlib import Path

import shapely
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from pendlo.region import dataset_storage
from pendlo.region.boundary import read_boundary
from pendlo.region.errors import RegionImportError
from pendlo.region.footpaths import build_footpaths
from pendlo.region.gtfs.merge import FeedSummary, merge_feeds
from pendlo.region.models import Dataset
from pendlo.region.osm.loading import load_search_rows
from pendlo.region.osm.search_rows import build_search_rows
from pendlo.region.street_build import run_street_build
from pendlo.routing.geometry import Point
from pendlo.routing.streets import OSRM_VERSION, StreetBuildError

type ProgressReporter = Callable[[str], object]

LINZ_HAUPTPLATZ = Point(48.3059, 14.2864)
OSM_CREDIT = "© OpenStreetMap contributors, ODbL"


@dataclass(frozen=True)
class ImportSummary:
    dataset: Dataset
    feeds: list[FeedSummary]
    row_counts: dict[str, int]
    warnings: list[str]


def import_region(
    *,
    gtfs_paths: Sequence[Path],
    osm_paths: Sequence[Path],
    boundary_path: Path,
    reference_date: date | None = None,
    label: str = "",
    center: Point | None = None,
    credits: Sequence[str] | None = None,  # noqa: A002
    extra_credits: Sequence[str] = (),
    report_progress: ProgressReporter = lambda _message: None,
) -> ImportSummary:
    """Raises RegionImportError, after which the previous dataset is still active.

    `credits` replaces the credit lines of the feeds' publishers and OpenStreetMap;
    `extra_credits` follows them.
    """
    for path in [*gtfs_paths, *osm_paths, boundary_path]:
        if not path.is_file():
            raise RegionImportError(f"{path}: no such file.")
    boundary = read_boundary(boundary_path)
    center = _choose_center(boundary, center)
    dataset = Dataset(
        version=dataset_storage.create_version(),
        label=label,
        center_lat=center.lat,
        center_lon=center.lon,
        credits=list(credits or []),
        osrm_version=OSRM_VERSION,
    )
    with dataset_storage.lock_imports():
        dataset_storage.delete_orphaned_directories()
        try:
            return _build_dataset(
                dataset,
                gtfs_paths,
                osm_paths,
                boundary,
                reference_date or timezone.localdate(),
                extra_credits,
                report_progress,
            )
        except (StreetBuildError, OSError) as error:
            raise RegionImportError(str(error)) from error
        finally:
            dataset_storage.delete_orphaned_directories()


def _build_dataset(
    dataset: Dataset,
    gtfs_paths: Sequence[Path],
    osm_paths: Sequence[Path],
    boundary: BaseGeometry,
    reference_date: date,
    extra_credits: Sequence[str],
    report_progress: ProgressReporter,
) -> ImportSummary:
    dataset.directory.mkdir(parents=True)
    report_progress("Reading timetables and streets")
    with run_street_build(osm_paths, boundary, dataset.directory) as street_build:
        try:
            merged = merge_feeds(gtfs_paths, boundary, reference_date)
        except RegionImportError as error:
            # The street build cannot be interrupted, and takes minutes for a whole country.
            report_progress(f"{error} Stopping after the street build")
            raise
        report_progress("Timetables merged; waiting for the street router")
        features = street_build.extract.result().features
        search_rows = build_search_rows(
            features, merged.timetable, boundary, merged.park_and_ride_entrances
        )
        foot_router = street_build.foot_router.result()

        report_progress("Measuring walks between platforms")
        footpaths = build_footpaths(merged.timetable.platforms, foot_router)
        timetable = replace(merged.timetable, footpaths=footpaths)

        report_progress("Writing the timetable and its search index")
        dataset_storage.write_dataset_files(dataset, timetable, boundary)

    report_progress("Storing stations, addresses and parking")
    dataset_storage.flush_dataset_files(dataset)
    dataset.credits = [*(dataset.credits or _derive_credits(merged.feeds)), *extra_credits]
    with dataset_storage.activate_dataset(dataset, merged.feeds):
        load_search_rows(dataset, search_rows)
    row_counts = {
        "platforms": len(timetable.platforms.gtfs_id),
        "trips": len(timetable.trips.gtfs_id),
        "stop times": len(timetable.stop_times.arrival),
        "shape points": len(timetable.shape_points),
        "footpaths": len(footpaths.seconds),
        **search_rows.count_by_label(),
    }
    return ImportSummary(dataset, merged.feeds, row_counts, merged.warnings)


def _choose_center(boundary: BaseGeometry, center: Point | None) -> Point:
    candidate = center or LINZ_HAUPTPLATZ
    if shapely.intersects(boundary, shapely.Point(candidate.lon, candidate.lat)):
        return candidate
    if center is not None:
        raise RegionImportError(f"The centre {center.lat},{center.lon} is outside the boundary.")
    inner_point = shapely.point_on_surface(boundary)
    return Point(inner_point.y, inner_point.x)


def _derive_credits(feeds: Sequence[FeedSummary]) -> list[str]:
    # The licence of Mobilitätsverbünde Österreich prescribes the word "Datenquelle".
    publisher_credits = dict.fromkeys(f"Datenquelle: {feed.publisher_name}" for feed in feeds)
    return [*publisher_credits, OSM_CREDIT]
