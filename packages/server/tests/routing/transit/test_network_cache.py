"""Which networks the searches share, and for how long."""

import gc
import random
import weakref

import pytest

from pendlo.routing.predictions import NO_PREDICTIONS, Predictions
from pendlo.routing.service_days import DAY_SECONDS, get_service_day_start
from pendlo.routing.transit import network_cache
from pendlo.routing.transit.index import build_transit_index
from pendlo.routing.transit.network_cache import MIN_NETWORK_COUNT, NetworkKey, get_network
from tests.routing.transit.random_timetables import SERVICE_DATES, create_timetable

START = get_service_day_start(SERVICE_DATES[0])


def create_key(predictions=NO_PREDICTIONS, offset_seconds=0):
    return NetworkKey(predictions, START + offset_seconds, START + DAY_SECONDS, is_mirrored=False)


def create_dataset():
    timetable = create_timetable(random.Random(0))
    return timetable, build_transit_index(timetable)


@pytest.fixture
def dataset():
    return create_dataset()


def test_equal_keys_share_a_network(dataset):
    assert get_network(*dataset, create_key()) is get_network(*dataset, create_key())


def test_new_predictions_get_a_new_network(dataset):
    scheduled = get_network(*dataset, create_key())

    assert get_network(*dataset, create_key(Predictions())) is not scheduled


def test_networks_of_replaced_predictions_are_released(dataset):
    column = weakref.ref(get_network(*dataset, create_key()).later_run)

    get_network(*dataset, create_key(Predictions()))

    assert column() is None


@pytest.mark.parametrize(
    ("later_count", "is_kept"), [(MIN_NETWORK_COUNT - 1, True), (MIN_NETWORK_COUNT, False)]
)
def test_only_the_minimum_count_of_oversized_networks_is_kept(
    dataset, monkeypatch, later_count, is_kept
):
    monkeypatch.setattr(network_cache, "MAX_CACHE_BYTES", 300)
    first = get_network(*dataset, create_key())
    for index in range(later_count):
        get_network(*dataset, create_key(offset_seconds=index + 1))

    assert (get_network(*dataset, create_key()) is first) == is_kept


def test_networks_are_released_with_their_timetable():
    column = weakref.ref(get_network(*create_dataset(), create_key()).later_run)
    gc.collect()

    assert column() is None
