from typing import NamedTuple

from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.bookings.models import CONFIRMED_STATUSES, Booking


class DeletionPreview(NamedTuple):
    # The paid or active booking that ends last. Deletion is possible once it has ended.
    blocking_booking: Booking | None


def get_deletion_preview(*, user: User) -> DeletionPreview:
    bookings = Booking.objects.filter_by_party(user_id=user.id)
    confirmed_bookings = bookings.filter(status__in=CONFIRMED_STATUSES, end__gt=timezone.now())
    return DeletionPreview(blocking_booking=confirmed_bookings.order_by("end").last())
