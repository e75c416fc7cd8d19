from django import forms
from django.utils.translation import gettext_lazy as _

from dvorik.staff.forms.base import ConsoleForm, MultilineField


class CancellationForm(ConsoleForm):
    reason = MultilineField(label=_("Reason"), help_text=_("The driver and the owner see it."))
    expected_refund = forms.IntegerField(widget=forms.HiddenInput)
