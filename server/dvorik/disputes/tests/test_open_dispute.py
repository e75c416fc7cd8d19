from datetime import timedelta

import pytest

from dvorik.accounts.models import Block
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.chat.models import Thread
from dvorik.chat.tests.factories import create_attachment
from dvorik.common.tasks import deliver_staff_mail
from dvorik.disputes.models import DisputeReason
from dvorik.disputes.tests.factories import create_dispute


def post_dispute(booking, *, party=None, **body):
    client = create_api_client(party or booking.driver)
    return client.post(f"/bookings/{booking.id}/disputes", {"reason": "damage", **body})


def get_disputes(booking, *, party):
    return create_api_client(party).get(f"/bookings/{booking.id}/disputes").json()


@pytest.mark.parametrize("role", ["driver", "owner"])
def test_either_party_opens_a_dispute(role):
    booking = BookingFactory()

    response = post_dispute(booking, party=getattr(booking, role))

    assert response.json()["status"] == "open"


def test_stranger_cannot_open_a_dispute():
    assert post_dispute(BookingFactory(), party=UserFactory()).status_code == 404


def test_unpaid_booking_cannot_be_disputed():
    booking = BookingFactory(status=BookingStatus.AWAITING_PAYMENT)

    assert post_dispute(booking).json()["code"] == "dispute_window_closed"


@pytest.mark.parametrize(
    ("time_after_end", "expected_status"),
    [(timedelta(hours=48, seconds=-1), 201), (timedelta(hours=48), 409)],
)
def test_window_ends_48_hours_after_the_booking(clock, time_after_end, expected_status):
    booking = BookingFactory()
    clock.move_to(booking.end + time_after_end)

    assert post_dispute(booking).status_code == expected_status


def test_second_open_dispute_is_refused():
    booking = create_dispute().booking

    assert post_dispute(booking, party=booking.owner).json()["code"] == "dispute_already_open"


def test_can_open_is_false_while_a_dispute_is_open():
    booking = create_dispute().booking

    assert get_disputes(booking, party=booking.owner)["canOpen"] is False


def test_each_party_gets_its_own_staff_thread():
    dispute = create_dispute()

    threads = Thread.objects.filter(dispute_id=dispute.id)

    assert {thread.user for thread in threads} == {dispute.booking.driver, dispute.booking.owner}


def test_sixth_photo_is_refused():
    booking = BookingFactory()
    photo_ids = [create_attachment(booking.driver).id for _ in range(6)]

    assert post_dispute(booking, photoIds=photo_ids).json()["code"] == "validation_failed"


def test_photo_of_another_user_is_refused():
    booking = BookingFactory()

    response = post_dispute(booking, photoIds=[create_attachment(booking.owner).id])

    assert response.json()["code"] == "upload_not_found"


@pytest.mark.parametrize(("role", "expected"), [("driver", ("Scratch", 1)), ("owner", ("", 0))])
def test_text_and_photos_reach_only_their_author(role, expected):
    booking = BookingFactory()
    create_dispute(
        booking=booking, text="Scratch", photo_ids=[create_attachment(booking.driver).id]
    )

    [dispute] = get_disputes(booking, party=getattr(booking, role))["disputes"]

    assert (dispute["text"], len(dispute["photos"])) == expected


def test_driver_who_cannot_park_opens_an_urgent_dispute():
    assert create_dispute(reason=DisputeReason.CANNOT_PARK).is_urgent


def test_dispute_after_the_end_is_not_urgent(clock):
    booking = BookingFactory()
    clock.move_to(booking.end)

    assert not create_dispute(booking=booking, reason=DisputeReason.CANNOT_PARK).is_urgent


def test_staff_get_mail_without_the_users_text(mailoutbox):
    create_dispute(text="Scratch")

    deliver_staff_mail()

    [mail] = mailoutbox
    assert (mail.subject, "Scratch" in mail.body) == ("[Dvorik] New dispute", False)


def test_blocked_driver_can_dispute_a_paid_booking():
    booking = BookingFactory()
    Block.objects.create(blocker=booking.owner, blocked=booking.driver)

    assert post_dispute(booking).status_code == 201


def test_dispute_past_the_daily_limit_is_refused(monkeypatch):
    monkeypatch.setattr("dvorik.disputes.services.DAILY_DISPUTE_LIMIT", 1)
    driver = create_dispute().opened_by

    assert post_dispute(BookingFactory(driver=driver)).json()["code"] == "rate_limited"
