from dvorik.accounts.tests.factories import UserFactory
from dvorik.staff.models import AuditAction, AuditEntry
from dvorik.staff.tests.factories import create_pending_space
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.tests.factories import DocumentFactory
from dvorik.uploads.tests.files import build_pdf, create_stored_document, create_stored_photo


def test_moderator_gets_the_document_for_display_in_a_frame(console):
    content = build_pdf()
    document = create_stored_document(owner=UserFactory(), content=content)

    response = console.get(f"/staff/documents/{document.id}")

    assert response.getvalue() == content
    assert response.headers["X-Frame-Options"] == "SAMEORIGIN"


def test_each_download_is_audited(console):
    document = create_stored_document(owner=UserFactory())

    for _ in range(2):
        console.get(f"/staff/documents/{document.id}").getvalue()

    entries = AuditEntry.objects.filter(action=AuditAction.DOWNLOAD_DOCUMENT, target_id=document.id)
    assert entries.count() == 2


def test_upload_that_is_no_document_is_not_served(console):
    photo = create_stored_photo(owner=UserFactory(), purpose=UploadPurpose.ATTACHMENT)

    assert console.get(f"/staff/documents/{photo.id}").status_code == 404


def test_document_that_another_account_uploaded_is_flagged_with_that_account(console):
    space = create_pending_space()
    duplicate = DocumentFactory(content_hash=space.documents.get().upload.content_hash)

    response = console.get(f"/staff/spaces/{space.id}")

    assert "Another account also uploaded" in response.text
    assert f"/staff/users/{duplicate.owner_id}" in response.text


def test_document_that_only_its_owner_uploaded_twice_is_not_flagged(console):
    space = create_pending_space()
    DocumentFactory(owner=space.owner, content_hash=space.documents.get().upload.content_hash)

    assert "Another account" not in console.get(f"/staff/spaces/{space.id}").text
