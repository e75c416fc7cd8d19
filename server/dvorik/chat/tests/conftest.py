import pytest

from dvorik.chat.tests.factories import create_booking_thread
from dvorik.notifications.tests.socket_fixtures import connect_socket, server_url

__all__ = ["connect_socket", "server_url", "thread"]


@pytest.fixture
def thread():
    return create_booking_thread()
