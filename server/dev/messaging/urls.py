from django.urls import path

from dev.messaging.views import LatestSmsView, PushListView

urlpatterns = [
    path("sms/latest", LatestSmsView.as_view()),
    path("pushes", PushListView.as_view()),
]
