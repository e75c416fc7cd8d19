from typing import NamedTuple

from dvorik.places.normalization import (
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
    house_token_count: int = 0


def parse_query(query: str) -> list[Interpretation]:
    """Return every interpretation of `query`; the first one has no house.

    In "8 Марта 5" and "7 Тверская" only the data tells which number is the house.
    """
    tokens = split_tokens(query)[:MAX_TOKEN_COUNT]
    words = [normalize_word(token) for token in tokens]
    interpretations = [Interpretation(words)]
    for start in range(len(tokens)):
        for end in range(start + 1, len(tokens) + 1):
            house = parse_house(tokens[start:end])
            if house is None or not is_house_token(tokens[end - 1]):
                break
            interpretations.append(Interpretation(words[:start] + words[end:], house, end - start))
    return interpretations
