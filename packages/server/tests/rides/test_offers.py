"""Publishing, editing and cancelling offers."""

import uuid
from datetime import UTC, datetime, timedelta

import polyline
import pytest

from pendlo.rides.models import RideOffer
from tests.factories import UserFactory, create_api_client
from tests.helpers.api import get_error
from tests.rides.helpers import (
    DEPART_AT,
    DESTINATION,
    MARKET,
    MILL,
    NOW,
    ORIGIN,
    build_offer_body,
    build_stop,
    create_confirmed_booking,
    create_offer,
    create_request,
    delete_emails,
    list_emails,
)


def post_offer(client, **values):
    return client.post("/offers", build_offer_body(**values), format="json")


def patch_offer(client, offer, **values):
    return client.patch(f"/offers/{offer.id}", values, format="json")


def test_new_account_has_no_offers(driver_client):
    assert driver_client.get("/offers").json()["results"] == []


def test_published_offer_is_listed_as_open_with_all_seats(driver_client):
    assert post_offer(driver_client).status_code == 201

    [offer] = driver_client.get("/offers").json()["results"]
    assert (offer["state"], offer["seatsLeft"], offer["maxDetourMin"]) == ("open", 3, 5)
    assert offer["departAt"] == "2026-10-13T12:00:00+02:00"
    assert offer["bookingClosesAt"] == "2026-10-13T11:00:00+02:00"
    assert offer["sharingStartsAt"] == "2026-10-13T11:45:00+02:00"


@pytest.mark.parametrize(
    ("destination", "expected_name"),
    [(MILL, "Mill"), (build_stop(6125, 0), "Row 0"), (build_stop(6125, 3000), "48.3270, 14.3728")],
)
def test_ends_without_a_name_are_named(driver_client, destination, expected_name):
    body = build_offer_body(originLon=MARKET.lon, destLat=destination.lat, destLon=destination.lon)
    del body["meetingPointName"], body["destinationName"]

    offer = driver_client.post("/offers", body, format="json").json()

    assert (offer["meetingPointName"], offer["destinationName"]) == ("Market", expected_name)


def test_offer_follows_the_streets(driver_client):
    offer = post_offer(driver_client).json()

    assert offer["distanceMeters"] == pytest.approx(12_000, rel=0.01)
    assert polyline.decode(offer["polyline"])[-1] == pytest.approx(DESTINATION.point, abs=1e-5)


def test_peak_departure_takes_longer(settings):
    off_peak, peak = create_offer(), create_offer(depart_at=NOW + timedelta(hours=7))

    ratio = (peak.arrive_at - peak.depart_at) / (off_peak.arrive_at - off_peak.depart_at)
    assert ratio == pytest.approx(settings.PEAK_TRAVEL_TIME_FACTOR, abs=0.01)


def test_arrival_is_right_across_the_repeated_hour(driver_client, offer):
    response = post_offer(driver_client, departAt="2026-10-25T02:55:00+02:00")

    depart_at, arrive_at = (
        datetime.fromisoformat(response.json()[name]) for name in ("departAt", "arriveAt")
    )
    assert arrive_at - depart_at == offer.arrive_at - offer.depart_at


@pytest.mark.parametrize(
    ("depart_at", "expected_status"),
    [("2026-10-13T17:31:00Z", 201), ("2026-10-13T19:30:00+02:00", 400)],
)
def test_lead_time_is_compared_across_time_zones(clock, driver_client, depart_at, expected_status):
    clock.move_to(datetime(2026, 10, 13, 16, 30, tzinfo=UTC), tick=False)

    assert post_offer(driver_client, departAt=depart_at).status_code == expected_status


@pytest.mark.parametrize(
    ("values", "expected_code", "expected_field"),
    [
        ({"seatsTotal": 0}, "invalid_input", "seatsTotal"),
        ({"seatsTotal": 5}, "invalid_input", "seatsTotal"),
        ({"flexMin": 16}, "invalid_input", "flexMin"),
        ({"maxDetourMin": 16}, "invalid_input", "maxDetourMin"),
        ({"note": "x" * 201}, "invalid_input", "note"),
        ({"note": "a\x00b"}, "invalid_input", "note"),
        ({"originLat": "NaN"}, "invalid_input", "originLat"),
        ({"originLat": 10**400}, "invalid_input", "originLat"),
        ({"departAt": "9999-12-31T23:59:59Z"}, "invalid_input", "departAt"),
        ({"departAt": "0001-01-01T00:00:00Z"}, "invalid_input", "departAt"),
        ({"departAt": "2028-01-01T08:00:00Z"}, "departure_too_late", "departAt"),
        ({"originLat": 47.07}, "outside_service_area", "originLat"),
        ({"destLat": 48.59}, "no_driving_route", "destLat"),
        ({"destLon": ORIGIN.lon + 0.001}, "ride_too_short", "destLat"),
    ],
)
def test_invalid_offer_names_the_field(driver_client, values, expected_code, expected_field):
    response = post_offer(driver_client, **values)

    assert get_error(response) == (400, expected_code)
    assert response.json()["fields"][0]["field"] == expected_field


