"""Region data and route planning."""

from pathlib import Path

from config.settings.environment import env

DATASET_DIRECTORY = Path(env.str("DATASET_DIRECTORY"))

# An estimate: the street router assumes empty roads, which would favour the car in weekday peaks.
PEAK_TRAVEL_TIME_FACTOR = env.float("PEAK_TRAVEL_TIME_FACTOR", default=1.4)

PLANNING_ENUM_NAMES = {
    "ConnectionStatus": "pendlo.planner.choices.ConnectionStatus",
    "PoiKind": "pendlo.region.choices.PoiKind",
    "SearchResultKind": "pendlo.region.choices.SearchResultKind",
}
