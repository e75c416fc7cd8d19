"""Series and an extension of the test logins. Each run adds the missing ones."""

from datetime import datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.db.models import QuerySet
from django.utils import timezone

from dev.seed.booking_builder import build_booking, save_bookings
from dev.seed.bookings import get_always_open_spaces, get_driver_plate
from dev.seed.users import DRIVER_PHONE, OWNER_PHONE, get_residents
from dvorik.accounts.models import User
from dvorik.bookings.availability import is_space_available
from dvorik.bookings.models import UPCOMING_STATUSES, Booking, BookingSeries, BookingStatus
from dvorik.bookings.policies import MAX_ANSWER_TIMEOUT
from dvorik.spaces.models import Space

WORKDAY_COUNT = 5
WORKDAY_START = time(9)
WORKDAY_HOUR_COUNT = 9


def is_booking_available(booking: Booking, *, now: datetime) -> bool:
    return is_space_available(space=booking.space, start=booking.start, end=booking.end, now=now)


def build_workweek(*, space: Space, now: datetime, **fields: Any) -> list[Booking]:
    """Return Monday to Friday of the week after next, which no other sample reaches."""
    zone = ZoneInfo(space.time_zone)
    today = timezone.localdate(now, zone)
    monday = today + timedelta(weeks=2, days=-today.weekday())
    return [
        build_booking(
            space=space,
            start=datetime.combine(monday + timedelta(days=weekday), WORKDAY_START, zone),
            hour_count=WORKDAY_HOUR_COUNT,
            **fields,
        )
        for weekday in range(WORKDAY_COUNT)
    ]


def create_series(*, spaces: QuerySet[Space], now: datetime, **fields: Any) -> None:
    """Book a workweek at the first of `spaces` that is free for it, if there is one."""
    series = BookingSeries()
    for space in spaces.order_by("address"):
        days = build_workweek(space=space, now=now, series=series, **fields)
        if all(is_booking_available(day, now=now) for day in days):
            series.save()
            save_bookings(days)
            return


def seed_series() -> None:
    """Give the driver a paid series, and the owner a request for one."""
    now = timezone.now()
    driver = User.objects.get(phone=DRIVER_PHONE)
    residents = get_residents()
    spaces = get_always_open_spaces()
    days = Booking.objects.exclude(series=None)
    upcoming_days = days.filter_by_effective_status(UPCOMING_STATUSES, now=now)
    if not upcoming_days.filter(driver=driver).exists():
        create_series(
            spaces=spaces.filter(owner__in=residents),
            now=now,
            driver=driver,
            plate=get_driver_plate(driver),
            status=BookingStatus.PAID,
        )
    if not upcoming_days.filter(owner__phone=OWNER_PHONE).exists():
        create_series(
            spaces=spaces.filter(owner__phone=OWNER_PHONE, instant_booking=False),
            now=now,
            driver=residents[-1],
            status=BookingStatus.REQUESTED,
            answer_deadline=now + MAX_ANSWER_TIMEOUT,
        )


def seed_extension() -> None:
    """Extend the driver's running booking by a paid hour."""
    now = timezone.now()
    bookings = Booking.objects.filter(driver__phone=DRIVER_PHONE, original_booking=None)
    running_bookings = bookings.filter_by_effective_status([BookingStatus.ACTIVE], now=now)
    for booking in running_bookings.filter(extensions=None):
        extension = build_booking(
            space=booking.space,
            driver=booking.driver,
            start=booking.end,
            hour_count=1,
            plate=booking.plate,
            original_booking=booking,
            status=BookingStatus.PAID,
        )
        if is_booking_available(extension, now=now):
            save_bookings([extension])
