"""Production settings, plus the fakes and the endpoints that tests use to arrange data."""

from pathlib import Path

from config.settings.environment import env
from config.settings.production import *

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev", "dev.messaging", "dev.checkout"]
ROOT_URLCONF = "harness.urls"
DEMO_DIRECTORY = Path(env.str("DEMO_DIRECTORY"))

# The browser preview is served from another origin than the API.
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGINS = SOCKET_ALLOWED_ORIGINS
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["date", "content-disposition"]

# The fake checkout page posts its webhook straight to uvicorn, without TLS.
SECURE_REDIRECT_EXEMPT = [*SECURE_REDIRECT_EXEMPT, r"^payments/webhook$"]
