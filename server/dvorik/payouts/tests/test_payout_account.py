import pytest

from dev.messaging.models import SentSms
from dev.messaging.sms import get_latest_code
from dvorik.accounts.tests.code_requests import build_wrong_code, request_code
from dvorik.accounts.tests.factories import create_api_client
from dvorik.payouts.models import PayoutAccount
from dvorik.payouts.tests.factories import PayoutAccountFactory, create_earning

DETAILS = {
    "recipientName": "Петрова Анна-Мария",
    "bic": "044525974",
    "accountNumber": "40817810000000012345",
}


def post_code_request(owner, **fields):
    return create_api_client(owner).post("/owner/payout-account/code", DETAILS | fields)


def put_account(owner, code, **fields):
    body = {**DETAILS, **fields, "code": code}
    return create_api_client(owner).put("/owner/payout-account", body)


def change_account(owner, **fields):
    post_code_request(owner, **fields)
    return put_account(owner, get_latest_code(owner.phone), **fields)


def test_correct_code_replaces_the_account(owner):
    PayoutAccountFactory(owner=owner)

    change_account(owner)

    assert PayoutAccount.objects.get().account_number == DETAILS["accountNumber"]


def test_wrong_code_saves_nothing_and_costs_an_attempt(owner):
    post_code_request(owner)
    wrong_code = build_wrong_code(get_latest_code(owner.phone))
    put_account(owner, wrong_code)

    response = put_account(owner, wrong_code)

    assert response.json()["details"]["remainingAttempts"] == 3
    assert not PayoutAccount.objects.exists()


def test_sign_in_code_does_not_change_the_account(owner):
    assert put_account(owner, request_code(owner.phone)).json()["code"] == "code_expired"


def test_code_works_once(owner):
    change_account(owner)

    assert put_account(owner, get_latest_code(owner.phone)).json()["code"] == "code_expired"


def test_replacing_the_account_warns_the_owner(owner):
    PayoutAccountFactory(owner=owner)

    change_account(owner)

    assert owner.notifications.get().title == "Payout account changed"


def test_new_account_enters_the_payout_queue_at_once(owner):
    create_earning(owner, 200_00)

    change_account(owner)

    assert PayoutAccount.objects.get().due_amount == 200_00


def test_responses_show_only_the_last_digits(owner):
    saved_account = change_account(owner).json()

    listed_account = create_api_client(owner).get("/owner/earnings").json()["payoutAccount"]

    expected = {"recipientName": "Петрова Анна-Мария", "bic": "044525974", "lastDigits": "2345"}
    assert saved_account == listed_account == expected


@pytest.mark.parametrize(
    "fields",
    [
        {"accountNumber": "40817 810 0 0000 0012345"},
        {"accountNumber": "40817.810.0.00000012345\n"},
        {"accountNumber": "\u202a4081\u00a07810-0000-0001-2345\u202c"},
        {"bic": " 044 525 974 "},
        {"recipientName": " Петрова \u00a0Анна-Мария "},
    ],
)
def test_typed_details_are_normalized(owner, fields):
    change_account(owner, **fields)

    stored = PayoutAccount.objects.values_list("recipient_name", "bic", "account_number").get()
    assert stored == tuple(DETAILS.values())


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("recipientName", "Анна", "invalid_name"),
        ("recipientName", "=1+1 Анна", "invalid_name"),
        ("recipientName", "Анна\0 Петрова", "invalid_name"),
        ("recipientName", "Анна " * 50, "max_length"),
        ("bic", "44525974", "invalid_bic"),
        ("bic", "٠٤٤٥٢٥٩٧٤", "invalid_bic"),
        ("accountNumber", "2200 1234 5678 9010", "card_number"),
        ("accountNumber", "4081781000000001234", "invalid_account_number"),
        ("accountNumber", "30101810145250000974", "correspondent_account"),
        ("accountNumber", "40817840000000012345", "foreign_currency"),
        ("accountNumber", "40817810000000012346", "checksum_mismatch"),
    ],
)
def test_invalid_details_name_the_cause_and_send_no_sms(owner, field_name, value, expected_code):
    response = post_code_request(owner, **{field_name: value})

    assert response.json()["details"]["fields"][field_name][0]["code"] == expected_code
    assert not SentSms.objects.exists()
