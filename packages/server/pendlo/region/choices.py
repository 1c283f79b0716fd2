"""Enumerations of the search and map endpoints."""

from django.db import models


class SearchResultKind(models.TextChoices):
    ADDRESS = "address"
    STREET = "street"
    TOWN = "town"
    PLACE = "place"
    STATION = "station"


class PoiKind(models.TextChoices):
    PARKING = "parking"
    TAXI = "taxi"
