from django.urls import path

from dvorik.disputes.views import BookingDisputesView

urlpatterns = [path("bookings/<uuid:booking_id>/disputes", BookingDisputesView.as_view())]
