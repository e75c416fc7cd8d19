from functools import partial

import pytest

from dvorik.accounts.models import Block
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import UNPAID_STATUSES, Booking, BookingStatus
from dvorik.bookings.tests.api import post_booking
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.workflows.services.blocks import block_user

pytestmark = pytest.mark.usefixtures("clock")


def post_block(blocker, blocked):
    return create_api_client(blocker).post("/me/blocks", {"userId": blocked.id})


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        (BookingStatus.REQUESTED, BookingStatus.CANCELLED),
        (BookingStatus.AWAITING_PAYMENT, BookingStatus.CANCELLED),
        (BookingStatus.PAID, BookingStatus.PAID),
    ],
)
def test_block_cancels_only_unpaid_bookings(status, expected_status):
    booking = BookingFactory(status=status)

    post_block(booking.owner, booking.driver)

    booking.refresh_from_db()
    assert booking.status == expected_status


def test_block_by_the_driver_also_cancels_unpaid_bookings():
    booking = BookingFactory(status=BookingStatus.REQUESTED)

    post_block(booking.driver, booking.owner)

    booking.refresh_from_db()
    assert booking.status == BookingStatus.CANCELLED


def test_block_leaves_the_bookings_of_other_users():
    booking = BookingFactory(status=BookingStatus.REQUESTED)

    post_block(booking.owner, UserFactory())

    booking.refresh_from_db()
    assert booking.status == BookingStatus.REQUESTED


def test_blocked_driver_keeps_the_access_instruction_of_a_paid_booking():
    booking = BookingFactory()
    post_block(booking.owner, booking.driver)

    response = create_api_client(booking.driver).get(f"/bookings/{booking.id}")

    assert response.json()["accessInfo"] == booking.space.access_info


def test_blocked_driver_cannot_book():
    space, driver = SpaceFactory(), UserFactory()
    post_block(space.owner, driver)

    response = post_booking(space, driver=driver)

    assert response.json()["code"] == "user_blocked"


def test_unblocked_driver_can_book():
    space, driver = SpaceFactory(), UserFactory()
    post_block(space.owner, driver)

    create_api_client(space.owner).delete(f"/me/blocks/{driver.id}")

    assert post_booking(space, driver=driver).status_code == 201


def test_blocked_user_cannot_remove_the_block():
    blocker, blocked = UserFactory.create_batch(2)
    post_block(blocker, blocked)

    create_api_client(blocked).delete(f"/me/blocks/{blocker.id}")

    assert Block.objects.exists()


def test_block_names_both_users():
    blocker, blocked = UserFactory.create_batch(2)

    block = post_block(blocker, blocked).json()

    assert (block["blockerId"], block["blockedId"]) == (str(blocker.id), str(blocked.id))


def test_block_past_the_daily_limit_is_refused(monkeypatch):
    monkeypatch.setattr("dvorik.workflows.services.blocks.DAILY_BLOCK_LIMIT", 1)
    blocker = UserFactory()
    post_block(blocker, UserFactory())

    assert post_block(blocker, UserFactory()).json()["code"] == "rate_limited"


def test_user_cannot_block_themselves():
    user = UserFactory()

    assert post_block(user, user).json()["code"] == "self_block"


def test_block_list_makes_a_constant_number_of_queries(django_assert_num_queries):
    blocker = UserFactory()
    for blocked in UserFactory.create_batch(3):
        block_user(blocker=blocker, blocked_id=blocked.id)
    client = create_api_client(blocker)

    with django_assert_num_queries(2):
        client.get("/me/blocks")


@pytest.mark.django_db(transaction=True)
def test_block_concurrent_with_a_booking_leaves_no_unpaid_booking():
    space, driver = SpaceFactory(), UserFactory()

    run_concurrently(
        partial(post_block, space.owner, driver), partial(post_booking, space, driver=driver)
    )

    assert not Booking.objects.filter(status__in=UNPAID_STATUSES).exists()
