from typing import Any

import phonenumbers
from django.utils.crypto import salted_hmac
from rest_framework import serializers

# A number without a country code, such as 8 999 000-00-01, belongs to the +7 numbering plan.
DEFAULT_PHONE_REGION = "RU"


def normalize_phone(phone: str) -> str:
    """Return `phone` in E.164 form, or raise `ValueError` if it is not a valid number."""
    # phonenumbers would read letters as keypad digits or as an extension.
    if any(character.isalpha() for character in phone):
        raise ValueError("phone contains letters")
    try:
        number = phonenumbers.parse(phone, DEFAULT_PHONE_REGION)
    except phonenumbers.NumberParseException as error:
        raise ValueError("phone cannot be parsed") from error
    if not phonenumbers.is_valid_number(number):
        raise ValueError("phone is outside its country's numbering plan")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def hash_phone(phone: str) -> str:
    """Return the keyed hash of E.164 `phone`, for rows that must not hold the number."""
    return salted_hmac("phone", phone, algorithm="sha256").hexdigest()


class PhoneField(serializers.CharField):
    """Accepts a phone number as typed and returns it in E.164 form."""

    default_error_messages = {"invalid_phone": "The value is not a valid phone number."}

    def to_internal_value(self, data: Any) -> str:
        try:
            return normalize_phone(super().to_internal_value(data))
        except ValueError:
            self.fail("invalid_phone")
