"""Colliding ids, yearly editions and trips that two feeds publish."""

from datetime import date

from tests.region.builders import RAIL_ROUTE_TYPE, FeedBuilder, build_timetable
from tests.region.gtfs.readers import describe_trips

CHANGE_DATE = date(2026, 12, 13)
DAY_BEFORE_CHANGE = date(2026, 12, 12)


def create_current_edition(operator="City Transit"):
    return FeedBuilder("2026", operator, end_date=date(2026, 12, 31)).add_trip("A 08:00, B 08:10")


def create_next_edition(operator="City Transit", **arguments):
    feed = FeedBuilder("2027", operator, start_date=CHANGE_DATE, **arguments)
    return feed.add_trip("A 08:05, B 08:15")


def create_rail_feed(name, line, calls, **columns):
    feed = FeedBuilder(name, operator=name).add_route(line, route_type=RAIL_ROUTE_TYPE)
    return feed.add_trip(calls, line=line, **columns)


def test_colliding_agency_route_service_and_trip_ids_stay_apart():
    timetable = build_timetable(
        create_current_edition("Linz Linien"), create_next_edition("Postbus")
    )

    assert timetable.lines.operator_name[timetable.trips.line_index].tolist() == [
        "Linz Linien",
        "Postbus",
    ]
    assert describe_trips(timetable, DAY_BEFORE_CHANGE) == ["A 08:00, B 08:10"]
    assert describe_trips(timetable, CHANGE_DATE) == ["A 08:00, B 08:10", "A 08:05, B 08:15"]


def test_later_edition_serves_from_its_start_date_in_any_argument_order():
    timetable = build_timetable(create_next_edition(), create_current_edition())

    assert describe_trips(timetable, DAY_BEFORE_CHANGE) == ["A 08:00, B 08:10"]
    assert describe_trips(timetable, CHANGE_DATE) == ["A 08:05, B 08:15"]


def test_earlier_edition_resumes_after_an_interim_edition():
    timetable = build_timetable(create_current_edition(), create_next_edition(end_date=CHANGE_DATE))

    assert describe_trips(timetable, date(2026, 12, 14)) == ["A 08:00, B 08:10"]


def test_operator_missing_from_the_later_edition_keeps_running():
    current = create_current_edition().add_agency("2", "Wilia").add_route("9", agency_id="2")
    current.add_trip("A 09:00, B 09:10", line="9")

    timetable = build_timetable(current, create_next_edition())

    assert describe_trips(timetable, CHANGE_DATE) == ["A 09:00, B 09:10", "A 08:05, B 08:15"]


def test_separate_networks_of_one_operator_both_run():
    other_network = FeedBuilder("south", start_date=CHANGE_DATE).add_trip("C 08:00, D 08:10")

    timetable = build_timetable(create_current_edition(), other_network)

    assert describe_trips(timetable, CHANGE_DATE) == ["A 08:00, B 08:10", "C 08:00, D 08:10"]


def test_train_in_two_feeds_is_listed_once_at_its_full_length():
    timetable = build_timetable(
        create_rail_feed("regional", "S1", "B 08:10:30, C 08:20"),
        create_rail_feed("national", "S", "A 08:00, B 08:10, C 08:20, D 08:30"),
    )

    assert describe_trips(timetable) == ["A 08:00, B 08:10, C 08:20, D 08:30"]


def test_duplicate_runs_on_the_dates_that_the_other_feed_lacks():
    tuesdays = create_rail_feed("national", "S", "A 08:00, B 08:10, C 08:20", service_id="tuesdays")
    tuesdays.add_service("tuesdays", ["tuesday"])

    timetable = build_timetable(tuesdays, create_rail_feed("regional", "S1", "A 08:00, B 08:10"))

    assert describe_trips(timetable, date(2026, 10, 14)) == ["A 08:00, B 08:10"]


def test_trains_that_diverge_are_both_kept():
    timetable = build_timetable(
        create_rail_feed("regional", "S1", "A 08:00, B 08:10, C 08:20"),
        create_rail_feed("national", "S", "A 08:00, B 08:10, D 08:20"),
    )

    assert len(describe_trips(timetable)) == 2


def test_bus_in_two_feeds_is_listed_once():
    feeds = [FeedBuilder(name, name).add_trip("A 08:00, B 08:10", line="12") for name in "xy"]

    assert describe_trips(build_timetable(*feeds)) == ["A 08:00, B 08:10"]


def test_different_bus_lines_at_the_same_minute_are_both_kept():
    feeds = [FeedBuilder(name, name).add_trip("A 08:00, B 08:10", line=name) for name in "xy"]

    assert len(describe_trips(build_timetable(*feeds))) == 2
