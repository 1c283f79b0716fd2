"""What a user asks the planner, and the data that answers it."""

from dataclasses import dataclass
from datetime import datetime

from pendlo.accounts.models import User
from pendlo.common.choices import Mode, TimeKind
from pendlo.planner.choices import RouteSort
from pendlo.realtime.live_data import LiveData
from pendlo.region.active import Region
from pendlo.routing.geometry import Location
from pendlo.routing.service_days import TIME_ZONE
from pendlo.routing.transit.search import Journey

ORIGIN_NAME = "Start"
DESTINATION_NAME = "Destination"


@dataclass(frozen=True)
class RouteQuery:
    origin: Location
    destination: Location
    time: int  # Unix time, so that arithmetic holds across clock changes.
    is_arrive_by: bool
    modes: frozenset[Mode]
    sort: RouteSort = RouteSort.DURATION

    @property
    def local_time(self) -> datetime:
        return datetime.fromtimestamp(self.time, TIME_ZONE)

    @property
    def time_kind(self) -> TimeKind:
        return TimeKind.ARRIVE if self.is_arrive_by else TimeKind.DEPART

    def rank_journey(self, journey: Journey) -> tuple[int, int]:
        """Orders by earliest arrival, or for arrive-by by latest departure."""
        return -journey.departure if self.is_arrive_by else journey.arrival, journey.vehicle_count

    def get_time_distance(self, departure: int, arrival: int) -> int:
        """Returns how many seconds a journey lies from the requested time."""
        return self.time - arrival if self.is_arrive_by else departure - self.time


@dataclass(frozen=True)
class PlanningContext:
    region: Region
    live_data: LiveData
    user: User
    language: str
