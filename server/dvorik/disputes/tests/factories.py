from dvorik.bookings.tests.factories import BookingFactory
from dvorik.disputes.models import DisputeReason
from dvorik.disputes.services import open_dispute


def create_dispute(*, booking=None, party=None, reason=DisputeReason.DAMAGE, **fields):
    """Open through the service, by default as the driver of a new paid booking."""
    booking = booking or BookingFactory()
    return open_dispute(
        party=party or booking.driver, booking_id=booking.id, reason=reason, **fields
    )
