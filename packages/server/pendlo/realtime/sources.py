"""The interface of a feed client."""

from typing import Protocol

from pendlo.realtime.snapshots import Snapshot


class LiveSource(Protocol):
    """One request that yields live data: a station's EFA board, or a GTFS-Realtime file."""

    @property
    def key(self) -> str:
        """Identifies the source. A new snapshot replaces the previous one under this key."""

    @property
    def feed_name(self) -> str:
        """Sources with the same feed name share one back-off."""

    @property
    def min_interval_seconds(self) -> float:
        """The shortest time between two requests, across all processes."""

    def fetch_snapshot(self) -> Snapshot:
        """Requests, parses and matches the data. Raises FeedError."""


def get_station_source_key(station_index: int) -> str:
    """Returns the key of the source that delivers one station's board."""
    return f"station:{station_index}"
