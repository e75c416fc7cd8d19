"""Django's 404 and 500 handlers. A browser gets a page, and any other client the API's JSON."""

from django.http import HttpRequest, HttpResponse

from dvorik.common.exception_handler import render_not_found, render_server_error
from dvorik.public_pages.views import render_page


def is_html_preferred(request: HttpRequest) -> bool:
    return request.get_preferred_type(["application/json", "text/html"]) == "text/html"


def handle_not_found(request: HttpRequest, exception: Exception) -> HttpResponse:
    if is_html_preferred(request):
        return render_page(request, "not_found.html", status=404)
    return render_not_found(request, exception)


def handle_server_error(request: HttpRequest) -> HttpResponse:
    if is_html_preferred(request):
        return render_page(request, "server_error.html", status=500)
    return render_server_error(request)
