"""Properties that every console page has."""

from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.chat.models import Thread
from dvorik.chat.tests.factories import (
    create_attachment,
    create_booking_thread,
    create_message,
    create_support_thread,
)
from dvorik.disputes.tests.factories import create_dispute
from dvorik.payouts.tests.factories import PayoutAccountFactory, create_earning, pay_out
from dvorik.reports.tests.factories import report_target
from dvorik.reviews.tests.factories import ReviewFactory
from dvorik.spaces.tests.factories import (
    SpaceDocumentFactory,
    SpacePhotoFactory,
    create_complete_space,
    create_content_change,
    create_revision,
)
from dvorik.staff.models import AuditAction
from dvorik.staff.queues.registry import QUEUE_CLASSES
from dvorik.staff.services.audit import record_action
from dvorik.staff.tests.factories import (
    ModeratorFactory,
    create_failed_refund,
    create_pending_space,
)
from dvorik.workflows.services.deletion import delete_account

MARKUP = "<img src=x onerror=alert(1)>"


def create_records(*, user, row_count=1):
    """Add an item to each queue, with `MARKUP` in every text, and return the paths to show."""
    texts = {"title": MARKUP, "address": MARKUP, "rules": MARKUP, "access_info": MARKUP}
    pending_space = create_pending_space(owner=user, **texts)
    SpacePhotoFactory.create_batch(row_count, space=pending_space)
    SpaceDocumentFactory.create_batch(row_count, space=pending_space, upload__name=MARKUP)
    space = create_complete_space(owner=user, **texts)
    change = create_content_change(space, title=f"{MARKUP} 2")
    revision = create_revision(space)
    booking = BookingFactory(space=space, driver__name=MARKUP, note=MARKUP)
    create_failed_refund(booking)
    record_action(
        moderator=ModeratorFactory(name=MARKUP),
        action=AuditAction.APPROVE_LISTING,
        target=space,
        affected_user_id=user.id,
    )
    return {
        "dashboard": "/staff/",
        **{queue.slug: f"/staff/queues/{queue.slug}" for queue in QUEUE_CLASSES},
        "pending_space": f"/staff/spaces/{pending_space.id}",
        "published_space": f"/staff/spaces/{space.id}",
        "revision": f"/staff/revisions/{revision.id}",
        "content_change": f"/staff/content-changes/{change.id}",
        "booking": f"/staff/bookings/{booking.id}",
        "user_bookings": f"/staff/users/{user.id}?tab=owner",
        "user_spaces": f"/staff/users/{user.id}?tab=spaces",
        "search": "/staff/search?q=onerror",
        "audit_log": "/staff/audit-log",
        "owner_payouts": f"/staff/payouts/{create_paid_owner(payout_count=row_count).id}",
        **create_safety_records(booking=booking, row_count=row_count),
    }


def create_paid_owner(*, payout_count):
    owner = PayoutAccountFactory(owner__name=MARKUP, recipient_name=MARKUP).owner
    create_earning(owner)
    for _ in range(payout_count):
        pay_out(owner, 10_00, transfer_reference=MARKUP)
    return owner


def create_safety_records(*, booking, row_count):
    user = booking.owner
    dispute = create_dispute(booking=booking, text=MARKUP)
    support_thread = create_support_thread(user=booking.driver)
    chat_thread = create_booking_thread(driver=booking.driver, space=booking.space)
    for thread in [support_thread, chat_thread, *Thread.objects.filter(dispute_id=dispute.id)]:
        for _ in range(row_count):
            create_message(thread, text=MARKUP, attachment_id=create_attachment(thread.user).id)
    space_reports = [report_target(booking.space, comment=MARKUP) for _ in range(row_count)]
    return {
        "dispute": f"/staff/disputes/{dispute.id}",
        "thread": f"/staff/threads/{support_thread.id}",
        "new_messages": f"/staff/threads/{support_thread.id}/new-messages?sequence=0",
        "space_report": f"/staff/reports/{space_reports[0].id}",
        "review_report": f"/staff/reports/{report_target(ReviewFactory(text=MARKUP)).id}",
        "thread_report": f"/staff/reports/{report_target(chat_thread, reporter=user).id}",
    }


def count_queries(console, path):
    with CaptureQueriesContext(connection) as queries:
        assert console.get(path).status_code == 200
    return len(queries)


@pytest.fixture
def user():
    return UserFactory(name=MARKUP)


def test_markup_is_shown_as_text(console, user):
    paths = create_records(user=user)

    pages = {name: console.get(path).text for name, path in paths.items()}

    assert [name for name, html in pages.items() if MARKUP in html] == []
    assert [name for name, html in pages.items() if "&lt;img" not in html] == []


def test_query_count_does_not_grow_with_the_rows(console, user):
    paths = create_records(user=user)
    # A queue's last item needs one more query to find the next one, so each item gets a successor.
    create_records(user=user)
    expected_counts = {name: count_queries(console, path) for name, path in paths.items()}

    paths = create_records(user=user, row_count=4)
    create_records(user=user)

    assert {name: count_queries(console, path) for name, path in paths.items()} == expected_counts


def test_console_is_in_russian_after_the_language_is_chosen(console, user):
    paths = create_records(user=user)

    console.post("/staff/language", {"language": "ru"})

    assert "Журнал действий" in console.get(paths["dashboard"]).text


def test_pages_open_after_both_parties_deleted_their_accounts(clock, console, user):
    paths = create_records(user=user)
    clock.shift(timedelta(days=3))
    for party in (user, user.owner_bookings.get().driver):
        delete_account(user_id=party.id)
    console.force_login(ModeratorFactory())

    missing_pages = [name for name, path in paths.items() if console.get(path).status_code != 200]

    # Deletion erases these two rows.
    assert missing_pages == ["revision", "content_change"]


def test_owner_without_bookings_opens_on_their_spaces(console):
    owner = create_complete_space().owner

    assert console.get(f"/staff/users/{owner.id}").context["current_tab"] == "spaces"


def test_audit_log_filters_by_the_affected_user(console, user):
    create_records(user=user)
    create_records(user=UserFactory())

    page = console.get("/staff/audit-log", {"affected_user_id": user.id}).context["page"]

    assert [entry.affected_user_id for entry in page.items] == [user.id]
