from django.urls import path

from dvorik.bookings.views import bookings, owner, passes, payments, spaces

urlpatterns = [
    path("spaces/<uuid:space_id>/quote", spaces.SpaceQuoteView.as_view()),
    path("spaces/<uuid:space_id>/series-quote", spaces.SeriesQuoteView.as_view()),
    path("spaces/<uuid:space_id>/availability", spaces.SpaceAvailabilityView.as_view()),
    path("bookings", bookings.BookingListView.as_view()),
    path("bookings/counts", bookings.BookingCountsView.as_view()),
    path("bookings/<uuid:booking_id>", bookings.BookingView.as_view()),
    path("bookings/<uuid:booking_id>/cancel", bookings.CancelBookingView.as_view()),
    path("bookings/<uuid:booking_id>/cancel-series", bookings.CancelSeriesView.as_view()),
    path("bookings/<uuid:booking_id>/plate", bookings.BookingPlateView.as_view()),
    path("bookings/<uuid:booking_id>/pay", payments.PayBookingView.as_view()),
    path("bookings/<uuid:booking_id>/accept", owner.AcceptBookingView.as_view()),
    path("bookings/<uuid:booking_id>/decline", owner.DeclineBookingView.as_view()),
    path("owner/requests", owner.OwnerRequestListView.as_view()),
    path("owner/requests/summary", owner.OwnerRequestSummaryView.as_view()),
    path("owner/bookings", owner.OwnerBookingListView.as_view()),
    path("owner/spaces/<uuid:space_id>/conflicts", owner.BookingConflictsView.as_view()),
    path("passes", passes.PassListView.as_view()),
    path("payments/webhook", payments.PaymentWebhookView.as_view(), name="payment_webhook"),
]
