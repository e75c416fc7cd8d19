from dvorik.common.errors import ConflictError, DomainError


class InvalidTokenError(DomainError):
    code = "invalid_token"
    http_status = 401


class AccountDeletedError(DomainError):
    code = "account_deleted"
    http_status = 401


class AccountSuspendedError(DomainError):
    code = "account_suspended"
    http_status = 401


class UserBlockedError(DomainError):
    code = "user_blocked"
    http_status = 403


class ResendTooSoonError(DomainError):
    code = "resend_too_soon"
    http_status = 429


class InvalidCodeError(DomainError):
    code = "invalid_code"


class CodeExpiredError(DomainError):
    code = "code_expired"


class NameRequiredError(DomainError):
    code = "name_required"


class AccountNotFoundError(DomainError):
    code = "account_not_found"
    http_status = 404


class InvalidDeletionTokenError(DomainError):
    # Not 401: clients sign out on 401, and the caller's session is still valid.
    code = "invalid_deletion_token"
    http_status = 403


class DuplicateVehicleError(ConflictError):
    code = "duplicate_vehicle"


class VehicleLimitError(ConflictError):
    code = "vehicle_limit_reached"
