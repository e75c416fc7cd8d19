import uuid

import pytest

from dvorik.accounts.models import User, UserStatus
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.chat.models import Message, Thread
from dvorik.chat.tests.factories import (
    create_booking_thread,
    create_message,
    create_staff_message,
    create_support_thread,
)
from dvorik.staff.selectors.threads import MESSAGE_PAGE_SIZE


@pytest.fixture
def thread():
    thread = create_support_thread()
    create_message(thread, text="Where is my receipt?")
    return thread


def post_reply(console, thread, *, text="It is on the booking.", client_id=None):
    fields = {"action": "send_message", "text": text, "client_id": client_id or uuid.uuid4()}
    return console.post(f"/staff/threads/{thread.id}", fields)


def get_inbox(console, **parameters):
    return console.get("/staff/queues/support", parameters).context["page"].items


def test_reply_reaches_the_user(console, thread):
    post_reply(console, thread, text="First line\r\nSecond line")

    history = create_api_client(thread.user).get(f"/threads/{thread.id}/messages").json()
    assert history["results"][0]["text"] == "First line\nSecond line"


def test_reply_moves_the_thread_to_the_finished_tab(console, thread):
    post_reply(console, thread)

    assert (get_inbox(console), get_inbox(console, tab="finished")) == ([], [thread])


def test_form_that_is_submitted_twice_sends_one_reply(console, thread):
    client_id = uuid.uuid4()

    for _ in range(2):
        post_reply(console, thread, client_id=client_id)

    assert thread.messages.filter(is_from_staff=True).count() == 1


def test_reply_that_is_too_long_is_kept_in_the_form(console, thread):
    response = post_reply(console, thread, text="a" * 2_001)

    assert "at most 2000" in response.text
    assert "a" * 2_001 in response.text


def test_reply_to_a_suspended_user_is_refused_with_the_cause(console, thread):
    User.objects.filter(id=thread.user_id).update(status=UserStatus.SUSPENDED)

    assert "read-only" in post_reply(console, thread).text


def test_poll_returns_only_the_messages_after_the_sequence(console, thread):
    create_message(thread, text="Any news?")

    response = console.get(f"/staff/threads/{thread.id}/new-messages?sequence=1")

    assert [message.text for message in response.context["rows"]] == ["Any news?"]
    assert "new-messages?sequence=2" in response.text


def test_poll_without_new_messages_has_no_content(console, thread, django_assert_num_queries):
    with django_assert_num_queries(3):
        response = console.get(f"/staff/threads/{thread.id}/new-messages?sequence=1")

    assert response.status_code == 204


def test_poll_without_a_session_is_refused_instead_of_redirected(client, thread):
    path = f"/staff/threads/{thread.id}/new-messages?sequence=0"

    assert client.get(path, headers={"HX-Request": "true"}).status_code == 403


def test_messages_before_the_latest_page_load_on_request(console, thread):
    Message.objects.bulk_create(
        Message(thread=thread, sender=thread.user, sequence=index, client_id=index, text="Hello")
        for index in range(2, MESSAGE_PAGE_SIZE + 2)
    )
    Thread.objects.update(last_sequence=MESSAGE_PAGE_SIZE + 1)
    earlier_path = f"/staff/threads/{thread.id}/earlier-messages?sequence=2"

    page, fragment = console.get(f"/staff/threads/{thread.id}"), console.get(earlier_path)

    assert earlier_path in page.text
    assert [message.sequence for message in fragment.context["rows"]] == [1]


@pytest.mark.parametrize(("sequence", "expected_count"), [(2, 0), (1, 1)])
def test_thread_is_marked_answered_only_if_its_last_message_was_seen(
    console, thread, sequence, expected_count
):
    create_message(thread, text="Thanks")

    console.post(f"/staff/threads/{thread.id}", {"action": "mark_answered", "sequence": sequence})

    assert len(get_inbox(console)) == expected_count


def test_marking_as_answered_after_a_reply_opens_the_following_thread(console):
    threads = [create_support_thread() for _ in range(3)]
    for thread in threads:
        create_message(thread)
    post_reply(console, threads[1])

    fields = {"action": "mark_answered", "sequence": 2}
    response = console.post(f"/staff/threads/{threads[1].id}", fields)

    assert response.url == f"/staff/threads/{threads[2].id}"


def test_thread_with_only_staff_messages_links_to_the_waiting_thread(console, thread):
    staff_thread = create_support_thread()
    create_staff_message(staff_thread)

    position = console.get(f"/staff/threads/{staff_thread.id}").context["position"]

    assert position.next_url == f"/staff/threads/{thread.id}"


def test_finished_tab_is_not_described_as_waiting(console):
    response = console.get("/staff/queues/support?tab=finished")

    assert "These need nothing more from you." in response.text


def test_chat_between_a_driver_and_an_owner_is_not_readable(console):
    thread = create_booking_thread()
    create_message(thread)

    suffixes = ["", "/new-messages?sequence=0", "/earlier-messages?sequence=2"]
    responses = [console.get(f"/staff/threads/{thread.id}{suffix}") for suffix in suffixes]

    assert {response.status_code for response in responses} == {404}


def test_moderator_cannot_answer_their_own_question(console, moderator):
    thread = create_support_thread(user=moderator)
    create_staff_message(thread)

    assert post_reply(console, thread).status_code == 404


def test_user_page_opens_a_support_chat_that_does_not_exist_yet(console):
    user = UserFactory()

    fields = {"action": "open_support_thread"}
    response = console.post(f"/staff/users/{user.id}", fields, follow=True)

    assert response.context["thread"].user == user
