from collections import Counter
from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from dev.checkout.models import FakeRefund
from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.errors import TimeUnavailableError
from dvorik.bookings.models import Booking, BookingActor, BookingStatus
from dvorik.bookings.services.cancellation import (
    cancel_booking,
    cancel_remaining_days,
    refund_booking,
)
from dvorik.bookings.services.checkout import start_checkout
from dvorik.bookings.services.confirmation import reconcile_booking_payment
from dvorik.bookings.services.requests import accept_booking
from dvorik.bookings.tasks import apply_booking_deadlines, send_pending_refunds
from dvorik.bookings.tests.api import (
    create_paid_series,
    create_request,
    create_series,
    create_unpaid_booking,
    get_refusal,
    get_status_and_refunds,
    list_refund_amounts,
    list_statuses,
    open_checkout,
    post_booking,
    post_extension,
    post_series,
    prepare_confirmation,
    settle_checkout,
)
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.notifications.models import Notification
from dvorik.payments.models import Refund
from dvorik.spaces.tests.factories import SpaceFactory

pytestmark = pytest.mark.django_db(transaction=True)


def test_only_one_of_fifty_bookings_of_one_slot_succeeds():
    space = SpaceFactory()
    drivers = UserFactory.create_batch(50)

    responses = run_concurrently(*(partial(post_booking, space, driver=row) for row in drivers))

    assert Counter(map(get_refusal, responses)) == {(201, None): 1, (409, "time_unavailable"): 49}


def test_simultaneous_bookings_cannot_exceed_the_unpaid_limit():
    driver = UserFactory()
    spaces = SpaceFactory.create_batch(6)

    run_concurrently(*(partial(post_booking, space, driver=driver) for space in spaces))

    assert Booking.objects.count() == 3


def test_simultaneous_calls_with_one_idempotency_key_return_one_booking():
    book = partial(
        post_booking, SpaceFactory(), driver=UserFactory(), headers={"Idempotency-Key": "key-1"}
    )

    responses = run_concurrently(book, book)

    assert [response.json()["id"] for response in responses] == [str(Booking.objects.get().id)] * 2


def test_only_one_of_simultaneous_overlapping_acceptances_succeeds():
    first_request = create_request(**build_period(10, 12))
    second_request = create_request(space=first_request.space, **build_period(11, 13))

    results = run_concurrently(
        partial(accept_booking, booking_id=first_request.id),
        partial(accept_booking, booking_id=second_request.id),
    )

    assert {type(result) for result in results} == {type(None), TimeUnavailableError}


def test_simultaneous_pay_calls_share_one_checkout():
    pay = partial(start_checkout, booking_id=create_unpaid_booking().id)

    first_url, second_url = run_concurrently(pay, pay)

    assert first_url == second_url


def test_simultaneous_confirmations_pay_once():
    confirm = prepare_confirmation(create_unpaid_booking())

    run_concurrently(confirm, confirm)

    assert get_status_and_refunds() == (BookingStatus.PAID, [])


def test_payment_that_races_the_deadline_is_either_applied_or_refunded(clock):
    booking = create_unpaid_booking()
    confirm = prepare_confirmation(booking)

    def pass_deadline():
        clock.move_to(booking.payment_deadline)
        apply_booking_deadlines()

    run_concurrently(confirm, pass_deadline)

    assert get_status_and_refunds() in [(BookingStatus.PAID, []), (BookingStatus.EXPIRED, [200_00])]


def test_payment_that_races_a_cancellation_is_refunded_once():
    booking = create_unpaid_booking()
    cancel = partial(cancel_booking, booking_id=booking.id, actor=BookingActor.DRIVER)

    run_concurrently(prepare_confirmation(booking), cancel)

    assert get_status_and_refunds() == (BookingStatus.CANCELLED, [200_00])


def test_simultaneous_partial_refunds_cannot_exceed_the_payment():
    refund = partial(refund_booking, booking_id=BookingFactory().id, amount=150_00)

    run_concurrently(refund, refund)

    assert get_status_and_refunds() == (BookingStatus.PAID, [150_00])


def test_two_workers_apply_a_deadline_once():
    create_unpaid_booking(payment_deadline=timezone.now() - timedelta(seconds=1))

    run_concurrently(apply_booking_deadlines, apply_booking_deadlines)

    assert Notification.objects.count() == 2


def test_two_workers_send_a_refund_once():
    refund_booking(booking_id=BookingFactory().id, amount=200_00)

    run_concurrently(send_pending_refunds, send_pending_refunds)

    assert (Refund.objects.get().attempt_count, FakeRefund.objects.count()) == (1, 1)


def test_only_one_of_a_series_and_a_booking_of_its_last_day_succeeds():
    space = SpaceFactory()

    responses = run_concurrently(
        partial(post_series, space), partial(post_booking, space, **build_period(10, 12, day=18))
    )

    outcome = ([response.status_code for response in responses], Booking.objects.count())
    assert outcome in [([201, 409], 3), ([409, 201], 1)]


def test_simultaneous_pay_calls_on_two_days_share_one_checkout():
    urls = run_concurrently(
        *(partial(start_checkout, booking_id=day.id) for day in create_series())
    )

    assert len(set(urls)) == 1


def test_simultaneous_polls_of_every_day_pay_the_series_once():
    days = create_series()
    settle_checkout(open_checkout(days[0]))

    results = run_concurrently(
        *(partial(reconcile_booking_payment, booking_id=day.id) for day in days)
    )

    assert (results, list_statuses(), Refund.objects.count()) == ([None] * 3, ["paid"] * 3, 0)


def test_series_payment_that_races_a_cancellation_is_all_or_nothing():
    days = create_series()
    cancel = partial(cancel_booking, booking_id=days[1].id, actor=BookingActor.DRIVER)

    run_concurrently(prepare_confirmation(days[0]), cancel)

    assert (list_statuses(), Refund.objects.count()) in [
        (["paid", "cancelled", "paid"], 1),
        (["cancelled"] * 3, 3),
    ]


def test_series_cancellation_that_races_the_cancellation_of_a_day_refunds_each_day_once():
    day = create_paid_series()[1]

    run_concurrently(
        partial(cancel_remaining_days, booking_id=day.id),
        partial(cancel_booking, booking_id=day.id, actor=BookingActor.DRIVER),
    )

    assert list_refund_amounts() == [200_00] * 3


def test_only_one_of_simultaneous_extension_requests_succeeds():
    extend = partial(post_extension, BookingFactory(space__instant_booking=False))

    responses = run_concurrently(extend, extend)

    assert set(map(get_refusal, responses)) == {(201, None), (409, "extension_pending")}


def test_extension_that_races_a_cancellation_is_not_orphaned():
    booking = BookingFactory()
    cancel = partial(cancel_booking, booking_id=booking.id, actor=BookingActor.DRIVER)

    run_concurrently(partial(post_extension, booking), cancel)

    assert set(list_statuses()) == {BookingStatus.CANCELLED}
