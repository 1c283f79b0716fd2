"""Payloads of the profile and place endpoints."""

from typing import Any

from rest_framework import serializers

from pendlo.accounts.models import MAX_DISPLAY_NAME_LENGTH, Company, Language, Place, User
from pendlo.accounts.services import PlaceRole
from pendlo.common.choices import Mode
from pendlo.common.serializers import LatitudeField, LongitudeField


class CompanySerializer(serializers.ModelSerializer[Company]):
    class Meta:
        model = Company
        fields = ["id", "name", "email_domain"]


class UserSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    auth_subject = serializers.CharField()
    display_name = serializers.CharField()
    email = serializers.CharField()
    company_id = serializers.UUIDField(allow_null=True)
    company = CompanySerializer(allow_null=True)
    home_place_id = serializers.UUIDField(allow_null=True)
    work_place_id = serializers.UUIDField(allow_null=True)
    default_modes = serializers.ListField(child=serializers.ChoiceField(Mode.choices))
    language = serializers.ChoiceField(Language.choices, help_text="The language of e-mails.")
    ride_emails_enabled = serializers.BooleanField()
    ride_notifications_enabled = serializers.BooleanField()
    chat_notifications_enabled = serializers.BooleanField()
    is_onboarded = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class SingleLineField(serializers.CharField):
    """Collapses line breaks and repeated spaces, as in pasted text."""

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class UserUpdateSerializer(serializers.ModelSerializer[User]):
    display_name = SingleLineField(max_length=MAX_DISPLAY_NAME_LENGTH)
    default_modes = serializers.ListField(
        child=serializers.ChoiceField(Mode.choices), min_length=1, max_length=len(Mode)
    )
    home_place_id = serializers.UUIDField(allow_null=True, help_text="One of the user's places.")
    work_place_id = serializers.UUIDField(allow_null=True, help_text="One of the user's places.")

    class Meta:
        model = User
        fields = [
            "display_name",
            "home_place_id",
            "work_place_id",
            "default_modes",
            "language",
            "ride_emails_enabled",
            "ride_notifications_enabled",
            "chat_notifications_enabled",
            "is_onboarded",
        ]

    def validate_default_modes(self, modes: list[str]) -> list[str]:
        return [mode for mode in Mode.values if mode in modes]


class PlaceSerializer(serializers.ModelSerializer[Place]):
    user_id = serializers.UUIDField(read_only=True)
    label = SingleLineField(max_length=60)  # type: ignore[assignment]  # Field has a `label` too.
    address = SingleLineField(max_length=300)
    lat = LatitudeField()
    lon = LongitudeField()

    class Meta:
        model = Place
        fields = ["id", "user_id", "label", "address", "lat", "lon"]


class NewPlaceSerializer(PlaceSerializer):
    role = serializers.ChoiceField(
        PlaceRole.choices, required=False, help_text="Replaces the user's home or work place."
    )

    class Meta(PlaceSerializer.Meta):
        fields = ["label", "address", "lat", "lon", "role"]
