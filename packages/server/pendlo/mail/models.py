"""The outbox table."""

import uuid

from django.db import models
from django.utils import timezone


class OutgoingEmail(models.Model):
    """An e-mail that the SMTP server has not accepted yet. The row is deleted once it has."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    recipient = models.EmailField()
    reply_to = models.EmailField(blank=True)
    subject = models.TextField()
    body = models.TextField()
    attachment_name = models.CharField(
        max_length=200, blank=True, help_text="A file in the default storage."
    )
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)
