from django.urls import path

from dvorik.uploads.views import AttachmentView, DocumentView, UploadView

urlpatterns = [
    path("media", UploadView.as_view()),
    path("media/<uuid:upload_id>", DocumentView.as_view(), name="document"),
    path("attachments/<str:token>", AttachmentView.as_view(), name="attachment"),
]
