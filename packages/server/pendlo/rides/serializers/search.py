"""Payloads of matching."""

from typing import Any

from rest_framework import serializers

from pendlo.common.serializers import AttributeSerializer
from pendlo.rides.serializers.bookings import OfferDetailSerializer
from pendlo.rides.serializers.fields import NamedPointSerializer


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
