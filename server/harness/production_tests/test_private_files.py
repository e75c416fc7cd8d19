import psycopg
import pytest
import requests

from harness.locations import DATABASE_URL, S3_URL
from harness.programs import PRIVATE_BUCKET, PUBLIC_BUCKET

PRIVATE_PURPOSES = ["spaceDocument", "attachment"]


def get_file_key(upload):
    with psycopg.connect(DATABASE_URL) as connection:
        query = "SELECT file_key FROM uploads_upload WHERE id = %s"
        return connection.execute(query, [upload["id"]]).fetchone()[0]


def test_anyone_reads_a_space_photo_from_s3(upload_image):
    url = upload_image("spacePhoto")["url"]

    response = requests.get(url)

    assert url.startswith(S3_URL)
    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


@pytest.mark.parametrize("bucket", [PUBLIC_BUCKET, PRIVATE_BUCKET])
def test_nobody_lists_a_bucket(topology, bucket):
    assert requests.get(f"{S3_URL}/{bucket}").status_code == 403


@pytest.mark.parametrize("purpose", PRIVATE_PURPOSES)
@pytest.mark.parametrize(
    ("bucket", "expected_status"), [(PRIVATE_BUCKET, 403), (PUBLIC_BUCKET, 404)]
)
def test_key_of_a_private_file_reads_nothing_from_s3(
    upload_image, purpose, bucket, expected_status
):
    file_key = get_file_key(upload_image(purpose))

    assert requests.get(f"{S3_URL}/{bucket}/{file_key}").status_code == expected_status


def test_owner_downloads_a_document(call_api, account, upload_image):
    response = call_api("GET", upload_image("spaceDocument")["url"], account=account)

    assert (response.status_code, response.content[:2]) == (200, b"\xff\xd8")


def test_document_needs_a_token(call_api, upload_image):
    assert call_api("GET", upload_image("spaceDocument")["url"]).status_code == 401


def test_another_user_cannot_download_a_document(call_api, upload_image):
    stranger = call_api("POST", "/dev/users").json()

    response = call_api("GET", upload_image("spaceDocument")["url"], account=stranger)

    assert response.status_code == 404


@pytest.mark.parametrize(("url_suffix", "expected_status"), [("", 200), ("x", 404)])
def test_attachment_needs_its_exact_signature(call_api, upload_image, url_suffix, expected_status):
    response = call_api("GET", upload_image("attachment")["url"] + url_suffix)

    assert response.status_code == expected_status
