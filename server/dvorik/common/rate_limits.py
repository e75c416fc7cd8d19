"""Fixed-window rate limits. DRF's cache throttles are not atomic under concurrent requests."""

import math
from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from dvorik.common.errors import RateLimitedError
from dvorik.common.models import RateLimitCounter


def consume_rate_limit(*, scope: str, subject: str, limit: int, window: timedelta) -> None:
    """Count one hit for `subject`, or raise `RateLimitedError` when `limit` is reached.

    `subject` is stored as a keyed hash, because it can be a phone number or an IP address.
    """
    now = timezone.now()
    key = f"{scope}:{salted_hmac(scope, subject, algorithm='sha256').hexdigest()}"
    counters = RateLimitCounter.objects.filter(key=key)

    new_counter = RateLimitCounter(key=key, hit_count=0, expires_at=now + window)
    RateLimitCounter.objects.bulk_create([new_counter], ignore_conflicts=True)
    counters.filter(expires_at__lte=now).update(hit_count=0, expires_at=now + window)
    if counters.filter(hit_count__lt=limit).update(hit_count=F("hit_count") + 1):
        return

    retry_after_seconds = math.ceil((counters.get().expires_at - now).total_seconds())
    raise RateLimitedError(
        f"scope={scope} allows limit={limit} per window={window}",
        details={"retryAfterSeconds": retry_after_seconds},
    )


def delete_expired_counters() -> None:
    # The delay keeps a counter from disappearing between the statements of consume_rate_limit().
    RateLimitCounter.objects.filter(expires_at__lt=timezone.now() - timedelta(days=1)).delete()
