from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models

from dvorik.accounts.plates import PLATE_MAX_LENGTH
from dvorik.common.indexes import build_text_search_index
from dvorik.common.models import BaseModel
from dvorik.uploads.models import Upload


class UserRole(models.TextChoices):
    USER = "user"
    MODERATOR = "moderator"


class UserStatus(models.TextChoices):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class User(BaseModel, AbstractBaseUser):
    # Deletion sets the phone to NULL, which frees the number for a new account.
    phone = models.CharField(max_length=16, unique=True, null=True)
    name = models.CharField(max_length=50)
    avatar = models.ForeignKey(Upload, models.SET_NULL, null=True, related_name="+")
    language = models.CharField(max_length=2, choices=settings.LANGUAGES, default="en")
    rating_avg = models.FloatField(default=0)
    rating_count = models.PositiveIntegerField(default=0)
    role = models.CharField(max_length=10, choices=UserRole, default=UserRole.USER)
    status = models.CharField(max_length=10, choices=UserStatus, default=UserStatus.ACTIVE)

    objects = BaseUserManager()

    USERNAME_FIELD = "phone"

    class Meta:
        indexes = [
            # Map search excludes the spaces of these few users on every request.
            models.Index(
                fields=["id"], condition=~models.Q(status=UserStatus.ACTIVE), name="user_inactive"
            ),
            # The console's search reads the first for a rare word and the second for a common one.
            build_text_search_index("name", name="user_text_search"),
            models.Index(fields=["created_at"], name="user_created_at"),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def is_active(self) -> bool:  # type: ignore[override]
        return self.status == UserStatus.ACTIVE

    @property
    def is_staff(self) -> bool:
        return self.role == UserRole.MODERATOR

    # Django admin calls these two methods. Every active moderator has every console permission.
    def has_perm(self, permission: str, instance: object = None) -> bool:
        return self.is_active and self.is_staff

    def has_module_perms(self, app_label: str) -> bool:
        return self.is_active and self.is_staff


class Session(BaseModel):
    """One signed-in device. Deleting the row revokes its token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    push_token = models.CharField(max_length=512, unique=True, null=True)
    # The keyed hash of the code and the idempotency key that opened the session.
    sign_in_hash = models.CharField(max_length=64, blank=True, db_default="")


class Block(BaseModel):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="blocks_made")
    blocked = models.ForeignKey(User, models.CASCADE, related_name="blocks_received")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique")]
        indexes = [models.Index(fields=["blocker", "-created_at", "-id"], name="block_list")]


class Vehicle(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="vehicles", db_index=False)
    plate = models.CharField(max_length=PLATE_MAX_LENGTH)
    label = models.CharField(max_length=40, blank=True)
    height_cm = models.PositiveSmallIntegerField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "plate"], name="vehicle_unique")]


class CodePurpose(models.TextChoices):
    SIGN_IN = "signIn"
    DELETE_ACCOUNT = "deleteAccount"
    STAFF_SIGN_IN = "staffSignIn"
    CHANGE_PAYOUT_ACCOUNT = "changePayoutAccount"


class VerificationCode(BaseModel):
    """The current SMS code of one phone and purpose."""

    phone_hash = models.CharField(max_length=64)
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    code_hash = models.CharField(max_length=64)
    remaining_attempts = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)
    resend_available_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["phone_hash", "purpose"], name="verification_code_unique"
            )
        ]


class RegistrationBan(BaseModel):
    """Prevents a new account for the phone of a suspended user who deleted theirs."""

    phone_hash = models.CharField(max_length=64, unique=True)
    expires_at = models.DateTimeField(db_index=True)
