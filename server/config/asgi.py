import os

from django.conf import settings
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules import models, so they load after get_asgi_application() has set Django up.
from dvorik.common.body_size import BodySizeLimitMiddleware  # noqa: E402

application = BodySizeLimitMiddleware(
    django_application,
    default_limit=settings.DEFAULT_BODY_SIZE_LIMIT,
    limits_by_path=settings.BODY_SIZE_LIMITS_BY_PATH,
)
