"""The periodic jobs for deadlines and the evening reminder."""

from datetime import datetime, timedelta

import pytest

from pendlo.rides import tasks
from pendlo.rides.models import DriverLocation
from pendlo.rides.services.trips import complete_offer, record_location
from tests.rides.helpers import (
    ORIGIN,
    create_confirmed_booking,
    create_offer,
    create_request,
    delete_emails,
    list_emails,
)

EVENING = datetime.fromisoformat("2026-10-13T19:00:00+02:00")
EARLY_DEPARTURE = datetime.fromisoformat("2026-10-14T07:59:00+02:00")


def run_reminders(clock, now):
    delete_emails()
    clock.move_to(now, tick=False)
    tasks.send_evening_reminders()


def test_unanswered_request_is_declined_and_announced_once(clock, offer, passenger, capture_events):
    create_request(offer, passenger)
    clock.move_to(offer.booking_closes_at, tick=False)

    [frame] = capture_events(tasks.apply_due_deadlines)[passenger.id]

    assert (frame["data"]["state"], frame["data"]["endReason"]) == ("declined", "unanswered")
    assert capture_events(tasks.apply_due_deadlines) == {}
    assert "public transport" in list_emails(passenger)[0].body


def test_request_survives_until_the_cutoff(clock, offer, capture_events):
    create_request(offer)
    clock.move_to(offer.booking_closes_at - timedelta(seconds=1), tick=False)

    assert capture_events(tasks.apply_due_deadlines) == {}


def test_trip_completes_three_hours_after_departure(clock, region, driver, offer):
    booking = create_confirmed_booking(offer)
    clock.move_to(offer.depart_at, tick=False)
    record_location(region, driver, offer.id, ORIGIN.point, None)
    clock.move_to(offer.depart_at + timedelta(hours=3), tick=False)

    tasks.apply_due_deadlines()

    booking.refresh_from_db()
    assert (booking.state, booking.offer.state) == ("completed", "completed")
    assert not DriverLocation.objects.exists()


def test_booking_of_an_ended_trip_completes_only_at_its_deadline(clock, driver, offer):
    booking = create_confirmed_booking(offer)
    clock.move_to(offer.arrive_at, tick=False)
    complete_offer(driver, offer.id)
    states = []

    for now in (offer.arrive_at, offer.completes_at):
        clock.move_to(now, tick=False)
        tasks.apply_due_deadlines()
        booking.refresh_from_db()
        states.append(booking.state)

    assert states == ["confirmed", "completed"]


@pytest.mark.parametrize("delay_hours", [0, 7])
def test_both_sides_are_reminded_even_by_a_late_job(clock, driver, passenger, delay_hours):
    create_request(create_offer(driver, EARLY_DEPARTURE), passenger)

    run_reminders(clock, EVENING + timedelta(hours=delay_hours))

    assert [email.subject for email in list_emails(driver) + list_emails(passenger)] == [
        "Peter is waiting for your answer for Wed 14/10 at 07:59",
        "Your ride on Wed 14/10 at 07:59 is not confirmed yet",
    ]


def test_reminder_is_sent_once(clock, driver):
    create_request(create_offer(driver, EARLY_DEPARTURE))
    run_reminders(clock, EVENING)
    assert len(list_emails(driver)) == 1

    run_reminders(clock, EVENING + timedelta(minutes=1))

    assert list_emails(driver) == []


@pytest.mark.parametrize(
    ("depart_at", "now"),
    [
        (EARLY_DEPARTURE, EVENING - timedelta(minutes=1)),
        (EARLY_DEPARTURE + timedelta(minutes=1), EVENING),
        (EARLY_DEPARTURE + timedelta(days=1), EVENING),
        (EVENING + timedelta(hours=3), EVENING),
    ],
)
def test_reminder_is_only_for_tomorrows_early_rides(clock, driver, depart_at, now):
    create_request(create_offer(driver, depart_at))

    run_reminders(clock, now)

    assert list_emails(driver) == []


def test_answered_request_gets_no_reminder(clock, driver):
    create_confirmed_booking(create_offer(driver, EARLY_DEPARTURE))

    run_reminders(clock, EVENING)

    assert list_emails(driver) == []


def test_every_scheduled_task_exists(settings):
    names = {entry["task"] for entry in settings.RIDES_BEAT_SCHEDULE.values()}

    assert names == {getattr(tasks, name.rpartition(".")[2]).name for name in names}
