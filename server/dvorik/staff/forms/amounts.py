import re
from decimal import Decimal
from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

SPACING_AND_CURRENCY_PATTERN = re.compile(r"\s|₽|р(уб)?\.?$", re.IGNORECASE)
THOUSANDS_COMMA_PATTERN = re.compile(r"(?<!^0),(?=\d{3}\b)")
RUBLES_PATTERN = re.compile(r"[0-9]{1,12}(\.[0-9]{1,2})?")


def parse_kopecks(text: str) -> int | None:
    """Parse rubles as typed (`19,99`, `19.99`, `1 200 ₽`, `1,200`), or return None."""
    number = THOUSANDS_COMMA_PATTERN.sub("", SPACING_AND_CURRENCY_PATTERN.sub("", text))
    number = number.replace(",", ".")
    return int(Decimal(number) * 100) if RUBLES_PATTERN.fullmatch(number) else None


class AmountField(forms.CharField):
    """Holds rubles as typed. `require_kopecks()` converts its value."""

    def __init__(self, **kwargs: Any) -> None:
        widget = forms.TextInput({"inputmode": "decimal", "autocomplete": "off"})
        super().__init__(max_length=30, widget=widget, **kwargs)


def require_kopecks(text: str) -> int:
    amount = parse_kopecks(text)
    if not amount:
        raise forms.ValidationError(_("Enter an amount such as 300 or 149.50."))
    return amount
