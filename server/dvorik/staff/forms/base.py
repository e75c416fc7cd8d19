from typing import Any

from django import forms

MAX_REASON_LENGTH = 500


class ConsoleForm(forms.Form):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.label_suffix = ""


class MultilineField(forms.CharField):
    def __init__(self, *, max_length: int = MAX_REASON_LENGTH, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, widget=forms.Textarea({"rows": 3}), **kwargs)

    def to_python(self, value: Any) -> str:
        # A browser counts a line break as one character for `maxlength` and submits it as CRLF.
        return (super().to_python(value) or "").replace("\r\n", "\n")
