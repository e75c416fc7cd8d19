import pytest

from dvorik.staff.tests.factories import ModeratorFactory, create_console_client


@pytest.fixture
def moderator():
    return ModeratorFactory()


@pytest.fixture
def console(moderator):
    """A test client that is signed in as `moderator`."""
    return create_console_client(moderator)
