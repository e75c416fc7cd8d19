from django.urls import path

from dvorik.reviews import views

urlpatterns = [
    path("spaces/<uuid:space_id>/reviews", views.SpaceReviewListView.as_view()),
    path("spaces/<uuid:space_id>/rating-distribution", views.RatingDistributionView.as_view()),
    path("bookings/<uuid:booking_id>/review", views.BookingReviewView.as_view()),
]
