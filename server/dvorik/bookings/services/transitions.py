"""Locking and status changes. The lock on a space guards all of its bookings."""

from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dvorik.accounts.locks import lock_users
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.notifications import notify_status_changed
from dvorik.bookings.series import group_by_series
from dvorik.bookings.state_table import BookingEvent, get_next_status
from dvorik.spaces.models import Space

TIMED_EVENTS_BY_STATUS: dict[str, BookingEvent] = {
    BookingStatus.EXPIRED: BookingEvent.EXPIRE,
    BookingStatus.ACTIVE: BookingEvent.START,
    BookingStatus.COMPLETED: BookingEvent.END,
}


def store_event(*, booking: Booking, event: BookingEvent, **changes: object) -> None:
    """Store the next status and `changes`. Needs the space lock; the caller notifies."""
    changes["status"] = get_next_status(status=booking.status, event=event)
    for field_name, value in changes.items():
        setattr(booking, field_name, value)
    booking.save(update_fields=list(changes))


def apply_event(*, bookings: Iterable[Booking], event: BookingEvent, **changes: object) -> None:
    """Store the event on each booking and notify both parties, once for a whole series."""
    for group in group_by_series(bookings):
        for booking in group:
            store_event(booking=booking, event=event, **changes)
        notify_status_changed(bookings=group, event=event)


def lock_spaces(*, space_ids: Collection[UUID]) -> datetime:
    """Lock the spaces, store the effective status of their bookings and return its `now`."""
    spaces = Space.objects.filter(id__in=space_ids).order_by("id").select_for_update(no_key=True)
    locked_space_ids = list(spaces.values_list("id", flat=True))
    now = timezone.now()

    outdated_bookings = Booking.objects.filter(space_id__in=locked_space_ids).filter_outdated(
        now=now
    )
    bookings = list(outdated_bookings.annotate_effective_status(now=now))
    for status, event in TIMED_EVENTS_BY_STATUS.items():
        apply_event(
            bookings=(row for row in bookings if row.effective_status == status), event=event
        )
    return now


def lock_booking(*, booking_id: UUID) -> tuple[Booking, datetime]:
    """Lock the parties and the space; return the current booking and the `now` of its status."""
    bookings = Booking.objects.filter(id=booking_id)
    driver_id, owner_id, space_id = bookings.values_list("driver_id", "owner_id", "space_id").get()
    lock_users(driver_id, owner_id)
    now = lock_spaces(space_ids=[space_id])
    return bookings.select_related("space", "driver", "owner", "payment").get(), now


def apply_due_transitions() -> None:
    """Store every status that time has changed, in one short transaction per space."""
    outdated_bookings = Booking.objects.filter_outdated(now=timezone.now())
    for space_id in outdated_bookings.values_list("space_id", flat=True).distinct():
        with transaction.atomic():
            lock_spaces(space_ids=[space_id])
