from typing import cast
from uuid import UUID

from django.http import FileResponse, HttpRequest
from django.shortcuts import get_object_or_404
from django.views.decorators.clickjacking import xframe_options_sameorigin
from django.views.decorators.http import require_safe

from dvorik.accounts.models import User
from dvorik.staff.models import AuditAction
from dvorik.staff.services.audit import record_action
from dvorik.uploads.downloads import build_document_response
from dvorik.uploads.models import Upload, UploadPurpose


@require_safe
@xframe_options_sameorigin
def serve_document(request: HttpRequest, upload_id: UUID) -> FileResponse:
    document = get_object_or_404(Upload, id=upload_id, purpose=UploadPurpose.SPACE_DOCUMENT)
    record_action(
        moderator=cast(User, request.user),
        action=AuditAction.DOWNLOAD_DOCUMENT,
        target=document,
        affected_user_id=document.owner_id,
    )
    return build_document_response(document=document)
