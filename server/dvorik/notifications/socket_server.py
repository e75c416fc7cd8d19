"""The Socket.IO server of this process. Apps add handlers to it in their `sockets` module."""

from collections.abc import Callable
from typing import Any, ParamSpec, TypeVar
from uuid import UUID

import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import close_old_connections

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def is_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
    # React Native sends the server's own address as the origin.
    host = environ.get("HTTP_HOST")
    return origin in (f"http://{host}", f"https://{host}", *settings.SOCKET_ALLOWED_ORIGINS)


socket_server = socketio.AsyncServer(
    async_mode="asgi",
    transports=["websocket"],
    cors_allowed_origins=is_origin_allowed,
    max_http_buffer_size=settings.DEFAULT_BODY_SIZE_LIMIT,
)


def get_user_room(user_id: UUID | str) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: UUID | str) -> str:
    return f"session:{session_id}"


async def run_in_database_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call `function`, which uses the ORM, and return its connection to the pool afterwards."""

    def call_function() -> Result:
        try:
            return function(*args, **kwargs)
        finally:
            close_old_connections()

    return await sync_to_async(call_function, thread_sensitive=False)()


async def disconnect_sockets(*, room: str | None) -> None:
    """Disconnect this process's sockets in `room`, or all of them if `room` is None."""
    for socket_id, _transport_id in list(socket_server.manager.get_participants("/", room)):
        await socket_server.disconnect(socket_id)
