from datetime import timedelta

from django.core.management import call_command

from dvorik.common.jobs import register_periodic_task


@register_periodic_task(interval=timedelta(hours=12))
def delete_expired_console_sessions() -> None:
    call_command("clearsessions")
