"""Views of the region endpoints."""
