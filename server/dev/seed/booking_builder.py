"""Builds bookings in memory and inserts them in bulk, with payments but without notifications."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

from dvorik.accounts.models import User
from dvorik.bookings.models import PAID_STATUSES, Booking
from dvorik.bookings.services import creation
from dvorik.bookings.services.creation import BookingDraft
from dvorik.payments.models import Payment, PaymentStatus
from dvorik.spaces.models import Space


def build_plate(driver: User) -> str:
    return f"М{driver.id.int % 900 + 100}ЕК777"


def build_booking(
    *, space: Space, driver: User, start: datetime, hour_count: int, **fields: Any
) -> Booking:
    draft = BookingDraft(space.id, start, start + timedelta(hours=hour_count), build_plate(driver))
    booking = creation.build_booking(driver=driver, space=space, draft=draft)
    for name, value in {"space": space, **fields}.items():
        setattr(booking, name, value)
    return booking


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
