from datetime import timedelta

from dvorik.common.jobs import register_periodic_task
from dvorik.uploads.services import delete_unattached_uploads


@register_periodic_task(interval=timedelta(hours=6))
def delete_expired_uploads() -> None:
    delete_unattached_uploads()
