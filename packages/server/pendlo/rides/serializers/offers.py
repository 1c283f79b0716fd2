"""Payloads of offers and offer series."""

from typing import Any

from rest_framework import serializers

from pendlo.common.serializers import AttributeSerializer, LatitudeField, LongitudeField
from pendlo.rides import limits
from pendlo.rides.choices import OfferState
from pendlo.rides.serializers.fields import LocalTimeField, RideUserSerializer, TimestampInputField

NAME_HELP_TEXT = "Default: the station, car park or street at the point."


class OfferDetailsInputSerializer(serializers.Serializer[Any]):
    origin_lat = LatitudeField()
    origin_lon = LongitudeField()
    dest_lat = LatitudeField()
    dest_lon = LongitudeField()
    meeting_point_name = serializers.CharField(
        max_length=limits.MAX_NAME_LENGTH, required=False, help_text=NAME_HELP_TEXT
    )
    destination_name = serializers.CharField(
        max_length=limits.MAX_NAME_LENGTH, required=False, help_text=NAME_HELP_TEXT
    )
    seats_total = serializers.IntegerField(min_value=1, max_value=limits.MAX_SEATS)
    flex_min = serializers.IntegerField(min_value=0, max_value=limits.MAX_FLEX_MIN, required=False)
    max_detour_min = serializers.IntegerField(
        min_value=0, max_value=limits.MAX_DETOUR_MIN, required=False, help_text="Default: 5."
    )
    car_text = serializers.CharField(
        max_length=limits.MAX_CAR_TEXT_LENGTH, allow_blank=True, required=False
    )
    note = serializers.CharField(
        max_length=limits.MAX_NOTE_LENGTH, allow_blank=True, required=False
    )
    company_only = serializers.BooleanField(required=False)


class OfferUpdateSerializer(OfferDetailsInputSerializer):
    depart_at = TimestampInputField()


class NewOfferSerializer(OfferUpdateSerializer):
    request_id = serializers.UUIDField(required=False, help_text="Idempotency key.")


class SeriesUpdateSerializer(OfferDetailsInputSerializer):
    weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=1, max_value=7),
        min_length=1,
        max_length=7,
        help_text="1 is Monday.",
    )
    depart_time = LocalTimeField()
    return_time = LocalTimeField(
        allow_null=True,
        required=False,
        help_text="On the next day if before departTime.",
    )
    skips_holidays = serializers.BooleanField(required=False, help_text="Default: true.")

    def validate_weekdays(self, weekdays: list[int]) -> list[int]:
        return sorted(set(weekdays))


class NewSeriesSerializer(SeriesUpdateSerializer):
    starts_on = serializers.DateField(required=False, help_text="Default: today.")
    request_id = serializers.UUIDField(required=False, help_text="Idempotency key.")


class OfferTermsSerializer(AttributeSerializer):
    seats_total = serializers.IntegerField()
    flex_min = serializers.IntegerField()
    max_detour_min = serializers.IntegerField()
    car_text = serializers.CharField()
    note = serializers.CharField()
    company_only = serializers.BooleanField()


class OfferDetailsSerializer(OfferTermsSerializer):
    id = serializers.UUIDField()
    origin_lat = serializers.FloatField()
    origin_lon = serializers.FloatField()
    dest_lat = serializers.FloatField()
    dest_lon = serializers.FloatField()
    meeting_point_name = serializers.CharField()
    destination_name = serializers.CharField()


class RideOfferSerializer(OfferDetailsSerializer):
    driver_id = serializers.UUIDField()
    driver = RideUserSerializer()
    state = serializers.ChoiceField(OfferState.choices, source="effective_state")
    seats_left = serializers.IntegerField()
    detour_min_left = serializers.IntegerField()
    depart_at = serializers.DateTimeField()
    arrive_at = serializers.DateTimeField(help_text="Confirmed detours included.")
    booking_closes_at = serializers.DateTimeField()
    sharing_starts_at = serializers.DateTimeField()
    completes_at = serializers.DateTimeField()
    distance_meters = serializers.IntegerField()
    polyline = serializers.CharField(help_text="The direct route, encoded with precision 5.")
    series_id = serializers.UUIDField(allow_null=True)
    is_return = serializers.BooleanField(help_text="The return trip of a series.")


class OfferSeriesSerializer(OfferDetailsSerializer):
    weekdays = serializers.ListField(child=serializers.IntegerField())
    depart_time = LocalTimeField()
    return_time = LocalTimeField(allow_null=True)
    skips_holidays = serializers.BooleanField()
    starts_on = serializers.DateField()
