"""Feeds that are rejected."""

import re
from datetime import date

import pytest

from pendlo.region.errors import RegionImportError
from pendlo.region.gtfs import archive
from pendlo.region.gtfs.merge import merge_feeds
from pendlo.routing.geometry import Point
from tests.helpers.street_grid import GRID_CENTER
from tests.region.builders import BOUNDARY, REFERENCE_DATE, FeedBuilder, merge_builders
from tests.region.gtfs.readers import merge_files


def create_feed(**arguments):
    return FeedBuilder(**arguments).add_trip("A 08:00, B 08:10", trip_id="first")


def expect_rejection(message):
    return pytest.raises(RegionImportError, match=re.escape(message))


@pytest.mark.parametrize(
    ("file_name", "columns", "expected_cause"),
    [
        ("stop_times.txt", {"stop_id": "X"}, "stop_id 'X' is not defined in stops.txt"),
        ("stop_times.txt", {"trip_id": "X"}, "trip_id 'X' is not defined in trips.txt"),
        ("stop_times.txt", {"arrival_time": "8:61:00"}, "arrival_time is '8:61:00'; expected a"),
        ("stop_times.txt", {"arrival_time": "8:10 AM"}, "arrival_time is '8:10 AM'"),
        ("stop_times.txt", {"arrival_time": "00:10:00"}, "arrival_time is before the previous"),
        ("stop_times.txt", {"departure_time": "08:09:00"}, "departure_time is before arrival_time"),
        ("stop_times.txt", {"arrival_time": "", "departure_time": ""}, "the first and last stop"),
        ("stop_times.txt", {"stop_sequence": 1}, "an earlier row has the same trip_id 'first' and"),
        ("stop_times.txt", {"pickup_type": 4}, "pickup_type is '4'; expected an integer from 0"),
        ("stops.txt", {"stop_lat": ""}, "stop_lat is empty"),
        ("stops.txt", {"stop_lat": 148.3}, "stop_lat is '148.3'"),
        ("stops.txt", {"stop_id": "A"}, "an earlier row has the same stop_id 'A'"),
        ("trips.txt", {"route_id": "X"}, "route_id 'X' is not defined in routes.txt"),
        ("trips.txt", {"service_id": "X"}, "service_id 'X' is not defined in calendar.txt"),
        ("calendar.txt", {"end_date": "31.12.2026"}, "end_date is '31.12.2026'; expected a date"),
        ("calendar.txt", {"end_date": "20260231"}, "end_date is '20260231'"),
        ("calendar.txt", {"end_date": "20250101"}, "end_date 2025-01-01 is before start_date"),
    ],
)
def test_faulty_row_is_named(file_name, columns, expected_cause):
    feed = create_feed()
    feed.rows[file_name][-1].update(columns)
    row = len(feed.rows[file_name]) + 1

    with expect_rejection(f"city.gtfs.zip, {file_name}, row {row}: {expected_cause}"):
        merge_builders(feed)


@pytest.mark.parametrize(
    "file_name", ["agency.txt", "stops.txt", "routes.txt", "trips.txt", "stop_times.txt"]
)
def test_missing_file_is_named(file_name):
    feed = create_feed()
    del feed.rows[file_name]

    with expect_rejection(f"{file_name}: the file is missing or empty"):
        merge_builders(feed)


def test_feed_needs_a_calendar():
    feed = create_feed()
    del feed.rows["calendar.txt"]

    with expect_rejection("neither calendar.txt nor calendar_dates.txt"):
        merge_builders(feed)


def test_trip_cannot_call_at_a_station():
    feed = FeedBuilder().add_stop("A", GRID_CENTER, location_type=1).add_trip("A 08:00, B 08:10")

    with expect_rejection("row 2: stop_id 'A' is not a stop or platform"):
        merge_builders(feed)


def test_expired_feed_is_rejected():
    with expect_rejection("city.gtfs.zip: expired on 2026-10-12, before the reference date"):
        merge_builders(create_feed(end_date=date(2026, 10, 12)))


def test_feed_is_accepted_on_its_last_day():
    assert merge_builders(create_feed(end_date=REFERENCE_DATE)).feeds[0].trip_count == 1


def test_feed_of_another_region_is_rejected():
    feed = FeedBuilder().add_stop("A", Point(45.5, -122.6)).add_stop("B", Point(45.6, -122.6))

    with expect_rejection("no trip runs inside or near the boundary"):
        merge_builders(feed.add_trip("A 08:00, B 08:10"))


def test_feed_names_must_differ():
    with expect_rejection("2 feeds are named 'city'"):
        merge_builders(create_feed(), create_feed())


def test_truncated_download_is_rejected(tmp_path):
    path = create_feed().write_file(tmp_path)
    path.write_bytes(path.read_bytes()[:-100])

    with expect_rejection("city.gtfs.zip: cannot be read as a zip archive"):
        merge_feeds([path], BOUNDARY, REFERENCE_DATE)


def test_damaged_member_is_rejected(tmp_path):
    path = create_feed().write_file(tmp_path)
    content = path.read_bytes()
    data_start = content.index(b"agency.txt") + len("agency.txt")
    path.write_bytes(content[:data_start] + bytes(8) + content[data_start + 8 :])

    with expect_rejection("agency.txt: cannot be extracted"):
        merge_feeds([path], BOUNDARY, REFERENCE_DATE)


def test_archive_with_two_feeds_is_rejected():
    files = create_feed().render_files()

    with expect_rejection("holds several feeds (2026/, 2027/)"):
        merge_files({f"{year}/{name}": files[name] for year in (2026, 2027) for name in files})


def test_archive_over_the_size_limit_is_rejected(monkeypatch):
    monkeypatch.setattr(archive, "MAX_UNCOMPRESSED_BYTES", archive.MEBIBYTE)

    with expect_rejection("extracts to 2 MiB; the limit is 1 MiB"):
        merge_files(create_feed().render_files() | {"shapes.txt": bytes(2 * archive.MEBIBYTE)})


def test_member_over_the_compression_limit_is_rejected():
    with expect_rejection("shapes.txt: the compression ratio exceeds"):
        merge_files(create_feed().render_files() | {"shapes.txt": bytes(17 * archive.MEBIBYTE)})
