"""Requests the GTFS-Realtime files named in GTFS_REALTIME_FEEDS."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from fnmatch import fnmatchcase

from django.conf import settings
from django.utils import timezone

from pendlo.realtime.download import download_body
from pendlo.realtime.gtfs_realtime.identifiers import IdResolver
from pendlo.realtime.gtfs_realtime.parser import MAX_RESPONSE_BYTES, parse_feed
from pendlo.realtime.snapshots import Snapshot
from pendlo.region.region import Region


@dataclass(frozen=True)
class GtfsRealtimeSource:
    region: Region
    feed_name: str
    url: str = field(repr=False)
    timetables: str  # A shell pattern for the names of the GTFS archives that the ids refer to.
    headers: Mapping[str, str] = field(default_factory=dict, repr=False)

    min_interval_seconds = 10

    @property
    def key(self) -> str:
        return self.feed_name

    def fetch_snapshot(self) -> Snapshot:
        body = download_body(self.url, MAX_RESPONSE_BYTES, self.headers)
        feeds = [feed for feed in self.region.feeds if fnmatchcase(feed.name, self.timetables)]
        resolver = IdResolver(self.region, [feed.index for feed in feeds])
        return parse_feed(body, resolver, timezone.now().timestamp())


def list_gtfs_realtime_sources(region: Region) -> list[GtfsRealtimeSource]:
    return [
        GtfsRealtimeSource(region, f"gtfs-realtime-{index}", **feed)
        for index, feed in enumerate(settings.GTFS_REALTIME_FEEDS)
    ]
