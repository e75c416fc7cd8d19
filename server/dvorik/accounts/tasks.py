from datetime import timedelta

from dvorik.accounts.services.codes import delete_expired_codes
from dvorik.accounts.services.sessions import (
    delete_expired_registration_bans,
    delete_expired_sessions,
)
from dvorik.common.jobs import register_periodic_task


@register_periodic_task(interval=timedelta(hours=1))
def delete_expired_sign_in_records() -> None:
    delete_expired_codes()
    delete_expired_sessions()
    delete_expired_registration_bans()
