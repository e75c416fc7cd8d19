from datetime import timedelta
from unittest.mock import patch

import pytest
from rest_framework.test import APIClient

from dev.messaging.models import SentSms
from dev.messaging.sms import FakeSmsSender
from dvorik.accounts.models import VerificationCode
from dvorik.accounts.sms import SmsUnavailableError
from dvorik.accounts.tests.code_requests import (
    PHONE,
    post_code_request,
    post_verification,
    request_code,
)
from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.tests.concurrency import run_concurrently

OTHER_PHONE = "+79990000002"


@pytest.mark.parametrize(
    ("typed_phone", "expected_phone"),
    [
        ("8 999 000-00-01", PHONE),
        ("+7 (999) 000 00 01", PHONE),
        ("79990000001", PHONE),
        ("9990000001", PHONE),
        ("\u202a+7\u00a0999\u00a0000\u201100\u201101\u202c", PHONE),
        ("8 701 123 45 67", "+77011234567"),
        ("+49 151 23456789", "+4915123456789"),
    ],
)
def test_code_goes_to_the_normalized_phone(typed_phone, expected_phone):
    post_code_request(typed_phone)

    assert SentSms.objects.get().phone == expected_phone


@pytest.mark.parametrize("phone", ["12345", "+7 999 000", "+7999FLOWERS", "9" * 1000, "+"])
def test_invalid_phone_is_refused(phone):
    response = post_code_request(phone)

    assert response.json()["details"]["fields"]["phone"][0]["code"] == "invalid_phone"


def test_sms_is_in_the_requested_language():
    code = request_code(language="ru")

    assert SentSms.objects.get().text == f"{code} — ваш код в Dvorik. Никому его не сообщайте."


def test_stored_row_holds_neither_code_nor_phone():
    code = request_code()

    assert not {code, PHONE} & set(VerificationCode.objects.values_list().get())


def test_response_is_the_same_with_and_without_an_account():
    UserFactory(phone=PHONE)

    responses = [post_code_request(phone).json() for phone in (PHONE, OTHER_PHONE)]

    assert responses == [{"resendAfterSeconds": 60}] * 2


def test_resend_within_60_seconds_is_refused_in_any_phone_format(clock):
    request_code()
    clock.shift(timedelta(seconds=59))

    response = post_code_request("8 999 000-00-01")

    assert response.status_code == 429
    assert response.json()["details"] == {"retryAfterSeconds": 1}


def test_resend_after_60_seconds_is_accepted(clock):
    request_code()
    clock.shift(timedelta(seconds=60))

    assert post_code_request().status_code == 200


def test_resend_interval_is_per_purpose():
    request_code()

    assert post_code_request(purpose="deleteAccount").status_code == 200


def test_using_the_code_ends_the_resend_interval():
    post_verification(request_code(), name="Anna")

    assert post_code_request().status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_send_one_sms():
    run_concurrently(*[post_code_request] * 5)

    assert SentSms.objects.count() == 1


def test_daily_limit_per_phone_refuses_the_next_request(settings, clock):
    settings.DAILY_CODE_LIMIT_PER_PHONE = 1
    request_code()
    clock.shift(timedelta(minutes=1))

    assert post_code_request(ip_address="192.0.2.1").json()["code"] == "rate_limited"


def test_daily_limit_per_ip_address_spans_phones(settings):
    settings.DAILY_CODE_LIMIT_PER_IP = 1
    request_code()

    assert post_code_request(OTHER_PHONE).json()["code"] == "rate_limited"


def test_forwarded_header_does_not_reset_the_ip_limit(settings):
    settings.DAILY_CODE_LIMIT_PER_IP = 1
    request_code()
    client = APIClient(headers={"X-Forwarded-For": "192.0.2.1"})

    assert client.post("/auth/code", {"phone": OTHER_PHONE}).status_code == 429


def test_exhausted_total_limit_sends_nothing_to_a_new_phone_without_revealing_it(settings):
    settings.DAILY_CODE_LIMIT_FOR_NEW_PHONES = 0

    response = post_code_request()

    assert response.json() == {"resendAfterSeconds": 60}
    assert not SentSms.objects.exists()


def test_exhausted_total_limit_does_not_affect_existing_accounts(settings):
    settings.DAILY_CODE_LIMIT_FOR_NEW_PHONES = 0
    UserFactory(phone=PHONE)

    assert post_verification(request_code()).status_code == 200


def test_provider_failure_allows_an_immediate_retry():
    with patch.object(FakeSmsSender, "send", side_effect=SmsUnavailableError("timeout")):
        failed_response = post_code_request()

    assert (failed_response.status_code, post_code_request().status_code) == (503, 200)


@pytest.mark.parametrize("purpose", ["staffSignIn", "changePayoutAccount"])
def test_purposes_that_need_authentication_are_refused(purpose):
    assert post_code_request(purpose=purpose).status_code == 400
