"""When `npm run dev` imports the sample region."""

import shutil
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from dev.sample_region import loader
from pendlo.region.models import Dataset
from pendlo.routing.streets import OSRM_VERSION

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def import_region(monkeypatch, settings, tmp_path):
    settings.DATA_DIRECTORY = tmp_path
    settings.DATASET_DIRECTORY = tmp_path / "datasets"
    monkeypatch.setattr(loader, "generate_sample_files", Mock())
    monkeypatch.setattr(loader, "import_region", Mock())
    return loader.import_region


def create_active_dataset(label, remaining_days=180):
    dataset = Dataset.objects.create(
        version="1",
        label=label,
        is_active=True,
        center_lat=48.3,
        center_lon=14.29,
        osrm_version=OSRM_VERSION,
    )
    today = timezone.localdate()
    dataset.feeds.create(
        index=0,
        operator_names=[],
        start_date=today - timedelta(days=300),
        end_date=today + timedelta(days=remaining_days),
    )
    dataset.directory.mkdir(parents=True)
    return dataset


def test_an_empty_database_gets_the_sample(import_region):
    loader.load_sample_region(print)

    assert import_region.call_args.kwargs["label"] == loader.compute_sample_label()


def test_a_current_sample_is_kept(import_region):
    create_active_dataset(loader.compute_sample_label())

    loader.load_sample_region(print)

    import_region.assert_not_called()


@pytest.mark.parametrize("remaining_days", [59, 0, -1])
def test_a_sample_near_or_past_its_end_is_replaced(import_region, remaining_days):
    create_active_dataset(loader.compute_sample_label(), remaining_days)

    loader.load_sample_region(print)

    import_region.assert_called_once()


def test_a_sample_from_other_sources_is_replaced(import_region):
    create_active_dataset("sample:0000000000000000")

    loader.load_sample_region(print)

    import_region.assert_called_once()


def test_a_sample_whose_files_were_deleted_is_replaced(import_region):
    shutil.rmtree(create_active_dataset(loader.compute_sample_label()).directory)

    loader.load_sample_region(print)

    import_region.assert_called_once()


@pytest.mark.parametrize("remaining_days", [180, -1])
def test_a_manually_imported_region_is_never_replaced(import_region, remaining_days):
    create_active_dataset("", remaining_days)

    loader.load_sample_region(print)

    import_region.assert_not_called()
