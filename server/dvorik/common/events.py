"""Events between server processes, sent through PostgreSQL NOTIFY."""

import json
from typing import Any

from django.core.serializers.json import DjangoJSONEncoder
from django.db import connection

EVENT_CHANNEL = "dvorik_events"


def publish_event(*, name: str, payload: dict[str, Any]) -> None:
    """Send the event to every server process when the current transaction commits.

    NOTIFY accepts at most 8,000 bytes, so `payload` holds IDs, not content.
    """
    message = json.dumps({"name": name, "payload": payload}, cls=DjangoJSONEncoder)
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_notify(%s, %s)", [EVENT_CHANNEL, message])
