"""Groups the stops of all feeds into platforms and stations."""

import re
from collections import defaultdict
from collections.abc import Sequence

import polars as pl

from pendlo.region.gtfs.columns import compute_group_index, convert_frame
from pendlo.region.gtfs.stops import LocationType
from pendlo.region.park_and_ride import PARK_AND_RIDE_PATTERN
from pendlo.region.station_ids import IFOPT_STATION_PATTERN
from pendlo.routing.geometry import Point, compute_distance
from pendlo.routing.timetable import Platforms, Stations

# How far apart two feeds may locate one station id. IFOPT ids are unique by design; any other id
# may collide by chance.
MAX_IFOPT_OFFSET_METERS = 2000
MAX_LOCAL_ID_OFFSET_METERS = 200


def assign_station_ids(stops: pl.DataFrame, feed_names: Sequence[str]) -> pl.DataFrame:
    """Prefixes a station id with the feed name if an earlier feed uses it for another location."""
    shared_stations = (
        stops.filter(pl.col("location_type") <= LocationType.STATION)
        .group_by("feed_index", "station_id")
        .agg(pl.col("lat", "lon").median())
        .filter(pl.col("station_id").is_duplicated())
        .sort("feed_index")
    )
    locations: defaultdict[str, dict[str, Point]] = defaultdict(dict)
    unique_ids = []
    for feed_index, station_id, lat, lon in shared_stations.iter_rows():
        point, known_points = Point(lat, lon), locations[station_id]
        is_ifopt = re.match(IFOPT_STATION_PATTERN, station_id)
        max_offset = MAX_IFOPT_OFFSET_METERS if is_ifopt else MAX_LOCAL_ID_OFFSET_METERS
        unique_id = next(
            (
                known_id
                for known_id, known_point in known_points.items()
                if compute_distance(point, known_point) <= max_offset
            ),
            f"{feed_names[feed_index]}:{station_id}" if known_points else station_id,
        )
        known_points.setdefault(unique_id, point)
        unique_ids.append(unique_id)
    replacements = shared_stations.select(
        "feed_index", "station_id", unique_id=pl.Series(unique_ids, dtype=pl.String)
    )
    return (
        stops.join(replacements, on=["feed_index", "station_id"], how="left", maintain_order="left")
        .with_columns(station_id=pl.coalesce("unique_id", "station_id"))
        .drop("unique_id")
    )


def number_platforms(stops: pl.DataFrame, stop_keys: pl.Series) -> pl.DataFrame:
    """Returns the stops in `stop_keys` with `station_index` and `platform_index`."""
    return stops.filter(pl.col("stop_key").is_in(stop_keys.unique().implode())).with_columns(
        station_index=compute_group_index("station_id"),
        platform_index=compute_group_index("station_id", "stop_id"),
    )


def build_platforms(served_stops: pl.DataFrame) -> Platforms:
    """Where feeds share a platform, the one that describes its station in detail prevails."""
    platforms = (
        served_stops.sort(pl.col("parent_station").is_null(), "feed_index")
        .group_by("platform_index")
        .agg(
            pl.col("station_index", "lat", "lon").first(),
            code=pl.col("code").drop_nulls().first(),
            gtfs_id=pl.col("stop_id").first(),
        )
    )
    return convert_frame(Platforms, platforms.sort("platform_index"))


def build_stations(stops: pl.DataFrame, served_stops: pl.DataFrame) -> Stations:
    """Takes name and position from the parent station, or else from the platforms."""
    parents = stops.filter(location_type=LocationType.STATION).unique("station_id", keep="first")
    stations = (
        served_stops.with_columns(name_count=pl.len().over("station_id", "name"))
        .sort(pl.col("name_count").cast(pl.Int64).neg(), pl.col("name").str.len_chars(), "name")
        .group_by("station_index")
        .agg(pl.col("station_id", "name").first(), pl.col("lat", "lon").mean())
        .update(parents.select("station_id", "name", "lat", "lon"), on="station_id")
    )
    return convert_frame(Stations, stations.sort("station_index").rename({"station_id": "id"}))


def list_park_and_ride_entrances(
    stops: pl.DataFrame, stations: Stations
) -> list[tuple[str, Point]]:
    """Returns the station name and position of each entrance that is named as a car park."""
    station_names = dict(zip(stations.id.tolist(), stations.name.tolist(), strict=True))
    entrances = (
        stops.filter(
            pl.col("location_type") >= LocationType.ENTRANCE,
            pl.col("name").str.contains(PARK_AND_RIDE_PATTERN),
        )
        .unique(["station_id", "stop_id"], maintain_order=True)
        .select("station_id", "lat", "lon")
        .drop_nulls()
    )
    return [
        (station_names[station_id], Point(lat, lon))
        for station_id, lat, lon in entrances.iter_rows()
        if station_id in station_names
    ]
