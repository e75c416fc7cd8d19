from datetime import UTC, datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def enable_database(db):
    """Give every test PostgreSQL. Race tests add `@pytest.mark.django_db(transaction=True)`."""


@pytest.fixture(autouse=True)
def use_temporary_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "public"
    private_storage = {
        **settings.STORAGES["private"],
        "OPTIONS": {"location": tmp_path / "private"},
    }
    settings.STORAGES = {**settings.STORAGES, "private": private_storage}


@pytest.fixture
def clock():
    """Freeze time at Wednesday 2027-05-12, 09:00 in Moscow. Advance it with `clock.shift()`."""
    with time_machine.travel(datetime(2027, 5, 12, 6, tzinfo=UTC), tick=False) as traveller:
        yield traveller
