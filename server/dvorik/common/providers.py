"""Loads the classes that the SMS_SENDER, PUSH_GATEWAY and PAYMENT_PROVIDER settings name."""

from typing import Any

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured
from django.db import connection
from django.utils.module_loading import import_string

# An implementation ends each call within this time, retries included.
PROVIDER_TIMEOUT_SECONDS = 10
PROVIDER_SETTING_NAMES = ("SMS_SENDER", "PUSH_GATEWAY", "PAYMENT_PROVIDER", "EMAIL_BACKEND")


def validate_provider_settings() -> None:
    """Construct each provider once, so that a wrong path or a missing credential stops startup."""
    for setting_name in PROVIDER_SETTING_NAMES:
        class_path = getattr(settings, setting_name)
        try:
            import_string(class_path)()
        except (ImportError, ImproperlyConfigured) as error:
            raise ImproperlyConfigured(f"{setting_name}={class_path}: {error}") from error


def prepare_provider_call(setting_name: str) -> Any:
    """Return the provider that `setting_name` names. Call it next, outside any transaction.

    The request's database connection goes back to the pool until its next query. Otherwise
    DATABASE_POOL_SIZE requests that wait for a slow provider would block every other request.
    """
    if getattr(connection, "pool", None) and not connection.in_atomic_block:
        connection.close()
    return import_string(getattr(settings, setting_name))()
