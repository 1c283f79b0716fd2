"""GET /departures without live data."""

from datetime import date

import pytest
from rest_framework.test import APIClient

from pendlo.planner.departures.selection import MAX_ROW_COUNT, MIN_ROW_COUNT
from tests.helpers.api import get_field_error
from tests.helpers.street_grid import get_grid_point
from tests.region.builders import RAIL_ROUTE_TYPE, TRAM_ROUTE_TYPE, FeedBuilder


def build_headway_feed(headway_minutes):
    feed = FeedBuilder()
    for minute in range(7 * 60, 11 * 60, headway_minutes):
        feed.add_trip(f"A {minute // 60:02}:{minute % 60:02}, B 12:00")
    return feed


def test_row_describes_the_scheduled_departure(activate_region, get_board):
    feed = FeedBuilder().add_stop("S", get_grid_point(0, 0), "Hauptplatz", platform_code="2")
    feed.add_route("1", route_type=TRAM_ROUTE_TYPE, route_color="CC0000", route_text_color="FFFFFF")
    activate_region(feed.add_trip("S 08:00, B 08:10", trip_id="first", trip_headsign="Auwiesen"))

    board = get_board("S")

    assert (board["stop"]["id"], board["stop"]["name"]) == ("S", "Hauptplatz")
    assert board["departures"][0] | {"id": None} == {
        "id": None,
        "stopId": "S",
        "tripId": "first",
        "line": "1",
        "vehicleKind": "tram",
        "color": "#CC0000",
        "textColor": "#FFFFFF",
        "headsign": "Auwiesen",
        "scheduled": "2026-10-13T08:00:00+02:00",
        "expected": None,
        "delaySec": None,
        "observedAt": None,
        "platform": "2",
        "status": "onTime",
        "isByArrangement": False,
        "alertText": None,
    }


@pytest.mark.parametrize(
    "expected", ["2027-03-28T08:00:00+02:00", "2027-10-31T08:00:00+01:00"], ids=["spring", "autumn"]
)
def test_clock_change_keeps_the_local_time(activate_region, get_board, expected):
    activate_region()

    assert get_board(time=f"{expected[:10]}T00:30")["departures"][0]["scheduled"] == expected


def test_trip_of_the_previous_service_day_is_listed(activate_region, get_board, set_clock):
    feed = FeedBuilder().add_service("friday", ["friday"])
    activate_region(feed.add_trip("A 24:45, B 24:55", service_id="friday"))
    set_clock("2026-10-17T00:30")

    assert get_board()["departures"][0]["scheduled"] == "2026-10-17T00:45:00+02:00"


def test_terminus_has_no_row(activate_region, get_board):
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10"))

    assert get_board("B")["departures"] == []


def test_forbidden_pickup_has_no_row(activate_region, get_board):
    restrictions = {"B": {"pickup_type": 1, "drop_off_type": 1}}
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10, C 08:20", stop_columns=restrictions))

    assert get_board("B")["departures"] == []


def test_pickup_by_arrangement_is_marked(activate_region, get_rows):
    activate_region(
        FeedBuilder().add_trip("A 08:00, B 08:10", stop_columns={"A": {"pickup_type": 2}})
    )

    assert [row["isByArrangement"] for row in get_rows()] == [True]


@pytest.mark.parametrize("stop_id", ["at:44:41164", "Pat:44:41164", "at:44:41164:0:0"])
def test_station_lists_the_departures_of_all_feeds(activate_region, get_rows, stop_id):
    point = get_grid_point(0, 0)
    city = (
        FeedBuilder().add_stop("at:44:41164:0:0", point).add_route("1", route_type=TRAM_ROUTE_TYPE)
    )
    city.add_trip("at:44:41164:0:0 08:05, A 08:20")
    rail = FeedBuilder("rail", "Railways").add_route("S1", route_type=RAIL_ROUTE_TYPE)
    rail.add_stop("Pat:44:41164", point, location_type=1)
    rail.add_stop("track-1", point, parent_station="Pat:44:41164")
    activate_region(city, rail.add_trip("track-1 08:00, H 08:10", line="S1"))

    assert [(row["stopId"], row["vehicleKind"]) for row in get_rows(stop_id)] == [
        ("at:44:41164", "rail"),
        ("at:44:41164", "tram"),
    ]


def test_departure_stays_listed_through_its_minute(activate_region, get_rows, set_clock):
    activate_region()

    set_clock("08:00:59")
    assert len(get_rows()) == 1
    set_clock("08:01:00")
    assert get_rows() == []


