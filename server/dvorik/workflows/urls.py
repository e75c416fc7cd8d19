from django.urls import path

from dvorik.workflows.views import owned_spaces

urlpatterns = [
    path("me/spaces", owned_spaces.OwnedSpaceListView.as_view()),
    path("me/spaces/<uuid:space_id>", owned_spaces.OwnedSpaceView.as_view()),
    path("me/spaces/<uuid:space_id>/pause", owned_spaces.PauseSpaceView.as_view()),
    path("me/spaces/<uuid:space_id>/resume", owned_spaces.ResumeSpaceView.as_view()),
]
