from django.urls import path

from dev.seed.earnings_views import CreateDueBookingView
from dev.seed.staff_views import CreateModeratorView, ExhaustWriteLimitView
from dev.seed.views import CreateSpaceView, CreateUserView

urlpatterns = [
    path("users", CreateUserView.as_view()),
    path("users/<uuid:user_id>/exhaust-write-limit", ExhaustWriteLimitView.as_view()),
    path("moderators", CreateModeratorView.as_view()),
    path("spaces", CreateSpaceView.as_view()),
    path("spaces/<uuid:space_id>/due-bookings", CreateDueBookingView.as_view()),
]
