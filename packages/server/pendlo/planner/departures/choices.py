"""Enumerations of the departure board."""

from django.db import models


class DepartureStatus(models.TextChoices):
    ON_TIME = "onTime"
    DELAYED = "delayed"
    CANCELLED = "cancelled"
