import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.chat.services.presence import join_thread
from dvorik.chat.tests.factories import create_support_thread
from dvorik.common import write_limit
from dvorik.common.errors import RateLimitedError
from dvorik.staff.tests.factories import ModeratorFactory, create_console_client


@pytest.fixture(autouse=True)
def allow_one_write(monkeypatch, clock):
    monkeypatch.setattr(write_limit, "MAX_WRITES_PER_MINUTE", 1)


@pytest.fixture
def limited_user():
    user = UserFactory()
    create_api_client(user).post("/support/thread")
    return user


def test_write_past_the_limit_is_refused(limited_user):
    response = create_api_client(limited_user).patch("/me", {"name": "Anna"})

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_read_past_the_limit_is_accepted(limited_user):
    assert create_api_client(limited_user).get("/me").status_code == 200


def test_limit_does_not_affect_another_user(limited_user):
    assert create_api_client(UserFactory()).patch("/me", {"name": "Anna"}).status_code == 200


def test_join_past_the_limit_is_refused(limited_user):
    thread = create_support_thread(user=limited_user)

    with pytest.raises(RateLimitedError):
        join_thread(user_id=limited_user.id, thread_id=thread.id, socket_id="socket")


def test_console_form_past_the_limit_is_refused():
    console = create_console_client(ModeratorFactory())
    path = f"/staff/users/{UserFactory().id}"
    console.post(path, {"action": "open_support_thread"})

    response = console.post(path, {"action": "open_support_thread"})

    assert response.status_code == 429
