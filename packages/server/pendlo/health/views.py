"""The health endpoint."""

from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.health.checks import HealthStatus, get_worst_status, run_checks


class HealthCheckSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    status = serializers.ChoiceField(HealthStatus.choices)
    detail = serializers.CharField()


class HealthSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(HealthStatus.choices)
    checks = HealthCheckSerializer(many=True)


class HealthView(APIView):
    authentication_classes = []
    permission_classes = []

    @extend_schema(
        operation_id="getHealth", responses={200: HealthSerializer, 503: HealthSerializer}
    )
    def get(self, request: Request) -> Response:
        results = run_checks()
        status = get_worst_status(results)
        return Response(
            HealthSerializer({"status": status, "checks": results}).data,
            status=503 if status is HealthStatus.UNAVAILABLE else 200,
        )
