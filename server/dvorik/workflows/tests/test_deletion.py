from datetime import timedelta

import pytest
from django.apps import apps
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from dvorik.accounts.errors import AccountSuspendedError
from dvorik.accounts.models import Block, UserStatus
from dvorik.accounts.services.sessions import register_user
from dvorik.accounts.tests.code_requests import post_verification, request_code
from dvorik.accounts.tests.factories import UserFactory, create_api_client
from dvorik.accounts.tokens import issue_deletion_token
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.services.cancellation import refund_booking
from dvorik.bookings.services.plates import change_plate
from dvorik.bookings.tasks import send_pending_refunds
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.chat.tests.factories import (
    create_booking_thread,
    create_message,
    create_staff_message,
    create_support_thread,
)
from dvorik.disputes.services import reject_dispute, resolve_dispute
from dvorik.disputes.tests.factories import create_dispute
from dvorik.payments.models import Payment, PaymentStatus
from dvorik.reports.tests.factories import report_target
from dvorik.reviews.tests.factories import ReviewFactory
from dvorik.search.favourites import add_favourite
from dvorik.search.models import Favourite
from dvorik.spaces.tests.factories import SpaceFactory, SpacePhotoFactory
from dvorik.uploads.models import UploadPurpose
from dvorik.uploads.tests.files import create_stored_document, create_stored_photo

PHONE, NAME, PLATE, ADDRESS = "+79215550142", "Василиса", "Е777КХ198", "Лялин переулок, 9"
PERSONAL_TEXT = f"{NAME} {PHONE} {PLATE}"


def request_deletion(user):
    client = APIClient(headers={"Authorization": f"Bearer {issue_deletion_token(user=user)}"})
    return client.delete("/me")


def create_finished_booking(**fields):
    start = timezone.now() - timedelta(hours=3)
    return BookingFactory(status=BookingStatus.COMPLETED, start=start, **fields)


def create_user_with_data_in_every_app():
    user = UserFactory(phone=PHONE, name=NAME)
    user.avatar = create_stored_photo(owner=user, purpose=UploadPurpose.AVATAR)
    user.save()
    user.vehicles.create(plate=PLATE, label=NAME)

    space = SpaceFactory(owner=user, title=NAME, address=ADDRESS, access_info=PERSONAL_TEXT)
    SpacePhotoFactory(space=space, upload=create_stored_photo(owner=user))
    create_stored_document(owner=user)
    create_finished_booking(space=space)
    report_target(space, comment=PERSONAL_TEXT)

    booking = create_finished_booking(driver=user, plate=PLATE, note=PERSONAL_TEXT)
    photo = create_stored_photo(owner=user, purpose=UploadPurpose.ATTACHMENT)
    create_dispute(booking=booking, text=PERSONAL_TEXT, photo_ids=[photo.id])
    report_target(ReviewFactory(space=booking.space, booking=booking, text=PERSONAL_TEXT))

    thread = create_booking_thread(driver=user, space=booking.space)
    create_message(thread, text=PERSONAL_TEXT, attachment_id=photo.id)
    report_target(thread, reporter=thread.owner)
    report_target(thread, reporter=user)
    create_staff_message(create_support_thread(user=user), text=PERSONAL_TEXT)

    # Both leave an unsent push for the other party: one with the title, one with the plate.
    BookingFactory(space=space, status=BookingStatus.AWAITING_PAYMENT)
    unpaid_booking = BookingFactory(driver=user, status=BookingStatus.AWAITING_PAYMENT)
    change_plate(booking_id=unpaid_booking.id, plate=PLATE)
    return user


def find_tables_containing(text):
    tables = [model._meta.db_table for model in apps.get_models()]
    with connection.cursor() as cursor:

        def contains_text(table):
            cursor.execute(f"SELECT FROM {table} AS row WHERE row::text LIKE %s", [f"%{text}%"])
            return cursor.rowcount > 0

        return list(filter(contains_text, tables))


@pytest.mark.parametrize("personal_value", [PHONE, NAME, PLATE, ADDRESS])
def test_deletion_leaves_the_value_in_no_table(personal_value):
    user = create_user_with_data_in_every_app()

    request_deletion(user)

    assert find_tables_containing(personal_value) == []


@pytest.mark.parametrize("role", ["driver", "owner"])
@pytest.mark.parametrize("field_name", ["decline_reason", "cancel_reason"])
def test_deletion_erases_the_reasons_of_closed_bookings(role, field_name):
    booking = BookingFactory(status=BookingStatus.CANCELLED, **{field_name: PERSONAL_TEXT})

    request_deletion(getattr(booking, role))

    assert find_tables_containing(PERSONAL_TEXT) == []


