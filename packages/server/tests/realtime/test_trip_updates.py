"""From GTFS-Realtime trip updates to predictions."""

import contextlib

import numpy as np
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from pendlo.realtime.errors import FeedError
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver
from pendlo.realtime.gtfs_realtime.parser import parse_feed
from pendlo.realtime.state import LiveData
from pendlo.realtime.timetable_lookup import get_stop_time_range
from tests.helpers.street_grid import get_grid_point
from tests.realtime.messages import (
    build_alert,
    build_delay,
    build_feed_message,
    build_skip,
    build_trip_update,
    parse_unix_time,
)
from tests.region.builders import FeedBuilder

NOW = parse_unix_time("07:55")
SKIPPED = "skipped"
# The region is read-only, so that examples can share it.
shares_region = settings(
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)


@pytest.fixture
def region(activate_region):
    feed = FeedBuilder()
    feed.add_stop("I", get_grid_point(0, 2000)).add_stop("J", get_grid_point(0, 4000))
    calls = ", ".join(f"{stop} 08:{5 * index:02}" for index, stop in enumerate("ABCDEFGHIJ"))
    feed.add_trip(calls, trip_id="long")
    sequences = {stop: {"stop_sequence": 10 * index} for index, stop in enumerate("ABC", start=1)}
    feed.add_trip("A 08:00, B 08:10/08:12, C 08:14", trip_id="short", stop_columns=sequences)
    feed.add_trip("A 08:00, B 08:10, A 08:20, C 08:30", trip_id="loop", line="2", direction_id=1)
    feed.add_trip("A 24:30, B 24:40", trip_id="night")
    feed.add_trip("A 06:00, B 06:10", trip_id="shuttle", line="3")
    window = {"start_time": "06:00:00", "end_time": "09:00:00", "headway_secs": 1800}
    return activate_region(feed.add_row("frequencies.txt", trip_id="shuttle", **window))


def read_predictions(region, body, now=NOW):
    snapshot = parse_feed(body, IdResolver(region, [0]), now)
    live_data = LiveData.create_empty(region.timetable).replace_snapshots({"feed": snapshot})
    return live_data.predictions.by_trip_run


def predict_trip(region, entity):
    [prediction] = read_predictions(region, build_feed_message(entity)).values()
    return prediction


def list_delays(region, entity):
    prediction = predict_trip(region, entity)
    return [
        SKIPPED if is_cancelled else int(delay) if is_known else None
        for delay, is_known, is_cancelled in zip(
            prediction.departure_delay, prediction.is_known, prediction.is_cancelled, strict=True
        )
    ]


def test_delay_skip_and_no_data_propagate_along_the_trip(region):
    no_data = {"stop_sequence": 8, "schedule_relationship": "NO_DATA"}
    update = build_trip_update(
        "long", build_delay(2, 240), build_skip(4), build_delay(6, -30), no_data
    )

    assert list_delays(region, update) == [None, 240, 240, SKIPPED, 240, -30, -30, None, None, None]


@pytest.mark.parametrize(
    ("stop_update", "expected"),
    [
        pytest.param(build_delay(20, 60), [None, 60, 60], id="sequence_is_no_index"),
        pytest.param(build_delay(20, 0), [None, 0, 0], id="zero_is_a_delay"),
        pytest.param({"stop_id": "B", "departure": {"delay": 60}}, [None, 60, 60], id="stop_id"),
        pytest.param(build_delay(10, 60) | {"stop_id": "B"}, [None, 60, 60], id="stop_id_wins"),
        pytest.param(build_delay(20, 60) | {"stop_id": "?"}, [None, 60, 60], id="unknown_stop_id"),
        pytest.param({"stop_sequence": 20, "arrival": {"delay": 60}}, [None, 60, 60], id="arrival"),
        pytest.param(build_delay(5, 60), [60, 60, 60], id="stop_before_the_region"),
        pytest.param(build_delay(20, 86_400), [None, None, None], id="implausible_delay"),
        pytest.param(
            {"stop_sequence": 20, "departure": {"delay": 60, "time": parse_unix_time("08:15")}},
            [None, 180, 180],
            id="time_wins",
        ),
    ],
)
def test_stop_update_is_read(region, stop_update, expected):
    assert list_delays(region, build_trip_update("short", stop_update)) == expected


def test_trip_delay_holds_until_the_first_stop_update(region):
    update = build_trip_update("short", build_delay(30, 120), delay=60)

    assert list_delays(region, update) == [60, 60, 120]


def test_arrival_and_departure_keep_their_own_delays(region):
    update = build_trip_update("short", build_delay(20, 30) | {"arrival": {"delay": 90}})

    prediction = predict_trip(region, update)

    assert (prediction.arrival_delay[1], prediction.departure_delay[1]) == (90, 30)


def test_later_observation_limits_a_propagated_delay(region):
    update = build_trip_update("short", build_delay(10, 600), build_delay(30, 60))

    assert list_delays(region, update) == [600, 180, 60]


def test_time_distinguishes_the_visits_of_a_loop(region):
    stop_update = {"stop_id": "A", "departure": {"time": parse_unix_time("08:22")}}

    assert list_delays(region, build_trip_update("loop", stop_update)) == [None, None, 120, 120]


def test_cancelled_trip_has_every_stop_cancelled(region):
    update = build_trip_update("short", schedule_relationship="CANCELED")

    assert list_delays(region, update) == [SKIPPED] * 3


