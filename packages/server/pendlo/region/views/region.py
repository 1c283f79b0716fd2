"""The endpoint that describes the active region."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.common.serializers import serialize_value
from pendlo.region.active import get_active_region
from pendlo.region.serializers import RegionSerializer


class RegionView(APIView):
    @extend_schema(operation_id="getRegion", responses=RegionSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_value(RegionSerializer, get_active_region()))
