"""Feeds as publishers and spreadsheets save them."""

import csv
import io
import re
import unicodedata

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from pendlo.region.errors import RegionImportError
from tests.helpers.street_grid import GRID_CENTER
from tests.region.builders import FeedBuilder
from tests.region.gtfs.readers import assert_consistent, convert_to_lists, merge_files


def create_files(stop_name="Mühlkreisbahnhof"):
    feed = FeedBuilder().add_stop("A", GRID_CENTER, stop_name)
    feed.add_trip("A 07:05, B 07:15, C 24:10", trip_id="first", trip_headsign="Universität")
    feed.add_shape("unused", [GRID_CENTER, GRID_CENTER])
    feed.add_transfer("B", "B", 2, min_transfer_time=300)
    feed.add_row("calendar_dates.txt", service_id="daily", date="20261225", exception_type=2)
    feed.add_row(
        "frequencies.txt",
        trip_id="first",
        start_time="07:00:00",
        end_time="08:00:00",
        headway_secs=1800,
    )
    return feed.render_files()


def rewrite_rows(text, transform=lambda row: row, **dialect):
    output = io.StringIO()
    csv.writer(output, **dialect).writerows(map(transform, csv.reader(io.StringIO(text))))
    return output.getvalue()


def reverse_data_rows(text):
    header, *rows = text.splitlines()
    return "\n".join([header, *reversed(rows)])


ACCEPTED_VARIANTS = {
    "byte-order mark": lambda text: "\ufeff" + text,
    "CRLF": lambda text: text.replace("\n", "\r\n"),
    "no final newline": str.rstrip,
    "blank rows": lambda text: "\n" + text.replace("\n", "\n\n"),
    "rows of commas": lambda text: ",,\r\n" + text + ",,\n  \n",
    "spaces": lambda text: text.replace(",", " , "),
    "no-break spaces": lambda text: text.replace(",", "\xa0,"),
    "quoted values": lambda text: "\ufeff" + rewrite_rows(text, quoting=csv.QUOTE_ALL),
    "reversed columns": lambda text: rewrite_rows(text, lambda row: row[::-1]),
    "empty extra columns": lambda text: rewrite_rows(text, lambda row: [*row, "", ""]),
    "reversed rows": reverse_data_rows,
    "repeated row": lambda text: text + text.splitlines()[-1],
    "upper-case header": lambda text: re.sub(r".*", lambda line: line[0].upper(), text, count=1),
    "decomposed umlauts": lambda text: unicodedata.normalize("NFD", text),
    "one-digit hour": lambda text: text.replace(",07:", ",7:"),
    "space before a quote": lambda text: text.replace(",Universität", ', "Universität"'),
}
REJECTED_VARIANTS = {
    "semicolons": (lambda text: text.replace(",", ";"), "row 1: expected commas"),
    "tabs": (lambda text: text.replace(",", "\t"), "row 1: expected commas"),
    "Windows-1252": (lambda text: text.encode("cp1252"), "row 2: the text is not UTF-8"),
    "UTF-16": (lambda text: text.encode("utf-16"), "row 1: the text is not UTF-8"),
    "CR": (lambda text: text.replace("\n", "\r"), "row 1: lines end with CR"),
    "title row": (lambda text: "Stops 2026\n" + text, "row 1: the header 'stops 2026' lacks"),
    "repeated column": (lambda text: "stop_id," + text, "row 1: the column 'stop_id' appears 2"),
    "unquoted comma": (lambda text: text.replace("B,B", "B,B, Nord"), "row 3: has 5 values"),
    "unclosed quote": (lambda text: text.replace("B,B", 'B,"B'), "row 3: a quote is never closed"),
    "stray quotes": (lambda text: text.replace("B,B", 'B,"B" Nord'), "row 3: a quote must enclose"),
    "decimal comma": (lambda text: text.replace("48.3,", '"48,3",'), "row 2: stop_lat is '48,3'"),
    "NaN": (lambda text: text.replace("48.3,", "NaN,"), "row 2: stop_lat is 'NaN'"),
    "NUL": (lambda text: text.replace("B,B", "B,B\0"), "row 3: stop_name is 'B\\x00'"),
}


@pytest.fixture(scope="module")
def expected_timetable():
    return convert_to_lists(merge_files(create_files()).timetable)


@pytest.mark.parametrize("variant", ACCEPTED_VARIANTS)
def test_variant_gives_the_clean_timetable(variant, expected_timetable):
    files = {name: ACCEPTED_VARIANTS[variant](text) for name, text in create_files().items()}

    assert convert_to_lists(merge_files(files).timetable) == expected_timetable


@pytest.mark.parametrize("variant", REJECTED_VARIANTS)
def test_variant_is_rejected_with_file_row_and_cause(variant):
    transform, expected_message = REJECTED_VARIANTS[variant]
    files = create_files()
    files["stops.txt"] = transform(files["stops.txt"])

    with pytest.raises(RegionImportError, match=re.escape(f"stops.txt, {expected_message}")):
        merge_files(files)


def test_row_number_counts_blank_rows():
    files = create_files()
    files["stops.txt"] = "\n" + files["stops.txt"].replace("\nB,B", "\n\n,B")

    with pytest.raises(RegionImportError, match="row 5: stop_id is empty"):
        merge_files(files)


def test_files_may_sit_in_a_subdirectory(expected_timetable):
    files = {f"GTFS 2026/{name}": text for name, text in create_files().items()}
    files["__MACOSX/GTFS 2026/._stop_times.txt"] = b"\0\5"

    assert convert_to_lists(merge_files(files).timetable) == expected_timetable


@pytest.mark.parametrize("content", ["", "\ufeff", "\r\n"])
def test_optional_file_may_be_empty(content, expected_timetable):
    files = create_files() | {"feed_info.txt": content, "shapes.txt": content}

    assert convert_to_lists(merge_files(files).timetable) == expected_timetable


def test_no_break_space_in_a_name_is_read_as_a_space():
    timetable = merge_files(create_files("Linz\N{NO-BREAK SPACE}Hbf")).timetable

    assert timetable.stations.name[0] == "Linz Hbf"


@settings(max_examples=30)
@given(st.text("aß ,;\"'\n{}\\|€", min_size=1).map(str.strip).filter(bool))
def test_any_stop_name_is_read_as_written(stop_name):
    assert merge_files(create_files(stop_name)).timetable.stations.name[0] == stop_name


@settings(max_examples=150)
@given(st.data())
def test_corrupted_feed_gives_a_consistent_timetable_or_a_message(data):
    files = {name: text.encode() for name, text in create_files().items()}
    file_name = data.draw(st.sampled_from(sorted(files)))
    content = files[file_name]
    start = data.draw(st.integers(0, len(content)))
    end = start + data.draw(st.integers(0, 12))
    fragments = [b"", b",", b'"', b"\n", b"\r", b"-", b"9", b"99999999999", b"inf", b"{0}"]
    replacement = data.draw(st.sampled_from(fragments) | st.binary(max_size=4))
    files[file_name] = content[:start] + replacement + content[end:]

    try:
        timetable = merge_files(files).timetable
    except RegionImportError as error:
        message = str(error)
    else:
        assert_consistent(timetable)
        return
    assert message.startswith("city.zip")
