"""The OpenStreetMap part of a region import."""
