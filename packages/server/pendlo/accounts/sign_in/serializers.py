"""Payloads of the sign-in endpoints."""

from typing import Any

from django.conf import settings
from rest_framework import serializers

from pendlo.accounts.serializers import UserSerializer


class WorkEmailField(serializers.EmailField):
    """Ignores letter case and the spaces that a phone's keyboard inserts."""

    def to_internal_value(self, data: Any) -> str:
        return "".join(super().to_internal_value(data).split()).lower()


class SignInStartSerializer(serializers.Serializer[Any]):
    email = WorkEmailField(max_length=254)
    redirect_uri = serializers.CharField(
        required=False, help_text="One of APP_REDIRECT_URIS. Default: the first."
    )

    def validate_redirect_uri(self, redirect_uri: str) -> str:
        if redirect_uri not in settings.APP_REDIRECT_URIS:
            raise serializers.ValidationError("Expected one of APP_REDIRECT_URIS.")
        return redirect_uri


class PendingSignInSerializer(serializers.Serializer[Any]):
    authorization_url = serializers.CharField(
        help_text="Single-use. Ends at the redirect URI with a `code` or an `error` parameter."
    )
    verifier = serializers.CharField(help_text="The secret for POST /auth/token.")


class SignInCodeSerializer(serializers.Serializer[Any]):
    code = serializers.CharField(max_length=100)
    verifier = serializers.CharField(max_length=100)


class NewSessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()
