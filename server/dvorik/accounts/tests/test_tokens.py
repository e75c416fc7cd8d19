from datetime import timedelta

import pytest
from rest_framework.test import APIClient

from dvorik.accounts.authentication import authenticate_deletion_token
from dvorik.accounts.errors import InvalidDeletionTokenError
from dvorik.accounts.models import RegistrationBan, Session, User, UserStatus, VerificationCode
from dvorik.accounts.services.sessions import ban_registration, revoke_user_sessions
from dvorik.accounts.tasks import delete_expired_sign_in_records
from dvorik.accounts.tests.code_requests import PHONE, post_verification, request_code
from dvorik.accounts.tests.factories import UserFactory, create_api_client, create_session_token


def verify_deletion_code(**fields):
    code = request_code(purpose="deleteAccount")
    return post_verification(code, purpose="deleteAccount", **fields).json()


def test_sign_out_revokes_the_token():
    client = create_api_client(UserFactory())

    client.post("/auth/sign-out")

    assert client.get("/me").json()["code"] == "invalid_token"


def test_sign_out_keeps_other_devices_signed_in():
    user = UserFactory()
    other_client = create_api_client(user)

    create_api_client(user).post("/auth/sign-out")

    assert other_client.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(UserStatus.DELETED, "account_deleted"), (UserStatus.SUSPENDED, "account_suspended")],
)
def test_revoked_token_reports_the_account_status(status, expected_code):
    user = UserFactory(status=status)
    client = create_api_client(user)

    revoke_user_sessions(user=user)

    assert client.get("/me").json()["code"] == expected_code


def test_deletion_token_permits_nothing_else():
    UserFactory(phone=PHONE)
    client = APIClient(headers={"Authorization": f"Bearer {verify_deletion_code()['token']}"})

    assert client.get("/me").status_code == 401


def test_suspended_user_gets_a_deletion_token():
    user = UserFactory(phone=PHONE, status=UserStatus.SUSPENDED)

    assert authenticate_deletion_token(raw_token=verify_deletion_code()["token"]) == user


def test_deletion_token_expires_after_5_minutes(clock):
    UserFactory(phone=PHONE)
    token = verify_deletion_code()["token"]
    clock.shift(timedelta(minutes=5))

    with pytest.raises(InvalidDeletionTokenError):
        authenticate_deletion_token(raw_token=token)


def test_session_token_is_not_a_deletion_token():
    with pytest.raises(InvalidDeletionTokenError):
        authenticate_deletion_token(raw_token=create_session_token(UserFactory()))


def test_deletion_code_never_creates_an_account():
    error = verify_deletion_code(name="Anna")

    assert error["code"] == "account_not_found"
    assert not User.objects.exists()


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(minutes=9), 1), (timedelta(days=180), 0)]
)
def test_cleanup_deletes_only_expired_records(clock, age, expected_count):
    create_session_token(UserFactory())
    request_code()
    ban_registration(phone=PHONE)
    clock.shift(age)

    delete_expired_sign_in_records()

    row_counts = [model.objects.count() for model in (Session, VerificationCode, RegistrationBan)]
    assert row_counts == [expected_count] * 3
