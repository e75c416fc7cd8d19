from uuid import UUID

from django.db import transaction
from django.utils import timezone, translation

from dvorik.accounts.locks import lock_active_user, lock_users
from dvorik.accounts.models import CodePurpose, User, UserStatus
from dvorik.accounts.services.codes import redeem_code, send_code
from dvorik.payouts.models import PayoutAccount
from dvorik.payouts.notifications import notify_payout_account_changed
from dvorik.payouts.selectors import find_payout_account, get_balance

CODE_PURPOSE = CodePurpose.CHANGE_PAYOUT_ACCOUNT


def send_payout_account_code(*, owner: User, ip_address: str) -> None:
    with translation.override(owner.language):
        send_code(phone=owner.get_username(), purpose=CODE_PURPOSE, ip_address=ip_address)


def change_payout_account(
    *, owner: User, code: str, recipient_name: str, bic: str, account_number: str
) -> PayoutAccount:
    """Create or replace the account if `code` is correct. Call outside a transaction."""
    with redeem_code(phone=owner.get_username(), purpose=CODE_PURPOSE, code=code):
        lock_active_user(user_id=owner.id)
        account, is_created = PayoutAccount.objects.update_or_create(
            owner=owner,
            defaults={
                "recipient_name": recipient_name,
                "bic": bic,
                "account_number": account_number,
                "changed_at": timezone.now(),
            },
        )
        refresh_payout_account(owner_id=owner.id)
        if not is_created:
            notify_payout_account_changed(owner=owner)
    return account


@transaction.atomic
def refresh_payout_account(*, owner_id: UUID) -> None:
    """Store the amount due, or erase the account of a deleted owner who is owed nothing."""
    owner = lock_users(owner_id)[owner_id]
    account = find_payout_account(owner_id=owner_id)
    if account is None:
        return
    now = timezone.now()
    balance = get_balance(owner_id=owner_id, now=now)

    if owner.status == UserStatus.DELETED and not balance.unpaid:
        account.delete()
    elif (due_amount := max(0, balance.due)) != account.due_amount:
        account.due_amount = due_amount
        account.due_since = (account.due_since or now) if due_amount else None
        account.save(update_fields=["due_amount", "due_since"])


def refresh_all_payout_accounts() -> None:
    for owner_id in PayoutAccount.objects.values_list("owner_id", flat=True):
        refresh_payout_account(owner_id=owner_id)
