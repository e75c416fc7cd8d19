from django import forms
from django.utils.translation import gettext_lazy as _

from dvorik.staff.forms.base import ConsoleForm
from dvorik.staff.forms.disputes import parse_kopecks


class PayoutForm(ConsoleForm):
    amount = forms.CharField(
        label=_("Amount transferred, ₽"),
        max_length=30,
        widget=forms.TextInput({"inputmode": "decimal", "autocomplete": "off"}),
    )
    transfer_reference = forms.CharField(
        label=_("Payment order number"),
        help_text=_("The owner sees it."),
        max_length=40,
        widget=forms.TextInput({"autocomplete": "off"}),
    )
    sequence_number = forms.IntegerField(widget=forms.HiddenInput)

    def clean_amount(self) -> int:
        amount = parse_kopecks(self.cleaned_data["amount"])
        if not amount:
            raise forms.ValidationError(_("Enter an amount such as 300 or 149.50."))
        return amount
