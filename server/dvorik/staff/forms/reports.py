from django.utils import translation
from django.utils.translation import gettext_lazy as _

from dvorik.staff.forms.base import ConsoleForm, MultilineField

DEFAULT_REASON = _("We confirmed a report about this listing.")


class HidingForm(ConsoleForm):
    """Only the owner of a space is shown a reason, so the field is rendered for spaces only."""

    reason = MultilineField(
        label=_("Reason"), help_text=_("Optional. The owner sees it."), required=False
    )

    def build_reason(self, *, language: str | None) -> str:
        with translation.override(language):
            return str(self.cleaned_data["reason"] or DEFAULT_REASON)
