"""Payloads of the chat."""

from typing import Any

from rest_framework import serializers

from pendlo.common.serializers import AttributeSerializer
from pendlo.rides import limits


class NewChatMessageSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=limits.MAX_MESSAGE_LENGTH)
    client_message_id = serializers.UUIDField(required=False, help_text="Idempotency key.")


class ChatMessageSerializer(AttributeSerializer):
    id = serializers.UUIDField()
    booking_id = serializers.UUIDField()
    sender_id = serializers.UUIDField()
    sender_name = serializers.CharField(source="sender.display_name")
    client_message_id = serializers.UUIDField()
    text = serializers.CharField()
    created_at = serializers.DateTimeField()


class ReadMarkerSerializer(serializers.Serializer[Any]):
    last_message_id = serializers.UUIDField(help_text="The newest message that the user has seen.")
