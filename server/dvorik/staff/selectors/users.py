from typing import NamedTuple

from django.db.models import QuerySet

from dvorik.accounts.models import User
from dvorik.spaces.models import Space
from dvorik.staff.models import AuditAction, AuditEntry

HISTORY_LENGTH = 5
ROUTINE_ACTIONS = [
    AuditAction.DOWNLOAD_DOCUMENT,
    AuditAction.OPEN_SUPPORT_THREAD,
    AuditAction.SEND_MESSAGE,
    AuditAction.MARK_ANSWERED,
]


class UserHistory(NamedTuple):
    user: User
    spaces: QuerySet[Space]
    decisions: QuerySet[AuditEntry]


def get_user_spaces(*, user: User) -> QuerySet[Space]:
    return user.spaces.order_by("-created_at", "-id")


def get_audit_entries() -> QuerySet[AuditEntry]:
    return AuditEntry.objects.select_related("moderator").order_by("-created_at")


def get_user_history(*, user: User) -> UserHistory:
    """Return the user's latest spaces and the latest staff decisions that affected them."""
    entries = get_audit_entries().filter(affected_user_id=user.id)
    decisions = entries.exclude(action__in=ROUTINE_ACTIONS)
    return UserHistory(
        user=user,
        spaces=get_user_spaces(user=user)[:HISTORY_LENGTH],
        decisions=decisions[:HISTORY_LENGTH],
    )
