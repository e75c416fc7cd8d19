from django import forms
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.models import User, UserRole
from dvorik.staff.forms.base import ConsoleForm
from dvorik.staff.models import AuditAction


class SearchForm(ConsoleForm):
    q = forms.CharField(max_length=100)


class AuditFilterForm(ConsoleForm):
    """The field names are those of `AuditEntry`."""

    moderator = forms.ModelChoiceField(
        User.objects.filter(role=UserRole.MODERATOR).order_by("name"),
        label=_("Moderator"),
        empty_label=_("Everyone"),
        required=False,
    )
    action = forms.ChoiceField(
        label=_("Action"), choices=[("", _("All actions")), *AuditAction.choices], required=False
    )
    affected_user_id = forms.UUIDField(required=False, widget=forms.HiddenInput)
