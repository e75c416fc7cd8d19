from dvorik.common.errors import ConflictError


class DisputeWindowClosedError(ConflictError):
    code = "dispute_window_closed"


class DisputeAlreadyOpenError(ConflictError):
    code = "dispute_already_open"
