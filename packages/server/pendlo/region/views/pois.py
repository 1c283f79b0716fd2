"""The map's parking and taxi layers."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.common.serializers import serialize_value
from pendlo.region.active import get_active_region
from pendlo.region.parameters import PoiParameters
from pendlo.region.selectors import list_pois
from pendlo.region.serializers import PoiListSerializer


class PoiListView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="listPois",
        parameters=PoiParameters.describe_parameters(),
        responses=PoiListSerializer,
    )
    def get(self, request: Request) -> Response:
        parameters = PoiParameters.parse_request(request)
        pois = list_pois(get_active_region(), parameters["bbox"], parameters["kind"])
        return Response(serialize_value(PoiListSerializer, {"pois": pois}))