def test_trip_without_start_date_is_the_nearest_run(region, set_clock):
    set_clock("2026-10-14T00:25")
    body = build_feed_message(build_trip_update("night", build_delay(1, 60), start_date=None))

    [trip_run] = read_predictions(region, body, parse_unix_time("2026-10-14T00:25"))

    assert str(trip_run.service_date) == "2026-10-13"


def test_time_counts_from_noon_on_a_clock_change_day(region):
    stop_update = {"stop_sequence": 10, "departure": {"time": parse_unix_time("2026-10-25T08:01")}}

    assert (
        list_delays(region, build_trip_update("short", stop_update, start_date="20261025"))[0] == 60
    )


def test_start_time_selects_the_run_of_a_frequency_based_trip(region):
    update = build_trip_update("shuttle", build_delay(1, 60), start_time="08:30:00")

    [trip_run] = read_predictions(region, build_feed_message(update))

    rows = get_stop_time_range(region.timetable, trip_run.trip_index)
    assert region.timetable.stop_times.departure[rows.start] == 8.5 * 3600


def test_route_direction_and_start_time_name_a_trip_without_an_id(region):
    descriptor = {"route_id": "2", "direction_id": 1, "start_time": "8:00:00"}

    assert list_delays(region, build_trip_update(None, delay=60, **descriptor)) == [60] * 4


@pytest.mark.parametrize(
    "entity",
    [
        pytest.param(build_trip_update("unknown", delay=60), id="unknown_trip"),
        pytest.param(
            build_trip_update("long", delay=60, schedule_relationship="ADDED"), id="added"
        ),
        pytest.param(build_trip_update("long", delay=60, start_date="20300101"), id="not_running"),
        pytest.param(build_trip_update("long", delay=60, start_date="today"), id="invalid_date"),
        pytest.param(build_trip_update("long", {"stop_sequence": 1}), id="no_event"),
        pytest.param(build_trip_update("shuttle", delay=60), id="ambiguous_run"),
        pytest.param(build_trip_update("long", delay=60) | {"is_deleted": True}, id="is_deleted"),
    ],
)
def test_unusable_entity_leaves_the_rest_of_the_feed(region, entity):
    body = build_feed_message(entity, build_trip_update("short", delay=60))

    trip_ids = [
        region.timetable.trips.gtfs_id[run.trip_index] for run in read_predictions(region, body)
    ]

    assert trip_ids == ["short"]


def test_entity_with_text_that_is_not_utf8_is_skipped(region):
    body = build_feed_message(build_alert({"route_id": "1"}, titles={"": "Stra?e"}))

    assert parse_feed(body.replace(b"?e", b"\xdfe"), IdResolver(region, [0]), NOW).alerts == ()


def test_stale_message_has_no_predictions(region):
    body = build_feed_message(build_trip_update("short", delay=60), timestamp=NOW - 91)

    assert read_predictions(region, body) == {}


@pytest.mark.parametrize("body", [b"", b"<html>Maintenance</html>"])
def test_malformed_message_is_a_feed_error(region, body):
    with pytest.raises(FeedError):
        read_predictions(region, body)


def test_differential_message_is_a_feed_error(region):
    with pytest.raises(FeedError, match="DIFFERENTIAL"):
        read_predictions(region, build_feed_message(incrementality="DIFFERENTIAL"))


def assert_times_never_decrease(region, predictions):
    stop_times = region.timetable.stop_times
    for trip_run, prediction in predictions.items():
        rows = get_stop_time_range(region.timetable, trip_run.trip_index)
        arrivals = stop_times.arrival[rows] + prediction.arrival_delay
        departures = stop_times.departure[rows] + prediction.departure_delay
        assert (np.diff(np.column_stack([arrivals, departures]).ravel()) >= 0).all()


EVENTS = st.fixed_dictionaries(
    {},
    optional={
        "delay": st.integers(-4000, 4000) | st.integers(-(2**31), 2**31 - 1),
        "time": st.integers(NOW, NOW + 4000) | st.integers(-(2**63), 2**63 - 1),
    },
)
STOP_UPDATES = st.fixed_dictionaries(
    {},
    optional={
        "stop_sequence": st.integers(0, 12),
        "stop_id": st.sampled_from("ABCDEFGHIJZ"),
        "arrival": EVENTS,
        "departure": EVENTS,
        "schedule_relationship": st.sampled_from(["SCHEDULED", "SKIPPED", "NO_DATA"]),
    },
)


@shares_region
@given(trip_id=st.sampled_from(["long", "short", "loop"]), stop_updates=st.lists(STOP_UPDATES))
def test_predicted_times_never_decrease(region, trip_id, stop_updates):
    body = build_feed_message(build_trip_update(trip_id, *stop_updates, delay=0))

    predictions = read_predictions(region, body)

    assert len(predictions) == 1
    assert_times_never_decrease(region, predictions)


@shares_region
@given(changes=st.dictionaries(st.integers(0, 89), st.integers(0, 255), max_size=4))
def test_corrupted_message_is_a_feed_error_or_consistent(region, changes):
    update = build_trip_update("long", build_delay(2, 240) | {"stop_id": "B"}, build_skip(4))
    body = bytearray(build_feed_message(update, build_alert({"route_id": "1", "stop_id": "A"})))
    for offset, value in changes.items():
        body[offset % len(body)] = value

    with contextlib.suppress(FeedError):
        assert_times_never_decrease(region, read_predictions(region, bytes(body)))
