from datetime import timedelta
from uuid import UUID

from django.db import transaction

from dvorik.accounts.authentication import require_active_user
from dvorik.accounts.locks import lock_users
from dvorik.accounts.models import Block, User
from dvorik.bookings.models import Booking
from dvorik.bookings.services.cancellation import cancel_unpaid_bookings
from dvorik.chat.services.threads import emit_threads_changed
from dvorik.common.errors import NotFoundError
from dvorik.common.rate_limits import consume_rate_limit
from dvorik.workflows.errors import SelfBlockError

DAILY_BLOCK_LIMIT = 100


@transaction.atomic
def block_user(*, blocker: User, blocked_id: UUID) -> Block:
    """Block the user, or return the existing block. Paid bookings between the two remain."""
    if blocked_id == blocker.id:
        raise SelfBlockError(f"user_id={blocked_id} is the caller")
    users = lock_users(blocker.id, blocked_id)
    require_active_user(user=users[blocker.id])
    if blocked_id not in users:
        raise NotFoundError(f"user_id={blocked_id} does not exist")
    consume_rate_limit(
        scope="block", subject=str(blocker.id), limit=DAILY_BLOCK_LIMIT, window=timedelta(days=1)
    )

    block, _ = Block.objects.get_or_create(blocker=blocker, blocked=users[blocked_id])
    shared_bookings = Booking.objects.filter_by_party(user_id=blocker.id).filter_by_party(
        user_id=blocked_id
    )
    cancel_unpaid_bookings(bookings=shared_bookings)
    emit_threads_changed(user_ids=users)
    return block


@transaction.atomic
def unblock_user(*, blocker: User, blocked_id: UUID) -> None:
    deleted_count, _ = blocker.blocks_made.filter(blocked_id=blocked_id).delete()
    if deleted_count:
        emit_threads_changed(user_ids=[blocker.id, blocked_id])
