from django.urls import path

from dvorik.notifications.views import PushTokenView

urlpatterns = [path("me/push-token", PushTokenView.as_view())]
