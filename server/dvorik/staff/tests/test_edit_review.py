import pytest

from dvorik.bookings.tests.factories import BookingFactory
from dvorik.spaces.listing import Location
from dvorik.spaces.models import ReviewStatus
from dvorik.spaces.tests.factories import (
    create_complete_space,
    create_content_change,
    create_revision,
)


@pytest.fixture
def space():
    return create_complete_space(title="Quiet bay", price_per_hour=100_00)


def test_revision_page_marks_the_old_and_the_new_price(console, space):
    revision = create_revision(space, price_per_hour=150_50)

    response = console.get(f"/staff/revisions/{revision.id}")

    assert "<del>100\xa0₽</del>" in response.text
    assert "<ins>150.50\xa0₽</ins>" in response.text


@pytest.mark.parametrize(
    ("action", "expected_price"), [("approve_revision", 150_00), ("reject_revision", 100_00)]
)
def test_only_approval_makes_the_new_price_live(console, space, action, expected_price):
    revision = create_revision(space, price_per_hour=150_00)

    response = console.post(f"/staff/revisions/{revision.id}", {"action": action, "comment": "No"})

    space.refresh_from_db()
    assert (response.url, space.price_per_hour) == ("/staff/queues/revisions", expected_price)


def test_new_address_of_a_booked_space_is_refused_with_the_cause(console, space):
    revision = create_revision(space, location=Location("Арбат, 1", 55.752, 37.6))
    BookingFactory(space=space)

    response = console.post(f"/staff/revisions/{revision.id}", {"action": "approve_revision"})

    revision.refresh_from_db()
    assert "paid or active bookings" in response.text
    assert revision.status == ReviewStatus.PENDING


def test_superseded_revision_offers_no_decision(console, space):
    revision = create_revision(space, price_per_hour=150_00)
    create_revision(space, price_per_hour=200_00)

    response = console.get(f"/staff/revisions/{revision.id}")

    assert "needs no decision" in response.text
    assert "approve_revision" not in response.text


def test_content_page_marks_only_the_changed_words(console, space):
    change = create_content_change(space, title="Quiet garage")

    response = console.get(f"/staff/content-changes/{change.id}")

    assert "Quiet <ins>garage</ins>" in response.text


@pytest.mark.parametrize(
    ("action", "expected_title"),
    [("approve_content_change", "Call me"), ("reject_content_change", "Quiet bay")],
)
def test_only_rejection_restores_the_earlier_title(console, space, action, expected_title):
    change = create_content_change(space, title="Call me")
    fields = {"action": action, "templates": ["contact_details"]}

    response = console.post(f"/staff/content-changes/{change.id}", fields)

    space.refresh_from_db()
    assert (response.url, space.title) == ("/staff/queues/content", expected_title)
