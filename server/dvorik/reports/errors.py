from dvorik.common.errors import ConflictError, DomainError


class AlreadyReportedError(ConflictError):
    code = "already_reported"


class OwnContentReportError(DomainError):
    code = "own_content_report"
