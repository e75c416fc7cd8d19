from datetime import timedelta

import pytest

from dvorik.common.models import RateLimitCounter
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.common.tasks import delete_expired_rate_limit_counters


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(59, 1), (61, 0)])
def test_counter_is_deleted_after_its_window(clock, age_minutes, expected_count):
    consume_rate_limit(scope="test", subject="", limit=1, window=timedelta(hours=1))
    clock.shift(timedelta(minutes=age_minutes))

    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.count() == expected_count
