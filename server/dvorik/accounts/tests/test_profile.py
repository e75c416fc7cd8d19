import pytest

from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.uploads.models import Upload, UploadPurpose
from dvorik.uploads.tests.factories import UploadFactory


def patch_profile(user, **fields):
    return create_api_client(user).patch("/me", fields)


def create_user_with_avatar():
    user = UserFactory()
    user.avatar = UploadFactory(owner=user, purpose=UploadPurpose.AVATAR)
    user.save()
    return user


def test_update_changes_only_the_given_field():
    profile = patch_profile(UserFactory(name="Anna"), language="ru").json()

    assert (profile["name"], profile["language"]) == ("Anna", "ru")


def test_user_cannot_change_their_role():
    assert patch_profile(UserFactory(), role="moderator").json()["role"] == "user"


@pytest.mark.parametrize("name", ["", "   ", "A" * 51, "An\x00na"])
def test_invalid_name_is_refused(name):
    assert patch_profile(UserFactory(), name=name).status_code == 400


def test_own_upload_becomes_the_avatar():
    upload = UploadFactory(purpose=UploadPurpose.AVATAR)

    profile = patch_profile(upload.owner, avatarId=upload.id).json()

    assert profile["avatarUrl"].endswith(upload.thumbnail_key)


def test_upload_of_another_user_is_refused():
    upload = UploadFactory(purpose=UploadPurpose.AVATAR)

    assert patch_profile(UserFactory(), avatarId=upload.id).json()["code"] == "upload_not_found"


def test_upload_for_another_purpose_is_refused():
    upload = UploadFactory(purpose=UploadPurpose.ATTACHMENT)

    assert patch_profile(upload.owner, avatarId=upload.id).json()["code"] == "upload_not_found"


def test_removing_the_avatar_deletes_its_upload():
    profile = patch_profile(create_user_with_avatar(), avatarId=None).json()

    assert profile["avatarUrl"] is None
    assert not Upload.objects.exists()


def test_repeating_the_avatar_request_keeps_its_upload():
    user = create_user_with_avatar()

    patch_profile(user, avatarId=user.avatar_id)

    assert Upload.objects.exists()
