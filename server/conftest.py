from datetime import UTC, datetime

import pytest
import time_machine
from django.conf import settings
from django.db import transaction
from django.utils.module_loading import import_string

pytest_plugins = ["dvorik.notifications.tests.socket_fixtures"]

PROVIDER_METHODS_BY_SETTING = {
    "SMS_SENDER": ["send"],
    "PUSH_GATEWAY": ["register", "send"],
    "PAYMENT_PROVIDER": ["create_checkout", "fetch_checkout", "refund_charge"],
}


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


@pytest.fixture(autouse=True)
def forbid_provider_calls_in_transactions(monkeypatch):
    """Fail any test whose code calls a provider in a transaction, where it can hold a lock."""
    for setting_name, method_names in PROVIDER_METHODS_BY_SETTING.items():
        provider_class = import_string(getattr(settings, setting_name))
        for name in method_names:
            # A durable block raises RuntimeError inside any transaction but the test's own.
            method = transaction.atomic(durable=True)(getattr(provider_class, name))
            monkeypatch.setattr(provider_class, name, method)


@pytest.fixture
def clock():
    """Freeze time at Wednesday 2027-05-12, 09:00 in Moscow. Advance it with `clock.shift()`."""
    with time_machine.travel(datetime(2027, 5, 12, 6, tzinfo=UTC), tick=False) as traveller:
        yield traveller
