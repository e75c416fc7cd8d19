import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from io import BytesIO
from typing import Any
from uuid import UUID

from django.core.handlers.asgi import ASGIRequest
from django.db import DatabaseError
from rest_framework.exceptions import ValidationError

from dvorik.chat.models import Message
from dvorik.chat.selectors import get_message_with_recipients
from dvorik.chat.serializers import JoinSerializer, MessageInputSerializer, MessageSerializer
from dvorik.chat.services.messages import MESSAGE_CREATED_EVENT, send_message
from dvorik.chat.services.presence import join_thread, leave_threads
from dvorik.common.errors import DomainError, RateLimitedError
from dvorik.common.exception_handler import build_error_body
from dvorik.common.serializers import parse_input
from dvorik.notifications.event_listener import event_listener
from dvorik.notifications.socket_server import get_user_room, run_in_database_thread, socket_server

MAX_PENDING_EVENT_COUNT = 50


@dataclass(frozen=True)
class Caller:
    socket_id: str
    user_id: UUID
    # The handshake, from which serializers build absolute attachment URLs.
    request: ASGIRequest


ClientEventHandler = Callable[[Caller, Any], Awaitable[dict[str, Any]]]


def build_handshake_request(socket_id: str) -> ASGIRequest:
    scope = socket_server.get_environ(socket_id)["asgi.scope"]
    scheme = "https" if scope["scheme"] == "wss" else "http"
    return ASGIRequest({**scope, "method": "GET", "scheme": scheme}, BytesIO())


@asynccontextmanager
async def acquire_event_lock(session: dict[str, Any]) -> AsyncIterator[None]:
    """Keep one socket's events in order and bound their queue. Socket.IO does neither."""
    if session.setdefault("pending_event_count", 0) >= MAX_PENDING_EVENT_COUNT:
        raise RateLimitedError(
            f"The socket has {MAX_PENDING_EVENT_COUNT} unacknowledged events",
            details={"retryAfterSeconds": 1},
        )
    session["pending_event_count"] += 1
    try:
        async with session.setdefault("event_lock", asyncio.Lock()):
            yield
    finally:
        session["pending_event_count"] -= 1


def register_client_event(name: str) -> Callable[[ClientEventHandler], ClientEventHandler]:
    """Acknowledge event `name` with `{ok: true, …}`, or `{ok: false, error}` after a refusal."""

    def register(handler: ClientEventHandler) -> ClientEventHandler:
        async def acknowledge(socket_id: str, data: Any = None, *_: Any) -> dict[str, Any]:
            session = await socket_server.get_session(socket_id)
            caller = Caller(socket_id, session["user_id"], build_handshake_request(socket_id))
            try:
                async with acquire_event_lock(session):
                    return {"ok": True, **await handler(caller, data)}
            except (DomainError, ValidationError) as error:
                return {"ok": False, "error": build_error_body(error)}

        socket_server.on(name, acknowledge)
        return handler

    return register


def serialize_message(message: Message, *, request: ASGIRequest) -> dict[str, Any]:
    return MessageSerializer(message, context={"request": request}).data


@register_client_event("join")
async def handle_join(caller: Caller, thread_id: Any) -> dict[str, Any]:
    fields = parse_input(JoinSerializer, {"threadId": thread_id})
    thread = await run_in_database_thread(
        join_thread, user_id=caller.user_id, socket_id=caller.socket_id, **fields
    )
    return {"lastSequence": thread.last_sequence}


@register_client_event("leave")
async def handle_leave(caller: Caller, data: Any) -> dict[str, Any]:
    await run_in_database_thread(leave_threads, socket_id=caller.socket_id)
    return {}


@register_client_event("message:send")
async def handle_send(caller: Caller, data: Any) -> dict[str, Any]:
    fields = parse_input(MessageInputSerializer, data)
    message = await run_in_database_thread(send_message, sender_id=caller.user_id, **fields)
    return {"message": serialize_message(message, request=caller.request)}


async def handle_disconnect(socket_id: str, reason: str) -> None:
    # An error here would leave the socket half closed and end the event listener, which disconnects
    # every socket exactly when the database fails. Presence also expires by itself.
    with suppress(DatabaseError):
        await run_in_database_thread(leave_threads, socket_id=socket_id)


socket_server.on("disconnect", handle_disconnect)


def list_socket_ids(user_ids: list[UUID]) -> list[str]:
    return [
        socket_id
        for user_id in user_ids
        for socket_id, _ in socket_server.manager.get_participants("/", get_user_room(user_id))
    ]


@event_listener.register_handler(MESSAGE_CREATED_EVENT)
async def deliver_message(payload: dict[str, Any]) -> None:
    """Emit to every socket of the recipients, joined or not, so that lists and badges update."""
    if not list_socket_ids(payload["member_ids"]):
        return
    message, recipient_ids = await run_in_database_thread(
        get_message_with_recipients, message_id=payload["message_id"]
    )
    # Serialized before the first await, while each listed socket still has its handshake.
    data_by_socket_id = {
        socket_id: serialize_message(message, request=build_handshake_request(socket_id))
        for socket_id in list_socket_ids(recipient_ids)
    }
    for socket_id, data in data_by_socket_id.items():
        await socket_server.emit("message:new", data, to=socket_id)
