"""Development settings: fake providers, raised code limits and PostgreSQL as the Celery broker."""

import re

from config.settings.base import *
from config.settings.database import build_database_settings
from config.settings.environment import BASE_DIR, env

DEBUG = True
SECRET_KEY = "development-only-secret-key-0123456789abcdef"
ALLOWED_HOSTS = ["*"]

DATABASE_URL = env.str("DATABASE_URL", default="postgresql:///dvorik")
DATABASES = build_database_settings(DATABASE_URL)
CELERY_BROKER_URL = re.sub(r"^\w+://", "sqla+postgresql+psycopg://", DATABASE_URL)

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev", "dev.messaging", "dev.checkout"]
ROOT_URLCONF = "dev.urls"

# The browser preview is served from another port than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
PREVIEW_PORT = env.int("PREVIEW_PORT", default=8082)
CORS_ALLOWED_ORIGINS = [f"http://localhost:{PREVIEW_PORT}", f"http://127.0.0.1:{PREVIEW_PORT}"]
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["date", "content-disposition"]
SOCKET_ALLOWED_ORIGINS = CORS_ALLOWED_ORIGINS

# `npm run dev` builds the demo city's tiles, extract and photos here.
DEMO_DIRECTORY = BASE_DIR / "data" / "demo"
MAP_TILES_FILE = BASE_DIR / env.str("MAP_TILES_FILE", default=DEMO_DIRECTORY / "astana.mbtiles")

OPERATOR_NAME = "Dvorik Demo"
OPERATOR_CONTACT = "support@dvorik.example"
PUBLIC_URL = f"http://localhost:{env.int('API_PORT', default=8000)}"
STAFF_EMAILS = ["staff@dvorik.example"]
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

SMS_SENDER = "dev.messaging.sms.FakeSmsSender"
PUSH_GATEWAY = "dev.messaging.push.FakePushGateway"
PAYMENT_PROVIDER = "dev.checkout.provider.FakePaymentProvider"

DAILY_CODE_LIMIT_PER_PHONE = 1_000
DAILY_CODE_LIMIT_PER_IP = 100_000
DAILY_CODE_LIMIT_FOR_NEW_PHONES = 100_000
STAFF_SIGN_IN_LIMIT_PER_IP = 100_000
