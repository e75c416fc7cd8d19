from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.payouts import selectors
from dvorik.payouts.models import PayoutAccount
from dvorik.payouts.services.payouts import record_payout
from dvorik.staff.forms.payouts import PayoutForm
from dvorik.staff.models import AuditAction
from dvorik.staff.pagination import get_page
from dvorik.staff.queues.payouts import PayoutQueue
from dvorik.staff.views.base import QueueItemPage


class PayoutsPage(QueueItemPage[User]):
    template_name = "staff/pages/payouts.html"
    queue_class = PayoutQueue
    form_classes = {AuditAction.RECORD_PAYOUT: PayoutForm}

    def get_queryset(self) -> QuerySet[User]:
        return User.objects.all()

    def get_affected_user_id(self) -> UUID:
        return self.target.id

    def find_queue_item(self) -> PayoutAccount | None:
        return self.queue_class(self.moderator).get_items().filter(owner=self.target).first()

    def get_page_context(self) -> dict[str, Any]:
        owner_id = self.target.id
        # Read before the balance: a payout between the two reads then outdates the form.
        sequence_number = selectors.get_next_sequence_number(owner_id=owner_id)
        return {
            "owner": self.target,
            "payout_account": selectors.find_payout_account(owner_id=owner_id),
            "sequence_number": sequence_number,
            "balance": selectors.get_balance(owner_id=owner_id, now=timezone.now()),
            "page": get_page(self.request, selectors.get_payouts(owner_id=owner_id)),
        }

    def record_payout(self, form: PayoutForm) -> None:
        record_payout(moderator=self.moderator, owner_id=self.target.id, **form.cleaned_data)
