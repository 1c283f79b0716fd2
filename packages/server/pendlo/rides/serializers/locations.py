"""Payloads of the live car."""

from typing import Any

from rest_framework import serializers

from pendlo.common.serializers import AttributeSerializer, FiniteFloatField, PointSerializer
from pendlo.rides.choices import TripPhase


class LocationUpdateSerializer(PointSerializer):
    heading = FiniteFloatField(
        min_value=-1,
        max_value=360,
        allow_null=True,
        required=False,
        help_text="Degrees from north. Null or -1 where the device has none.",
    )

    def validate_heading(self, heading: float | None) -> float | None:
        return None if heading is None or heading < 0 else heading


class DriverLocationSerializer(AttributeSerializer):
    offer_id = serializers.UUIDField(source="location.offer_id")
    lat = serializers.FloatField(source="location.lat")
    lon = serializers.FloatField(source="location.lon")
    heading = serializers.FloatField(source="location.heading", allow_null=True)
    at = serializers.DateTimeField(source="location.at")
    phase = serializers.ChoiceField(TripPhase.choices)
    eta_at = serializers.DateTimeField(
        allow_null=True,
        help_text="At the passenger's pickup, or drop-off once on board. Null without a route.",
    )


class DriverLocationResultSerializer(serializers.Serializer[Any]):
    location = DriverLocationSerializer(
        allow_null=True, help_text="Null unless this passenger currently receives positions."
    )
