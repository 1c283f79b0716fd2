"""A sample of greater Linz, generated from `sources/` as GTFS, OSM and a boundary."""
