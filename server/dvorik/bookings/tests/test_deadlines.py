from datetime import timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dvorik.bookings.models import RESERVING_STATUSES, Booking, BookingStatus
from dvorik.bookings.state_table import TRANSITIONS, BookingEvent
from dvorik.bookings.tasks import apply_booking_deadlines
from dvorik.bookings.tests.api import create_unpaid_booking, fetch_booking
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.notifications.models import Notification

with_each_deadline = pytest.mark.parametrize(
    ("status", "deadline_field", "expected_status"),
    [
        (BookingStatus.REQUESTED, "answer_deadline", BookingStatus.EXPIRED),
        (BookingStatus.AWAITING_PAYMENT, "payment_deadline", BookingStatus.EXPIRED),
        (BookingStatus.PAID, "start", BookingStatus.ACTIVE),
        (BookingStatus.PAID, "end", BookingStatus.COMPLETED),
        (BookingStatus.ACTIVE, "end", BookingStatus.COMPLETED),
    ],
)


@with_each_deadline
def test_read_applies_a_deadline_without_the_worker(status, deadline_field, expected_status, clock):
    booking = BookingFactory(status=status)

    clock.move_to(getattr(booking, deadline_field))

    assert fetch_booking(booking)["status"] == expected_status


@with_each_deadline
def test_task_stores_the_status_at_a_deadline(status, deadline_field, expected_status, clock):
    clock.move_to(getattr(BookingFactory(status=status), deadline_field))

    apply_booking_deadlines()

    assert Booking.objects.get().status == expected_status


def test_task_changes_nothing_a_second_before_the_deadline(clock):
    clock.move_to(create_unpaid_booking().payment_deadline - timedelta(seconds=1))

    apply_booking_deadlines()

    assert Booking.objects.get().status == BookingStatus.AWAITING_PAYMENT


def test_task_that_runs_twice_notifies_each_party_once(clock):
    clock.move_to(create_unpaid_booking().payment_deadline)

    apply_booking_deadlines()
    apply_booking_deadlines()

    assert Notification.objects.count() == 2


@st.composite
def status_histories(draw):
    """Apply random events to a new booking and return the statuses that it passes through."""
    history = [draw(st.sampled_from([BookingStatus.REQUESTED, BookingStatus.AWAITING_PAYMENT]))]
    for event in draw(st.lists(st.sampled_from(BookingEvent), max_size=20)):
        if event in TRANSITIONS[history[-1]]:
            history.append(TRANSITIONS[history[-1]][event])
    return history


def test_state_table_declares_every_status():
    assert set(TRANSITIONS) == set(BookingStatus)


@given(history=status_histories())
def test_booking_never_returns_to_an_earlier_status(history):
    assert len(history) == len(set(history))


@given(history=status_histories())
def test_reservation_always_begins_by_awaiting_payment(history):
    reserving_statuses = [status for status in history if status in RESERVING_STATUSES]

    assert reserving_statuses[:1] in ([], [BookingStatus.AWAITING_PAYMENT])


@given(history=status_histories())
def test_paid_booking_is_never_declined_or_expired(history):
    was_paid = {BookingStatus.PAID, BookingStatus.ACTIVE} & set(history)

    assert not (was_paid and history[-1] in (BookingStatus.DECLINED, BookingStatus.EXPIRED))
