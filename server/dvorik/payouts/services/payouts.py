from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dvorik.accounts.locks import lock_users
from dvorik.accounts.models import User
from dvorik.payouts.errors import (
    InvalidPayoutAmountError,
    PayoutAccountMissingError,
    PayoutAlreadyRecordedError,
)
from dvorik.payouts.models import Payout
from dvorik.payouts.notifications import notify_payout_sent
from dvorik.payouts.selectors import find_payout_account, get_balance, get_next_sequence_number
from dvorik.payouts.services.payout_accounts import refresh_payout_account
from dvorik.spaces.errors import SelfModerationError


@transaction.atomic
def record_payout(
    *, moderator: User, owner_id: UUID, sequence_number: int, amount: int, transfer_reference: str
) -> Payout:
    """Record a bank transfer of `amount` kopecks.

    `sequence_number` is the next number that the moderator saw. It makes a repeated or concurrent
    submission fail, even when the balance would cover both.
    """
    if moderator.id == owner_id:
        raise SelfModerationError(f"moderator_id={moderator.id} is the payout's owner")
    # Refunds and disputes take this lock too, so the balance cannot drop after the check.
    owner = lock_users(owner_id)[owner_id]
    if sequence_number != get_next_sequence_number(owner_id=owner_id):
        raise PayoutAlreadyRecordedError(
            f"sequence_number={sequence_number} is not the next of owner_id={owner_id}"
        )
    if find_payout_account(owner_id=owner_id) is None:
        raise PayoutAccountMissingError(f"owner_id={owner_id} has no payout account")
    due_amount = get_balance(owner_id=owner_id, now=timezone.now()).due
    if not 0 < amount <= due_amount:
        raise InvalidPayoutAmountError(f"amount={amount} is outside 1..{due_amount}")

    payout = owner.payouts.create(
        sequence_number=sequence_number, amount=amount, transfer_reference=transfer_reference
    )
    refresh_payout_account(owner_id=owner_id)
    if owner.is_active:
        notify_payout_sent(owner=owner, amount=amount)
    return payout
