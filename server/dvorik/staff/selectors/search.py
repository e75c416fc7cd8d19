import re
from contextlib import suppress
from functools import reduce
from operator import or_
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q

from dvorik.accounts.models import User
from dvorik.accounts.phones import normalize_phone
from dvorik.accounts.plates import normalize_plate
from dvorik.bookings.models import Booking
from dvorik.spaces.models import Space
from dvorik.staff.selectors.bookings import get_bookings

MAX_RESULT_COUNT = 25
ID_PREFIX_PATTERN = re.compile(r"[0-9a-f]{8,32}")
# The trigram indexes need three characters in a row. Letters, so that a phone number is no text.
TEXT_QUERY_PATTERN = re.compile(r"[^\W\d_]{3}")


class SearchResults(NamedTuple):
    users: list[User]
    spaces: list[Space]
    bookings: list[Booking]


def search_records(*, query: str) -> SearchResults:
    """Match `query` as a phone, a plate, an ID prefix, and words of a name, title or address."""
    id_condition = build_id_condition(query)
    user_condition = id_condition | build_text_condition(query, "name")
    with suppress(ValueError):
        user_condition |= Q(phone=normalize_phone(query))
    spaces = Space.objects.filter(id_condition | build_text_condition(query, "title", "address"))
    bookings = get_bookings().filter(id_condition | Q(plate=normalize_plate(query)))
    return SearchResults(
        users=list(User.objects.filter(user_condition).order_by("-created_at")[:MAX_RESULT_COUNT]),
        spaces=list(spaces.order_by("-created_at")[:MAX_RESULT_COUNT]),
        bookings=list(bookings[:MAX_RESULT_COUNT]),
    )


def build_text_condition(query: str, *field_names: str) -> Q:
    """Match rows that have each word of `query` in one of `field_names`."""
    if not TEXT_QUERY_PATTERN.search(query):
        return Q(id__in=[])
    condition = Q()
    for word in re.findall(r"\w+", query):
        condition &= reduce(or_, (Q((f"{name}__icontains", word)) for name in field_names))
    return condition


def build_id_condition(query: str) -> Q:
    prefix = query.lower().removeprefix("#").replace("-", "")
    if not ID_PREFIX_PATTERN.fullmatch(prefix):
        return Q(id__in=[])
    # A range uses the primary key's index; a text prefix match would not.
    return Q(id__range=(UUID(prefix.ljust(32, "0")), UUID(prefix.ljust(32, "f"))))
