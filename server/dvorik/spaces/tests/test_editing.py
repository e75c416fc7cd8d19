import pytest

from dvorik.spaces.listing import Location, read_terms
from dvorik.spaces.models import ContentChange, ReviewStatus, SpaceRevision, SpaceStatus
from dvorik.spaces.services.editing import erase_owned_spaces
from dvorik.spaces.tests.factories import (
    create_complete_space,
    create_content_change,
    create_revision,
    edit_listing,
)
from dvorik.uploads.models import Upload
from dvorik.uploads.services import erase_user_uploads
from dvorik.uploads.tests.factories import DocumentFactory, UploadFactory


@pytest.fixture
def space():
    return create_complete_space()


@pytest.mark.parametrize(
    "terms",
    [
        {"price_per_hour": 150_00},
        {"price_per_day": None},
        {"location": Location("Тверская улица, 9", 55.7580, 37.6120)},
        {"location": Location("Тверская улица, 7", 55.7581, 37.6120)},
    ],
)
def test_changed_terms_stay_in_a_revision(space, terms):
    live_terms = read_terms(space)

    revision = create_revision(space, **terms)

    space.refresh_from_db()
    assert (space.status, read_terms(space)) == (SpaceStatus.APPROVED, live_terms)
    assert read_terms(revision) == live_terms._replace(**terms)


def test_changed_documents_stay_in_a_revision(space):
    document = DocumentFactory(owner=space.owner)

    revision = create_revision(space, document_ids=frozenset([document.id]))

    assert revision.documents.get().upload == document
    assert space.documents.get().upload != document


def test_paused_space_also_needs_a_revision():
    space = create_complete_space(status=SpaceStatus.PAUSED)

    create_revision(space, price_per_hour=150_00)

    assert (space.status, space.price_per_hour) == (SpaceStatus.PAUSED, 100_00)


def test_newer_revision_supersedes_the_pending_one(space):
    first_revision = create_revision(space, price_per_hour=150_00)

    create_revision(space, price_per_hour=170_00)

    first_revision.refresh_from_db()
    assert first_revision.status == ReviewStatus.SUPERSEDED
    assert first_revision.price_per_hour == 150_00


def test_repeated_edit_keeps_the_pending_revision(space):
    assert create_revision(space) == create_revision(space)


def test_restoring_the_live_terms_withdraws_the_revision(space):
    create_revision(space)

    edit_listing(space)

    assert space.current_revision is None
    assert SpaceRevision.objects.get().status == ReviewStatus.SUPERSEDED


def test_unchanged_listing_queues_nothing(space):
    edit_listing(space)

    assert (SpaceRevision.objects.count(), ContentChange.objects.count()) == (0, 0)


@pytest.mark.parametrize("field", ["title", "rules"])
def test_changed_text_applies_at_once_and_is_queued(space, field):
    change = create_content_change(space, **{field: "New text"})

    space.refresh_from_db()
    assert (getattr(space, field), change.status) == ("New text", ReviewStatus.PENDING)


def test_changed_photos_apply_at_once_and_are_queued(space):
    previous_photo = space.photos.get().upload
    new_photo = UploadFactory(owner=space.owner)

    change = create_content_change(space, photo_ids=(new_photo.id,))

    assert space.photos.get().upload == new_photo
    assert change.previous_photos.get().upload == previous_photo


def test_second_content_change_is_compared_with_the_approved_content(space):
    create_content_change(space, title="Second")

    assert create_content_change(space, title="Third").previous_title == "Courtyard bay"


def test_pending_space_takes_new_terms_directly():
    space = create_complete_space(status=SpaceStatus.PENDING)

    edit_listing(space, terms={"price_per_hour": 150_00})

    assert (space.price_per_hour, space.current_revision) == (150_00, None)


def test_erased_space_keeps_no_personal_data(space):
    erase_owned_spaces(owner=space.owner)

    space.refresh_from_db()
    assert (space.status, space.address, space.access_info, space.lat) == ("removed", "", "", 0)


def test_erased_spaces_release_every_upload(space):
    edit_listing(space, terms={"price_per_hour": 150_00}, content={"title": "New"})

    erase_owned_spaces(owner=space.owner)
    erase_user_uploads(owner_id=space.owner_id)

    assert not Upload.objects.exists()
