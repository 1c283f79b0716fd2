"""Derives each line's shape, running times and departures."""

import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import accumulate, pairwise

from shapely import LineString

from dev.sample_region.model import Line, Station, Way, WayKind
from dev.sample_region.projection import Position
from dev.sample_region.track_network import TrackNetwork

MINUTES_PER_DAY = 24 * 60
PEAK_HOURS = (6, 7, 8, 15, 16, 17)
# A vehicle reaches its top speed only between stations that are this far apart.
LONG_HOP_METERS = 2500


@dataclass(frozen=True)
class VehicleType:
    route_type: int
    platform_codes: tuple[str, str]
    town_speed_kmh: int
    top_speed_kmh: int
    stop_minutes: float
    cost_factors: dict[WayKind, float]


STREET_COSTS = {WayKind.PRIMARY: 1, WayKind.SECONDARY: 1.2}
VEHICLE_TYPES = {
    "tram": VehicleType(0, ("A", "B"), 29, 40, 0.35, STREET_COSTS | {WayKind.TRAM: 0.5}),
    "bus": VehicleType(3, ("C", "D"), 26, 38, 0.4, STREET_COSTS),
    "regional_bus": VehicleType(3, ("E", "F"), 30, 52, 0.5, STREET_COSTS),
    "rail": VehicleType(2, ("1", "2"), 60, 95, 1.3, {WayKind.RAIL: 1}),
}


@dataclass(frozen=True)
class Call:
    station: Station
    position: Position
    minutes_from_start: int


@dataclass(frozen=True)
class Pattern:
    """One direction of a line."""

    line: Line
    direction_id: int
    calls: list[Call]
    shape: list[Position]

    @property
    def vehicle_type(self) -> VehicleType:
        return VEHICLE_TYPES[self.line.mode]


def build_networks(ways: list[Way]) -> dict[str, TrackNetwork]:
    return {mode: TrackNetwork(ways, type_.cost_factors) for mode, type_ in VEHICLE_TYPES.items()}


def build_pattern(line: Line, direction_id: int, network: TrackNetwork) -> Pattern:
    stations = line.stations[::-1] if direction_id else line.stations
    hops = [network.find_path(origin, destination) for origin, destination in pairwise(stations)]
    positions = [hops[0][0], *(hop[-1] for hop in hops)]
    hop_minutes = [_compute_hop_minutes(hop, VEHICLE_TYPES[line.mode]) for hop in hops]
    minutes = accumulate(hop_minutes, initial=0)
    return Pattern(
        line=line,
        direction_id=direction_id,
        calls=[Call(*call) for call in zip(stations, positions, minutes, strict=True)],
        shape=[positions[0], *(position for hop in hops for position in hop[1:])],
    )


def _compute_hop_minutes(hop: list[Position], vehicle_type: VehicleType) -> int:
    meters = LineString(hop).length
    town_meters = min(meters, LONG_HOP_METERS)
    hours = (
        town_meters / vehicle_type.town_speed_kmh
        + (meters - town_meters) / vehicle_type.top_speed_kmh
    ) / 1000
    return max(1, round(60 * hours + vehicle_type.stop_minutes))


def list_departure_minutes(pattern: Pattern, is_weekday: bool) -> Iterator[int]:
    """Yields the start of each trip of one service day, in minutes after midnight."""
    peak, day, evening, night = pattern.line.headway_minutes
    # A fixed phase per line keeps lines that share a street from departing together.
    phase = zlib.crc32(f"{pattern.line.name}:{pattern.direction_id}".encode())
    for minute in range(MINUTES_PER_DAY):
        hour = minute // 60
        if hour < 5:
            headway = night
        elif hour >= 20:
            headway = evening
        else:
            headway = peak if is_weekday and hour in PEAK_HOURS else day
        if (minute - phase) % headway == 0:
            yield minute
