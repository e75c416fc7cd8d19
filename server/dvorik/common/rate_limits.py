"""Fixed-window rate limits. DRF's cache throttles are not atomic under concurrent requests."""

import math
from datetime import timedelta

from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac

from dvorik.common.errors import RateLimitedError
from dvorik.common.models import RateLimitCounter

# Every write runs this. It changes no row at the limit; the ORM has no conditional upsert.
COUNT_HIT = """
    INSERT INTO common_ratelimitcounter AS counter (key, hit_count, expires_at)
    SELECT %(key)s, 1, %(window_end)s WHERE %(limit)s > 0
    ON CONFLICT (key) DO UPDATE SET
        hit_count = CASE WHEN counter.expires_at > %(now)s THEN counter.hit_count + 1 ELSE 1 END,
        expires_at = CASE
            WHEN counter.expires_at > %(now)s THEN counter.expires_at ELSE excluded.expires_at
        END
    WHERE counter.expires_at <= %(now)s OR counter.hit_count < %(limit)s
"""


def consume_rate_limit(*, scope: str, subject: str, limit: int, window: timedelta) -> None:
    """Count one hit for `subject`, or raise `RateLimitedError` when `limit` is reached.

    `subject` is stored as a keyed hash, because it can be a phone number or an IP address.
    """
    now = timezone.now()
    key = f"{scope}:{salted_hmac(scope, subject, algorithm='sha256').hexdigest()}"
    window_end = now + window
    with connection.cursor() as cursor:
        cursor.execute(
            COUNT_HIT, {"key": key, "now": now, "window_end": window_end, "limit": limit}
        )
        if cursor.rowcount:
            return

    counter = RateLimitCounter.objects.filter(key=key, expires_at__gt=now).first()
    retry_time = counter.expires_at if counter else window_end
    retry_after_seconds = math.ceil((retry_time - now).total_seconds())
    raise RateLimitedError(
        f"scope={scope} allows limit={limit} per window={window}",
        details={"retryAfterSeconds": retry_after_seconds},
    )


def delete_expired_counters() -> None:
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now()).delete()
