from datetime import timedelta

import pytest

from dvorik.common.errors import RateLimitedError
from dvorik.common.models import RateLimitCounter
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.common.tests.concurrency import run_concurrently


def consume_hit(subject="+79990000001", limit=1):
    consume_rate_limit(scope="test", subject=subject, limit=limit, window=timedelta(minutes=1))


def test_hit_past_the_limit_reports_the_retry_delay(clock):
    consume_hit()
    clock.shift(timedelta(seconds=20))

    with pytest.raises(RateLimitedError) as raised:
        consume_hit()

    assert raised.value.details == {"retryAfterSeconds": 40}


def test_counter_resets_when_the_window_ends(clock):
    consume_hit()
    clock.shift(timedelta(minutes=1))

    consume_hit()

    assert RateLimitCounter.objects.get().hit_count == 1


def test_counter_key_does_not_contain_the_subject():
    consume_hit(subject="+79990000001")

    assert "79990000001" not in RateLimitCounter.objects.get().key


@pytest.mark.django_db(transaction=True)
def test_concurrent_hits_do_not_exceed_the_limit():
    results = run_concurrently(*[lambda: consume_hit(limit=5)] * 20)

    assert results.count(None) == 5


def test_hit_does_not_extend_the_window(clock):
    consume_hit(limit=2)
    clock.shift(timedelta(seconds=20))
    consume_hit(limit=2)

    with pytest.raises(RateLimitedError) as raised:
        consume_hit(limit=2)

    assert raised.value.details == {"retryAfterSeconds": 40}


def test_limit_of_zero_refuses_the_first_hit():
    with pytest.raises(RateLimitedError):
        consume_hit(limit=0)
