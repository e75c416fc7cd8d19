"""A block applies in both directions, whichever user created it."""

from uuid import UUID

from django.db.models import Q, QuerySet

from dvorik.accounts.models import Block


def get_blocks_between(*, first_user_id: UUID, second_user_id: UUID) -> QuerySet[Block]:
    return Block.objects.filter(
        Q(blocker_id=first_user_id, blocked_id=second_user_id)
        | Q(blocker_id=second_user_id, blocked_id=first_user_id)
    )


def has_block_between(*, first_user_id: UUID, second_user_id: UUID) -> bool:
    return get_blocks_between(first_user_id=first_user_id, second_user_id=second_user_id).exists()
