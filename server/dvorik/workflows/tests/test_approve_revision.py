from functools import partial

import pytest

from dvorik.accounts.models import UserRole
from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.notifications.models import Notification
from dvorik.spaces.errors import ReviewOutdatedError, SelfModerationError
from dvorik.spaces.listing import Location, read_terms
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.services.moderation import reject_revision
from dvorik.spaces.tests.factories import create_complete_space, create_revision
from dvorik.uploads.tests.factories import DocumentFactory
from dvorik.workflows.errors import AddressLockedError
from dvorik.workflows.services.listings import approve_revision

BERLIN = Location("Unter den Linden 1", 52.517, 13.397)


@pytest.fixture
def moderator():
    return UserFactory(role=UserRole.MODERATOR)


@pytest.fixture
def space():
    return create_complete_space()


def test_approval_makes_the_revision_live(moderator, space):
    document_ids = frozenset([DocumentFactory(owner=space.owner).id])
    revision = create_revision(space, price_per_hour=150_00, document_ids=document_ids)

    approve_revision(moderator=moderator, revision_id=revision.id)

    space.refresh_from_db()
    assert (read_terms(space), space.current_revision) == (read_terms(revision), None)


def test_approved_move_changes_the_time_zone(moderator, space):
    revision = create_revision(space, location=BERLIN)

    approve_revision(moderator=moderator, revision_id=revision.id)

    space.refresh_from_db()
    assert space.time_zone == "Europe/Berlin"


def test_approval_leaves_a_paused_space_paused(moderator):
    revision = create_revision(create_complete_space(status=SpaceStatus.PAUSED))

    approved_revision = approve_revision(moderator=moderator, revision_id=revision.id)

    assert approved_revision.space.status == SpaceStatus.PAUSED


def test_superseded_revision_is_not_approved(moderator, space):
    reviewed_revision = create_revision(space, price_per_hour=150_00)
    create_revision(space, price_per_hour=900_00)

    with pytest.raises(ReviewOutdatedError):
        approve_revision(moderator=moderator, revision_id=reviewed_revision.id)


def test_booking_paid_after_the_submission_locks_the_address(moderator, space):
    revision = create_revision(space, location=BERLIN)
    BookingFactory(space=space)

    with pytest.raises(AddressLockedError):
        approve_revision(moderator=moderator, revision_id=revision.id)


@pytest.mark.parametrize(
    ("terms", "expected_status"),
    [({"location": BERLIN}, "cancelled"), ({"price_per_hour": 150_00}, "requested")],
)
def test_only_a_move_cancels_unpaid_bookings(moderator, space, terms, expected_status):
    booking = BookingFactory(space=space, status=BookingStatus.REQUESTED)
    revision = create_revision(space, **terms)

    approve_revision(moderator=moderator, revision_id=revision.id)

    booking.refresh_from_db()
    assert booking.status == expected_status


def test_moderator_cannot_approve_their_own_revision(moderator):
    revision = create_revision(create_complete_space(owner=moderator))

    with pytest.raises(SelfModerationError):
        approve_revision(moderator=moderator, revision_id=revision.id)


@pytest.mark.django_db(transaction=True)
def test_two_moderators_give_one_decision_on_a_revision(space):
    revision = create_revision(space)
    first, second = UserFactory.create_batch(2, role=UserRole.MODERATOR)

    results = run_concurrently(
        partial(approve_revision, moderator=first, revision_id=revision.id),
        partial(reject_revision, moderator=second, revision_id=revision.id, reason="Too high"),
    )

    assert sum(isinstance(result, ReviewOutdatedError) for result in results) == 1
    assert Notification.objects.count() == 1
