"""The GTFS files and columns that the importer reads."""

from dataclasses import dataclass, field

from pendlo.region.gtfs.value_types import (
    ANY_TEXT,
    CATEGORY,
    DATE,
    DISTANCE,
    LATITUDE,
    LONGITUDE,
    SEQUENCE,
    TEXT,
    TIME,
    ValueType,
    define_integer,
)
from pendlo.routing.service_days import DAY_SECONDS

WEEKDAY_COLUMNS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


@dataclass(frozen=True)
class FileSchema:
    name: str
    required_columns: dict[str, ValueType]
    optional_columns: dict[str, ValueType] = field(default_factory=dict)
    key_columns: tuple[str, ...] = ()
    is_required: bool = False

    @property
    def columns(self) -> dict[str, ValueType]:
        return self.required_columns | self.optional_columns


AGENCY = FileSchema(
    "agency.txt",
    {"agency_name": TEXT, "agency_timezone": TEXT},
    {"agency_id": TEXT},
    key_columns=("agency_id",),
    is_required=True,
)
FEED_INFO = FileSchema(
    "feed_info.txt",
    {},
    {
        "feed_publisher_name": TEXT,
        "feed_publisher_url": ANY_TEXT,
        "feed_start_date": DATE,
        "feed_end_date": DATE,
    },
)
STOPS = FileSchema(
    "stops.txt",
    {"stop_id": TEXT},
    {
        "stop_name": TEXT,
        "stop_lat": LATITUDE,
        "stop_lon": LONGITUDE,
        "location_type": define_integer(0, 4),
        "parent_station": TEXT,
        "platform_code": TEXT,
    },
    key_columns=("stop_id",),
    is_required=True,
)
ROUTES = FileSchema(
    "routes.txt",
    {"route_id": TEXT, "route_type": define_integer(0, 1799)},
    dict.fromkeys(
        ("agency_id", "route_short_name", "route_long_name", "route_color", "route_text_color"),
        TEXT,
    ),
    key_columns=("route_id",),
    is_required=True,
)
TRIPS = FileSchema(
    "trips.txt",
    dict.fromkeys(("trip_id", "route_id", "service_id"), TEXT),
    dict.fromkeys(("trip_headsign", "trip_short_name", "block_id", "shape_id"), TEXT)
    | {"direction_id": define_integer(0, 1)},
    key_columns=("trip_id",),
    is_required=True,
)
STOP_TIMES = FileSchema(
    "stop_times.txt",
    {"trip_id": TEXT, "stop_id": TEXT, "stop_sequence": SEQUENCE},
    {
        "arrival_time": TIME,
        "departure_time": TIME,
        "stop_headsign": TEXT,
        "pickup_type": define_integer(0, 3),
        "drop_off_type": define_integer(0, 3),
        "shape_dist_traveled": DISTANCE,
    },
    key_columns=("trip_id", "stop_sequence"),
    is_required=True,
)
CALENDAR = FileSchema(
    "calendar.txt",
    {"service_id": TEXT, "start_date": DATE, "end_date": DATE}
    | dict.fromkeys(WEEKDAY_COLUMNS, define_integer(0, 1)),
    key_columns=("service_id",),
)
CALENDAR_DATES = FileSchema(
    "calendar_dates.txt",
    {"service_id": TEXT, "date": DATE, "exception_type": define_integer(1, 2)},
    key_columns=("service_id", "date"),
)
FREQUENCIES = FileSchema(
    "frequencies.txt",
    {
        "trip_id": TEXT,
        "start_time": TIME,
        "end_time": TIME,
        "headway_secs": define_integer(1, DAY_SECONDS),
    },
    key_columns=("trip_id", "start_time"),
)
TRANSFERS = FileSchema(
    "transfers.txt",
    {},
    {"transfer_type": define_integer(0, 5), "min_transfer_time": define_integer(0, DAY_SECONDS)}
    | {f"{end}_{kind}_id": TEXT for end in ("from", "to") for kind in ("stop", "route", "trip")},
)
SHAPES = FileSchema(
    "shapes.txt",
    {
        "shape_id": CATEGORY,
        "shape_pt_lat": LATITUDE,
        "shape_pt_lon": LONGITUDE,
        "shape_pt_sequence": SEQUENCE,
    },
    {"shape_dist_traveled": DISTANCE},
)
