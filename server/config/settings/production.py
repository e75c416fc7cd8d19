"""Production settings, read from the environment. `.env.example` describes each variable."""

from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.database import build_database_settings
from config.settings.environment import env, require_variables

require_variables(
    "SECRET_KEY",
    "PUBLIC_URL",
    "DATABASE_URL",
    "CELERY_BROKER_URL",
    "OPERATOR_NAME",
    "OPERATOR_CONTACT",
    "SMS_SENDER",
    "PUSH_GATEWAY",
    "PAYMENT_PROVIDER",
    "STAFF_EMAILS",
    "DEFAULT_FROM_EMAIL",
    "EMAIL_BACKEND",
)

SECRET_KEY = env.str("SECRET_KEY")
# The key signs session tokens, and `check --deploy` does not run when a server starts.
if len(SECRET_KEY) < 50:
    raise ImproperlyConfigured(f"SECRET_KEY has length={len(SECRET_KEY)}; the minimum is 50")

PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
if not PUBLIC_URL.startswith("https://"):
    raise ImproperlyConfigured(f"PUBLIC_URL={PUBLIC_URL} must start with https://")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

# uvicorn takes the scheme and the client address from the proxies in FORWARDED_ALLOW_IPS.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

DATABASES = build_database_settings(env.str("DATABASE_URL"))

CELERY_BROKER_URL = env.str("CELERY_BROKER_URL")
CELERY_BROKER_TRANSPORT_OPTIONS = {
    # By default, queueing a task blocks for 6 s while Redis is down, and forever while Redis
    # accepts connections without answering.
    "max_retries": 0,
    "socket_connect_timeout": 1,
    "socket_timeout": 5,
    # With acknowledgements, a worker that holds prefetched tasks exits when Redis restarts. Beat
    # queues every task again, so losing one is harmless.
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# Every task resumes from the database, so ending one that hangs loses nothing.
CELERY_TASK_TIME_LIMIT = 5 * 60
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

OPERATOR_NAME = env.str("OPERATOR_NAME")
OPERATOR_CONTACT = env.str("OPERATOR_CONTACT")

SMS_SENDER = env.str("SMS_SENDER")
PUSH_GATEWAY = env.str("PUSH_GATEWAY")
PAYMENT_PROVIDER = env.str("PAYMENT_PROVIDER")

STAFF_EMAILS = env.list("STAFF_EMAILS")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
# Sets EMAIL_BACKEND, and EMAIL_HOST with the other settings of Django's SMTP backend.
vars().update(env.email_url("SMTP_URL", "smtp://localhost:25", backend=env.str("EMAIL_BACKEND")))
EMAIL_TIMEOUT = 10
# Anymail's settings for the backend that EMAIL_BACKEND names, as JSON.
ANYMAIL = env.json("ANYMAIL", default={})

# First, because ApiDispatchMiddleware skips the middleware after it for API requests.
MIDDLEWARE = ["dvorik.common.logs.RequestLogMiddleware", *MIDDLEWARE]

LOGGING = {
    **LOGGING,
    "formatters": {"json": {"()": "dvorik.common.logs.JsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "loggers": {
        "django": {"handlers": [], "level": "ERROR"},
        # Below WARNING, these log URLs, client addresses and signed S3 requests.
        **{
            name: {"handlers": [], "level": "WARNING", "propagate": True}
            for name in ("uvicorn", "uvicorn.error", "uvicorn.access", "botocore", "urllib3")
        },
    },
}