def test_company_only_needs_a_company():
    client = create_api_client(UserFactory(company=None))

    assert get_error(post_offer(client, companyOnly=True)) == (400, "company_required")


def test_repeated_request_id_publishes_one_offer(driver_client):
    request_id = str(uuid.uuid4())

    ids = {post_offer(driver_client, requestId=request_id).json()["id"] for _ in range(2)}

    assert len(ids) == RideOffer.objects.count() == 1


def test_note_can_be_edited_within_the_lead_time(clock, driver_client, offer):
    clock.move_to(DEPART_AT - timedelta(minutes=20), tick=False)

    response = patch_offer(driver_client, offer, note="Red car", departAt=DEPART_AT.isoformat())

    assert response.json()["note"] == "Red car"


def test_new_departure_keeps_the_lead_time(driver_client, offer):
    response = patch_offer(driver_client, offer, departAt=(NOW + timedelta(hours=1)).isoformat())

    assert get_error(response) == (400, "departure_too_soon")


def test_seats_cannot_fall_below_the_confirmed_count(driver_client, offer):
    create_confirmed_booking(offer)
    create_confirmed_booking(offer)

    response = patch_offer(driver_client, offer, seatsTotal=1)

    assert get_error(response) == (409, "seats_below_confirmed")


def test_seat_count_decides_between_open_and_full(driver_client, offer):
    create_confirmed_booking(offer)

    assert patch_offer(driver_client, offer, seatsTotal=1).json()["state"] == "full"
    assert patch_offer(driver_client, offer, seatsTotal=2).json()["state"] == "open"


def test_company_only_cannot_exclude_an_active_booking(driver_client, offer):
    create_request(offer)

    response = patch_offer(driver_client, offer, companyOnly=True)

    assert get_error(response) == (409, "other_company_booked")


def test_passenger_follows_a_new_time_and_meeting_point(driver_client, offer, passenger):
    booking = create_confirmed_booking(offer, passenger)
    delete_emails()
    origin, depart_at = build_stop(-5000, 0, "Bakery"), DEPART_AT + timedelta(minutes=30)

    patch_offer(
        driver_client,
        offer,
        originLon=origin.lon,
        meetingPointName=origin.name,
        departAt=depart_at.isoformat(),
    )

    booking.refresh_from_db()
    assert (booking.pickup, booking.pickup_at) == (origin, depart_at)
    [email] = list_emails(passenger)
    assert "Pickup: Bakery, Tue 13/10 at 12:30" in email.body


def test_new_note_sends_no_email(driver_client, offer, passenger):
    create_confirmed_booking(offer, passenger)
    delete_emails()

    patch_offer(driver_client, offer, note="Red car")

    assert list_emails(passenger) == []


def test_later_departure_does_not_reopen_an_expired_request(clock, driver_client, offer):
    create_request(offer)
    clock.move_to(offer.booking_closes_at, tick=False)

    response = patch_offer(driver_client, offer, departAt="2026-10-13T14:00:00+02:00")

    assert response.json()["bookings"][0]["state"] == "declined"


def test_cancelling_ends_all_bookings_and_notifies_the_passengers(driver_client, offer):
    passengers = [create_confirmed_booking(offer).passenger, create_request(offer).passenger]
    delete_emails()

    result = driver_client.post(f"/offers/{offer.id}/cancel").json()

    assert result["state"] == "cancelled"
    assert {(b["state"], b["endReason"]) for b in result["bookings"]} == {
        ("cancelled", "offerCancelled")
    }
    assert [len(list_emails(passenger)) for passenger in passengers] == [1, 1]


def test_cancelled_offer_cannot_be_edited(driver_client, offer):
    driver_client.post(f"/offers/{offer.id}/cancel")

    assert get_error(patch_offer(driver_client, offer, note="x")) == (409, "offer_not_editable")


def test_completed_offer_moves_to_the_past_without_the_periodic_job(clock, driver_client, offer):
    clock.move_to(offer.completes_at, tick=False)

    assert driver_client.get("/offers").json()["results"] == []
    [past_offer] = driver_client.get("/offers", {"scope": "past"}).json()["results"]
    assert past_offer["state"] == "completed"


def test_pages_list_every_offer_once_and_soonest_first(driver, driver_client):
    hours = range(55, 0, -1)
    offers = [create_offer(driver, DEPART_AT + timedelta(hours=hour)) for hour in hours]

    first_page = driver_client.get("/offers").json()
    second_page = driver_client.get(first_page["next"]).json()

    ids = [offer["id"] for offer in first_page["results"] + second_page["results"]]
    assert ids == [str(offer.id) for offer in reversed(offers)]
