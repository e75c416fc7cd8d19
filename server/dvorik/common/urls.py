from django.urls import path

from dvorik.common.views import ConfigView, HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("config", ConfigView.as_view()),
]
