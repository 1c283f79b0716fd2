"""What deleting an account does to rides."""

from datetime import time

from django.apps import apps

from pendlo.rides import tasks
from pendlo.rides.services.chat import send_message
from pendlo.rides.services.series import create_series
from pendlo.rides.services.subscriptions import create_subscription
from pendlo.rides.services.trips import record_location
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    ORIGIN,
    build_details,
    create_confirmed_booking,
    create_offer,
    delete_emails,
    list_emails,
)


def count_rows():
    return {m.__name__: m.objects.count() for m in apps.get_app_config("rides").get_models()}


def test_deleting_both_sides_empties_every_ride_table(
    clock, region, driver, passenger, offer, driver_client, passenger_client
):
    create_subscription(region, passenger, ORIGIN, DESTINATION, DEPART_AT, "depart")
    tasks.notify_subscribers()
    create_series(region, driver, **build_details(), weekdays=[1], depart_time=time(7))
    send_message(passenger, create_confirmed_booking(offer, passenger).id, "Hi")
    clock.move_to(DEPART_AT, tick=False)
    record_location(region, driver, offer.id, ORIGIN.point, None)
    assert all(count_rows().values())

    driver_client.delete("/me")
    remaining_tables = [name for name, row_count in count_rows().items() if row_count]
    passenger_client.delete("/me")

    assert remaining_tables == ["OfferSubscription"]
    assert not any(count_rows().values())


def test_passengers_of_a_deleted_driver_are_notified(
    driver_client, passenger, offer, capture_events
):
    create_confirmed_booking(offer, passenger)
    delete_emails()

    [frame] = capture_events(driver_client.delete, "/me")[passenger.id]

    assert frame["data"]["endReason"] == "offerCancelled"
    assert "is cancelled" in list_emails(passenger)[0].subject


def test_deleted_passenger_frees_the_seat(driver, passenger, passenger_client):
    offer = create_offer(driver, seats_total=1)
    create_confirmed_booking(offer, passenger)

    passenger_client.delete("/me")

    offer.refresh_from_db()
    assert (offer.state, offer.seats_left) == ("open", 1)


def test_deleted_passenger_leaves_no_message(driver, passenger, passenger_client, offer):
    send_message(driver, create_confirmed_booking(offer, passenger).id, "Hi Peter")

    passenger_client.delete("/me")

    assert count_rows()["ChatMessage"] == 0


def test_driver_gets_an_email_about_a_deleted_passenger(driver, passenger, passenger_client, offer):
    create_confirmed_booking(offer, passenger)
    delete_emails()

    passenger_client.delete("/me")

    assert len(list_emails(driver)) == 1
