from datetime import timedelta
from functools import partial
from unittest.mock import patch

import pytest
from rest_framework.test import APIClient

from dvorik.accounts.models import User, UserStatus
from dvorik.accounts.services.sessions import ban_registration
from dvorik.accounts.tests.code_requests import (
    PHONE,
    build_wrong_code,
    post_code_request,
    post_verification,
    post_wrong_codes,
    request_code,
)
from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.tests.concurrency import run_concurrently


@pytest.fixture
def user():
    return UserFactory(phone=PHONE, name="Anna")


def test_new_phone_with_a_name_gets_a_working_token():
    token = post_verification(request_code(), name=" Anna ").json()["token"]

    profile = APIClient(headers={"Authorization": f"Bearer {token}"}).get("/me").json()

    assert (profile["phone"], profile["name"]) == (PHONE, "Anna")


def test_new_phone_without_a_name_is_asked_for_one():
    assert post_verification(request_code()).json()["code"] == "name_required"


def test_name_required_costs_no_attempt_and_keeps_the_code_valid():
    code = request_code()
    post_wrong_codes(code, count=4)
    post_verification(code)

    assert post_verification(code, name="Anna").status_code == 200


def test_existing_user_keeps_their_name(user):
    assert post_verification(request_code(), name="Boris").json()["user"]["name"] == "Anna"


def test_sign_in_saves_the_language(user):
    assert post_verification(request_code(), language="ru").json()["user"]["language"] == "ru"


def test_wrong_codes_count_down_the_remaining_attempts():
    responses = post_wrong_codes(request_code(), count=6)

    remaining_attempts = [response.json()["details"]["remainingAttempts"] for response in responses]
    assert remaining_attempts == [4, 3, 2, 1, 0, 0]


def test_fifth_attempt_may_be_correct(user):
    code = request_code()
    post_wrong_codes(code, count=4)

    assert post_verification(code).status_code == 200


def test_correct_code_is_refused_after_five_wrong_ones(user):
    code = request_code()
    post_wrong_codes(code, count=5)

    assert post_verification(code).json()["code"] == "invalid_code"


def test_resend_waits_60_seconds_from_the_fifth_wrong_attempt(clock):
    code = request_code()
    clock.shift(timedelta(minutes=5))
    post_wrong_codes(code, count=5)

    assert post_code_request().json()["details"] == {"retryAfterSeconds": 60}


def test_resend_restores_the_attempts(user, clock):
    post_wrong_codes(request_code(), count=5)
    clock.shift(timedelta(seconds=60))

    assert post_verification(request_code()).status_code == 200


def test_resend_invalidates_the_previous_code(user, clock):
    with patch("secrets.randbelow", side_effect=[111_111, 222_222]):
        previous_code = request_code()
        clock.shift(timedelta(seconds=60))
        request_code()

    assert post_verification(previous_code).json()["code"] == "invalid_code"


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_10_minutes(user, clock, age_seconds, expected_status):
    code = request_code()
    clock.shift(timedelta(seconds=age_seconds))

    assert post_verification(code).status_code == expected_status


def test_code_works_once(user):
    code = request_code()
    post_verification(code)

    assert post_verification(code).json()["code"] == "code_expired"


def test_code_is_bound_to_its_purpose(user):
    assert post_verification(request_code(purpose="deleteAccount")).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_each_cost_an_attempt(user):
    post_wrong_code = partial(post_verification, build_wrong_code(request_code()))

    responses = run_concurrently(*[post_wrong_code] * 6)

    remaining_attempts = [response.json()["details"]["remainingAttempts"] for response in responses]
    assert sorted(remaining_attempts) == [0, 0, 1, 2, 3, 4]


@pytest.mark.django_db(transaction=True)
def test_concurrent_correct_codes_open_one_session():
    post_correct_code = partial(post_verification, request_code(), name="Anna")

    run_concurrently(*[post_correct_code] * 5)

    assert User.objects.get().sessions.count() == 1


def test_suspended_user_is_told_the_operator_contact(settings):
    UserFactory(phone=PHONE, status=UserStatus.SUSPENDED)

    error = post_verification(request_code()).json()

    assert error["code"] == "account_suspended"
    assert error["details"] == {"contact": settings.OPERATOR_CONTACT}


@pytest.mark.parametrize(("age_days", "expected_status"), [(179, 401), (180, 200)])
def test_registration_ban_lasts_180_days(clock, age_days, expected_status):
    ban_registration(phone=PHONE)
    clock.shift(timedelta(days=age_days))

    assert post_verification(request_code(), name="Anna").status_code == expected_status
