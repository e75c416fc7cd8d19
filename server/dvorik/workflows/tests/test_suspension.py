from datetime import timedelta

import pytest
from django.utils import timezone

from dvorik.accounts.models import UserStatus
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.notifications.selectors import list_push_tokens
from dvorik.payments.models import Refund
from dvorik.reports.tests.factories import report_target
from dvorik.reviews.tests.factories import ReviewFactory
from dvorik.spaces.errors import SelfModerationError
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.workflows.services.suspension import (
    lift_suspension,
    suspend_reported_user,
    suspend_user,
)


def suspend_account(user):
    suspend_user(moderator=UserFactory(), user_id=user.id)


def get_space_status_code(space):
    return create_api_client(UserFactory()).get(f"/spaces/{space.id}").status_code


def test_suspension_revokes_the_token_with_its_reason():
    user = UserFactory()
    client = create_api_client(user)

    suspend_account(user)

    assert client.get("/me").json()["code"] == "account_suspended"


@pytest.mark.parametrize("role", ["driver", "owner"])
def test_suspension_refunds_an_imminent_booking_in_full(role):
    booking = BookingFactory(start=timezone.now() + timedelta(hours=1))

    suspend_account(getattr(booking, role))

    assert Refund.objects.get().amount == booking.total


def test_suspension_keeps_an_active_booking():
    booking = BookingFactory(start=timezone.now() - timedelta(hours=1))

    suspend_account(booking.driver)

    booking.refresh_from_db()
    assert booking.status == BookingStatus.ACTIVE


def test_suspension_removes_the_push_tokens():
    user = UserFactory()
    create_api_client(user).put("/me/push-token", {"token": "device-1"})

    suspend_account(user)

    assert list_push_tokens(user_id=user.id) == []


def test_suspension_hides_the_users_spaces():
    space = SpaceFactory()

    suspend_account(space.owner)

    assert get_space_status_code(space) == 404


def test_lifted_suspension_shows_the_spaces_again():
    space = SpaceFactory()
    suspend_account(space.owner)

    lift_suspension(moderator=UserFactory(), user_id=space.owner_id)

    assert get_space_status_code(space) == 200


def test_moderator_cannot_suspend_themselves():
    moderator = UserFactory()

    with pytest.raises(SelfModerationError):
        suspend_user(moderator=moderator, user_id=moderator.id)


def test_report_can_suspend_the_author():
    review = ReviewFactory()

    suspend_reported_user(moderator=UserFactory(), report=report_target(review), reason="")

    review.author.refresh_from_db()
    assert review.author.status == UserStatus.SUSPENDED
