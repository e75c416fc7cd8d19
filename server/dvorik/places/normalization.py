"""Reduces imported names and typed queries to the same words and house keys."""

import re
import unicodedata
from collections.abc import Sequence
from functools import lru_cache
from typing import NamedTuple

YO_SPELLINGS = re.compile("ё|йо|[yj]o")
# Latin and Kazakh letters become Russian ones; letters that sound alike become one letter.
LETTER_TABLE = str.maketrans(
    dict(zip("abcdefghijklmnopqrstuvwyz", "абцдефгхииклмнопкрстуввиз", strict=True))
    | dict(zip("әғқңөұүһійыэ", "агкноуухииие", strict=True))
    | {"x": "кс", "ь": "", "ъ": "", "щ": "ш"}
)
# Applied in order after LETTER_TABLE, so "zh" has become "зх" and "ya" has become "иа".
LETTER_SEQUENCES = [
    (re.compile(pattern), replacement)
    for pattern, replacement in [
        ("кх", "х"),
        ("зх", "ж"),
        ("цх", "ч"),
        ("сх", "ш"),
        ("[сш]ч", "ш"),
        ("т[сцз]", "ц"),
        ("и+[ая]", "я"),
        ("и+[ую]", "ю"),
        ("и+е", "е"),
        ("ии+", "и"),
    ]
]

HYPHENATED_ABBREVIATION = re.compile(r"\b(пр|б|pr|b)-(к?т|д|р|k?t|d|r)\b")
HOUSE_PREFIX = re.compile(r"\b(?:д|дом|вл|влад|владение|d|dom|vl|house)\.?\s*(?=[0-9])")
ORDINAL = re.compile(r"([0-9]+)(?:-?(?:[аоыи]?[йя]|го|st|nd|rd|th|a?ya|[iy]?y)|-о?[еeij]|-[ij]a)\b")
# An ordinal such as "1-й" belongs to a street's name and never to a house number.
ORDINAL_MARK = "#"
TOKEN = re.compile(rf"[0-9]+{ORDINAL_MARK}?|[^\W\d_]+")
MAX_BASE_NUMBER_LENGTH = 6


@lru_cache(maxsize=8192)
def normalize_word(token: str) -> str:
    word = YO_SPELLINGS.sub("е", token.removesuffix(ORDINAL_MARK)).translate(LETTER_TABLE)
    for pattern, replacement in LETTER_SEQUENCES:
        word = pattern.sub(replacement, word)
    return word


def index_synonyms(*synonym_groups: str) -> dict[str, str]:
    """Map each normalized word of each group to the first word of that group."""
    groups = [[normalize_word(token) for token in group.split()] for group in synonym_groups]
    return {word: group[0] for group in groups for word in group}


STREET_TYPES = index_synonyms(
    "улица ул street st көшесі",
    "переулок пер lane ln",
    "проспект пр прт пркт просп avenue ave даңғылы",
    "проезд прд",
    "бульвар бр бул boulevard blvd",
    "площадь пл square sq",
    "набережная наб embankment emb",
    "шоссе ш highway hwy",
    "тупик туп",
    "микрорайон мкр мкрн",
)
# OpenStreetMap has both the Cyrillic "с" and the Latin "c" for "строение".
HOUSE_PARTS = index_synonyms(
    "с c стр строен строение bld bldg building",
    "к кор корп корпус",
    "соор сооружение",
)


class House(NamedTuple):
    base_number: int
    key: str
    token_count: int


def split_tokens(text: str) -> list[str]:
    text = unicodedata.normalize("NFC", text).lower()
    text = re.sub(f"['’{ORDINAL_MARK}]", "", text)
    text = HYPHENATED_ABBREVIATION.sub(r"\1\2", text)
    text = HOUSE_PREFIX.sub("", text)
    text = ORDINAL.sub(rf"\1{ORDINAL_MARK}", text)
    return [token for token in TOKEN.findall(text) if normalize_word(token)]


def normalize_name(name: str) -> list[str]:
    return [normalize_word(token) for token in split_tokens(name)]


def is_house_token(token: str) -> bool:
    """Accept numbers, parts such as "стр", and letters, as in "7А" and "7 сБ"."""
    return token.isdecimal() or len(token) <= 2 or normalize_word(token) in HOUSE_PARTS


def parse_house(tokens: Sequence[str]) -> House | None:
    """Return the house that `tokens` name, or None unless they start with a number."""
    if not tokens or not tokens[0].isdecimal() or len(tokens[0]) > MAX_BASE_NUMBER_LENGTH:
        return None
    parts = [HOUSE_PARTS.get(word, word) for word in map(normalize_word, tokens)]
    key = re.sub(r"(?<=\d) (?=\d)", "/", " ".join(parts)).replace(" ", "")
    return House(base_number=int(tokens[0]), key=key, token_count=len(tokens))
