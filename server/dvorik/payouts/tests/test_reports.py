from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import create_api_client
from dvorik.bookings.models import BookingActor
from dvorik.bookings.services.cancellation import cancel_booking, refund_booking
from dvorik.bookings.tests.factories import BookingFactory, build_moscow_time
from dvorik.payouts.tests.factories import PayoutAccountFactory, create_earning, pay_out


def fetch_report(owner, month="2027-05"):
    return create_api_client(owner).get("/owner/earnings/month", {"month": month})


def test_report_has_an_amount_for_each_day_of_the_month(owner):
    create_earning(owner, 100_00, end=build_moscow_time(12, day=1))
    create_earning(owner, 200_00, end=build_moscow_time(12, day=3))
    create_earning(owner, 300_00, end=build_moscow_time(18, day=3))

    report = fetch_report(owner).json()

    assert report["dailyAmounts"] == [100_00, 0, 500_00, *[0] * 28]
    assert (report["amount"], report["bookingCount"]) == (600_00, 3)


def test_report_lists_spaces_by_their_earnings(owner):
    create_earning(owner, 100_00, space__title="Yard")
    create_earning(owner, 300_00, space__title="Garage")

    spaces = fetch_report(owner).json()["spaces"]

    assert [(row["title"], row["amount"]) for row in spaces] == [
        ("Garage", 300_00),
        ("Yard", 100_00),
    ]


@pytest.mark.parametrize(
    ("time_zone", "expected_month"), [("Europe/Moscow", "2027-04"), ("Asia/Kamchatka", "2027-05")]
)
def test_booking_belongs_to_the_month_of_its_local_end(owner, time_zone, expected_month):
    create_earning(owner, end=datetime(2027, 4, 30, 13, tzinfo=UTC), time_zone=time_zone)

    assert fetch_report(owner, expected_month).json()["amount"] == 200_00


def test_report_leaves_out_bookings_that_have_not_ended(owner):
    BookingFactory(space__owner=owner)

    assert fetch_report(owner).json()["amount"] == 0


def test_report_does_not_count_a_fully_refunded_booking(owner):
    refund_booking(booking_id=create_earning(owner, 200_00).id, amount=200_00)

    assert fetch_report(owner).json()["bookingCount"] == 0


def test_report_includes_a_late_cancellation(clock, owner):
    start = timezone.now() + timedelta(hours=2)
    booking = BookingFactory(space__owner=owner, start=start, total=600_00)
    cancel_booking(booking_id=booking.id, actor=BookingActor.DRIVER)

    clock.move_to(booking.end)

    assert fetch_report(owner).json()["amount"] == 600_00


@pytest.mark.parametrize("month", ["", "2027-13", "9999-12", "0001-01", "May", "2027-05\0"])
def test_invalid_month_is_refused(owner, month):
    assert fetch_report(owner, month).status_code == 400


def test_months_are_listed_newest_first(owner):
    create_earning(owner, 100_00, end=build_moscow_time(12, day=1) - timedelta(days=45))
    create_earning(owner, 200_00)
    create_earning(owner, 300_00)

    months = create_api_client(owner).get("/owner/earnings").json()["months"]

    assert months == [
        {"month": "2027-05", "amount": 500_00, "bookingCount": 2},
        {"month": "2027-03", "amount": 100_00, "bookingCount": 1},
    ]


def test_history_lists_only_the_callers_payouts_newest_first(clock, owner):
    other_owner = PayoutAccountFactory().owner
    PayoutAccountFactory(owner=owner)
    for payee, amount in [(owner, 10_00), (other_owner, 20_00), (owner, 30_00)]:
        create_earning(payee)
        pay_out(payee, amount)
        clock.shift(timedelta(minutes=1))

    payouts = create_api_client(owner).get("/owner/payouts").json()["results"]

    assert [payout["amount"] for payout in payouts] == [30_00, 10_00]


@pytest.mark.parametrize(
    ("path", "query_count"),
    [("/owner/earnings", 5), ("/owner/earnings/month?month=2027-05", 3), ("/owner/payouts", 2)],
)
def test_query_count_is_constant(owner, django_assert_num_queries, path, query_count):
    PayoutAccountFactory(owner=owner)
    for _ in range(3):
        create_earning(owner)
        pay_out(owner, 100_00)
    client = create_api_client(owner)

    with django_assert_num_queries(query_count):
        client.get(path)
