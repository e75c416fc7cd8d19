from datetime import time, timedelta

import pytest

from dvorik.accounts.models import Block, UserStatus
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.api import (
    complete_checkout,
    create_request,
    create_unpaid_booking,
    fetch_booking,
    get_refusal,
    open_checkout,
    post_action,
)
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.spaces.weekly_schedule import WeeklyRule, replace_availability_rules


@pytest.fixture
def booking():
    return create_request(**build_period(10, 12))


def accept_request(booking):
    return post_action(booking, "accept", user=booking.owner)


def test_accepted_request_awaits_payment_for_fifteen_minutes(booking, clock):
    clock.shift(timedelta(hours=1))

    body = accept_request(booking).json()

    assert (body["status"], body["paymentDeadline"]) == ("awaitingPayment", "2027-05-12T07:15:00Z")


def test_second_acceptance_of_overlapping_requests_is_refused(booking):
    overlapping_request = create_request(space=booking.space, **build_period(11, 13))
    accept_request(booking)

    assert get_refusal(accept_request(overlapping_request)) == (409, "time_unavailable")


def test_acceptance_repeats_the_check_of_weekly_hours(booking):
    replace_availability_rules(space=booking.space, rules=[WeeklyRule(0, time(8), time(9))])

    assert get_refusal(accept_request(booking)) == (409, "time_unavailable")


def test_acceptance_ignores_the_limit_on_unpaid_bookings(booking):
    BookingFactory.create_batch(3, driver=booking.driver, status=BookingStatus.AWAITING_PAYMENT)

    assert accept_request(booking).status_code == 200


def test_request_cannot_be_accepted_at_its_deadline(booking, clock):
    clock.move_to(booking.answer_deadline)

    assert get_refusal(accept_request(booking)) == (409, "invalid_transition")


def test_request_cannot_be_accepted_twice(booking):
    accept_request(booking)

    assert get_refusal(accept_request(booking)) == (409, "invalid_transition")


def test_request_of_a_blocked_driver_cannot_be_accepted(booking):
    Block.objects.create(blocker=booking.driver, blocked=booking.owner)

    assert get_refusal(accept_request(booking)) == (409, "driver_unavailable")


@pytest.mark.parametrize("status", [UserStatus.SUSPENDED, UserStatus.DELETED])
def test_request_of_an_inactive_driver_cannot_be_accepted(status):
    booking = create_request(driver__status=status)

    assert get_refusal(accept_request(booking)) == (409, "driver_unavailable")


@pytest.mark.parametrize("action", ["accept", "decline"])
def test_driver_cannot_answer_their_own_request(booking, action):
    assert post_action(booking, action, user=booking.driver, reason="No").status_code == 404


def test_driver_sees_the_reason_of_a_decline(booking):
    post_action(booking, "decline", user=booking.owner, reason="The gate is broken")

    body = fetch_booking(booking)

    assert (body["status"], body["declineReason"]) == ("declined", "The gate is broken")


def test_decline_needs_a_reason(booking):
    response = post_action(booking, "decline", user=booking.owner, reason="  ")

    assert get_refusal(response) == (400, "validation_failed")


def test_payment_declines_an_overlapping_request_and_tells_its_driver_why(booking):
    overlapping_booking = create_unpaid_booking(space=booking.space, **build_period(11, 13))

    complete_checkout(open_checkout(overlapping_booking))

    body = fetch_booking(booking)
    assert (body["status"], body["closedBy"]) == ("declined", "system")
    assert "another driver" in booking.driver.notifications.get().title


def test_payment_keeps_an_adjacent_request(booking):
    adjacent_booking = create_unpaid_booking(space=booking.space, **build_period(12, 14))

    complete_checkout(open_checkout(adjacent_booking))

    assert fetch_booking(booking)["status"] == "requested"
