from collections.abc import Sequence
from uuid import UUID

from django.db.models import Exists, ManyToOneRel, OuterRef, QuerySet

from dvorik.common.errors import NotFoundError
from dvorik.uploads.errors import UploadNotFoundError
from dvorik.uploads.models import Upload, UploadPurpose


def get_own_uploads(*, owner_id: UUID, purpose: str, upload_ids: Sequence[UUID]) -> list[Upload]:
    """Return the uploads that the user may attach, in the order of `upload_ids`, each once."""
    uploads_by_id = Upload.objects.filter(owner_id=owner_id, purpose=purpose).in_bulk(upload_ids)
    missing_ids = [str(upload_id) for upload_id in upload_ids if upload_id not in uploads_by_id]
    if missing_ids:
        raise UploadNotFoundError(
            f"owner_id={owner_id} has no uploads with purpose={purpose} and ids={missing_ids}",
            details={"uploadIds": missing_ids},
        )
    return [uploads_by_id[upload_id] for upload_id in dict.fromkeys(upload_ids)]


def get_own_document(*, owner_id: UUID, upload_id: UUID) -> Upload:
    documents = Upload.objects.filter(owner_id=owner_id, purpose=UploadPurpose.SPACE_DOCUMENT)
    document = documents.filter(id=upload_id).first()
    if document is None:
        raise NotFoundError(f"owner_id={owner_id} has no document with upload_id={upload_id}")
    return document


def get_duplicate_documents(*, document: Upload) -> QuerySet[Upload]:
    """Return the documents with the same bytes that other accounts uploaded."""
    return Upload.objects.filter(
        purpose=UploadPurpose.SPACE_DOCUMENT, content_hash=document.content_hash
    ).exclude(owner_id=document.owner_id)


def get_unattached_uploads() -> QuerySet[Upload]:
    """Return the uploads to which no foreign key of any app refers."""
    uploads = Upload.objects.all()
    for relation in Upload._meta.get_fields(include_hidden=True):
        if isinstance(relation, ManyToOneRel):
            rows = relation.field.model._base_manager
            uploads = uploads.filter(~Exists(rows.filter(**{relation.field.name: OuterRef("id")})))
    return uploads
