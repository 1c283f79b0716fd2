"""Weekly offers."""

import uuid
from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from pendlo.rides import tasks
from pendlo.rides.models import OfferSeries, RideOffer
from tests.helpers.api import get_error
from tests.rides.helpers import (
    DESTINATION,
    MILL,
    ORIGIN,
    build_offer_body,
    create_confirmed_booking,
    delete_emails,
    list_emails,
)

MONDAY, TUESDAY, WEDNESDAY, SUNDAY = 1, 2, 3, 7


@pytest.fixture
def post_series(driver_client):
    def post_values(**values):
        body = build_offer_body(**{"weekdays": [WEDNESDAY], "departTime": "07:30", **values})
        return driver_client.post("/offer-series", body, format="json")

    return post_values


@pytest.fixture
def patch_series(driver_client):
    def patch_values(**values):
        url = f"/offer-series/{OfferSeries.objects.get().id}"
        return driver_client.patch(url, values, format="json")

    return patch_values


def list_offers(**filters):
    return list(RideOffer.objects.filter(**filters).order_by("depart_at"))


def list_departures():
    offers = list_offers(state__in=["open", "full"])
    return [f"{timezone.localtime(offer.depart_at):%m-%d %H:%M}" for offer in offers]


def test_two_weeks_are_published(post_series):
    response = post_series()

    assert (response.status_code, response.json()["departTime"]) == (201, "07:30")
    assert list_departures() == ["10-14 07:30", "10-21 07:30"]


@pytest.mark.parametrize(("depart_time", "expected"), [("11:01", "10-13"), ("11:00", "10-20")])
def test_today_is_published_only_with_the_lead_time(post_series, depart_time, expected):
    post_series(weekdays=[TUESDAY], departTime=depart_time)

    assert list_departures()[0] == f"{expected} {depart_time}"


def test_local_time_stays_across_the_clock_change(post_series):
    post_series(weekdays=[SUNDAY])

    before, after = list_offers()
    assert list_departures() == ["10-18 07:30", "10-25 07:30"]
    assert after.depart_at - before.depart_at == timedelta(days=7, hours=1)


def test_skipped_local_time_moves_an_hour_later(clock, post_series, driver, driver_client):
    clock.move_to(datetime.fromisoformat("2027-03-27T10:00:00+01:00"), tick=False)
    driver_client.force_authenticate(driver)

    post_series(weekdays=[SUNDAY], departTime="02:30")

    assert list_departures() == ["03-28 03:30", "04-04 02:30"]


@pytest.mark.parametrize(
    ("values", "expected"),
    [({}, ["10-19 07:30"]), ({"skipsHolidays": False}, ["10-19 07:30", "10-26 07:30"])],
)
def test_national_day_is_skipped_by_default(post_series, values, expected):
    post_series(weekdays=[MONDAY], **values)

    assert list_departures() == expected


def test_series_waits_for_its_start_date(post_series):
    post_series(startsOn="2026-10-15")

    assert list_departures() == ["10-21 07:30"]


def test_return_trip_swaps_the_ends(post_series):
    post_series(returnTime="16:30")

    offer = list_offers(is_return=True)[0]
    assert (offer.origin, offer.destination) == (DESTINATION, ORIGIN)


def test_night_shift_returns_the_next_morning(post_series):
    post_series(departTime="21:30", returnTime="06:15")

    assert list_departures()[:2] == ["10-14 21:30", "10-15 06:15"]


def test_return_moves_to_the_next_day_when_the_departure_passes_it(post_series, patch_series):
    post_series(returnTime="16:30")

    patch_series(departTime="21:30")

    assert list_departures()[:2] == ["10-14 21:30", "10-15 16:30"]


def test_job_extends_the_series_without_duplicates(clock, post_series):
    post_series()
    clock.shift(timedelta(days=1))

    tasks.extend_all_series()
    tasks.extend_all_series()

    assert list_departures() == ["10-14 07:30", "10-21 07:30", "10-28 07:30"]


