"""Service dates and the validity of a feed."""

from datetime import date

from tests.region.builders import FeedBuilder, build_timetable, merge_builders
from tests.region.gtfs.readers import describe_trips

TRIP = "A 08:00, B 08:10"


def list_running_days(feed):
    timetable = build_timetable(feed)
    return [day for day in range(1, 32) if describe_trips(timetable, date(2026, 10, day))]


def add_exception(feed, service_id, day, exception_type):
    feed.add_row(
        "calendar_dates.txt",
        service_id=service_id,
        date=date(2026, 10, day),
        exception_type=exception_type,
    )


def test_service_runs_on_its_weekdays_within_its_dates():
    feed = FeedBuilder().add_trip(TRIP, service_id="fridays")
    feed.add_service(
        "fridays", ["friday"], start_date=date(2026, 10, 9), end_date=date(2026, 10, 23)
    )

    assert list_running_days(feed) == [9, 16, 23]


def test_exceptions_add_and_remove_dates():
    feed = FeedBuilder().add_service("mondays", ["monday"]).add_trip(TRIP, service_id="mondays")
    add_exception(feed, "mondays", 26, exception_type=2)
    add_exception(feed, "mondays", 27, exception_type=1)

    assert list_running_days(feed) == [5, 12, 19, 27]


def test_feed_may_list_only_dates():
    feed = FeedBuilder().add_trip(TRIP, service_id="fair")
    del feed.rows["calendar.txt"]
    add_exception(feed, "fair", 3, exception_type=1)
    add_exception(feed, "fair", 17, exception_type=1)

    assert list_running_days(feed) == [3, 17]


def test_feed_info_narrows_the_calendar():
    feed = FeedBuilder().add_trip(TRIP)
    feed.add_row("feed_info.txt", feed_start_date="20261012", feed_end_date="20261014")

    assert list_running_days(feed) == [12, 13, 14]


def test_feed_info_does_not_extend_the_validity():
    feed = FeedBuilder(end_date=date(2026, 12, 12)).add_trip(TRIP)
    feed.add_row("feed_info.txt", feed_end_date="20301231")

    assert merge_builders(feed).feeds[0].end_date == date(2026, 12, 12)


def test_open_ended_calendar_is_bounded():
    feed = FeedBuilder(start_date=date(1970, 1, 1), end_date=date.max).add_trip(TRIP)

    summary = merge_builders(feed).feeds[0]

    assert (summary.start_date.year, summary.end_date.year) == (2021, 2031)
