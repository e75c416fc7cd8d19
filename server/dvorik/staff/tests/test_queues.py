from datetime import timedelta

from django.utils import timezone

from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory, create_complete_space, create_revision
from dvorik.staff.pagination import PAGE_SIZE
from dvorik.staff.queues.base import MAX_COUNTED_SIZE
from dvorik.staff.tests.factories import create_pending_space, insert_pending_spaces


def get_queue_sizes(console):
    return {queue.slug: size for queue, size in console.get("/staff/").context["queue_sizes"]}


def test_queue_size_counts_only_waiting_items(console):
    create_pending_space()
    SpaceFactory(status=SpaceStatus.REJECTED)

    assert get_queue_sizes(console)["listings"] == 1


def test_queues_leave_out_the_moderators_own_spaces(console, moderator):
    create_pending_space(owner=moderator)
    create_revision(create_complete_space(owner=moderator))

    assert set(get_queue_sizes(console).values()) == {0}


def test_dashboard_shows_the_oldest_item_and_its_age(clock, console):
    create_pending_space(title="Newer bay")
    create_pending_space(title="Older bay", submitted_at=timezone.now() - timedelta(hours=5))

    response = console.get("/staff/")

    assert "Older bay" in response.text
    assert "Oldest · 5\xa0hours" in response.text


def test_new_item_has_waited_under_a_minute(clock, console):
    create_pending_space()

    assert "Oldest · under a minute" in console.get("/staff/").text


def test_size_above_the_counting_limit_is_shown_as_a_lower_bound(console):
    insert_pending_spaces(MAX_COUNTED_SIZE + 2)

    assert "999+" in console.get("/staff/").text


def test_pages_list_each_item_once(console):
    insert_pending_spaces(PAGE_SIZE + 1)

    pages = [console.get(f"/staff/queues/listings?page={n}").context["page"] for n in (1, 2)]

    assert len({space.id for page in pages for space in page.items}) == PAGE_SIZE + 1
    assert [page.has_next for page in pages] == [True, False]
