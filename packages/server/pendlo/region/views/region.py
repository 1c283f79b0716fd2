"""The endpoint that describes the active region."""

from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.common.serializers import PointSerializer, serialize_value
from pendlo.region.active import get_active_region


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


class RegionView(APIView):
    @extend_schema(operation_id="getRegion", responses=RegionSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_value(RegionSerializer, get_active_region()))
