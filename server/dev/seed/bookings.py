"""Bookings of the test logins. Statuses change with time, so each run adds the missing ones."""

from datetime import datetime, timedelta
from typing import Any, NamedTuple

from django.db.models import Count, QuerySet
from django.utils import timezone

from dev.seed.booking_builder import build_booking, build_plate, save_bookings
from dev.seed.space_samples import ALWAYS_OPEN
from dev.seed.spaces import CENTRAL_SPACE_TITLE
from dev.seed.users import DRIVER_PHONE, OWNER_PHONE, get_residents
from dvorik.accounts.models import User
from dvorik.accounts.selectors import list_vehicles
from dvorik.bookings.models import RESERVING_STATUSES, Booking, BookingActor, BookingStatus
from dvorik.spaces.models import Space, SpaceStatus
from dvorik.spaces.weekly_schedule import convert_rules_to_minute_ranges


class BookingSample(NamedTuple):
    status: BookingStatus
    start_offset_hours: int
    hour_count: int
    fields: dict[str, Any]


def list_booking_samples(now: datetime) -> list[BookingSample]:
    request = {"answer_deadline": now + timedelta(hours=24), "note": "Приеду на белом седане."}
    unpaid = {"payment_deadline": now + timedelta(minutes=15)}
    declined = {"closed_by": BookingActor.OWNER, "decline_reason": "В этот день место нужно мне."}
    return [
        BookingSample(BookingStatus.REQUESTED, 72, 4, request),
        BookingSample(BookingStatus.AWAITING_PAYMENT, 26, 2, unpaid),
        BookingSample(BookingStatus.PAID, 48, 3, {}),
        BookingSample(BookingStatus.ACTIVE, -1, 4, {}),
        BookingSample(BookingStatus.COMPLETED, -26, 3, {}),
        BookingSample(BookingStatus.DECLINED, -72, 5, declined),
        BookingSample(BookingStatus.CANCELLED, -120, 2, {"closed_by": BookingActor.DRIVER}),
        BookingSample(
            BookingStatus.EXPIRED, -168, 2, {"payment_deadline": now - timedelta(days=8)}
        ),
    ]


def get_always_open_spaces() -> QuerySet[Space]:
    spaces = Space.objects.filter(
        status=SpaceStatus.APPROVED, open_minutes=convert_rules_to_minute_ranges(ALWAYS_OPEN)
    )
    return spaces.exclude(title=CENTRAL_SPACE_TITLE)


def get_driver_plate(driver: User) -> str:
    vehicle = list_vehicles(user=driver).first()
    return vehicle.plate if vehicle else build_plate(driver)


def create_sample_booking(
    sample: BookingSample, *, spaces: QuerySet[Space], driver: User, now: datetime
) -> None:
    """Book the least booked of `spaces` that is free for the sample's period, if there is one."""
    start = now.replace(minute=0, second=0, microsecond=0)
    start += timedelta(hours=sample.start_offset_hours)
    conflicts = Booking.objects.filter(status__in=RESERVING_STATUSES).filter_overlapping(
        start=start, end=start + timedelta(hours=sample.hour_count)
    )
    if sample.status in (BookingStatus.REQUESTED, BookingStatus.DECLINED):
        spaces = spaces.filter(instant_booking=False)
    free_spaces = spaces.exclude(id__in=conflicts.values("space_id"))
    space = free_spaces.alias(booking_count=Count("bookings")).order_by("booking_count").first()
    if space is None:
        return
    booking = build_booking(
        space=space,
        driver=driver,
        start=start,
        hour_count=sample.hour_count,
        plate=get_driver_plate(driver),
        status=sample.status,
        created_at=min(now, start - timedelta(days=1)),
        **sample.fields,
    )
    save_bookings([booking])


def seed_test_login_bookings() -> None:
    now = timezone.now()
    driver = User.objects.get(phone=DRIVER_PHONE)
    owner = User.objects.get(phone=OWNER_PHONE)
    residents = get_residents()
    spaces = get_always_open_spaces()
    for sample, resident in zip(list_booking_samples(now), residents, strict=False):
        existing = Booking.objects.filter_by_effective_status([sample.status], now=now)
        if not existing.filter(driver=driver).exists():
            resident_spaces = spaces.filter(owner__in=residents)
            create_sample_booking(sample, spaces=resident_spaces, driver=driver, now=now)
        if not existing.filter(owner=owner).exists():
            owner_spaces = spaces.filter(owner=owner)
            create_sample_booking(sample, spaces=owner_spaces, driver=resident, now=now)
