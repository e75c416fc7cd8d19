import uuid

import pytest

from dvorik.accounts.models import Block, User, UserStatus
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.chat.models import Thread
from dvorik.chat.services import threads
from dvorik.chat.services.threads import close_dispute_threads, open_dispute_thread
from dvorik.chat.tests.factories import create_booking_thread, create_message
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import SpaceFactory, create_complete_space


def fetch_thread(user, thread):
    return create_api_client(user).get(f"/threads/{thread.id}").json()


def list_thread_ids(user):
    return [row["id"] for row in create_api_client(user).get("/threads").json()["results"]]


def test_driver_opens_a_thread_before_any_booking():
    space = SpaceFactory()

    body = create_api_client(UserFactory()).post(f"/spaces/{space.id}/thread").json()

    assert (body["kind"], body["booking"], body["readOnlyReason"]) == ("booking", None, None)
    assert body["counterpart"]["id"] == str(space.owner_id)


@pytest.mark.parametrize("party", ["driver", "owner"])
def test_either_party_reaches_the_same_thread_from_a_booking(thread, party):
    booking = BookingFactory(space=thread.space, driver=thread.user)

    response = create_api_client(getattr(booking, party)).post(f"/bookings/{booking.id}/thread")

    assert response.json()["id"] == str(thread.id)


@pytest.mark.django_db(transaction=True)
def test_concurrent_opening_creates_one_thread():
    driver, space = UserFactory(), SpaceFactory()

    run_concurrently(*[lambda: create_booking_thread(driver=driver, space=space)] * 2)

    assert Thread.objects.get().memberships.count() == 2


def test_thread_shows_the_latest_booking(thread):
    BookingFactory(space=thread.space, driver=thread.user, status=BookingStatus.CANCELLED)
    latest_booking = BookingFactory(space=thread.space, driver=thread.user)

    body = fetch_thread(thread.owner, thread)

    assert (body["bookingId"], body["booking"]["status"]) == (str(latest_booking.id), "paid")


def test_owner_cannot_open_a_thread_about_their_own_space():
    space = SpaceFactory()

    response = create_api_client(space.owner).post(f"/spaces/{space.id}/thread")

    assert response.json()["code"] == "own_space_thread"


def test_unpublished_space_has_no_thread():
    space = SpaceFactory(status=SpaceStatus.PENDING)

    response = create_api_client(UserFactory()).post(f"/spaces/{space.id}/thread")

    assert response.status_code == 404


def test_stranger_cannot_open_a_bookings_thread():
    response = create_api_client(UserFactory()).post(f"/bookings/{BookingFactory().id}/thread")

    assert response.status_code == 404


def test_new_space_threads_have_a_daily_limit(thread, monkeypatch):
    monkeypatch.setattr(threads, "DAILY_SPACE_THREAD_LIMIT", 1)

    response = create_api_client(thread.user).post(f"/spaces/{SpaceFactory().id}/thread")

    assert response.json()["code"] == "rate_limited"


def test_user_has_one_support_thread():
    client = create_api_client(UserFactory())

    first, second = (client.post("/support/thread").json() for _ in range(2))

    assert (first["id"], first["counterpart"]) == (second["id"], None)


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("get", "/messages"), ("post", "/read")]
)
def test_non_member_gets_404(thread, method, suffix):
    send_request = getattr(create_api_client(UserFactory()), method)

    response = send_request(f"/threads/{thread.id}{suffix}", {"sequence": 1})

    assert response.status_code == 404


def test_empty_thread_is_in_nobodys_list(thread):
    assert list_thread_ids(thread.user) == list_thread_ids(thread.owner) == []


def test_list_starts_with_the_latest_message(thread):
    other_thread = create_booking_thread(driver=thread.user)
    create_message(other_thread)
    create_message(thread)

    assert list_thread_ids(thread.user) == [str(thread.id), str(other_thread.id)]


def test_list_has_a_constant_query_count(django_assert_num_queries):
    space = create_complete_space()
    for _ in range(5):
        create_message(create_booking_thread(space=space))
    client = create_api_client(space.owner)

    with django_assert_num_queries(2):
        response = client.get("/threads")

    assert len(response.json()["results"]) == 5


def test_each_party_sees_only_their_own_dispute_thread():
    booking, dispute_id = BookingFactory(), uuid.uuid4()

    driver_thread, owner_thread = (
        open_dispute_thread(user=user, dispute_id=dispute_id, booking=booking)
        for user in (booking.driver, booking.owner)
    )

    assert list_thread_ids(booking.driver) == [str(driver_thread.id)]
    assert list_thread_ids(booking.owner) == [str(owner_thread.id)]


def test_closed_dispute_thread_is_read_only():
    booking = BookingFactory()
    thread = open_dispute_thread(user=booking.driver, dispute_id=uuid.uuid4(), booking=booking)

    close_dispute_threads(dispute_id=thread.dispute_id)

    assert fetch_thread(booking.driver, thread)["readOnlyReason"] == "closed"


def test_block_makes_the_thread_read_only_for_both(thread):
    Block.objects.create(blocker=thread.owner, blocked=thread.user)

    assert fetch_thread(thread.owner, thread)["readOnlyReason"] == "blockedByMe"
    assert fetch_thread(thread.user, thread)["readOnlyReason"] == "blockedByOther"


@pytest.mark.parametrize(
    ("status", "expected_reason"),
    [(UserStatus.SUSPENDED, "userSuspended"), (UserStatus.DELETED, "userDeleted")],
)
def test_inactive_counterpart_makes_the_thread_read_only(thread, status, expected_reason):
    User.objects.filter(id=thread.owner_id).update(status=status)

    assert fetch_thread(thread.user, thread)["readOnlyReason"] == expected_reason
