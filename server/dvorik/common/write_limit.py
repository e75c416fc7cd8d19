"""One rate limit on all writes of a user, in addition to the limits of single operations."""

from datetime import timedelta
from typing import TYPE_CHECKING
from uuid import UUID

from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from dvorik.common.rate_limits import consume_rate_limit

# rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
if TYPE_CHECKING:
    from rest_framework.views import APIView

MAX_WRITES_PER_MINUTE = 600


def consume_write_limit(*, user_id: UUID) -> None:
    """Call outside a transaction, so that a refused write counts too."""
    consume_rate_limit(
        scope="write",
        subject=str(user_id),
        limit=MAX_WRITES_PER_MINUTE,
        window=timedelta(minutes=1),
    )


class WriteThrottle(BaseThrottle):
    """Raises `RateLimitedError` instead of returning False, for the API's own error body."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.method not in SAFE_METHODS and request.user.pk is not None:
            consume_write_limit(user_id=request.user.pk)
        return True
