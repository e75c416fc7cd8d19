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
        if len(results.users) == 1 and not (results.spaces or results.bookings):
            return redirect("staff:user", results.users[0].id)
        return self.render_to_response(self.get_context_data(query=query, results=results))
