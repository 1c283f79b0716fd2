"""The ride summary and the values that fill the offer form."""

from datetime import datetime, timedelta

import pytest

from tests.factories import PlaceFactory, create_api_client
from tests.helpers.api import format_point
from tests.helpers.street_grid import get_grid_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    HILL,
    MILL,
    create_confirmed_booking,
    create_offer,
    create_request,
)

HOME = get_grid_point(250, 1500)


@pytest.fixture
def commuter(passenger):
    passenger.home_place = PlaceFactory(user=passenger, address="Home Lane 1", **HOME._asdict())
    work = DESTINATION.point._asdict()
    passenger.work_place = PlaceFactory(user=passenger, address="Works Road 1", **work)
    passenger.save()
    return passenger


def get_summary(user):
    return create_api_client(user).get("/rides/summary").json()


def get_defaults(user, **parameters):
    return create_api_client(user).get("/offers/defaults", parameters).json()


@pytest.mark.parametrize(
    ("now", "expected_direction", "expected_time"),
    [
        ("2026-10-14T05:30", "toWork", "2026-10-14T07:30:00+02:00"),
        ("2026-10-14T06:30", "toHome", "2026-10-14T16:30:00+02:00"),
        ("2026-10-14T15:30", "toWork", "2026-10-15T07:30:00+02:00"),
        # A weekend, the clock change and National Day follow this Friday.
        ("2026-10-23T18:00", "toWork", "2026-10-27T07:30:00+01:00"),
    ],
)
def test_next_commute_can_still_be_booked(clock, commuter, now, expected_direction, expected_time):
    clock.move_to(datetime.fromisoformat(f"{now}+02:00"), tick=False)

    commute = get_summary(commuter)["nextCommute"]

    assert commute["direction"] == expected_direction
    assert commute[f"{expected_direction}At"] == expected_time


def test_next_commute_follows_the_last_booking(commuter, offer):
    create_request(offer, commuter)

    assert get_summary(commuter)["nextCommute"]["toWorkAt"] == "2026-10-13T12:00:00+02:00"


def test_summary_has_the_next_confirmed_ride_for_both_sides(driver, passenger, offer):
    create_confirmed_booking(create_offer(driver, DEPART_AT + timedelta(days=1)), passenger)
    booking = create_confirmed_booking(offer, passenger)

    next_bookings = [get_summary(user)["nextBooking"] for user in (driver, passenger)]

    assert [(b["id"], b["role"]) for b in next_bookings] == [
        (str(booking.id), "driver"),
        (str(booking.id), "passenger"),
    ]


def test_request_is_open_until_the_cutoff(clock, driver, offer):
    create_request(offer)
    assert get_summary(driver)["openRequestCount"] == 1

    clock.move_to(offer.booking_closes_at, tick=False)

    assert get_summary(driver)["openRequestCount"] == 0


@pytest.mark.parametrize(
    ("direction", "expected_names"),
    [("toWork", ("Hill", "Works Road 1")), ("toHome", ("Works Road 1", "Hill"))],
)
def test_first_form_replaces_the_home_by_a_station(commuter, direction, expected_names):
    defaults = get_defaults(commuter, direction=direction)

    assert (defaults["origin"]["name"], defaults["destination"]["name"]) == expected_names


def test_car_route_from_home_starts_at_a_station(commuter):
    assert get_defaults(commuter, **{"from": format_point(HOME)})["origin"] == HILL._asdict()


def test_form_remembers_the_last_offer(commuter):
    create_offer(commuter, origin=MILL, car_text="Red Fiat", company_only=True)

    defaults = get_defaults(commuter, direction="toWork")

    assert defaults["origin"] == MILL._asdict()
    assert (defaults["carText"], defaults["companyOnly"]) == ("Red Fiat", True)


def test_form_has_no_ends_without_saved_places(driver):
    defaults = get_defaults(driver)

    assert (defaults["origin"], defaults["destination"]) == (None, None)


def test_meeting_points_are_nearest_first(passenger_client):
    query = {"point": format_point(get_grid_point(-750, 750))}

    stops = passenger_client.get("/meeting-points", query).json()

    assert [stop["name"] for stop in stops] == ["Hill", "Mill"]
