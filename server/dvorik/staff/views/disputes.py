from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from dvorik.disputes.models import Dispute
from dvorik.disputes.services import reject_dispute, resolve_dispute
from dvorik.staff.forms.disputes import DisputeRejectionForm, ResolutionForm
from dvorik.staff.models import AuditAction
from dvorik.staff.queues.disputes import DisputeQueue
from dvorik.staff.selectors.bookings import get_bookings, get_payments, is_booking_party
from dvorik.staff.selectors.threads import get_conversation, get_staff_threads
from dvorik.staff.views.base import QueueItemPage


class DisputePage(QueueItemPage[Dispute]):
    template_name = "staff/pages/dispute.html"
    queue_class = DisputeQueue
    form_classes = {
        AuditAction.RESOLVE_DISPUTE: ResolutionForm,
        AuditAction.REJECT_DISPUTE: DisputeRejectionForm,
    }

    def get_queryset(self) -> QuerySet[Dispute]:
        return Dispute.objects.select_related("opened_by", "refund")

    def get_affected_user_id(self) -> UUID:
        return self.target.opened_by_id

    def get_page_context(self) -> dict[str, Any]:
        dispute = self.target
        booking = get_bookings().get(id=dispute.booking_id)
        threads = get_staff_threads(moderator=self.moderator).filter(dispute_id=dispute.id)
        driver_first = sorted(threads, key=lambda thread: thread.user_id != booking.driver_id)
        return {
            "dispute": dispute,
            "photos": [photo.upload for photo in dispute.photos.select_related("upload")],
            "booking": booking,
            "payments": get_payments(booking=booking),
            "refundable_amount": booking.payment.get_refundable_amount() if booking.payment else 0,
            "conversations": [get_conversation(thread=thread) for thread in driver_first],
            "is_involved": is_booking_party(user=self.moderator, booking=booking),
        }

    def resolve_dispute(self, form: ResolutionForm) -> None:
        resolve_dispute(
            moderator=self.moderator,
            dispute_id=self.target.id,
            resolution=form.cleaned_data["resolution"],
            refund_amount=form.cleaned_data["amount"],
        )

    def reject_dispute(self, form: DisputeRejectionForm) -> None:
        reject_dispute(moderator=self.moderator, dispute_id=self.target.id, **form.cleaned_data)
