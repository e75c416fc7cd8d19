import re
from decimal import Decimal
from typing import Any

from django import forms
from django.db.models import TextChoices
from django.utils.translation import gettext_lazy as _

from dvorik.common.money import format_money
from dvorik.staff.forms.base import ConsoleForm, MultilineField

SPACING_AND_CURRENCY_PATTERN = re.compile(r"\s|₽|р(уб)?\.?$", re.IGNORECASE)
THOUSANDS_COMMA_PATTERN = re.compile(r"(?<!^0),(?=\d{3}\b)")
RUBLES_PATTERN = re.compile(r"[0-9]{1,12}(\.[0-9]{1,2})?")


def parse_kopecks(text: str) -> int | None:
    """Parse rubles as typed (`19,99`, `19.99`, `1 200 ₽`, `1,200`), or return None."""
    number = THOUSANDS_COMMA_PATTERN.sub("", SPACING_AND_CURRENCY_PATTERN.sub("", text))
    number = number.replace(",", ".")
    return int(Decimal(number) * 100) if RUBLES_PATTERN.fullmatch(number) else None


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
    amount = forms.CharField(
        label=_("Amount, ₽"),
        max_length=30,
        required=False,
        widget=forms.TextInput({"inputmode": "decimal", "autocomplete": "off"}),
    )
    # The amount that the page showed. The service checks it against the payment.
    refundable_amount = forms.IntegerField(min_value=0, widget=forms.HiddenInput)

    field_order = ["refund", "amount", "resolution"]

    def clean(self) -> dict[str, Any]:
        """Add `refund_amount`, in kopecks."""
        refundable_amount = self.cleaned_data.get("refundable_amount", 0)
        match self.cleaned_data.get("refund"):
            case RefundChoice.FULL:
                refund_amount = refundable_amount
            case RefundChoice.PARTIAL:
                refund_amount = self.parse_partial_amount(refundable_amount)
            case _:
                refund_amount = 0
        return {**self.cleaned_data, "refund_amount": refund_amount}

    def parse_partial_amount(self, refundable_amount: int) -> int:
        amount = parse_kopecks(self.cleaned_data.get("amount", ""))
        if not amount:
            raise forms.ValidationError({"amount": _("Enter an amount such as 300 or 149.50.")})
        if amount > refundable_amount:
            message = _("At most %(amount)s can be refunded.")
            raise forms.ValidationError(
                {"amount": message % {"amount": format_money(refundable_amount)}}
            )
        return amount
