"""The sign-in endpoints that the app calls."""

from django.conf import settings
from django.urls import reverse
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from pendlo.accounts.models import Session
from pendlo.accounts.sessions import create_session_token, end_sessions
from pendlo.accounts.sign_in.serializers import (
    NewSessionSerializer,
    PendingSignInSerializer,
    SignInCodeSerializer,
    SignInStartSerializer,
)
from pendlo.accounts.sign_in.services import create_sign_in_request, redeem_sign_in_code
from pendlo.common.serializers import validate_input


class AnonymousView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_scope = "sign_in"


class SignInRequestView(AnonymousView):
    @extend_schema(
        operation_id="createSignInRequest",
        request=SignInStartSerializer,
        responses={201: PendingSignInSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(SignInStartSerializer, request.data)
        sign_in_request, verifier = create_sign_in_request(
            values["email"],
            values.get("redirect_uri", settings.APP_REDIRECT_URIS[0]),
        )
        path = reverse("sign-in-authorize", query={"request": str(sign_in_request.id)})
        pending = {"authorization_url": request.build_absolute_uri(path), "verifier": verifier}
        return Response(PendingSignInSerializer(pending).data, status.HTTP_201_CREATED)


class SessionTokenView(AnonymousView):
    @extend_schema(
        operation_id="createSession", request=SignInCodeSerializer, responses=NewSessionSerializer
    )
    def post(self, request: Request) -> Response:
        values = validate_input(SignInCodeSerializer, request.data)
        user = redeem_sign_in_code(**values)
        session = {"token": create_session_token(user), "user": user}
        return Response(NewSessionSerializer(session).data)


class SignOutView(APIView):
    @extend_schema(operation_id="endSession", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        assert isinstance(request.auth, Session)
        end_sessions(Session.objects.filter(id=request.auth.id))
        return Response(status=status.HTTP_204_NO_CONTENT)
