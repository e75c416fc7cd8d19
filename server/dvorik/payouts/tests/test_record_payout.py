from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.payouts import errors
from dvorik.payouts.models import Payout, PayoutAccount
from dvorik.payouts.selectors import Balance
from dvorik.payouts.tasks import refresh_payout_queue
from dvorik.payouts.tests.factories import (
    PayoutAccountFactory,
    create_earning,
    get_current_balance,
    pay_out,
)
from dvorik.spaces.errors import SelfModerationError


@pytest.fixture
def owner():
    """An owner with a payout account and 2,000 rubles due."""
    owner = PayoutAccountFactory(owner__language="ru").owner
    create_earning(owner, 2_000_00)
    return owner


def test_payout_moves_its_amount_from_due_to_paid_out(owner):
    pay_out(owner, 1_500_00)

    expected_balance = Balance(upcoming=0, disputed=0, due=500_00, paid_out=1_500_00)
    assert get_current_balance(owner) == expected_balance


@pytest.mark.parametrize("amount", [-1, 0, 2_000_01])
def test_amount_outside_the_due_balance_is_refused(owner, amount):
    create_earning(owner, end=timezone.now())

    with pytest.raises(errors.InvalidPayoutAmountError):
        pay_out(owner, amount)


def test_repeated_submission_is_refused_although_the_balance_covers_it(owner):
    pay_out(owner, 100_00, sequence_number=1)

    with pytest.raises(errors.PayoutAlreadyRecordedError):
        pay_out(owner, 100_00, sequence_number=1)


def test_moderator_cannot_pay_themselves(owner):
    with pytest.raises(SelfModerationError):
        pay_out(owner, 100_00, moderator=owner)


def test_payout_needs_a_payout_account(owner):
    owner.payout_account.delete()

    with pytest.raises(errors.PayoutAccountMissingError):
        pay_out(owner, 100_00)


def test_owner_gets_a_push_in_their_language(owner):
    pay_out(owner, 1_999_50)

    assert owner.notifications.get().body == "Мы перевели 1\xa0999,50\xa0₽ на ваш счёт."


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("amount", [100_00, 2_000_00])
def test_two_moderators_at_once_record_one_payout(owner, amount):
    submissions = [
        partial(pay_out, owner, amount, moderator=moderator, sequence_number=1)
        for moderator in UserFactory.create_batch(2)
    ]

    results = run_concurrently(*submissions)

    assert {type(result) for result in results} == {Payout, errors.PayoutAlreadyRecordedError}
    assert get_current_balance(owner).paid_out == amount


def test_queue_refresh_updates_the_amount_and_keeps_the_waiting_time(clock, owner):
    first_refresh_time = timezone.now()
    create_earning(owner, 300_00, end=first_refresh_time)
    refresh_payout_queue()
    clock.shift(timedelta(days=2))

    refresh_payout_queue()

    account = PayoutAccount.objects.get()
    assert (account.due_amount, account.due_since) == (2_300_00, first_refresh_time)


def test_full_payout_removes_the_owner_from_the_queue(owner):
    refresh_payout_queue()

    pay_out(owner, 2_000_00)

    assert PayoutAccount.objects.get().due_since is None
