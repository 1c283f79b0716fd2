"""Which departures and legs an alert applies to."""

import pytest

from tests.realtime.messages import (
    build_alert,
    build_efa_row,
    build_feed_message,
    build_info_list,
    parse_unix_time,
)
from tests.region.builders import TRAM_ROUTE_TYPE, FeedBuilder

DEPARTURE_TIME = parse_unix_time("08:00")


@pytest.fixture(autouse=True)
def region(activate_region):
    feed = FeedBuilder().add_agency("2", "Tramways")
    feed.add_route("T", agency_id="2", route_type=TRAM_ROUTE_TYPE)
    feed.add_trip("A 08:00, B 08:10, C 08:20", trip_id="outbound", direction_id=0)
    feed.add_trip("A 08:01, H 08:30", trip_id="inbound", direction_id=1)
    return activate_region(feed.add_trip("A 08:02, G 08:30", trip_id="tram", line="T"))


@pytest.mark.parametrize(
    ("entities", "expected_trip_ids"),
    [
        ([{"route_id": "1"}], ["outbound", "inbound"]),
        ([{"route_id": "1", "direction_id": 0}], ["outbound"]),
        ([{"agency_id": "2"}], ["tram"]),
        ([{"route_type": TRAM_ROUTE_TYPE}], ["tram"]),
        ([{"trip": {"trip_id": "inbound"}}], ["inbound"]),
        ([{"trip": {"trip_id": "inbound", "start_date": "20261014"}}], []),
        ([{"stop_id": "A"}], ["outbound", "inbound", "tram"]),
        ([{"route_id": "T", "stop_id": "A"}], ["tram"]),
        ([{"route_id": "1", "stop_id": "B"}], []),
        ([{"route_id": "unknown", "stop_id": "A"}], []),
        ([{"route_id": "T"}, {"trip": {"trip_id": "outbound"}}], ["outbound", "tram"]),
        ([{}], []),
    ],
)
def test_fields_combine_with_and_and_entities_with_or(
    feed_server, get_rows, entities, expected_trip_ids
):
    feed_server.publish_entities(build_alert(*entities))

    assert [row["tripId"] for row in get_rows() if row["alertText"]] == expected_trip_ids


@pytest.mark.parametrize(
    ("period", "expected_text"),
    [
        ({"start": DEPARTURE_TIME}, "Detour"),
        ({"start": DEPARTURE_TIME + 1}, None),
        ({"end": DEPARTURE_TIME + 1}, "Detour"),
        ({"end": DEPARTURE_TIME}, None),
    ],
)
def test_period_includes_its_start_and_excludes_its_end(
    feed_server, get_rows, period, expected_text
):
    feed_server.publish_entities(build_alert({"route_id": "1"}, periods=[period]))

    assert get_rows()[0]["alertText"] == expected_text


@pytest.mark.parametrize(
    ("titles", "language", "expected_title"),
    [
        ({"en": "Detour", "de-AT": "Umleitung"}, "de", "Umleitung"),
        ({"de": "Umleitung", "en": "Detour"}, "en-GB,en;q=0.9", "Detour"),
        ({"en": "Detour", "": "Umleitung"}, "de", "Umleitung"),
        ({"cs": "Objížďka", "en": "Detour"}, "de", "Detour"),
        ({"cs": "Objížďka", "fr": "Déviation"}, "de", "Objížďka"),
    ],
)
def test_translation_follows_the_language(feed_server, get_board, titles, language, expected_title):
    feed_server.publish_entities(build_alert({"route_id": "1"}, titles=titles))

    assert get_board(language=language)["alerts"] == [{"title": expected_title, "text": ""}]


def test_station_alert_shows_on_a_board_without_departures(feed_server, get_board):
    feed_server.publish_entities(build_alert({"stop_id": "C"}))

    board = get_board("C")

    assert (board["departures"], board["alerts"]) == ([], [{"title": "Detour", "text": ""}])


def test_alerts_outlast_an_unchanged_header_timestamp(feed_server, get_rows):
    timestamp = DEPARTURE_TIME - 86_400
    feed_server.body = build_feed_message(build_alert({"route_id": "1"}), timestamp=timestamp)
    feed_server.publish_entities()

    assert get_rows()[0]["alertText"] == "Detour"


@pytest.mark.parametrize(("stop_id", "alert_count"), [("A", 1), ("B", 0), ("C", 1)])
def test_leg_has_the_alerts_of_its_two_ends(feed_server, get_transit_legs, stop_id, alert_count):
    feed_server.publish_entities(build_alert({"stop_id": stop_id}))

    [leg] = get_transit_legs("A", "C")[0]

    assert len(leg["alerts"]) == alert_count


def test_efa_alert_is_on_its_row_and_in_the_banner(feed_server, get_board):
    info_lists = build_info_list("Umleitung", "<p>&Uuml;ber den Hafen</p>")
    feed_server.efa_rows["A"] = [build_efa_row("08:00", info_lists=info_lists)]

    board = get_board()

    assert [row["alertText"] for row in board["departures"][:2]] == ["Umleitung", None]
    assert board["alerts"] == [{"title": "Umleitung", "text": "Über den Hafen"}]


def test_efa_stop_alert_does_not_follow_the_trip(feed_server, get_rows):
    info_lists = build_info_list("Detour") + build_info_list("Stop moved", tag="itdStopInfoList")
    feed_server.efa_rows["A"] = [build_efa_row("08:00", info_lists=info_lists)]

    assert get_rows("A")[0]["alertText"] == "Detour\nStop moved"
    assert get_rows("B")[0]["alertText"] == "Detour"
