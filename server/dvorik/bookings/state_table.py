"""Every permitted change of a booking's status."""

from enum import StrEnum, auto

from dvorik.bookings.errors import InvalidTransitionError
from dvorik.bookings.models import BookingStatus as Status


class BookingEvent(StrEnum):
    ACCEPT = auto()
    DECLINE = auto()
    # An overlapping booking was paid.
    DECLINE_AS_TAKEN = auto()
    PAY = auto()
    PAY_AFTER_START = auto()
    START = auto()
    END = auto()
    EXPIRE = auto()
    CANCEL_BY_DRIVER = auto()
    CANCEL_BY_OWNER = auto()
    CANCEL_BY_STAFF = auto()
    # A block, a suspension, an account deletion or the removal of the space.
    CANCEL_BY_SYSTEM = auto()
    # The booking that this one extends was cancelled.
    CANCEL_AS_EXTENSION = auto()


TRANSITIONS: dict[str, dict[BookingEvent, Status]] = {
    Status.REQUESTED: {
        BookingEvent.ACCEPT: Status.AWAITING_PAYMENT,
        BookingEvent.DECLINE: Status.DECLINED,
        BookingEvent.DECLINE_AS_TAKEN: Status.DECLINED,
        BookingEvent.EXPIRE: Status.EXPIRED,
        BookingEvent.CANCEL_BY_DRIVER: Status.CANCELLED,
        BookingEvent.CANCEL_BY_STAFF: Status.CANCELLED,
        BookingEvent.CANCEL_BY_SYSTEM: Status.CANCELLED,
        BookingEvent.CANCEL_AS_EXTENSION: Status.CANCELLED,
    },
    Status.AWAITING_PAYMENT: {
        BookingEvent.PAY: Status.PAID,
        BookingEvent.PAY_AFTER_START: Status.ACTIVE,
        BookingEvent.EXPIRE: Status.EXPIRED,
        BookingEvent.CANCEL_BY_DRIVER: Status.CANCELLED,
        BookingEvent.CANCEL_BY_STAFF: Status.CANCELLED,
        BookingEvent.CANCEL_BY_SYSTEM: Status.CANCELLED,
        BookingEvent.CANCEL_AS_EXTENSION: Status.CANCELLED,
    },
    Status.PAID: {
        BookingEvent.START: Status.ACTIVE,
        # Applies when the whole period passed while the worker was down.
        BookingEvent.END: Status.COMPLETED,
        BookingEvent.CANCEL_BY_DRIVER: Status.CANCELLED,
        BookingEvent.CANCEL_BY_OWNER: Status.CANCELLED,
        BookingEvent.CANCEL_BY_STAFF: Status.CANCELLED,
        BookingEvent.CANCEL_BY_SYSTEM: Status.CANCELLED,
        BookingEvent.CANCEL_AS_EXTENSION: Status.CANCELLED,
    },
    Status.ACTIVE: {
        BookingEvent.END: Status.COMPLETED,
        BookingEvent.CANCEL_BY_STAFF: Status.CANCELLED,
        BookingEvent.CANCEL_AS_EXTENSION: Status.CANCELLED,
    },
    Status.COMPLETED: {
        BookingEvent.CANCEL_BY_STAFF: Status.CANCELLED,
        BookingEvent.CANCEL_AS_EXTENSION: Status.CANCELLED,
    },
    Status.DECLINED: {},
    Status.CANCELLED: {},
    Status.EXPIRED: {},
}


def is_event_permitted(*, status: str, event: BookingEvent) -> bool:
    return event in TRANSITIONS[status]


def require_permitted_event(*, status: str, event: BookingEvent) -> None:
    if not is_event_permitted(status=status, event=event):
        raise InvalidTransitionError(
            f"event={event} is not permitted in status={status}", details={"status": status}
        )


def get_next_status(*, status: str, event: BookingEvent) -> Status:
    require_permitted_event(status=status, event=event)
    return TRANSITIONS[status][event]
