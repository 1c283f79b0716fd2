"""Address search and its reverse."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.common.serializers import serialize_value
from pendlo.region.active import get_active_region
from pendlo.region.geocoding.reverse import describe_point
from pendlo.region.geocoding.search import search_places
from pendlo.region.parameters import PointParameters, SearchParameters
from pendlo.region.serializers import SearchResultListSerializer


class GeocodeView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="searchPlaces",
        parameters=SearchParameters.describe_parameters(),
        responses=SearchResultListSerializer,
    )
    def get(self, request: Request) -> Response:
        results = search_places(get_active_region(), **SearchParameters.parse_request(request))
        return Response(serialize_value(SearchResultListSerializer, {"results": results}))


class ReverseGeocodeView(APIView):
    throttle_scope = "search"

    @extend_schema(
        operation_id="describePoint",
        description="Returns the address, street or town at the point, or no result.",
        parameters=PointParameters.describe_parameters(),
        responses=SearchResultListSerializer,
    )
    def get(self, request: Request) -> Response:
        point = PointParameters.parse_request(request)["point"]
        region = get_active_region()
        region.require_inside(point, "point")
        result = describe_point(region, point)
        return Response(
            serialize_value(SearchResultListSerializer, {"results": [result] if result else []})
        )