def test_board_lists_the_next_hour(activate_region, get_board):
    activate_region(build_headway_feed(2))

    times = [row["scheduled"][11:16] for row in get_board()["departures"]]

    assert (times[0], times[-1], len(times)) == ("07:56", "08:54", 30)


def test_busy_station_is_limited(activate_region, get_board):
    feed = build_headway_feed(1)
    for minute in range(60):
        feed.add_trip(f"A 08:{minute:02}, C 12:00", line="2")
    activate_region(feed)

    assert len(get_board()["departures"]) == MAX_ROW_COUNT


@pytest.mark.parametrize("line_filter", [{"vehicleKinds": "rail,tram"}, {"lines": "S1, S2"}])
def test_filter_reaches_past_a_full_board(activate_region, get_board, line_filter):
    feed = build_headway_feed(1).add_route("S1", route_type=RAIL_ROUTE_TYPE)
    activate_region(feed.add_trip("A 10:30, H 10:50", line="S1"))

    rows = get_board(**line_filter)["departures"]

    assert {row["line"] for row in rows} == {"S1"}
    assert rows[0]["scheduled"] == "2026-10-13T10:30:00+02:00"


def test_available_lines_ignore_the_filter(activate_region, get_board):
    activate_region(
        FeedBuilder().add_trip("A 08:00, B 08:10").add_trip("A 08:05, C 08:15", line="2")
    )

    assert get_board(lines="2")["availableLines"] == [
        {"line": "1", "vehicleKind": "bus"},
        {"line": "2", "vehicleKind": "bus"},
    ]


def test_quiet_station_lists_more_than_an_hour(activate_region, get_board):
    activate_region(build_headway_feed(30))

    assert len(get_board()["departures"]) == MIN_ROW_COUNT


def test_village_lists_the_first_bus_after_the_weekend(activate_region, get_board, set_clock):
    feed = FeedBuilder().add_service("school", ["monday", "friday"])
    activate_region(feed.add_trip("A 06:30, B 07:00", service_id="school"))
    set_clock("2026-10-16T12:00")

    assert get_board()["departures"][0]["scheduled"] == "2026-10-19T06:30:00+02:00"


def test_row_ids_are_unique_and_stable(activate_region, get_board, set_clock):
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10, A 08:20, C 08:30"))
    ids = [row["id"] for row in get_board()["departures"]]

    set_clock("08:05")

    assert len(set(ids)) == len(ids)
    assert [row["id"] for row in get_board()["departures"]][:-1] == ids[1:]


def test_expired_feed_leaves_the_other_rows_and_a_notice(activate_region, get_board):
    city = FeedBuilder(end_date=date(2026, 12, 31)).add_trip("A 08:00, B 08:10")
    regional = FeedBuilder("regional", "Regional Buses", end_date=date(2026, 12, 12))
    activate_region(city, regional.add_trip("A 08:05, C 08:30", line="200"))

    board = get_board(time="2026-12-14T07:00:00+01:00")

    assert {row["line"] for row in board["departures"]} == {"1"}
    assert board["notices"] == [{"operatorName": "Regional Buses"}]


@pytest.mark.parametrize("time", ["2000-01-01T00:00:00Z", "2099-12-31T23:59:59Z"])
def test_date_outside_the_timetable_has_only_a_notice(activate_region, get_board, time):
    activate_region()

    board = get_board(time=time)

    assert (board["departures"], board["notices"]) == ([], [{"operatorName": "City Transit"}])


def test_unknown_stop_is_not_found(activate_region, request_api):
    activate_region()

    assert request_api("/departures", {"stopId": "at:44:1"}).status_code == 404


@pytest.mark.parametrize(
    ("parameters", "field"),
    [
        ({}, "stopId"),
        ({"stopId": "A\0"}, "stopId"),
        ({"stopId": "A" * 201}, "stopId"),
        ({"stopId": "A", "vehicleKinds": "ship"}, "vehicleKinds"),
        ({"stopId": "A", "time": "tomorrow"}, "time"),
        ({"stopId": "A", "time": "9999-12-31T23:59:59Z"}, "time"),
    ],
)
def test_invalid_parameter_is_named(request_api, parameters, field):
    response = request_api("/departures", parameters)

    assert get_field_error(response) == (400, field)


def test_board_requires_sign_in(db):
    assert APIClient().get("/departures", {"stopId": "A"}).status_code == 401
