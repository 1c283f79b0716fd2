"""Fields and nested objects that several ride payloads share."""

from contextlib import suppress
from datetime import UTC, datetime
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from pendlo.accounts.models import User
from pendlo.common.query_parameters import SUPPORTED_YEARS
from pendlo.common.serializers import AttributeSerializer, PointSerializer
from pendlo.rides import limits
from pendlo.rides.locations import NamedPoint
from pendlo.rides.selectors.offers import are_colleagues
from pendlo.rides.serializers.viewer import get_viewer


class TimestampInputField(serializers.DateTimeField):
    """Returns UTC: arithmetic on a local datetime would ignore a clock change."""

    def to_internal_value(self, value: Any) -> datetime:
        # The years 1 and 9999 overflow in the conversion to the local time zone.
        with suppress(OverflowError):
            timestamp = super().to_internal_value(value)
            if timestamp.year in SUPPORTED_YEARS:
                return timestamp.astimezone(UTC)
        raise serializers.ValidationError("Expected a year from 2000 to 2099.", "invalid")


@extend_schema_field({"type": "string", "pattern": "^[0-9]{1,2}:[0-9]{2}$"})
class LocalTimeField(serializers.TimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)


class NamedPointSerializer(PointSerializer):
    name = serializers.CharField(max_length=limits.MAX_NAME_LENGTH)

    def to_internal_value(self, data: Any) -> NamedPoint:
        return NamedPoint(**super().to_internal_value(data))


class RideUserSerializer(AttributeSerializer):
    """All that users see of each other."""

    id = serializers.UUIDField()
    display_name = serializers.CharField()
    company_name = serializers.CharField(source="company.name", allow_null=True)
    is_colleague = serializers.SerializerMethodField()

    def get_is_colleague(self, user: User) -> bool:
        return are_colleagues(user, get_viewer())
