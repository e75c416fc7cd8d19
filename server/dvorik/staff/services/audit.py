from uuid import UUID

from dvorik.accounts.models import User
from dvorik.common.models import BaseModel
from dvorik.staff.models import AuditAction, AuditEntry


def record_action(
    *, moderator: User, action: AuditAction, target: BaseModel, affected_user_id: UUID | None = None
) -> None:
    """Call in the transaction of the action, so that neither is stored without the other."""
    AuditEntry.objects.create(
        moderator=moderator,
        action=action,
        target_type=type(target).__name__.lower(),
        target_id=target.id,
        affected_user_id=affected_user_id,
    )
