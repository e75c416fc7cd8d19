from dvorik.notifications.tests.socket_fixtures import connect_socket, server_url

__all__ = ["connect_socket", "server_url"]
