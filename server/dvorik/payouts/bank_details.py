"""Parses Russian bank details as people type or paste them. The app translates the error codes."""

import re
from itertools import cycle
from typing import Any

from rest_framework import serializers

from dvorik.common.serializers import CamelCaseSerializer

SEPARATOR_PATTERN = re.compile(r"[\s.\-–\u200b-\u200f\u202a-\u202e]")
NAME_PATTERN = re.compile(r"[^\W\d_]+([ .'’-]+[^\W\d_]+)+\.?")
CORRESPONDENT_ACCOUNT_PREFIX = "301"
RUBLE_CURRENCY_CODE = "810"
CHECKSUM_WEIGHTS = (7, 1, 3)


class RecipientNameField(serializers.CharField):
    default_error_messages = {"invalid_name": "The name must be two or more words of letters."}

    def to_internal_value(self, data: Any) -> str:
        name = " ".join(super().to_internal_value(data).split())
        if not NAME_PATTERN.fullmatch(name):
            self.fail("invalid_name")
        return name


class BicField(serializers.CharField):
    default_error_messages = {"invalid_bic": "The BIC must be 9 digits."}

    def to_internal_value(self, data: Any) -> str:
        bic = SEPARATOR_PATTERN.sub("", super().to_internal_value(data))
        if not re.fullmatch("[0-9]{9}", bic):
            self.fail("invalid_bic")
        return bic


class AccountNumberField(serializers.CharField):
    default_error_messages = {
        "card_number": "The value has the length of a card number.",
        "invalid_account_number": "The account number must be 20 digits.",
        "correspondent_account": "The value is a bank's correspondent account.",
        "foreign_currency": f"Digits 6-8 must be the currency code {RUBLE_CURRENCY_CODE}.",
    }

    def to_internal_value(self, data: Any) -> str:
        number = SEPARATOR_PATTERN.sub("", super().to_internal_value(data))
        if re.fullmatch("[0-9]{16}", number):
            self.fail("card_number")
        if not re.fullmatch("[0-9]{20}", number):
            self.fail("invalid_account_number")
        if number.startswith(CORRESPONDENT_ACCOUNT_PREFIX):
            self.fail("correspondent_account")
        if number[5:8] != RUBLE_CURRENCY_CODE:
            self.fail("foreign_currency")
        return number


def has_valid_checksum(*, bic: str, account_number: str) -> bool:
    """Apply the Bank of Russia's check digit rule, which covers the BIC's last three digits."""
    digits = map(int, bic[-3:] + account_number)
    weighted_digits = zip(digits, cycle(CHECKSUM_WEIGHTS))
    return sum(digit * weight for digit, weight in weighted_digits) % 10 == 0


class BankDetailsSerializer(CamelCaseSerializer):
    recipient_name = RecipientNameField(max_length=160)
    bic = BicField()
    account_number = AccountNumberField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not has_valid_checksum(bic=attrs["bic"], account_number=attrs["account_number"]):
            raise serializers.ValidationError(
                {"accountNumber": "The check digit does not match the BIC."}, "checksum_mismatch"
            )
        return attrs
