"""Live data feeds. A feed without an address is off."""

from config.settings.environment import env

# The base address of an EFA server, and the GTFS agency_name values whose stations it covers.
EFA_BASE_URL = env.str("EFA_BASE_URL", default="")
EFA_OPERATOR_NAMES = env.list("EFA_OPERATOR_NAMES", default=["Linz Linien GmbH"])

# A JSON list of {"url": ..., "timetables": ..., "headers": {...}}; see docs/realtime.md.
GTFS_REALTIME_FEEDS = env.json("GTFS_REALTIME_FEEDS", default=[])

REALTIME_BEAT_SCHEDULE = {
    "poll-gtfs-realtime-feeds": {
        "task": "pendlo.realtime.tasks.poll_gtfs_realtime_feeds",
        "schedule": 15,
        "options": {"expires": 15},
    },
}

REALTIME_ENUM_NAMES = {"DepartureStatus": "pendlo.planner.departures.choices.DepartureStatus"}
