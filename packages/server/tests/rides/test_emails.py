"""Who gets which e-mail, and in which language."""

import pytest

from pendlo.rides.matching.plans import RidePlan
from pendlo.rides.notifications.email_texts import EmailKind
from pendlo.rides.notifications.emails import queue_ride_email
from pendlo.rides.services.bookings import cancel_booking, confirm_booking, decline_booking
from tests.factories import UserFactory
from tests.rides.helpers import (
    create_confirmed_booking,
    create_offer,
    create_request,
    delete_emails,
    list_emails,
)


def list_subjects(user):
    return [email.subject for email in list_emails(user)]


def test_request_goes_to_the_driver_only(driver, passenger, offer):
    create_request(offer, passenger)

    assert list_subjects(driver) == ["Peter would like a seat on Tue 13/10 at 12:00"]
    assert list_subjects(passenger) == []


@pytest.mark.parametrize(
    ("answer", "expected_subject"),
    [
        (confirm_booking, "Your ride on Tue 13/10 at 12:00 is confirmed"),
        (decline_booking, "No seat on Tue 13/10 at 12:00"),
    ],
)
def test_answer_goes_to_the_passenger(driver, passenger, offer, answer, expected_subject):
    answer(driver, create_request(offer, passenger).id)

    assert list_subjects(passenger) == [expected_subject]


@pytest.mark.parametrize("is_by_driver", [True, False])
def test_cancellation_goes_to_the_other_side(driver, passenger, offer, is_by_driver):
    actor, other = (driver, passenger) if is_by_driver else (passenger, driver)
    booking = create_confirmed_booking(offer, passenger)
    delete_emails()

    cancel_booking(actor, booking.id)

    assert (len(list_emails(actor)), len(list_emails(other))) == (0, 1)


def test_email_is_in_the_recipients_language(passenger):
    driver = UserFactory(language="de")

    create_request(create_offer(driver), passenger)

    assert list_subjects(driver) == ["Peter möchte am Di, 13.10. um 12:00 mitfahren"]


def test_emails_can_be_turned_off():
    driver = UserFactory(ride_emails_enabled=False)

    create_request(create_offer(driver))

    assert list_emails(driver) == []


def write_all_emails(offer, language, counterpart):
    """Returns one body per kind."""
    recipient = UserFactory(language=language)
    for kind in EmailKind:
        queue_ride_email(kind, recipient, counterpart, offer, RidePlan.from_offer(offer))
    return [email.body for email in list_emails(recipient)]


@pytest.mark.parametrize("language", ["en", "de"])
def test_every_text_names_the_counterpart_literally(offer, language):
    bodies = write_all_emails(offer, language, UserFactory(display_name="{time}"))

    assert sum("{time}" in body for body in bodies) == len(EmailKind)


@pytest.mark.parametrize("language", ["en", "de"])
def test_no_text_holds_the_counterparts_address(driver, offer, language):
    bodies = write_all_emails(offer, language, driver)

    assert sum(driver.email not in body for body in bodies) == len(EmailKind)
