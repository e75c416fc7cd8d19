import re
from contextlib import suppress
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


class SearchResults(NamedTuple):
    users: list[User]
    spaces: list[Space]
    bookings: list[Booking]


def search_records(*, query: str) -> SearchResults:
    """Match `query` as a phone number, a plate, and an ID or its first 8 or more digits."""
    id_condition = build_id_condition(query)
    user_condition = id_condition
    with suppress(ValueError):
        user_condition |= Q(phone=normalize_phone(query))
    bookings = get_bookings().filter(id_condition | Q(plate=normalize_plate(query)))
    return SearchResults(
        users=list(User.objects.filter(user_condition)[:MAX_RESULT_COUNT]),
        spaces=list(Space.objects.filter(id_condition)[:MAX_RESULT_COUNT]),
        bookings=list(bookings[:MAX_RESULT_COUNT]),
    )


def build_id_condition(query: str) -> Q:
    prefix = query.lower().removeprefix("#").replace("-", "")
    if not ID_PREFIX_PATTERN.fullmatch(prefix):
        return Q(id__in=[])
    # A range uses the primary key's index; a text prefix match would not.
    return Q(id__range=(UUID(prefix.ljust(32, "0")), UUID(prefix.ljust(32, "f"))))