def test_cancelled_day_is_not_published_again(post_series, patch_series, driver_client):
    post_series()
    driver_client.post(f"/offers/{list_offers()[0].id}/cancel")

    patch_series(departTime="07:45")
    tasks.extend_all_series()

    assert list_departures() == ["10-21 07:45"]


def test_moved_day_keeps_its_time_when_another_field_changes(
    post_series, patch_series, driver_client
):
    post_series()
    body = {"departAt": "2026-10-14T09:00:00+02:00"}
    driver_client.patch(f"/offers/{list_offers()[0].id}", body, format="json")

    patch_series(note="Red car", departTime="07:30")

    assert list_departures() == ["10-14 09:00", "10-21 07:30"]
    assert {offer.note for offer in list_offers()} == {"Red car"}


def test_new_time_notifies_the_passengers(post_series, patch_series, passenger):
    post_series()
    create_confirmed_booking(list_offers()[0], passenger)
    delete_emails()

    patch_series(departTime="07:45")

    assert list_emails(passenger)[0].subject == "Your ride has changed: Wed 14/10 at 07:45"


def test_new_meeting_point_becomes_the_return_trips_destination(post_series, patch_series):
    post_series(returnTime="16:30")

    patch_series(meetingPointName="Bakery")

    assert {offer.destination_name for offer in list_offers(is_return=True)} == {"Bakery"}


def test_conflict_on_one_day_changes_no_day(post_series, patch_series):
    post_series()
    for _ in range(2):
        create_confirmed_booking(list_offers()[1])

    assert get_error(patch_series(seatsTotal=1)) == (409, "seats_below_confirmed")
    assert {offer.seats_total for offer in list_offers()} == {3}


def test_removed_weekday_cancels_its_bookings(post_series, patch_series):
    post_series()
    booking = create_confirmed_booking(list_offers()[0])

    patch_series(weekdays=[SUNDAY])

    booking.refresh_from_db()
    assert booking.state == "cancelled"


def test_removed_weekday_with_a_booking_can_be_added_again(post_series, patch_series):
    post_series()
    create_confirmed_booking(list_offers()[0])
    patch_series(weekdays=[SUNDAY])

    patch_series(weekdays=[WEDNESDAY])

    assert list_departures() == ["10-14 07:30", "10-21 07:30"]


def test_return_trips_can_be_removed(post_series, patch_series):
    post_series(returnTime="16:30")

    patch_series(returnTime=None)

    assert list_offers(is_return=True) == []


def test_cancelling_the_series_keeps_only_the_cancelled_bookings(post_series, driver_client):
    series_id = post_series().json()["id"]
    booking = create_confirmed_booking(list_offers()[0])

    assert driver_client.delete(f"/offer-series/{series_id}").status_code == 204

    booking.refresh_from_db()
    assert (booking.state, list_offers()) == ("cancelled", [booking.offer])
    assert driver_client.get("/offer-series").json() == []


def test_repeated_request_id_creates_one_series(post_series):
    request_id = str(uuid.uuid4())

    assert post_series(requestId=request_id).json() == post_series(requestId=request_id).json()


@pytest.mark.parametrize(
    ("values", "expected_code"),
    [
        ({"weekdays": []}, "invalid_input"),
        ({"weekdays": [8]}, "invalid_input"),
        ({"departTime": "24:00"}, "invalid_input"),
        ({"returnTime": "07:30"}, "return_equals_departure"),
        ({"startsOn": "9999-12-31"}, "departure_too_late"),
        ({"originLat": 47.07}, "outside_service_area"),
    ],
)
def test_invalid_series_is_refused(post_series, values, expected_code):
    assert get_error(post_series(**values)) == (400, expected_code)


def test_destination_without_a_name_is_named(driver_client):
    body = build_offer_body(destLon=MILL.lon, weekdays=[WEDNESDAY], departTime="07:30")
    del body["destinationName"]

    driver_client.post("/offer-series", body, format="json")

    assert {offer.destination_name for offer in list_offers()} == {"Mill"}
