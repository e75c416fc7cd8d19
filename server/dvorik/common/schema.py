from typing import Any

from drf_spectacular.openapi import AutoSchema

from dvorik.common.serializers import ErrorSerializer


class ErrorAwareSchema(AutoSchema):
    """Adds the shared error body to every operation as its default response."""

    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*args, **kwargs)
        if operation is None:
            return None
        error_component = self.resolve_serializer(ErrorSerializer(), "response")
        operation["responses"]["default"] = {
            "description": "Error",
            "content": {"application/json": {"schema": error_component.ref}},
        }
        return operation
