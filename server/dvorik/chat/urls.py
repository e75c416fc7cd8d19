from django.urls import path

from dvorik.chat import views

urlpatterns = [
    path("threads", views.ThreadListView.as_view()),
    path("threads/unread-count", views.UnreadCountView.as_view()),
    path("threads/<uuid:thread_id>", views.ThreadView.as_view()),
    path("threads/<uuid:thread_id>/messages", views.MessageListView.as_view()),
    path("threads/<uuid:thread_id>/read", views.ReadMarkView.as_view()),
    path("spaces/<uuid:space_id>/thread", views.SpaceThreadView.as_view()),
    path("bookings/<uuid:booking_id>/thread", views.BookingThreadView.as_view()),
    path("support/thread", views.SupportThreadView.as_view()),
]
