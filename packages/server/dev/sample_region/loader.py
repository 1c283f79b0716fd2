"""Keeps the sample region imported and valid around today."""

import hashlib
from collections.abc import Callable
from datetime import date, timedelta

from django.utils import timezone

from config.settings.environment import SERVER_DIRECTORY
from dev.sample_region.files import SampleFiles, get_sample_files
from dev.sample_region.generator import generate_sample_files
from dev.sample_region.gtfs_file import CREDIT
from pendlo.region.importer import import_region
from pendlo.region.models import Dataset
from pendlo.routing.streets import OSRM_VERSION

LABEL_PREFIX = "sample:"
PAST_VALIDITY = timedelta(days=30)
FUTURE_VALIDITY = timedelta(days=180)
MIN_REMAINING_VALIDITY = timedelta(days=60)

# The sample's sources and generator, and the code that defines the format of a dataset.
INPUT_PATTERNS = (
    "dev/sample_region/sources/*",
    "dev/sample_region/*.py",
    "pendlo/region/migrations/*.py",
    "pendlo/routing/timetable.py",
    "pendlo/routing/transit/index.py",
)


def load_sample_region(report_progress: Callable[[str], None]) -> None:
    """Imports the sample unless the active dataset is a current sample or no sample at all."""
    dataset = Dataset.objects.filter(is_active=True).first()
    if dataset is None or is_outdated_sample(dataset):
        report_progress("Loading the sample region.")
        import_sample_region(report_progress)
    elif not get_sample_files().basemap_path.exists():
        _generate_files(timezone.localdate())


def is_outdated_sample(dataset: Dataset) -> bool:
    if not dataset.label.startswith(LABEL_PREFIX):
        return False
    today = timezone.localdate()
    valid_feeds = dataset.feeds.filter(
        start_date__lt=today, end_date__gte=today + MIN_REMAINING_VALIDITY
    )
    return not (
        dataset.label == compute_sample_label()
        and dataset.osrm_version == OSRM_VERSION
        and dataset.directory.is_dir()
        and valid_feeds.exists()
    )


def import_sample_region(report_progress: Callable[[str], None]) -> None:
    files = _generate_files(timezone.localdate())
    import_region(
        gtfs_paths=files.gtfs_paths,
        osm_paths=[files.osm_path],
        boundary_path=files.boundary_path,
        label=compute_sample_label(),
        credits=[CREDIT],
        report_progress=report_progress,
    )


def compute_sample_label() -> str:
    """Returns a label that changes with any file that matches INPUT_PATTERNS."""
    digest = hashlib.sha256()
    for pattern in INPUT_PATTERNS:
        for path in sorted(SERVER_DIRECTORY.glob(pattern)):
            digest.update(path.read_bytes())
    return LABEL_PREFIX + digest.hexdigest()[:16]


def _generate_files(today: date) -> SampleFiles:
    files = get_sample_files()
    generate_sample_files(files, today - PAST_VALIDITY, today + FUTURE_VALIDITY)
    return files
