from django.urls import path

from dvorik.workflows.views import account, blocks, closed_dates, owned_spaces

urlpatterns = [
    path("auth/verify", account.VerifyCodeView.as_view()),
    path("me", account.AccountView.as_view()),
    path("me/deletion-preview", account.DeletionPreviewView.as_view()),
    path("me/blocks", blocks.BlockListView.as_view()),
    path("me/blocks/<uuid:user_id>", blocks.BlockView.as_view()),
    path("me/spaces", owned_spaces.OwnedSpaceListView.as_view()),
    path("me/spaces/<uuid:space_id>", owned_spaces.OwnedSpaceView.as_view()),
    path("me/spaces/<uuid:space_id>/pause", owned_spaces.PauseSpaceView.as_view()),
    path("me/spaces/<uuid:space_id>/resume", owned_spaces.ResumeSpaceView.as_view()),
    path("owner/closed-dates", closed_dates.ClosedDatesView.as_view()),
    path("owner/closed-dates/conflicts", closed_dates.ClosureConflictsView.as_view()),
]
