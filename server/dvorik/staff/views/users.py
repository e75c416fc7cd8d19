from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.http import Http404
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import User
from dvorik.staff.pagination import get_page
from dvorik.staff.selectors.bookings import get_bookings
from dvorik.staff.selectors.users import get_user_history, get_user_spaces
from dvorik.staff.views.base import ActionPage

TAB_TITLES = {
    "driver": _("Bookings as driver"),
    "owner": _("Bookings as owner"),
    "spaces": _("Spaces"),
}


class UserPage(ActionPage[User]):
    template_name = "staff/pages/user.html"
    form_classes = {}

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
        tab = self.request.GET.get("tab", "driver")
        if tab not in rows_by_tab:
            raise Http404("tab is not one of the page's tabs")
        return {
            "account": account,
            "history": get_user_history(user=account),
            "tab_titles": TAB_TITLES,
            "current_tab": tab,
            "page": get_page(self.request, rows_by_tab[tab]),
        }
