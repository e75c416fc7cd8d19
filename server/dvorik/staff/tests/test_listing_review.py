import pytest

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.notifications.models import Notification
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory, edit_listing
from dvorik.staff.models import AuditEntry
from dvorik.staff.tests.factories import create_console_client, create_pending_space


def post_decision(console, space, action="approve_listing", **fields):
    fields = {"action": action, "version": space.version, **fields}
    response = console.post(f"/staff/spaces/{space.id}", fields)
    space.refresh_from_db()
    return response


def test_approval_publishes_the_space(console):
    space = create_pending_space()

    post_decision(console, space)

    assert space.status == SpaceStatus.APPROVED


def test_decision_notifies_the_owner(console):
    space = create_pending_space()

    post_decision(console, space)

    assert Notification.objects.get().user == space.owner


def test_decision_is_audited_by_ids(console, moderator):
    space = create_pending_space()

    post_decision(console, space)

    fields = ["moderator", "action", "target_type", "target_id", "affected_user_id"]
    expected_entry = (moderator.id, "approve_listing", "space", space.id, space.owner_id)
    assert AuditEntry.objects.values_list(*fields).get() == expected_entry


@pytest.mark.parametrize(("decided_index", "expected_index"), [(0, 1), (1, 2), (2, 0)])
def test_decision_leads_to_the_next_listing(console, decided_index, expected_index):
    spaces = [create_pending_space() for _ in range(3)]

    response = post_decision(console, spaces[decided_index])

    assert response.url == f"/staff/spaces/{spaces[expected_index].id}"


def test_last_decision_leads_to_the_empty_queue(console):
    assert post_decision(console, create_pending_space()).url == "/staff/queues/listings"


def test_rejection_joins_templates_in_the_owners_language_and_the_comment(console):
    space = create_pending_space(owner=UserFactory(language="ru"))

    post_decision(console, space, "reject_listing", templates=["wrong_location"], comment="Дом 5?")

    assert space.reject_reason == "Адрес не совпадает с точкой на карте. Дом 5?"


@pytest.mark.parametrize(
    ("comment", "expected_text"),
    [("  ", "Choose a reason"), ("a" * 501, "at most 500"), ("a\x00", "Null characters")],
    ids=["empty", "too_long", "nul"],
)
def test_invalid_reason_names_the_cause(console, comment, expected_text):
    space = create_pending_space()

    response = post_decision(console, space, "reject_listing", comment=comment)

    assert expected_text in response.text
    assert space.status == SpaceStatus.PENDING


def test_listing_that_was_edited_after_it_was_opened_is_not_approved(console):
    space = create_pending_space()
    opened_version = space.version
    edit_listing(space, content={"title": "Edited title"})

    response = post_decision(console, space, version=opened_version)

    assert "decided or edited after you opened it" in response.text
    assert space.status == SpaceStatus.PENDING


def test_refused_rejection_keeps_the_typed_reason(console):
    space = create_pending_space()

    response = post_decision(console, space, "reject_listing", version=0, comment="Blurry scan")

    assert "Blurry scan</textarea>" in response.text


def test_moderator_cannot_approve_their_own_space(console, moderator):
    space = create_pending_space(owner=moderator)

    post_decision(console, space)

    assert space.status == SpaceStatus.PENDING
    assert not AuditEntry.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_two_moderators_deciding_at_once_give_one_decision():
    space = create_pending_space()
    path, fields = f"/staff/spaces/{space.id}", {"version": space.version, "comment": "No"}
    first_console, second_console = create_console_client(), create_console_client()

    responses = run_concurrently(
        lambda: first_console.post(path, {"action": "approve_listing", **fields}),
        lambda: second_console.post(path, {"action": "reject_listing", **fields}),
    )

    assert sorted(response.status_code for response in responses) == [200, 302]
    assert (AuditEntry.objects.count(), Notification.objects.count()) == (1, 1)


def test_published_space_can_be_taken_off_the_map(console):
    space = SpaceFactory()

    post_decision(console, space, "unpublish_space", comment="Not a parking space")

    assert space.status == SpaceStatus.REJECTED


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        (BookingStatus.REQUESTED, BookingStatus.CANCELLED),
        (BookingStatus.AWAITING_PAYMENT, BookingStatus.CANCELLED),
        (BookingStatus.PAID, BookingStatus.PAID),
    ],
)
def test_take_down_cancels_only_unpaid_bookings(clock, console, status, expected_status):
    booking = BookingFactory(status=status)

    post_decision(console, booking.space, "unpublish_space", comment="Fraud")

    booking.refresh_from_db()
    assert booking.status == expected_status


def test_page_shows_earlier_decisions_about_the_owner(console):
    rejected_space = create_pending_space()
    post_decision(create_console_client(), rejected_space, "reject_listing", comment="No")
    space = create_pending_space(owner=rejected_space.owner)

    assert "Listing rejected" in console.get(f"/staff/spaces/{space.id}").text


def test_rejected_listing_labels_the_reason_as_the_owners_text(console):
    space = SpaceFactory(status=SpaceStatus.REJECTED, reject_reason="The scan is unreadable.")

    response = console.get(f"/staff/spaces/{space.id}")

    assert "The reason, as the owner sees it" in response.text
