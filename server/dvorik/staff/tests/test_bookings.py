from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.payments.models import Refund
from dvorik.staff.tests.factories import create_failed_refund


def post_cancellation(console, booking, **fields):
    defaults = {"action": "cancel_booking", "reason": "Flooded", "expected_refund": booking.total}
    response = console.post(f"/staff/bookings/{booking.id}", defaults | fields)
    booking.refresh_from_db()
    return response


def test_page_shows_the_period_in_the_time_zone_of_the_space(clock, console):
    booking = BookingFactory(**build_period(10, 12))

    assert "14 May 2027, 10:00" in console.get(f"/staff/bookings/{booking.id}").text


def test_cancellation_after_the_start_refunds_in_full(console):
    booking = BookingFactory(start=timezone.now() - timedelta(hours=1))

    post_cancellation(console, booking)

    assert booking.status == BookingStatus.CANCELLED
    assert Refund.objects.get().amount == booking.total


def test_cancellation_is_refused_when_the_refund_differs_from_the_one_shown(console):
    booking = BookingFactory()

    response = post_cancellation(console, booking, expected_refund=0)

    assert "The refund amount has changed." in response.text
    assert booking.status == BookingStatus.PAID


def test_cancellation_needs_a_reason(console):
    booking = BookingFactory()

    post_cancellation(console, booking, reason="")

    assert booking.status == BookingStatus.PAID


@pytest.mark.parametrize("party_field", ["driver", "space__owner"])
def test_moderator_cannot_cancel_their_own_booking(console, moderator, party_field):
    booking = BookingFactory(**{party_field: moderator})

    post_cancellation(console, booking)

    assert booking.status == BookingStatus.PAID


def test_refund_queue_lists_only_refunds_that_were_attempted(console):
    failed_refund = create_failed_refund()
    post_cancellation(console, BookingFactory())

    assert console.get("/staff/queues/refunds").context["page"].items == [failed_refund]


def test_retry_makes_a_failed_refund_due(clock, console):
    refund = create_failed_refund(next_attempt_at=timezone.now() + timedelta(hours=1))

    console.post(f"/staff/bookings/{refund.payment.booking_id}", {"action": "retry_refunds"})

    refund.refresh_from_db()
    assert refund.next_attempt_at == timezone.now()
