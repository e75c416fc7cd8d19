from typing import Any

from dvorik.staff.queues.base import Queue
from dvorik.staff.queues.listings import ContentChangeQueue, ListingQueue, RevisionQueue
from dvorik.staff.queues.refunds import FailedRefundQueue

# In the order of the sidebar and the dashboard.
QUEUE_CLASSES: list[type[Queue[Any]]] = [
    ListingQueue,
    RevisionQueue,
    ContentChangeQueue,
    FailedRefundQueue,
]
