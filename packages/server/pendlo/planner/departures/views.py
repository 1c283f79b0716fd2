"""The departure board endpoint."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.planner.departures.parameters import DepartureParameters
from pendlo.planner.departures.serializers import DepartureBoardSerializer


class DepartureListView(APIView):
    @extend_schema(
        operation_id="listDepartures",
        parameters=DepartureParameters.describe_parameters(),
        responses=DepartureBoardSerializer,
    )
    def get(self, request: Request) -> Response:
        raise NotImplementedError
