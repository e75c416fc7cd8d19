from datetime import timedelta

import pytest

from dvorik.accounts.models import Block
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.chat.errors import MessageEmptyError, MessageTooLongError
from dvorik.chat.selectors import get_message_with_recipients
from dvorik.chat.services.messages import (
    MAX_MESSAGE_LENGTH,
    MESSAGES_PER_MINUTE,
    anonymize_user_messages,
    hide_message,
)
from dvorik.chat.tests.factories import (
    create_attachment,
    create_booking_thread,
    create_message,
    create_staff_message,
    create_support_thread,
)
from dvorik.chat.views import MessagePagination
from dvorik.common.errors import NotFoundError, RateLimitedError
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.uploads.errors import UploadNotFoundError
from dvorik.uploads.tests.factories import UploadFactory


def fetch_history(user, thread, **parameters):
    return create_api_client(user).get(f"/threads/{thread.id}/messages", parameters).json()


def fetch_unread_count(user):
    return create_api_client(user).get("/threads/unread-count").json()["unreadCount"]


def mark_read(user, thread, sequence):
    create_api_client(user).post(f"/threads/{thread.id}/read", {"sequence": sequence})


def exhaust_rate_limit(thread):
    for _ in range(MESSAGES_PER_MINUTE):
        create_message(thread)


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_message(thread):
    first, second = run_concurrently(*[lambda: create_message(thread, client_id="same")] * 2)

    assert first == second == thread.messages.get()


@pytest.mark.django_db(transaction=True)
def test_concurrent_messages_get_consecutive_sequence_numbers(thread):
    messages = run_concurrently(
        lambda: create_message(thread), lambda: create_message(thread, sender=thread.owner)
    )

    assert sorted(message.sequence for message in messages) == [1, 2]


def test_message_at_the_length_limit_is_accepted(thread):
    text = "я" * MAX_MESSAGE_LENGTH

    assert create_message(thread, text=text).text == text


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [(" \n", MessageEmptyError), ("я" * (MAX_MESSAGE_LENGTH + 1), MessageTooLongError)],
    ids=["blank", "too_long"],
)
def test_invalid_text_is_refused(thread, text, expected_error):
    with pytest.raises(expected_error):
        create_message(thread, text=text)


def test_message_over_the_rate_limit_is_refused(thread, clock):
    exhaust_rate_limit(thread)

    with pytest.raises(RateLimitedError):
        create_message(thread)


def test_rate_limit_ends_after_a_minute(thread, clock):
    exhaust_rate_limit(thread)

    clock.shift(timedelta(minutes=1))

    assert create_message(thread).sequence == MESSAGES_PER_MINUTE + 1


def test_another_users_upload_cannot_be_attached(thread):
    with pytest.raises(UploadNotFoundError):
        create_message(thread, attachment_id=create_attachment(thread.owner).id)


def test_upload_for_another_purpose_cannot_be_attached(thread):
    with pytest.raises(UploadNotFoundError):
        create_message(thread, attachment_id=UploadFactory(owner=thread.user).id)


def test_history_pages_are_stable_while_messages_arrive(thread, monkeypatch, clock):
    monkeypatch.setattr(MessagePagination, "page_size", 2)
    for _ in range(3):
        create_message(thread)

    first_page = fetch_history(thread.owner, thread)
    create_message(thread)
    second_page = fetch_history(thread.owner, thread, cursor=first_page["nextCursor"])

    messages = first_page["results"] + second_page["results"]
    assert [message["sequence"] for message in messages] == [3, 2, 1]


def test_history_has_a_constant_query_count(thread, django_assert_num_queries):
    for _ in range(5):
        create_message(thread, attachment_id=create_attachment(thread.user).id)
    client = create_api_client(thread.owner)

    with django_assert_num_queries(3):
        response = client.get(f"/threads/{thread.id}/messages")

    assert len(response.json()["results"]) == 5


def test_unread_count_sums_incoming_messages_of_all_threads(thread):
    create_message(thread)
    create_message(create_booking_thread(space=thread.space))

    assert (fetch_unread_count(thread.owner), fetch_unread_count(thread.user)) == (2, 0)


@pytest.mark.parametrize(
    ("sequences", "expected_count"), [([2], 1), ([3], 0), ([3, 1], 0), ([10**30], 0)]
)
def test_read_mark_leaves_only_later_messages_unread(thread, sequences, expected_count):
    for _ in range(3):
        create_message(thread)

    for sequence in sequences:
        mark_read(thread.owner, thread, sequence)

    assert fetch_unread_count(thread.owner) == expected_count


def test_block_after_sending_stops_the_delivery(thread):
    message = create_message(thread)
    Block.objects.create(blocker=thread.owner, blocked=thread.user)

    _message, recipient_ids = get_message_with_recipients(message_id=message.id)

    assert recipient_ids == [thread.user_id]


def test_hidden_message_has_no_content(thread):
    hide_message(message=create_message(thread, attachment_id=create_attachment(thread.user).id))

    [message] = fetch_history(thread.owner, thread)["results"]

    assert (message["hidden"], message["text"], message["attachmentUrl"]) == (True, "", None)


def test_anonymization_erases_only_that_users_messages(thread):
    create_message(thread, attachment_id=create_attachment(thread.user).id)
    create_message(thread, sender=thread.owner, text="Yes")

    anonymize_user_messages(user=thread.user)

    messages = thread.messages.order_by("sequence")
    assert list(messages.values_list("text", "attachment")) == [("", None), ("Yes", None)]


def test_staff_reply_does_not_identify_the_moderator():
    thread = create_support_thread()
    create_staff_message(thread)

    [message] = fetch_history(thread.user, thread)["results"]

    assert message["senderId"] is None


def test_staff_cannot_write_in_a_booking_thread(thread):
    with pytest.raises(NotFoundError):
        create_staff_message(thread)


def test_support_thread_awaits_staff_until_they_reply():
    thread = create_support_thread(user=UserFactory())

    after_question = create_message(thread).thread.is_awaiting_staff
    after_reply = create_staff_message(thread).thread.is_awaiting_staff

    assert (after_question, after_reply) == (True, False)
