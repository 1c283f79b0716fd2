"""Turns names and queries into comparable terms."""

import re
import unicodedata
from collections.abc import Iterable
from itertools import pairwise

WORD_PATTERN = re.compile(r"[a-z0-9]+")
# Matches combining marks and apostrophes, which do not separate words.
IGNORED_PATTERN = re.compile("[\u0300-\u036f'\u2019]")
UMLAUT_DIGRAPH_PATTERN = re.compile(r"(?<=[aou])e+")
# People write these apart from the rest of a name or joined to it, whichever is official.
COMPOUND_PATTERN = re.compile(
    r"(.{2,})(strasse|gasse|weg|platz|allee|ring|zeile|lande|markt|park|brucke|siedlung"
    r"|bahnhof|schule|zentrum|klinikum|krankenhaus)"
)
SYNONYM_GROUPS = (
    ("hauptbahnhof", "hbf"),
    ("bahnhof", "bahnhst", "bhf", "bf"),
    ("sankt", "st"),
    ("doktor", "dr"),
    ("krankenhaus", "klinikum", "spital", "kh"),
    ("fachhochschule", "fh"),
    ("volksschule", "vs"),
    ("oberosterreich", "oo"),
)
SYNONYMS = {word: group for group in SYNONYM_GROUPS for word in group}


def split_words(text: str) -> list[str]:
    """Returns lowercase ASCII words in which "ü", "ue" and "u" are equal, as are "ß" and "ss"."""
    folded = IGNORED_PATTERN.sub("", unicodedata.normalize("NFKD", text).casefold())
    return WORD_PATTERN.findall(UMLAUT_DIGRAPH_PATTERN.sub("", folded))


def build_terms(names: Iterable[str]) -> set[str]:
    """Returns the words of `names` with their other spellings: joined, split and abbreviated."""
    terms = set()
    for name in names:
        words = [re.sub(r"str$", "strasse", word) for word in split_words(name)]
        terms.update(words)
        for first, second in pairwise(words):
            terms.update(split_words(first + second))
        for word in words:
            if match := COMPOUND_PATTERN.fullmatch(word):
                terms.update(match.groups())
    return terms | {synonym for term in terms for synonym in SYNONYMS.get(term, ())}


def build_acronym(name: str) -> str:
    """Returns the initials of the capitalised words of `name`, if there are at least three."""
    initials = [word[0] for word in re.split(r"[\s-]+", name) if word[:1].isupper()]
    return "".join(initials) if len(initials) >= 3 else ""
