"""GET /routes with live data from a local feed server."""

from tests.realtime.messages import build_efa_row, build_skip, build_trip_update
from tests.region.builders import FeedBuilder


def list_trip_ids(routes):
    return [[leg["tripId"] for leg in legs] for legs in routes]


def list_start_dates(routes):
    return [legs[0]["start"][:10] for legs in routes]


def test_board_and_planner_agree(activate_region, feed_server, get_rows, get_transit_legs):
    activate_region(FeedBuilder().add_trip("A 08:00, D 08:20"))
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 3)]

    [leg], [row] = get_transit_legs("A", "D")[0], get_rows()

    assert leg["start"] == row["expected"] == "2026-10-13T08:03:00+02:00"
    assert leg["delaySec"] == row["delaySec"] == 180
    assert feed_server.requested_stations == ["A"]


def test_late_vehicle_can_still_be_caught(
    activate_region, feed_server, get_transit_legs, set_clock
):
    activate_region(FeedBuilder().add_trip("A 07:41, D 08:00").add_trip("A 08:11, D 08:30"))
    feed_server.efa_rows["A"] = [build_efa_row("07:41", 6)]
    set_clock("07:43")

    assert get_transit_legs("A", "D")[0][0]["start"] == "2026-10-13T07:47:00+02:00"


def test_last_vehicle_of_the_day_can_be_caught_when_late(
    activate_region, feed_server, get_transit_legs, set_clock
):
    activate_region(FeedBuilder().add_trip("A 07:41, D 08:00"))
    feed_server.efa_rows["A"] = [build_efa_row("07:41", 6)]
    set_clock("07:43")

    assert get_transit_legs("A", "D")[0][0]["start"] == "2026-10-13T07:47:00+02:00"


def test_cancelled_trip_is_not_offered(activate_region, feed_server, get_transit_legs):
    feed = FeedBuilder().add_trip("A 08:00, D 08:20", trip_id="cancelled")
    activate_region(feed.add_trip("A 08:30, D 08:50", trip_id="next"))
    feed_server.efa_rows["A"] = [build_efa_row("08:00", -9999)]

    assert list_trip_ids(get_transit_legs("A", "D")) == [["next"]]


def test_cancelled_night_trip_is_not_offered(
    activate_region, feed_server, get_transit_legs, set_clock
):
    feed = FeedBuilder().add_trip("A 24:30, D 24:50", trip_id="night")
    activate_region(feed.add_trip("A 25:00, D 25:20", trip_id="next"))
    set_clock("2026-10-14T00:20")
    feed_server.publish_entities(
        build_trip_update("night", start_date="20261013", schedule_relationship="CANCELED")
    )

    assert list_trip_ids(get_transit_legs("A", "D")) == [["next"]]


def test_shortened_trip_serves_only_its_remaining_stops(
    activate_region, feed_server, get_transit_legs
):
    activate_region(FeedBuilder().add_trip("A 08:00, D 08:10, H 08:20", trip_id="short"))
    feed_server.publish_entities(build_trip_update("short", build_skip(3)))

    assert "2026-10-13" in list_start_dates(get_transit_legs("A", "D"))
    assert "2026-10-13" not in list_start_dates(get_transit_legs("A", "H"))


def test_broken_transfer_gives_the_next_connection(activate_region, feed_server, get_transit_legs):
    feed = FeedBuilder().add_trip("A 08:00, D 08:10", trip_id="feeder")
    feed.add_trip("D 08:14, H 08:30", trip_id="missed", line="2")
    activate_region(feed.add_trip("D 08:29, H 08:45", trip_id="next", line="2"))
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 7)]

    assert list_trip_ids(get_transit_legs("A", "H")) == [["feeder", "next"]]


def test_failing_feed_gives_scheduled_legs(activate_region, feed_server, get_transit_legs):
    activate_region(FeedBuilder().add_trip("A 08:00, D 08:20"))
    feed_server.status = 503

    [leg] = get_transit_legs("A", "D")[0]

    assert (leg["start"], leg["delaySec"]) == ("2026-10-13T08:00:00+02:00", None)
