"""Sharing the position, the ETA and the end of a trip."""

from datetime import datetime, timedelta

import pytest

from pendlo.common.errors import ConflictError
from pendlo.rides.models import DriverLocation
from pendlo.rides.services.offers import cancel_offer
from pendlo.rides.services.trips import record_location
from tests.helpers.api import get_error
from tests.helpers.street_grid import get_grid_point
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    HILL,
    MARKET,
    MILL,
    ORIGIN,
    create_confirmed_booking,
    create_request,
)


@pytest.fixture
def drive_to(clock, region, driver, offer, capture_events):
    """Reports a position at minutes after departure; returns the relayed positions by user id."""

    def report_position(point, minutes):
        clock.move_to(DEPART_AT + timedelta(minutes=minutes), tick=False)
        frames = capture_events(record_location, region, driver, offer.id, point, 90)
        return {
            user_id: frame["data"]
            for user_id, user_frames in frames.items()
            for frame in user_frames
            if frame["event"] == "loc.update"
        }

    return report_position


def get_eta_minutes(position):
    eta = datetime.fromisoformat(position["etaAt"]) - datetime.fromisoformat(position["at"])
    return eta.total_seconds() / 60


def test_position_is_refused_before_the_window(drive_to):
    with pytest.raises(ConflictError, match="15 minutes"):
        drive_to(ORIGIN.point, -15.01)


def test_first_position_starts_the_offer(drive_to, offer):
    drive_to(ORIGIN.point, -15)

    offer.refresh_from_db()
    assert offer.state == "started"


def test_position_is_refused_after_three_hours_without_the_periodic_job(drive_to):
    with pytest.raises(ConflictError, match="completed"):
        drive_to(ORIGIN.point, 180)


def test_trip_can_be_started_only_inside_the_window(clock, driver_client, offer):
    url = f"/offers/{offer.id}/start"
    assert get_error(driver_client.post(url)) == (409, "sharing_not_open")

    clock.move_to(offer.sharing_starts_at, tick=False)

    assert driver_client.post(url).json()["state"] == "started"


def test_only_the_last_position_is_stored(drive_to):
    drive_to(ORIGIN.point, 0)
    drive_to(MILL.point, 6)

    assert DriverLocation.objects.get().point == MILL.point


def test_eta_is_to_each_passengers_own_pickup(drive_to, offer):
    at_origin = create_confirmed_booking(offer).passenger_id
    at_mill = create_confirmed_booking(offer, pickup=MILL).passenger_id

    positions = drive_to(get_grid_point(-7000, 0), 0)

    # The car drives at 40 km/h.
    assert get_eta_minutes(positions[at_origin]) == pytest.approx(1.5, abs=0.2)
    assert get_eta_minutes(positions[at_mill]) == pytest.approx(7.5, abs=0.3)


def test_eta_of_a_later_pickup_waits_for_the_departure(drive_to, offer, passenger):
    booking = create_confirmed_booking(offer, passenger, pickup=MILL)

    position = drive_to(MILL.point, -10)[passenger.id]

    assert position["phase"] == "approaching"
    assert datetime.fromisoformat(position["etaAt"]) == booking.pickup_at


def test_eta_includes_an_earlier_pickup_of_another_passenger(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger, pickup=MARKET)
    create_confirmed_booking(offer, pickup=HILL)

    position = drive_to(ORIGIN.point, 0)[passenger.id]

    # 9 km along the route, and 1 km to HILL and back.
    assert get_eta_minutes(position) == pytest.approx(16.5, abs=0.5)


def test_eta_on_board_includes_another_passengers_dropoff(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger)
    create_confirmed_booking(offer, dropoff=HILL)
    drive_to(ORIGIN.point, 0)

    position = drive_to(MILL.point, 6)[passenger.id]

    assert get_eta_minutes(position) == pytest.approx(15, abs=0.5)


def test_eta_before_the_departure_includes_an_earlier_pickup(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger, pickup=MARKET)
    create_confirmed_booking(offer, pickup=HILL)

    position = drive_to(ORIGIN.point, -10)[passenger.id]

    assert get_eta_minutes(position) == pytest.approx(10 + 16.5, abs=0.5)


