from django.urls import path

from dev import urls as development_urls
from harness.views import ChargeView

urlpatterns = [
    *development_urls.urlpatterns,
    path("dev/checkout/<uuid:checkout_id>/charge", ChargeView.as_view()),
]

handler404 = development_urls.handler404
handler500 = development_urls.handler500
