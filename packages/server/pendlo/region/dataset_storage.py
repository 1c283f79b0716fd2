"""Writes, activates and deletes dataset versions."""

import os
import re
import secrets
import shutil
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

import shapely
from django.conf import settings
from django.db import connection, transaction
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from pendlo.region.active import clear_region_cache
from pendlo.region.errors import RegionImportError
from pendlo.region.gtfs.merge import FeedSummary
from pendlo.region.models import Dataset, Feed
from pendlo.region.region import (
    BOUNDARY_FILE_NAME,
    TIMETABLE_DIRECTORY_NAME,
    TRANSIT_INDEX_DIRECTORY_NAME,
)
from pendlo.routing.storage import save_arrays
from pendlo.routing.timetable import Timetable
from pendlo.routing.transit.index import build_transit_index

IMPORT_LOCK_ID = int.from_bytes(b"region")
VERSION_PATTERN = re.compile(r"\d{8}-\d{6}-[0-9a-f]{8}")


def create_version() -> str:
    return f"{timezone.now():%Y%m%d-%H%M%S}-{secrets.token_hex(4)}"


@contextmanager
def lock_imports() -> Iterator[None]:
    """Excludes other imports on any host. PostgreSQL releases the lock of a killed process."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_try_advisory_lock(%s)", [IMPORT_LOCK_ID])
        if not cursor.fetchone()[0]:
            raise RegionImportError("Another import is running on this database.")
    try:
        yield
    finally:
        if connection.is_usable():
            with connection.cursor() as cursor:
                cursor.execute("SELECT pg_advisory_unlock(%s)", [IMPORT_LOCK_ID])


def write_dataset_files(dataset: Dataset, timetable: Timetable, boundary: BaseGeometry) -> None:
    save_arrays(timetable, dataset.directory / TIMETABLE_DIRECTORY_NAME)
    save_arrays(build_transit_index(timetable), dataset.directory / TRANSIT_INDEX_DIRECTORY_NAME)
    (dataset.directory / BOUNDARY_FILE_NAME).write_bytes(shapely.to_wkb(boundary))


def flush_dataset_files(dataset: Dataset) -> None:
    """Ensures that a power failure cannot leave an active dataset with incomplete files."""
    for path in [*dataset.directory.rglob("*"), dataset.directory, dataset.directory.parent]:
        descriptor = os.open(path, os.O_RDONLY)
        try:
            os.fsync(descriptor)
        finally:
            os.close(descriptor)


@contextmanager
def activate_dataset(dataset: Dataset, feeds: Sequence[FeedSummary]) -> Iterator[None]:
    """Stores `dataset` and the rows that the block adds, and switches over in one transaction.

    The replaced dataset is kept until the next import, for the requests that still read it.
    """
    with transaction.atomic():
        Dataset.objects.filter(is_active=False).delete()
        dataset.save(force_insert=True)
        Feed.objects.bulk_create(
            Feed(
                dataset=dataset,
                index=index,
                name=feed.name,
                operator_names=feed.operator_names,
                start_date=feed.start_date,
                end_date=feed.end_date,
            )
            for index, feed in enumerate(feeds)
        )
        yield
        Dataset.objects.filter(is_active=True).update(is_active=False)
        dataset.is_active = True
        dataset.save(update_fields=["is_active"])
    clear_region_cache()


def delete_orphaned_directories() -> None:
    """Deletes the files of pruned versions and unfinished imports. Requires the import lock."""
    versions = set(Dataset.objects.values_list("version", flat=True))
    for directory in Path(settings.DATASET_DIRECTORY).glob("*"):
        if VERSION_PATTERN.fullmatch(directory.name) and directory.name not in versions:
            # What a network file system cannot delete yet is retried by the next import.
            shutil.rmtree(directory, ignore_errors=True)
