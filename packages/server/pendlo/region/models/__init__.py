"""Database rows of an imported region."""

from pendlo.region.models.dataset import Dataset, Feed

__all__ = ["Dataset", "Feed"]
