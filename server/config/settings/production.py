"""Production settings. A variable without a default stops startup with its name when unset."""

from config.settings.base import *
from config.settings.database import build_database_settings
from config.settings.environment import env

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DATABASES = build_database_settings(env.str("DATABASE_URL"))
CELERY_BROKER_URL = env.str("CELERY_BROKER_URL")
# By default, queueing a task blocks its request for 6 s while Redis is down.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 1}

OPERATOR_NAME = env.str("OPERATOR_NAME")
OPERATOR_CONTACT = env.str("OPERATOR_CONTACT")

SMS_SENDER = env.str("SMS_SENDER")
PUSH_GATEWAY = env.str("PUSH_GATEWAY")
PAYMENT_PROVIDER = env.str("PAYMENT_PROVIDER")

PUBLIC_URL = env.str("PUBLIC_URL")
STAFF_EMAILS = env.list("STAFF_EMAILS")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
EMAIL_BACKEND = env.str("EMAIL_BACKEND")
EMAIL_TIMEOUT = 10
# Anymail's settings for the backend that EMAIL_BACKEND names, as JSON.
ANYMAIL = env.json("ANYMAIL", default={})
