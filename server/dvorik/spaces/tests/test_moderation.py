from functools import partial

import pytest

from dvorik.accounts.models import UserRole
from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.notifications.models import Notification
from dvorik.spaces.errors import ReviewOutdatedError, SelfModerationError
from dvorik.spaces.listing import read_content
from dvorik.spaces.models import ReviewStatus, SpaceStatus
from dvorik.spaces.services.moderation import (
    approve_content_change,
    approve_listing,
    reject_content_change,
    reject_listing,
    reject_revision,
    unpublish_space,
)
from dvorik.spaces.tests.factories import (
    create_complete_space,
    create_content_change,
    create_revision,
    edit_listing,
)
from dvorik.uploads.tests.factories import UploadFactory


@pytest.fixture
def moderator():
    return UserFactory(role=UserRole.MODERATOR)


@pytest.fixture
def pending_space():
    return create_complete_space(status=SpaceStatus.PENDING)


@pytest.fixture
def space():
    return create_complete_space()


def test_approval_publishes_the_listing(moderator, pending_space):
    approve_listing(moderator=moderator, space_id=pending_space.id, version=1)

    pending_space.refresh_from_db()
    assert pending_space.status == SpaceStatus.APPROVED


def test_rejection_stores_the_reason(moderator, pending_space):
    reject_listing(moderator=moderator, space_id=pending_space.id, version=1, reason="Blurred")

    pending_space.refresh_from_db()
    assert (pending_space.status, pending_space.reject_reason) == ("rejected", "Blurred")


def test_owner_gets_a_push_in_their_language(moderator):
    space = create_complete_space(status=SpaceStatus.PENDING, owner__language="ru")

    reject_listing(moderator=moderator, space_id=space.id, version=1, reason="Скан размыт")

    assert Notification.objects.values_list("user", "title", "body", "link").get() == (
        space.owner_id,
        "Объявление нужно исправить",
        "Courtyard bay: Скан размыт",
        f"dvorik://my-spaces/{space.id}",
    )


def test_listing_edited_during_the_review_is_not_approved(moderator, pending_space):
    reviewed_version = pending_space.version
    edit_listing(pending_space, terms={"price_per_hour": 900_00})

    with pytest.raises(ReviewOutdatedError):
        approve_listing(moderator=moderator, space_id=pending_space.id, version=reviewed_version)


def test_moderator_cannot_decide_their_own_listing(moderator):
    space = create_complete_space(status=SpaceStatus.PENDING, owner=moderator)

    with pytest.raises(SelfModerationError):
        approve_listing(moderator=moderator, space_id=space.id, version=1)


def test_moderator_cannot_decide_their_own_content_change(moderator):
    change = create_content_change(create_complete_space(owner=moderator))

    with pytest.raises(SelfModerationError):
        approve_content_change(moderator=moderator, change_id=change.id)


@pytest.mark.django_db(transaction=True)
def test_two_moderators_give_one_decision_on_a_listing(pending_space):
    first, second = UserFactory.create_batch(2, role=UserRole.MODERATOR)

    results = run_concurrently(
        partial(approve_listing, moderator=first, space_id=pending_space.id, version=1),
        partial(reject_listing, moderator=second, space_id=pending_space.id, version=1, reason="-"),
    )

    assert sum(isinstance(result, ReviewOutdatedError) for result in results) == 1
    assert Notification.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_two_moderators_give_one_decision_on_a_content_change(space):
    change = create_content_change(space)
    first, second = UserFactory.create_batch(2, role=UserRole.MODERATOR)

    results = run_concurrently(
        partial(approve_content_change, moderator=first, change_id=change.id),
        partial(reject_content_change, moderator=second, change_id=change.id, reason="Spam"),
    )

    assert sum(isinstance(result, ReviewOutdatedError) for result in results) == 1


def test_rejected_revision_leaves_the_live_version_unchanged(moderator, space):
    revision = create_revision(space, price_per_hour=150_00)

    reject_revision(moderator=moderator, revision_id=revision.id, reason="Too high")

    space.refresh_from_db()
    assert (space.status, space.price_per_hour) == (SpaceStatus.APPROVED, 100_00)
    assert space.current_revision.reject_reason == "Too high"


def test_approved_content_change_keeps_the_new_content(moderator, space):
    change = create_content_change(space, title="New title")

    approve_content_change(moderator=moderator, change_id=change.id)

    space.refresh_from_db()
    assert (space.title, space.current_content_change) == ("New title", None)


def test_rejected_content_change_restores_the_approved_content(moderator, space):
    approved_content = read_content(space)
    new_photo = UploadFactory(owner=space.owner)
    change = create_content_change(space, title="Spam", rules="Spam", photo_ids=(new_photo.id,))

    reject_content_change(moderator=moderator, change_id=change.id, reason="Spam")

    space.refresh_from_db()
    assert read_content(space) == approved_content


def test_superseded_content_change_is_not_approved(moderator, space):
    reviewed_change = create_content_change(space, title="Harmless")
    create_content_change(space, title="Spam")

    with pytest.raises(ReviewOutdatedError):
        approve_content_change(moderator=moderator, change_id=reviewed_change.id)


def test_unpublishing_rejects_the_space_and_withdraws_its_revision(moderator, space):
    revision = create_revision(space)

    unpublish_space(moderator=moderator, space_id=space.id, reason="Fraud")

    space.refresh_from_db()
    revision.refresh_from_db()
    assert (space.status, revision.status) == (SpaceStatus.REJECTED, ReviewStatus.SUPERSEDED)
