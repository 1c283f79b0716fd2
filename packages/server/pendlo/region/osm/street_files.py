"""Collects the selected streets of each OSM file, and merges them into one file for OSRM.

The selections are stored as OPL, OSM's line format, so that Polars derives the ways' nodes and no
Python code runs per node. osmium's own reference tracking allocates a bit for every possible id,
over 1 GB for any recent extract.
"""

from collections.abc import Sequence
from pathlib import Path
from typing import NamedTuple

import osmium
import polars as pl

from pendlo.region.osm.errors import OsmError

# About 1 km. Two extracts of different dates never differ by that much in one node.
MAX_NODE_OFFSET_DEGREES = 0.01
# A way's line reads "w5 Thighway=path Nn7x14.29y48.3,n8x14.29y48.301". Tags escape their spaces.
SELECTION_FORMAT = "opl,add_metadata=false,locations_on_ways=true"

LINE = pl.col("line")
TAGS = LINE.str.split(" ").list.get(1)
NODE_REFERENCES = LINE.str.split(" ").list.get(2)


class StreetSelection(NamedTuple):
    """The ways, tagged nodes and turn restrictions that are taken from `source_path`."""

    source_path: Path
    path: Path

    def open_writer(self) -> osmium.SimpleWriter:
        return osmium.SimpleWriter(osmium.io.File(str(self.path), SELECTION_FORMAT))

    def scan_lines(self, type_letter: str) -> pl.LazyFrame:
        lines = pl.scan_csv(
            self.path,
            schema={"line": pl.String},
            has_header=False,
            separator="\t",
            quote_char=None,
            raise_if_empty=False,
        )
        return lines.filter(LINE.str.starts_with(type_letter))


def merge_selections(selections: Sequence[StreetSelection], output_path: Path) -> None:
    """Writes an .osm.pbf file. Of an object in several selections, the first version is kept."""
    nodes = _merge_way_nodes(selections)
    node_tags = _scan_distinct_lines(selections, "n").select("id", tags=TAGS)
    node_lines = (
        nodes.lazy()
        .join(node_tags, on="id", how="left", maintain_order="left")
        .select(line=pl.format("n{} {} x{} y{}", "id", pl.col("tags").fill_null("T"), "lon", "lat"))
    )
    # osmium cannot read back a reference without a position, so all positions are removed.
    references = NODE_REFERENCES.str.replace_all(r"x[^,]*", "")
    way_lines = _scan_distinct_lines(selections, "w").select(
        line=pl.format("w{} {} {}", "id", TAGS, references)
    )
    relation_lines = _scan_distinct_lines(selections, "r").select(LINE)
    opl_path = output_path.with_suffix(".opl")
    pl.concat([node_lines, way_lines, relation_lines]).sink_csv(
        opl_path, include_header=False, quote_style="never"
    )
    with osmium.SimpleWriter(output_path, overwrite=True) as writer:
        osmium.apply(opl_path, writer)


def _scan_distinct_lines(selections: Sequence[StreetSelection], type_letter: str) -> pl.LazyFrame:
    lines = pl.concat(selection.scan_lines(type_letter) for selection in selections)
    object_id = LINE.str.extract(r"^.(\d+)").cast(pl.Int64)
    return lines.with_columns(id=object_id).unique("id", keep="first", maintain_order=True)


def _merge_way_nodes(selections: Sequence[StreetSelection]) -> pl.DataFrame:
    """Returns the id, lon and lat of every way's nodes, sorted by id."""
    nodes = pl.DataFrame(schema={"id": pl.Int64, "lon": pl.Float64, "lat": pl.Float64})
    offset = sum((pl.col(axis) - pl.col(f"{axis}_right")).abs() for axis in ("lat", "lon"))
    for selection in selections:
        new_nodes = _read_way_nodes(selection)
        collisions = new_nodes.join(nodes, on="id").filter(offset > MAX_NODE_OFFSET_DEGREES)
        if not collisions.is_empty():
            raise OsmError(
                f"{selection.source_path.name}: node {collisions['id'].min()!s} has a different "
                "position in an earlier OSM file. All files must use the same ids."
            )
        nodes = pl.concat([nodes, new_nodes.join(nodes, on="id", how="anti")])
    return nodes.sort("id")


def _read_way_nodes(selection: StreetSelection) -> pl.DataFrame:
    references = NODE_REFERENCES.str.strip_prefix("Nn").str.split(",n").explode()
    fields = references.str.replace("y", "x", literal=True).str.split_exact("x", 2)
    return (
        selection.scan_lines("w")
        .select(fields.struct.rename_fields(["id", "lon", "lat"]).struct.unnest())
        # Where an extract clips a way, nodes lack a position. OSRM skips that part of the way.
        .filter(pl.col("lon") != "")
        .cast({"id": pl.Int64, "lon": pl.Float64, "lat": pl.Float64})
        .unique("id")
        .collect(engine="streaming")
    )
