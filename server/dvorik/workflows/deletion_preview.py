from typing import NamedTuple

from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.bookings.models import CONFIRMED_STATUSES, Booking
from dvorik.payouts.selectors import find_payout_account, get_balance


class DeletionPreview(NamedTuple):
    # The paid or active booking that ends last. Deletion is possible once it has ended.
    blocking_booking: Booking | None
    unpaid_earnings: int
    has_payout_account: bool


def get_deletion_preview(*, user: User) -> DeletionPreview:
    now = timezone.now()
    bookings = Booking.objects.filter_by_party(user_id=user.id)
    confirmed_bookings = bookings.filter(status__in=CONFIRMED_STATUSES, end__gt=now)
    return DeletionPreview(
        blocking_booking=confirmed_bookings.order_by("end").last(),
        unpaid_earnings=get_balance(owner_id=user.id, now=now).unpaid,
        has_payout_account=find_payout_account(owner_id=user.id) is not None,
    )
