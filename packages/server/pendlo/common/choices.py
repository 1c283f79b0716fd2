"""Enumerations that several apps expose."""

from django.db import models


class Mode(models.TextChoices):
    WALK = "walk"
    TRANSIT = "transit"
    BIKE = "bike"
    CAR = "car"
    RIDE = "ride"


class VehicleKind(models.TextChoices):
    BUS = "bus"
    TRAM = "tram"
    RAIL = "rail"


class TimeKind(models.TextChoices):
    DEPART = "depart"
    ARRIVE = "arrive"
