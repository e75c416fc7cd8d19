from django.conf import settings
from django.conf.urls.static import static
from django.contrib.staticfiles.urls import staticfiles_urlpatterns
from django.urls import include, path

from config import urls as production_urls

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/", include("dev.messaging.urls")),
    path("dev/", include("dev.checkout.urls")),
    path("dev/", include("dev.seed.urls")),
    *static(settings.MEDIA_URL, document_root=settings.MEDIA_ROOT),
    *staticfiles_urlpatterns(),
]

handler404 = production_urls.handler404
handler500 = production_urls.handler500
