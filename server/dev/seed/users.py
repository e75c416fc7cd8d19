from itertools import product

from dvorik.accounts.models import User, Vehicle

DRIVER_PHONE = "+79990000001"
OWNER_PHONE = "+79990000002"
TEST_LOGINS = {"Driver": DRIVER_PHONE, "Owner": OWNER_PHONE}

# Residents own the spaces on the map, and book and review each other's.
RESIDENT_PHONE_PREFIX = "+799900001"
FIRST_NAMES = [
    *("Айгерим", "Алексей", "Алия", "Арман", "Виктор", "Дана", "Данияр", "Екатерина"),
    *("Ерлан", "Игорь", "Камила", "Марина", "Нурлан", "Ольга", "Сергей", "Тимур"),
]
RESIDENT_NAMES = [f"{name} {initial}." for initial, name in product("КСБ", FIRST_NAMES)]


def seed_users() -> None:
    driver, is_new = User.objects.get_or_create(phone=DRIVER_PHONE, defaults={"name": "Анна"})
    if is_new:
        Vehicle.objects.create(user=driver, plate="А482КМ797", label="Kia Rio", height_cm=147)
        Vehicle.objects.create(user=driver, plate="Т035ОР177", label="Haval F7", height_cm=169)
    User.objects.get_or_create(phone=OWNER_PHONE, defaults={"name": "Максим"})
    User.objects.bulk_create(
        (
            User(phone=f"{RESIDENT_PHONE_PREFIX}{index:02}", name=name, language="ru")
            for index, name in enumerate(RESIDENT_NAMES)
        ),
        ignore_conflicts=True,
    )


def get_residents() -> list[User]:
    return list(User.objects.filter(phone__startswith=RESIDENT_PHONE_PREFIX).order_by("phone"))
