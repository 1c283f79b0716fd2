"""Payloads of the region, search, station and map endpoints."""

from typing import Any

from rest_framework import serializers

from pendlo.common.choices import VehicleKind
from pendlo.common.serializers import AttributeSerializer, PointSerializer
from pendlo.region.choices import PoiKind, SearchResultKind


class FeedSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    operator_names = serializers.ListField(child=serializers.CharField())
    start_date = serializers.DateField()
    end_date = serializers.DateField()


class RegionSerializer(serializers.Serializer[Any]):
    version = serializers.CharField()
    center = PointSerializer()
    credits = serializers.ListField(child=serializers.CharField(), source="dataset.credits")
    feeds = FeedSerializer(many=True)


class SearchResultSerializer(AttributeSerializer):
    name = serializers.CharField()
    address = serializers.CharField(help_text="The line below the name; it may be empty.")
    kind = serializers.ChoiceField(SearchResultKind.choices)
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    stop_id = serializers.CharField(allow_null=True, help_text="Set for a station.")


class SearchResultListSerializer(serializers.Serializer[Any]):
    results = SearchResultSerializer(many=True)


class StopSerializer(AttributeSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    kind = serializers.ChoiceField(VehicleKind.choices)


class StopListSerializer(serializers.Serializer[Any]):
    stops = StopSerializer(many=True)


class NearbyStopSerializer(StopSerializer):
    walk_meters = serializers.IntegerField(help_text="Along streets, to the nearest platform.")
    walk_min = serializers.IntegerField()
    is_estimated = serializers.BooleanField(help_text="The street data does not reach the walk.")


class NearbyStopListSerializer(serializers.Serializer[Any]):
    stops = NearbyStopSerializer(many=True)


class PoiSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(PoiKind.choices)
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    is_park_and_ride = serializers.BooleanField()


class PoiListSerializer(serializers.Serializer[Any]):
    pois = PoiSerializer(many=True)


class BoardFilterSerializer(serializers.Serializer[Any]):
    vehicle_kinds = serializers.ListField(
        child=serializers.ChoiceField(VehicleKind.choices),
        max_length=len(VehicleKind),
        default=list,
        help_text="Empty shows all kinds.",
    )
    lines = serializers.ListField(
        child=serializers.CharField(max_length=100),
        max_length=100,
        default=list,
        help_text="Empty shows all lines.",
    )


class FavoriteStopSerializer(serializers.Serializer[Any]):
    stop = StopSerializer()
    vehicle_kinds = serializers.ListField(child=serializers.ChoiceField(VehicleKind.choices))
    lines = serializers.ListField(child=serializers.CharField())
