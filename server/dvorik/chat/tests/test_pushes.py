from dvorik.accounts.tests.factories import UserFactory
from dvorik.chat.services.messages import anonymize_user_messages
from dvorik.chat.services.presence import PRESENCE_LIFETIME, join_thread, leave_threads
from dvorik.chat.tests.factories import (
    create_attachment,
    create_message,
    create_staff_message,
    create_support_thread,
)
from dvorik.notifications.models import Notification


def join_as_owner(thread, socket_id="socket"):
    join_thread(user_id=thread.owner_id, thread_id=thread.id, socket_id=socket_id)


def test_absent_recipient_gets_a_push_that_opens_the_thread(thread):
    create_message(thread, text="Hello")

    push = Notification.objects.get()

    assert (push.user, push.title, push.body) == (thread.owner, thread.user.name, "Hello")
    assert push.link == f"dvorik://chats/{thread.id}"


def test_retry_creates_no_second_push(thread):
    create_message(thread, client_id="same")
    create_message(thread, client_id="same")

    assert Notification.objects.count() == 1


def test_photo_without_text_is_named_in_the_push(thread):
    create_message(thread, text="", attachment_id=create_attachment(thread.user).id)

    assert Notification.objects.get().body == "Photo"


def test_staff_reply_is_pushed_as_support_in_the_users_language():
    create_staff_message(create_support_thread(user=UserFactory(language="ru")))

    assert Notification.objects.get().title == "Поддержка Dvorik"


def test_presence_expires_without_renewal(thread, clock):
    join_as_owner(thread)
    clock.shift(PRESENCE_LIFETIME)

    create_message(thread)

    assert Notification.objects.count() == 1


def test_late_disconnect_of_an_old_socket_keeps_the_presence(thread):
    join_as_owner(thread, "old")
    join_as_owner(thread, "new")
    leave_threads(socket_id="old")

    create_message(thread)

    assert not Notification.objects.exists()


def test_anonymization_deletes_the_pushes_that_quote_the_user(thread):
    create_message(thread)

    anonymize_user_messages(user=thread.user)

    assert not Notification.objects.exists()
