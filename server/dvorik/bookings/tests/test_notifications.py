from unittest.mock import patch

import pytest

from dvorik.accounts.models import UserStatus
from dvorik.bookings.models import BookingActor
from dvorik.bookings.notifications import TITLES_BY_EVENT, describe_booking
from dvorik.bookings.services.cancellation import cancel_booking
from dvorik.bookings.state_table import BookingEvent
from dvorik.bookings.tests.api import (
    complete_checkout,
    create_request,
    create_unpaid_booking,
    open_checkout,
    post_action,
    post_booking,
)
from dvorik.bookings.tests.factories import BookingFactory, build_period
from dvorik.notifications.models import Notification
from dvorik.spaces.tests.factories import SpaceFactory


def test_every_event_has_push_titles():
    assert set(TITLES_BY_EVENT) == set(BookingEvent)


def test_new_request_sends_the_owner_a_push_that_opens_it():
    space = SpaceFactory(instant_booking=False)

    booking_id = post_booking(space).json()["id"]

    assert space.owner.notifications.values_list("title", "body", "link").get() == (
        "New booking request",
        "Courtyard bay · 14 May, 10:00",
        f"dvorik://bookings/{booking_id}",
    )


def test_push_is_in_the_language_of_its_recipient():
    booking = create_request(driver__language="ru", **build_period(10, 12))

    post_action(booking, "accept", user=booking.owner)

    assert booking.driver.notifications.values_list("title", "body").get() == (
        "Запрос принят: оплатите за 15 минут",
        "Courtyard bay · 14 мая, 10:00",
    )


def test_status_change_emits_one_event_to_both_parties():
    booking = create_request()

    with patch("dvorik.bookings.notifications.emit_to_users") as emit_to_users:
        post_action(booking, "accept", user=booking.owner)

    emit_to_users.assert_called_once_with(
        user_ids=[booking.driver_id, booking.owner_id],
        event="booking:updated",
        data={"bookingId": booking.id},
    )


def test_push_about_a_payment_omits_the_access_instruction():
    complete_checkout(open_checkout(create_unpaid_booking(space__access_info="Code 4816")))

    pushes = Notification.objects.values_list("title", "body")
    assert ["4816" in str(push) for push in pushes] == [False, False]


@pytest.mark.parametrize(
    ("create_booking", "expected"), [(BookingFactory, True), (create_unpaid_booking, False)]
)
def test_owner_is_reminded_of_the_access_instruction_only_after_a_payment(create_booking, expected):
    booking = create_booking()

    post_action(booking, "cancel", user=booking.driver)

    assert ("seen your access instruction" in booking.owner.notifications.get().body) is expected


def test_deleted_party_gets_no_push():
    booking = BookingFactory(driver__status=UserStatus.DELETED)

    cancel_booking(booking_id=booking.id, actor=BookingActor.STAFF)

    assert Notification.objects.get().user == booking.owner


def test_description_of_an_erased_space_has_no_separator():
    booking = BookingFactory(space__title="")

    assert "·" not in describe_booking(booking=booking)
