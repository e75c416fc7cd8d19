from typing import Protocol, TypedDict
from uuid import UUID

from dvorik.common.errors import DomainError
from dvorik.common.providers import prepare_provider_call


class PushPayload(TypedDict):
    # A push can be sent twice. Providers collapse duplicates that share this ID.
    id: str
    title: str
    body: str
    link: str


class PushUnavailableError(DomainError):
    code = "push_unavailable"
    http_status = 503


class PushGateway(Protocol):
    """Both methods raise `PushUnavailableError` if the provider fails or times out."""

    def register(self, *, token: str) -> None:
        """Announce a device's APNs or FCM `token` to the provider."""

    def send(self, *, user_id: UUID, payload: PushPayload) -> None:
        """Send `payload` to the devices that `list_push_tokens()` returns for `user_id` now."""


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = prepare_provider_call("PUSH_GATEWAY")
    return gateway
