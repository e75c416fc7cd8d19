from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from django.db.models import Count, Exists, Func, IntegerField, Min, OuterRef, Prefetch, Q, Subquery

from dvorik.accounts.models import User
from dvorik.bookings.models import (
    LIVE_STATUSES,
    UNFINISHED_STATUSES,
    UPCOMING_STATUSES,
    Booking,
    BookingQuerySet,
    BookingStatus,
)
from dvorik.bookings.periods import MAX_DURATION, split_into_local_segments
from dvorik.common.errors import NotFoundError
from dvorik.spaces.models import Space
from dvorik.spaces.selectors import select_cover_thumbnail_key
from dvorik.spaces.weekly_schedule import WeeklyRule, convert_rules_to_minute_ranges


class BookingGroup(StrEnum):
    UPCOMING = "upcoming"
    ACTIVE = "active"
    PAST = "past"


STATUSES_BY_GROUP: dict[str, tuple[BookingStatus, ...]] = {
    BookingGroup.UPCOMING: UPCOMING_STATUSES,
    BookingGroup.ACTIVE: (BookingStatus.ACTIVE,),
    BookingGroup.PAST: (
        BookingStatus.COMPLETED,
        BookingStatus.DECLINED,
        BookingStatus.CANCELLED,
        BookingStatus.EXPIRED,
    ),
}


def select_summary_relations(bookings: BookingQuerySet) -> BookingQuerySet:
    return (
        bookings.select_related("space", "series", "driver__avatar", "owner__avatar")
        .prefetch_related("series__days")
        .annotate(cover_thumbnail_key=select_cover_thumbnail_key("space_id"))
        .annotate_combined_period()
    )


def select_detail_relations(bookings: BookingQuerySet, *, now: datetime) -> BookingQuerySet:
    """Load what `BookingSerializer` reads. `bookings` need `effective_status`."""
    linked_bookings = (
        Booking.objects.annotate_effective_status(now=now)
        .select_related("payment")
        .prefetch_related("payment__refunds")
    )
    return (
        select_summary_relations(bookings)
        .select_related("payment", "original_booking")
        # Replaces the summary's prefetch of series days, which has no `effective_status`.
        .prefetch_related(None)
        .prefetch_related(
            "payment__refunds",
            "payments__refunds",
            Prefetch("series__days", linked_bookings),
            Prefetch("series__days__extensions", linked_bookings),
            Prefetch("extensions", linked_bookings),
            Prefetch("original_booking__extensions", linked_bookings),
        )
    )


def collapse_series(bookings: BookingQuerySet, *, now: datetime) -> BookingQuerySet:
    """Keep one day, the earliest, of the unpaid or upcoming days of a series that share a status.

    `bookings` need `effective_status`.
    """
    earlier_days = (
        Booking.objects.filter(series_id=OuterRef("series_id"), start__lt=OuterRef("start"))
        .annotate_effective_status(now=now)
        .filter(Q(effective_status=OuterRef("effective_status")))
        .filter(Q(payment=None) | Q(effective_status=BookingStatus.PAID))
    )
    return bookings.filter(Q(series=None) | ~Exists(earlier_days))


def get_booking(bookings: BookingQuerySet, *, booking_id: UUID) -> Booking:
    """Return the booking if it is among `bookings`, which the caller limits to the acting user."""
    try:
        return bookings.get(id=booking_id)
    except Booking.DoesNotExist:
        raise NotFoundError(f"booking_id={booking_id} does not exist for the caller") from None


def get_booking_for_party(*, party: User, booking_id: UUID) -> Booking:
    return get_booking(Booking.objects.filter_by_party(user_id=party.id), booking_id=booking_id)


def get_booking_detail(*, party: User, booking_id: UUID, now: datetime) -> Booking:
    bookings = Booking.objects.filter_by_party(user_id=party.id).annotate_effective_status(now=now)
    return get_booking(select_detail_relations(bookings, now=now), booking_id=booking_id)


def get_driver_bookings(*, driver: User, group: str, now: datetime) -> BookingQuerySet:
    bookings = driver.driver_bookings.filter_by_effective_status(STATUSES_BY_GROUP[group], now=now)
    return select_summary_relations(collapse_series(bookings, now=now))


def count_driver_bookings(*, driver: User, now: datetime) -> dict[str, int]:
    bookings = driver.driver_bookings.filter_by_effective_status(UNFINISHED_STATUSES, now=now)
    return collapse_series(bookings, now=now).aggregate(
        upcoming_count=Count("id", filter=Q(effective_status__in=UPCOMING_STATUSES)),
        active_count=Count("id", filter=Q(effective_status=BookingStatus.ACTIVE)),
    )


def filter_open_requests(*, owner: User, now: datetime) -> BookingQuerySet:
    stored_as_requested = owner.owner_bookings.filter(status=BookingStatus.REQUESTED)
    requests = stored_as_requested.filter_by_effective_status([BookingStatus.REQUESTED], now=now)
    return collapse_series(requests, now=now)


def get_owner_requests(*, owner: User, now: datetime) -> BookingQuerySet:
    """Return the open requests, each with `driver_completed_booking_count`."""
    completed_booking_count = (
        Booking.objects.filter(driver_id=OuterRef("driver_id"))
        .filter_by_effective_status([BookingStatus.COMPLETED], now=now)
        .values(booking_count=Func("id", function="COUNT", output_field=IntegerField()))
    )
    return select_summary_relations(filter_open_requests(owner=owner, now=now)).annotate(
        driver_completed_booking_count=Subquery(completed_booking_count)
    )


def summarize_owner_requests(*, owner: User, now: datetime) -> dict[str, Any]:
    return filter_open_requests(owner=owner, now=now).aggregate(
        request_count=Count("id"), earliest_deadline=Min("answer_deadline")
    )


def get_owner_calendar_bookings(
    *, owner: User, start: datetime, end: datetime, now: datetime
) -> BookingQuerySet:
    # This bound changes no result. It keeps the index scan from reading the owner's whole history.
    recent_bookings = owner.owner_bookings.filter(start__gt=start - MAX_DURATION)
    bookings = recent_bookings.filter_overlapping(start=start, end=end)
    return select_summary_relations(bookings.filter_by_effective_status(LIVE_STATUSES, now=now))


def get_conflicting_bookings(
    *, space: Space, rules: Sequence[WeeklyRule], now: datetime
) -> list[Booking]:
    """Return the unfinished bookings that `rules` do not cover. A pause equals no rules."""
    open_minutes = {
        minute
        for minute_range in convert_rules_to_minute_ranges(rules)
        for minute in range(minute_range.lower or 0, minute_range.upper or 0)
    }

    def is_covered(booking: Booking) -> bool:
        segments = split_into_local_segments(
            start=max(booking.start, now), end=booking.end, time_zone=space.time_zone
        )
        return all(open_minutes.issuperset(segment.minutes_of_week) for segment in segments)

    bookings = space.bookings.filter_by_effective_status(UNFINISHED_STATUSES, now=now)
    ordered_bookings = select_summary_relations(bookings).order_by("start")
    return [booking for booking in ordered_bookings if not is_covered(booking)]
