"""What deactivating a user or a company in the back office does to rides."""

import pytest

from pendlo.rides.models import Booking
from tests.factories import build_company_form
from tests.rides.helpers import create_confirmed_booking, create_offer, delete_emails, list_emails


def deactivate_user(operator_client, user):
    operator_client.post(f"/admin/accounts/user/{user.id}/change/", {})


def deactivate_company(operator_client, user):
    form = build_company_form(user.company)
    operator_client.post(f"/admin/accounts/company/{user.company_id}/change/", form)


@pytest.mark.parametrize("deactivate_account", [deactivate_user, deactivate_company])
def test_passenger_of_a_deactivated_driver_is_notified(
    operator_client, driver, passenger, offer, deactivate_account
):
    create_confirmed_booking(offer, passenger)
    delete_emails()

    deactivate_account(operator_client, driver)

    assert Booking.objects.get().state == "cancelled"
    assert "is cancelled" in list_emails(passenger)[0].subject


def test_deactivated_passenger_frees_only_their_own_seat(operator_client, passenger):
    offer = create_offer(seats_total=2)
    create_confirmed_booking(offer, passenger)
    create_confirmed_booking(offer)

    deactivate_user(operator_client, passenger)

    offer.refresh_from_db()
    assert (offer.state, offer.seats_left) == ("open", 1)


def test_offer_without_bookings_is_kept_for_a_reactivation(operator_client, driver, offer):
    deactivate_user(operator_client, driver)

    offer.refresh_from_db()
    assert offer.state == "open"
