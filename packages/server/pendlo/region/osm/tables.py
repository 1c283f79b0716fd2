"""Turns features into the rows of the search entry, address and POI tables."""

from collections.abc import Sequence

import polars as pl

from pendlo.region.choices import SearchResultKind
from pendlo.region.geocoding.query import parse_leading_number
from pendlo.region.geocoding.terms import build_terms
from pendlo.region.osm.features import FeatureKind
from pendlo.region.osm.localities import IS_ADDRESS, get_positions, infer_streets
from pendlo.region.spatial import PointIndex

STREET_IMPORTANCE = 0.3
# A street gains this much for each tenfold number of addresses and ways.
STREET_SIZE_BONUS = 0.06
STREET_COLUMNS = ("street_key", "town")
SAME_SITE_METERS = 300
# As name terms, these would make a query such as "st" match nearly every street.
GENERIC_TERMS = frozenset({"strasse", "gasse", "weg"})
ENTRY_KINDS = {
    FeatureKind.SETTLEMENT: SearchResultKind.TOWN.value,
    FeatureKind.DISTRICT: SearchResultKind.TOWN.value,
    FeatureKind.PLACE: SearchResultKind.PLACE.value,
    FeatureKind.STATION: SearchResultKind.STATION.value,
}
ENTRY_COLUMNS = ("index", "kind", "name", "address", "town", "stop_id", "importance", "lat", "lon")


def build_street_table(features: pl.DataFrame) -> pl.DataFrame:
    """Returns one row per street name and town, positioned at the part nearest to its middle."""
    parts = features.filter(IS_ADDRESS | (pl.col("kind") == FeatureKind.STREET))
    offset = (pl.col("lat") - pl.col("lat").mean()) ** 2 + (
        pl.col("lon") - pl.col("lon").mean()
    ) ** 2
    return (
        parts.group_by(STREET_COLUMNS, maintain_order=True)
        .agg(
            pl.col("lat", "lon").get(offset.arg_min()),
            name=pl.col("street").mode().min(),
            postcode=pl.col("postcode").mode().max(),
            postcodes=pl.col("postcode").unique().str.join(" "),
            importance=STREET_IMPORTANCE + STREET_SIZE_BONUS * pl.len().log10(),
        )
        .with_row_index()
    )


def build_entry_table(features: pl.DataFrame, streets: pl.DataFrame) -> pl.DataFrame:
    locality = _join_parts(["postcode", "town"], " ")
    street_line = pl.when(kind=FeatureKind.PLACE).then(_join_parts(["street", "house_number"], " "))
    street_entries = streets.with_columns(
        kind=pl.lit(SearchResultKind.STREET.value),
        address=locality,
        stop_id=pl.lit(""),
        aliases=pl.lit(""),
        location=_join_parts(["postcodes", "town"], " "),
    )
    other_entries = (
        features.filter(pl.col("kind").is_in(list(ENTRY_KINDS)))
        .with_row_index(offset=len(streets))
        .with_columns(location=_join_parts([street_line, locality], ", "))
        .with_columns(
            kind=pl.col("kind").replace_strict(ENTRY_KINDS, return_dtype=pl.String),
            address=pl.when(pl.col("location") != pl.col("name"))
            .then("location")
            .otherwise(pl.lit("")),
        )
    )
    columns = (*ENTRY_COLUMNS, "aliases", "location")
    entries = pl.concat([street_entries.select(columns), other_entries.select(columns)])
    location_terms = {text: build_terms([text]) for text in entries["location"].unique()}
    term_rows = []
    for name, aliases, location in entries.select("name", "aliases", "location").iter_rows():
        terms = build_terms([name, *aliases.split(";")])
        name_terms = terms - GENERIC_TERMS or terms
        other_terms = (terms | location_terms[location]) - name_terms
        term_rows.append((" ".join(sorted(name_terms)), " ".join(sorted(other_terms))))
    schema = {"name_terms": pl.String, "location_terms": pl.String}
    return entries.select(ENTRY_COLUMNS).hstack(pl.DataFrame(term_rows, schema, orient="row"))


def build_address_table(features: pl.DataFrame, streets: pl.DataFrame) -> pl.DataFrame:
    addresses = (
        features.filter(IS_ADDRESS)
        .with_columns(pl.col("house_number").str.replace(r"^(\d+) (\pL)$", "${1}${2}"))
        .unique([*STREET_COLUMNS, "house_number"], keep="first", maintain_order=True)
        .join(streets.select(*STREET_COLUMNS, street_index="index"), on=STREET_COLUMNS)
    )
    numbers = {text: parse_leading_number(text) for text in addresses["house_number"].unique()}
    number = pl.col("house_number").replace_strict(numbers, return_dtype=pl.Int32)
    columns = ("street_index", "house_number", "postcode", "lat", "lon")
    return addresses.select(*columns, number=number).sort("street_index")


def build_poi_table(features: pl.DataFrame) -> pl.DataFrame:
    """Names an unnamed POI after its street, in the language of the region's other names."""
    pois = features.filter(pl.col("kind").is_in([FeatureKind.PARKING, FeatureKind.TAXI]))
    label = (
        pl.when(kind=FeatureKind.TAXI)
        .then(pl.lit("Taxi"))
        .when("is_park_and_ride")
        .then(pl.lit("P+R"))
        .otherwise(pl.lit("Parkplatz"))
    )
    location = pl.when(street="").then("town").otherwise("street")
    name = pl.when(name="").then(_join_parts([label, location], " ")).otherwise("name")
    return infer_streets(pois, features).select("kind", "is_park_and_ride", "lat", "lon", name=name)


def drop_mapped_sites(sites: pl.DataFrame, features: pl.DataFrame) -> pl.DataFrame:
    """Returns one of the park-and-ride `sites` per name, unless `features` has that site."""
    mapped_sites = PointIndex(get_positions(features.filter("is_park_and_ride")))
    meters, _ = mapped_sites.find_nearest(get_positions(sites), SAME_SITE_METERS)
    return sites.filter(meters > SAME_SITE_METERS).unique("name", keep="first", maintain_order=True)


def _join_parts(parts: Sequence[str | pl.Expr], separator: str) -> pl.Expr:
    """Joins the non-empty values of the columns or expressions `parts`."""
    expressions = [pl.col(part) if isinstance(part, str) else part for part in parts]
    non_empty = [pl.when(expression != "").then(expression) for expression in expressions]
    return pl.concat_str(non_empty, separator=separator, ignore_nulls=True)
