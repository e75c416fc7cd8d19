from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.spaces.models import Space
from dvorik.spaces.selectors import select_owned_spaces


@transaction.atomic
def set_dates_closed(
    *, owner: User, space_id: UUID | None, first_date: date, last_date: date, is_closed: bool
) -> None:
    """Close or reopen the inclusive range for one space, or for all when `space_id` is None.

    Existing bookings stay in place. Dates that have passed at a space are dropped from it.
    """
    owned_spaces = select_owned_spaces(owner=owner, space_id=space_id)
    spaces = list(owned_spaces.order_by("id").select_for_update(no_key=True))
    now = timezone.now()
    dates = {first_date + timedelta(index) for index in range((last_date - first_date).days + 1)}
    for space in spaces:
        today = timezone.localdate(now, ZoneInfo(space.time_zone))
        previous_dates = set(space.closed_dates)
        closed_dates = previous_dates | dates if is_closed else previous_dates - dates
        space.closed_dates = sorted(day for day in closed_dates if day >= today)
    Space.objects.bulk_update(spaces, ["closed_dates"])
