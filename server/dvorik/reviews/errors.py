from dvorik.common.errors import ConflictError


class BookingNotCompletedError(ConflictError):
    code = "booking_not_completed"


class AlreadyReviewedError(ConflictError):
    code = "already_reviewed"
