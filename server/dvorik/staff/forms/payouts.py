from django import forms
from django.utils.translation import gettext_lazy as _

from dvorik.staff.forms.amounts import AmountField, require_kopecks
from dvorik.staff.forms.base import ConsoleForm


class PayoutForm(ConsoleForm):
    amount = AmountField(label=_("Amount transferred, ₽"))
    transfer_reference = forms.CharField(
        label=_("Payment order number"),
        help_text=_("The owner sees it."),
        max_length=40,
        widget=forms.TextInput({"autocomplete": "off"}),
    )
    sequence_number = forms.IntegerField(widget=forms.HiddenInput)

    def clean_amount(self) -> int:
        return require_kopecks(self.cleaned_data["amount"])
