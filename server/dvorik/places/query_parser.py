from itertools import combinations, pairwise
from typing import NamedTuple

from dvorik.places.normalization import (
    HOUSE_PARTS,
    House,
    is_house_token,
    normalize_word,
    parse_house,
    split_tokens,
)

MAX_TOKEN_COUNT = 14


class Interpretation(NamedTuple):
    """One way to divide a query into a name and a house number."""

    words: list[str]
    house: House | None = None


def parse_query(query: str) -> list[Interpretation]:
    """Return every interpretation of `query`; the first one has no house.

    In "8 Марта 5" and "7 Тверская" only the data tells which number is the house.
    """
    tokens = split_tokens(query)[:MAX_TOKEN_COUNT]
    words = [normalize_word(token) for token in tokens]
    interpretations = [Interpretation(words)]
    # A house number neither starts nor ends inside a part such as "стр 2".
    inner_indexes = {
        index
        for index, (previous_word, word) in enumerate(pairwise(words), start=1)
        if previous_word in HOUSE_PARTS and word.isdecimal()
    }
    boundaries = [index for index in range(len(words) + 1) if index not in inner_indexes]
    for start, end in combinations(boundaries, 2):
        house = parse_house(tokens[start:end])
        if house and all(map(is_house_token, tokens[start:end])):
            interpretations.append(Interpretation(words[:start] + words[end:], house))
    return interpretations
