from typing import Any, cast
from uuid import UUID

from django.core.exceptions import BadRequest
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_safe

from dvorik.accounts.models import User
from dvorik.chat.models import Thread, ThreadKind
from dvorik.chat.services.messages import send_staff_message
from dvorik.staff.forms.threads import ReplyForm, SequenceForm
from dvorik.staff.models import AuditAction
from dvorik.staff.queues.support import SupportQueue
from dvorik.staff.selectors.bookings import get_bookings
from dvorik.staff.selectors.threads import (
    get_conversation,
    get_messages_after,
    get_messages_before,
    get_staff_threads,
)
from dvorik.staff.selectors.users import HISTORY_LENGTH
from dvorik.staff.services.threads import mark_thread_answered
from dvorik.staff.views.base import QueueItemPage


class ThreadPage(QueueItemPage[Thread]):
    """One support or dispute thread. The reply forms of a dispute page also post here."""

    template_name = "staff/pages/thread.html"
    queue_class = SupportQueue
    form_classes = {AuditAction.SEND_MESSAGE: ReplyForm, AuditAction.MARK_ANSWERED: SequenceForm}
    in_place_actions = (AuditAction.SEND_MESSAGE,)

    def get_queryset(self) -> QuerySet[Thread]:
        return get_staff_threads(moderator=self.moderator)

    def get_affected_user_id(self) -> UUID:
        return self.target.user_id

    def get_page_context(self) -> dict[str, Any]:
        return {
            "thread": self.target,
            "conversation": get_conversation(thread=self.target),
            "bookings": get_bookings().filter(driver=self.target.user)[:HISTORY_LENGTH],
        }

    def find_queue_item(self) -> Thread | None:
        thread = self.target
        return thread if thread.kind == ThreadKind.SUPPORT and thread.last_message_at else None

    def send_message(self, form: ReplyForm) -> None:
        send_staff_message(
            staff=self.moderator,
            thread_id=self.target.id,
            client_id=str(form.cleaned_data["client_id"]),
            text=form.cleaned_data["text"],
        )

    def mark_answered(self, form: SequenceForm) -> None:
        mark_thread_answered(thread=self.target, sequence=form.cleaned_data["sequence"])


def parse_message_request(request: HttpRequest, thread_id: UUID) -> tuple[Thread, int]:
    form = SequenceForm(request.GET)
    if not form.is_valid():
        raise BadRequest("sequence is not a valid message sequence")
    threads = get_staff_threads(moderator=cast(User, request.user))
    return get_object_or_404(threads, id=thread_id), form.cleaned_data["sequence"]


@require_safe
def render_new_messages(request: HttpRequest, thread_id: UUID) -> HttpResponse:
    """Answer an open conversation's poll. htmx swaps nothing for status 204."""
    thread, sequence = parse_message_request(request, thread_id)
    if thread.last_sequence <= sequence:
        return HttpResponse(status=204)
    context = {"thread": thread, "rows": get_messages_after(thread=thread, sequence=sequence)}
    return render(request, "staff/partials/new_messages.html", context)


@require_safe
def render_earlier_messages(request: HttpRequest, thread_id: UUID) -> HttpResponse:
    thread, sequence = parse_message_request(request, thread_id)
    context = {"thread": thread, "rows": get_messages_before(thread=thread, sequence=sequence)}
    return render(request, "staff/partials/earlier_messages.html", context)
