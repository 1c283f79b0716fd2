"""The per-process memory of driving times."""

from unittest.mock import Mock

import numpy as np

from pendlo.rides.matching import driving_times
from pendlo.rides.matching.driving_times import DrivingTimes
from pendlo.routing.streets import Profile
from tests.rides.helpers import DESTINATION, HILL, MARKET, MILL, ORIGIN

SOURCES = [ORIGIN.point, MILL.point, ORIGIN.point]
TARGETS = [HILL.point, MARKET.point, DESTINATION.point]


def test_partly_known_table_equals_the_routers(street_router):
    times = DrivingTimes(street_router)
    times.measure_seconds(SOURCES[:1], TARGETS[1:])

    expected = street_router.measure_durations(Profile.CAR, SOURCES, TARGETS)
    np.testing.assert_array_equal(times.measure_seconds(SOURCES, TARGETS), expected)


def test_known_pairs_need_no_router_call(street_router):
    router = Mock(wraps=street_router)
    times = DrivingTimes(router)

    times.measure_seconds(SOURCES, TARGETS)
    times.measure_seconds(SOURCES[1:], TARGETS[:1])

    assert router.measure_durations.call_count == 1


def test_pairs_are_dropped_beyond_the_size_limit(monkeypatch, street_router):
    monkeypatch.setattr(driving_times, "MAX_CACHED_PAIR_COUNT", 5)
    router = Mock(wraps=street_router)
    times = DrivingTimes(router)

    times.measure_seconds(SOURCES, TARGETS)
    times.measure_seconds(SOURCES, TARGETS)

    assert router.measure_durations.call_count == 2
