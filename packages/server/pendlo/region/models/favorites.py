"""A user's favourite stations."""

import uuid

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from pendlo.common.choices import VehicleKind


class FavoriteStop(models.Model):
    """Refers to the station by its feed id, which outlives a dataset. Empty filters show all."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="favorite_stops"
    )
    stop_id = models.TextField()
    vehicle_kinds = ArrayField(
        models.CharField(max_length=10, choices=VehicleKind.choices), default=list
    )
    lines = ArrayField(models.TextField(), default=list)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="unique_favorite_stop", fields=["user", "stop_id"])
        ]

    def __str__(self) -> str:
        return self.stop_id
