"""Derives a station id from the id of one of its parts."""

# An IFOPT id is country:area:station, followed by :level:platform for the station's parts.
# Austrian feeds prefix the id of a parent station with "P".
IFOPT_STATION_PATTERN = r"^P?([a-z]{2}:\d+:\d+)(?::|$)"
