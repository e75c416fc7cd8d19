"""Production logs: one JSON object a line, with a request ID and without personal data."""

import json
import logging
import re
import time
import uuid
from collections.abc import Callable
from contextvars import ContextVar
from datetime import UTC, datetime

from celery import current_task
from django.http import HttpRequest, HttpResponseBase

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[0-9a-f]{32}")
current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)

# The project logs IDs only. These patterns cover the messages and exceptions of libraries.
SENSITIVE_PATTERNS = (
    # PostgreSQL quotes the refused row or parameter, on as many lines as its text has.
    r"\b(?:DETAIL|CONTEXT): (?s:.*?)(?=\n\n(?:The above exception|During handling)|\Z)",
    # A session token, and the tokens of signed URLs.
    r"\beyJ[\w.-]+",
    r"(?<=/attachments/)\S+",
    r"(?<=/earnings/export/)\S+",
    # Tile numbers and query strings hold coordinates and searched addresses.
    r"(?<=/map/tiles/)\S+",
    r"(?<=\?)\w+=\S*",
    # A phone or an SMS code, but not a group of a UUID.
    r"(?<![\w-])\+?\d{6,15}(?![\w-])",
)
SENSITIVE_TEXT = re.compile("|".join(SENSITIVE_PATTERNS))


class JsonFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "request_id": current_task.request.id if current_task else current_request_id.get(),
            # The base class appends the traceback to the message.
            "message": SENSITIVE_TEXT.sub("[redacted]", super().format(record)),
            **getattr(record, "fields", {}),
        }
        return json.dumps(entry, ensure_ascii=False)


class RequestLogMiddleware:
    """Assigns the request ID and logs each request by its route pattern, never by its URL."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
        is_valid = REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
        request_id = proxy_request_id if is_valid else uuid.uuid4().hex
        # Never reset: Django logs a 5xx after this returns, and each request has its own context.
        current_request_id.set(request_id)

        started_at = time.perf_counter()
        response = self.get_response(request)
        fields = {
            "method": request.method,
            "route": request.resolver_match.route if request.resolver_match else None,
            "status": response.status_code,
            "duration_ms": round((time.perf_counter() - started_at) * 1_000),
        }
        logger.info("Request finished", extra={"fields": fields})
        response[REQUEST_ID_HEADER] = request_id
        return response
