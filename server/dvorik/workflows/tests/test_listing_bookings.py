import pytest

from dvorik.accounts.tests.factories import create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.notifications.models import Notification
from dvorik.spaces.models import SpaceStatus
from dvorik.spaces.tests.factories import create_complete_space
from dvorik.workflows.tests.listing_requests import build_listing_body

FRIDAY_MORNING = [{"weekday": 4, "from": "08:00", "to": "12:00"}]


@pytest.fixture
def space(clock):
    return create_complete_space()


@pytest.fixture
def client(space):
    return create_api_client(space.owner)


def edit_space(client, space, **overrides):
    return client.put(f"/me/spaces/{space.id}", build_listing_body(space.owner, **overrides))


@pytest.mark.parametrize("change", [{"address": "Тверская улица, 9"}, {"lat": 55.7581}])
def test_address_is_locked_by_a_paid_booking(client, space, change):
    BookingFactory(space=space)

    assert edit_space(client, space, **change).json()["code"] == "address_locked"


def test_address_unlocks_when_the_booking_ends(client, space, clock):
    booking = BookingFactory(space=space)
    clock.move_to(booking.end)

    assert edit_space(client, space, address="Тверская улица, 9").status_code == 200


@pytest.mark.parametrize("status", [BookingStatus.PAID, BookingStatus.ACTIVE])
def test_space_with_a_confirmed_booking_cannot_be_removed(client, space, status):
    BookingFactory(space=space, status=status)

    assert client.delete(f"/me/spaces/{space.id}").json()["code"] == "space_has_bookings"


def test_space_with_a_finished_booking_is_removed(client, space):
    BookingFactory(space=space, status=BookingStatus.COMPLETED)

    client.delete(f"/me/spaces/{space.id}")

    space.refresh_from_db()
    assert space.status == SpaceStatus.REMOVED


def test_pending_move_does_not_block_other_edits(client, space):
    edit_space(client, space, address="Тверская улица, 9")
    BookingFactory(space=space)

    response = edit_space(client, space, address="Тверская улица, 9", accessInfo="New code")

    assert response.json()["accessInfo"] == "New code"


@pytest.mark.parametrize("status", [BookingStatus.REQUESTED, BookingStatus.AWAITING_PAYMENT])
def test_removal_cancels_unpaid_bookings(client, space, status):
    booking = BookingFactory(space=space, status=status)

    client.delete(f"/me/spaces/{space.id}")

    booking.refresh_from_db()
    assert booking.status == BookingStatus.CANCELLED


def test_edited_access_instruction_reaches_existing_passes(client, space):
    booking = BookingFactory(space=space)

    edit_space(client, space, accessInfo="Gate code 9999")

    response = create_api_client(booking.driver).get(f"/bookings/{booking.id}")
    assert response.json()["accessInfo"] == "Gate code 9999"


def test_edited_access_instruction_is_announced_without_its_text(client, space):
    booking = BookingFactory(space=space)
    BookingFactory(space=space, status=BookingStatus.REQUESTED)

    edit_space(client, space, accessInfo="Gate code 9999")

    notification = Notification.objects.get()
    assert notification.user == booking.driver
    assert "9999" not in notification.title + notification.body


def test_driver_with_several_bookings_gets_one_push_about_the_access_instruction(client, space):
    driver = BookingFactory(space=space, **build_period(10, 12, day=17)).driver
    earliest_booking = BookingFactory(space=space, driver=driver, **build_period(10, 12))

    edit_space(client, space, accessInfo="Gate code 9999")

    assert driver.notifications.get().link == f"dvorik://bookings/{earliest_booking.id}"


def test_unchanged_access_instruction_is_not_announced(client, space):
    BookingFactory(space=space)

    edit_space(client, space)

    assert not Notification.objects.exists()


def test_narrower_hours_keep_existing_bookings(client, space):
    booking = BookingFactory(space=space, **build_period(14, 16))

    edit_space(client, space, availability=FRIDAY_MORNING)

    booking.refresh_from_db()
    assert booking.status == BookingStatus.PAID


def test_pause_keeps_existing_bookings(client, space):
    booking = BookingFactory(space=space)

    client.post(f"/me/spaces/{space.id}/pause")

    booking.refresh_from_db()
    assert booking.status == BookingStatus.PAID
