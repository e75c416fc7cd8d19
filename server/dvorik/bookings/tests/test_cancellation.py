from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.bookings.errors import BookingNotPaidError
from dvorik.bookings.models import Booking, BookingActor, BookingStatus
from dvorik.bookings.services.cancellation import (
    cancel_booking,
    cancel_unpaid_bookings,
    cancel_upcoming_bookings,
    refund_booking,
)
from dvorik.bookings.tests.api import (
    create_request,
    create_unpaid_booking,
    fetch_booking,
    get_refusal,
    list_refund_amounts,
    post_action,
)
from dvorik.bookings.tests.factories import BookingFactory

STARTS_SOON = timedelta(hours=2)


def create_paid_booking(lead_time):
    return BookingFactory(start=timezone.now() + lead_time)


@pytest.mark.parametrize(
    ("lead_time", "expected_refunds"),
    [(timedelta(hours=24, seconds=1), [200_00]), (timedelta(hours=24), []), (STARTS_SOON, [])],
)
def test_driver_gets_a_refund_only_more_than_a_day_before_the_start(lead_time, expected_refunds):
    booking = create_paid_booking(lead_time)

    response = post_action(booking, "cancel", user=booking.driver)

    assert (response.json()["status"], list_refund_amounts()) == ("cancelled", expected_refunds)


@pytest.mark.parametrize(
    ("lead_time", "expected_refund"), [(timedelta(hours=25), 200_00), (timedelta(hours=24), 0)]
)
def test_booking_states_the_refund_of_a_cancellation_now(lead_time, expected_refund):
    assert fetch_booking(create_paid_booking(lead_time))["cancellationRefund"] == expected_refund


def test_cancellation_is_refused_when_the_confirmed_refund_has_changed():
    booking = create_paid_booking(timedelta(hours=24))

    response = post_action(booking, "cancel", user=booking.driver, expectedRefund=200_00)

    assert get_refusal(response) == (409, "refund_changed")


def test_late_cancellation_keeps_the_whole_payment_applied():
    booking = create_paid_booking(STARTS_SOON)

    post_action(booking, "cancel", user=booking.driver)

    assert Booking.objects.get().payment.get_refundable_amount() == 200_00


@pytest.mark.parametrize("create_booking", [create_request, create_unpaid_booking])
def test_driver_cancels_an_unpaid_booking_after_its_start(create_booking):
    booking = create_booking(start=timezone.now() - timedelta(minutes=1))

    assert post_action(booking, "cancel", user=booking.driver).json()["status"] == "cancelled"


@pytest.mark.parametrize("party", ["driver", "owner"])
def test_party_cannot_cancel_a_paid_booking_at_its_start(party):
    booking = create_paid_booking(timedelta(0))

    response = post_action(booking, "cancel", user=getattr(booking, party), reason="Repairs")

    assert get_refusal(response) == (409, "invalid_transition")


def test_repeated_cancellation_refunds_once():
    booking = BookingFactory()
    post_action(booking, "cancel", user=booking.driver)

    post_action(booking, "cancel", user=booking.driver)

    assert list_refund_amounts() == [200_00]


def test_owner_cancellation_refunds_in_full_shortly_before_the_start():
    booking = create_paid_booking(STARTS_SOON)

    body = post_action(booking, "cancel", user=booking.owner, reason="Repairs").json()

    assert (body["closedBy"], body["cancelReason"]) == ("owner", "Repairs")
    assert list_refund_amounts() == [200_00]


def test_owner_cancellation_needs_a_reason():
    booking = BookingFactory()

    response = post_action(booking, "cancel", user=booking.owner)

    assert get_refusal(response) == (400, "reason_required")


@pytest.mark.parametrize("lead_time", [STARTS_SOON, timedelta(hours=-1), timedelta(hours=-5)])
def test_staff_cancellation_refunds_in_full_at_any_time(lead_time):
    booking = create_paid_booking(lead_time)

    cancel_booking(booking_id=booking.id, actor=BookingActor.STAFF)

    assert list_refund_amounts() == [200_00]


def test_partial_refund_keeps_the_booking_paid():
    booking = BookingFactory()

    refund_booking(booking_id=booking.id, amount=50_00)

    assert (fetch_booking(booking)["status"], list_refund_amounts()) == ("paid", [50_00])


def test_cancellation_after_a_partial_refund_returns_only_the_remainder():
    booking = BookingFactory()
    refund_booking(booking_id=booking.id, amount=50_00)

    post_action(booking, "cancel", user=booking.driver)

    assert list_refund_amounts() == [50_00, 150_00]


def test_unpaid_booking_cannot_be_refunded():
    with pytest.raises(BookingNotPaidError):
        refund_booking(booking_id=create_unpaid_booking().id, amount=1)


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        (BookingStatus.REQUESTED, BookingStatus.CANCELLED),
        (BookingStatus.AWAITING_PAYMENT, BookingStatus.CANCELLED),
        (BookingStatus.PAID, BookingStatus.PAID),
    ],
)
def test_cancel_unpaid_bookings_keeps_paid_ones(status, expected_status):
    booking = BookingFactory(status=status)

    cancel_unpaid_bookings(bookings=Booking.objects.filter_by_party(user_id=booking.owner_id))

    assert Booking.objects.get().status == expected_status


@pytest.mark.parametrize(
    ("lead_time", "expected"),
    [
        (STARTS_SOON, (BookingStatus.CANCELLED, [200_00])),
        (timedelta(0), (BookingStatus.ACTIVE, [])),
    ],
)
def test_cancel_upcoming_bookings_refunds_only_those_that_have_not_started(lead_time, expected):
    booking = create_paid_booking(lead_time)

    cancel_upcoming_bookings(bookings=Booking.objects.filter_by_party(user_id=booking.driver_id))

    assert (Booking.objects.get().status, list_refund_amounts()) == expected
