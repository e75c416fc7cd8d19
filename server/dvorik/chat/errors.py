from dvorik.common.errors import DomainError


class MessageEmptyError(DomainError):
    code = "message_empty"


class MessageTooLongError(DomainError):
    code = "message_too_long"


class ThreadReadOnlyError(DomainError):
    code = "thread_read_only"
    http_status = 403


class OwnSpaceThreadError(DomainError):
    code = "own_space_thread"
    http_status = 403
