from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from dvorik.bookings.models import Booking, BookingActor
from dvorik.bookings.policies import calculate_cancellation_refund
from dvorik.bookings.state_table import BookingEvent, is_event_permitted
from dvorik.payments.models import Refund
from dvorik.staff.forms.base import ConsoleForm
from dvorik.staff.forms.bookings import CancellationForm
from dvorik.staff.models import AuditAction
from dvorik.staff.queues.refunds import FailedRefundQueue
from dvorik.staff.selectors.bookings import (
    get_bookings,
    get_failed_refunds,
    get_payments,
    is_booking_party,
)
from dvorik.staff.services.bookings import cancel_booking_as_staff, schedule_refund_retries
from dvorik.staff.views.base import QueueItemPage


class BookingPage(QueueItemPage[Booking]):
    template_name = "staff/pages/booking.html"
    queue_class = FailedRefundQueue
    form_classes = {
        AuditAction.CANCEL_BOOKING: CancellationForm,
        AuditAction.RETRY_REFUNDS: ConsoleForm,
    }
    in_place_actions = (AuditAction.CANCEL_BOOKING,)

    def get_queryset(self) -> QuerySet[Booking]:
        return get_bookings()

    def get_affected_user_id(self) -> UUID:
        return self.target.driver_id

    def find_queue_item(self) -> Refund | None:
        refunds = get_failed_refunds().filter(payment__booking=self.target)
        return refunds.order_by("created_at").last()

    def get_page_context(self) -> dict[str, Any]:
        booking = self.target
        return {
            "booking": booking,
            "payments": get_payments(booking=booking),
            "disputes": booking.disputes.order_by("created_at"),
            "failed_refund": self.queue_item,
            "is_involved": is_booking_party(user=self.moderator, booking=booking),
            "is_cancellable": is_event_permitted(
                status=booking.effective_status, event=BookingEvent.CANCEL_BY_STAFF
            ),
            "cancellation_refund": calculate_cancellation_refund(
                booking=booking, actor=BookingActor.STAFF, now=timezone.now()
            ),
        }

    def cancel_booking(self, form: CancellationForm) -> None:
        cancel_booking_as_staff(moderator=self.moderator, booking=self.target, **form.cleaned_data)

    def retry_refunds(self, form: ConsoleForm) -> None:
        schedule_refund_retries(moderator=self.moderator, booking=self.target)
