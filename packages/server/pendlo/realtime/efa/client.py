"""Requests one station's board from an EFA server."""

from collections.abc import Iterable
from dataclasses import dataclass
from urllib.parse import urlencode

from django.conf import settings
from django.utils import timezone

from pendlo.realtime.download import download_body
from pendlo.realtime.efa.matching import match_rows
from pendlo.realtime.efa.parser import MAX_RESPONSE_BYTES, parse_board
from pendlo.realtime.errors import FeedError
from pendlo.realtime.snapshots import Snapshot, is_live
from pendlo.realtime.sources import get_station_source_key
from pendlo.realtime.timetable_lookup import get_timetable_lookup
from pendlo.routing.timetable import Timetable

# Only the XML format carries platform ids.
REQUEST_PARAMETERS = {
    "outputFormat": "XML",
    "type_dm": "stop",
    "mode": "direct",
    "useRealtime": "1",
    "deleteAssignedStops_dm": "1",
    "limit": "40",
}


@dataclass(frozen=True)
class EfaStationSource:
    base_url: str
    timetable: Timetable
    station_index: int

    feed_name = "efa"
    min_interval_seconds = 30

    @property
    def key(self) -> str:
        return get_station_source_key(self.station_index)

    def fetch_snapshot(self) -> Snapshot:
        station_id = str(self.timetable.stations.id[self.station_index])
        query = urlencode({**REQUEST_PARAMETERS, "name_dm": station_id})
        url = f"{self.base_url.rstrip('/')}/XML_DM_REQUEST?{query}"
        body = download_body(url, MAX_RESPONSE_BYTES)
        now = timezone.now().timestamp()
        board = parse_board(body, now)
        observed_at = min(board.generated_at, now)
        if not is_live(observed_at, now):
            raise FeedError(f"The EFA response is {now - observed_at:.0f} s old.")
        return match_rows(self.timetable, self.station_index, board.rows, observed_at)


def list_efa_sources(
    timetable: Timetable, station_indexes: Iterable[int]
) -> list[EfaStationSource]:
    """Returns a source for each of the stations that an operator in EFA_OPERATOR_NAMES serves."""
    if not settings.EFA_BASE_URL:
        return []
    lookup = get_timetable_lookup(timetable)
    served_stations = lookup.get_operator_stations(tuple(settings.EFA_OPERATOR_NAMES))
    return [
        EfaStationSource(settings.EFA_BASE_URL, timetable, station_index)
        for station_index in served_stations.intersection(map(int, station_indexes))
    ]
