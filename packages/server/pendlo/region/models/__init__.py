"""Database rows of an imported region, and favourite stations."""

from pendlo.region.models.dataset import Dataset, Feed
from pendlo.region.models.favorites import FavoriteStop
from pendlo.region.models.search import Address, Poi, SearchEntry, SearchVocabulary

__all__ = ["Address", "Dataset", "FavoriteStop", "Feed", "Poi", "SearchEntry", "SearchVocabulary"]
