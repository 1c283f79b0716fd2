"""The sample rides and the simulated drivers of the development stack."""

from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from dev.rides.seeds import seed_rides
from dev.rides.simulation import run_simulation_step
from dev.users import get_or_create_dev_user
from pendlo.mail.models import OutgoingEmail
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.selectors.bookings import find_next_booking
from pendlo.rides.selectors.live_car import find_live_car
from pendlo.rides.services.chat import send_message
from tests.rides.helpers import create_request


@pytest.fixture
def anna(region):
    seed_rides(region)
    return get_or_create_dev_user("anna@stahl.example")


def test_main_login_has_bookings_in_several_states(anna):
    states = Booking.objects.filter(passenger=anna).values_list("state", flat=True)

    assert set(states) == {"requested", "confirmed", "declined", "completed"}


def test_seeding_queues_no_email(anna):
    assert not OutgoingEmail.objects.exists()


@pytest.mark.parametrize(
    "now", ["2026-10-14T05:59:59+02:00", "2026-10-14T14:59:59+02:00", "2026-10-25T02:30+01:00"]
)
def test_seeding_succeeds_at_any_time(clock, region, now):
    clock.move_to(datetime.fromisoformat(now).timestamp(), tick=False)

    seed_rides(region)

    assert Booking.objects.filter(passenger__email="anna@stahl.example", state="requested").exists()


def test_seeding_again_replaces_only_the_sample(region, anna, offer):
    expected_count = RideOffer.objects.count()

    seed_rides(region)

    assert RideOffer.objects.count() == expected_count
    assert RideOffer.objects.filter(id=offer.id).exists()


def test_simulated_car_drives_the_whole_trip(clock, region, anna):
    booking_id, phases = find_next_booking(anna).id, []

    for _ in range(60):
        run_simulation_step(region)
        live_car = find_live_car(region, Booking.objects.get(id=booking_id))
        phases.append(live_car and live_car.phase)
        clock.shift(timedelta(seconds=30))

    assert list(dict.fromkeys(phases)) == ["approaching", "atPickup", "onBoard", None]


def test_simulation_accepts_only_requests_for_sample_offers(clock, region, anna, offer):
    sample_offer = RideOffer.objects.filter(series__isnull=False).latest("depart_at")
    sample_booking, other_booking = create_request(sample_offer, anna), create_request(offer)
    clock.shift(timedelta(seconds=5))

    run_simulation_step(region)

    states = [Booking.objects.get(id=b.id).state for b in (sample_booking, other_booking)]
    assert states == ["confirmed", "requested"]


def test_simulated_driver_answers_a_message(clock, region, anna):
    booking = find_next_booking(anna)
    send_message(anna, booking.id, "Running 5 min late")
    clock.shift(timedelta(seconds=5))

    run_simulation_step(region)

    assert booking.messages.get(created_at=timezone.now()).text == "No problem, I'll wait."
