"""Routes across midnight, clock changes and the end of a feed."""

from datetime import date

import pytest

from tests.region.builders import FeedBuilder


@pytest.mark.parametrize(("day", "offset"), [("2027-03-28", "+02:00"), ("2027-10-31", "+01:00")])
def test_trip_keeps_its_local_time_on_a_clock_change_day(planner, activate_region, day, offset):
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10"))

    [route] = planner.list_routes("A", "B", time=f"{day}T07:30:00{offset}")

    assert route["departAt"] == f"{day}T08:00:00{offset}"


def test_duration_counts_elapsed_time_in_the_repeated_hour(planner, activate_region):
    activate_region(FeedBuilder().add_trip("A 01:50, B 02:10"))

    [route] = planner.list_routes("A", "B", time="2027-10-31T02:30:00+02:00")

    assert (route["departAt"], route["arriveAt"], route["durationMin"]) == (
        "2027-10-31T02:50:00+02:00",
        "2027-10-31T02:10:00+01:00",
        20,
    )


def test_trip_of_the_previous_service_day_is_offered_after_midnight(planner, activate_region):
    feed = FeedBuilder().add_service("friday", ["friday"])
    activate_region(feed.add_trip("A 24:45, B 24:55", service_id="friday"))

    [route] = planner.list_routes("A", "B", time="2026-10-17T00:30:00+02:00")

    assert route["departAt"] == "2026-10-17T00:45:00+02:00"


def test_arrive_by_excludes_a_trip_that_arrives_later_after_midnight(planner, activate_region):
    feed = FeedBuilder().add_trip("A 23:20, B 23:50", "in-time").add_trip("A 23:50, B 24:20")
    activate_region(feed)

    assert planner.list_trip_ids("A", "B", time="00:10", timeKind="arrive") == [["in-time"]]


def test_date_after_one_feed_ends_returns_the_rest_with_a_notice(planner, activate_region):
    city = FeedBuilder(end_date=date(2026, 12, 31)).add_trip("A 08:00, B 08:10", "city")
    regional = FeedBuilder("regional", "Regional Bus", end_date=date(2026, 12, 12))
    activate_region(city, regional.add_trip("A 08:05, B 08:12"))

    plan = planner.get_plan("A", "B", time="2026-12-14T07:55:00+01:00")

    assert [route["legs"][0]["tripId"] for route in plan["routes"]] == ["city"]
    assert plan["notices"] == [{"operatorName": "Regional Bus"}]


def test_date_outside_every_feed_has_no_transit_route(planner, activate_region):
    activate_region(FeedBuilder().add_trip("A 08:00, B 08:10"))

    assert planner.list_routes("A", "B", time="2035-01-01T07:55:00+01:00") == []
