"""The precomputed driving times between offers and public stops."""

from datetime import timedelta
from unittest.mock import Mock

import numpy as np
import pytest

from pendlo.rides import tasks
from pendlo.rides.matching import drive_index
from pendlo.rides.matching.drive_index import look_up_stop_drives
from pendlo.rides.matching.driving_times import measure_stop_drives
from pendlo.rides.services import offers
from tests.rides.helpers import (
    DEPART_AT,
    HILL,
    MARKET,
    MILL,
    RIDGE,
    build_stop,
    create_offer,
    list_matches,
)

STOPS = [MARKET.point, MILL.point, HILL.point]


@pytest.fixture
def measure_drives(monkeypatch):
    mock = Mock(wraps=measure_stop_drives)
    monkeypatch.setattr(drive_index, "measure_stop_drives", mock)
    return mock


def test_indexed_times_equal_the_measured_ones(region, offer):
    all_offers = [offer, create_offer(origin=MILL)]
    tasks.index_upcoming_offers()

    expected = measure_stop_drives(region, all_offers, STOPS)
    np.testing.assert_array_equal(look_up_stop_drives(region, all_offers, STOPS), expected)


def test_index_does_not_change_the_matches(passenger_client, offer):
    [expected] = list_matches(passenger_client, HILL, MARKET)
    tasks.index_upcoming_offers()

    assert list_matches(passenger_client, HILL, MARKET) == [expected]


def test_only_an_offer_without_an_entry_is_measured(region, offer, measure_drives):
    tasks.index_upcoming_offers()
    new_offer = create_offer(origin=MILL)
    measure_drives.reset_mock()

    look_up_stop_drives(region, [offer, new_offer], STOPS)

    measure_drives.assert_called_once_with(region, [new_offer], STOPS)


def test_stop_that_is_not_public_is_measured(region, offer):
    stops = [build_stop(1000, 0).point]
    tasks.index_upcoming_offers()

    expected = measure_stop_drives(region, [offer], stops)
    np.testing.assert_array_equal(look_up_stop_drives(region, [offer], stops), expected)


def test_edited_offer_does_not_use_its_old_entry(region, driver, offer):
    tasks.index_upcoming_offers()
    offers.update_offer(region, driver, offer.id, origin_lat=MILL.lat, origin_lon=MILL.lon)
    offer.refresh_from_db()

    expected = measure_stop_drives(region, [offer], STOPS)
    np.testing.assert_array_equal(look_up_stop_drives(region, [offer], STOPS), expected)


def test_stop_beyond_the_reach_has_no_time(region):
    offer = create_offer(max_detour_min=1)

    assert np.isinf(look_up_stop_drives(region, [offer], [RIDGE.point])).all()


def test_offer_without_a_stop_in_reach_is_indexed(region):
    ends = {"origin": build_stop(-6000, -4000), "destination": build_stop(-4000, -4000)}
    offer = create_offer(**ends, max_detour_min=1)
    tasks.index_upcoming_offers()

    assert np.isinf(look_up_stop_drives(region, [offer], STOPS)).all()


def test_same_drive_on_another_day_is_not_indexed_again(offer, measure_drives):
    tasks.index_upcoming_offers()
    create_offer(depart_at=DEPART_AT + timedelta(days=1))

    tasks.index_upcoming_offers()

    assert measure_drives.call_count == 1
