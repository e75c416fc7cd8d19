from datetime import timedelta

import pytest

from dvorik.accounts.models import UserStatus
from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.errors import NotFoundError
from dvorik.spaces.tests.factories import SpacePhotoFactory
from dvorik.uploads.models import Upload
from dvorik.uploads.services import delete_unattached_uploads, erase_user_uploads
from dvorik.uploads.tests.factories import UploadFactory
from dvorik.uploads.tests.files import create_stored_document, create_stored_photo


@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(days=30), 1), (timedelta(days=30, seconds=1), 0)]
)
def test_unattached_upload_is_kept_for_30_days(clock, age, expected_count):
    UploadFactory()
    clock.shift(age)

    delete_unattached_uploads()

    assert Upload.objects.count() == expected_count


def test_attached_uploads_are_kept(clock):
    SpacePhotoFactory()
    UserFactory(avatar=UploadFactory())
    clock.shift(timedelta(days=31))

    delete_unattached_uploads()

    assert Upload.objects.count() == 2


def test_erasure_deletes_the_files_of_one_user(tmp_path, django_capture_on_commit_callbacks):
    owner = UserFactory()
    create_stored_photo(owner=owner)
    create_stored_document(owner=owner)
    other_document = create_stored_document(owner=UserFactory())

    with django_capture_on_commit_callbacks(execute=True):
        erase_user_uploads(owner_id=owner.id)

    assert list(tmp_path.rglob("*.*")) == [tmp_path / "private" / other_document.file_key]


def test_upload_that_ends_after_account_deletion_leaves_no_file(
    tmp_path, django_capture_on_commit_callbacks
):
    owner = UserFactory(status=UserStatus.DELETED)

    with django_capture_on_commit_callbacks(execute=True), pytest.raises(NotFoundError):
        create_stored_photo(owner=owner)

    assert list(tmp_path.rglob("*.*")) == []
