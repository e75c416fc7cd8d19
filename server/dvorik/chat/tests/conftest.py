import pytest

from dvorik.chat.tests.factories import create_booking_thread


@pytest.fixture
def thread():
    return create_booking_thread()
