import pytest
from django.db import OperationalError, connection

from dvorik.accounts.tests.factories import UserFactory, create_api_client


def raise_connection_error(*args):
    raise OperationalError("terminating connection due to administrator command")


@pytest.mark.parametrize("path", ["/health", "/me"])
def test_lost_connection_is_a_retryable_error(path):
    client = create_api_client(UserFactory())

    with connection.execute_wrapper(raise_connection_error):
        response = client.get(path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
