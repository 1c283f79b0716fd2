"""A local server that speaks EFA and GTFS-Realtime for the active region."""
