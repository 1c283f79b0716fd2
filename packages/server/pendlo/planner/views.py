"""The route endpoints."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.planner.parameters import RouteParameters
from pendlo.planner.serializers import (
    RoutePlanSerializer,
    RouteRefreshInputSerializer,
    RouteRefreshSerializer,
)


class RouteListView(APIView):
    @extend_schema(
        operation_id="listRoutes",
        parameters=RouteParameters.describe_parameters(),
        responses=RoutePlanSerializer,
    )
    def get(self, request: Request) -> Response:
        raise NotImplementedError


class RouteRefreshView(APIView):
    @extend_schema(
        operation_id="refreshRoute",
        request=RouteRefreshInputSerializer,
        responses=RouteRefreshSerializer,
    )
    def post(self, request: Request) -> Response:
        raise NotImplementedError
