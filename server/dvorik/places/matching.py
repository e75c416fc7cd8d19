"""Typo-tolerant comparison of normalized words.

Two words are within one typo (a wrong, missing, extra or swapped letter) when deleting at most one
letter from each makes them equal. Indexing those deletions turns a fuzzy search into exact lookups.
"""

from collections.abc import Sequence
from functools import lru_cache

from dvorik.places.normalization import HOUSE_PARTS, STREET_TYPES, House

# Only the start of a word is indexed, which bounds the keys per word and matches unfinished words.
INDEXED_LENGTH = 6
MIN_TYPO_LENGTH = 4
MIN_LOOKUP_LENGTH = 3

EXACT_SCORE = 1.0
PREFIX_SCORE = 0.8
TYPO_SCORE = 0.7
SIMILAR_START_SCORE = 0.4


@lru_cache(maxsize=8192)
def build_typo_variants(word: str) -> frozenset[str]:
    if len(word) < MIN_TYPO_LENGTH or word.isdecimal():
        return frozenset([word])
    return frozenset([word, *(word[:index] + word[index + 1 :] for index in range(len(word)))])


def build_lookup_keys(word: str) -> frozenset[str]:
    return build_typo_variants(word[:INDEXED_LENGTH])


def select_distinctive_words(words: Sequence[str]) -> list[str]:
    """Drop street types, except from a name such as "Набережная улица" or "улица 12"."""
    other_words = [word for word in words if word not in STREET_TYPES]
    return other_words if any(word.isalpha() for word in other_words) else list(words)


def build_index_keys(words: Sequence[str]) -> set[str]:
    """Return the keys under which a place named `words` is found."""
    indexed_words = select_distinctive_words(words)
    keys = set(indexed_words)
    for word in indexed_words:
        keys |= build_lookup_keys(word)
        if not word.isdecimal():
            keys |= {word[:length] for length in range(1, INDEXED_LENGTH)}
    return keys


def select_lookup_words(words: Sequence[str]) -> list[str]:
    """Skip the short and generic query words, which match many places, if others remain."""
    long_words = [
        word for word in words if len(word) >= MIN_LOOKUP_LENGTH and word not in HOUSE_PARTS
    ]
    distinctive_words = select_distinctive_words(long_words)
    has_name = any(word not in STREET_TYPES for word in distinctive_words)
    return distinctive_words if has_name else list(words)


@lru_cache(maxsize=8192)
def score_word(query_word: str, name_word: str) -> float:
    if STREET_TYPES.get(query_word, query_word) == STREET_TYPES.get(name_word, name_word):
        return EXACT_SCORE
    if query_word.isdecimal():
        return 0
    if name_word.startswith(query_word):
        return PREFIX_SCORE
    if build_typo_variants(query_word) & build_typo_variants(name_word):
        return TYPO_SCORE
    if build_lookup_keys(query_word) & build_lookup_keys(name_word):
        return SIMILAR_START_SCORE
    return 0


def score_house(query_house: House, house_key: str) -> float:
    """Compare two houses that have the same base number. Each matched token counts as a word."""
    if house_key == query_house.key:
        return EXACT_SCORE * query_house.token_count
    if house_key.startswith(query_house.key):
        return PREFIX_SCORE * query_house.token_count
    return SIMILAR_START_SCORE
