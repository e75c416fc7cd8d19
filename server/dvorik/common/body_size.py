import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from dvorik.common.errors import BodyTooLargeError

Scope = dict[str, Any]
Receive = Callable[[], Awaitable[Mapping[str, Any]]]
Send = Callable[[Mapping[str, Any]], Awaitable[None]]
AsgiApplication = Callable[[Scope, Receive, Send], Awaitable[None]]


class BodySizeLimitMiddleware:
    """Refuses an oversize body in front of Django, which spools it all before authentication."""

    def __init__(
        self, application: AsgiApplication, *, default_limit: int, limits_by_path: dict[str, int]
    ) -> None:
        self.application = application
        self.default_limit = default_limit
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.application(scope, receive, send)
            return

        limit = self.limits_by_path.get(scope["path"], self.default_limit)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit:
            await send_body_too_large(send, limit=limit)
            return

        received_size = 0

        # A chunked body has no Content-Length, so its bytes are counted as they arrive.
        async def receive_within_limit() -> Mapping[str, Any]:
            nonlocal received_size
            message = await receive()
            received_size += len(message.get("body", b""))
            if received_size > limit:
                await send_body_too_large(send, limit=limit)
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


async def send_body_too_large(send: Send, *, limit: int) -> None:
    error = BodyTooLargeError(f"The body exceeds limit={limit} bytes", details={"maxBytes": limit})
    headers = [(b"content-type", b"application/json"), (b"connection", b"close")]
    await send({"type": "http.response.start", "status": error.http_status, "headers": headers})
    await send({"type": "http.response.body", "body": json.dumps(error.to_json()).encode()})
