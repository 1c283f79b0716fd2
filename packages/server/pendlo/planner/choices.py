"""Enumerations of the planner's API."""

from django.db import models


class RouteSort(models.TextChoices):
    SUSTAINABILITY = "sustainability"
    DURATION = "duration"
    TRANSFERS = "transfers"


class ConnectionStatus(models.TextChoices):
    FEASIBLE = "feasible"
    TRIP_CANCELLED = "tripCancelled"
    TRANSFER_MISSED = "transferMissed"
