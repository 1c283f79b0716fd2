"""Reads the header of a CSV file and locates the syntax errors that Polars reports rowless."""

import csv
import io
import re
from collections import Counter

FIRST_ROW_PATTERN = re.compile(rb"(?:\xef\xbb\xbf)?((?:[ \t,]*\r?\n)*)([^\n]*)")
# A value is either enclosed in quotes, with inner quotes doubled, or holds no quote.
VALUE_PATTERN = r'(?:"(?:[^"]|"")*+"|[^",]*+)'
ROW_PATTERN = re.compile(rf"{VALUE_PATTERN}(?:,{VALUE_PATTERN})*+")
ENCODING_CAUSE = "the text is not UTF-8; save the file with that encoding."


class CsvSyntaxError(Exception):
    def __init__(self, cause: str, row: int | None) -> None:
        super().__init__(cause)
        self.cause = cause
        self.row = row


def read_header(content: bytes) -> tuple[list[str], int]:
    """Returns the lower-case column names, none for a blank file, and their row number."""
    match = FIRST_ROW_PATTERN.match(content)
    assert match is not None, "FIRST_ROW_PATTERN matches the empty string"
    row = match[1].count(b"\n") + 1
    line = _decode_line(match[2], row).strip()
    if "\r" in line:
        raise CsvSyntaxError("lines end with CR; expected LF or CRLF.", row)
    if re.search(r"[;\t|]", line) and "," not in line:
        raise CsvSyntaxError(f"expected commas between the column names, found {line[:80]!r}.", row)
    names = [name.strip().strip('"').strip().lower() for name in line.split(",")] if line else []
    for name, count in Counter(names).items():
        if name and count > 1:
            raise CsvSyntaxError(f"the column {name[:80]!r} appears {count} times.", row)
    return names, row


def check_rows(content: bytes, column_count: int) -> None:
    """Raises CsvSyntaxError for the first malformed row."""
    row, record, quote_count = 1, "", 0
    for line in io.BytesIO(content):
        record += _decode_line(line, row)
        quote_count += line.count(b'"')
        if quote_count % 2 == 0:
            _check_record(record.rstrip("\r\n"), row, column_count)
            row, record = row + 1, ""
        elif len(record) > csv.field_size_limit():
            break
    if record:
        raise CsvSyntaxError("a quote is never closed.", row)


def _check_record(record: str, row: int, column_count: int) -> None:
    if not ROW_PATTERN.fullmatch(record):
        raise CsvSyntaxError("a quote must enclose a whole value, or be doubled inside one.", row)
    value_count = re.sub(r'"[^"]*"', "", record).count(",") + 1
    if value_count > column_count:
        raise CsvSyntaxError(f"has {value_count} values, but the header has {column_count}.", row)


def _decode_line(line: bytes, row: int) -> str:
    try:
        return line.decode("utf-8-sig")
    except UnicodeDecodeError:
        raise CsvSyntaxError(ENCODING_CAUSE, row) from None
