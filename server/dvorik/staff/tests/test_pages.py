"""Properties that every console page has."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.tests.factories import BookingFactory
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

MARKUP = "<img src=x onerror=alert(1)>"


def create_records(*, user, file_count=1):
    """Add an item to each queue, with `MARKUP` in every text, and return the paths to show."""
    texts = {"title": MARKUP, "address": MARKUP, "rules": MARKUP, "access_info": MARKUP}
    pending_space = create_pending_space(owner=user, **texts)
    SpacePhotoFactory.create_batch(file_count, space=pending_space)
    SpaceDocumentFactory.create_batch(file_count, space=pending_space, upload__name=MARKUP)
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
        "search": f"/staff/search?q={booking.plate}",
        "audit_log": "/staff/audit-log",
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
    expected_counts = {name: count_queries(console, path) for name, path in paths.items()}
    create_records(user=user)

    paths = create_records(user=user, file_count=4)

    assert {name: count_queries(console, path) for name, path in paths.items()} == expected_counts


def test_pages_are_in_russian_after_the_language_is_chosen(console, user):
    paths = create_records(user=user)

    console.post("/staff/language", {"language": "ru"})

    assert all("Журнал действий" in console.get(path).text for path in paths.values())


def test_audit_log_filters_by_the_affected_user(console, user):
    create_records(user=user)
    create_records(user=UserFactory())

    page = console.get("/staff/audit-log", {"affected_user_id": user.id}).context["page"]

    assert [entry.affected_user_id for entry in page.items] == [user.id]
