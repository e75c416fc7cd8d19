from datetime import timedelta

import pytest
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from dvorik.accounts.models import UserRole
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.uploads import views
from dvorik.uploads.models import Upload
from dvorik.uploads.services import erase_user_uploads
from dvorik.uploads.tests.files import build_image, build_pdf, create_stored_document

MEGABYTE = 1024 * 1024
HEIC_HEADER = b"\0\0\0\x18ftypheic\0\0\0\0mif1heic" + bytes(100)


@pytest.fixture
def owner():
    return UserFactory()


@pytest.fixture
def client(owner):
    return create_api_client(owner)


def post_file(client, *, content, purpose="spacePhoto", name="IMG_0001.JPG"):
    file = SimpleUploadedFile(name, content, content_type="image/jpeg")
    return client.post("/media", {"file": file, "purpose": purpose}, format="multipart")


def pad_content(content, *, size):
    return content.ljust(size, b"\0")


@pytest.mark.parametrize("purpose", ["spacePhoto", "avatar"])
def test_public_photo_gets_a_public_url(client, purpose):
    response = post_file(client, content=build_image(), purpose=purpose)

    upload = Upload.objects.get()
    assert response.status_code == 201
    assert response.json() == {
        "id": str(upload.id),
        "url": f"http://testserver/files/{upload.file_key}",
    }


@pytest.mark.parametrize("purpose", ["spaceDocument", "attachment"])
def test_private_file_is_absent_from_public_storage(client, purpose):
    post_file(client, content=build_image(), purpose=purpose)

    assert not default_storage.exists(Upload.objects.get().file_key)


def test_upload_needs_a_token():
    assert post_file(APIClient(), content=build_image()).status_code == 401


def test_heic_declared_as_jpeg_is_refused_with_the_reason(client):
    assert post_file(client, content=HEIC_HEADER).json()["code"] == "unsupported_file_type"


def test_empty_file_is_reported_as_damaged(client):
    assert post_file(client, content=b"").json()["code"] == "file_damaged"


def test_unknown_purpose_is_refused(client):
    response = post_file(client, content=build_image(), purpose="banner")

    assert response.json()["code"] == "validation_failed"


@pytest.mark.parametrize(
    ("purpose", "size", "expected_status"),
    [
        ("spacePhoto", 10 * MEGABYTE, 201),
        ("spacePhoto", 10 * MEGABYTE + 1, 413),
        ("spaceDocument", 15 * MEGABYTE, 201),
        ("spaceDocument", 15 * MEGABYTE + 1, 413),
    ],
)
def test_size_limit_depends_on_the_purpose(client, purpose, size, expected_status):
    response = post_file(client, content=pad_content(build_image(), size=size), purpose=purpose)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Договор аренды.PDF", "Договор аренды.PDF"),
        ("%D0%90%D0%BA%D1%82%201.pdf", "Акт 1.pdf"),
        ("a%00b%0D%0A.pdf", "ab.pdf"),
        ("%2E%2E", "document"),
    ],
)
def test_document_keeps_a_readable_name(client, name, expected_name):
    post_file(client, content=build_pdf(), purpose="spaceDocument", name=name)

    assert Upload.objects.get().name == expected_name


def test_upload_past_the_hourly_limit_is_refused(client, monkeypatch):
    monkeypatch.setattr(views, "HOURLY_UPLOAD_LIMIT", 1)
    post_file(client, content=build_image())

    assert post_file(client, content=build_image()).json()["code"] == "rate_limited"


def test_owner_downloads_the_original_bytes_of_a_document(client):
    content = build_image(size=(3000, 2000))
    url = post_file(client, content=content, purpose="spaceDocument").json()["url"]

    assert client.get(url).getvalue() == content


@pytest.mark.parametrize("role", UserRole.values)
def test_document_is_unreadable_with_another_users_token(owner, role):
    document = create_stored_document(owner=owner)

    response = create_api_client(UserFactory(role=role)).get(f"/media/{document.id}")

    assert response.status_code == 404


def test_document_is_unreadable_without_a_token(owner):
    document = create_stored_document(owner=owner)

    assert APIClient().get(f"/media/{document.id}").status_code == 401


def test_signed_url_serves_an_attachment_to_an_image_loader(client):
    url = post_file(client, content=build_image(), purpose="attachment").json()["url"]

    response = APIClient().get(url, headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_signed_url_expires_after_an_hour(client, clock):
    url = post_file(client, content=build_image(), purpose="attachment").json()["url"]

    clock.shift(timedelta(hours=1, seconds=1))

    assert APIClient().get(url).status_code == 404


def test_signed_url_with_a_changed_signature_is_refused(client):
    url = post_file(client, content=build_image(), purpose="attachment").json()["url"]

    assert APIClient().get(f"{url}x").status_code == 404


def test_signed_url_of_an_erased_attachment_is_not_found(
    client, owner, django_capture_on_commit_callbacks
):
    url = post_file(client, content=build_image(), purpose="attachment").json()["url"]

    with django_capture_on_commit_callbacks(execute=True):
        erase_user_uploads(owner_id=owner.id)

    assert APIClient().get(url).status_code == 404
