import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client


@pytest.fixture
def driver():
    return UserFactory()


@pytest.fixture
def api_client(clock, driver):
    return create_api_client(driver)
