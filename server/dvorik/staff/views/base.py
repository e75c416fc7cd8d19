from typing import Any, Generic, TypeVar, cast
from uuid import UUID

from django import forms
from django.contrib import messages
from django.core.exceptions import BadRequest
from django.db import transaction
from django.db.models import QuerySet
from django.http import Http404, HttpRequest, HttpResponse, HttpResponseBase
from django.shortcuts import get_object_or_404, redirect, render
from django.utils.html import format_html
from django.utils.translation import gettext as _
from django.views.generic import TemplateView

from dvorik.accounts.models import User
from dvorik.common.errors import DomainError, RateLimitedError
from dvorik.common.models import BaseModel
from dvorik.common.write_limit import consume_write_limit
from dvorik.staff.errors import describe_error
from dvorik.staff.formatting import render_link
from dvorik.staff.models import AuditAction
from dvorik.staff.queues.base import Queue
from dvorik.staff.queues.registry import QUEUE_CLASSES
from dvorik.staff.services.audit import record_action
from dvorik.staff.site import site

TargetT = TypeVar("TargetT", bound=BaseModel)


class ConsolePage(TemplateView):
    """A page inside the console's navigation. urls.py restricts it to moderators."""

    @property
    def moderator(self) -> User:
        return cast(User, self.request.user)

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            if request.method == "POST":
                consume_write_limit(user_id=self.moderator.id)
            return super().dispatch(request, *args, **kwargs)
        except RateLimitedError as error:
            context = {**self.get_layout_context(), "refusal": describe_error(error)}
            return render(request, "staff/pages/rate_limited.html", context, status=429)
        except Http404:
            context = self.get_layout_context()
            return render(request, "staff/pages/not_found.html", context, status=404)

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        page_context = self.get_page_context()
        return super().get_context_data(**self.get_layout_context(), **page_context, **kwargs)

    def get_layout_context(self) -> dict[str, Any]:
        queues = [queue_class(self.moderator) for queue_class in QUEUE_CLASSES]
        queue_sizes = [(queue, queue.count_items()) for queue in queues]
        return {**site.each_context(self.request), "queue_sizes": queue_sizes}

    def get_page_context(self) -> dict[str, Any]:
        return {}


class NotFoundPage(ConsolePage):
    def get_page_context(self) -> dict[str, Any]:
        raise Http404("No console page has this path")


class ActionPage(ConsolePage, Generic[TargetT]):
    """Shows one row and performs the actions in `form_classes` on it.

    The POST parameter `action` names the method to call with the validated form. The method and
    its audit entry share one transaction. A refusal shows the page again with the typed input.
    """

    form_classes: dict[AuditAction, type[forms.Form]]
    target: TargetT

    def get_queryset(self) -> QuerySet[TargetT]:
        raise NotImplementedError

    def get_affected_user_id(self) -> UUID | None:
        raise NotImplementedError

    def respond_to_action(self, action: AuditAction) -> HttpResponse:
        messages.success(self.request, action.label)
        return redirect(self.request.get_full_path())

    def load_target(self) -> None:
        self.target = get_object_or_404(self.get_queryset(), id=self.kwargs["target_id"])

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        return self.render_page(submitted_forms={})

    def post(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        if request.POST.get("action") not in self.form_classes:
            raise BadRequest("action is not one of this page's actions")
        action = AuditAction(request.POST["action"])
        form = self.form_classes[action](request.POST, auto_id=f"{action}_%s")
        if form.is_valid():
            try:
                self.perform_action(action, form)
            except DomainError as error:
                messages.error(request, describe_error(error))
            else:
                return self.respond_to_action(action)
        return self.render_page(submitted_forms={action: form})

    @transaction.atomic
    def perform_action(self, action: AuditAction, form: forms.Form) -> None:
        self.load_target()
        getattr(self, action)(form)
        record_action(
            moderator=self.moderator,
            action=action,
            target=self.target,
            affected_user_id=self.get_affected_user_id(),
        )

    def render_page(self, *, submitted_forms: dict[AuditAction, forms.Form]) -> HttpResponse:
        self.load_target()
        empty_forms = {
            action: form_class(auto_id=f"{action}_%s")
            for action, form_class in self.form_classes.items()
        }
        return self.render_to_response(self.get_context_data(forms=empty_forms | submitted_forms))


class QueueItemPage(ActionPage[TargetT]):
    """An `ActionPage` whose actions lead on to the next item of `queue_class`."""

    queue_class: type[Queue[Any]]
    # The actions that are no decision, so the page stays open after them.
    in_place_actions: tuple[AuditAction, ...] = ()

    def find_queue_item(self) -> BaseModel | None:
        """Return the row that stands for the target in the queue, or None outside the queue."""
        return self.target

    def load_target(self) -> None:
        super().load_target()
        self.queue_item = self.find_queue_item()

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        context = super().get_context_data(**kwargs)
        if self.queue_item:
            queue = self.queue_class(self.moderator)
            context.update(current_queue=queue, position=queue.get_position(self.queue_item))
        return context

    def respond_to_action(self, action: AuditAction) -> HttpResponse:
        if self.queue_item is None or action in self.in_place_actions:
            return super().respond_to_action(action)
        link = render_link(self.request.path, _("Open that item again"))
        messages.success(self.request, format_html("{}. {}", action.label, link))
        return redirect(self.queue_class(self.moderator).get_url_after_decision(self.queue_item))
