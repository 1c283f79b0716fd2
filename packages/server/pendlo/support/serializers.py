"""Payloads of the support endpoints."""

from datetime import date
from typing import Any

from django.urls import reverse
from rest_framework import serializers

from pendlo.support.hours import get_reply_due_date, is_within_support_hours
from pendlo.support.models import SupportTicket, TicketCategory, TicketState


class MultilineField(serializers.CharField):
    """Counts a line break as one character, also when a multipart form sends it as CRLF."""

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).replace("\r\n", "\n")


class NewTicketSerializer(serializers.Serializer[Any]):
    category = serializers.ChoiceField(TicketCategory.choices)
    text = MultilineField(min_length=10, max_length=2000)
    screenshot = serializers.FileField(
        required=False,
        allow_null=True,
        allow_empty_file=True,
        help_text="JPEG, PNG, WebP or GIF up to 10 MB.",
    )
    idempotency_key = serializers.CharField(
        required=False, max_length=64, help_text="A retry with the same key creates no ticket."
    )


class SupportTicketSerializer(serializers.Serializer[SupportTicket]):
    id = serializers.UUIDField()
    user_id = serializers.UUIDField()
    reference = serializers.CharField()
    category = serializers.ChoiceField(TicketCategory.choices)
    text = serializers.CharField()
    attachment_uri = serializers.SerializerMethodField(help_text="Needs the bearer token.")
    state = serializers.ChoiceField(TicketState.choices)
    created_at = serializers.DateTimeField()
    is_outside_support_hours = serializers.SerializerMethodField(
        help_text="The reply comes by e-mail by the next business day."
    )
    reply_due_date = serializers.SerializerMethodField()

    def get_attachment_uri(self, ticket: SupportTicket) -> str | None:
        return reverse("ticket-screenshot", args=[ticket.id]) if ticket.screenshot else None

    def get_is_outside_support_hours(self, ticket: SupportTicket) -> bool:
        return not is_within_support_hours(ticket.created_at)

    def get_reply_due_date(self, ticket: SupportTicket) -> date:
        return get_reply_due_date(ticket.created_at)


class SupportHoursSerializer(serializers.Serializer[Any]):
    is_open = serializers.BooleanField()
    opens_at = serializers.CharField(help_text="HH:mm in Vienna, on business days.")
    closes_at = serializers.CharField()
    email = serializers.CharField()
    phone = serializers.CharField(allow_null=True)
