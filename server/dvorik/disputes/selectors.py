from datetime import datetime, timedelta

from django.db.models import OuterRef, Prefetch, QuerySet, Subquery

from dvorik.accounts.models import User
from dvorik.bookings.models import Booking
from dvorik.chat.models import Thread
from dvorik.disputes.models import Dispute, DisputePhoto

DISPUTE_WINDOW = timedelta(hours=48)


def is_within_dispute_window(*, booking: Booking, now: datetime) -> bool:
    """The window lasts from the payment until `DISPUTE_WINDOW` after the end."""
    return booking.payment_id is not None and now < booking.end + DISPUTE_WINDOW


def get_booking_disputes(*, party: User, booking: Booking) -> QuerySet[Dispute]:
    """Return the disputes, newest first, each with the `thread_id` of the party's staff thread."""
    party_threads = Thread.objects.filter(dispute_id=OuterRef("id"), user=party)
    return (
        booking.disputes.select_related("refund")
        .prefetch_related(Prefetch("photos", DisputePhoto.objects.select_related("upload")))
        .annotate(thread_id=Subquery(party_threads.values("id")))
        .order_by("-created_at")
    )
