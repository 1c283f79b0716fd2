"""Fixtures for ride tests: a frozen clock, a region, two users and the published events."""

import json
from collections import defaultdict
from uuid import UUID

import pytest

from pendlo.common import channel_groups
from tests.factories import UserFactory, create_api_client
from tests.region.builders import FeedBuilder
from tests.rides.helpers import NOW, STATIONS, create_offer


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture(autouse=True)
def region(activate_region, clock):
    feed = FeedBuilder()
    for station in STATIONS:
        feed.add_stop(station.name, station.point)
    return activate_region(feed.add_trip("Mill 08:00, Hill 08:05, Market 08:10, Ridge 08:20"))


@pytest.fixture
def driver(region):
    return UserFactory(display_name="Dora")


@pytest.fixture
def passenger(region):
    return UserFactory(display_name="Peter")


@pytest.fixture
def driver_client(driver):
    return create_api_client(driver)


@pytest.fixture
def passenger_client(passenger):
    return create_api_client(passenger)


@pytest.fixture
def offer(driver):
    return create_offer(driver)


@pytest.fixture
def capture_events(monkeypatch, django_capture_on_commit_callbacks):
    """Returns a function that runs an action and returns its socket frames by user id."""

    def run_action(action, *args, **kwargs):
        frames = defaultdict(list)

        async def record_frame(group_name, message):
            if group_name.startswith("user."):
                frames[UUID(group_name.removeprefix("user."))].append(json.loads(message["frame"]))

        monkeypatch.setattr(channel_groups, "_send_to_group", record_frame)
        with django_capture_on_commit_callbacks(execute=True):
            action(*args, **kwargs)
        return dict(frames)

    return run_action
