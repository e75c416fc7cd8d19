from collections.abc import Callable
from typing import Any

from django.http import HttpRequest, HttpResponseBase, HttpResponseForbidden
from unfold.sites import UnfoldAdminSite

View = Callable[..., HttpResponseBase]

# No model is registered. Every page is a view in urls.py, and every write calls a service.
site = UnfoldAdminSite(name="staff")


def require_moderator(view: View) -> View:
    """Redirect other callers to sign-in. htmx gets 403, or it would swap the sign-in page in."""
    admin_view: View = site.admin_view(view)

    def dispatch_request(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        if "HX-Request" in request.headers and not site.has_permission(request):
            return HttpResponseForbidden()
        return admin_view(request, **kwargs)

    return dispatch_request
