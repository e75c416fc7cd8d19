from typing import cast

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


def get_client_address(request: HttpRequest) -> str:
    """Return the caller's IP address, trusting X-Forwarded-For for `NUM_PROXIES` hops only."""
    return BaseThrottle().get_ident(cast(Request, request))
