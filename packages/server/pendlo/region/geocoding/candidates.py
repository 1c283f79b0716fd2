"""The database queries of a search: matching entries, and the addresses on matching streets."""

from collections.abc import Iterable

from django.contrib.postgres.search import SearchQuery
from django.db.models import Case, F, Q, QuerySet, Value, When
from django.db.models.functions import Abs, Ln

from pendlo.region.choices import SearchResultKind
from pendlo.region.geocoding.query import Query, parse_leading_number
from pendlo.region.models import Address, SearchEntry
from pendlo.region.spatial import build_distance_expression
from pendlo.routing.geometry import Point

CANDIDATE_COUNT = 40
# The distance penalty is 0.08 at 2 km, 0.31 at 25 km and 0.47 at 100 km.
DISTANCE_WEIGHT = 0.12
DISTANCE_SCALE_METERS = 2000
WHOLE_WORD_BONUS = 0.2
NUMBER_BONUS = 0.5
STREET_BONUS = 0.3
MAX_HOUSE_NUMBER_GAP = 100
# The other side of the street counts as this many numbers farther away.
OPPOSITE_SIDE_PENALTY = 6


def find_candidates(
    entries: QuerySet[SearchEntry], query: Query, spellings: list[list[str]], proximity: Point
) -> list[tuple[SearchEntry, float]]:
    """Returns the best entries that match all words, one or more by name, with a base score.

    `spellings` holds, for each word of `query`, the prefixes that count as a match.
    """
    word_conditions = [_join_any(f"{prefix}:*" for prefix in prefixes) for prefixes in spellings]
    name_condition = Q(name_vector=_build_tsquery(_join_any(word_conditions)))
    full_condition = Q(full_vector=_build_tsquery(" & ".join(word_conditions)))
    if query.words[0].isdigit():
        condition = full_condition  # A postcode alone matches no name.
    elif len(spellings) == 1:
        condition = name_condition
    else:
        condition = name_condition & full_condition

    distance = build_distance_expression(proximity)
    score = F("importance") - DISTANCE_WEIGHT * Ln(distance / DISTANCE_SCALE_METERS + 1)
    whole_words = " & ".join(_join_any(prefixes) for prefixes in spellings)
    score += _build_bonus(Q(full_vector=_build_tsquery(whole_words)), WHOLE_WORD_BONUS)
    if query.numbers:
        score += _build_bonus(Q(full_vector=_build_tsquery(_join_any(query.numbers))), NUMBER_BONUS)
        score += _build_bonus(Q(kind=SearchResultKind.STREET), STREET_BONUS)
    matches = entries.filter(condition).defer("name_vector", "full_vector").annotate(score=score)
    return [(entry, entry.score) for entry in matches.order_by("-score", "index")[:CANDIDATE_COUNT]]


def find_closest_addresses(streets: list[SearchEntry], house_number: str) -> dict[int, Address]:
    """Returns, by street index, the address with `house_number` or the closest number to it."""
    if not streets:
        return {}
    number = parse_leading_number(house_number)
    gap = Abs(F("number") - number)
    addresses = (
        Address.objects.filter(
            dataset_id=streets[0].dataset_id,
            street_index__in=[street.index for street in streets],
            number__range=(number - MAX_HOUSE_NUMBER_GAP, number + MAX_HOUSE_NUMBER_GAP),
        )
        .order_by(
            "street_index",
            gap + gap % 2 * OPPOSITE_SIDE_PENALTY,
            _build_bonus(Q(house_number__iexact=house_number), 1).desc(),
            "house_number",
        )
        .distinct("street_index")
    )
    return {address.street_index: address for address in addresses}


def _join_any(conditions: Iterable[str]) -> str:
    return f"({' | '.join(conditions)})"


def _build_tsquery(expression: str) -> SearchQuery:
    # The operands come from split_words, which keeps only ASCII letters and digits.
    return SearchQuery(expression, config="simple", search_type="raw")


def _build_bonus(condition: Q, bonus: float) -> Case:
    return Case(When(condition, then=Value(float(bonus))), default=Value(0.0))
