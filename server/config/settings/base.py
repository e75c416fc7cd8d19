"""Settings that every environment shares. Secrets, hosts and providers have no value here."""

from config.settings.accounts import *
from config.settings.api import *
from config.settings.environment import env
from config.settings.jobs import *
from config.settings.map import *
from config.settings.middleware import *
from config.settings.staff import *
from config.settings.storage import *

INSTALLED_APPS = [
    *STAFF_CONSOLE_APPS,
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "anymail",
    "drf_spectacular",
    "rest_framework",
    "dvorik.common",
    "dvorik.uploads",
    "dvorik.accounts",
    "dvorik.notifications",
    "dvorik.places",
    "dvorik.spaces",
    "dvorik.payments",
    "dvorik.bookings",
    "dvorik.chat",
    "dvorik.disputes",
    "dvorik.reviews",
    "dvorik.search",
    "dvorik.reports",
    "dvorik.payouts",
    "dvorik.workflows",
    "dvorik.public_pages",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("ru", "Русский")]
TIME_ZONE = "UTC"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"plain": {"format": "%(levelname)s %(name)s %(message)s"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": env.str("LOG_LEVEL", default="INFO")},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}},
}
