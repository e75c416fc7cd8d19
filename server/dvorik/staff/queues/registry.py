from typing import Any

from dvorik.staff.queues.base import Queue
from dvorik.staff.queues.disputes import DisputeQueue
from dvorik.staff.queues.listings import ContentChangeQueue, ListingQueue, RevisionQueue
from dvorik.staff.queues.payouts import PayoutQueue
from dvorik.staff.queues.refunds import FailedRefundQueue
from dvorik.staff.queues.reports import ReportQueue
from dvorik.staff.queues.support import SupportQueue

# In the order of the sidebar and the dashboard.
QUEUE_CLASSES: list[type[Queue[Any]]] = [
    DisputeQueue,
    SupportQueue,
    ReportQueue,
    ListingQueue,
    RevisionQueue,
    ContentChangeQueue,
    FailedRefundQueue,
    PayoutQueue,
]
