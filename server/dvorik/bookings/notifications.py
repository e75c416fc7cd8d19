"""Pushes and live events about bookings. Neither ever carries the access instruction."""

from functools import partial
from typing import TYPE_CHECKING, NamedTuple
from zoneinfo import ZoneInfo

from django.utils import translation
from django.utils.formats import date_format
from django.utils.translation import gettext, ngettext
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import User, UserStatus
from dvorik.bookings.models import Booking, BookingStatus
from dvorik.bookings.state_table import BookingEvent
from dvorik.notifications.services import create_notification, emit_to_users

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise


class PushTitles(NamedTuple):
    driver: "StrOrPromise"
    owner: "StrOrPromise"


BOOKING_LINK_PREFIX = "dvorik://bookings/"

REQUESTED_TITLES = PushTitles(_("Request sent to the owner"), _("New booking request"))
RESERVED_TITLES = PushTitles(
    _("Space on hold: pay within 15 minutes"), _("New booking, awaiting payment")
)
PAID_TITLES = PushTitles(_("Paid: your parking pass is ready"), _("A booking has been paid"))
CANCELLED_BY_STAFF_TITLE = _("Support cancelled the booking")
TITLES_BY_EVENT = {
    BookingEvent.ACCEPT: PushTitles(
        _("Request accepted: pay within 15 minutes"), _("Request accepted, awaiting payment")
    ),
    BookingEvent.DECLINE: PushTitles(_("The owner declined your request"), _("Request declined")),
    BookingEvent.DECLINE_AS_TAKEN: PushTitles(
        _("Request declined: another driver booked this time"),
        _("Request declined: this time is now booked"),
    ),
    BookingEvent.PAY: PAID_TITLES,
    BookingEvent.PAY_AFTER_START: PAID_TITLES,
    BookingEvent.START: PushTitles(_("Your parking has started"), _("A booking has started")),
    BookingEvent.END: PushTitles(_("Your parking has ended"), _("A booking has ended")),
    BookingEvent.EXPIRE: PushTitles(_("Your booking has expired"), _("A booking has expired")),
    BookingEvent.CANCEL_BY_DRIVER: PushTitles(
        _("Booking cancelled"), _("The driver cancelled the booking")
    ),
    BookingEvent.CANCEL_BY_OWNER: PushTitles(
        _("The owner cancelled your booking"), _("Booking cancelled")
    ),
    BookingEvent.CANCEL_BY_STAFF: PushTitles(CANCELLED_BY_STAFF_TITLE, CANCELLED_BY_STAFF_TITLE),
    BookingEvent.CANCEL_BY_SYSTEM: PushTitles(_("Booking cancelled"), _("Booking cancelled")),
    BookingEvent.CANCEL_AS_EXTENSION: PushTitles(
        _("Extension cancelled"), _("Extension cancelled")
    ),
}
ACCESS_REMINDER = _("The driver has seen your access instruction. Change any code in it.")


def notify_booking_created(*, bookings: list[Booking]) -> None:
    is_request = bookings[0].status == BookingStatus.REQUESTED
    notify_parties(bookings=bookings, titles=REQUESTED_TITLES if is_request else RESERVED_TITLES)


def notify_status_changed(*, bookings: list[Booking], event: BookingEvent) -> None:
    if is_inside_combined_period(booking=bookings[0], event=event):
        emit_booking_updated(booking=bookings[0])
    else:
        notify_parties(bookings=bookings, titles=TITLES_BY_EVENT[event])


def is_inside_combined_period(*, booking: Booking, event: BookingEvent) -> bool:
    """Return whether `event` only marks the boundary between two paid bookings of a chain."""
    if event == BookingEvent.START:
        return booking.original_booking_id is not None
    if event == BookingEvent.END:
        bookings = Booking.objects.filter(id=booking.id).annotate_combined_period()
        return bookings.get().combined_end > booking.end
    return False


def notify_charge_returned(*, bookings: list[Booking]) -> None:
    booking = bookings[0]
    title = _("We could not use your payment and are refunding it")
    push_to_party(booking=booking, party=booking.driver, title=title, day_count=len(bookings))
    emit_booking_updated(booking=booking)


def notify_plate_changed(*, booking: Booking, plate: str) -> None:
    title = _("The driver changed the vehicle")
    push_to_party(booking=booking, party=booking.owner, title=title, remark=plate)
    emit_booking_updated(booking=booking)


def emit_booking_updated(*, booking: Booking) -> None:
    emit_to_users(
        user_ids=[booking.driver_id, booking.owner_id],
        event="booking:updated",
        data={"bookingId": booking.id},
    )


def notify_parties(*, bookings: list[Booking], titles: PushTitles) -> None:
    """Send each party one push and one event about one booking or several days of a series."""
    booking = bookings[0]
    reason = booking.decline_reason or booking.cancel_reason
    is_cancelled_after_payment = booking.status == BookingStatus.CANCELLED and booking.payment_id
    reminder = ACCESS_REMINDER if is_cancelled_after_payment else ""
    send_push = partial(push_to_party, booking=booking, day_count=len(bookings))
    send_push(party=booking.driver, title=titles.driver, remark=reason)
    send_push(party=booking.owner, title=titles.owner, remark=reminder)
    emit_booking_updated(booking=booking)


def push_to_party(
    *,
    booking: Booking,
    party: User,
    title: "StrOrPromise",
    remark: "StrOrPromise" = "",
    day_count: int = 1,
) -> None:
    if party.status == UserStatus.DELETED:
        return
    with translation.override(party.language):
        body = f"{describe_booking(booking=booking, day_count=day_count)}\n{remark}".strip()
    link = f"{BOOKING_LINK_PREFIX}{booking.id}"
    create_notification(user=party, title=title, body=body, link=link)


def describe_booking(*, booking: Booking, day_count: int = 1) -> str:
    """Return the space's title and the local start time, in the active language."""
    local_start = booking.start.astimezone(ZoneInfo(booking.time_zone))
    parts = [booking.space.title, date_format(local_start, "j E, H:i")]
    if day_count > 1:
        parts.append(ngettext("%(count)d day", "%(count)d days", day_count) % {"count": day_count})
    if booking.original_booking_id:
        parts.append(gettext("extension"))
    # The title is empty after the owner has deleted their account.
    return " · ".join(filter(None, parts))
