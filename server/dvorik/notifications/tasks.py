from datetime import timedelta

from dvorik.common.jobs import register_periodic_task
from dvorik.notifications.services import delete_old_notifications, send_due_notifications


@register_periodic_task(interval=timedelta(seconds=30))
def deliver_notifications() -> None:
    send_due_notifications()


@register_periodic_task(interval=timedelta(hours=1))
def delete_expired_notifications() -> None:
    delete_old_notifications()
