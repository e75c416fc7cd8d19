from dvorik.common.errors import ConflictError, DomainError


class AddressLockedError(ConflictError):
    code = "address_locked"


class SpaceHasBookingsError(ConflictError):
    code = "space_has_bookings"


class SelfBlockError(DomainError):
    code = "self_block"


class DeletionBlockedError(ConflictError):
    code = "deletion_blocked"
