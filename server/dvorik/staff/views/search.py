from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from dvorik.staff.forms.filters import SearchForm
from dvorik.staff.selectors.search import search_records
from dvorik.staff.views.base import ConsolePage


class SearchPage(ConsolePage):
    template_name = "staff/pages/search.html"

    def get(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        form = SearchForm(request.GET)
        if not form.is_valid():
            return self.render_to_response(self.get_context_data())
        query = form.cleaned_data["q"]
        results = search_records(query=query)
        matches = [*results.users, *results.spaces, *results.bookings]
        if len(matches) == 1:
            return redirect(f"staff:{matches[0]._meta.model_name}", matches[0].id)
        return self.render_to_response(self.get_context_data(query=query, results=results))
