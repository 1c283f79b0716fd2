"""The messages between a booking's driver and passenger."""

import uuid

from django.conf import settings
from django.db import models
from django.db.models import Q
from django.utils import timezone

from pendlo.rides import limits
from pendlo.rides.models.booking import Booking


class ChatMessage(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    booking = models.ForeignKey(
        Booking, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    client_message_id = models.UUIDField(default=uuid.uuid4)
    text = models.CharField(max_length=limits.MAX_MESSAGE_LENGTH)
    is_read = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="chatmessage_stored_once", fields=["booking", "sender", "client_message_id"]
            )
        ]
        indexes = [
            models.Index(name="chatmessage_history", fields=["booking", "created_at"]),
            models.Index(
                name="chatmessage_unread", fields=["booking", "sender"], condition=Q(is_read=False)
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)
