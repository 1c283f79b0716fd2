"""The client of GTFS-Realtime trip updates and alerts."""
