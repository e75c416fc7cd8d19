from datetime import timedelta

import factory
from django.utils import timezone

from dvorik.accounts.tests.factories import UserFactory
from dvorik.bookings.models import BookingStatus
from dvorik.bookings.tests.factories import BookingFactory
from dvorik.payouts.models import PayoutAccount
from dvorik.payouts.selectors import get_balance, get_next_sequence_number
from dvorik.payouts.services.payouts import record_payout


class PayoutAccountFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = PayoutAccount

    owner = factory.SubFactory(UserFactory)
    recipient_name = "Иванов Максим Петрович"
    bic = "044525225"
    account_number = "40817810899910004312"
    changed_at = factory.LazyFunction(timezone.now)


def create_earning(owner, total=200_00, *, end=None, **fields):
    """Create a completed booking. By default it ended three days ago, so `total` is due."""
    end = end or timezone.now() - timedelta(days=3)
    return BookingFactory(
        space__owner=owner,
        status=BookingStatus.COMPLETED,
        start=end - timedelta(hours=2),
        end=end,
        total=total,
        **fields,
    )


def pay_out(owner, amount, **overrides):
    arguments = {
        "moderator": UserFactory.build(),
        "sequence_number": get_next_sequence_number(owner_id=owner.id),
        "transfer_reference": "1042",
    }
    return record_payout(owner_id=owner.id, amount=amount, **arguments | overrides)


def get_current_balance(owner):
    return get_balance(owner_id=owner.id, now=timezone.now())
