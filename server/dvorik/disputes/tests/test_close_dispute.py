from functools import partial

import pytest

from dvorik.accounts.models import UserRole
from dvorik.accounts.tests.factories import UserFactory
from dvorik.chat.models import Thread
from dvorik.common.tests.concurrency import run_concurrently
from dvorik.disputes.models import DisputeStatus
from dvorik.disputes.services import reject_dispute, resolve_dispute
from dvorik.disputes.tests.factories import create_dispute
from dvorik.payments.errors import InvalidRefundAmountError
from dvorik.payments.models import Refund
from dvorik.spaces.errors import SelfModerationError


def resolve_with_refund(dispute, refund_amount, *, moderator=None):
    return resolve_dispute(
        moderator=moderator or UserFactory(role=UserRole.MODERATOR),
        dispute_id=dispute.id,
        resolution="Agreed",
        refund_amount=refund_amount,
    )


@pytest.mark.parametrize(
    ("refund_amount", "expected_amounts"), [(0, []), (50_00, [50_00]), (200_00, [200_00])]
)
def test_resolution_refunds_the_chosen_amount(refund_amount, expected_amounts):
    resolve_with_refund(create_dispute(), refund_amount)

    assert [refund.amount for refund in Refund.objects.all()] == expected_amounts


def test_refund_above_the_payment_is_refused():
    dispute = create_dispute()

    with pytest.raises(InvalidRefundAmountError):
        resolve_with_refund(dispute, dispute.booking.total + 1)


def test_party_cannot_resolve_their_own_dispute():
    dispute = create_dispute()

    with pytest.raises(SelfModerationError):
        resolve_with_refund(dispute, 0, moderator=dispute.booking.owner)


def test_rejection_closes_both_threads():
    dispute = create_dispute()

    reject_dispute(moderator=UserFactory(), dispute_id=dispute.id, resolution="No evidence")

    assert Thread.objects.filter(dispute_id=dispute.id, is_closed=True).count() == 2


def test_new_dispute_can_follow_a_closed_one():
    dispute = resolve_with_refund(create_dispute(), 0)

    assert create_dispute(booking=dispute.booking).status == DisputeStatus.OPEN


@pytest.mark.django_db(transaction=True)
def test_two_moderators_resolving_at_once_refund_once():
    dispute = create_dispute()
    moderators = UserFactory.create_batch(2, role=UserRole.MODERATOR)

    run_concurrently(
        *[partial(resolve_with_refund, dispute, 50_00, moderator=user) for user in moderators]
    )

    assert Refund.objects.count() == 1
