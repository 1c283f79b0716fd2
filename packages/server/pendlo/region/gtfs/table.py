"""Reads one GTFS file into typed columns, and reports faults by file, row and cause."""

from dataclasses import dataclass, replace

import polars as pl

from pendlo.region.gtfs.archive import FeedArchive, FeedError
from pendlo.region.gtfs.csv_syntax import CsvSyntaxError, check_rows, read_header
from pendlo.region.gtfs.files import FileSchema
from pendlo.region.gtfs.value_types import CATEGORY, TEXT


@dataclass(frozen=True)
class Table:
    """`rows` has the schema's columns, null where empty, and the row number in `row`."""

    archive: FeedArchive
    file_name: str
    rows: pl.DataFrame

    def reject_rows(self, faulty_rows: pl.DataFrame, cause: str) -> None:
        """Raises FeedError for the first of `faulty_rows`; `cause` may name columns in braces."""
        if faulty_rows.height:
            values = faulty_rows.sort("row").row(0, named=True)
            raise FeedError(
                self.archive.path, cause.format(**values), self.file_name, values["row"]
            )

    def reject_where(self, is_faulty: pl.Expr, cause: str) -> None:
        self.reject_rows(self.rows.filter(is_faulty), cause)

    def warn_where(self, is_faulty: pl.Expr | pl.Series, cause: str) -> None:
        """Adds one warning that names the first faulty row; `cause` is as for `reject_rows`."""
        faulty_rows = self.rows.filter(is_faulty)
        if faulty_rows.height:
            values = faulty_rows.row(0, named=True)
            total = f" Affected rows: {faulty_rows.height:,}." if faulty_rows.height > 1 else ""
            self.archive.add_warning(cause.format(**values) + total, self.file_name, values["row"])

    def require_references(self, column: str, known_ids: pl.Series, target: str) -> None:
        self.reject_where(
            ~pl.col(column).is_in(known_ids.implode()),
            f"{column} {{{column}!r}} is not defined in {target}.",
        )


def read_table(archive: FeedArchive, schema: FileSchema) -> Table:
    try:
        rows = _parse_content(archive.read_bytes(schema.name), schema)
    except CsvSyntaxError as error:
        raise FeedError(archive.path, error.cause, schema.name, error.row) from None
    if schema.is_required and rows.is_empty():
        raise FeedError(archive.path, "the file is missing or empty.", schema.name)
    table = Table(archive, schema.name, rows)
    return _remove_repeated_rows(table, schema) if schema.key_columns else table


def _parse_content(content: bytes, schema: FileSchema) -> pl.DataFrame:
    column_names, header_row = read_header(content)
    if not column_names:
        column_names, content = list(schema.columns), ",".join(schema.columns).encode()
        header_row = 1
    _check_header(column_names, header_row, schema)
    values = {name: kind.parse(pl.col(name)) for name, kind in schema.columns.items()}
    is_invalid = [
        value.is_null() & (pl.col(name).is_not_null() | (name in schema.required_columns))
        for name, value in values.items()
    ]
    try:
        texts = _scan_texts(content, column_names, header_row, schema)
        rows = texts.select("row", is_invalid=pl.any_horizontal(is_invalid), **values).collect(
            engine="streaming"
        )
    except pl.exceptions.PolarsError as error:
        check_rows(content, len(column_names))
        raise CsvSyntaxError(f"is not valid CSV ({str(error).splitlines()[0]}).", None) from error
    if rows["is_invalid"].any():
        parsed = rows.filter("is_invalid").row(0, named=True)
        source = texts.filter(pl.col("row") == parsed["row"]).collect().row(0, named=True)
        raise CsvSyntaxError(_describe_invalid_value(source, parsed, schema), parsed["row"])
    return rows.drop("is_invalid")


def _check_header(column_names: list[str], header_row: int, schema: FileSchema) -> None:
    missing_names = [name for name in schema.required_columns if name not in column_names]
    if not schema.columns.keys() & column_names:
        missing_names = list(schema.required_columns or schema.columns)
    if missing_names:
        header = ",".join(column_names)[:120]
        raise CsvSyntaxError(f"the header {header!r} lacks {', '.join(missing_names)}.", header_row)


def _scan_texts(
    content: bytes, column_names: list[str], header_row: int, schema: FileSchema
) -> pl.LazyFrame:
    """Returns the schema's columns as trimmed text, without the blank rows."""
    positions = [str(index) for index in range(len(column_names))]
    source = pl.scan_csv(
        content,
        skip_lines=header_row - 1,
        infer_schema=False,
        with_column_names=lambda _: positions,
        row_index_name="row",
        row_index_offset=header_row + 1,
    )
    cleaned = source.with_columns(
        _clean_text(pl.col(position), is_free_text=schema.columns.get(name) in (TEXT, CATEGORY))
        for position, name in zip(positions, column_names, strict=True)
    )
    # The filter reads every column, without which Polars would ignore a row's surplus values.
    return cleaned.filter(pl.any_horizontal(pl.col(positions).is_not_null())).select(
        "row",
        **{
            name: pl.col(str(column_names.index(name)))
            if name in column_names
            else pl.lit(None, pl.String)
            for name in schema.columns
        },
    )


def _clean_text(text: pl.Expr, *, is_free_text: bool) -> pl.Expr:
    if is_free_text:
        # After a space, the CSV reader takes the enclosing quotes for part of the value.
        unquoted = text.str.replace(r'^\s+"(.*)"\s*$', "$1")
        normalized = unquoted.str.normalize("NFC").str.replace_all("\N{NO-BREAK SPACE}", " ")
        # Skipping the plain values halves the time that reading a feed takes.
        is_ascii = text.str.len_bytes() == text.str.len_chars()
        is_plain = is_ascii & ~text.str.contains('"', literal=True)
        text = pl.when(is_plain).then(text).otherwise(normalized)
    text = text.str.strip_chars()
    return pl.when(text != "").then(text)


def _describe_invalid_value(
    source: dict[str, str | None], parsed: dict[str, object], schema: FileSchema
) -> str:
    name = next(
        name
        for name in schema.columns
        if parsed[name] is None and (source[name] or name in schema.required_columns)
    )
    text = source[name]
    found = repr(text[:80]) if text else "empty"
    return f"{name} is {found}; expected {schema.columns[name].description if text else 'a value'}."


def _remove_repeated_rows(table: Table, schema: FileSchema) -> Table:
    """Drops exact copies of a row, and rejects different rows that share a key."""
    is_repeated = ~pl.struct(schema.key_columns).is_first_distinct()
    if not table.rows.select(is_repeated.any()).item():
        return table
    rows = table.rows.unique(list(schema.columns), keep="first", maintain_order=True)
    key = " and ".join(f"{name} '{{{name}}}'" for name in schema.key_columns)
    table.reject_rows(rows.filter(is_repeated), f"an earlier row has the same {key}.")
    return replace(table, rows=rows)
