"""Payloads of the ride summary and the offer form's defaults."""

from typing import Any

from rest_framework import serializers

from pendlo.rides.choices import CommuteDirection
from pendlo.rides.serializers.bookings import BookingDetailSerializer
from pendlo.rides.serializers.fields import NamedPointSerializer
from pendlo.rides.serializers.offers import OfferTermsSerializer


class OfferDefaultsSerializer(OfferTermsSerializer):
    origin = NamedPointSerializer(allow_null=True, help_text="Never the home itself.")
    destination = NamedPointSerializer(allow_null=True, help_text="Never the home itself.")
    depart_at = serializers.DateTimeField()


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
