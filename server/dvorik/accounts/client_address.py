from django.http import HttpRequest


def get_client_address(request: HttpRequest) -> str:
    """Return the caller's IP address. uvicorn applies X-Forwarded-For from FORWARDED_ALLOW_IPS."""
    return str(request.META["REMOTE_ADDR"])
