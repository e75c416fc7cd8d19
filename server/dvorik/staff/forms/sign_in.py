from typing import Any

from django import forms
from django.utils.translation import gettext_lazy as _

from dvorik.accounts.phones import normalize_phone
from dvorik.accounts.services.codes import CODE_LENGTH
from dvorik.staff.forms.base import ConsoleForm
from dvorik.staff.password_validation import MAX_PASSWORD_LENGTH


class CredentialsForm(ConsoleForm):
    phone = forms.CharField(
        label=_("Phone number"),
        max_length=40,
        widget=forms.TelInput({"autocomplete": "username"}),
    )
    password = forms.CharField(
        label=_("Password"),
        max_length=MAX_PASSWORD_LENGTH,
        strip=False,
        widget=forms.PasswordInput({"autocomplete": "current-password"}),
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        is_password_refused = self.is_bound and "phone" not in self.errors
        self.fields["password" if is_password_refused else "phone"].widget.attrs["autofocus"] = True

    def clean_phone(self) -> str:
        try:
            return normalize_phone(self.cleaned_data["phone"])
        except ValueError as error:
            raise forms.ValidationError(_("This is not a valid phone number.")) from error


class CodeForm(ConsoleForm):
    code = forms.CharField(
        label=_("Code from the SMS"),
        max_length=20,
        widget=forms.TextInput(
            {"autocomplete": "one-time-code", "inputmode": "numeric", "autofocus": True}
        ),
    )

    def clean_code(self) -> str:
        code = "".join(filter(str.isdecimal, self.cleaned_data["code"]))
        if len(code) != CODE_LENGTH:
            raise forms.ValidationError(_("The code has 6 digits."))
        return code
