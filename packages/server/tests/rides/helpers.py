"""Places, times and builders for ride tests on the street grid."""

from datetime import UTC, datetime, timedelta

from dev.rides.offer_ends import build_end_values
from pendlo.mail.models import OutgoingEmail
from pendlo.region.active import get_active_region
from pendlo.rides.locations import NamedPoint
from pendlo.rides.services import bookings, offers
from tests.factories import UserFactory
from tests.helpers.api import format_point
from tests.helpers.street_grid import get_grid_point

# Tuesday, 10:00 in Vienna: outside the peaks.
NOW = datetime(2026, 10, 13, 8, tzinfo=UTC)
DEPART_AT = NOW + timedelta(hours=2)


def build_stop(east_meters, north_meters, name="Stop"):
    return NamedPoint(*get_grid_point(east_meters, north_meters), name)


# The default ride runs 12 km east along one street.
ORIGIN = build_stop(-6000, 0, "West Gate")
DESTINATION = build_stop(6000, 0, "East Works")
# Stations of the `region` fixture. MILL is on the route, HILL 1 km off it and RIDGE 5 km off it.
MILL = build_stop(-2000, 0, "Mill")
HILL = build_stop(0, 1000, "Hill")
MARKET = build_stop(3000, 0, "Market")
RIDGE = build_stop(0, 5000, "Ridge")
STATIONS = (MILL, HILL, MARKET, RIDGE)


def build_details(origin=ORIGIN, destination=DESTINATION, **values):
    return {**build_end_values(origin, destination), "seats_total": 3, **values}


def build_offer_body(**values):
    return {
        "originLat": ORIGIN.lat,
        "originLon": ORIGIN.lon,
        "meetingPointName": ORIGIN.name,
        "destLat": DESTINATION.lat,
        "destLon": DESTINATION.lon,
        "destinationName": DESTINATION.name,
        "departAt": DEPART_AT.isoformat(),
        "seatsTotal": 3,
        **values,
    }


def create_offer(driver=None, depart_at=DEPART_AT, **values):
    details = build_details(depart_at=depart_at, **values)
    return offers.create_offer(get_active_region(), driver or UserFactory(), **details)


def create_request(offer, passenger=None, **values):
    passenger = passenger or UserFactory()
    return bookings.request_booking(get_active_region(), passenger, offer.id, **values)[0]


def create_confirmed_booking(offer, passenger=None, **values):
    booking = create_request(offer, passenger, **values)
    bookings.confirm_booking(offer.driver, booking.id)
    booking.refresh_from_db()
    return booking


def list_matches(client, start=ORIGIN, end=DESTINATION, time=DEPART_AT, **parameters):
    query = {"from": format_point(start), "to": format_point(end), "time": time.isoformat()}
    response = client.get("/offers/matches", query | parameters)
    assert response.status_code == 200, response.json()
    return response.json()["matches"]


def list_emails(user):
    return list(OutgoingEmail.objects.filter(recipient=user.email).order_by("created_at"))


def delete_emails():
    OutgoingEmail.objects.all().delete()
