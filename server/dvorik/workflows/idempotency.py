"""The optional `Idempotency-Key` header of the operations that require it to be a UUID."""

from uuid import UUID

from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers
from rest_framework.request import Request

from dvorik.common.serializers import CamelCaseSerializer, parse_input

HEADER_NAME = "Idempotency-Key"
IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(HEADER_NAME, UUID, OpenApiParameter.HEADER)


class IdempotencyKeySerializer(CamelCaseSerializer):
    idempotency_key = serializers.UUIDField(allow_null=True)


def parse_idempotency_key(request: Request) -> UUID | None:
    header = {"idempotencyKey": request.headers.get(HEADER_NAME)}
    key: UUID | None = parse_input(IdempotencyKeySerializer, header)["idempotency_key"]
    return key
