from datetime import timedelta
from uuid import UUID

from django.db import transaction

from dvorik.bookings.chains import get_chain
from dvorik.bookings.errors import InvalidTransitionError
from dvorik.bookings.models import Booking, BookingActor
from dvorik.bookings.notifications import notify_plate_changed
from dvorik.bookings.policies import BookingAction, get_allowed_actions
from dvorik.bookings.series import get_joint_bookings
from dvorik.bookings.services.transitions import lock_booking
from dvorik.common.rate_limits import consume_rate_limit

MAX_PLATE_CHANGES_PER_HOUR = 60


@transaction.atomic
def change_plate(*, booking_id: UUID, plate: str) -> None:
    """Change the plate of the booking's whole chain or unpaid series, and tell the owner."""
    _, now = lock_booking(booking_id=booking_id)
    bookings = Booking.objects.annotate_effective_status(now=now).annotate_combined_period()
    booking = bookings.get(id=booking_id)
    allowed_actions = get_allowed_actions(booking=booking, role=BookingActor.DRIVER, now=now)
    if BookingAction.CHANGE_PLATE not in allowed_actions:
        raise InvalidTransitionError(
            f"plate cannot change in status={booking.status}", details={"status": booking.status}
        )
    if plate == booking.plate:
        return
    # Every change sends the owner a push.
    consume_rate_limit(
        scope="plate_change",
        subject=str(booking.driver_id),
        limit=MAX_PLATE_CHANGES_PER_HOUR,
        window=timedelta(hours=1),
    )

    linked_bookings = [*get_chain(booking=booking, now=now), *get_joint_bookings(booking=booking)]
    Booking.objects.filter(id__in=[row.id for row in linked_bookings]).update(plate=plate)
    notify_plate_changed(booking=booking, plate=plate)
