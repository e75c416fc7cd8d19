from typing import NamedTuple

from dvorik.accounts.models import User
from dvorik.spaces.models import Space, SpaceRevision
from dvorik.uploads.models import Upload
from dvorik.uploads.selectors import get_duplicate_documents

MAX_DUPLICATE_COUNT = 50


class ReviewedDocument(NamedTuple):
    upload: Upload
    # The other accounts that uploaded the same bytes.
    other_uploaders: list[User]


def get_reviewed_documents(*, source: Space | SpaceRevision) -> list[ReviewedDocument]:
    uploads = [document.upload for document in source.documents.select_related("upload")]
    duplicates = Upload.objects.none()
    for upload in uploads:
        duplicates |= get_duplicate_documents(document=upload)
    copies = duplicates.select_related("owner").distinct("owner", "content_hash")
    copies = copies[:MAX_DUPLICATE_COUNT]
    return [
        ReviewedDocument(
            upload, [copy.owner for copy in copies if copy.content_hash == upload.content_hash]
        )
        for upload in uploads
    ]
