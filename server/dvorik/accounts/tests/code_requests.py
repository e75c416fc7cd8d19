from rest_framework.test import APIClient

from dev.messaging.sms import get_latest_code

PHONE = "+79990000001"


def post_code_request(phone=PHONE, *, ip_address="127.0.0.1", **fields):
    return APIClient().post("/auth/code", {"phone": phone, **fields}, REMOTE_ADDR=ip_address)


def request_code(phone=PHONE, **fields):
    assert post_code_request(phone, **fields).status_code == 200
    return get_latest_code(phone)


def post_verification(code, phone=PHONE, *, headers=None, **fields):
    body = {"phone": phone, "code": code, **fields}
    return APIClient().post("/auth/verify", body, headers=headers)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def post_wrong_codes(code, *, count):
    return [post_verification(build_wrong_code(code)) for _ in range(count)]
