"""Recognizes a park-and-ride site by its name, in OSM and in GTFS."""

# Valid for both `re` and Polars. Matches "P+R", "P & R", "Park and Ride" and "Park-und-Ride".
PARK_AND_RIDE_PATTERN = r"(?i)\bp(ark)? ?(and|und|&|\+) ?r(ide)?\b|park.?(and|und|&|\+).?ride"
