"""The rules of transfers.txt."""

import pytest

from pendlo.region.errors import RegionImportError
from pendlo.routing.timetable import FORBIDDEN_TRANSFER, NO_INDEX
from tests.helpers.street_grid import GRID_CENTER
from tests.region.builders import FeedBuilder, build_timetable, merge_builders
from tests.region.gtfs.readers import convert_to_lists


def create_feed():
    feed = FeedBuilder().add_stop("hub", GRID_CENTER, location_type=1)
    feed.add_stop("north", GRID_CENTER, parent_station="hub")
    feed.add_stop("south", GRID_CENTER, parent_station="hub")
    feed.add_trip("A 08:00, north 08:10", trip_id="feeder", line="1")
    return feed.add_trip("south 08:10, B 08:20", trip_id="connection", line="2")


def map_rule_seconds(timetable):
    rules, platform_ids = timetable.transfer_rules, timetable.platforms.gtfs_id
    pairs = zip(
        platform_ids[rules.from_platform_index], platform_ids[rules.to_platform_index], strict=True
    )
    return dict(zip(pairs, rules.seconds, strict=True))


@pytest.mark.parametrize(
    ("transfer_type", "expected_seconds"),
    [("", []), (0, []), (1, [0]), (2, [300]), (3, [FORBIDDEN_TRANSFER])],
)
def test_transfer_type_sets_the_time(transfer_type, expected_seconds):
    feed = create_feed().add_transfer("north", "south", transfer_type, min_transfer_time=300)

    assert build_timetable(feed).transfer_rules.seconds.tolist() == expected_seconds


def test_station_rule_covers_the_platforms_without_a_rule_of_their_own():
    feed = create_feed().add_transfer("hub", "hub", 2, min_transfer_time=300)
    feed.add_transfer("north", "south", 2, min_transfer_time=60)

    assert map_rule_seconds(build_timetable(feed)) == {
        ("north", "north"): 300,
        ("north", "south"): 60,
        ("south", "north"): 300,
        ("south", "south"): 300,
    }


def test_rule_applies_only_to_the_trip_and_route_that_it_names():
    feed = create_feed()
    feed.add_transfer(
        "north", "south", 1, from_trip_id="feeder", from_route_id="1", to_route_id="2"
    )

    timetable = build_timetable(feed)

    rules = timetable.transfer_rules
    assert timetable.trips.gtfs_id[rules.from_trip_index].tolist() == ["feeder"]
    assert timetable.lines.name[rules.to_line_index].tolist() == ["2"]
    assert rules.from_line_index.tolist() == rules.to_trip_index.tolist() == [NO_INDEX]


def test_rule_for_a_trip_that_never_runs_applies_to_no_other():
    feed = create_feed().add_service("never", weekdays=[])
    feed.add_trip("A 09:00, north 09:10", trip_id="withdrawn", service_id="never")
    feed.add_transfer("north", "south", 3, from_trip_id="withdrawn")

    assert map_rule_seconds(build_timetable(feed)) == {}


def test_rule_with_an_undefined_id_is_ignored_with_a_warning():
    merged = merge_builders(create_feed().add_transfer("north", "south", 3, to_route_id="99"))

    assert map_rule_seconds(merged.timetable) == {}
    assert "transfers.txt, row 2: the row is ignored: it names an undefined" in merged.warnings[0]


@pytest.mark.parametrize(("transfer_type", "is_allowed"), [(4, True), (5, False)])
def test_transfer_types_4_and_5_become_in_seat_rules(transfer_type, is_allowed):
    feed = create_feed()
    feed.add_transfer("", "", transfer_type, from_trip_id="feeder", to_trip_id="connection")

    assert convert_to_lists(build_timetable(feed).in_seat_rules) == {
        "from_trip_index": [0],
        "to_trip_index": [1],
        "is_allowed": [is_allowed],
    }


def test_minimum_time_rule_needs_its_time():
    with pytest.raises(RegionImportError, match="row 2: transfer_type 2 needs min_transfer_time"):
        build_timetable(create_feed().add_transfer("north", "south", 2))
