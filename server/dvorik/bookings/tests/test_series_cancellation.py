from datetime import timedelta

import pytest

from dvorik.accounts.tests.factories import create_api_client
from dvorik.bookings.tests.api import (
    create_paid_series,
    create_series,
    fetch_booking,
    get_refusal,
    list_statuses,
    post_action,
)
from dvorik.bookings.tests.factories import BookingFactory, create_extension
from dvorik.payments.models import Refund


def cancel_series(day, **body):
    return post_action(day, "cancel-series", user=day.driver, **body)


def test_cancelling_an_unpaid_day_cancels_the_series():
    day = create_series()[1]

    post_action(day, "cancel", user=day.driver)

    assert list_statuses() == ["cancelled"] * 3


def test_cancelling_a_paid_day_refunds_exactly_that_day():
    day = create_paid_series()[1]

    post_action(day, "cancel", user=day.driver)

    assert list_statuses() == ["paid", "cancelled", "paid"]
    assert Refund.objects.values_list("payment__booking", "amount").get() == (day.id, 200_00)


def test_cancelling_the_series_keeps_the_day_that_has_started(clock):
    first_day, _, last_day = create_paid_series()
    clock.move_to(first_day.start)

    cancel_series(last_day)

    assert list_statuses() == ["active", "cancelled", "cancelled"]


def test_each_remaining_day_is_refunded_by_its_own_start(clock):
    first_day, second_day, last_day = create_paid_series()
    clock.move_to(first_day.start - timedelta(hours=24))

    cancel_series(first_day)

    assert dict(Refund.objects.values_list("payment__booking", "amount")) == {
        second_day.id: 200_00,
        last_day.id: 200_00,
    }


def test_cancelling_the_series_cancels_the_extensions_of_its_days():
    first_day, _, last_day = create_paid_series()
    create_extension(last_day)

    cancel_series(first_day, expectedRefund=700_00)

    assert list_statuses() == ["cancelled"] * 4


def test_changed_refund_cancels_no_day(clock):
    first_day = create_paid_series()[0]
    clock.move_to(first_day.start - timedelta(hours=24))

    response = cancel_series(first_day, expectedRefund=600_00)

    assert get_refusal(response) == (409, "refund_changed")
    assert list_statuses() == ["paid"] * 3


def test_owner_gets_one_push_for_all_cancelled_days():
    day = create_paid_series()[0]
    day.owner.notifications.all().delete()

    cancel_series(day)

    assert "14 May, 10:00 · 3 days" in day.owner.notifications.get().body


def test_series_cannot_be_cancelled_twice():
    day = create_paid_series()[0]
    cancel_series(day)

    assert get_refusal(cancel_series(day)) == (409, "no_remaining_days")


def test_booking_without_a_series_has_no_remaining_days():
    assert get_refusal(cancel_series(BookingFactory())) == (409, "no_remaining_days")


@pytest.mark.parametrize(
    ("hours_before_start", "expected"),
    [
        (25, {"dayCount": 3, "refundedDayCount": 3, "refund": 600_00}),
        (24, {"dayCount": 3, "refundedDayCount": 2, "refund": 400_00}),
        (0, {"dayCount": 2, "refundedDayCount": 2, "refund": 400_00}),
    ],
)
def test_booking_states_the_remaining_days_and_their_refund(clock, hours_before_start, expected):
    day = create_paid_series()[0]
    clock.move_to(day.start - timedelta(hours=hours_before_start))

    assert fetch_booking(day)["seriesCancellation"] == expected


def test_only_remaining_day_offers_no_series_cancellation(clock):
    _, second_day, last_day = create_paid_series()
    clock.move_to(second_day.start)

    assert fetch_booking(last_day)["seriesCancellation"] is None


def test_owner_is_offered_no_series_cancellation():
    day = create_paid_series()[0]

    assert fetch_booking(day, viewer=day.owner)["seriesCancellation"] is None


def test_series_refund_needs_no_query_per_day(django_assert_num_queries):
    day = create_paid_series()[0]
    client = create_api_client(day.driver)

    with django_assert_num_queries(11):
        client.get(f"/bookings/{day.id}")