def test_eta_excludes_a_later_pickup(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger, pickup=MILL)
    create_confirmed_booking(offer, pickup=HILL)

    position = drive_to(ORIGIN.point, 0)[passenger.id]

    assert get_eta_minutes(position) == pytest.approx(6, abs=0.3)


def test_eta_excludes_an_unconfirmed_pickup(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger, pickup=MARKET)
    create_request(offer, pickup=HILL)

    position = drive_to(ORIGIN.point, 0)[passenger.id]

    assert get_eta_minutes(position) == pytest.approx(13.5, abs=0.5)


def test_eta_excludes_a_pickup_that_the_car_has_skipped(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger, pickup=MARKET)
    create_confirmed_booking(offer, pickup=HILL)

    position = drive_to(get_grid_point(2000, 0), 12)[passenger.id]

    assert get_eta_minutes(position) == pytest.approx(1.5, abs=0.2)


def test_phase_follows_the_car(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger)
    path = [(get_grid_point(-7000, 0), -3), (ORIGIN.point, -1), (MILL.point, 6)]

    positions = [drive_to(*step)[passenger.id] for step in path]

    assert [position["phase"] for position in positions] == ["approaching", "atPickup", "onBoard"]
    assert get_eta_minutes(positions[-1]) == pytest.approx(12, abs=0.3)


def test_position_off_the_street_data_has_no_eta(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger)

    assert drive_to(get_grid_point(0, 30_000), -5)[passenger.id]["etaAt"] is None


def test_passenger_gets_no_position_after_their_dropoff(
    drive_to, offer, passenger, passenger_client
):
    booking = create_confirmed_booking(offer, passenger, dropoff=MILL)
    remaining = create_confirmed_booking(offer)
    drive_to(ORIGIN.point, 0)
    drive_to(MILL.point, 6)

    assert set(drive_to(MARKET.point, 13)) == {remaining.passenger_id}
    assert passenger_client.get(f"/bookings/{booking.id}/location").json() == {"location": None}


def test_dropoff_counts_when_no_position_fell_near_it(drive_to, offer):
    create_confirmed_booking(offer, dropoff=MILL)

    assert drive_to(MARKET.point, 13) == {}


def test_passing_the_dropoff_on_the_way_to_the_pickup_does_not_count(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger, dropoff=MILL)

    assert passenger.id in drive_to(MILL.point, -10)


def test_late_car_at_the_origin_keeps_reaching_its_passenger(drive_to, offer, passenger):
    create_confirmed_booking(offer, passenger, dropoff=MILL)

    assert passenger.id in drive_to(get_grid_point(-7000, 0), 20)


def test_reload_returns_the_relayed_position(drive_to, offer, passenger, passenger_client):
    booking = create_confirmed_booking(offer, passenger)
    position = drive_to(MILL.point, -10)[passenger.id]

    assert passenger_client.get(f"/bookings/{booking.id}/location").json()["location"] == position


@pytest.mark.parametrize(
    ("east_meters", "minutes", "expected_state"),
    [(5810, 18, "completed"), (5790, 18, "started"), (6000, -5, "started")],
)
def test_arrival_after_departure_completes_the_offer(
    drive_to, offer, east_meters, minutes, expected_state
):
    drive_to(get_grid_point(east_meters, 0), minutes)

    offer.refresh_from_db()
    assert offer.state == expected_state


def test_arrival_deletes_the_position(drive_to):
    drive_to(MARKET.point, 13)
    drive_to(DESTINATION.point, 18)

    assert not DriverLocation.objects.exists()


def test_ending_the_trip_stops_sharing(drive_to, driver_client, offer):
    drive_to(ORIGIN.point, 0)

    assert driver_client.post(f"/offers/{offer.id}/complete").json()["state"] == "completed"
    assert not DriverLocation.objects.exists()
    with pytest.raises(ConflictError):
        drive_to(MILL.point, 6)


def test_cancelling_the_offer_deletes_the_position(drive_to, driver, offer):
    drive_to(ORIGIN.point, 0)

    cancel_offer(driver, offer.id)

    assert not DriverLocation.objects.exists()
