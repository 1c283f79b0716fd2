"""Payloads of matching, subscriptions and the defaults that save typing."""

from typing import Any

from rest_framework import serializers

from pendlo.common.choices import TimeKind
from pendlo.common.serializers import AttributeSerializer
from pendlo.rides.choices import CommuteDirection
from pendlo.rides.serializers.bookings import BookingDetailSerializer, OfferDetailSerializer
from pendlo.rides.serializers.fields import NamedPointSerializer, TimestampInputField


class RideTimesSerializer(AttributeSerializer):
    pickup_at = serializers.DateTimeField()
    dropoff_at = serializers.DateTimeField()
    is_detour = serializers.BooleanField()
    detour_min = serializers.IntegerField(help_text="The driver's extra minutes.")


class RidePlanSerializer(RideTimesSerializer):
    """Where and when one passenger would get in and out."""

    pickup = NamedPointSerializer()
    dropoff = NamedPointSerializer()


class RideMatchSerializer(AttributeSerializer):
    offer = OfferDetailSerializer(source="match.offer")
    plan = RidePlanSerializer(source="match.plan")
    walk_to_pickup_min = serializers.IntegerField()
    walk_from_dropoff_min = serializers.IntegerField()


class RideMatchListSerializer(serializers.Serializer[Any]):
    matches = RideMatchSerializer(many=True)


class NewSubscriptionSerializer(serializers.Serializer[Any]):
    start = NamedPointSerializer()
    end = NamedPointSerializer()
    time = TimestampInputField()
    time_kind = serializers.ChoiceField(TimeKind.choices, default=TimeKind.DEPART)


class OfferSubscriptionSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    start = NamedPointSerializer()
    end = NamedPointSerializer()
    time = serializers.DateTimeField()
    time_kind = serializers.ChoiceField(TimeKind.choices)


class OfferDefaultsSerializer(serializers.Serializer[Any]):
    origin = NamedPointSerializer(allow_null=True, help_text="Never the home itself.")
    destination = NamedPointSerializer(allow_null=True, help_text="Never the home itself.")
    depart_at = serializers.DateTimeField()
    seats_total = serializers.IntegerField()
    flex_min = serializers.IntegerField()
    max_detour_min = serializers.IntegerField()
    car_text = serializers.CharField()
    note = serializers.CharField()
    company_only = serializers.BooleanField()


class NextCommuteSerializer(serializers.Serializer[Any]):
    """The next departure times for which a ride can still be booked."""

    direction = serializers.ChoiceField(CommuteDirection.choices, help_text="The earlier one.")
    to_work_at = serializers.DateTimeField()
    to_home_at = serializers.DateTimeField()


class RideSummarySerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField(help_text="Chat messages, in both roles.")
    open_request_count = serializers.IntegerField(help_text="Requests that the user must answer.")
    next_booking = BookingDetailSerializer(
        allow_null=True, help_text="The user's next confirmed ride, in either role."
    )
    next_commute = NextCommuteSerializer()
