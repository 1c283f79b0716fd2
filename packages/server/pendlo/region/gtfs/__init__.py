"""Reads GTFS archives and merges them into one timetable."""
