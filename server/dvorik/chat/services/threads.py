from collections.abc import Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.bookings.selectors import get_booking_for_party
from dvorik.chat.errors import OwnSpaceThreadError
from dvorik.chat.models import Membership, Thread, ThreadKind
from dvorik.chat.selectors import get_thread
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.notifications.services import emit_to_users
from dvorik.spaces.selectors import get_space, get_visible_spaces

DAILY_SPACE_THREAD_LIMIT = 50
# An event travels in a NOTIFY payload, which holds at most 8,000 bytes.
MAX_RECIPIENTS_PER_EVENT = 100


@transaction.atomic
def get_or_create_thread(**fields: Any) -> Thread:
    thread, is_created = Thread.objects.get_or_create(**fields)
    if is_created:
        Membership.objects.bulk_create(
            Membership(thread=thread, user_id=user_id) for user_id in thread.member_ids
        )
    return thread


def open_space_thread(*, driver: User, space_id: UUID) -> Thread:
    """Return the driver's thread with the owner. A new thread needs a space visible to them."""
    threads = Thread.objects.filter(kind=ThreadKind.BOOKING, user=driver, space_id=space_id)
    if thread := threads.first():
        return thread
    space = get_space(get_visible_spaces(viewer=driver), space_id=space_id)
    if space.owner_id == driver.id:
        raise OwnSpaceThreadError(f"user_id={driver.id} owns space_id={space_id}")
    consume_rate_limit(
        scope="space_thread",
        subject=str(driver.id),
        limit=DAILY_SPACE_THREAD_LIMIT,
        window=timedelta(days=1),
    )
    return get_or_create_thread(
        kind=ThreadKind.BOOKING, user=driver, owner_id=space.owner_id, space=space
    )


def open_booking_thread(*, user: User, booking_id: UUID) -> Thread:
    """Return the thread of the booking's driver and space. `user` is the driver or the owner."""
    booking = get_booking_for_party(party=user, booking_id=booking_id)
    return get_or_create_thread(
        kind=ThreadKind.BOOKING,
        user_id=booking.driver_id,
        owner_id=booking.owner_id,
        space_id=booking.space_id,
    )


def open_support_thread(*, user: User) -> Thread:
    return get_or_create_thread(kind=ThreadKind.SUPPORT, user=user)


@transaction.atomic
def open_dispute_thread(*, user: User, dispute_id: UUID, booking: Booking) -> Thread:
    """Return one party's thread with staff. Unlike other threads, it is listed while empty."""
    thread = get_or_create_thread(
        kind=ThreadKind.DISPUTE,
        user=user,
        dispute_id=dispute_id,
        disputed_booking=booking,
        space_id=booking.space_id,
    )
    thread.memberships.filter(last_activity_at=None).update(last_activity_at=timezone.now())
    emit_threads_changed(user_ids=[user.id])
    return thread


@transaction.atomic
def close_dispute_threads(*, dispute_id: UUID) -> None:
    threads = Thread.objects.filter(dispute_id=dispute_id)
    threads.update(is_closed=True, is_awaiting_staff=False)
    emit_threads_changed(user_ids=threads.values_list("user_id", flat=True))


@transaction.atomic
def mark_thread_read(*, user: User, thread_id: UUID, sequence: int) -> None:
    """Mark the messages up to `sequence` as read. The read mark never moves back."""
    thread = lock_thread(thread_id=get_thread(user_id=user.id, thread_id=thread_id).id)
    unread_count = max(thread.last_sequence - sequence, 0)
    memberships = thread.memberships.filter(user=user, unread_count__gt=unread_count)
    if memberships.update(unread_count=unread_count):
        emit_threads_changed(user_ids=[user.id])


def lock_thread(*, thread_id: UUID) -> Thread:
    """Lock the thread until the transaction ends. Users are locked before threads."""
    return Thread.objects.select_for_update(no_key=True).get(id=thread_id)


def emit_threads_changed(*, user_ids: Iterable[UUID]) -> None:
    """Make the users' apps refetch their threads, for example after a block or an unblock."""
    emit_to_users(user_ids=user_ids, event="threads:changed", data={})


def emit_threads_changed_to_counterparts(*, user: User) -> None:
    """Update the threads with `user` in other members' apps, after the user's status changed."""
    counterparts = Membership.objects.filter(thread__memberships__user=user).exclude(user=user)
    user_ids = list(counterparts.values_list("user_id", flat=True).distinct())
    for index in range(0, len(user_ids), MAX_RECIPIENTS_PER_EVENT):
        emit_threads_changed(user_ids=user_ids[index : index + MAX_RECIPIENTS_PER_EVENT])
