"""Payloads of the departure board."""

from typing import Any

from rest_framework import serializers

from pendlo.common.choices import VehicleKind
from pendlo.common.serializers import AttributeSerializer
from pendlo.common.transit_serializers import AlertSerializer, CoverageNoticeSerializer
from pendlo.planner.departures.choices import DepartureStatus
from pendlo.region.serializers import StopSerializer
from pendlo.routing.service_days import TIME_ZONE


class DepartureSerializer(AttributeSerializer):
    id = serializers.CharField(help_text="Unique on a board, and equal across its refreshes.")
    stop_id = serializers.CharField()
    trip_id = serializers.CharField(
        allow_null=True, help_text="Null for an operator's row that matches no timetable trip."
    )
    line = serializers.CharField()
    vehicle_kind = serializers.ChoiceField(VehicleKind.choices)
    color = serializers.CharField(allow_null=True, help_text="The feed's line colour, #RRGGBB.")
    text_color = serializers.CharField(allow_null=True)
    headsign = serializers.CharField()
    # Without `default_timezone`, DRF looks up the current time zone for every value.
    scheduled = serializers.DateTimeField(default_timezone=TIME_ZONE)
    expected = serializers.DateTimeField(
        default_timezone=TIME_ZONE,
        allow_null=True,
        help_text="Null without live data, and when cancelled.",
    )
    delay_sec = serializers.IntegerField(allow_null=True, help_text="Null when `expected` is.")
    observed_at = serializers.DateTimeField(
        default_timezone=TIME_ZONE,
        allow_null=True,
        help_text="When the live data was observed; it is live for 90 s.",
    )
    platform = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(
        DepartureStatus.choices, help_text='`onTime` with `expected` null means "no live data".'
    )
    is_by_arrangement = serializers.BooleanField()
    alert_text = serializers.CharField(
        allow_null=True, help_text="The titles of this departure's alerts, one per line."
    )


class BoardLineSerializer(AttributeSerializer):
    line = serializers.CharField()
    vehicle_kind = serializers.ChoiceField(VehicleKind.choices)


class DepartureBoardSerializer(serializers.Serializer[Any]):
    stop = StopSerializer()
    departures = DepartureSerializer(many=True, help_text="Ordered by best known time.")
    available_lines = BoardLineSerializer(
        many=True, help_text="The lines that depart next, whatever the filter."
    )
    alerts = AlertSerializer(
        many=True, help_text="The distinct alerts of the station and of the listed departures."
    )
    notices = CoverageNoticeSerializer(many=True)
    generated_at = serializers.DateTimeField()
