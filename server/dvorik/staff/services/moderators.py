from django.contrib.auth.hashers import make_password
from django.contrib.auth.password_validation import validate_password

from dvorik.accounts.models import User, UserRole


def create_moderator(*, phone: str, name: str, password: str) -> User:
    """Give the account of E.164 `phone` the moderator role and `password`, creating it if absent.

    An existing account keeps its name. A weak `password` raises Django's `ValidationError`.
    """
    validate_password(password)
    credentials = {"role": UserRole.MODERATOR, "password": make_password(password)}
    moderator, _is_created = User.objects.update_or_create(
        phone=phone, defaults=credentials, create_defaults={**credentials, "name": name}
    )
    return moderator


def revoke_moderator(*, phone: str) -> bool:
    """Make the moderator with E.164 `phone` an ordinary user, and return whether one existed."""
    moderators = User.objects.filter(phone=phone, role=UserRole.MODERATOR)
    return moderators.update(role=UserRole.USER, password=make_password(None)) > 0
