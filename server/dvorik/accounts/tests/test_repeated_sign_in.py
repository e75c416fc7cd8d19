"""A client that lost the response of `POST /auth/verify` repeats it with its idempotency key."""

import uuid
from datetime import timedelta
from functools import partial

import pytest

from dvorik.accounts.authentication import authenticate_session_token
from dvorik.accounts.models import Session
from dvorik.accounts.services.sessions import revoke_session
from dvorik.accounts.tests.code_requests import build_wrong_code, post_verification, request_code
from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.tests.concurrency import run_concurrently

KEY_HEADER = {"Idempotency-Key": str(uuid.uuid4())}
OTHER_KEY_HEADER = {"Idempotency-Key": str(uuid.uuid4())}


@pytest.fixture
def used_code(clock):
    code = request_code()
    post_verification(code, name="Anna", headers=KEY_HEADER)
    return code


def test_repeated_key_returns_the_one_session_of_the_code(used_code):
    token = post_verification(used_code, headers=KEY_HEADER).json()["token"]

    assert authenticate_session_token(raw_token=token) == Session.objects.get()


@pytest.mark.parametrize("headers", [{}, OTHER_KEY_HEADER])
def test_used_code_is_refused_without_its_key(used_code, headers):
    assert post_verification(used_code, headers=headers).json()["code"] == "code_expired"


def test_key_is_refused_without_its_code(used_code):
    response = post_verification(build_wrong_code(used_code), headers=KEY_HEADER)

    assert response.json()["code"] == "code_expired"


def test_key_is_refused_for_another_phone(used_code):
    response = post_verification(used_code, UserFactory().phone, headers=KEY_HEADER)

    assert response.json()["code"] == "code_expired"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_key_lasts_10_minutes(used_code, clock, age_seconds, expected_status):
    clock.shift(timedelta(seconds=age_seconds))

    assert post_verification(used_code, headers=KEY_HEADER).status_code == expected_status


def test_key_does_not_restore_a_revoked_session(used_code):
    revoke_session(session=Session.objects.get())

    assert post_verification(used_code, headers=KEY_HEADER).json()["code"] == "code_expired"


@pytest.mark.django_db(transaction=True)
def test_concurrent_repeats_share_one_session():
    verify = partial(post_verification, request_code(), name="Anna", headers=KEY_HEADER)

    responses = run_concurrently(verify, verify)

    assert ([row.status_code for row in responses], Session.objects.count()) == ([200, 200], 1)
