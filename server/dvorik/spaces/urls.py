from django.urls import path

from dvorik.spaces.views import SpaceView

urlpatterns = [path("spaces/<uuid:space_id>", SpaceView.as_view())]
