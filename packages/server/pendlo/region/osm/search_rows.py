"""Builds a dataset's search entries, addresses and POIs."""

import uuid
from collections.abc import Sequence
from typing import NamedTuple

import numpy as np
import polars as pl
import shapely
from shapely.geometry.base import BaseGeometry

from pendlo.common.choices import VehicleKind
from pendlo.region.choices import SearchResultKind
from pendlo.region.osm import tables
from pendlo.region.osm.features import Feature, FeatureKind, build_feature_table
from pendlo.region.osm.localities import infer_localities
from pendlo.region.stations import compute_station_traffic
from pendlo.routing.geometry import Point
from pendlo.routing.timetable import Timetable

STATION_IMPORTANCE = {VehicleKind.BUS: 0.25, VehicleKind.TRAM: 0.35, VehicleKind.RAIL: 0.45}
# The busiest station gains this much; the others gain by the square root of their share.
TRAFFIC_BONUS = 0.4


class SearchRows(NamedTuple):
    entries: pl.DataFrame
    addresses: pl.DataFrame
    pois: pl.DataFrame
    sorted_terms: list[str]

    def count_by_label(self) -> dict[str, int]:
        return {
            "addresses": len(self.addresses),
            "streets": len(self.entries.filter(kind=SearchResultKind.STREET)),
            "towns and districts": len(self.entries.filter(kind=SearchResultKind.TOWN)),
            "named places": len(self.entries.filter(kind=SearchResultKind.PLACE)),
            "car parks": len(self.pois.filter(kind=FeatureKind.PARKING)),
            "park-and-ride sites": len(self.pois.filter("is_park_and_ride")),
            "taxi stands": len(self.pois.filter(kind=FeatureKind.TAXI)),
        }


def build_search_rows(
    features: pl.DataFrame,
    timetable: Timetable,
    boundary: BaseGeometry,
    park_and_ride_entrances: Sequence[tuple[str, Point]] = (),
) -> SearchRows:
    """Returns the rows of the features and stations inside `boundary`.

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
    terms = {
        term
        for text in (*entries["name_terms"], *entries["location_terms"])
        for term in text.split()
    }
    return SearchRows(entries, addresses, pois.with_columns(id=poi_ids), sorted(terms))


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
