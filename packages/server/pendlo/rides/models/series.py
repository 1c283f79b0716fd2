"""A weekly pattern from which ordinary offers are published."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from pendlo.rides.models.offer import OfferDetails


class OfferSeries(OfferDetails):
    weekdays = ArrayField(models.PositiveSmallIntegerField(), help_text="1 is Monday.")
    depart_time = models.TimeField(help_text="Local time.")
    return_time = models.TimeField(null=True, help_text="On the next day if before depart_time.")
    skips_holidays = models.BooleanField(default=True)
    starts_on = models.DateField()
