"""GET /departures with live data from a local feed server."""

import pytest

from tests.helpers.street_grid import get_grid_point
from tests.realtime.messages import (
    build_delay,
    build_efa_row,
    build_skip,
    build_trip_update,
    parse_unix_time,
)
from tests.region.builders import TRAM_ROUTE_TYPE, FeedBuilder

STATION_ID = "at:44:1"


@pytest.fixture
def line_region(activate_region):
    return activate_region(
        FeedBuilder().add_trip("A 08:00, B 08:10, C 08:20, D 08:30", trip_id="t")
    )


@pytest.fixture
def two_way_region(activate_region):
    """Line 1 leaves in both directions in the same minute."""
    feed = FeedBuilder()
    for platform, trip_id, destination in [(1, "west", "A"), (2, "east", "H")]:
        feed.add_stop(f"{STATION_ID}:0:{platform}", get_grid_point(0, 0))
        feed.add_trip(f"{STATION_ID}:0:{platform} 08:00, {destination} 08:20", trip_id=trip_id)
    return activate_region(feed)


def build_platform_row(platform, delay, key="1"):
    platform_id = f"{STATION_ID}:0:{platform}"
    return build_efa_row("08:00", delay, key=key, gid=STATION_ID, pointGid=platform_id)


def list_delays(rows):
    return [(row["tripId"], row["delaySec"]) for row in rows]


@pytest.mark.parametrize(
    ("delay", "status", "expected"),
    [
        (3, "delayed", "2026-10-13T08:03:00+02:00"),
        (0, "onTime", "2026-10-13T08:00:00+02:00"),
        (-1, "onTime", "2026-10-13T07:59:00+02:00"),
        (None, "onTime", None),
        (-9999, "cancelled", None),
    ],
)
def test_efa_delay_sets_status_and_time(
    line_region, feed_server, get_rows, delay, status, expected
):
    feed_server.efa_rows["A"] = [build_efa_row("08:00", delay)]

    [row] = get_rows()

    assert (row["tripId"], row["status"], row["expected"]) == ("t", status, expected)


def test_efa_query_selects_xml_with_live_data(line_region, feed_server, get_board):
    get_board()

    assert feed_server.efa_queries == [
        {
            "outputFormat": "XML",
            "type_dm": "stop",
            "name_dm": "A",
            "mode": "direct",
            "useRealtime": "1",
            "deleteAssignedStops_dm": "1",
            "limit": "40",
        }
    ]


def test_late_vehicle_is_listed_after_its_scheduled_time(
    activate_region, feed_server, get_rows, set_clock
):
    feed = FeedBuilder().add_trip("A 07:41, B 08:00", trip_id="late")
    activate_region(feed.add_trip("A 07:45, C 08:00", trip_id="punctual", line="2"))
    feed_server.efa_rows["A"] = [build_efa_row("07:41", 6)]
    set_clock("07:43")

    assert [(row["tripId"], row["expected"]) for row in get_rows()] == [
        ("punctual", None),
        ("late", "2026-10-13T07:47:00+02:00"),
    ]


def test_early_vehicle_leaves_the_board_early(line_region, feed_server, get_rows, set_clock):
    set_clock("07:59")
    feed_server.publish_entities(build_trip_update("t", delay=-120))

    assert get_rows() == []


def test_delay_carries_forward_with_its_observation_time(
    line_region, feed_server, get_rows, set_clock
):
    feed_server.efa_rows["B"] = [build_efa_row("08:10", 4, gid="B")]
    get_rows("B")
    set_clock("07:55:20")

    [earlier_row], [later_row] = get_rows("A"), get_rows("C")

    assert (earlier_row["delaySec"], earlier_row["observedAt"]) == (None, None)
    assert (later_row["delaySec"], later_row["observedAt"]) == (240, "2026-10-13T07:55:00+02:00")


def test_newer_source_wins_at_a_stop(line_region, feed_server, get_rows, set_clock):
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 2)]
    get_rows()
    set_clock("07:55:10")
    feed_server.publish_entities(build_trip_update("t", build_delay(1, 300)))

    assert list_delays(get_rows()) == [("t", 300)]


@pytest.mark.parametrize(
    ("attributes", "next_status"),
    [
        ({"realtimeTripStatus": "TRIP_CANCELLED"}, "cancelled"),
        ({"realtimeStatus": "DEPARTURE_CANCELLED"}, "onTime"),
    ],
)
def test_only_a_trip_cancellation_reaches_other_stations(
    line_region, feed_server, get_rows, attributes, next_status
):
    feed_server.efa_rows["A"] = [build_efa_row("08:00", **attributes)]

    assert [get_rows(stop_id)[0]["status"] for stop_id in "AB"] == ["cancelled", next_status]


