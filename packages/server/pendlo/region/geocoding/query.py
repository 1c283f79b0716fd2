"""Splits a search query into words, a house number and other numbers."""

import re
from dataclasses import dataclass

from pendlo.region.geocoding.terms import split_words

MAX_WORD_COUNT = 8
MAX_WORD_LENGTH = 40
MIN_POSTCODE_LENGTH = 4
NUMBER_PATTERN = re.compile(r"(\d{1,6})[a-z]?")
COUNTRY_PREFIX_PATTERN = re.compile(r"\bAT?-(?=\d{4})", re.IGNORECASE)  # As in "A-4020".
# Parts of a postal address that no search entry holds.
IGNORED_WORDS = frozenset(
    {"osterreich", "oberosterreich", "austria", "top", "stiege", "stock", "tur", "nr"}
)


@dataclass(frozen=True)
class Query:
    words: list[str]  # A result matches all of them.
    numbers: list[str]  # House number and postcode; a result ranks higher if it has them.

    @property
    def house_number(self) -> str | None:
        """Returns the first number that is too short for a postcode, or else the first number."""
        return min(
            self.numbers, key=lambda number: len(number) >= MIN_POSTCODE_LENGTH, default=None
        )


def parse_query(text: str) -> Query:
    normalized = " ".join(split_words(COUNTRY_PREFIX_PATTERN.sub("", text)))
    # "landstrasse12" ends in a house number and "a7" does not; "12 a" means "12a".
    normalized = re.sub(r"(?<=[a-z]{3})(?=\d)", " ", normalized)
    normalized = re.sub(r"\b(\d{1,3}) ([a-z])\b", r"\1\2", normalized)
    tokens = list(dict.fromkeys(token[:MAX_WORD_LENGTH] for token in normalized.split()))
    numbers = [token for token in tokens if NUMBER_PATTERN.fullmatch(token)]
    words = [token for token in tokens if token not in numbers]
    if not words:
        return Query(numbers[:MAX_WORD_COUNT], [])
    words = words[:1] + [word for word in words[1:] if word not in IGNORED_WORDS]
    return Query(words[:MAX_WORD_COUNT], numbers[:MAX_WORD_COUNT])


def parse_leading_number(house_number: str) -> int:
    """Returns 12 for "12", "12a" and "12-14", and 0 if `house_number` starts with no digit."""
    match = NUMBER_PATTERN.match(house_number)
    return int(match[1]) if match else 0
