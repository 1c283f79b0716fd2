"""The terms of a dataset, for correcting typos."""

from bisect import bisect_left
from string import ascii_lowercase

from pendlo.region.caching import cache_per_region
from pendlo.region.geocoding.terms import UMLAUT_DIGRAPH_PATTERN
from pendlo.region.models import SearchVocabulary
from pendlo.region.region import Region

# One edit makes a shorter word the prefix of too many terms.
MIN_CORRECTED_WORD_LENGTH = 4


class Vocabulary:
    def __init__(self, sorted_terms: list[str]) -> None:
        self._terms = sorted_terms

    def has_prefix(self, prefix: str) -> bool:
        index = bisect_left(self._terms, prefix)
        return index < len(self._terms) and self._terms[index].startswith(prefix)

    def list_corrections(self, word: str) -> list[str]:
        """Returns the prefixes of terms that are one edit away from `word`."""
        if len(word) < MIN_CORRECTED_WORD_LENGTH or not word.isalpha():
            return []
        return sorted(edit for edit in _list_edits(word) - {word} if self.has_prefix(edit))


@cache_per_region
def get_vocabulary(region: Region) -> Vocabulary:
    return Vocabulary(SearchVocabulary.objects.get(dataset_id=region.version).terms.split())


def _list_edits(word: str) -> set[str]:
    """Returns `word` with one letter deleted, transposed, replaced or inserted."""
    edits = []
    for index in range(len(word)):
        head, tail = word[:index], word[index:]
        edits += [head + tail[1:], head + tail[1:2] + tail[0] + tail[2:]]
        edits += [head + letter + tail[1:] for letter in ascii_lowercase]
        edits += [head + letter + tail for letter in ascii_lowercase]
    return set(UMLAUT_DIGRAPH_PATTERN.sub("", " ".join(edits)).split())
