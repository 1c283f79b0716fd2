"""The GTFS field types, as Polars expressions that yield null for an invalid value."""

from collections.abc import Callable
from dataclasses import dataclass

import polars as pl

MAX_TEXT_LENGTH = 500
MAX_INTEGER = 2**31 - 1
MAX_TIME_HOURS = 168


@dataclass(frozen=True)
class ValueType:
    description: str
    parse: Callable[[pl.Expr], pl.Expr]


def define_integer(minimum: int, maximum: int) -> ValueType:
    return ValueType(
        f"an integer from {minimum} to {maximum}",
        lambda text: _restrict_range(text.cast(pl.Int32, strict=False), minimum, maximum),
    )


def define_decimal(minimum: int, maximum: int) -> ValueType:
    return ValueType(
        f"a number from {minimum} to {maximum} with a decimal point",
        lambda text: _restrict_range(text.cast(pl.Float64, strict=False), minimum, maximum),
    )


def _restrict_range(value: pl.Expr, minimum: int, maximum: int) -> pl.Expr:
    return pl.when(value.is_between(minimum, maximum)).then(value)


def _parse_text(text: pl.Expr) -> pl.Expr:
    has_nul = text.str.contains("\0", literal=True)
    return pl.when((text.str.len_chars() <= MAX_TEXT_LENGTH) & ~has_nul).then(text)


def _parse_time(text: pl.Expr) -> pl.Expr:
    hours, minutes, seconds = (
        part.cast(pl.Int32, strict=False)
        for part in (text.str.head(-6), text.str.slice(-5, 2), text.str.tail(2))
    )
    is_valid = text.str.contains(r"^[0-9]{1,3}:[0-5][0-9]:[0-5][0-9]$") & (hours < MAX_TIME_HOURS)
    return pl.when(is_valid).then(hours * 3600 + minutes * 60 + seconds)


def _parse_date(text: pl.Expr) -> pl.Expr:
    digits = pl.when(text.str.contains(r"^[1-9][0-9]{7}$")).then(text)
    return digits.str.to_date("%Y%m%d", strict=False)


TEXT = ValueType(f"at most {MAX_TEXT_LENGTH} characters and no NUL byte", _parse_text)
# For values that are not stored.
ANY_TEXT = ValueType("any text", lambda text: text)
# For ids that repeat over millions of rows.
CATEGORY = ValueType(TEXT.description, lambda text: _parse_text(text).cast(pl.Categorical))
TIME = ValueType(f"a time as HH:MM:SS below {MAX_TIME_HOURS} hours", _parse_time)
DATE = ValueType("a date as YYYYMMDD", _parse_date)
LATITUDE = define_decimal(-90, 90)
LONGITUDE = define_decimal(-180, 180)
DISTANCE = define_decimal(0, MAX_INTEGER)
SEQUENCE = define_integer(0, MAX_INTEGER)
