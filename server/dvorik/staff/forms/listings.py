from typing import TYPE_CHECKING, Any

from django import forms
from django.utils import translation
from django.utils.translation import gettext_lazy as _

from dvorik.staff.forms.base import ConsoleForm, MultilineField

if TYPE_CHECKING:
    from django_stubs_ext import StrOrPromise

REASON_TEMPLATES: dict[str, "StrOrPromise"] = {
    "unreadable_document": _("The document is unreadable or incomplete."),
    "unrelated_document": _("The document doesn't prove your right to this space."),
    "wrong_location": _("The address and the pin don't match."),
    "unclear_photos": _("The photos don't show the space clearly."),
    "contact_details": _("Remove contact details from the text and photos."),
    "offensive_content": _("The text or photos are offensive or misleading."),
}


def build_template_field(*keys: str) -> forms.MultipleChoiceField:
    return forms.MultipleChoiceField(
        label=_("Common reasons"),
        choices=[(key, REASON_TEMPLATES[key]) for key in keys],
        required=False,
        widget=forms.CheckboxSelectMultiple,
    )


class RejectionForm(ConsoleForm):
    templates = build_template_field(*REASON_TEMPLATES)
    comment = MultilineField(label=_("Your own words"), required=False)

    def clean(self) -> dict[str, Any]:
        if not (self.errors or self.cleaned_data["templates"] or self.cleaned_data["comment"]):
            self.add_error("comment", _("Choose a reason or write your own."))
        return self.cleaned_data

    def build_reason(self, *, language: str) -> str:
        """Return the chosen templates in `language`, followed by the comment as it was typed."""
        with translation.override(language):
            sentences = [str(REASON_TEMPLATES[key]) for key in self.cleaned_data["templates"]]
        return " ".join([*sentences, self.cleaned_data["comment"]]).strip()


class RevisionRejectionForm(RejectionForm):
    templates = build_template_field("unreadable_document", "unrelated_document", "wrong_location")


class ContentRejectionForm(RejectionForm):
    templates = build_template_field("unclear_photos", "contact_details", "offensive_content")


class ListingVersionForm(ConsoleForm):
    """The template renders `version` from the space, so that it always names what is shown."""

    version = forms.IntegerField(widget=forms.HiddenInput)


class ListingRejectionForm(ListingVersionForm, RejectionForm):
    pass
