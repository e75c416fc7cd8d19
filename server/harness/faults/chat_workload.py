"""Drivers who write to an owner over Socket.IO and repeat a message until it is acknowledged."""

import asyncio
import random
import uuid
from typing import Any

import socketio

from harness.faults.client import RETRY_DELAY_SECONDS, RETRY_TIMEOUT_SECONDS, RetryingClient
from harness.locations import PUBLIC_URL

# Keeps each sender below the limit of 30 messages a minute.
MESSAGE_INTERVAL_SECONDS = 4
ACKNOWLEDGEMENT_TIMEOUT_SECONDS = 10


class ChatWorkload:
    def __init__(self, client: RetryingClient) -> None:
        self.client = client
        self.acknowledged_texts: list[str] = []

    async def send_messages(self, *, token: str, space_id: str, is_finished: asyncio.Event) -> None:
        thread = await self.client.fetch_json("POST", f"/spaces/{space_id}/thread", token=token)
        socket = None
        while not is_finished.is_set():
            text = uuid.uuid4().hex
            message = {"threadId": thread["id"], "clientId": text, "text": text}
            # A second send stands for an acknowledgement that did not reach the phone.
            for _ in range(2 if random.random() < 0.1 else 1):
                socket = await self.send_message(message, token=token, socket=socket)
            self.acknowledged_texts.append(text)
            await asyncio.sleep(MESSAGE_INTERVAL_SECONDS)
        if socket:
            await socket.disconnect()

    async def send_message(self, message: dict[str, str], *, token: str, socket: Any) -> Any:
        """Send through `socket` or new ones, and return the one that got the acknowledgement."""
        async with asyncio.timeout(RETRY_TIMEOUT_SECONDS):
            while True:
                try:
                    socket = socket or await self.connect_socket(token=token)
                    answer = await socket.call(
                        "message:send", message, timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS
                    )
                except socketio.exceptions.SocketIOError:
                    if socket:
                        await socket.disconnect()
                    socket = None
                    await asyncio.sleep(RETRY_DELAY_SECONDS)
                    continue
                if not answer["ok"]:
                    raise RuntimeError(f"message:send was refused with {answer['error']}")
                return socket

    async def connect_socket(self, *, token: str) -> Any:
        socket = socketio.AsyncClient(
            reconnection=False, handle_sigint=False, http_session=self.client.session
        )
        await socket.connect(
            PUBLIC_URL,
            auth={"token": token},
            transports=["websocket"],
            wait_timeout=ACKNOWLEDGEMENT_TIMEOUT_SECONDS,
        )
        return socket
