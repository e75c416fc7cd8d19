from collections.abc import Sequence
from heapq import nlargest
from typing import Any, NamedTuple

from django.db.models import Count, Min

from dvorik.places.geometry import METERS_PER_DEGREE, Point, SquaredDistance
from dvorik.places.matching import (
    build_lookup_keys,
    score_house,
    score_word,
    select_lookup_words,
)
from dvorik.places.models import Address, Place, PlaceKey, PlaceKind, format_address
from dvorik.places.normalization import STREET_TYPES
from dvorik.places.query_parser import Interpretation, parse_query

SUGGESTION_LIMIT = 8
CANDIDATE_LIMIT = 40
HOUSE_LOOKUP_LIMIT = 16
# Ranks "Тверская улица" above "Тверская Застава" for the query "тверская".
UNMATCHED_NAME_WORD_PENALTY = 0.15
# A suggestion is dropped when it matches more than one word less than the best one.
MAX_SCORE_GAP = 1.0
NEAREST_RADIUS_METERS = 300
KIND_ORDER = PlaceKind.values


class Suggestion(NamedTuple):
    label: str
    kind: str
    lat: float
    lon: float
    score: float
    squared_distance: float


class NameMatch(NamedTuple):
    place: Any
    interpretation: Interpretation
    score: float


def find_candidate_places(*, words: Sequence[str], origin: Point) -> list[Any]:
    """Return the places that share the most keys with `words`, as named tuples."""
    keys = set(words).union(*map(build_lookup_keys, words))
    best_place_ids = (
        PlaceKey.objects.filter(key__in=keys)
        .values("place")
        .alias(key_count=Count("*"), squared_distance=Min(SquaredDistance(origin)))
        .order_by("-key_count", "squared_distance")[:CANDIDATE_LIMIT]
    )
    return list(
        Place.objects.filter(id__in=best_place_ids)
        .annotate(squared_distance=SquaredDistance(origin))
        .values_list("id", "kind", "name", "words", "lat", "lon", "squared_distance", named=True)
    )


def score_name(*, query_words: Sequence[str], name_words: Sequence[str]) -> float:
    """Pair each name word with its best unused query word, and add up the pairs' scores."""
    unused_words = list(query_words)
    total_score = 0.0
    for name_word in name_words:
        score, word = max(
            ((score_word(word, name_word), word) for word in unused_words), default=(0, "")
        )
        if score:
            unused_words.remove(word)
            total_score += score
        elif name_word not in STREET_TYPES:
            total_score -= UNMATCHED_NAME_WORD_PENALTY
    return total_score


def suggest_addresses(*, matches: Sequence[NameMatch], origin: Point) -> list[Suggestion]:
    """Look up the houses of the most promising street `matches` in one query."""
    lookups = [
        (match, house)
        for match in matches
        if (house := match.interpretation.house) and match.place.kind == PlaceKind.STREET
    ]
    lookups = nlargest(
        HOUSE_LOOKUP_LIMIT, lookups, key=lambda lookup: lookup[0].score + lookup[1].token_count
    )
    addresses = Address.objects.filter(
        street__in={match.place.id for match, _ in lookups},
        base_number__in={house.base_number for _, house in lookups},
    ).annotate(squared_distance=SquaredDistance(origin))
    return [
        Suggestion(
            label=format_address(match.place.name, address.house_number),
            kind=PlaceKind.ADDRESS,
            lat=address.lat,
            lon=address.lon,
            score=match.score + score_house(house, address.house_key),
            squared_distance=address.squared_distance,
        )
        for address in addresses
        for match, house in lookups
        if (address.street_id, address.base_number) == (match.place.id, house.base_number)
    ]


def select_best_suggestions(suggestions: list[Suggestion]) -> list[Suggestion]:
    ranked = sorted(
        suggestions,
        key=lambda item: (
            -round(item.score, 2),
            KIND_ORDER.index(item.kind),
            item.squared_distance,
        ),
    )
    best_by_label: dict[tuple[str, str], Suggestion] = {}
    for suggestion in ranked:
        if suggestion.score > 0 and ranked[0].score - suggestion.score <= MAX_SCORE_GAP:
            best_by_label.setdefault((suggestion.kind, suggestion.label), suggestion)
    return list(best_by_label.values())[:SUGGESTION_LIMIT]


def search_places(*, query: str, origin: Point) -> list[Suggestion]:
    """Return the best matches for `query`; of equal matches, the nearest to `origin` is first."""
    interpretations = parse_query(query)
    whole_query = interpretations[0]
    if not whole_query.words:
        return []
    places = find_candidate_places(words=select_lookup_words(whole_query.words), origin=origin)
    matches = [
        NameMatch(place, interpretation, score)
        for place in places
        for interpretation in interpretations
        if (score := score_name(query_words=interpretation.words, name_words=place.words)) > 0
    ]
    named_places = [
        Suggestion(place.name, place.kind, place.lat, place.lon, score, place.squared_distance)
        for place, interpretation, score in matches
        if interpretation is whole_query
    ]
    return select_best_suggestions(named_places + suggest_addresses(matches=matches, origin=origin))


def find_nearest_address(*, point: Point) -> Address | None:
    """Return the nearest address within `NEAREST_RADIUS_METERS` of `point`."""
    radius = NEAREST_RADIUS_METERS / METERS_PER_DEGREE
    return (
        Address.objects.filter(
            lat__range=(point.lat - radius, point.lat + radius),
            lon__range=(point.lon - radius / point.lon_scale, point.lon + radius / point.lon_scale),
        )
        .alias(squared_distance=SquaredDistance(point))
        .filter(squared_distance__lte=radius**2)
        .select_related("street")
        .order_by("squared_distance")
        .first()
    )
