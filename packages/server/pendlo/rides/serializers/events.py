"""Payloads that travel only over the WebSocket."""

from typing import Any

from rest_framework import serializers

from pendlo.rides.choices import (
    BookingChange,
    BookingEndReason,
    BookingState,
    OfferState,
    RideRole,
)
from pendlo.rides.serializers.fields import NamedPointSerializer


class BookingStateEventSerializer(serializers.Serializer[Any]):
    booking_id = serializers.UUIDField()
    offer_id = serializers.UUIDField()
    state = serializers.ChoiceField(BookingState.choices)
    end_reason = serializers.ChoiceField(BookingEndReason.choices, allow_null=True)
    change = serializers.ChoiceField(BookingChange.choices)
    role = serializers.ChoiceField(RideRole.choices, help_text="The recipient's role.")
    is_own_action = serializers.BooleanField(help_text="The recipient caused the change.")
    counterpart_name = serializers.CharField()
    pickup_at = serializers.DateTimeField()


class OfferStateEventSerializer(serializers.Serializer[Any]):
    offer_id = serializers.UUIDField(source="id")
    state = serializers.ChoiceField(OfferState.choices)
    seats_left = serializers.IntegerField()


class SubscriptionMatchEventSerializer(serializers.Serializer[Any]):
    subscription_id = serializers.UUIDField()
    offer_id = serializers.UUIDField()
    driver_name = serializers.CharField()
    start = NamedPointSerializer(help_text="The subscription's.")
    end = NamedPointSerializer(help_text="The subscription's.")
    pickup = NamedPointSerializer()
    dropoff = NamedPointSerializer()
    pickup_name = serializers.CharField(source="pickup.name")
    pickup_at = serializers.DateTimeField()


class LocationAckEventSerializer(serializers.Serializer[Any]):
    offer_id = serializers.UUIDField()
    at = serializers.DateTimeField()


class HeartbeatEventSerializer(serializers.Serializer[Any]):
    server_time = serializers.DateTimeField()


class SocketErrorEventSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    message = serializers.CharField()
    client_message_id = serializers.UUIDField(
        allow_null=True, help_text="Names the `chat.send` frame that was refused."
    )
