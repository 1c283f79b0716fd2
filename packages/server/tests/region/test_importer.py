"""The import_region command: the switch, failures, pruning and locking."""

import io
import os
import signal
import subprocess
import sys
from datetime import date
from pathlib import Path
from urllib.parse import urlsplit

import psycopg
import pytest
import shapely
from django.core.management import CommandError, call_command
from django.db import connection

from pendlo.region import importer
from pendlo.region.active import clear_region_cache, get_active_region
from pendlo.region.dataset_storage import IMPORT_LOCK_ID
from pendlo.region.models import Dataset
from tests.helpers.osm_files import OsmBuilder
from tests.helpers.street_grid import GRID_CENTER, create_street_grid, get_grid_point
from tests.region.builders import BOUNDARY, REFERENCE_DATE, FeedBuilder

pytestmark = pytest.mark.django_db


@pytest.fixture
def build_arguments(tmp_path):
    osm_path = create_street_grid(radius_meters=500).write_file(tmp_path / "streets.osm.pbf")
    boundary_path = tmp_path / "boundary.geojson"
    boundary_path.write_text(shapely.to_geojson(BOUNDARY))

    def build_for_feed(**feed_arguments):
        feed = FeedBuilder(**feed_arguments).add_trip("A 08:00, B 08:10")
        return [
            "import_region",
            f"--gtfs={feed.write_file(tmp_path)}",
            f"--osm={osm_path}",
            f"--boundary={boundary_path}",
            f"--reference-date={REFERENCE_DATE}",
        ]

    return build_for_feed


def run_command(*arguments):
    output = io.StringIO()
    call_command(*arguments, stdout=output)
    return output.getvalue()


def list_stored_versions(settings):
    return {path.name for path in settings.DATASET_DIRECTORY.iterdir()}


def get_test_database_url():
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


def assert_only_dataset(region, settings):
    clear_region_cache()
    assert get_active_region().version == region.version
    assert Dataset.objects.count() == 1
    assert list_stored_versions(settings) == {region.version}


def test_import_activates_the_dataset(build_arguments):
    run_command(*build_arguments())

    assert get_active_region().timetable.stations.id.tolist() == ["A", "B"]


def test_import_prints_a_summary(build_arguments):
    output = run_command(*build_arguments())

    assert "city: 2026-01-01 to 2027-12-31, trips: 1, operators: 1" in output


def test_import_prints_the_warnings(build_arguments):
    output = run_command(*build_arguments(start_date=date(2026, 12, 13)))

    assert "Warning: city.gtfs.zip: is not valid before 2026-12-13." in output


def test_center_option_sets_the_center(build_arguments):
    run_command(*build_arguments(), "--center=48.2,14.1")

    assert get_active_region().center == (48.2, 14.1)


def test_credit_option_follows_the_derived_credits(build_arguments):
    run_command(*build_arguments(), "--credit=Statistik Austria")

    assert get_active_region().dataset.credits == [
        "Datenquelle: City Transit",
        importer.OSM_CREDIT,
        "Statistik Austria",
    ]


def test_import_keeps_the_replaced_dataset_and_prunes_older_ones(
    build_arguments, activate_region, settings
):
    activate_region()
    replaced_version = activate_region().version
    (settings.DATASET_DIRECTORY / "backups").mkdir()

    run_command(*build_arguments())

    expected_versions = {replaced_version, get_active_region().version}
    assert set(Dataset.objects.values_list("version", flat=True)) == expected_versions
    assert list_stored_versions(settings) == expected_versions | {"backups"}


def test_expired_feed_leaves_the_previous_dataset(build_arguments, activate_region, settings):
    region = activate_region()

    with pytest.raises(CommandError, match=r"city\.gtfs\.zip: expired on 2026-06-30"):
        run_command(*build_arguments(end_date=date(2026, 6, 30)))

    assert_only_dataset(region, settings)


def test_broken_osm_file_leaves_the_previous_dataset(
    build_arguments, activate_region, settings, tmp_path
):
    region = activate_region()
    (tmp_path / "streets.osm.pbf").write_text("404 Not Found")

    with pytest.raises(CommandError, match=r"streets\.osm\.pbf"):
        run_command(*build_arguments())

    assert_only_dataset(region, settings)


def test_failed_car_profile_leaves_the_previous_dataset(
    build_arguments, activate_region, settings, tmp_path
):
    region = activate_region()
    footway = OsmBuilder()
    footway.add_way([GRID_CENTER, get_grid_point(100, 0)], {"highway": "footway"})
    footway.write_file(tmp_path / "footway.osm")
    arguments = [argument for argument in build_arguments() if not argument.startswith("--osm")]

    with pytest.raises(CommandError, match="profile car"):
        run_command(*arguments, f"--osm={tmp_path / 'footway.osm'}")

    assert_only_dataset(region, settings)


def test_failure_during_the_switch_leaves_the_previous_dataset(
    build_arguments, activate_region, settings, monkeypatch
):
    def fail_loading(*_arguments):
        raise OSError("No space left on device")

    region = activate_region()
    monkeypatch.setattr(importer, "load_search_rows", fail_loading)

    with pytest.raises(CommandError, match="No space left on device"):
        run_command(*build_arguments())

    assert_only_dataset(region, settings)


@pytest.mark.parametrize(
    ("argument", "expected_message"),
    [
        ("--gtfs=absent.zip", "absent.zip: no such file"),
        ("--center=48.2,16.4", "is outside the boundary"),
        ("--reference-date=13.10.2026", "--reference-date: invalid"),
    ],
)
def test_invalid_argument_is_named(build_arguments, argument, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        run_command(*build_arguments(), argument)


def test_concurrent_import_is_refused(build_arguments):
    with psycopg.connect(get_test_database_url()) as other_connection:
        other_connection.execute("SELECT pg_advisory_xact_lock(%s)", [IMPORT_LOCK_ID])

        with pytest.raises(CommandError, match="Another import is running"):
            run_command(*build_arguments())


@pytest.mark.django_db(transaction=True)
def test_killed_import_leaves_the_previous_dataset_and_the_next_one_cleans_up(
    build_arguments, activate_region, settings
):
    previous_version = activate_region().version
    environment = os.environ | {
        "DATABASE_URL": get_test_database_url(),
        "DATASET_DIRECTORY": str(settings.DATASET_DIRECTORY),
        "DJANGO_SETTINGS_MODULE": "dev.settings",
    }
    with subprocess.Popen(
        [sys.executable, Path(__file__).parents[2] / "manage.py", *build_arguments()],
        env=environment,
        stdout=subprocess.PIPE,
        text=True,
        start_new_session=True,
    ) as process:
        assert "Reading timetables" in process.stdout.readline()
        os.killpg(process.pid, signal.SIGKILL)
    clear_region_cache()
    assert get_active_region().version == previous_version
    assert len(list_stored_versions(settings)) == 2

    run_command(*build_arguments())

    assert list_stored_versions(settings) == {previous_version, get_active_region().version}
