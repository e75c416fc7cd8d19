"""A real uvicorn process and a blocking Socket.IO client. Tests need `transaction=True`."""

import asyncio
import os
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from queue import Queue
from threading import Thread
from urllib.parse import urlsplit
from urllib.request import urlopen

import pytest
import socketio
from django.conf import settings
from django.db import connection

TIMEOUT_SECONDS = 60


@contextmanager
def run_server():
    """Start a server process on the test database and yield its URL."""
    database_url = urlsplit(settings.DATABASE_URL)
    database_name = connection.settings_dict["NAME"]
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "dev.test_settings",
        "DATABASE_URL": f"postgresql://{database_url.netloc}/{database_name}?{database_url.query}",
    }
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [
                sys.executable,
                "-m",
                "uvicorn",
                "config.asgi:application",
                f"--fd={listener.fileno()}",
            ],
            cwd=settings.BASE_DIR,
            env=environment,
            pass_fds=[listener.fileno()],
        )
    try:
        # The socket already listens, so this request blocks until the server has started.
        urlopen(f"{url}/health", timeout=TIMEOUT_SECONDS).close()
        yield url
    finally:
        process.terminate()
        process.wait()


class SocketClient:
    """Queues each event as `(name, data)`, including `connect_error` and `disconnect`."""

    def __init__(self, loop):
        self.loop = loop
        self.events = Queue()
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, data: self.events.put((name, data)))
        self.client.on("connect_error", lambda data: self.events.put(("connect_error", data)))
        self.client.on("disconnect", lambda reason: self.events.put(("disconnect", reason)))

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.loop).result(TIMEOUT_SECONDS)

    def receive_event(self):
        return self.events.get(timeout=TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def server_url(django_db_setup):
    with run_server() as url:
        yield url


@pytest.fixture
def connect_socket(server_url):
    """Return `connect(token, url=, headers=)`. After a refusal, the event is `connect_error`."""
    loop = asyncio.new_event_loop()
    thread = Thread(target=loop.run_forever, daemon=True)
    thread.start()
    sockets = []

    def connect(token, *, url=server_url, headers=None):
        socket_client = SocketClient(loop)
        sockets.append(socket_client)
        handshake = socket_client.client.connect(
            url,
            auth={"token": token},
            headers=headers or {},
            transports=["websocket"],
            wait_timeout=TIMEOUT_SECONDS,
        )
        with suppress(socketio.exceptions.ConnectionError):
            socket_client.run_coroutine(handshake)
        return socket_client

    yield connect

    for socket_client in sockets:
        socket_client.run_coroutine(socket_client.client.disconnect())
    loop.call_soon_threadsafe(loop.stop)
    thread.join()
