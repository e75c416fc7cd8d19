import pytest
from django.db import transaction

from dvorik.accounts.models import Block, User, UserStatus
from dvorik.accounts.tests.factories import UserFactory, create_session_token
from dvorik.chat.services.messages import MESSAGE_CREATED_EVENT, hide_message
from dvorik.chat.tests.factories import (
    create_attachment,
    create_message,
    create_staff_message,
    create_support_thread,
)
from dvorik.common.events import publish_event
from dvorik.notifications.models import Notification
from dvorik.notifications.services import emit_to_users
from dvorik.notifications.tests.socket_fixtures import run_server

pytestmark = pytest.mark.django_db(transaction=True)

INACTIVE_STATUSES = [UserStatus.SUSPENDED, UserStatus.DELETED]


@pytest.fixture
def connect_user(connect_socket):
    return lambda user, **options: connect_socket(create_session_token(user), **options)


def call_event(socket, name, data=None):
    return socket.run_coroutine(socket.client.call(name, data))


def send_text(socket, thread, **fields):
    return call_event(socket, "message:send", {"threadId": str(thread.id), "text": "Hi", **fields})


def has_pending_event(socket, user):
    """Events arrive in commit order, so a sentinel that arrives first proves there was no other."""
    emit_to_users(user_ids=[user.id], event="sentinel", data={})
    name, _data = socket.receive_event()
    return name != "sentinel"


def set_status(user, status):
    """Change the status without revoking sessions, so that the socket stays open."""
    User.objects.filter(id=user.id).update(status=status)


def test_two_processes_deliver_to_each_other(connect_user, thread):
    with run_server() as second_url:
        driver_socket = connect_user(thread.user)
        owner_socket = connect_user(thread.owner, url=second_url)

        send_text(driver_socket, thread, text="Question")
        send_text(owner_socket, thread, text="Answer")

        for socket in (driver_socket, owner_socket):
            assert [socket.receive_event()[1]["text"] for _ in range(2)] == ["Question", "Answer"]


def test_recipient_receives_the_acknowledged_message(connect_user, thread):
    owner_socket = connect_user(thread.owner)

    acknowledgement = send_text(connect_user(thread.user), thread)

    assert owner_socket.receive_event() == ("message:new", acknowledgement["message"])


def test_retry_is_acknowledged_but_not_delivered_again(connect_user, thread):
    message = create_message(thread, client_id="same")
    socket = connect_user(thread.user)

    acknowledgement = send_text(socket, thread, clientId="same")

    assert acknowledgement["message"]["id"] == str(message.id)
    assert not has_pending_event(socket, thread.user)


def test_attachment_arrives_as_an_absolute_url(connect_user, server_url, thread):
    socket = connect_user(thread.owner)

    create_message(thread, attachment_id=create_attachment(thread.user).id)

    assert socket.receive_event()[1]["attachmentUrl"].startswith(f"{server_url}/")


def test_staff_reply_arrives_live(connect_user):
    thread = create_support_thread()
    socket = connect_user(thread.user)

    create_staff_message(thread, text="Hello")

    assert socket.receive_event()[1]["text"] == "Hello"


def test_members_learn_that_a_message_is_hidden(connect_user, thread):
    message = create_message(thread)
    socket = connect_user(thread.owner)

    hide_message(message=message)

    expected_data = {"threadId": str(thread.id), "messageId": str(message.id)}
    assert socket.receive_event() == ("message:hidden", expected_data)


def test_join_reports_the_last_sequence_number(connect_user, thread):
    create_message(thread)

    acknowledgement = call_event(connect_user(thread.owner), "join", str(thread.id))

    assert acknowledgement == {"ok": True, "lastSequence": 1}


def test_member_who_joined_on_another_process_gets_no_push(connect_user, thread):
    call_event(connect_user(thread.owner), "join", str(thread.id))

    create_message(thread)

    assert not Notification.objects.exists()


def test_member_who_left_gets_a_push(connect_user, thread):
    socket = connect_user(thread.owner)
    call_event(socket, "join", str(thread.id))
    call_event(socket, "leave")

    create_message(thread)

    assert Notification.objects.get().user == thread.owner


def test_non_member_cannot_send(connect_user, thread):
    assert send_text(connect_user(UserFactory()), thread)["error"]["code"] == "not_found"


def test_non_member_cannot_join_or_receive(connect_user, thread):
    stranger = UserFactory()
    socket = connect_user(stranger)

    acknowledgement = call_event(socket, "join", str(thread.id))
    create_message(thread)

    assert acknowledgement["error"]["code"] == "not_found"
    assert not has_pending_event(socket, stranger)


@pytest.mark.parametrize("sender", ["user", "owner"])
def test_neither_side_of_a_block_can_send(connect_user, thread, sender):
    socket = connect_user(getattr(thread, sender))
    Block.objects.create(blocker=thread.owner, blocked=thread.user)

    assert send_text(socket, thread)["error"]["code"] == "thread_read_only"


def test_blocked_user_does_not_receive_a_message_in_flight(connect_user, thread):
    message = create_message(thread, sender=thread.owner)
    socket = connect_user(thread.user)
    Block.objects.create(blocker=thread.owner, blocked=thread.user)

    payload = {"message_id": message.id, "member_ids": thread.member_ids}
    publish_event(name=MESSAGE_CREATED_EVENT, payload=payload)

    assert not has_pending_event(socket, thread.user)


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_user_cannot_send_on_an_open_socket(connect_user, thread, status):
    socket = connect_user(thread.user)
    set_status(thread.user, status)

    assert send_text(socket, thread)["error"]["code"] == f"account_{status}"


@pytest.mark.parametrize("status", INACTIVE_STATUSES)
def test_inactive_user_does_not_receive_on_an_open_socket(connect_user, thread, status):
    socket = connect_user(thread.user)

    with transaction.atomic():
        create_message(thread, sender=thread.owner)
        set_status(thread.user, status)

    assert not has_pending_event(socket, thread.user)


@pytest.mark.parametrize(
    "fields", [{"text": "a\x00b"}, {"text": ["a"]}, {"threadId": "x"}, {"clientId": "x" * 65}]
)
def test_malformed_field_is_refused(connect_user, thread, fields):
    acknowledgement = send_text(connect_user(thread.user), thread, **fields)

    assert acknowledgement["error"]["code"] == "validation_failed"


@pytest.mark.parametrize("name", ["join", "message:send"])
@pytest.mark.parametrize("data", [None, "text", [1]])
def test_malformed_payload_is_refused(connect_user, name, data):
    acknowledgement = call_event(connect_user(UserFactory()), name, data)

    assert acknowledgement["error"]["code"] == "validation_failed"
