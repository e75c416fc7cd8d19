from typing import Any

from django.http import Http404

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
        return {"form": form, "page": get_page(self.request, get_audit_entries().filter(**filters))}
