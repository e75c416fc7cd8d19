from uuid import UUID

from django.db import transaction

from dvorik.accounts.errors import DuplicateVehicleError, VehicleLimitError
from dvorik.accounts.locks import lock_active_user
from dvorik.accounts.models import User, Vehicle
from dvorik.accounts.selectors import get_vehicle

MAX_VEHICLE_COUNT = 10


@transaction.atomic
def create_vehicle(*, user: User, plate: str, label: str, height_cm: int | None) -> Vehicle:
    lock_active_user(user_id=user.id)
    if user.vehicles.count() >= MAX_VEHICLE_COUNT:
        raise VehicleLimitError(
            f"user_id={user.id} already has {MAX_VEHICLE_COUNT} vehicles",
            details={"maxCount": MAX_VEHICLE_COUNT},
        )
    vehicle = Vehicle(user=user, plate=plate, label=label, height_cm=height_cm)
    require_unique_plate(vehicle=vehicle)
    vehicle.save()
    return vehicle


@transaction.atomic
def update_vehicle(
    *, user: User, vehicle_id: UUID, plate: str, label: str, height_cm: int | None
) -> Vehicle:
    lock_active_user(user_id=user.id)
    vehicle = get_vehicle(user=user, vehicle_id=vehicle_id)
    vehicle.plate = plate
    vehicle.label = label
    vehicle.height_cm = height_cm
    require_unique_plate(vehicle=vehicle)
    vehicle.save()
    return vehicle


@transaction.atomic
def delete_vehicle(*, user: User, vehicle_id: UUID) -> None:
    lock_active_user(user_id=user.id)
    get_vehicle(user=user, vehicle_id=vehicle_id).delete()


def require_unique_plate(*, vehicle: Vehicle) -> None:
    other_vehicles = Vehicle.objects.filter(user_id=vehicle.user_id).exclude(id=vehicle.id)
    if other_vehicles.filter(plate=vehicle.plate).exists():
        raise DuplicateVehicleError(f"user_id={vehicle.user_id} has a vehicle with this plate")
