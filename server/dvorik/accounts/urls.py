from django.urls import path

from dvorik.accounts import views

urlpatterns = [
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me/vehicles", views.VehicleListView.as_view()),
    path("me/vehicles/<uuid:vehicle_id>", views.VehicleDetailView.as_view()),
]
