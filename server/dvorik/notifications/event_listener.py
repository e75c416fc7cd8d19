"""Receives the events of `publish_event()` in each server process and runs their handlers."""

import asyncio
import json
import logging
from collections.abc import Awaitable, Callable
from typing import Any

import psycopg
from django.db import connection

from dvorik.common.events import EVENT_CHANNEL
from dvorik.notifications.socket_server import disconnect_sockets

logger = logging.getLogger(__name__)

EventHandler = Callable[[dict[str, Any]], Awaitable[None]]

RECONNECT_DELAY_SECONDS = 1
# The connection only receives, so without keepalives a network failure would go unnoticed.
KEEPALIVE_PARAMETERS = {"keepalives_idle": 30, "keepalives_interval": 10, "keepalives_count": 3}


def replace_broken_connections() -> None:
    """Test all idle connections of the pool, which a database restart has dropped too.

    A request that finds them one by one doubles its delay after each, until its timeout.
    """
    if pool := getattr(connection, "pool", None):
        pool.check()


class EventListener:
    def __init__(self) -> None:
        self.handlers: dict[str, EventHandler] = {}
        self.is_listening = asyncio.Event()

    def register_handler(self, name: str) -> Callable[[EventHandler], EventHandler]:
        """Make the decorated coroutine receive the payloads of event `name`, in commit order."""

        def register(handler: EventHandler) -> EventHandler:
            self.handlers[name] = handler
            return handler

        return register

    def start(self) -> None:
        self.task = asyncio.create_task(self.listen_with_reconnects())

    def stop(self) -> None:
        self.task.cancel()

    async def listen_with_reconnects(self) -> None:
        while True:
            try:
                await self.receive_events()
            except psycopg.Error:
                logger.exception("The connection for channel=%s failed", EVENT_CHANNEL)
            self.is_listening.clear()
            await asyncio.to_thread(replace_broken_connections)
            # Events are lost until the next LISTEN. Clients refetch their data on reconnect.
            await disconnect_sockets(room=None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def receive_events(self) -> None:
        parameters = {**connection.get_connection_params(), **KEEPALIVE_PARAMETERS}
        # Django's cursor class is synchronous.
        del parameters["cursor_factory"]
        async with await psycopg.AsyncConnection.connect(autocommit=True, **parameters) as listener:
            await listener.execute(f"LISTEN {EVENT_CHANNEL}")
            self.is_listening.set()
            async for notification in listener.notifies():
                await self.dispatch_event(notification.payload)

    async def dispatch_event(self, message: str) -> None:
        try:
            event = json.loads(message)
            await self.handlers[event["name"]](event["payload"])
        except Exception:
            # One failing handler must not stop the delivery of later events.
            logger.exception("The handler failed for event=%s", message)


event_listener = EventListener()
