from django.urls import include, path

urlpatterns = [
    path("", include("dvorik.search.urls")),
    path("", include("dvorik.places.urls")),
    path("", include("dvorik.common.urls")),
    path("", include("dvorik.workflows.urls")),
    path("", include("dvorik.accounts.urls")),
    path("", include("dvorik.notifications.urls")),
    path("", include("dvorik.uploads.urls")),
    path("", include("dvorik.spaces.urls")),
    path("", include("dvorik.bookings.urls")),
    path("", include("dvorik.chat.urls")),
    path("", include("dvorik.reviews.urls")),
    path("", include("dvorik.disputes.urls")),
    path("", include("dvorik.reports.urls")),
    path("", include("dvorik.payouts.urls")),
    path("", include("dvorik.public_pages.urls")),
    path("", include("dvorik.staff.urls")),
]

handler404 = "dvorik.public_pages.error_pages.handle_not_found"
handler500 = "dvorik.public_pages.error_pages.handle_server_error"
