import pytest
from django.core.management import CommandError, call_command

from dvorik.accounts.models import User
from dvorik.accounts.tests.factories import UserFactory

PASSWORD = "correct horse battery"


@pytest.fixture(autouse=True)
def set_password_variable(monkeypatch):
    monkeypatch.setenv("STAFF_PASSWORD", PASSWORD)


def test_create_staff_creates_a_moderator_with_the_password():
    call_command("create_staff", "8 999 000-00-09", "--name=Vera")

    moderator = User.objects.get(phone="+79990000009")
    assert moderator.is_staff
    assert moderator.check_password(PASSWORD)


def test_create_staff_promotes_an_existing_account_and_keeps_its_name():
    user = UserFactory(name="Anna")

    call_command("create_staff", user.phone, "--name=Vera")

    user.refresh_from_db()
    assert (user.is_staff, user.name) == (True, "Anna")


def test_create_staff_refuses_a_short_password(monkeypatch):
    monkeypatch.setenv("STAFF_PASSWORD", "short")

    with pytest.raises(CommandError, match="too short"):
        call_command("create_staff", "+79990000009", "--name=Vera")


def test_revoke_staff_ends_the_console_session(console, moderator):
    call_command("revoke_staff", moderator.phone)

    assert console.get("/staff/").status_code == 302


def test_revoke_staff_refuses_the_phone_of_an_ordinary_user():
    with pytest.raises(CommandError, match="No moderator"):
        call_command("revoke_staff", UserFactory().phone)
