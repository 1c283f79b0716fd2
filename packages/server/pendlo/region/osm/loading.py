"""Bulk-loads a dataset's search entries, addresses and POIs."""

import uuid
from collections.abc import Sequence

import numpy as np
import polars as pl
import shapely
from django.db import connection, models
from psycopg import sql
from shapely.geometry.base import BaseGeometry

from pendlo.common.choices import VehicleKind
from pendlo.region.models import Address, Dataset, Poi, SearchEntry, SearchVocabulary
from pendlo.region.osm import tables
from pendlo.region.osm.features import Feature, FeatureKind, build_feature_table
from pendlo.region.osm.localities import infer_localities
from pendlo.region.stations import compute_station_traffic
from pendlo.routing.geometry import Point
from pendlo.routing.timetable import Timetable

STATION_IMPORTANCE = {VehicleKind.BUS: 0.25, VehicleKind.TRAM: 0.35, VehicleKind.RAIL: 0.45}
# The busiest station gains this much; the others gain by the square root of their share.
TRAFFIC_BONUS = 0.4
COPY_BATCH_ROW_COUNT = 50_000


def load_search_rows(
    dataset: Dataset,
    features: pl.DataFrame,
    timetable: Timetable,
    boundary: BaseGeometry,
    park_and_ride_entrances: Sequence[tuple[str, Point]] = (),
) -> dict[str, int]:
    """Stores the features and stations inside `boundary`, and returns row counts by label.

    Each of `park_and_ride_entrances` is a station's name and the entrance from its car park.
    """
    sites = build_feature_table(
        Feature(FeatureKind.PARKING, *point, name=f"P+R {station_name}", is_park_and_ride=True)
        for station_name, point in park_and_ride_entrances
    )
    sites = tables.drop_mapped_sites(sites, features)
    features = infer_localities(pl.concat([features, sites, _build_station_features(timetable)]))
    features = features.filter(
        shapely.intersects_xy(boundary, features["lon"].to_numpy(), features["lat"].to_numpy())
    )

    streets = tables.build_street_table(features)
    entries = tables.build_entry_table(features, streets)
    addresses = tables.build_address_table(features, streets)
    pois = tables.build_poi_table(features)
    poi_ids = pl.Series([str(uuid.uuid4()) for _ in range(len(pois))], dtype=pl.String)

    _copy_rows(SearchEntry, dataset, entries)
    _copy_rows(Address, dataset, addresses)
    _copy_rows(Poi, dataset, pois.with_columns(id=poi_ids))
    terms = {
        term
        for text in (*entries["name_terms"], *entries["location_terms"])
        for term in text.split()
    }
    SearchVocabulary.objects.create(dataset=dataset, terms=" ".join(sorted(terms)))
    return {
        "addresses": len(addresses),
        "streets": len(streets),
        "towns and districts": len(entries.filter(kind="town")),
        "named places": len(entries.filter(kind="place")),
        "car parks": len(pois.filter(kind=FeatureKind.PARKING)),
        "park-and-ride sites": len(pois.filter("is_park_and_ride")),
        "taxi stands": len(pois.filter(kind=FeatureKind.TAXI)),
    }


def _build_station_features(timetable: Timetable) -> pl.DataFrame:
    stations = timetable.stations
    kinds, call_counts = compute_station_traffic(timetable)
    bonuses = TRAFFIC_BONUS * np.sqrt(call_counts / call_counts.max(initial=1))
    return build_feature_table(
        Feature(
            FeatureKind.STATION,
            float(stations.lat[index]),
            float(stations.lon[index]),
            name=str(stations.name[index]),
            importance=STATION_IMPORTANCE[VehicleKind(kinds[index])] + float(bonuses[index]),
            stop_id=str(stations.id[index]),
        )
        for index in range(len(stations.id))
    )


def _copy_rows(model: type[models.Model], dataset: Dataset, rows: pl.DataFrame) -> None:
    """Inserts `rows` with COPY, and updates the statistics that the first searches depend on."""
    rows = rows.with_columns(dataset_id=pl.lit(dataset.version))
    table = sql.Identifier(model._meta.db_table)
    columns = sql.SQL(", ").join(map(sql.Identifier, rows.columns))
    statement = sql.SQL("COPY {} ({}) FROM STDIN (FORMAT csv)").format(table, columns)
    with connection.cursor() as cursor:
        with cursor.copy(statement) as copy:
            for batch in rows.iter_slices(COPY_BATCH_ROW_COUNT):
                copy.write(batch.write_csv(include_header=False))
        cursor.execute(sql.SQL("ANALYZE {}").format(table).as_string())
