"""Searches by text, as people type it."""

from collections.abc import Iterator

from django.db.models import QuerySet

from pendlo.region.choices import SearchResultKind
from pendlo.region.geocoding.candidates import find_candidates, find_closest_addresses
from pendlo.region.geocoding.query import Query, parse_leading_number, parse_query
from pendlo.region.geocoding.results import SearchResult, build_address_result, build_entry_result
from pendlo.region.geocoding.terms import SYNONYMS, split_words
from pendlo.region.geocoding.vocabulary import get_vocabulary
from pendlo.region.models import Address, SearchEntry
from pendlo.region.region import Region
from pendlo.region.stations import Stop, find_stop
from pendlo.routing.geometry import Point

RESULT_COUNT = 10
MIN_QUERY_LENGTH = 2
NAME_COVERAGE_WEIGHT = 0.6
HOUSE_NUMBER_BONUS = 0.4


def search_places(region: Region, query: str, proximity: Point | None = None) -> list[SearchResult]:
    """Returns addresses, streets, towns, named places and stations, best match first."""
    parsed_query = parse_query(query)
    entries = SearchEntry.objects.filter(dataset_id=region.version)
    matches = _find_matches(region, entries, parsed_query, proximity)
    house_number = parsed_query.house_number
    streets = [entry for entry, _ in matches if entry.kind == SearchResultKind.STREET]
    addresses = find_closest_addresses(streets, house_number) if house_number else {}

    scored_results = []
    for entry, score in matches:
        result = build_entry_result(entry)
        if house_number and entry.index in addresses:
            result = _locate_house_number(entry, addresses[entry.index], house_number)
        bonus = HOUSE_NUMBER_BONUS if result.kind == SearchResultKind.ADDRESS else 0
        scored_results.append((score + bonus, result))

    # OSM often maps one place twice, as a building and as a node in it.
    results: dict[tuple[str, str, str | None], SearchResult] = {}
    for _, result in sorted(scored_results, key=lambda pair: -pair[0]):
        results.setdefault((result.name, result.address, result.stop_id), result)
    return list(results.values())[:RESULT_COUNT]


def search_stops(region: Region, query: str, proximity: Point | None = None) -> list[Stop]:
    entries = SearchEntry.objects.filter(dataset_id=region.version, kind=SearchResultKind.STATION)
    matches = _find_matches(region, entries, parse_query(query), proximity)
    stops = [find_stop(region, entry.stop_id) for entry, _ in matches[:RESULT_COUNT]]
    return [stop for stop in stops if stop is not None]


def _find_matches(
    region: Region, entries: QuerySet[SearchEntry], query: Query, proximity: Point | None
) -> list[tuple[SearchEntry, float]]:
    """Returns the matching entries with their scores, highest first."""
    if len("".join(query.words)) < MIN_QUERY_LENGTH:
        return []
    for spellings in _list_spelling_attempts(region, query.words):
        if candidates := find_candidates(entries, query, spellings, proximity or region.center):
            matches = [
                (entry, score + NAME_COVERAGE_WEIGHT * _compute_name_coverage(entry, spellings))
                for entry, score in candidates
            ]
            return sorted(matches, key=lambda match: -match[1])
    return []


def _list_spelling_attempts(region: Region, words: list[str]) -> Iterator[list[list[str]]]:
    """Yields each word's spellings: first with unknown words corrected, then with all of them."""
    vocabulary = get_vocabulary(region)
    strict_spellings = [
        [word] if vocabulary.has_prefix(word) else vocabulary.list_corrections(word)
        for word in words
    ]
    if all(strict_spellings):
        yield strict_spellings
        yield [[word, *vocabulary.list_corrections(word)] for word in words]


def _compute_name_coverage(entry: SearchEntry, spellings: list[list[str]]) -> float:
    """Returns the share of the name's letters that the query has typed, from 0 to 1."""
    names = [entry.name]
    if entry.kind == SearchResultKind.STATION:
        # People often omit the town that starts a name such as "Linz/Donau Hauptplatz".
        names.append(entry.name.partition(" ")[2])
    return max(_compute_coverage("".join(split_words(name)), spellings) for name in names)


def _compute_coverage(letters: str, spellings: list[list[str]]) -> float:
    typed_length = 0
    for prefixes in spellings:
        forms = [form for prefix in prefixes for form in SYNONYMS.get(prefix, [prefix])]
        typed_length += max((len(form) for form in forms if form in letters), default=0)
    return min(1.0, typed_length / max(1, len(letters)))


def _locate_house_number(street: SearchEntry, closest: Address, house_number: str) -> SearchResult:
    """Returns the address, or the street at the closest number if the address is not mapped."""
    if closest.number == parse_leading_number(house_number):
        return build_address_result(street, closest)
    return build_entry_result(street)._replace(lat=closest.lat, lon=closest.lon)
