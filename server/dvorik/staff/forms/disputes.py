from django import forms
from django.db.models import TextChoices
from django.utils.translation import gettext_lazy as _

from dvorik.common.money import format_money
from dvorik.staff.forms.amounts import AmountField, require_kopecks
from dvorik.staff.forms.base import ConsoleForm, MultilineField


class RefundChoice(TextChoices):
    NONE = "none", _("No refund")
    PARTIAL = "partial", _("Partial refund")
    FULL = "full", _("Full refund")


class DisputeRejectionForm(ConsoleForm):
    resolution = MultilineField(
        label=_("Explanation"), help_text=_("The driver and the owner see it.")
    )


class ResolutionForm(DisputeRejectionForm):
    refund = forms.ChoiceField(
        label=_("Refund to the driver"), choices=RefundChoice, widget=forms.RadioSelect
    )
    amount = AmountField(label=_("Amount, ₽"), required=False)
    # The amount that the page showed. The service checks it against the payment.
    refundable_amount = forms.IntegerField(min_value=0, widget=forms.HiddenInput)

    # `clean_amount()` reads the fields that precede it.
    field_order = ["refundable_amount", "refund", "amount", "resolution"]

    def clean_amount(self) -> int:
        """Return the kopecks to refund, for any choice of `refund`."""
        refundable_amount: int = self.cleaned_data.get("refundable_amount", 0)
        match self.cleaned_data.get("refund"):
            case RefundChoice.FULL:
                return refundable_amount
            case RefundChoice.PARTIAL:
                return self.parse_partial_amount(refundable_amount)
            case _:
                return 0

    def parse_partial_amount(self, refundable_amount: int) -> int:
        amount = require_kopecks(self.cleaned_data["amount"])
        if amount > refundable_amount:
            message = _("At most %(amount)s can be refunded.")
            raise forms.ValidationError(message % {"amount": format_money(refundable_amount)})
        return amount
