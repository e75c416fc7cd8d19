from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils import translation


def get_page_language(request: HttpRequest) -> str:
    """Return the `lang` parameter, which the app sets, and otherwise the browser's language."""
    language = request.GET.get("lang", "")
    return language if language in dict(settings.LANGUAGES) else translation.get_language()


def render_page(
    request: HttpRequest,
    template_name: str,
    *,
    page_context: dict[str, Any] | None = None,
    status: int = 200,
) -> HttpResponse:
    language = get_page_language(request)
    context = {
        "language": language,
        "languages": settings.LANGUAGES,
        "operator_name": settings.OPERATOR_NAME,
        "operator_contact": settings.OPERATOR_CONTACT,
        **(page_context or {}),
    }
    with translation.override(language):
        response = render(
            request,
            f"public_pages/{template_name.format(language=language)}",
            context,
            status=status,
        )
    response["Content-Language"] = language
    response["Content-Security-Policy"] = "default-src 'self'"
    return response
