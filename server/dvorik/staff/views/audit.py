from typing import Any

from django.http import Http404

from dvorik.accounts.models import User
from dvorik.staff.forms.filters import AuditFilterForm
from dvorik.staff.pagination import get_page
from dvorik.staff.selectors.users import get_audit_entries
from dvorik.staff.views.base import ConsolePage


class AuditLogPage(ConsolePage):
    template_name = "staff/pages/audit_log.html"

    def get_page_context(self) -> dict[str, Any]:
        form = AuditFilterForm(self.request.GET)
        if not form.is_valid():
            raise Http404(f"Invalid filters: {', '.join(form.errors)}")
        filters = {name: value for name, value in form.cleaned_data.items() if value}
        page = get_page(self.request, get_audit_entries().filter(**filters))
        filtered_user_id = filters.get("affected_user_id")
        user_ids = {filtered_user_id, *(entry.affected_user_id for entry in page.items)}
        users = User.objects.in_bulk(user_ids)
        return {
            "form": form,
            "page": page,
            "rows": [(entry, users.get(entry.affected_user_id)) for entry in page.items],
            "filtered_user": users.get(filtered_user_id),
        }
