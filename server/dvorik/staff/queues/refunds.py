from django.db.models import QuerySet
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

from dvorik.common.money import format_money
from dvorik.payments.models import Refund
from dvorik.staff.labels import Label, get_label
from dvorik.staff.queues.base import Queue, QueueRow
from dvorik.staff.selectors.bookings import get_failed_refunds


class FailedRefundQueue(Queue[Refund]):
    """Also lists the moderator's own bookings: the worker retries a refund without a decision."""

    slug = "refunds"
    icon = "currency_exchange"
    title = _("Failed refunds")
    description = _("The payment provider has not confirmed these. Retries continue.")

    def get_items(self) -> QuerySet[Refund]:
        return get_failed_refunds().select_related("payment__booking__driver")

    def build_row(self, item: Refund) -> QueueRow:
        return QueueRow(
            url=reverse("staff:booking", args=[item.payment.booking_id]),
            title=format_money(item.amount),
            detail=get_label(item.reason, "refund_reason"),
            user=item.payment.booking.driver,
            waiting_since=item.created_at,
            labels=[Label(_("Attempts: %(count)s") % {"count": item.attempt_count}, "error")],
        )
