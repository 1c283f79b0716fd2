"""Payloads of the route endpoints."""

from datetime import datetime
from functools import lru_cache
from typing import Any

from rest_framework import serializers

from pendlo.common.choices import Mode, VehicleKind
from pendlo.common.serializers import AttributeSerializer, PointSerializer
from pendlo.common.transit_serializers import AlertSerializer, CoverageNoticeSerializer
from pendlo.planner.choices import ConnectionStatus
from pendlo.routing.service_days import TIME_ZONE


@lru_cache(maxsize=8192)
def _format_unix_time(unix_time: int) -> str:
    return datetime.fromtimestamp(unix_time, TIME_ZONE).isoformat()


class UnixTimeField(serializers.DateTimeField):
    def to_representation(self, value: Any) -> str:
        return _format_unix_time(value)


class IntermediateStopSerializer(AttributeSerializer):
    name = serializers.CharField()
    time = UnixTimeField()


class TransitDetailsSerializer(AttributeSerializer):
    vehicle_kind = serializers.ChoiceField(VehicleKind.choices)
    color = serializers.CharField(allow_null=True, help_text="The feed's line colour, #RRGGBB.")
    text_color = serializers.CharField(allow_null=True)
    headsign = serializers.CharField()
    operator_name = serializers.CharField()
    from_stop_id = serializers.CharField()
    to_stop_id = serializers.CharField()
    from_platform = serializers.CharField(allow_null=True)
    to_platform = serializers.CharField(allow_null=True)
    scheduled_start = UnixTimeField()
    scheduled_end = UnixTimeField()
    intermediate_stops = IntermediateStopSerializer(many=True)
    stays_on_board = serializers.BooleanField(help_text="The previous leg's vehicle continues.")
    is_by_arrangement = serializers.BooleanField()
    is_cancelled = serializers.BooleanField(help_text="True only in a refreshed route.")


class RideDetailsSerializer(AttributeSerializer):
    driver_name = serializers.CharField()
    company_name = serializers.CharField(allow_null=True)
    is_colleague = serializers.BooleanField()
    is_detour = serializers.BooleanField(help_text="The driver leaves their route for this leg.")
    is_confirmed = serializers.BooleanField(help_text="The user has a confirmed booking.")
    seats_left = serializers.IntegerField()
    booking_closes_at = serializers.DateTimeField()


class LegSerializer(AttributeSerializer):
    mode = serializers.ChoiceField(Mode.choices)
    from_name = serializers.CharField(
        source="origin.name", help_text='"Start" at the point of the `from` parameter.'
    )
    to_name = serializers.CharField(
        source="destination.name", help_text='"Destination" at the point of the `to` parameter.'
    )
    from_point = PointSerializer(source="origin.point")
    to_point = PointSerializer(source="destination.point")
    start = UnixTimeField(help_text="Best known time, delay included.")
    end = UnixTimeField()
    distance_meters = serializers.IntegerField()
    polyline = serializers.CharField(help_text="Encoded polyline with precision 5.")
    is_estimated = serializers.BooleanField(help_text="A walk outside the street data.")
    parking_min = serializers.IntegerField(help_text="Time to park, included before `end`.")
    line_name = serializers.CharField(allow_null=True)
    trip_id = serializers.CharField(allow_null=True)
    delay_sec = serializers.IntegerField(allow_null=True, help_text="Null without live data.")
    alerts = AlertSerializer(many=True)
    transit = TransitDetailsSerializer(allow_null=True)
    ride_offer_id = serializers.CharField(allow_null=True)
    ride = RideDetailsSerializer(allow_null=True)


class RouteSerializer(AttributeSerializer):
    id = serializers.CharField(help_text="Equal for the same connection in different responses.")
    legs = LegSerializer(many=True)
    depart_at = UnixTimeField()
    arrive_at = UnixTimeField()
    duration_min = serializers.IntegerField()
    transfers = serializers.IntegerField()
    co2_grams = serializers.IntegerField()
    refresh_token = serializers.CharField(
        allow_null=True, help_text="For POST /routes/refresh. Null without a transit leg."
    )


class BestDurationsSerializer(serializers.Serializer[Any]):
    """Each mode's shortest duration in minutes, or null. Only `ride` must be selected for one."""

    walk = serializers.IntegerField(allow_null=True)
    transit = serializers.IntegerField(allow_null=True)
    bike = serializers.IntegerField(allow_null=True)
    car = serializers.IntegerField(allow_null=True)
    ride = serializers.IntegerField(allow_null=True)


class RoutePlanSerializer(serializers.Serializer[Any]):
    routes = RouteSerializer(many=True)
    best_durations = BestDurationsSerializer()
    notices = CoverageNoticeSerializer(many=True)


class RouteRefreshInputSerializer(serializers.Serializer[Any]):
    refresh_token = serializers.CharField(max_length=4000)


class RouteRefreshSerializer(serializers.Serializer[Any]):
    route = RouteSerializer()
    connection_status = serializers.ChoiceField(ConnectionStatus.choices)
    alternative = RouteSerializer(
        allow_null=True, help_text="The next working connection when this one is not feasible."
    )
