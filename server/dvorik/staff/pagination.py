from dataclasses import dataclass
from typing import Generic, TypeVar

from django import forms
from django.db.models import Model, QuerySet
from django.http import Http404, HttpRequest

PAGE_SIZE = 25

ModelT = TypeVar("ModelT", bound=Model)


class PageNumberForm(forms.Form):
    page = forms.IntegerField(min_value=1, max_value=10_000, required=False)


@dataclass(frozen=True)
class Page(Generic[ModelT]):
    items: list[ModelT]
    number: int
    has_next: bool


def get_page(request: HttpRequest, rows: QuerySet[ModelT]) -> Page[ModelT]:
    """Return the page that `?page=` names. Django's `Paginator` would count every row."""
    form = PageNumberForm(request.GET)
    if not form.is_valid():
        raise Http404("page is not a valid page number")
    number = form.cleaned_data["page"] or 1
    offset = (number - 1) * PAGE_SIZE
    items = list(rows[offset : offset + PAGE_SIZE + 1])
    return Page(items=items[:PAGE_SIZE], number=number, has_next=len(items) > PAGE_SIZE)
