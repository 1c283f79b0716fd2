"""Parsing of EFA responses."""

import contextlib
import re

import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from pendlo.realtime.alerts import Alert
from pendlo.realtime.efa.html_text import convert_html_to_text
from pendlo.realtime.efa.matching import match_rows
from pendlo.realtime.efa.parser import MAX_ROW_COUNT, parse_board
from pendlo.realtime.errors import FeedError
from tests.realtime.messages import (
    build_efa_response,
    build_efa_row,
    build_info_list,
    parse_unix_time,
)
from tests.region.builders import FeedBuilder, build_timetable

NOW = parse_unix_time("07:55")
VALID_RESPONSE = build_efa_response(
    build_efa_row("08:00", 3, countdown=8, info_lists=build_info_list("Detour", "<p>Text</p>")),
    now="07:55",
)


def parse_row(row, now="07:55"):
    [parsed] = parse_board(build_efa_response(row, now=now), parse_unix_time(now)).rows
    return parsed


def test_row_has_its_station_line_and_time():
    row = parse_row(build_efa_row("08:00", line="45a", gid="S", pointGid="S:0:2", platform="B"))

    assert (row.station_id, row.platform_id, row.platform_code) == ("S", "S:0:2", "B")
    assert (row.line_name, row.headsign, row.vehicle_kind) == ("45a", "Süd", "tram")
    assert row.scheduled == parse_unix_time("08:00")


def test_platform_label_zero_means_none():
    assert parse_row(build_efa_row("08:00", platform="0")).platform_code == ""


@pytest.mark.parametrize(
    ("minutes", "expected_seconds"), [(None, None), (0, 0), (3, 180), (-1, -60), (10**12, None)]
)
def test_delay_is_converted_to_seconds(minutes, expected_seconds):
    assert parse_row(build_efa_row("08:00", minutes)).delay_seconds == expected_seconds


@pytest.mark.parametrize(
    ("attributes", "is_trip_cancelled"),
    [
        ({"delay": -9999, "realtimeTripStatus": "MONITORED"}, False),
        ({"delay": 0, "realtimeStatus": "DEPARTURE_CANCELLED"}, False),
        ({"realtimeTripStatus": "MONITORED|TRIP_CANCELLED"}, True),
    ],
)
def test_cancellation_is_recognised(attributes, is_trip_cancelled):
    row = parse_row(build_efa_row("08:00", **attributes))

    assert (row.is_cancelled, row.delay_seconds) == (True, None)
    assert row.is_trip_cancelled == is_trip_cancelled


@pytest.mark.parametrize(
    ("now", "countdown", "expected"),
    [
        ("2026-10-25T02:10+02:00", 20, "2026-10-25T02:30+02:00"),
        ("2026-10-25T02:10+02:00", 80, "2026-10-25T02:30+01:00"),
        ("2026-10-25T02:10+01:00", 20, "2026-10-25T02:30+01:00"),
    ],
)
def test_countdown_resolves_the_repeated_hour(now, countdown, expected):
    row = parse_row(build_efa_row("2026-10-25T02:30", countdown=countdown), now)

    assert row.scheduled == parse_unix_time(expected)


def test_alerts_are_split_into_those_of_the_line_and_of_the_stop():
    info_lists = build_info_list("Detour", "<p>Via Hafen</p>")
    info_lists += build_info_list("Stop moved", tag="itdStopInfoList")

    row = parse_row(build_efa_row("08:00", info_lists=info_lists))

    assert row.trip_alerts == (Alert("Detour", "Via Hafen"),)
    assert row.stop_alerts == (Alert("Stop moved", ""),)


def test_network_banner_belongs_to_no_row():
    body = build_efa_response(build_efa_row("08:00"), root_info_lists=build_info_list("New fares"))

    assert parse_board(body, NOW).rows[0].trip_alerts == ()


def test_html_becomes_plain_lines():
    html = "<p><b>Ab&nbsp;Montag</b><br/>Ontlstra&szlig;e</p>\n<script>x()</script><p>a\n b</p>"

    assert convert_html_to_text(html) == "Ab Montag\nOntlstraße\na b"


def test_unknown_stop_has_no_rows():
    assert parse_board(build_efa_response(state="notidentified"), NOW).rows == []


@pytest.mark.parametrize(
    "body",
    [
        b"",
        b"<html><body>Maintenance</body></html>",
        VALID_RESPONSE[:-40],
        VALID_RESPONSE.replace(b'month="10"', b'month="13"'),
        VALID_RESPONSE.replace(b"UTF-8", b"unknown"),
        b'<!DOCTYPE r [<!ENTITY a "aaaa">]><itdRequest now="&a;"/>',
        build_efa_response(*[build_efa_row("08:00")] * (MAX_ROW_COUNT + 1), now="07:55"),
    ],
    ids=["empty", "html", "truncated", "date", "encoding", "entity", "row_count"],
)
def test_malformed_response_is_a_feed_error(body):
    with pytest.raises(FeedError):
        parse_board(body, NOW)


@given(body=st.binary())
def test_arbitrary_bytes_are_a_feed_error(body):
    with pytest.raises(FeedError):
        parse_board(body, NOW)


@pytest.fixture(scope="module")
def timetable():
    return build_timetable(FeedBuilder().add_trip("A 08:00, B 08:10"))


@given(
    attribute=st.sampled_from(re.findall(rb'\w+="[^"]*"', VALID_RESPONSE)),
    value=st.none() | st.text() | st.integers().map(str) | st.datetimes().map(str),
)
@example(attribute=b'year="2026"', value="9999")
@example(attribute=b'countdown="8"', value="9" * 400)
@example(attribute=b'now="2026-10-13T07:55:00"', value="0001-01-01T00:00:00")
def test_changed_attribute_is_a_feed_error_or_one_departure(timetable, attribute, value):
    replacement = b"" if value is None else attribute.split(b'"')[0] + f'"{value}"'.encode()

    with contextlib.suppress(FeedError):
        board = parse_board(VALID_RESPONSE.replace(attribute, replacement), NOW)
        snapshot = match_rows(timetable, 0, board.rows, NOW)
        assert len(snapshot.trips) + len(snapshot.unmatched_departures) <= 1


@given(html=st.lists(st.sampled_from(["<", ">", "![", "p", "/", "&", "#", "!--", " ", "x"])))
@example(html=["<![<"])
def test_broken_html_does_not_fail_the_board(html):
    row = parse_row(build_efa_row("08:00", info_lists=build_info_list("Detour", "".join(html))))

    assert [alert.title for alert in row.trip_alerts] == ["Detour"]
