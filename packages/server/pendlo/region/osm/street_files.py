"""Collects the selected streets of each OSM file, and merges them into one file for OSRM.

The selections are stored as OPL, OSM's line format, so that Polars derives the ways' nodes and no
Python code runs per node. osmium's own reference tracking allocates a bit for every possible id,
over 1 GB for any recent extract.
"""

from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import NamedTuple

import numpy as np
import osmium
import polars as pl

from pendlo.region.osm.errors import OsmError

# About 1 km. Two extracts of different dates never differ by that much in one node.
MAX_NODE_OFFSET_DEGREES = 0.01
# A way's line reads "w5 Thighway=path Nn7x14.29y48.3,n8x14.29y48.301". Tags escape their spaces.
SELECTION_FORMAT = "opl,add_metadata=false,locations_on_ways=true"
# Text takes several times the memory of the parsed nodes, so it is processed in batches.
BATCH_BYTES = 4 * 2**20
BATCH_NODE_COUNT = 100_000

NODE_SCHEMA = pl.Schema({"id": pl.Int64, "lon": pl.Float64, "lat": pl.Float64})
LINE = pl.col("line")
TAGS = LINE.str.split(" ").list.get(1)
NODE_REFERENCES = LINE.str.split(" ").list.get(2)


class StreetSelection(NamedTuple):
    """The ways, tagged nodes and turn restrictions that are taken from `source_path`."""

    source_path: Path
    path: Path

    def open_writer(self) -> osmium.SimpleWriter:
        return osmium.SimpleWriter(osmium.io.File(str(self.path), SELECTION_FORMAT))

    def read_batches(self, type_letter: str) -> Iterator[pl.DataFrame]:
        """Yields the `id` and `line` of the nodes ("n"), ways ("w") or relations ("r")."""
        with self.path.open(encoding="utf-8") as file:
            while lines := file.readlines(BATCH_BYTES):
                typed_lines = [line.rstrip("\n") for line in lines if line[0] == type_letter]
                batch = pl.DataFrame({"line": typed_lines}, schema={"line": pl.String})
                yield batch.with_columns(id=LINE.str.extract(r"^.(\d+)").cast(pl.Int64))


def merge_selections(selections: Sequence[StreetSelection], output_path: Path) -> None:
    """Writes an .osm.pbf file. Of an object in several selections, the first version is kept."""
    nodes = _merge_way_nodes(selections)
    node_tags = pl.concat(_read_distinct_batches(selections, "n")).select("id", tags=TAGS)
    node_line = pl.format("n{} {} x{} y{}", "id", pl.col("tags").fill_null("T"), "lon", "lat")
    # osmium cannot read back a reference without a position, so all positions are removed.
    way_line = pl.format("w{} {} {}", "id", TAGS, NODE_REFERENCES.str.replace_all(r"x[^,]*", ""))
    with osmium.SimpleWriter(output_path, overwrite=True) as writer:
        for batch in nodes.iter_slices(BATCH_NODE_COUNT):
            tagged_batch = batch.join(node_tags, on="id", how="left", maintain_order="left")
            write_opl_lines(writer, tagged_batch.select(node_line).to_series())
        for batch in _read_distinct_batches(selections, "w"):
            write_opl_lines(writer, batch.select(way_line).to_series())
        for batch in _read_distinct_batches(selections, "r"):
            write_opl_lines(writer, batch["line"])


def write_opl_lines(writer: osmium.SimpleWriter, lines: pl.Series) -> None:
    if not lines.is_empty():
        content = lines.str.join("\n").item().encode()
        osmium.apply(osmium.io.Reader(osmium.io.FileBuffer(content, "opl")), writer)


def _read_distinct_batches(
    selections: Sequence[StreetSelection], type_letter: str
) -> Iterator[pl.DataFrame]:
    known_ids = pl.DataFrame(schema={"id": pl.Int64})
    for selection in selections:
        for batch in selection.read_batches(type_letter):
            new_objects = batch.join(known_ids, on="id", how="anti", maintain_order="left")
            known_ids = pl.concat([known_ids, new_objects.select("id")])
            yield new_objects


def _merge_way_nodes(selections: Sequence[StreetSelection]) -> pl.DataFrame:
    """Returns the id, lon and lat of every way's nodes, sorted by id."""
    nodes = NODE_SCHEMA.to_frame()
    offset = sum((pl.col(axis) - pl.col(f"{axis}_right")).abs() for axis in ("lat", "lon"))
    for selection in selections:
        new_nodes = _read_way_nodes(selection)
        collisions = new_nodes.join(nodes, on="id").filter(offset > MAX_NODE_OFFSET_DEGREES)
        if not collisions.is_empty():
            raise OsmError(
                f"{selection.source_path.name}: node {collisions['id'].min()!s} has a different "
                "position in an earlier OSM file. All files must use the same ids."
            )
        nodes = nodes.merge_sorted(
            new_nodes.join(nodes, on="id", how="anti", maintain_order="left"), key="id"
        )
    return nodes


def _read_way_nodes(selection: StreetSelection) -> pl.DataFrame:
    references = NODE_REFERENCES.str.strip_prefix("Nn").str.split(",n").explode()
    fields = references.str.replace("y", "x", literal=True).str.split_exact("x", 2)
    nodes = NODE_SCHEMA.to_frame()
    for batch in selection.read_batches("w"):
        texts = batch.select(fields.struct.rename_fields(list(NODE_SCHEMA)).struct.unnest())
        # Where an extract clips a way, nodes lack a position. OSRM skips that part of the way.
        nodes.extend(texts.filter(pl.col("lon") != "").cast(NODE_SCHEMA))
    _, first_rows = np.unique(nodes["id"].to_numpy(), return_index=True)
    return nodes[first_rows]
