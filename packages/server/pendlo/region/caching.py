"""Keeps values that are derived from a region for as long as the process serves that region."""

from pendlo.routing.caching import cache_per_owner

cache_per_region = cache_per_owner(max_count=1)
