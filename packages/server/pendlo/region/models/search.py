"""The searchable and mappable rows of a dataset."""

import uuid

from django.contrib.postgres.indexes import GinIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db import models

from pendlo.region.choices import PoiKind, SearchResultKind
from pendlo.region.models.dataset import Dataset


class DatasetRow(models.Model):
    """A bulk-loaded row. A constraint would check the same dataset key once for every row."""

    dataset = models.ForeignKey(
        Dataset, models.CASCADE, related_name="+", db_constraint=False, db_index=False
    )
    lat = models.FloatField()
    lon = models.FloatField()

    class Meta:
        abstract = True


class SearchEntry(DatasetRow):
    """A street in one town, a town, a named place or a station."""

    index = models.IntegerField()  # Unique within the dataset.
    kind = models.CharField(max_length=10, choices=SearchResultKind.choices)
    name = models.TextField()
    address = models.TextField()
    town = models.TextField()
    stop_id = models.TextField()  # Empty unless the entry is a station.
    importance = models.FloatField()  # From 0 to 1.
    # Normalised terms, separated by spaces. A location term matches only next to a name term.
    name_terms = models.TextField()
    location_terms = models.TextField()
    name_vector = models.GeneratedField(
        expression=SearchVector("name_terms", config="simple"),
        output_field=SearchVectorField(),
        db_persist=True,
    )
    full_vector = models.GeneratedField(
        expression=SearchVector("name_terms", "location_terms", config="simple"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    class Meta:
        indexes = [
            # With fastupdate, every search would scan the import's rows until the next vacuum.
            GinIndex(name="search_entry_name", fields=["name_vector"], fastupdate=False),
            GinIndex(name="search_entry_full", fields=["full_vector"], fastupdate=False),
            models.Index(name="search_entry_position", fields=["dataset", "kind", "lat", "lon"]),
            models.Index(name="search_entry_index", fields=["dataset", "index"]),
        ]

    def __str__(self) -> str:
        return self.name


class Address(DatasetRow):
    street_index = models.IntegerField()  # A SearchEntry.index.
    house_number = models.TextField()
    number = models.IntegerField()  # The leading digits of house_number, or 0.
    postcode = models.TextField()

    class Meta:
        indexes = [
            models.Index(name="address_street", fields=["street_index", "number"]),
            models.Index(name="address_position", fields=["dataset", "lat", "lon"]),
        ]

    def __str__(self) -> str:
        return self.house_number


class SearchVocabulary(models.Model):
    """Every term of a dataset's search entries, sorted and separated by spaces."""

    dataset = models.OneToOneField(Dataset, models.CASCADE, primary_key=True, related_name="+")
    terms = models.TextField()

    def __str__(self) -> str:
        return self.dataset_id


class Poi(DatasetRow):
    """A car park or a taxi stand."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    kind = models.CharField(max_length=10, choices=PoiKind.choices)
    name = models.TextField()
    is_park_and_ride = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(name="poi_position", fields=["dataset", "lat", "lon"])]

    def __str__(self) -> str:
        return self.name
