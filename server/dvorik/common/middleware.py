from collections.abc import Callable

from django.http import HttpRequest, HttpResponseBase
from django.template.response import SimpleTemplateResponse
from django.urls import Resolver404, ResolverMatch, resolve
from rest_framework.views import APIView

MAP_FILES_PATH_PREFIX = "/map/"


def resolve_api_view(path: str) -> ResolverMatch | None:
    """Return the match of `path` when it is a REST endpoint or a map file, and None otherwise."""
    try:
        match = resolve(path)
    except Resolver404:
        return None
    is_rest_endpoint = issubclass(getattr(match.func, "view_class", object), APIView)
    return match if is_rest_endpoint or path.startswith(MAP_FILES_PATH_PREFIX) else None


class ApiDispatchMiddleware:
    """Calls API views directly, so that the middleware listed after it runs for pages only.

    The API authenticates by bearer token and uses no cookie, session or CSRF token. This class is
    synchronous on purpose: under ASGI, an API request then switches threads once, instead of twice
    for each middleware.
    """

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponseBase]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponseBase:
        match = resolve_api_view(request.path_info)
        if match is None:
            return self.get_response(request)
        request.resolver_match = match
        response: HttpResponseBase = match.func(request, *match.args, **match.kwargs)
        # The phone's HTTP cache is on disk and outlasts a sign-out, so it would keep access
        # instructions, messages and earnings. A cacheable view sets its own header.
        response.setdefault("Cache-Control", "no-store")
        return response.render() if isinstance(response, SimpleTemplateResponse) else response
