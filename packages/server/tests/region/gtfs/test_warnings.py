"""Faults that the import works around, and names in a warning."""

from datetime import date

import pytest

from tests.region.builders import FeedBuilder, merge_builders
from tests.region.gtfs.readers import merge_files


def create_feed(**arguments):
    return FeedBuilder(**arguments).add_trip("A 08:00, B 08:10", trip_id="first")


def add_publisher(feed, name, url="https://publisher.example"):
    return feed.add_row("feed_info.txt", feed_publisher_name=name, feed_publisher_url=url)


def test_clean_feed_has_no_warning():
    assert merge_builders(add_publisher(create_feed(), "Verbund")).warnings == []


@pytest.mark.parametrize(
    ("file_name", "columns", "expected_cause"),
    [
        ("routes.txt", {"route_color": "red"}, "route_color 'red' is ignored; expected six hex"),
        # A spreadsheet takes 008000 and 12E345 for numbers.
        ("routes.txt", {"route_color": "8000"}, "route_color '8000' is ignored"),
        ("routes.txt", {"route_text_color": "1.2E+346"}, "route_text_color '1.2E+346' is ignored"),
        (
            "agency.txt",
            {"agency_timezone": "America/Los_Angeles"},
            "agency_timezone is America/Los_Angeles, but its times are read as Europe/Vienna.",
        ),
        ("trips.txt", {"shape_id": "X"}, "shapes.txt has no line for shape_id 'X'"),
        ("stops.txt", {"stop_lat": 0, "stop_lon": 0}, "stop_lat and stop_lon are 0, so stop 'A'"),
    ],
)
def test_faulty_value_is_named(file_name, columns, expected_cause):
    feed = create_feed()
    feed.rows[file_name][0].update(columns)

    [warning] = merge_builders(feed).warnings

    assert warning.startswith(f"city.gtfs.zip, {file_name}, row 2: {expected_cause}")


def test_repeated_fault_gives_one_warning_with_the_row_count():
    feed = create_feed().add_route("2", route_color="red").add_route("3", route_color="blue")

    [warning] = merge_builders(feed).warnings

    assert "row 3: route_color 'red'" in warning
    assert warning.endswith("Affected rows: 2.")


def test_footer_row_in_feed_info_is_no_publisher():
    feed = add_publisher(add_publisher(create_feed(), "Verbund"), "Total", url="")

    merged = merge_builders(feed)

    assert merged.feeds[0].publisher_name == "Verbund"
    assert merged.warnings == [
        "city.gtfs.zip, feed_info.txt, row 3: "
        "the row is ignored: a further row needs feed_publisher_url."
    ]


def test_merged_feed_keeps_each_publisher():
    feed = add_publisher(add_publisher(create_feed(), "Verbund"), "Bahn")

    assert merge_builders(feed).feeds[0].publisher_name == "Verbund, Bahn"


def test_holiday_of_a_mistyped_service_is_named():
    feed = create_feed()
    feed.add_row("calendar_dates.txt", service_id="Daily", date="20261225", exception_type=2)

    assert merge_builders(feed).warnings == [
        "city.gtfs.zip, calendar_dates.txt, row 2: "
        "the row has no effect: no trip has service_id 'Daily'."
    ]


def test_empty_frequency_period_is_named():
    feed = create_feed().add_row(
        "frequencies.txt",
        trip_id="first",
        start_time="8:00:00",
        end_time="8:00:00",
        headway_secs=60,
    )

    assert merge_builders(feed).warnings == [
        "city.gtfs.zip, frequencies.txt, row 2: the row is ignored: end_time equals start_time."
    ]


def test_trip_with_one_stop_is_dropped():
    merged = merge_builders(create_feed().add_trip("C 09:00", trip_id="one"))

    assert merged.timetable.trips.gtfs_id.tolist() == ["first"]
    assert merged.warnings == [
        "city.gtfs.zip, trips.txt, row 3: trip 'one' is ignored: it has fewer than two stop times."
    ]


@pytest.mark.parametrize("name", ["transfers.csv", "transfers.txt.txt", "transfers (1).txt"])
def test_misnamed_optional_file_is_named(name):
    merged = merge_files(create_feed().render_files() | {name: "transfer_type\n"})

    assert merged.warnings == [
        f"city.zip, {name}: the file is ignored; expected the name transfers.txt."
    ]


def test_feed_that_starts_after_the_reference_date_is_named():
    merged = merge_builders(create_feed(start_date=date(2026, 12, 13)))

    assert merged.warnings == ["city.gtfs.zip: is not valid before 2026-12-13."]
