"""Support tickets."""

import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone


class TicketCategory(models.TextChoices):
    QUESTION = "question"
    SUGGESTION = "suggestion"
    PROBLEM = "problem"


class TicketState(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"


class SupportTicket(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    # Null once the user has deleted their account.
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="support_tickets"
    )
    idempotency_key = models.CharField(max_length=64, blank=True)
    category = models.CharField(max_length=20, choices=TicketCategory.choices)
    text = models.TextField()
    screenshot = models.FileField(upload_to="screenshots", blank=True)
    state = models.CharField(max_length=20, choices=TicketState.choices, default=TicketState.OPEN)
    reply = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="ticket_idempotency_key_is_unique",
                fields=["user", "idempotency_key"],
                condition=~models.Q(idempotency_key=""),
            )
        ]

    def __str__(self) -> str:
        return f"Ticket {self.reference}"

    @property
    def reference(self) -> str:
        """A short form of the id, for mail subjects and phone calls."""
        return self.id.hex[:8].upper()
