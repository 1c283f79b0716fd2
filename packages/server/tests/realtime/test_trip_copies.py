"""Live data about a trip that the timetable lists twice."""

import pytest

from tests.realtime.messages import build_alert, build_efa_row, build_trip_update
from tests.region.builders import DEFAULT_STOP_POINTS, FeedBuilder

for_each_copy = pytest.mark.parametrize("trip_id", ["first", "second"])


@pytest.fixture(autouse=True)
def region(activate_region):
    feed = FeedBuilder().add_service("weekend", ["saturday", "sunday"])
    feed.add_trip("A 08:00, D 08:20", trip_id="first")
    feed.add_trip("A 08:00, D 08:20", trip_id="second")
    feed.add_trip("A 08:00, D 08:20", trip_id="weekend", service_id="weekend")
    return activate_region(feed.add_trip("A 08:30, D 08:50", trip_id="next"))


@pytest.fixture
def get_start_times(get_transit_legs):
    return lambda: [legs[0]["start"][11:16] for legs in get_transit_legs("A", "D")]


@for_each_copy
def test_delay_of_one_copy_delays_the_route(feed_server, get_start_times, trip_id):
    feed_server.publish_entities(build_trip_update(trip_id, delay=120))

    assert get_start_times() == ["08:02", "08:30"]


@for_each_copy
def test_board_has_one_row_with_the_delay(feed_server, get_rows, trip_id):
    feed_server.publish_entities(build_trip_update(trip_id, delay=120))

    assert [row["delaySec"] for row in get_rows()] == [120, None]


@for_each_copy
def test_cancellation_of_one_copy_removes_the_route(feed_server, get_start_times, trip_id):
    feed_server.publish_entities(build_trip_update(trip_id, schedule_relationship="CANCELED"))

    assert get_start_times() == ["08:30"]


@for_each_copy
def test_alert_of_one_copy_reaches_the_route(feed_server, get_transit_legs, trip_id):
    feed_server.publish_entities(build_alert({"trip": {"trip_id": trip_id}}))

    assert [alert["title"] for alert in get_transit_legs("A", "D")[0][0]["alerts"]] == ["Detour"]


def test_alert_of_an_equal_trip_on_other_days_is_not_shown(feed_server, get_transit_legs):
    feed_server.publish_entities(build_alert({"trip": {"trip_id": "weekend"}}))

    assert get_transit_legs("A", "D")[0][0]["alerts"] == []


def test_update_by_route_and_start_time_reaches_both_copies(feed_server, get_start_times):
    update = build_trip_update("", delay=120, route_id="1", start_time="08:00:00")
    feed_server.publish_entities(update)

    assert get_start_times() == ["08:02", "08:30"]


def test_running_copy_wins_over_a_cancelled_one(feed_server, get_start_times):
    feed_server.publish_entities(
        build_trip_update("first", delay=120),
        build_trip_update("second", schedule_relationship="CANCELED"),
    )

    assert get_start_times() == ["08:02", "08:30"]


@pytest.mark.parametrize(
    ("delays", "expected_times"),
    [
        ([3], ["08:03", "08:30"]),
        ([3, 3], ["08:03", "08:30"]),
        ([3, None], ["08:03", "08:30"]),
        ([3, -9999], ["08:03", "08:30"]),
        ([-9999], ["08:30"]),
        ([-9999, None], ["08:30"]),
    ],
)
def test_efa_rows_reach_both_copies(feed_server, get_start_times, delays, expected_times):
    feed_server.efa_rows["A"] = [
        build_efa_row("08:00", delay, key=index) for index, delay in enumerate(delays)
    ]

    assert get_start_times() == expected_times


def test_two_efa_rows_give_one_board_row(feed_server, get_rows):
    feed_server.efa_rows["A"] = [build_efa_row("08:00", 3), build_efa_row("08:00", 3, key="2")]

    assert [(row["tripId"], row["delaySec"]) for row in get_rows()] == [
        ("first", 180),
        ("next", None),
    ]


@pytest.mark.parametrize(("calls", "line"), [("A 08:00, D 08:20", "2"), ("A 08:00, D 08:21", "1")])
def test_trip_with_another_line_or_time_is_no_copy(
    activate_region, feed_server, get_transit_legs, calls, line
):
    feed = FeedBuilder().add_trip("A 08:00, D 08:20", trip_id="cancelled")
    activate_region(feed.add_trip(calls, trip_id="other", line=line))
    feed_server.publish_entities(build_trip_update("cancelled", schedule_relationship="CANCELED"))

    assert get_transit_legs("A", "D")[0][0]["tripId"] == "other"


def test_copy_may_use_another_platform(activate_region, feed_server, get_start_times):
    feed = FeedBuilder().add_trip("A 08:30, D 08:50")
    for platform_id in ("at:44:1:0:1", "at:44:1:0:2"):
        feed.add_stop(platform_id, DEFAULT_STOP_POINTS["A"], "West")
        feed.add_trip(f"{platform_id} 08:00, D 08:20", trip_id=platform_id)
    activate_region(feed)
    feed_server.publish_entities(build_trip_update("at:44:1:0:1", schedule_relationship="CANCELED"))

    assert get_start_times() == ["08:30"]
