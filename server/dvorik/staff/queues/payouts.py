from django.db.models import QuerySet
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

from dvorik.common.money import format_money
from dvorik.payouts.models import PayoutAccount
from dvorik.staff.queues.base import Queue, QueueRow


class PayoutQueue(Queue[PayoutAccount]):
    """Reads the stored snapshot, because every console page counts the queue."""

    slug = "payouts"
    icon = "account_balance"
    title = _("Payouts")
    description = _("Owners with a balance due and a payout account. Updated every hour.")
    time_field = "due_since"

    def get_items(self) -> QuerySet[PayoutAccount]:
        due_accounts = PayoutAccount.objects.filter(due_since__isnull=False)
        return due_accounts.exclude(owner=self.moderator).select_related("owner")

    def build_row(self, item: PayoutAccount) -> QueueRow:
        return QueueRow(
            url=reverse("staff:payouts", args=[item.owner_id]),
            title=format_money(item.due_amount),
            detail=item.recipient_name,
            user=item.owner,
            waiting_since=item.due_since or item.changed_at,
        )
