from django.db.models import Exists, OuterRef, Q, QuerySet
from django.urls import reverse
from django.utils.translation import gettext_lazy as _

from dvorik.chat.models import Thread
from dvorik.disputes.models import Dispute, DisputeStatus
from dvorik.staff.labels import Label, get_label
from dvorik.staff.queues.base import Queue, QueueRow


class DisputeQueue(Queue[Dispute]):
    slug = "disputes"
    icon = "balance"
    title = _("Disputes")
    description = _("Drivers who can't park right now come first.")

    def get_items(self) -> QuerySet[Dispute]:
        unanswered_threads = Thread.objects.filter(
            dispute_id=OuterRef("id"), is_awaiting_staff=True
        )
        return (
            Dispute.objects.filter(status=DisputeStatus.OPEN)
            .exclude(booking__driver=self.moderator)
            .exclude(booking__owner=self.moderator)
            .select_related("booking", "opened_by")
            .annotate(is_unanswered=Exists(unanswered_threads))
        )

    def get_ordered_items(self) -> QuerySet[Dispute]:
        return self.get_items().order_by("-is_urgent", "created_at", "id")

    def build_later_condition(self, item: Dispute) -> Q:
        is_later = super().build_later_condition(item)
        return Q(is_urgent=False) | is_later if item.is_urgent else Q(is_urgent=False) & is_later

    def get_url_after_decision(self, item: Dispute) -> str:
        urgent_dispute = self.get_ordered_items().filter(is_urgent=True).first()
        if urgent_dispute:
            return self.build_row(urgent_dispute).url
        return super().get_url_after_decision(item)

    def build_row(self, item: Dispute) -> QueueRow:
        labels = []
        if item.is_urgent:
            labels.append(Label(_("Urgent"), "error"))
        if item.is_unanswered:  # type: ignore[attr-defined]
            labels.append(Label(_("New message"), "primary"))
        return QueueRow(
            url=reverse("staff:dispute", args=[item.id]),
            title=get_label(item.reason, "dispute_reason"),
            detail=item.booking.address,
            user=item.opened_by,
            waiting_since=item.created_at,
            labels=labels,
        )
