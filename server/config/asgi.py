import os

import socketio
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.utils.module_loading import autodiscover_modules

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules need the settings, so they load after get_asgi_application() has set Django up.
from dvorik.common.body_size import BodySizeLimitMiddleware  # noqa: E402
from dvorik.common.request_threads import ThreadReuseMiddleware  # noqa: E402
from dvorik.notifications.event_listener import event_listener  # noqa: E402
from dvorik.notifications.socket_server import socket_server  # noqa: E402

# Each app's `sockets` module registers its Socket.IO and NOTIFY handlers.
autodiscover_modules("sockets")

application = BodySizeLimitMiddleware(
    socketio.ASGIApp(
        socket_server,
        other_asgi_app=ThreadReuseMiddleware(django_application),
        on_startup=event_listener.start,
        on_shutdown=event_listener.stop,
    ),
    default_limit=settings.DEFAULT_BODY_SIZE_LIMIT,
    limits_by_path=settings.BODY_SIZE_LIMITS_BY_PATH,
)
