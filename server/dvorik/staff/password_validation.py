from django.contrib.auth.password_validation import MinimumLengthValidator
from django.core.validators import MaxLengthValidator

from dvorik.accounts.models import User

MAX_PASSWORD_LENGTH = 200


class PasswordLengthValidator(MinimumLengthValidator):
    """Also refuses a new password that is too long for the sign-in form."""

    def validate(self, password: str, user: User | None = None) -> None:
        super().validate(password, user)
        MaxLengthValidator(MAX_PASSWORD_LENGTH)(password)
