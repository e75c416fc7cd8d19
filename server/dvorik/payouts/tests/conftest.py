import pytest

from dvorik.accounts.tests.factories import UserFactory


@pytest.fixture(autouse=True)
def freeze_clock(clock):
    """Every test runs at the `clock` fixture's time."""


@pytest.fixture
def owner():
    return UserFactory()