def test_loop_line_has_two_delays_at_one_station(activate_region, feed_server, get_rows):
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10, A 08:20, C 08:30", trip_id="t"))
    feed_server.publish_entities(build_trip_update("t", build_delay(1, 0), build_delay(3, 600)))

    assert list_delays(get_rows()) == [("t", 0), ("t", 600)]


def test_efa_rows_of_a_loop_line_match_both_visits(activate_region, feed_server, get_rows):
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10, A 08:20, C 08:30", trip_id="t"))
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 0), build_efa_row("08:20", 10)]

    assert list_delays(get_rows()) == [("t", 0), ("t", 600)]


def test_efa_row_after_midnight_matches_the_previous_service_day(
    activate_region, feed_server, get_rows, set_clock
):
    activate_region(FeedBuilder().add_trip("A 24:45:30, B 24:55", trip_id="t"))
    feed_server.efa_rows["A"] = [build_efa_row("2026-10-14T00:45", 1)]
    set_clock("2026-10-14T00:30")

    assert list_delays(get_rows(last_date="2026-10-14")) == [("t", 60)]


def test_arriving_trip_does_not_compete_for_a_row(activate_region, feed_server, get_rows):
    feed = FeedBuilder().add_trip("B 07:50, A 08:00").add_trip("A 08:00, B 08:10", trip_id="t")
    activate_region(feed)
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 1)]

    assert list_delays(get_rows()) == [("t", 60)]


@pytest.mark.parametrize(
    ("relationship", "statuses"), [("CANCELED", ["cancelled"]), ("DELETED", [])]
)
def test_cancelled_trip_is_shown_and_deleted_trip_hidden(
    line_region, feed_server, get_rows, relationship, statuses
):
    feed_server.publish_entities(build_trip_update("t", schedule_relationship=relationship))

    assert [row["status"] for row in get_rows()] == statuses


def test_shortened_trip_does_not_depart_from_its_new_terminus(line_region, feed_server, get_rows):
    feed_server.publish_entities(build_trip_update("t", build_skip(3), build_skip(4)))

    statuses = [get_rows(stop_id)[0]["status"] for stop_id in "ABC"]

    assert statuses == ["onTime", "cancelled", "cancelled"]


def test_trip_update_older_than_90_seconds_is_not_live(line_region, feed_server, get_rows):
    timestamp = parse_unix_time("07:53:29")
    feed_server.publish_entities(build_trip_update("t", delay=60, timestamp=timestamp))

    assert list_delays(get_rows()) == [("t", None)]


def test_platform_id_distinguishes_two_directions(two_way_region, feed_server, get_rows):
    feed_server.efa_rows[STATION_ID] = [build_platform_row(2, 5)]

    assert list_delays(get_rows(STATION_ID)) == [("west", None), ("east", 300)]


def test_unknown_platform_matches_the_remaining_trip(two_way_region, feed_server, get_rows):
    feed_server.efa_rows[STATION_ID] = [build_platform_row(1, 1), build_platform_row(9, 5, key="2")]

    assert list_delays(get_rows(STATION_ID)) == [("west", 60), ("east", 300)]


def test_ambiguous_rows_replace_their_candidates(two_way_region, feed_server, get_rows):
    feed_server.efa_rows[STATION_ID] = [build_platform_row(8, 1), build_platform_row(9, 5, key="2")]

    assert list_delays(get_rows(STATION_ID)) == [(None, 60), (None, 300)]


def test_extra_vehicle_is_listed_once_in_its_line_colour(activate_region, feed_server, get_rows):
    feed = FeedBuilder().add_route("1", route_type=TRAM_ROUTE_TYPE, route_color="CC0000")
    activate_region(feed.add_trip("A 08:00, B 08:10", trip_id="t"))
    feed_server.efa_rows["A"] = [build_efa_row("07:57", 1)] * 2

    rows = get_rows()

    assert list_delays(rows) == [(None, 60), ("t", None)]
    assert (rows[0]["headsign"], rows[0]["color"]) == ("Süd", "#CC0000")


def test_filter_applies_to_extra_vehicles(line_region, feed_server, get_rows):
    feed_server.efa_rows["A"] = [build_efa_row("07:57", 1, line="E")]

    assert list_delays(get_rows(lines="1")) == [("t", None)]


def test_rows_of_a_neighbouring_station_are_ignored(line_region, feed_server, get_rows):
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 5, gid="B")]

    assert list_delays(get_rows()) == [("t", None)]


def test_feed_applies_only_to_its_own_timetables(activate_region, feed_server, get_rows, settings):
    rail = FeedBuilder("rail-2026", "Railways").add_trip("A 08:05, H 08:20", trip_id="t", line="S1")
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10", trip_id="t"), rail)
    settings.GTFS_REALTIME_FEEDS[0]["timetables"] = "rail-*"
    feed_server.publish_entities(build_trip_update("t", delay=60))

    assert [(row["line"], row["delaySec"]) for row in get_rows()] == [("1", None), ("S1", 60)]
