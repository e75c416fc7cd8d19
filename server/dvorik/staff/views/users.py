from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404, HttpResponse
from django.shortcuts import redirect
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import User
from dvorik.chat.services.threads import open_support_thread
from dvorik.staff.forms.base import ConsoleForm
from dvorik.staff.models import AuditAction
from dvorik.staff.pagination import get_page
from dvorik.staff.selectors.bookings import get_bookings
from dvorik.staff.selectors.users import get_user_history, get_user_spaces
from dvorik.staff.views.base import ActionPage
from dvorik.workflows.services.suspension import lift_suspension, suspend_user

TAB_TITLES = {
    "driver": _("Bookings as driver"),
    "owner": _("Bookings as owner"),
    "spaces": _("Spaces"),
}


class UserPage(ActionPage[User]):
    template_name = "staff/pages/user.html"
    form_classes = {
        AuditAction.OPEN_SUPPORT_THREAD: ConsoleForm,
        AuditAction.SUSPEND_USER: ConsoleForm,
        AuditAction.LIFT_SUSPENSION: ConsoleForm,
    }

    def get_queryset(self) -> QuerySet[User]:
        return User.objects.all()

    def get_affected_user_id(self) -> UUID:
        return self.target.id

    def get_page_context(self) -> dict[str, Any]:
        account = self.target
        rows_by_tab: dict[str, QuerySet[Any]] = {
            "driver": get_bookings().filter(driver=account),
            "owner": get_bookings().filter(owner=account),
            "spaces": get_user_spaces(user=account),
        }
        filled_tabs = (tab for tab, rows in rows_by_tab.items() if rows.exists())
        tab = self.request.GET.get("tab") or next(filled_tabs, "driver")
        if tab not in rows_by_tab:
            raise Http404("tab is not one of the page's tabs")
        return {
            "account": account,
            "history": get_user_history(user=account),
            "tab_titles": TAB_TITLES,
            "current_tab": tab,
            "page": get_page(self.request, rows_by_tab[tab]),
        }

    def respond_to_action(self, action: AuditAction) -> HttpResponse:
        if action == AuditAction.OPEN_SUPPORT_THREAD:
            return redirect("staff:thread", self.support_thread.id)
        return super().respond_to_action(action)

    def open_support_thread(self, form: ConsoleForm) -> None:
        self.support_thread = open_support_thread(user=self.target)

    def suspend_user(self, form: ConsoleForm) -> None:
        suspend_user(moderator=self.moderator, user_id=self.target.id)

    def lift_suspension(self, form: ConsoleForm) -> None:
        lift_suspension(moderator=self.moderator, user_id=self.target.id)
