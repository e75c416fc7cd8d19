from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from dvorik.accounts.models import Block, User, Vehicle


def list_vehicles(*, user: User) -> QuerySet[Vehicle]:
    return user.vehicles.order_by("created_at", "id")


def get_vehicle(*, user: User, vehicle_id: UUID) -> Vehicle:
    return get_object_or_404(user.vehicles, id=vehicle_id)


def list_blocks(*, blocker: User) -> QuerySet[Block]:
    return blocker.blocks_made.select_related("blocked__avatar")
