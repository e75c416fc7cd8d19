import asyncio
from typing import Any

from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from dvorik.accounts.authentication import authenticate_session_token
from dvorik.accounts.services.sessions import SESSION_REVOKED_EVENT
from dvorik.common.errors import DomainError, RateLimitedError
from dvorik.notifications.event_listener import event_listener
from dvorik.notifications.services import USER_EVENT
from dvorik.notifications.socket_server import (
    disconnect_sockets,
    get_session_room,
    get_user_room,
    run_in_database_thread,
    socket_server,
)

LISTENER_TIMEOUT_SECONDS = 5
# The app opens one socket. A lost one remains until its ping times out.
MAX_SOCKETS_PER_SESSION = 10


async def accept_connection(socket_id: str, environ: dict[str, Any], auth: Any = None) -> None:
    """Authenticate `auth.token`. A refusal carries the API's error body as its `data`."""
    raw_token = str(auth.get("token")) if isinstance(auth, dict) else ""
    try:
        await asyncio.wait_for(event_listener.is_listening.wait(), LISTENER_TIMEOUT_SECONDS)
        await attach_session(socket_id=socket_id, raw_token=raw_token)
    except TimeoutError as error:
        raise HandshakeRefusedError("The event listener has no database connection") from error
    except DomainError as error:
        raise HandshakeRefusedError(error.code, error.to_json()) from error


socket_server.on("connect", accept_connection)


async def attach_session(*, socket_id: str, raw_token: str) -> None:
    session = await run_in_database_thread(authenticate_session_token, raw_token=raw_token)
    room = get_session_room(session.id)
    if len(list(socket_server.manager.get_participants("/", room))) >= MAX_SOCKETS_PER_SESSION:
        raise RateLimitedError(f"session_id={session.id} has {MAX_SOCKETS_PER_SESSION} sockets")
    await socket_server.enter_room(socket_id, room)
    # A revocation that committed before the socket entered the room did not disconnect it.
    await run_in_database_thread(authenticate_session_token, raw_token=raw_token)
    await socket_server.save_session(socket_id, {"user_id": session.user_id})
    await socket_server.enter_room(socket_id, get_user_room(session.user_id))


@event_listener.register_handler(USER_EVENT)
async def emit_user_event(payload: dict[str, Any]) -> None:
    for user_id in set(payload["user_ids"]):
        await socket_server.emit(payload["event"], payload["data"], to=get_user_room(user_id))


@event_listener.register_handler(SESSION_REVOKED_EVENT)
async def disconnect_revoked_session(payload: dict[str, Any]) -> None:
    await disconnect_sockets(room=get_session_room(payload["session_id"]))
