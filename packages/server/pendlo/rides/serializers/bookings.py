"""Payloads of bookings, and of offers together with their bookings."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from pendlo.common.serializers import AttributeSerializer, PointSerializer, serialize_value
from pendlo.rides.choices import (
    Availability,
    BookingEndReason,
    BookingState,
    FollowUpKind,
    RideRole,
)
from pendlo.rides.locations import PassengerTrip
from pendlo.rides.models import Booking, RideOffer
from pendlo.rides.selectors.offers import get_availability
from pendlo.rides.serializers.fields import (
    NamedPointSerializer,
    RideUserSerializer,
    TimestampInputField,
)
from pendlo.rides.serializers.offers import RideOfferSerializer
from pendlo.rides.serializers.viewer import get_viewer
from pendlo.routing.geometry import Point


class PassengerTripInputSerializer(serializers.Serializer[Any]):
    start = PointSerializer()
    end = PointSerializer()
    arrive_by = TimestampInputField(required=False, help_text="Default: the arrival by this ride.")

    def to_internal_value(self, data: Any) -> PassengerTrip:
        values = super().to_internal_value(data)
        start, end = Point(**values["start"]), Point(**values["end"])
        return PassengerTrip(start, end, values.get("arrive_by"))


class NewBookingSerializer(serializers.Serializer[Any]):
    pickup = NamedPointSerializer(required=False, help_text="Default: the meeting point.")
    dropoff = NamedPointSerializer(required=False, help_text="Default: the offer's destination.")
    trip = PassengerTripInputSerializer(required=False, help_text="Default: pickup to drop-off.")
    request_id = serializers.UUIDField(required=False, help_text="Idempotency key.")


class PassengerTripSerializer(AttributeSerializer):
    """The parameters of the `GET /routes` request for the public transport fallback."""

    start = PointSerializer(source="trip_start")
    end = PointSerializer(source="trip_end")
    arrive_by = serializers.DateTimeField(source="trip_arrive_by")


class UnreadCountField(serializers.IntegerField):
    def to_representation(self, value: Any) -> int:
        booking: Booking = value
        return booking.get_unread_count(get_viewer().id)


class ChatThreadSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    booking_id = serializers.UUIDField(source="id")
    external_conversation_id = serializers.CharField(source="channel_name")
    unread_count = UnreadCountField(source="*")
    can_send_messages = serializers.BooleanField()


class BookingSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    offer_id = serializers.UUIDField()
    passenger_id = serializers.UUIDField()
    passenger = RideUserSerializer()
    role = serializers.SerializerMethodField(help_text="The requesting user's role.")
    state = serializers.ChoiceField(BookingState.choices, source="effective_state")
    end_reason = serializers.ChoiceField(
        BookingEndReason.choices, source="effective_end_reason", allow_null=True
    )
    created_at = serializers.DateTimeField()
    pickup = NamedPointSerializer()
    pickup_at = serializers.DateTimeField()
    dropoff = NamedPointSerializer()
    dropoff_at = serializers.DateTimeField()
    is_detour = serializers.BooleanField()
    detour_min = serializers.IntegerField(help_text="The driver's extra minutes.")
    is_dropped_off = serializers.BooleanField()
    chat_thread = ChatThreadSerializer(source="*")
    trip = serializers.SerializerMethodField(help_text="Null for the driver.")

    @extend_schema_field(serializers.ChoiceField(RideRole.choices))
    def get_role(self, booking: Booking) -> str:
        return booking.get_role(get_viewer().id)

    @extend_schema_field(PassengerTripSerializer(allow_null=True))
    def get_trip(self, booking: Booking) -> Any:
        if booking.passenger_id != get_viewer().id:
            return None
        return serialize_value(PassengerTripSerializer, booking)


class BookingDetailSerializer(BookingSerializer):
    offer = RideOfferSerializer()


class OfferDetailSerializer(RideOfferSerializer):
    availability = serializers.SerializerMethodField()
    bookings = BookingSerializer(
        many=True,
        source="visible_bookings",
        help_text="Newest first. The driver sees all, anybody else only their own.",
    )

    @extend_schema_field(serializers.ChoiceField(Availability.choices))
    def get_availability(self, offer: RideOffer) -> str:
        return get_availability(offer, get_viewer())


class FollowUpSerializer(AttributeSerializer):
    kind = serializers.ChoiceField(FollowUpKind.choices)
    offer_id = serializers.UUIDField(source="offer.id")
    pickup_at = serializers.DateTimeField(source="plan.pickup_at")
    availability = serializers.ChoiceField(Availability.choices)


class FollowUpInputSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField(FollowUpKind.choices)
