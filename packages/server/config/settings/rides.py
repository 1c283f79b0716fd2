"""Ridesharing."""

RIDES_BEAT_SCHEDULE: dict[str, dict[str, object]] = {}

RIDES_ENUM_NAMES: dict[str, str] = {}
