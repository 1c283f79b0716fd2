"""Saved searches, and the offers that their owners were notified of."""

import uuid

from django.conf import settings
from django.db import models
from django.utils import timezone

from pendlo.common.choices import TimeKind
from pendlo.rides import limits
from pendlo.rides.locations import NamedPoint
from pendlo.rides.models.offer import RideOffer


class OfferSubscription(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    start_lat = models.FloatField()
    start_lon = models.FloatField()
    start_name = models.CharField(max_length=limits.MAX_NAME_LENGTH)
    end_lat = models.FloatField()
    end_lon = models.FloatField()
    end_name = models.CharField(max_length=limits.MAX_NAME_LENGTH)
    time = models.DateTimeField(db_index=True)
    time_kind = models.CharField(max_length=6, choices=TimeKind.choices)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="offersubscription_search_unique",
                fields=[
                    "user",
                    "start_lat",
                    "start_lon",
                    "end_lat",
                    "end_lon",
                    "time",
                    "time_kind",
                ],
            )
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def start(self) -> NamedPoint:
        return NamedPoint(self.start_lat, self.start_lon, self.start_name)

    @property
    def end(self) -> NamedPoint:
        return NamedPoint(self.end_lat, self.end_lon, self.end_name)


class OfferNotice(models.Model):
    """Records that a user was notified of an offer, which prevents a second notification."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="+")
    offer = models.ForeignKey(RideOffer, on_delete=models.CASCADE, related_name="+")

    class Meta:
        constraints = [models.UniqueConstraint(name="offernotice_unique", fields=["user", "offer"])]

    def __str__(self) -> str:
        return f"{self.user_id}:{self.offer_id}"


class SubscriptionCheck(models.Model):
    """A queue entry, written with each change that can make an offer match a subscription."""

    offer = models.ForeignKey(RideOffer, on_delete=models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return str(self.offer_id)