def test_deletion_erases_the_resolution_of_a_dispute():
    dispute = create_dispute(booking=create_finished_booking())
    reject_dispute(moderator=UserFactory(), dispute_id=dispute.id, resolution=PERSONAL_TEXT)

    request_deletion(dispute.booking.owner)

    assert find_tables_containing(PERSONAL_TEXT) == []


@pytest.mark.parametrize("role", ["blocker", "blocked"])
def test_deletion_erases_blocks(role):
    block = Block.objects.create(blocker=UserFactory(), blocked=UserFactory())

    request_deletion(getattr(block, role))

    assert not Block.objects.exists()


def test_deletion_leaves_no_file_in_either_storage(tmp_path, django_capture_on_commit_callbacks):
    user = create_user_with_data_in_every_app()

    with django_capture_on_commit_callbacks(execute=True):
        request_deletion(user)

    assert [path for path in tmp_path.rglob("*") if path.is_file()] == []


def test_session_token_cannot_delete_the_account():
    assert create_api_client(UserFactory()).delete("/me").status_code == 403


def test_deletion_revokes_the_session_with_its_reason():
    user = UserFactory()
    client = create_api_client(user)

    request_deletion(user)

    assert client.get("/me").json()["code"] == "account_deleted"


@pytest.mark.parametrize("role", ["driver", "owner"])
def test_paid_booking_blocks_deletion(role):
    booking = BookingFactory()

    assert request_deletion(getattr(booking, role)).json()["code"] == "deletion_blocked"


def test_booking_past_its_end_does_not_block_while_the_worker_is_down(clock):
    booking = BookingFactory()
    clock.move_to(booking.end)

    assert request_deletion(booking.driver).status_code == 204


def test_preview_names_the_blocking_booking():
    booking = BookingFactory()

    response = create_api_client(booking.driver).get("/me/deletion-preview")

    assert response.json()["blockingBooking"]["id"] == str(booking.id)


def test_deletion_token_comes_with_the_preview():
    booking = BookingFactory(driver__phone=PHONE)
    code = request_code(PHONE, purpose="deleteAccount")

    body = post_verification(code, PHONE, purpose="deleteAccount").json()

    assert body["deletionPreview"]["blockingBooking"]["id"] == str(booking.id)


def test_deletion_cancels_unpaid_bookings():
    booking = BookingFactory(status=BookingStatus.AWAITING_PAYMENT)

    request_deletion(booking.driver)

    booking.refresh_from_db()
    assert booking.status == BookingStatus.CANCELLED


def test_other_party_is_told_of_the_cancellation():
    booking = BookingFactory(status=BookingStatus.AWAITING_PAYMENT)

    request_deletion(booking.owner)

    assert booking.driver.notifications.get(sent_at=None).title == "Booking cancelled"


def test_deletion_erases_favourites():
    user = UserFactory()
    add_favourite(user=user, space_id=SpaceFactory().id)

    request_deletion(user)

    assert not Favourite.objects.exists()


def test_deletion_keeps_payments():
    booking = create_finished_booking()

    request_deletion(booking.driver)

    assert Payment.objects.get().amount == booking.total


def test_pending_refund_completes_after_deletion():
    booking = create_finished_booking()
    refund_booking(booking_id=booking.id, amount=booking.total)
    request_deletion(booking.driver)

    send_pending_refunds()

    assert Payment.objects.get().status == PaymentStatus.REFUNDED


def test_open_dispute_can_refund_after_deletion():
    dispute = create_dispute(booking=create_finished_booking())
    request_deletion(dispute.opened_by)

    dispute = resolve_dispute(
        moderator=UserFactory(), dispute_id=dispute.id, resolution="Agreed", refund_amount=50_00
    )

    assert dispute.refund.amount == 50_00


def test_phone_of_a_deleted_account_registers_a_new_account():
    user = UserFactory(phone=PHONE)
    request_deletion(user)

    assert register_user(phone=PHONE, name=NAME).id != user.id


def test_phone_of_a_suspended_user_cannot_register_after_deletion():
    request_deletion(UserFactory(phone=PHONE, status=UserStatus.SUSPENDED))

    with pytest.raises(AccountSuspendedError):
        register_user(phone=PHONE, name=NAME)
