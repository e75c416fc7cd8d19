from datetime import timedelta

from dvorik.common.jobs import register_periodic_task
from dvorik.common.rate_limits import delete_expired_counters


@register_periodic_task(interval=timedelta(hours=1))
def delete_expired_rate_limit_counters() -> None:
    delete_expired_counters()
