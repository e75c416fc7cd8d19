"""Closed dates, passes, deletion and suspension, each with a series or an extension."""

from datetime import date, timedelta

import pytest

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.api import (
    complete_checkout,
    create_series,
    get_refusal,
    list_passes,
    list_statuses,
    open_checkout,
    post_action,
    post_series,
)
from dvorik.bookings.tests.factories import BookingFactory, build_period, create_extension
from dvorik.payments.models import Refund
from dvorik.spaces.models import Space
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.workflows.errors import DeletionBlockedError
from dvorik.workflows.services.deletion import delete_account
from dvorik.workflows.services.suspension import suspend_user

pytestmark = pytest.mark.usefixtures("clock")

SECOND_SERIES_DATE = date(2027, 5, 17)


def test_one_closed_date_prevents_the_whole_series():
    space = SpaceFactory(closed_dates=[SECOND_SERIES_DATE])

    response = post_series(space)

    assert (get_refusal(response), list_statuses()) == ((409, "time_unavailable"), [])


def test_date_closed_after_the_request_prevents_acceptance_of_every_day():
    first_day = create_series(instant_booking=False)[0]
    Space.objects.update(closed_dates=[SECOND_SERIES_DATE])

    post_action(first_day, "accept", user=first_day.owner)

    assert list_statuses() == ["requested"] * 3


def test_each_day_of_a_paid_series_has_a_pass():
    days = create_series()

    complete_checkout(open_checkout(days[0]))

    assert [row["id"] for row in list_passes(days[0].driver)] == [str(day.id) for day in days]


def test_pass_of_an_extension_has_the_combined_period_after_the_original_has_ended(clock):
    booking = BookingFactory(**build_period(10, 12))
    create_extension(booking)

    clock.move_to(booking.end + timedelta(minutes=90))

    assert [(row["combinedStart"], row["combinedEnd"]) for row in list_passes(booking.driver)] == [
        ("2027-05-14T07:00:00Z", "2027-05-14T10:00:00Z")
    ]


@pytest.mark.parametrize("role", ["driver", "owner"])
def test_series_paid_after_a_deletion_is_refunded_in_full(role):
    first_day = create_series()[0]
    checkout = open_checkout(first_day)
    delete_account(user_id=getattr(first_day, role).id)

    complete_checkout(checkout)

    refund_amounts = list(Refund.objects.values_list("amount", flat=True))
    assert (list_statuses(), refund_amounts) == (["cancelled"] * 3, [200_00] * 3)


def test_running_extension_blocks_deletion(clock):
    booking = BookingFactory()
    clock.move_to(create_extension(booking).start)

    with pytest.raises(DeletionBlockedError):
        delete_account(user_id=booking.driver_id)


def test_suspension_during_a_booking_cancels_and_refunds_only_the_extension(clock):
    booking = BookingFactory()
    extension = create_extension(booking)
    clock.move_to(booking.start)

    suspend_user(moderator=UserFactory(), user_id=booking.driver_id)

    assert list_statuses() == [BookingStatus.ACTIVE, BookingStatus.CANCELLED]
    assert Refund.objects.get().payment_id == extension.payment_id
