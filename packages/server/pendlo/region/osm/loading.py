"""Bulk-loads a dataset's search entries, addresses and POIs."""

import polars as pl
from django.db import connection, models
from psycopg import sql

from pendlo.region.models import Address, Dataset, Poi, SearchEntry, SearchVocabulary
from pendlo.region.osm.search_rows import SearchRows

COPY_BATCH_ROW_COUNT = 50_000


def load_search_rows(dataset: Dataset, rows: SearchRows) -> None:
    _copy_rows(SearchEntry, dataset, rows.entries)
    _copy_rows(Address, dataset, rows.addresses)
    _copy_rows(Poi, dataset, rows.pois)
    SearchVocabulary.objects.create(dataset=dataset, terms=" ".join(rows.sorted_terms))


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
