from datetime import timedelta

import pytest
from django.test import Client

from dev.messaging.models import SentSms
from dev.messaging.sms import get_latest_code
from dvorik.accounts.models import User, UserRole, UserStatus
from dvorik.accounts.tests.code_requests import build_wrong_code, request_code
from dvorik.staff.models import AuditAction, AuditEntry
from dvorik.staff.password_validation import MAX_PASSWORD_LENGTH
from dvorik.staff.services.moderators import create_moderator

PHONE = "+79990000009"
PASSWORD = "correct horse battery"


@pytest.fixture(autouse=True)
def moderator():
    return create_moderator(phone=PHONE, name="Vera", password=PASSWORD)


def post_credentials(client, *, phone=PHONE, password=PASSWORD, query=""):
    return client.post(f"/staff/sign-in{query}", {"phone": phone, "password": password})


def post_code(client, code=None):
    return client.post("/staff/sign-in/code", {"code": code or get_latest_code(PHONE)})


def is_signed_in(client):
    return client.get("/staff/").status_code == 200


@pytest.mark.parametrize("phone", [PHONE, "8 (999) 000-00-09"])
def test_password_and_code_sign_a_moderator_in(client, phone):
    post_credentials(client, phone=phone)

    post_code(client)

    assert is_signed_in(client)


def test_password_alone_signs_nobody_in(client):
    post_credentials(client)

    assert not is_signed_in(client)


def test_code_works_only_in_the_session_that_gave_the_password(client):
    post_credentials(client)
    other_client = Client()

    post_code(other_client)

    assert not is_signed_in(other_client)


def test_code_for_the_app_is_refused(client):
    post_credentials(client)

    post_code(client, request_code(PHONE))

    assert not is_signed_in(client)


def test_wrong_password_sends_no_code(client):
    response = post_credentials(client, password="wrong")

    assert "The phone number or password is wrong." in response.text
    assert not SentSms.objects.exists()


def test_wrong_password_gives_the_focus_to_its_field(client):
    form = post_credentials(client, password="wrong").context["form"]

    assert [field.name for field in form if "autofocus" in str(field)] == ["password"]


@pytest.mark.parametrize("fields", [{"role": UserRole.USER}, {"status": UserStatus.SUSPENDED}])
def test_account_that_is_no_active_moderator_gets_the_wrong_password_message(client, fields):
    User.objects.update(**fields)

    response = post_credentials(client)

    assert "The phone number or password is wrong." in response.text


def test_role_that_is_revoked_between_the_steps_prevents_sign_in(client):
    post_credentials(client)
    User.objects.update(role=UserRole.USER)

    post_code(client)

    assert "_auth_user_id" not in client.session


def test_wrong_code_shows_the_remaining_attempts(client):
    post_credentials(client)

    response = post_code(client, build_wrong_code(get_latest_code(PHONE)))

    assert "Attempts left: 4." in response.text


def test_correct_code_is_refused_after_five_wrong_ones(client):
    post_credentials(client)
    for _ in range(5):
        post_code(client, build_wrong_code(get_latest_code(PHONE)))

    post_code(client)

    assert not is_signed_in(client)


def test_correct_password_is_refused_after_the_phone_limit(client, settings):
    for _ in range(settings.STAFF_SIGN_IN_LIMIT_PER_PHONE):
        post_credentials(client, password="wrong")

    response = post_credentials(client)

    assert "Too many attempts" in response.text


def test_ip_limit_counts_attempts_for_every_phone(client, settings):
    settings.STAFF_SIGN_IN_LIMIT_PER_IP = 1
    post_credentials(client, phone="+79990000001")

    response = post_credentials(client)

    assert "Too many attempts" in response.text


def test_repeated_password_step_keeps_the_code_that_was_sent(client):
    post_credentials(client)
    first_code = get_latest_code(PHONE)
    post_credentials(client)

    post_code(client, first_code)

    assert is_signed_in(client)


@pytest.mark.parametrize(
    ("seconds", "expected_text"), [(45, "new code in 15 s"), (60, "We sent a new code.")]
)
def test_resend_waits_for_60_seconds(clock, client, seconds, expected_text):
    post_credentials(client)
    clock.shift(seconds)

    response = client.post("/staff/sign-in/code", {"resend": ""}, follow=True)

    assert expected_text in response.text


def test_password_step_expires_after_10_minutes(clock, client):
    post_credentials(client)
    clock.shift(timedelta(minutes=10))

    assert client.get("/staff/sign-in/code").url == "/staff/sign-in"


@pytest.mark.parametrize(("hours", "is_expected"), [(11, True), (12, False)])
def test_session_lasts_12_hours(clock, client, hours, is_expected):
    post_credentials(client)
    post_code(client)

    clock.shift(timedelta(hours=hours))

    assert is_signed_in(client) == is_expected


@pytest.mark.parametrize(
    ("next_url", "expected_url"),
    [("/staff/audit-log", "/staff/audit-log"), ("https://other.example/", "/staff/")],
)
def test_sign_in_returns_to_a_page_of_this_host_only(client, next_url, expected_url):
    post_credentials(client, query=f"?next={next_url}")

    assert post_code(client).url == expected_url


def test_sign_in_is_audited(client, moderator):
    post_credentials(client)

    post_code(client)

    assert AuditEntry.objects.get(moderator=moderator).action == AuditAction.SIGN_IN


def test_sign_out_ends_the_session(console):
    console.post("/staff/sign-out")

    assert not is_signed_in(console)


def test_password_change_replaces_the_password(console, moderator):
    password = "another long phrase"
    fields = {"old_password": PASSWORD, "new_password1": password, "new_password2": password}

    console.post("/staff/password", fields)

    moderator.refresh_from_db()
    assert moderator.check_password(password)


def test_password_that_is_too_long_for_sign_in_cannot_be_set(console, moderator):
    password = "x" * (MAX_PASSWORD_LENGTH + 1)
    fields = {"old_password": PASSWORD, "new_password1": password, "new_password2": password}

    console.post("/staff/password", fields)

    moderator.refresh_from_db()
    assert moderator.check_password(PASSWORD)
