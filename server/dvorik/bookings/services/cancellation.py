from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from django.db import transaction

from dvorik.bookings.chains import list_later_extensions
from dvorik.bookings.errors import (
    BookingNotPaidError,
    NoRemainingDaysError,
    ReasonRequiredError,
    RefundChangedError,
)
from dvorik.bookings.models import (
    UNPAID_STATUSES,
    UPCOMING_STATUSES,
    Booking,
    BookingActor,
    BookingQuerySet,
)
from dvorik.bookings.notifications import emit_booking_updated
from dvorik.bookings.policies import (
    calculate_cancellation_refund,
    calculate_single_refund,
    quote_series_cancellation,
)
from dvorik.bookings.series import get_joint_bookings, list_remaining_days
from dvorik.bookings.services.transitions import apply_event, lock_booking, lock_spaces
from dvorik.bookings.state_table import BookingEvent, require_permitted_event
from dvorik.payments.models import Refund, RefundReason
from dvorik.payments.services import create_refund

CANCEL_EVENTS_BY_ACTOR = {
    BookingActor.DRIVER: BookingEvent.CANCEL_BY_DRIVER,
    BookingActor.OWNER: BookingEvent.CANCEL_BY_OWNER,
    BookingActor.STAFF: BookingEvent.CANCEL_BY_STAFF,
    BookingActor.SYSTEM: BookingEvent.CANCEL_BY_SYSTEM,
}


@transaction.atomic
def cancel_booking(
    *, booking_id: UUID, actor: BookingActor, reason: str = "", expected_refund: int | None = None
) -> None:
    """Cancel as the driver, the owner or staff. `expected_refund` is the amount they confirmed."""
    booking, now = lock_booking(booking_id=booking_id)
    require_permitted_event(status=booking.status, event=CANCEL_EVENTS_BY_ACTOR[actor])
    if actor == BookingActor.OWNER and not reason:
        raise ReasonRequiredError("reason must not be empty when the owner cancels")
    refund_amount = calculate_cancellation_refund(booking=booking, actor=actor, now=now)
    require_expected_refund(refund_amount=refund_amount, expected_refund=expected_refund)
    bookings = get_joint_bookings(booking=booking)
    cancel_locked_bookings(bookings=bookings, actor=actor, reason=reason, now=now)


@transaction.atomic
def cancel_remaining_days(*, booking_id: UUID, expected_refund: int | None = None) -> None:
    """Cancel, as the driver, every paid day of the booking's series that has not started."""
    booking, now = lock_booking(booking_id=booking_id)
    days = list_remaining_days(booking=booking, now=now)
    if not days:
        raise NoRemainingDaysError(f"booking_id={booking_id} has no paid series day to come")
    refund_amount = quote_series_cancellation(days=days, now=now).refund
    require_expected_refund(refund_amount=refund_amount, expected_refund=expected_refund)
    cancel_locked_bookings(bookings=days, actor=BookingActor.DRIVER, reason="", now=now)


def cancel_unpaid_bookings(*, bookings: BookingQuerySet) -> None:
    """Cancel those of `bookings` that are requested or await payment.

    The caller holds the lock on one party of each booking, so that none is created meanwhile.
    """
    cancel_bookings_in_statuses(bookings=bookings, statuses=UNPAID_STATUSES)


def cancel_upcoming_bookings(*, bookings: BookingQuerySet) -> None:
    """Like `cancel_unpaid_bookings()`, and also cancel and refund paid ones before their start."""
    cancel_bookings_in_statuses(bookings=bookings, statuses=UPCOMING_STATUSES)


@transaction.atomic
def refund_booking(*, booking_id: UUID, amount: int) -> Refund:
    """Refund part or all of the applied payment after a dispute. The status stays as it is."""
    booking, _ = lock_booking(booking_id=booking_id)
    if booking.payment is None:
        raise BookingNotPaidError(f"booking_id={booking_id} has no applied payment")
    emit_booking_updated(booking=booking)
    return create_refund(payment=booking.payment, amount=amount, reason=RefundReason.DISPUTE)


@transaction.atomic
def cancel_bookings_in_statuses(*, bookings: BookingQuerySet, statuses: Collection[str]) -> None:
    cancellable_bookings = bookings.filter(status__in=statuses)
    now = lock_spaces(space_ids=set(cancellable_bookings.values_list("space_id", flat=True)))
    cancel_locked_bookings(
        bookings=list(cancellable_bookings), actor=BookingActor.SYSTEM, reason="", now=now
    )


def require_expected_refund(*, refund_amount: int, expected_refund: int | None) -> None:
    if expected_refund not in (None, refund_amount):
        raise RefundChangedError(
            f"refund={refund_amount} differs from expected_refund={expected_refund}",
            details={"refund": refund_amount},
        )


def cancel_locked_bookings(
    *, bookings: list[Booking], actor: BookingActor, reason: str, now: datetime
) -> None:
    """Cancel `bookings` and their later extensions, and refund each by its own start."""
    changes = {"closed_by": actor, "cancel_reason": reason}
    apply_event(bookings=bookings, event=CANCEL_EVENTS_BY_ACTOR[actor], **changes)
    for booking in bookings:
        extensions = list_later_extensions(booking=booking)
        apply_event(bookings=extensions, event=BookingEvent.CANCEL_AS_EXTENSION, **changes)
        for cancelled_booking in (booking, *extensions):
            refund_cancellation(booking=cancelled_booking, actor=actor, now=now)


def refund_cancellation(*, booking: Booking, actor: BookingActor, now: datetime) -> None:
    amount = calculate_single_refund(booking=booking, actor=actor, now=now)
    if booking.payment and amount:
        create_refund(payment=booking.payment, amount=amount, reason=RefundReason.CANCELLATION)
