"""Encodes a connection into a signed token, because routes are not stored."""

from datetime import date
from typing import Any, NamedTuple

from django.core import signing

from pendlo.common.choices import Mode
from pendlo.common.errors import ConflictError, InvalidInputError
from pendlo.planner.connections import Connection, ConnectionEnd
from pendlo.planner.feeder_search import FeederOption
from pendlo.planner.query import RouteQuery
from pendlo.region.active import Region
from pendlo.routing.geometry import Location, Point
from pendlo.routing.service_days import TripRun
from pendlo.routing.transit.search import TripSegment

SIGNING_SALT = "pendlo.planner.refresh_token"


class StoredFeeder(NamedTuple):
    mode: Mode
    option: FeederOption
    ride_offer_id: str | None


class StoredEnd(NamedTuple):
    location: Location
    walk_seconds: int
    feeder: StoredFeeder | None


class StoredConnection(NamedTuple):
    query: RouteQuery
    access: StoredEnd
    segments: tuple[TripSegment, ...]
    egress: StoredEnd


def create_refresh_token(region: Region, query: RouteQuery, connection: Connection) -> str:
    segments = [
        [trip_run.trip_index, trip_run.service_date.toordinal(), *rest]
        for trip_run, *rest in connection.segments
    ]
    access = _encode_end(connection.access, is_access=True)
    egress = _encode_end(connection.egress, is_access=False)
    payload = [region.version, query.time, query.is_arrive_by, access, segments, egress]
    return signing.dumps(payload, salt=SIGNING_SALT)


def read_refresh_token(region: Region, token: str) -> StoredConnection:
    try:
        payload = signing.loads(token, salt=SIGNING_SALT)
    except signing.BadSignature:
        message = "refreshToken was not issued by this server."
        raise InvalidInputError("invalid_input", message, field="refreshToken") from None
    version, time, is_arrive_by, encoded_access, encoded_segments, encoded_egress = payload
    if version != region.version:
        raise ConflictError("route_expired", "refreshToken belongs to a replaced timetable.")

    access, egress = _decode_end(*encoded_access), _decode_end(*encoded_egress)
    modes = frozenset({Mode.TRANSIT, *(end.feeder.mode for end in (access, egress) if end.feeder)})
    segments = tuple(
        TripSegment(TripRun(trip_index, date.fromordinal(ordinal)), *rest)
        for trip_index, ordinal, *rest in encoded_segments
    )
    query = RouteQuery(access.location, egress.location, time, is_arrive_by, modes)
    return StoredConnection(query, access, segments, egress)


def _encode_end(end: ConnectionEnd, is_access: bool) -> list[Any]:
    encoded = [end.location, end.walk_seconds]
    if feeder := end.feeder:
        site = feeder.destination if is_access else feeder.origin
        encoded.append([feeder.mode, site, feeder.end - feeder.start, feeder.ride_offer_id])
    return encoded


def _decode_end(
    location: list[Any], walk_seconds: int, feeder: list[Any] | None = None
) -> StoredEnd:
    stored_feeder = None
    if feeder is not None:
        mode, site, seconds, ride_offer_id = feeder
        option = FeederOption(_decode_location(*site), seconds)
        stored_feeder = StoredFeeder(Mode(mode), option, ride_offer_id)
    return StoredEnd(_decode_location(*location), walk_seconds, stored_feeder)


def _decode_location(name: str, point: list[float]) -> Location:
    return Location(name, Point(*point))
