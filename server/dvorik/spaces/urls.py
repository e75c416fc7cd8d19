from django.urls import path

from dvorik.spaces.views import SpaceView, TypicalPricesView

urlpatterns = [
    path("spaces/<uuid:space_id>", SpaceView.as_view()),
    path("spaces/typical-prices", TypicalPricesView.as_view()),
]
