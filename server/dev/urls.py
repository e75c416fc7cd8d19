from django.conf import settings
from django.conf.urls.static import static
from django.contrib.staticfiles.urls import staticfiles_urlpatterns
from django.http import Http404
from django.urls import include, path

from config import urls as production_urls
from dev.seed.staff_views import EmptyQueuePage
from dvorik.public_pages.error_pages import handle_not_found, handle_server_error
from dvorik.staff.site import require_moderator

urlpatterns = [
    # Precedes the console's catch-all route.
    path("staff/dev/empty-queues/<slug:slug>", require_moderator(EmptyQueuePage.as_view())),
    *production_urls.urlpatterns,
    path("dev/", include("dev.messaging.urls")),
    path("dev/", include("dev.checkout.urls")),
    path("dev/", include("dev.seed.urls")),
    # With DEBUG, Django shows its own error pages instead of these.
    path("dev/errors/404", handle_not_found, {"exception": Http404()}),
    path("dev/errors/500", handle_server_error),
    *static(settings.MEDIA_URL, document_root=settings.MEDIA_ROOT),
    *staticfiles_urlpatterns(),
]

handler404 = production_urls.handler404
handler500 = production_urls.handler500
