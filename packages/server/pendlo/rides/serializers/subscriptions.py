"""Payloads of offer subscriptions."""

from typing import Any

from rest_framework import serializers

from pendlo.common.choices import TimeKind
from pendlo.rides.serializers.fields import NamedPointSerializer, TimestampInputField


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
