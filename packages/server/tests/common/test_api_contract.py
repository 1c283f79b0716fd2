"""The fields that clients rely on. Others may be added; these are never renamed or dropped."""

import pytest
from drf_spectacular.generators import SchemaGenerator

FIELD_NAMES = {
    "User": "id authSubject displayName email companyId homePlaceId workPlaceId "
    "defaultModes createdAt",
    "Place": "id userId label lat lon address",
    "Route": "id legs departAt arriveAt durationMin transfers co2Grams",
    "Leg": "mode fromName toName start end lineName tripId delaySec polyline rideOfferId",
    "Stop": "id name lat lon kind",
    "Departure": "stopId line headsign scheduled expected platform status alertText",
    "Poi": "id kind name lat lon",
    "RideOffer": "id driverId originLat originLon destLat destLon meetingPointName departAt "
    "seatsTotal seatsLeft flexMin carText note companyOnly state",
    "Booking": "id offerId passengerId state createdAt",
    "DriverLocation": "offerId lat lon heading at",
    "ChatThread": "id bookingId externalConversationId",
    "SupportTicket": "id userId category text attachmentUri createdAt state",
}


@pytest.fixture(scope="module")
def schemas():
    return SchemaGenerator().get_schema(public=True)["components"]["schemas"]


@pytest.mark.parametrize("name", FIELD_NAMES)
def test_response_object_always_has_its_fields(schemas, name):
    assert set(FIELD_NAMES[name].split()) <= set(schemas[name]["required"])


def test_new_offer_requires_only_fields_of_the_offer(schemas):
    assert set(schemas["NewOfferRequest"]["required"]) <= set(FIELD_NAMES["RideOffer"].split())
