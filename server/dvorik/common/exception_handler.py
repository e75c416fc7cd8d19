"""Renders every error as `{code, message, details}`."""

import logging
from typing import Any

from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response

from dvorik.common.errors import DatabaseUnavailableError, DomainError, NotFoundError

logger = logging.getLogger(__name__)


def build_error_body(exception: DomainError | exceptions.APIException) -> dict[str, Any]:
    if isinstance(exception, DomainError):
        return exception.to_json()
    if isinstance(exception, exceptions.ValidationError):
        return {
            "code": "validation_failed",
            "message": "The request has invalid fields; see details.fields.",
            "details": {"fields": exception.get_full_details()},
        }
    return {"code": exception.get_codes(), "message": str(exception.detail), "details": {}}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, Http404):
        exception = NotFoundError(str(exception))
    if isinstance(exception, OperationalError):
        logger.error("The database operation failed", exc_info=exception)
        exception = DatabaseUnavailableError("The database did not answer; repeat the request")
    if isinstance(exception, DomainError):
        status = exception.http_status
    elif isinstance(exception, exceptions.APIException):
        status = exception.status_code
    else:
        return None
    headers = {"WWW-Authenticate": "Bearer"} if status == 401 else None
    return Response(build_error_body(exception), status=status, headers=headers)


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    error = NotFoundError(f"No route matches path={request.path}")
    return JsonResponse(error.to_json(), status=error.http_status)


def render_server_error(request: HttpRequest) -> JsonResponse:
    body = {"code": "server_error", "message": "Unhandled server error.", "details": {}}
    return JsonResponse(body, status=500)
