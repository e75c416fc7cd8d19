import json
import logging

import pytest
from django.db import IntegrityError, transaction

from dvorik.accounts.tests.factories import UserFactory, create_session_token
from dvorik.common.logs import JsonFormatter

logger = logging.getLogger(__name__)

REQUEST_ID = "0123456789abcdef0123456789abcdef"


@pytest.fixture(autouse=True)
def use_production_logging(settings, caplog):
    settings.MIDDLEWARE = ["dvorik.common.logs.RequestLogMiddleware", *settings.MIDDLEWARE]
    caplog.handler.setFormatter(JsonFormatter())


def get_last_entry(caplog):
    return json.loads(caplog.text.splitlines()[-1])


def test_api_request_is_logged_by_its_route(client, caplog):
    client.get("/attachments/signed-token?lat=55.75")

    entry = get_last_entry(caplog)
    assert (entry["route"], entry["status"]) == ("attachments/<str:token>", 404)
    assert "signed-token" not in caplog.text
    assert "55.75" not in entry["message"]


def test_request_id_of_the_proxy_reaches_the_log_and_the_response(client, caplog):
    response = client.get("/config", headers={"X-Request-ID": REQUEST_ID})

    assert get_last_entry(caplog)["request_id"] == response["X-Request-ID"] == REQUEST_ID


def test_malformed_request_id_is_replaced(client, caplog):
    client.get("/config", headers={"X-Request-ID": "+79990000001"})

    assert len(get_last_entry(caplog)["request_id"]) == 32


@pytest.mark.parametrize(
    ("message", "expected_message"),
    [
        ("SMS to +79990000001 failed", "SMS to [redacted] failed"),
        ("code=042519", "code=[redacted]"),
        ("Error: /attachments/abc:1x:Zz", "Error: /attachments/[redacted]"),
        ("Error: /owner/earnings/export/Ij:1x:Zz", "Error: /owner/earnings/export/[redacted]"),
        ("Error: /map/tiles/14/9904/5121", "Error: /map/tiles/[redacted]"),
        ("GET /places?q=Lesnaya&lat=55.75 failed", "GET /places?[redacted] failed"),
        ("id=12345678-1234-1234-1234-123456789012", "id=12345678-1234-1234-1234-123456789012"),
    ],
)
def test_only_sensitive_text_is_redacted(caplog, message, expected_message):
    logger.error(message)

    assert get_last_entry(caplog)["message"] == expected_message


def test_session_token_is_redacted(caplog):
    logger.error("Bearer %s", create_session_token(UserFactory()))

    assert get_last_entry(caplog)["message"] == "Bearer [redacted]"


def test_database_error_is_logged_without_the_refused_row(caplog):
    with pytest.raises(IntegrityError) as refusal, transaction.atomic():
        UserFactory(name="Name\n\nSurname", status=None)

    logger.error("The insert failed", exc_info=refusal.value)

    message = get_last_entry(caplog)["message"]
    assert "violates not-null constraint" in message
    assert "\nSurname" not in message
