"""Builds bookings in memory and inserts them in bulk, with payments but without notifications."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from dvorik.accounts.models import User
from dvorik.bookings.models import CONFIRMED_STATUSES, Booking, BookingStatus
from dvorik.bookings.pricing import calculate_price
from dvorik.payments.models import Payment, PaymentStatus
from dvorik.spaces.models import Space

COPIED_SPACE_FIELDS = [
    *("owner_id", "price_per_hour", "price_per_day", "address", "lat", "lon", "time_zone", "rules")
]
PAID_STATUSES = (*CONFIRMED_STATUSES, BookingStatus.COMPLETED)


def build_plate(driver: User) -> str:
    return f"М{driver.id.int % 900 + 100}ЕК777"


def build_booking(
    *, space: Space, driver: User, start: datetime, hour_count: int, **fields: Any
) -> Booking:
    duration = timedelta(hours=hour_count)
    price = calculate_price(
        duration=duration, price_per_hour=space.price_per_hour, price_per_day=space.price_per_day
    )
    copied_fields = {name: getattr(space, name) for name in COPIED_SPACE_FIELDS}
    return Booking(
        space=space,
        driver=driver,
        start=start,
        end=start + duration,
        total=price.total,
        plate=build_plate(driver),
        **copied_fields,
        **fields,
    )


def save_bookings(bookings: Sequence[Booking]) -> None:
    """Call inside a transaction: a paid booking and its payment refer to each other."""
    for booking in bookings:
        if booking.status in PAID_STATUSES:
            booking.payment = Payment(
                booking_id=booking.id,
                checkout_key=uuid4(),
                provider_ref=str(uuid4()),
                amount=booking.total,
                status=PaymentStatus.SUCCEEDED,
                created_at=booking.created_at,
                expires_at=booking.created_at,
            )
    Payment.objects.bulk_create(booking.payment for booking in bookings if booking.payment)
    Booking.objects.bulk_create(bookings)
