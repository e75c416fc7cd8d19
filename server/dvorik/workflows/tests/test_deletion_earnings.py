import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import create_api_client
from dvorik.bookings.services.cancellation import refund_booking
from dvorik.payouts.models import PayoutAccount
from dvorik.payouts.tasks import refresh_payout_queue
from dvorik.payouts.tests.factories import PayoutAccountFactory, create_earning, pay_out
from dvorik.workflows.services.deletion import delete_account


@pytest.fixture
def owner(clock):
    return PayoutAccountFactory().owner


def test_preview_adds_due_and_upcoming_earnings(owner):
    create_earning(owner, 500_00)
    create_earning(owner, 200_00, end=timezone.now())
    pay_out(owner, 100_00)

    preview = create_api_client(owner).get("/me/deletion-preview").json()

    assert (preview["unpaidEarnings"], preview["hasPayoutAccount"]) == (600_00, True)


def test_deletion_erases_the_payout_account_when_nothing_is_owed(owner):
    delete_account(user_id=owner.id)

    assert not PayoutAccount.objects.exists()


def test_payout_account_remains_while_earnings_are_upcoming(owner):
    create_earning(owner, 500_00)
    create_earning(owner, 200_00, end=timezone.now())
    delete_account(user_id=owner.id)

    pay_out(owner, 500_00)

    assert PayoutAccount.objects.exists()


def test_last_payout_erases_the_payout_account(owner):
    create_earning(owner, 500_00)
    delete_account(user_id=owner.id)

    pay_out(owner, 500_00)

    assert not PayoutAccount.objects.exists()


def test_payout_account_is_erased_after_a_refund_of_the_last_earnings(owner):
    booking = create_earning(owner, 500_00)
    delete_account(user_id=owner.id)
    refund_booking(booking_id=booking.id, amount=500_00)

    refresh_payout_queue()

    assert not PayoutAccount.objects.exists()
