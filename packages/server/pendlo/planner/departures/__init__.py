"""The departure board of a station."""
