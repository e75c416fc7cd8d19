from django.urls import path

from dev.checkout.time_travel import PassDeadlineView, ShiftPeriodView
from dev.checkout.views import CheckoutPageView

urlpatterns = [
    path("checkout/<uuid:checkout_id>", CheckoutPageView.as_view(), name="fake_checkout"),
    path("bookings/<uuid:booking_id>/expire", PassDeadlineView.as_view()),
    path("bookings/<uuid:booking_id>/start", ShiftPeriodView.as_view(), {"boundary": "start"}),
    path("bookings/<uuid:booking_id>/end", ShiftPeriodView.as_view(), {"boundary": "end"}),
]
