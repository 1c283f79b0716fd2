"""Endpoints for the browser preview and the end-to-end tests."""

from django.core.exceptions import ValidationError as DjangoValidationError
from django.core.management import call_command
from django.http import Http404, HttpResponse
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.clock import reset_clock, set_clock
from dev.sample_region.files import get_sample_files
from dev.users import get_or_create_dev_user
from pendlo.accounts.sessions import create_session_token
from pendlo.common.serializers import validate_input


class DevView(APIView):
    authentication_classes = ()
    permission_classes = ()
    throttle_classes = ()
    schema = None


class BasemapView(DevView):
    def get(self, request: Request) -> HttpResponse:
        path = get_sample_files().basemap_path
        if not path.exists():
            raise Http404
        return HttpResponse(path.read_bytes(), content_type="application/geo+json")


class SessionSerializer(serializers.Serializer[None]):
    email = serializers.EmailField(max_length=254)


class SessionsView(DevView):
    def post(self, request: Request) -> Response:
        values = validate_input(SessionSerializer, request.data)
        try:
            user = get_or_create_dev_user(values["email"])
        except DjangoValidationError as error:
            raise serializers.ValidationError({"email": error.messages}) from error
        return Response({"token": create_session_token(user)}, status=201)


class RideSeedsView(DevView):
    def post(self, request: Request) -> Response:
        call_command("seed_rides")
        return Response(status=204)


class ClockSerializer(serializers.Serializer[None]):
    now = serializers.DateTimeField()


class ClockView(DevView):
    def get(self, request: Request) -> Response:
        return Response({"now": timezone.localtime()})

    def put(self, request: Request) -> Response:
        set_clock(validate_input(ClockSerializer, request.data)["now"])
        return Response(status=204)

    def delete(self, request: Request) -> Response:
        reset_clock()
        return Response(status=204)
