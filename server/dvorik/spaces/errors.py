from dvorik.common.errors import ConflictError, DomainError


class SpaceLimitError(ConflictError):
    code = "space_limit_reached"


class SpaceNotPublishedError(ConflictError):
    code = "space_not_published"


class ReviewOutdatedError(ConflictError):
    """The item was decided, edited or removed after the moderator opened it."""

    code = "review_outdated"


class SelfModerationError(DomainError):
    code = "self_moderation"
    http_status = 403
