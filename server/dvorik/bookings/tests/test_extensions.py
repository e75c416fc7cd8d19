from datetime import timedelta

import pytest

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import Booking, BookingActor, BookingStatus
from dvorik.bookings.services.cancellation import cancel_booking, cancel_upcoming_bookings
from dvorik.bookings.tasks import apply_booking_deadlines
from dvorik.bookings.tests.api import (
    complete_checkout,
    fetch_booking,
    get_refusal,
    list_refund_amounts,
    list_statuses,
    open_checkout,
    post_action,
    post_extension,
)
from dvorik.bookings.tests.factories import (
    BookingFactory,
    build_moscow_time,
    build_period,
    create_extension,
)


@pytest.fixture
def booking():
    return BookingFactory(**build_period(10, 12))


def get_combined_period(booking):
    body = fetch_booking(booking)
    return body["combinedStart"], body["combinedEnd"]


@pytest.mark.parametrize(
    ("is_instant", "expected"), [(True, "awaitingPayment"), (False, "requested")]
)
def test_extension_follows_the_approval_rule_of_the_space(is_instant, expected):
    booking = BookingFactory(space__instant_booking=is_instant)

    extension = post_extension(booking).json()

    assert (extension["status"], extension["originalBookingId"]) == (expected, str(booking.id))


def test_extension_lasts_at_least_an_hour(booking):
    response = post_extension(booking, end=build_moscow_time(12, 59))

    assert get_refusal(response) == (400, "period_too_short")


def test_extension_cannot_overlap_another_booking(booking):
    BookingFactory(space=booking.space, start=build_moscow_time(12, 30))

    assert get_refusal(post_extension(booking)) == (409, "time_unavailable")


@pytest.mark.parametrize("fields", [build_period(13, 14), {"plate": "В111ВВ77"}])
def test_extension_must_continue_the_booking(booking, fields):
    assert get_refusal(post_extension(booking, **fields)) == (409, "not_extendable")


def test_another_driver_cannot_extend_the_booking(booking):
    assert get_refusal(post_extension(booking, driver=UserFactory())) == (409, "not_extendable")


@pytest.mark.parametrize("status", ["requested", "awaitingPayment", "cancelled", "expired"])
def test_only_a_paid_booking_can_be_extended(status):
    assert get_refusal(post_extension(BookingFactory(status=status))) == (409, "not_extendable")


def test_extension_cannot_be_the_original_booking(booking):
    assert get_refusal(post_extension(create_extension(booking))) == (409, "not_extendable")


def test_unpaid_extension_blocks_the_next_one(booking):
    create_extension(booking, status=BookingStatus.REQUESTED)

    response = post_extension(booking, **build_period(13, 14))

    assert get_refusal(response) == (409, "extension_pending")


def test_second_extension_starts_at_the_combined_end(booking):
    create_extension(booking)

    assert post_extension(booking, **build_period(13, 14)).status_code == 201


def test_booking_lists_only_its_live_extensions(booking, clock):
    paid_extension = create_extension(booking)
    unpaid_extension = create_extension(paid_extension, status=BookingStatus.AWAITING_PAYMENT)

    clock.move_to(unpaid_extension.payment_deadline)

    assert [row["id"] for row in fetch_booking(booking)["extensions"]] == [str(paid_extension.id)]


def test_unpaid_extension_leaves_the_combined_period_unchanged(booking):
    post_extension(booking)

    assert get_combined_period(booking) == ("2027-05-14T07:00:00Z", "2027-05-14T09:00:00Z")


def test_paid_extension_gives_both_bookings_the_combined_period(booking):
    extension = Booking.objects.get(id=post_extension(booking).json()["id"])

    complete_checkout(open_checkout(extension))

    expected = ("2027-05-14T07:00:00Z", "2027-05-14T10:00:00Z")
    assert (get_combined_period(booking), get_combined_period(extension)) == (expected, expected)


@pytest.mark.parametrize(("minutes_after_end", "expected"), [(59, True), (60, False)])
def test_access_window_follows_the_combined_end(booking, clock, minutes_after_end, expected):
    extension = create_extension(booking)

    clock.move_to(extension.end + timedelta(minutes=minutes_after_end))

    assert (fetch_booking(booking)["accessInfo"] is not None) is expected


def test_completed_booking_can_be_extended_while_its_extension_runs(booking, clock):
    clock.move_to(create_extension(booking).start)

    assert "extend" in fetch_booking(booking)["allowedActions"]


def test_boundary_between_a_booking_and_its_extension_sends_no_push(booking, clock):
    clock.move_to(create_extension(booking).start)

    apply_booking_deadlines()

    assert (list_statuses(), booking.driver.notifications.count()) == (["completed", "active"], 0)


def test_cancellation_refunds_the_booking_and_its_extension(booking):
    create_extension(booking)

    post_action(booking, "cancel", user=booking.driver, expectedRefund=300_00)

    assert (list_statuses(), list_refund_amounts()) == (["cancelled"] * 2, [100_00, 200_00])


def test_stated_refund_is_calculated_from_each_bookings_own_start(booking, clock):
    create_extension(booking)

    clock.move_to(booking.start - timedelta(hours=23))

    assert fetch_booking(booking)["cancellationRefund"] == 100_00


def test_late_cancellation_refunds_only_the_extension_that_is_over_a_day_away(booking, clock):
    create_extension(booking)
    clock.move_to(booking.start - timedelta(hours=23))

    post_action(booking, "cancel", user=booking.driver)

    assert list_refund_amounts() == [100_00]


def test_cancelling_an_extension_cancels_only_the_later_extensions(booking):
    first_extension = create_extension(booking)
    create_extension(first_extension)

    post_action(first_extension, "cancel", user=booking.driver)

    assert list_statuses() == ["paid", "cancelled", "cancelled"]


def test_owners_cancellation_also_cancels_an_unpaid_extension(booking):
    create_extension(booking, status=BookingStatus.AWAITING_PAYMENT)

    cancel_booking(booking_id=booking.id, actor=BookingActor.OWNER, reason="Repairs")

    assert list_statuses() == ["cancelled"] * 2


def test_system_cancellation_refunds_each_booking_of_a_chain_once(booking):
    create_extension(booking)

    cancel_upcoming_bookings(bookings=Booking.objects.all())

    assert list_refund_amounts() == [100_00, 200_00]
