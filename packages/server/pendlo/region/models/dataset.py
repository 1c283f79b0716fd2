"""One imported version of the region's data, and the GTFS feeds in it."""

from pathlib import Path

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone


class Dataset(models.Model):
    version = models.CharField(primary_key=True, max_length=40)
    label = models.CharField(max_length=40, blank=True)
    is_active = models.BooleanField(default=False)
    center_lat = models.FloatField()
    center_lon = models.FloatField()
    credits = ArrayField(models.TextField(), default=list)
    osrm_version = models.CharField(max_length=40)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["is_active"], condition=models.Q(is_active=True), name="one_active_dataset"
            )
        ]

    def __str__(self) -> str:
        return self.version

    @property
    def directory(self) -> Path:
        return Path(settings.DATASET_DIRECTORY) / self.version


class Feed(models.Model):
    """One GTFS archive. `index` is its value in `Timetable.trips.feed_index`."""

    dataset = models.ForeignKey(Dataset, on_delete=models.CASCADE, related_name="feeds")
    index = models.PositiveSmallIntegerField()
    name = models.TextField()  # The file name without ".zip" or ".gtfs.zip".
    operator_names = ArrayField(models.TextField())
    start_date = models.DateField()
    end_date = models.DateField()

    class Meta:
        ordering = ["index"]
        constraints = [
            models.UniqueConstraint(fields=["dataset", "index"], name="unique_feed_index")
        ]

    def __str__(self) -> str:
        return self.name
