from datetime import timedelta

from dvorik.common.jobs import register_periodic_task
from dvorik.payouts.services.payout_accounts import refresh_all_payout_accounts


@register_periodic_task(interval=timedelta(hours=1))
def refresh_payout_queue() -> None:
    refresh_all_payout_accounts()
