from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.payouts import selectors
from dvorik.payouts.services.payouts import record_payout
from dvorik.staff.forms.payouts import PayoutForm
from dvorik.staff.models import AuditAction
from dvorik.staff.pagination import get_page
from dvorik.staff.queues.payouts import PayoutQueue
from dvorik.staff.views.base import ActionPage


class PayoutsPage(ActionPage[User]):
    """Stays open after a payout, so that the moderator sees it in the history."""

    template_name = "staff/pages/payouts.html"
    form_classes = {AuditAction.RECORD_PAYOUT: PayoutForm}

    def get_queryset(self) -> QuerySet[User]:
        return User.objects.all()

    def get_affected_user_id(self) -> UUID:
        return self.target.id

    def get_page_context(self) -> dict[str, Any]:
        owner_id = self.target.id
        # Read before the balance: a payout between the two reads then outdates the form.
        sequence_number = selectors.get_next_sequence_number(owner_id=owner_id)
        account = selectors.find_payout_account(owner_id=owner_id)
        queue = PayoutQueue(self.moderator)
        if account and account.due_since:
            next_url = queue.get_next_url(account)
        else:
            first_row = queue.get_first_row()
            next_url = first_row.url if first_row else queue.get_url()
        return {
            "owner": self.target,
            "payout_account": account,
            "sequence_number": sequence_number,
            "balance": selectors.get_balance(owner_id=owner_id, now=timezone.now()),
            "page": get_page(self.request, selectors.get_payouts(owner_id=owner_id)),
            "current_queue": queue,
            "next_url": next_url,
        }

    def record_payout(self, form: PayoutForm) -> None:
        record_payout(moderator=self.moderator, owner_id=self.target.id, **form.cleaned_data)
