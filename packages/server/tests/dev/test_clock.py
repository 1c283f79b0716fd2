"""The settable clock of the development stack."""

from datetime import UTC, datetime, timedelta
from unittest.mock import Mock

import pytest
from celery import Celery
from django.utils import timezone

from dev.beat import SettableClockScheduler
from dev.clock import reset_clock, set_clock

FUTURE_TIME = datetime(2099, 5, 2, 9, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def restore_clock():
    yield
    reset_clock()


def test_setting_the_clock_twice_does_not_add_the_offsets():
    set_clock(FUTURE_TIME + timedelta(days=3))
    set_clock(FUTURE_TIME)

    assert FUTURE_TIME < timezone.now() < FUTURE_TIME + timedelta(hours=1)


def test_resetting_restores_the_real_time():
    real_time = timezone.now()
    set_clock(FUTURE_TIME)

    reset_clock()

    assert real_time < timezone.now() < real_time + timedelta(hours=1)


def test_periodic_tasks_continue_after_the_clock_is_set_back():
    set_clock(FUTURE_TIME)
    scheduler = SettableClockScheduler(Celery(set_as_current=False), lazy=True)
    scheduler.producer = Mock()
    scheduler.apply_entry = Mock()
    scheduler.add(name="example", task="example", schedule=3600)
    scheduler.tick()
    scheduler.apply_entry.reset_mock()

    reset_clock()
    scheduler.tick()

    scheduler.apply_entry.assert_called_once()
