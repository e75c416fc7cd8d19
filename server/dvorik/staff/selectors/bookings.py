from django.db.models import QuerySet
from django.utils import timezone

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking, BookingQuerySet
from dvorik.payments.models import Payment, Refund, RefundStatus


def get_bookings() -> BookingQuerySet:
    """Return every booking with its effective status, space and parties, latest start first."""
    bookings = Booking.objects.annotate_effective_status(now=timezone.now())
    return bookings.select_related("space", "driver", "owner", "payment").order_by("-start", "id")


def get_payments(*, booking: Booking) -> QuerySet[Payment]:
    return booking.payments.prefetch_related("refunds").order_by("created_at")


def get_failed_refunds() -> QuerySet[Refund]:
    """Return the refunds that were sent to the provider at least once and are not confirmed."""
    return Refund.objects.filter(status=RefundStatus.PENDING, attempt_count__gte=1)


def is_booking_party(*, user: User, booking: Booking) -> bool:
    return user.id in (booking.driver_id, booking.owner_id)
