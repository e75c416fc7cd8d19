import pytest

from dvorik.accounts.models import UserStatus
from dvorik.accounts.tests.factories import UserFactory, create_session_token
from dvorik.chat.tests.factories import create_booking_thread
from dvorik.workflows.services.deletion import delete_account
from dvorik.workflows.services.suspension import lift_suspension, suspend_user

pytestmark = pytest.mark.django_db(transaction=True)

THREADS_CHANGED_EVENT = ("threads:changed", {})


def test_suspension_updates_the_counterpart(connect_socket):
    thread = create_booking_thread()
    socket = connect_socket(create_session_token(thread.user))

    suspend_user(moderator=UserFactory(), user_id=thread.owner_id)

    assert socket.receive_event() == THREADS_CHANGED_EVENT


def test_suspension_disconnects_the_user(connect_socket):
    user = UserFactory()
    socket = connect_socket(create_session_token(user))

    suspend_user(moderator=UserFactory(), user_id=user.id)

    assert socket.receive_event() == ("disconnect", "server disconnect")


def test_lifted_suspension_updates_the_counterpart(connect_socket):
    thread = create_booking_thread()
    thread.owner.status = UserStatus.SUSPENDED
    thread.owner.save()
    socket = connect_socket(create_session_token(thread.user))

    lift_suspension(moderator=UserFactory(), user_id=thread.owner_id)

    assert socket.receive_event() == THREADS_CHANGED_EVENT


def test_deletion_updates_the_counterpart(connect_socket):
    thread = create_booking_thread()
    socket = connect_socket(create_session_token(thread.owner))

    delete_account(user_id=thread.user_id)

    assert socket.receive_event() == THREADS_CHANGED_EVENT


def test_counterparts_beyond_one_event_payload_are_updated(connect_socket):
    thread = create_booking_thread()
    for driver in UserFactory.create_batch(250):
        thread.memberships.create(user=driver)
    socket = connect_socket(create_session_token(driver))

    suspend_user(moderator=UserFactory(), user_id=thread.owner_id)

    assert socket.receive_event() == THREADS_CHANGED_EVENT
