import pytest

from dvorik.disputes.models import DisputeReason
from dvorik.disputes.tests.factories import create_dispute
from dvorik.spaces.models import Space
from dvorik.spaces.tests.factories import SpaceFactory
from dvorik.staff.pagination import PAGE_SIZE
from dvorik.staff.tests.factories import (
    create_failed_refund,
    create_pending_space,
    insert_pending_spaces,
)


def get_position(console, path):
    return console.get(path).context["position"]


def follow_next_links(console, path, *, step_count):
    paths = []
    for _ in range(step_count):
        path = get_position(console, path).next_url
        paths.append(path)
    return paths


@pytest.fixture
def listing_paths():
    return [f"/staff/spaces/{create_pending_space().id}" for _ in range(3)]


def test_item_shows_its_number_and_the_queue_size(console, listing_paths):
    assert "2 of 3" in console.get(listing_paths[1]).text


def test_item_links_to_both_neighbours(console, listing_paths):
    position = get_position(console, listing_paths[1])

    assert (position.previous_url, position.next_url) == (listing_paths[0], listing_paths[2])


def test_only_item_has_no_neighbours(console):
    position = get_position(console, f"/staff/spaces/{create_pending_space().id}")

    assert (position.previous_url, position.next_url) == (None, None)


def test_published_space_has_no_position(console):
    assert "position" not in console.get(f"/staff/spaces/{SpaceFactory().id}").context


def test_list_link_leads_to_the_page_and_row_of_the_item(console):
    insert_pending_spaces(PAGE_SIZE)
    space = create_pending_space()

    list_url = get_position(console, f"/staff/spaces/{space.id}").list_url

    assert list_url == f"/staff/queues/listings?page=2#row-{space.id}"


def test_next_links_visit_every_item_of_the_same_instant(clock, console):
    insert_pending_spaces(3)
    paths = [f"/staff/spaces/{space.id}" for space in Space.objects.all()]

    assert sorted(follow_next_links(console, paths[0], step_count=3)) == sorted(paths)


def test_next_links_lead_past_the_urgent_disputes(console):
    ordinary_dispute = create_dispute()
    urgent_disputes = [create_dispute(reason=DisputeReason.CANNOT_PARK) for _ in range(2)]
    paths = [f"/staff/disputes/{dispute.id}" for dispute in [*urgent_disputes, ordinary_dispute]]

    assert follow_next_links(console, paths[0], step_count=2) == paths[1:]


def test_next_item_links_back_to_the_decided_one(console, listing_paths):
    fields = {"action": "approve_listing", "version": 1}

    response = console.post(listing_paths[0], fields, follow=True)

    assert f'Listing approved. <a class="link" href="{listing_paths[0]}">' in response.text


def test_refund_retry_leads_to_the_next_failed_refund(console):
    paths = [f"/staff/bookings/{create_failed_refund().payment.booking_id}" for _ in range(2)]

    assert console.post(paths[0], {"action": "retry_refunds"}).url == paths[1]


def test_emptied_page_of_a_list_leads_to_the_first_page(console):
    create_pending_space()

    assert console.get("/staff/queues/listings?page=2").url == "/staff/queues/listings"
