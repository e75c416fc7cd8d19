import re
from datetime import datetime
from functools import cache
from typing import Any

from django.utils import timezone
from rest_framework import serializers


@cache
def convert_to_camel_case(name: str) -> str:
    return re.sub(r"_([a-z])", lambda match: match[1].upper(), name)


class CamelCaseSerializer(serializers.Serializer[Any]):
    # Declares fields in snake_case and exposes them in camelCase. `validated_data` keeps the
    # snake_case names. DRF looks `validate_<field>` methods up by the exposed name, so use a
    # field's `validators` or `validate()` instead.
    # A docstring here would become the OpenAPI description of every subclass without its own.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            exposed_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif field.source is None and exposed_name != name:
                field.source = name
            fields[exposed_name] = field
        return fields


class OffsetDateTimeField(serializers.DateTimeField):
    """A timestamp input that must state its UTC offset."""

    default_error_messages = {"offset_required": "The timestamp must include a UTC offset."}

    def enforce_timezone(self, value: datetime) -> datetime:
        if timezone.is_naive(value):
            self.fail("offset_required")
        return super().enforce_timezone(value)


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField(help_text="Stable snake_case identifier of the cause.")
    message = serializers.CharField(help_text="Technical description, not for display to users.")
    details = serializers.DictField()


def require_both_or_neither(attrs: dict[str, Any], first_name: str, second_name: str) -> None:
    if (first_name in attrs) != (second_name in attrs):
        raise serializers.ValidationError(f"Pass both {first_name} and {second_name}, or neither.")


def parse_input(
    serializer_class: type[serializers.BaseSerializer[Any]], data: Any
) -> dict[str, Any]:
    """Return `data` validated by `serializer_class`, or raise `ValidationError`."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
