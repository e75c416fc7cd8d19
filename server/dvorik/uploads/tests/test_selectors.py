import pytest

from dvorik.accounts.tests.factories import UserFactory
from dvorik.uploads.errors import UploadNotFoundError
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.selectors import get_duplicate_documents, get_own_uploads
from dvorik.uploads.tests.factories import UploadFactory
from dvorik.uploads.tests.files import build_pdf, create_stored_document


def test_own_uploads_keep_the_requested_order_without_repeats():
    owner = UserFactory()
    first, second = UploadFactory.create_batch(2, owner=owner)

    uploads = get_own_uploads(
        owner_id=owner.id, purpose=first.purpose, upload_ids=[second.id, first.id, second.id]
    )

    assert uploads == [second, first]


def test_another_users_upload_is_reported_by_id():
    upload = UploadFactory()

    with pytest.raises(UploadNotFoundError) as error:
        get_own_uploads(owner_id=UserFactory().id, purpose=upload.purpose, upload_ids=[upload.id])

    assert error.value.details == {"uploadIds": [str(upload.id)]}


def test_upload_is_refused_for_another_purpose():
    upload = UploadFactory(purpose=UploadPurpose.ATTACHMENT)

    with pytest.raises(UploadNotFoundError):
        get_own_uploads(
            owner_id=upload.owner_id, purpose=UploadPurpose.AVATAR, upload_ids=[upload.id]
        )


def test_duplicate_documents_are_equal_files_of_other_accounts():
    content = build_pdf()
    document = create_stored_document(owner=UserFactory(), content=content)
    create_stored_document(owner=document.owner, content=content)
    create_stored_document(owner=UserFactory(), content=build_pdf(page_count=2))
    duplicate = create_stored_document(owner=UserFactory(), content=content)

    assert list(get_duplicate_documents(document=document)) == [duplicate]
