import asyncio
from unittest.mock import Mock

from django.db import OperationalError

from dvorik.chat import sockets


def test_socket_disconnects_while_the_database_is_down(monkeypatch):
    leave_threads = Mock(side_effect=OperationalError)
    monkeypatch.setattr(sockets, "leave_threads", leave_threads)

    asyncio.run(sockets.handle_disconnect("socket-1", "server disconnect"))

    leave_threads.assert_called_once_with(socket_id="socket-1")
