"""The radius rule, the time window and the order of matches."""

from datetime import timedelta

import pytest

from pendlo.common.choices import TimeKind
from pendlo.rides.matching.criteria import TimeWindow
from pendlo.rides.matching.search import RideFinder
from pendlo.rides.services.offers import cancel_offer
from tests.factories import UserFactory
from tests.helpers.api import format_point, get_error
from tests.helpers.street_grid import get_grid_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    ORIGIN,
    create_confirmed_booking,
    create_offer,
    list_matches,
)


def list_offer_ids(matches):
    return [match["offer"]["id"] for match in matches]


def find_rides(region, user):
    window = TimeWindow.from_time(DEPART_AT, TimeKind.DEPART)
    finder = RideFinder(region, user, ORIGIN.point, DESTINATION.point, [window])
    return finder.find_direct_rides(window)


@pytest.mark.parametrize(
    ("start", "end", "expected_count"),
    [
        (get_grid_point(-6000, 1990), get_grid_point(6000, -1990), 1),
        (get_grid_point(-7990, 0), get_grid_point(7990, 0), 1),
        (get_grid_point(-6000, 2010), get_grid_point(6000, 0), 0),
        (get_grid_point(-6000, 0), get_grid_point(6000, 2010), 0),
        (get_grid_point(-7500, 1500), get_grid_point(6000, 0), 0),
        (DESTINATION, ORIGIN, 0),
    ],
)
def test_both_ends_must_be_within_two_kilometres(passenger_client, start, end, expected_count):
    create_offer(max_detour_min=0)

    assert len(list_matches(passenger_client, start, end)) == expected_count


@pytest.mark.parametrize(
    ("flex_min", "offset_min", "expected_count"),
    [(0, 30, 1), (0, -30, 1), (0, 31, 0), (0, -31, 0), (15, 45, 1), (15, -45, 1), (15, 46, 0)],
)
def test_window_is_thirty_minutes_plus_flex(passenger_client, flex_min, offset_min, expected_count):
    create_offer(flex_min=flex_min)

    matches = list_matches(passenger_client, time=DEPART_AT + timedelta(minutes=offset_min))

    assert len(matches) == expected_count


@pytest.mark.parametrize(("offset_min", "expected_count"), [(30, 1), (31, 0), (-31, 0)])
def test_arrive_by_compares_the_arrival(passenger_client, offer, offset_min, expected_count):
    time = offer.arrive_at + timedelta(minutes=offset_min)

    assert len(list_matches(passenger_client, time=time, timeKind="arrive")) == expected_count


def test_colleagues_come_first_and_unbookable_offers_last(clock, passenger, passenger_client):
    colleague = UserFactory(company=passenger.company)
    closed = create_offer(colleague, DEPART_AT - timedelta(minutes=25))
    full = create_offer(colleague, DEPART_AT - timedelta(minutes=10), seats_total=1)
    create_confirmed_booking(full)
    outsider_offer = create_offer()
    colleague_offer = create_offer(colleague, DEPART_AT + timedelta(minutes=20))
    clock.move_to(closed.booking_closes_at, tick=False)

    expected = [str(offer.id) for offer in (colleague_offer, outsider_offer, closed, full)]
    assert list_offer_ids(list_matches(passenger_client)) == expected


def test_own_and_cancelled_offers_are_not_matched(passenger, passenger_client, offer):
    create_offer(passenger)
    cancel_offer(offer.driver, offer.id)

    assert list_matches(passenger_client) == []


def test_offer_of_a_deactivated_driver_is_not_matched(passenger_client):
    create_offer(UserFactory(is_active=False))

    assert list_matches(passenger_client) == []


def test_match_has_the_walks_along_streets(passenger_client, offer):
    [match] = list_matches(passenger_client, get_grid_point(-6500, 500), get_grid_point(6000, 250))

    assert match["walkToPickupMin"] == pytest.approx(12.5, abs=0.5)
    assert match["walkFromDropoffMin"] == 3


def test_point_outside_the_service_area_is_refused(passenger_client):
    query = {"from": "47.07,15.44", "to": format_point(DESTINATION)}

    assert get_error(passenger_client.get("/offers/matches", query)) == (
        400,
        "outside_service_area",
    )


def test_planner_gets_no_full_or_closed_offer(clock, region, passenger):
    create_confirmed_booking(create_offer(seats_total=1))
    closed = create_offer(depart_at=DEPART_AT - timedelta(minutes=20))
    clock.move_to(closed.booking_closes_at, tick=False)

    assert find_rides(region, passenger) == []


def test_planner_gets_a_closed_offer_that_the_user_is_confirmed_on(clock, region, passenger):
    offer = create_offer(seats_total=1)
    create_confirmed_booking(offer, passenger)
    clock.move_to(offer.booking_closes_at, tick=False)

    [match] = find_rides(region, passenger)

    assert (match.availability, match.occupant_count) == ("confirmed", 2)


def test_occupants_include_the_person_searching(region, passenger, offer):
    create_confirmed_booking(offer)

    assert find_rides(region, passenger)[0].occupant_count == 3
