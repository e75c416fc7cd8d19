from dvorik.common.errors import DomainError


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
